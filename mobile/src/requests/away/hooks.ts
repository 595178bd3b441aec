import { useState } from 'react'
import { SINGER_LETS_AHEAD, type SingerOfNight, type StepBackInput } from '@domain/away'
import type { SongRequest } from '@domain/request'
import { http } from '@app/api/client'
import { queryClient } from '@app/api/query-client'
import { useWrite, type Write } from '@app/api/write'
import { newId } from '@app/lib/new-id'
import { fetchMyRequests } from '@app/requests/api'
import { showInList } from '@app/requests/hooks'
import { requestKeys } from '@app/requests/keys'
import { moveLater, setAway, stepBack } from './api'

/** The singer's own requests in one night. Those that they are the partner on are somebody else's. */
export const ownInNight = (mine: SongRequest[], { sessionId }: SingerOfNight): SongRequest[] =>
  mine.filter(request => request.sessionId === sessionId && !request.asPartner)

/** Takes whether the singer is away. */
export const useMyAway = (singer: SingerOfNight): Write<boolean, unknown> =>
  useWrite<boolean, unknown>(
    away => setAway(http, singer, away),
    [requestKeys.myRequests],
    async away =>
      ownInNight(await fetchMyRequests(http), singer).some(request => request.away) === away
        ? null
        : undefined,
  )

/** Every try has the same id until one is known to have got through. */
export function useLetTwoAhead(request: SongRequest): Write<void, SongRequest> {
  const [id, setId] = useState(newId)
  function settle(moved: SongRequest): SongRequest {
    setId(newId())
    return showInList(moved)
  }
  return useWrite(
    async () =>
      settle(
        await moveLater(http, request.id, { id, places: SINGER_LETS_AHEAD, othersOnly: true }),
      ),
    [requestKeys.myRequests],
    async () => {
      const moved = (await fetchMyRequests(http)).find(({ laterId }) => laterId === id)
      return moved && settle(moved)
    },
  )
}

export type StepBack = Write<Omit<StepBackInput, 'id'>, SongRequest>

export function useStepBack(calledId: string): StepBack {
  const [id] = useState(newId)
  function showInPlace(successor: SongRequest): SongRequest {
    queryClient.setQueryData<SongRequest[]>(requestKeys.myRequests, list =>
      list?.map(listed => (listed.id === calledId ? successor : listed)),
    )
    return successor
  }
  return useWrite(
    async input => showInPlace(await stepBack(http, calledId, { ...input, id })),
    [requestKeys.myRequests],
    async () => (await fetchMyRequests(http)).find(request => request.id === id),
  )
}
