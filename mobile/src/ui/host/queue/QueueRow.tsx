import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { IconButton } from '../../kit/Button'
import { Column, Row } from '../../kit/Stack'
import { SPACE } from '../../tokens'
import { useQueueActions } from './actions'
import type { Slip } from './board'
import { MoreButton } from './MoreButton'
import { SlipCard, SlipSummary } from './SlipSummary'

interface Props extends Pick<ViewProps, 'style'> {
  slip: Slip
  grip: ReactNode
  /** Given when there is room for move buttons on the row. */
  queueLength?: number
}

export function QueueRow({ slip, grip, queueLength, style }: Props): ReactElement {
  return (
    <SlipCard slip={slip} style={[styles.card, style]}>
      {grip}
      <Column grow style={styles.summary}>
        <SlipSummary slip={slip} />
      </Column>
      {queueLength !== undefined && <MoveButtons slip={slip} queueLength={queueLength} />}
      <Row>
        <MoreButton slip={slip} />
      </Row>
    </SlipCard>
  )
}

function MoveButtons({ slip, queueLength }: { slip: Slip; queueLength: number }): ReactElement {
  const { move } = useQueueActions()
  const { id } = slip.request
  const position = slip.request.position ?? 0
  return (
    <Row gap="xs" style={styles.moves}>
      <IconButton
        label="Move up"
        icon={ArrowUp}
        writes
        disabled={position === 1}
        onPress={() => move(id, position - 1)}
      />
      <IconButton
        label="Move down"
        icon={ArrowDown}
        writes
        disabled={position === queueLength}
        onPress={() => move(id, position + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  summary: { paddingVertical: SPACE.md },
  moves: { marginLeft: SPACE.lg },
})
