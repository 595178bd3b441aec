import { keyGroups } from '@app/api/keys'

export const venueKeys = {
  myVenues: [...keyGroups.venues, 'mine'],
  venue: (venueId: string) => [...keyGroups.venues, 'one', venueId],
  venueSearches: [...keyGroups.venues, 'near'],
  venuesNear: (origin: object | undefined) => [...keyGroups.venues, 'near', origin],
  calendar: (days: number) => [...keyGroups.venues, 'calendar', days],
  nightsPreview: (hours: object) => ['nights-preview', hours],
} as const
