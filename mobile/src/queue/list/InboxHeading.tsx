import type { ReactElement } from 'react'
import { MAX_REJECTED_AT_ONCE, NEWCOMER_PAUSE } from '@domain/moderation'
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import { useQueueActions } from '@app/queue/actions'
import { useNewcomerPause, usePauseNewcomers, useRejectMany } from '@app/queue/moderation'
import { choose } from '@app/ui/kit/Dialog'
import { toast } from '@app/ui/kit/Toast'
import { Heading, HeadingTool } from './ListParts'

/** An inbox this long may be a prank, so the tools against one appear. */
const CROWDED = 5

export function InboxHeading({ count }: { count: number }): ReactElement {
  const { sessionId, inboxIds, showError } = useQueueActions()
  const paused = Boolean(useNewcomerPause(sessionId).data?.endsAt)
  const pausing = usePauseNewcomers(sessionId)
  const rejecting = useRejectMany()

  function togglePause(): void {
    showError(null)
    const done = paused
      ? 'New singers can request again'
      : `New singers are paused for ${NEWCOMER_PAUSE / MINUTE} minutes`
    pausing.mutateAsync(!paused).then(() => toast(done), showError)
  }

  async function askToReject(): Promise<void> {
    const requestIds = inboxIds().slice(0, MAX_REJECTED_AT_ONCE)
    const whose = await choose<'newcomers' | 'all'>(
      {
        title: 'Reject many requests?',
        message:
          'A new singer has nothing in your queue and has never sung with you. You can put a request back from Finished.',
      },
      [
        { label: 'Reject new singers’ requests', value: 'newcomers', look: 'danger' },
        { label: `Reject all ${requestIds.length}`, value: 'all', look: 'danger' },
      ],
    )
    if (!whose) return
    showError(null)
    rejecting
      .mutateAsync({ sessionId, requestIds, newcomersOnly: whose === 'newcomers' })
      .then(rejected => toast(`${counted(rejected, 'request')} rejected`), showError)
  }

  return (
    <Heading title="Inbox" count={count}>
      {(paused || count >= CROWDED) && (
        <HeadingTool
          label={paused ? 'Allow new' : 'Pause new'}
          aria-label={paused ? 'Allow new singers' : 'Pause new singers'}
          disabled={pausing.isPending}
          onPress={togglePause}
        />
      )}
      {count >= CROWDED && (
        <HeadingTool label="Reject many" disabled={rejecting.isPending} onPress={askToReject} />
      )}
    </Heading>
  )
}
