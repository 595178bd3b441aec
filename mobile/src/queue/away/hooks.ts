import type { SingerOfNight, Skipped } from '@domain/away'
import { isLive, type SongRequest } from '@domain/request'
import { http } from '@app/api/client'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { fetchSessionRequests } from '@app/queue/api'
import { setAway } from '@app/requests/away/api'
import { markLeft, skipNoShow } from './api'

export const liveOf = (tonight: SongRequest[], { patronId }: SingerOfNight): SongRequest[] =>
  tonight.filter(request => request.patronId === patronId && isLive(request.status))

const fetchLive = async (singer: SingerOfNight): Promise<SongRequest[]> =>
  liveOf(await fetchSessionRequests(http, singer.sessionId), singer)

/** Takes whether the singer is away. */
export const useSingerAway = (singer: SingerOfNight): Write<boolean, unknown> =>
  useWrite<boolean, unknown>(
    away => setAway(http, singer, away),
    [keyGroups.nights],
    async away =>
      (await fetchLive(singer)).some(request => request.away) === away ? null : undefined,
  )

export const useMarkLeft = (singer: SingerOfNight): Write<void, unknown> =>
  useWrite<void, unknown>(
    () => markLeft(http, singer),
    [keyGroups.nights],
    async () => ((await fetchLive(singer)).length === 0 ? null : undefined),
  )

/** Takes the id of the waiting song that makes room, for a singer at the limit. */
export const useSkip = ({
  id,
  sessionId,
  patronId,
  call,
}: SongRequest): Write<string | undefined, Skipped> =>
  useWrite(
    (givesWayId: string | undefined) => skipNoShow(http, id, { givesWayId }),
    [keyGroups.nights],
    async () => {
      const tonight = await fetchSessionRequests(http, sessionId)
      const called = tonight.find(({ status }) => status === 'upnext') ?? null
      if (called?.id === id) return undefined
      const putBack = tonight.find(
        request => request.patronId === patronId && request.missedCall?.calledAt === call?.calledAt,
      )
      return { putBack: putBack ?? null, called }
    },
  )
