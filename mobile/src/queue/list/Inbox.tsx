import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { NEWCOMER_PAUSE } from '@domain/moderation'
import { MINUTE } from '@domain/time'
import { acceptButtonId, useListWrite, useQueueActions } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { ItemCard, ItemText, MoreButton } from '@app/queue/Item'
import { useNewcomerPause, usePauseNewcomers } from '@app/queue/moderation'
import { useAcceptAll } from '@app/queue/rotation/hooks'
import { describeAccepted } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { Column, Row } from '@app/ui/kit/Stack'
import { useIsWide } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { Heading, HeadingTool } from './ListParts'

/** More may be a flood, and nothing takes them all back out, so the host is asked. */
const ACCEPTED_UNASKED = 10

export function InboxHeading({ count }: { count: number }): ReactElement {
  const { sessionId, inbox, open } = useQueueActions()
  const wide = useIsWide()
  const paused = Boolean(useNewcomerPause(sessionId).data?.endsAt)
  const pausing = usePauseNewcomers(sessionId)
  const setPaused = useListWrite(pausing, ({ endsAt }) =>
    endsAt
      ? `New singers are paused for ${NEWCOMER_PAUSE / MINUTE} minutes`
      : 'New singers can request again',
  )

  const accepting = useAcceptAll(sessionId)
  const acceptAll = useListWrite(accepting, describeAccepted)

  return (
    <Heading title="Inbox" count={count}>
      <HeadingTool
        label={paused ? 'Allow new' : 'Pause new'}
        aria-label={paused ? 'Allow new singers' : 'Pause new singers'}
        disabled={pausing.isPending}
        onPress={() => setPaused(!paused)}
      />
      {wide && <RejectMany count={count} />}
      <HeadingTool
        label="Accept all"
        disabled={count < 2 || accepting.isPending}
        onPress={() =>
          count > ACCEPTED_UNASKED
            ? open({ kind: 'acceptAll' })
            : acceptAll(inbox().map(({ request }) => request))
        }
      />
    </Heading>
  )
}

function RejectMany({ count }: { count: number }): ReactElement {
  const { open } = useQueueActions()
  return (
    <HeadingTool
      label="Reject many"
      disabled={count < 2}
      onPress={() => open({ kind: 'rejectMany' })}
    />
  )
}

/** Ends a phone's inbox when that holds more than it shows at first. */
export function InboxFold({ count, unfolded }: { count: number; unfolded: boolean }): ReactElement {
  const { unfoldInbox } = useQueueActions()
  return (
    <Row gap="hair" wrap style={styles.fold}>
      <Button
        label={unfolded ? 'Show fewer' : `Show all ${count}`}
        icon={unfolded ? ChevronUp : ChevronDown}
        look="bare"
        compact
        onPress={() => unfoldInbox(!unfolded)}
        style={styles.unfold}
      />
      <RejectMany count={count} />
    </Row>
  )
}

/** Accept is at the same place on every row, so that a host can tap down the inbox. */
export function InboxRow({ item }: { item: QueueItem }): ReactElement {
  const { accept, open } = useQueueActions()
  return (
    <ItemCard item={item} style={styles.card}>
      <Column style={styles.text}>
        <ItemText item={item} />
      </Column>
      <Column gap="hair">
        <Button
          id={acceptButtonId(item.request.id)}
          label="Accept"
          look="success"
          icon={Check}
          compact
          writes
          quick
          onPress={() => accept(item)}
        />
        <Row gap="hair">
          <Button
            label="Reject"
            look="bare"
            compact
            writes
            onPress={() => open({ kind: 'reject', item })}
            style={styles.reject}
          />
          <MoreButton item={item} />
        </Row>
      </Column>
    </ItemCard>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingRight: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
  // With large text, the buttons go underneath.
  text: { flexGrow: 1, flexBasis: 3 * SIZE.target, maxWidth: '100%', paddingBottom: SPACE.sm },
  reject: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  fold: { justifyContent: 'space-between', marginTop: -SPACE.xs, marginRight: -SPACE.xs },
  unfold: { gap: SPACE.xs, paddingHorizontal: 0 },
})
