import type { ReactElement } from 'react'
import { songThatMakesRoom } from '@domain/away'
import type { SongRequest } from '@domain/request'
import { serverNow } from '@app/lib/clock'
import { useListWrite } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { wasJustCalled } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { useConfirm } from '@app/ui/kit/Dialog'
import { useSkip } from './hooks'
import { describeSkip } from './wording'

interface Props {
  item: QueueItem
  tonight: SongRequest[]
}

/** Give it the request's id as its key, so that its question goes when that singer does. */
export function SkipButton({ item: { request, singer }, tonight }: Props): ReactElement {
  const skipping = useSkip()
  const makesRoom = songThatMakesRoom(tonight, request.patronId)
  const skip = useListWrite(skipping, skipped => describeSkip(singer, skipped, makesRoom))
  const confirm = useConfirm({
    title: `Skip ${singer} already?`,
    message: 'They were called only seconds ago, from this device or another.',
    confirmLabel: 'Skip them',
    cancelLabel: 'Not yet',
  })

  async function press(): Promise<void> {
    // Such a tap may have been meant for the singer before, whom another device has just skipped.
    const isDoubtful = request.call?.answer !== 'declined' && wasJustCalled(request, serverNow())
    if (!isDoubtful || (await confirm())) skip(request)
  }

  return (
    <Button
      label="Skip"
      aria-label={`Skip ${singer}`}
      look="secondary"
      compact
      writes
      disabled={request.call === null}
      busy={skipping.isPending}
      onPress={press}
    />
  )
}
