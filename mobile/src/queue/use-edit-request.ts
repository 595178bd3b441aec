import type { RequestChange, SongRequest } from '@domain/request'
import { http } from '@app/api/client'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { changeRequest, showsChange } from '@app/requests/api'
import { fetchSessionRequests } from './api'

/** A name that the host sets is approved by that, so one that still waits was not saved. */
const isApproved = ({ renamed, partner }: SongRequest, change: RequestChange): boolean =>
  (change.singerName === undefined || !renamed?.awaitsApproval) &&
  (change.partnerName === undefined || partner?.name === partner?.approvedName)

/** The host's change to a request, which is also how they approve a name. */
export const useEditRequest = ({ id, sessionId }: SongRequest): Write<RequestChange, SongRequest> =>
  useWrite(
    change => changeRequest(http, id, change),
    [keyGroups.nights],
    async change =>
      (await fetchSessionRequests(http, sessionId)).find(
        saved => saved.id === id && showsChange(saved, change) && isApproved(saved, change),
      ),
  )
