import { keyGroups } from '@app/api/keys'

/** Everything about one session: its requests, its singers, and so on. */
const session = (sessionId: string): string[] => [...keyGroups.nights, 'session', sessionId]

export const queueKeys = {
  blocked: [...keyGroups.nights, 'blocked'],
  session,
  sessionRequests: (sessionId: string) => [...session(sessionId), 'requests'],
  singers: (sessionId: string) => [...session(sessionId), 'singers'],
  restoreOffer: (sessionId: string) => [...session(sessionId), 'restore-offer'],
  newcomerPause: (sessionId: string) => [...session(sessionId), 'newcomer-pause'],
  regulars: (sessionId: string) => [...session(sessionId), 'regulars'],
  reach: (sessionId: string) => [...session(sessionId), 'reach'],
} as const
