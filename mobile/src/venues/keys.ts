import { keyGroups } from '@app/api/keys'

export const venueKeys = {
  myVenues: [...keyGroups.venues, 'mine'],
  venue: (venueId: string) => [...keyGroups.venues, 'one', venueId],
  venueSearches: [...keyGroups.venues, 'near'],
  venuesNear: (origin: object | undefined) => [...keyGroups.venues, 'near', origin],
  nightsPreview: (hours: object) => ['nights-preview', hours],
} as const
