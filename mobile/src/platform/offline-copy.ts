import type { Role } from '@domain/account'

/** A phone's bundle already holds every screen. */
export function keepOfflineCopy(_role: Role): (() => void) | undefined {
  return undefined
}
