// A hardware keyboard. Only the browser's twin does anything.

/** Hears single keys, but none that is typed in a field or under a sheet. Returns how to stop. */
export function onShortcut(_key: string, _listener: () => void): () => void {
  return () => {}
}

/** The control that has the focus takes no Enter or Space for a moment, nor one that is held. */
export function holdKeys(_ms: number): void {}

/** If the keyboard's focus is on the control with one id, gives it to the one with the other. */
export function passFocus(_fromId: string, _toId: string): void {}

export function dropFocusWithin(_view: unknown): void {}
