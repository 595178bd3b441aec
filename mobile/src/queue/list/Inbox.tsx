import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { MAX_REJECTED_AT_ONCE, NEWCOMER_PAUSE } from '@domain/moderation'
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import { useQueueActions } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { changeStatus } from '@app/queue/changes'
import { ItemCard, ItemSummary, MoreButton } from '@app/queue/Item'
import { useNewcomerPause, usePauseNewcomers, useRejectMany } from '@app/queue/moderation'
import { Button } from '@app/ui/kit/Button'
import { choose } from '@app/ui/kit/Dialog'
import { Row } from '@app/ui/kit/Stack'
import { toast } from '@app/ui/kit/Toast'
import { SPACE } from '@app/ui/tokens'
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

export function InboxRow({ item }: { item: QueueItem }): ReactElement {
  const { perform, open } = useQueueActions()
  return (
    <ItemCard item={item} style={styles.card}>
      <ItemSummary item={item} />
      <Row gap="sm" wrap style={styles.buttons}>
        <Button
          label="Reject"
          look="secondary"
          compact
          writes
          onPress={() => open({ kind: 'reject', item })}
          style={styles.reject}
        />
        <Button
          label="Accept"
          look="success"
          icon={Check}
          compact
          writes
          onPress={() => perform(changeStatus(item, 'accepted'))}
          style={styles.accept}
        />
        <MoreButton item={item} />
      </Row>
    </ItemCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md, paddingLeft: SPACE.lg },
  buttons: { marginRight: -SPACE.sm },
  reject: { flexGrow: 1 },
  accept: { flexGrow: 2 },
})
