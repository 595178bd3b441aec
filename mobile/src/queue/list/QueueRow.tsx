import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useQueueActions } from '@app/queue/actions'
import type { ItemEntry } from '@app/queue/board'
import { ItemCard, ItemText, MoreButton } from '@app/queue/Item'
import { KeyBadge } from '@app/requests/KeyBadge'
import { IconButton } from '@app/ui/kit/Button'
import { SPACE } from '@app/ui/tokens'

interface Props extends Pick<ViewProps, 'style'> {
  item: ItemEntry
  grip: ReactNode
  /** Given when there is room for move buttons on the row. */
  queueLength?: number
}

export function QueueRow({ item, grip, queueLength, style }: Props): ReactElement {
  const { position } = item.request
  const roomy = queueLength !== undefined
  return (
    <ItemCard item={item} style={[styles.card, style]}>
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
    return (
      <>
        <View style={styles.text}>
          <ItemText item={item} />
        </View>
        <View style={roomy ? styles.beside : styles.stacked}>
          <KeyBadge keyChange={item.request.keyChange} />
          {roomy && <MoveButtons requestId={item.key} first={first} last={last} />}
          <MoreButton item={item} />
        </View>
      </>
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
    <View style={styles.moves}>
      <IconButton
        label="Move up"
        icon={ArrowUp}
        writes
        disabled={first}
        onPress={() => moveBy(requestId, -1)}
      />
      <IconButton
        label="Move down"
        icon={ArrowDown}
        writes
        disabled={last}
        onPress={() => moveBy(requestId, 1)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  text: { flex: 1, minWidth: 0, paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  stacked: { justifyContent: 'space-between', paddingTop: SPACE.md, paddingRight: SPACE.md },
  beside: { flexDirection: 'row', alignItems: 'center' },
  moves: { flexDirection: 'row', gap: SPACE.xs, marginLeft: SPACE.lg },
})
