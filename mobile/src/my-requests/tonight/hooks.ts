import type { UseQueryResult } from '@tanstack/react-query'
import type { SongRequest } from '@domain/request'
import type { ShownTurn } from '@domain/rotation'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { http } from '@app/api/client'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { useWrite, type Write } from '@app/api/write'
import { fetchMyRequests } from '@app/requests/api'
import { requestKeys } from '@app/requests/keys'
import { fetchShownQueue, redeemHandOverCode } from './api'
import { tonightKeys } from './keys'

/** The interval is for when events cannot get through. */
export const useShownQueue = ({ id, venueId }: Session): UseQueryResult<ShownTurn[]> =>
  useDeclared(
    declareQuery({
      key: tonightKeys.shownQueue(id),
      fetch: () => fetchShownQueue(http, id),
      refresh: {
        on: [
          { type: 'queue', sessionId: id },
          { type: 'venue', venueId },
        ],
        everyMs: 30 * SECOND,
      },
      stored: false,
    }),
  )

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
