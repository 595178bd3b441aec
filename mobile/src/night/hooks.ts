import type { UseQueryResult } from '@tanstack/react-query'
import type { Instant } from '@domain/time'
import type { Session, Tonight } from '@domain/venue'
import { http } from '@app/api/client'
import {
  declareQuery,
  HOST_REFRESH_EVERY,
  useDeclared,
  type DeclaredQuery,
} from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import {
  closeSession,
  endBreak,
  extendSession,
  fetchTonight,
  openRequests,
  openSession,
  setBreak,
  setLastCall,
} from './api'
import { nightKeys } from './keys'

export const tonightQuery = (venueId: string): DeclaredQuery<Tonight> =>
  declareQuery({
    key: nightKeys.tonight(venueId),
    fetch: () => fetchTonight(http, venueId),
    refresh: {
      on: [{ type: 'queue' }, { type: 'venue', venueId }, { type: 'plan' }],
      instants: tonight => [tonight.changesAt],
      everyMs: HOST_REFRESH_EVERY,
    },
    stored: true,
  })

export const useTonight = (venueId: string): UseQueryResult<Tonight> =>
  useDeclared(tonightQuery(venueId))

/**
 * The reply is shown at once, so that a second tap cannot act on the state before it. After no
 * reply, `isDone` judges by tonight's session whether the write arrived.
 */
function useSessionWrite<Input = void>(
  venueId: string,
  write: (input: Input) => Promise<Session>,
  isDone: (session: Session, input: Input) => boolean,
): Write<Input, Session> {
  return useWrite(
    async (input: Input) => {
      const session = await write(input)
      queryClient.setQueryData<Tonight>(
        nightKeys.tonight(venueId),
        tonight => tonight && { ...tonight, session },
      )
      return session
    },
    [keyGroups.nights, keyGroups.venues],
    async input => {
      const { session } = await fetchTonight(http, venueId)
      return session && isDone(session, input) ? session : undefined
    },
  )
}

/** Takes the id of a closed session to carry on, or null to open whichever is due. */
export const useOpenRequests = (venueId: string): Write<string | null, Session> =>
  useSessionWrite(
    venueId,
    (closedSessionId: string | null) =>
      closedSessionId ? openSession(http, closedSessionId) : openRequests(http, venueId),
    ({ state }) => state === 'open',
  )

export const useCloseSession = ({ id, venueId }: Session): Write<void, Session> =>
  useSessionWrite(
    venueId,
    () => closeSession(http, id),
    found => found.id !== id || found.state === 'closed',
  )

/** Takes the end that the host saw. */
export const useExtendSession = ({ id, venueId }: Session): Write<Instant, Session> =>
  useSessionWrite(
    venueId,
    (from: Instant) => extendSession(http, id, from),
    (found, from) => found.id === id && found.closesAt > from,
  )

export const useLastCall = ({ id, venueId }: Session): Write<boolean, Session> =>
  useSessionWrite(
    venueId,
    (lastCall: boolean) => setLastCall(http, id, lastCall),
    (found, lastCall) => found.lastCall === lastCall,
  )

/** Takes the time at which the break is to end. */
export const useSetBreak = ({ id, venueId }: Session): Write<Instant, Session> =>
  useSessionWrite(
    venueId,
    (endsAt: Instant) => setBreak(http, id, endsAt),
    (found, endsAt) => found.breakEndsAt === endsAt,
  )

export const useEndBreak = ({ id, venueId }: Session): Write<void, Session> =>
  useSessionWrite(
    venueId,
    () => endBreak(http, id),
    found => !found.breakEndsAt,
  )
