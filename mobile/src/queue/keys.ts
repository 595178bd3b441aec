import { keyGroups } from '@app/api/keys'

export const queueKeys = {
  blocked: [...keyGroups.nights, 'blocked'],
  /** Everything about one session: its requests, its singers, and so on. */
  session: (sessionId: string) => [...keyGroups.nights, 'session', sessionId],
  sessionRequests: (sessionId: string) => [...keyGroups.nights, 'session', sessionId, 'requests'],
  singers: (sessionId: string) => [...keyGroups.nights, 'session', sessionId, 'singers'],
  restoreOffer: (sessionId: string) => [...keyGroups.nights, 'session', sessionId, 'restore-offer'],
  newcomerPause: (sessionId: string) => [
    ...keyGroups.nights,
    'session',
    sessionId,
    'newcomer-pause',
  ],
  reach: (sessionId: string) => [...keyGroups.nights, 'session', sessionId, 'reach'],
} as const
