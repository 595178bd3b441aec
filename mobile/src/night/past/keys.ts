import { keyGroups } from '@app/api/keys'

export const pastKeys = {
  nights: (venueId: string, from: number) => [...keyGroups.nights, 'past', venueId, from],
  record: (sessionId: string) => [...keyGroups.nights, 'record', sessionId],
} as const
