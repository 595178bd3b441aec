/** Only a browser has a tab to show these in. */
export function showInTitle(_parts: { call?: string | null; count?: number }): void {}
