import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import { memo, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { IconButton } from '../../kit/Button'
import { KeyBadge } from '../../requests/KeyBadge'
import { SPACE } from '../../tokens'
import { useQueueActions } from './actions'
import type { SlipEntry } from './board'
import { MoreButton } from './MoreButton'
import { SlipCard, SlipText } from './SlipSummary'

interface Props extends Pick<ViewProps, 'style'> {
  slip: SlipEntry
  grip: ReactNode
  /** Given when there is room for move buttons on the row. */
  queueLength?: number
}

export function QueueRow({ slip, grip, queueLength, style }: Props): ReactElement {
  const { position } = slip.request
  const roomy = queueLength !== undefined
  return (
    <SlipCard slip={slip} style={[styles.card, style]}>
      {grip}
      <Body
        slip={slip}
        roomy={roomy}
        first={roomy && position === 1}
        last={position === queueLength}
      />
    </SlipCard>
  )
}

interface BodyProps {
  slip: SlipEntry
  roomy: boolean
  first: boolean
  last: boolean
}

// A reorder changes the position of many rows, and nothing else about most of them.
const Body = memo(
  function RowBody({ slip, roomy, first, last }: BodyProps): ReactElement {
    return (
      <>
        <View style={styles.text}>
          <SlipText slip={slip} />
        </View>
        <View style={roomy ? styles.beside : styles.stacked}>
          <KeyBadge keyChange={slip.request.keyChange} />
          {roomy && <MoveButtons requestId={slip.key} first={first} last={last} />}
          <MoreButton slip={slip} />
        </View>
      </>
    )
  },
  (before, after) =>
    before.slip.shape === after.slip.shape &&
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
