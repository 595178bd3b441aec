import type { Session, Tonight } from '@domain/venue'
import {
  closeSession,
  extendSession,
  openRequests,
  openSession,
  setLastCall,
} from '../calls/sessions'
import { http } from '../client'
import { keys } from '../keys'
import { queryClient } from '../query-client'
import { useWrite, type Write } from './use-write'

/** The reply is shown at once, so that a second tap cannot act on the state before it. */
function useSessionWrite<Input = void>(
  write: (input: Input) => Promise<Session>,
): Write<Input, Session> {
  return useWrite(
    async (input: Input) => {
      const session = await write(input)
      queryClient.setQueryData<Tonight>(
        keys.tonight(session.venueId),
        tonight => tonight && { ...tonight, session },
      )
      return session
    },
    [keys.nights, keys.venues],
  )
}

/** Takes the id of a closed session to carry on, or null to open whichever is due. */
export const useOpenRequests = (venueId: string): Write<string | null, Session> =>
  useSessionWrite((closedSessionId: string | null) =>
    closedSessionId ? openSession(http, closedSessionId) : openRequests(http, venueId),
  )

export const useCloseSession = (sessionId: string): Write<void, Session> =>
  useSessionWrite(() => closeSession(http, sessionId))

export const useExtendSession = (sessionId: string): Write<void, Session> =>
  useSessionWrite(() => extendSession(http, sessionId))

export const useLastCall = (sessionId: string): Write<boolean, Session> =>
  useSessionWrite((lastCall: boolean) => setLastCall(http, sessionId, lastCall))
