/**
 * The prefixes that more than one feature outdates. Every other key is in its feature's `keys.ts`.
 * Keys are stored on the device, so one that changes needs a step in `upgrade-storage.ts`.
 */
export const keyGroups = {
  /** Everything that a host sees of their nights. */
  nights: ['night'],
  venues: ['venues'],
  /** Everything read from any songbook. */
  songs: ['songs'],
  /** Which queries the server last answered with a 404. */
  gone: ['gone'],
} as const
