import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { PlainView } from '@app/platform/plain-parts'
import type { PlainViewProps } from '@app/platform/plain-props'
import { useQueueActions } from '@app/queue/actions'
import type { ItemEntry } from '@app/queue/board'
import { ReachMark } from '@app/queue/calling/ReachMark'
import { Code, ItemCard, ItemText, KeyTag, MoreButton, Remarks } from '@app/queue/Item'
import { whoSings } from '@app/queue/wording'
import { IconButton } from '@app/ui/kit/Button'
import { NewTag } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Wait } from './Lines'

interface Props extends Pick<PlainViewProps, 'style'> {
  item: ItemEntry
  grip: ReactNode
  /** Given when there is room to set the row in columns, with move buttons. */
  queueLength?: number
}

export function QueueRow({ item, grip, queueLength, style }: Props): ReactElement {
  const { position } = item.request
  const roomy = queueLength !== undefined
  return (
    <ItemCard item={item} style={[styles.card, roomy && styles.inTable, style]}>
      {grip}
      <Body
        item={item}
        roomy={roomy}
        first={roomy && position === 1}
        last={position === queueLength}
      />
    </ItemCard>
  )
}

interface BodyProps {
  item: ItemEntry
  roomy: boolean
  first: boolean
  last: boolean
}

// A reorder changes the position of many rows, and nothing else about most of them.
const Body = memo(
  function RowBody({ item, roomy, first, last }: BodyProps): ReactElement {
    const { request } = item
    if (!roomy) {
      return (
        <Row gap="hair" grow>
          <Column grow style={styles.text}>
            <ItemText item={item} trailing={<Wait requestId={item.key} />} />
          </Column>
          <MoreButton item={item} />
        </Row>
      )
    }
    return (
      <Row gap="sm" grow>
        <PlainView style={styles.singer}>
          <Text kind="strong">{whoSings(item)}</Text>
          <ReachMark request={request} />
        </PlainView>
        <PlainView style={styles.song}>
          <Text kind="strong" numberOfLines={2}>
            {request.songSnapshot.title}
          </Text>
          <Row gap="sm" wrap style={styles.remarks}>
            <Text kind="detail" color="dim" numberOfLines={1}>
              {request.songSnapshot.artist}
            </Text>
            <Remarks request={request} />
          </Row>
        </PlainView>
        <KeyTag keyChange={request.keyChange} />
        {request.isNewSong && <NewTag />}
        <PlainView style={styles.code}>
          <Code request={request} />
        </PlainView>
        <Wait requestId={item.key} withTime />
        <PlainView style={styles.buttons}>
          <MoveButtons requestId={item.key} first={first} last={last} />
          <MoreButton item={item} />
        </PlainView>
      </Row>
    )
  },
  (before, after) =>
    before.item.shape === after.item.shape &&
    before.roomy === after.roomy &&
    before.first === after.first &&
    before.last === after.last,
)

function MoveButtons({
  requestId,
  first,
  last,
}: { requestId: string } & Pick<BodyProps, 'first' | 'last'>): ReactElement {
  const { moveBy } = useQueueActions()
  return (
    <>
      <IconButton
        label="Move up"
        icon={ArrowUp}
        look="bare"
        writes
        disabled={first}
        onPress={() => moveBy(requestId, -1)}
      />
      <IconButton
        label="Move down"
        icon={ArrowDown}
        look="bare"
        writes
        disabled={last}
        onPress={() => moveBy(requestId, 1)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  inTable: { borderRadius: RADIUS.control },
  text: { paddingVertical: SPACE.sm },
  singer: { width: 3 * SIZE.target - SPACE.xs, paddingVertical: SPACE.hair },
  song: { flex: 1, minWidth: 0, paddingVertical: SPACE.hair },
  remarks: { rowGap: 0 },
  code: { minWidth: SIZE.target + SPACE.xl, maxWidth: '20%', alignItems: 'flex-start' },
  buttons: { flexDirection: 'row' },
})
