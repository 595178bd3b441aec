import Hourglass from 'lucide-react-native/icons/hourglass'
import type { ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { mayNotFit, type Wait } from '@domain/wait'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { pathTo } from '@app/api/http'
import { useNow } from '@app/lib/clock'
import { Notice } from '@app/ui/kit/Notice'
import { requestKeys } from './keys'

/** Singers are not told of each other's requests, so an open request sheet asks. */
const newSongWaitQuery = ({ id, venueId }: Session): DeclaredQuery<Wait> =>
  declareQuery({
    key: requestKeys.newSongWait(id),
    fetch: () => http.get(pathTo('/sessions/:id/wait', id)),
    refresh: { on: [{ type: 'status' }, { type: 'venue', venueId }], everyMs: 15 * SECOND },
    stored: false,
    staleTime: 0,
  })

/** Warns, before a request is sent, that its call is not expected before the night ends. */
export function FitNotice({ session }: { session: Session }): ReactElement | null {
  const takesRequests = session.state === 'open' && !session.lastCall
  const wait = useDeclared(newSongWaitQuery(session), { enabled: takesRequests }).data
  const now = useNow(15 * SECOND)
  if (!takesRequests || !wait || !mayNotFit(wait, now)) return null
  return (
    <Notice
      tone="accent"
      icon={Hourglass}
      title="This may not fit tonight"
      message="The queue already runs to the end of the night. You can still send it, in case others drop out."
    />
  )
}
