import type { HandOverCode } from '@domain/hand-over'
import type { SongRequest } from '@domain/request'
import { http } from '@app/api/client'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { fetchSessionRequests } from '@app/queue/api'
import { acceptAll, issueHandOverCode } from './api'

/** Takes the requests that the host saw, and gives how many were accepted. */
export const useAcceptAll = (sessionId: string): Write<SongRequest[], number> =>
  useWrite(
    shown => acceptAll(http, sessionId, shown),
    [keyGroups.nights],
    async shown => {
      const listed = new Set(shown.map(({ id }) => id))
      const saved = (await fetchSessionRequests(http, sessionId)).filter(({ id }) => listed.has(id))
      if (saved.some(({ status }) => status === 'pending')) return undefined
      return saved.filter(({ status, call }) => status === 'accepted' || call).length
    },
  )

/** A code whose reply was lost is known to nobody, so it is as good as not made. */
export const useHandOverCode = (requestId: string): Write<void, HandOverCode> =>
  useWrite(
    () => issueHandOverCode(http, requestId),
    [],
    async () => undefined,
  )
