import type { QueryKey, UseQueryResult } from '@tanstack/react-query'
import type { SongRequest } from '@domain/request'
import type { ShownTurn } from '@domain/rotation'
import type { CurrentTurns } from '@domain/stage'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import type { Http } from '@app/api/http'
import { useWrite, type Write } from '@app/api/write'
import { fetchMyRequests } from '@app/requests/api'
import { requestKeys } from '@app/requests/keys'
import { fetchCurrentTurns, fetchShownQueue, redeemHandOverCode } from './api'
import { tonightKeys } from './keys'

/** The interval is for when events cannot get through. */
const declareWithQueue = <Data>(
  { id, venueId }: Session,
  keyOf: (sessionId: string) => QueryKey,
  read: (client: Http, sessionId: string) => Promise<Data>,
): DeclaredQuery<Data> =>
  declareQuery({
    key: keyOf(id),
    fetch: () => read(http, id),
    refresh: {
      on: [
        { type: 'queue', sessionId: id },
        { type: 'venue', venueId },
      ],
      everyMs: 30 * SECOND,
    },
    stored: false,
  })

export const useShownQueue = (session: Session): UseQueryResult<ShownTurn[]> =>
  useDeclared(declareWithQueue(session, tonightKeys.shownQueue, fetchShownQueue))

export const useCurrentTurns = (session: Session): UseQueryResult<CurrentTurns> =>
  useDeclared(declareWithQueue(session, tonightKeys.currentTurns, fetchCurrentTurns))

/** `known` are the requests that this phone had before. */
export const useRedeemCode = (known: SongRequest[]): Write<string, SongRequest[]> =>
  useWrite(
    code => redeemHandOverCode(http, code),
    [requestKeys.myRequests, requestKeys.pastSongs],
    async () => {
      const mine = await fetchMyRequests(http)
      return mine.some(({ id }) => !known.some(old => old.id === id)) ? mine : undefined
    },
  )
