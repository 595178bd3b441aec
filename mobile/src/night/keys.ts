import { keyGroups } from '@app/api/keys'

export const nightKeys = {
  tonight: (venueId: string) => [...keyGroups.nights, 'tonight', venueId],
} as const
