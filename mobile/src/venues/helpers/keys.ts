import { keyGroups } from '@app/api/keys'

export const helperKeys = {
  helpers: (venueId: string) => [...keyGroups.venues, 'helpers', venueId],
  /** Among the nights, which are all forgotten when a helper loses a venue. */
  helpedVenues: [...keyGroups.nights, 'helped'],
} as const
