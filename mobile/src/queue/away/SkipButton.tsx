import type { ReactElement } from 'react'
import { MAX_WAITING_REQUESTS } from '@domain/request'
import { serverNow } from '@app/lib/clock'
import { useListWrite } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { useShortcut } from '@app/queue/shortcuts'
import { wasJustCalled } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { useChoose, useConfirm } from '@app/ui/kit/Dialog'
import { useSkip } from './hooks'
import { describeSkip } from './wording'

interface Props {
  item: QueueItem
  /** The same singer's other songs. */
  waiting: QueueItem[]
}

/** Give it the request's id as its key, so that its question goes when that singer does. */
export function SkipButton({ item: { request, singer }, waiting }: Props): ReactElement {
  const skipping = useSkip(request)
  const skip = useListWrite(skipping, skipped => describeSkip(singer, skipped))
  const confirm = useConfirm({
    title: `Skip ${singer} already?`,
    message: 'They were called only seconds ago, from this device or another.',
    confirmLabel: 'Skip them',
    cancelLabel: 'Not yet',
  })
  const isAtLimit = waiting.length >= MAX_WAITING_REQUESTS
  const pickSong = useChoose(
    isAtLimit && {
      title: `Skip ${singer}?`,
      message: `They already have ${MAX_WAITING_REQUESTS} songs waiting. Pick one to remove, and ${request.songSnapshot.title} goes back in the queue.`,
    },
    waiting.map(({ request: { id, songSnapshot } }) => ({
      label: `Remove ${songSnapshot.title}`,
      value: id,
    })),
  )

  async function press(): Promise<void> {
    if (isAtLimit) {
      const givesWayId = await pickSong()
      if (givesWayId) skip(givesWayId)
      return
    }
    // Such a tap may have been meant for the singer before, whom another device has just skipped.
    const isDoubtful = request.call?.answer !== 'declined' && wasJustCalled(request, serverNow())
    if (!isDoubtful || (await confirm())) skip(undefined)
  }
  const isCalled = request.call !== null
  useShortcut('skip', () => isCalled && !skipping.isPending && press())

  return (
    <Button
      label="Skip"
      aria-label={`Skip ${singer}`}
      look="secondary"
      compact
      writes
      disabled={!isCalled}
      busy={skipping.isPending}
      onPress={press}
    />
  )
}
