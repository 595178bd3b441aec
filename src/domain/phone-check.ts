/** `needs_https` is the server's to fix, `denied` and `unsupported` that one phone's. */
export const FINDINGS = {
  live: ['checking', 'works', 'blocked'],
  notifications: ['works', 'needs_https', 'denied', 'unsupported'],
  location: ['works', 'needs_https', 'denied'],
} as const

/** What a phone found when it opened the host's test code. */
export type PhoneReport = { [Part in keyof typeof FINDINGS]: (typeof FINDINGS)[Part][number] }

export interface PhoneCheck {
  id: string
  /** Null until a phone has opened it. */
  report: PhoneReport | null
}
