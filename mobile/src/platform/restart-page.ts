/** A phone has every screen in its bundle, so drawing again is all the restart that it needs. */
export function restartPage(): void {}

export const restartPageOnce = (): boolean => false
