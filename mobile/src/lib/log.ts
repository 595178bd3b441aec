const MAX_LINES = 300
const lines: string[] = []

/** Adds a line to the diagnostic log. Users share it: pass no token, password or position. */
export function log(message: string): void {
  lines.push(`${new Date().toISOString()} ${message}`)
  if (lines.length > MAX_LINES) lines.shift()
}

export const logText = (): string => lines.join('\n')
