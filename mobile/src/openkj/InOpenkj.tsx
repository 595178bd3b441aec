// What the host's queue says of a request that was taken off OpenKJ's list.
import Disc3 from 'lucide-react-native/icons/disc-3'
import type { ReactElement } from 'react'
import { isLive, type SongRequest } from '@domain/request'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { toast } from '@app/ui/kit/Toast'
import { useListAgain, useTaken } from './hooks'
import { describeTaken, isAsTaken } from './wording'

export function OpenkjMark({ request }: { request: SongRequest }): ReactElement | null {
  const taken = useTaken(request)
  const mark = taken && describeTaken(request, taken)
  return mark ? <Pill {...mark} icon={Disc3} /> : null
}

/** OpenKJ does not say whether it added a request or binned it, so the host can undo that here. */
export function ListAgainButton({ request }: { request: SongRequest }): ReactElement | null {
  const taken = useTaken(request)
  const listing = useListAgain(request)
  if (!taken || !isLive(request.status) || !isAsTaken(request, taken)) return null
  const onSuccess = (): void => toast('It is back on OpenKJ’s list of requests.')
  return (
    <>
      <Button
        label="Send to OpenKJ again"
        icon={Disc3}
        look="secondary"
        compact
        writes
        busy={listing.isPending}
        onPress={() => listing.mutate(undefined, { onSuccess })}
      />
      <ErrorNotice error={listing.error} />
    </>
  )
}
