import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../kit/Button'
import { Row } from '../../kit/Stack'
import { SPACE } from '../../tokens'
import { useQueueActions } from './actions'
import type { Slip } from './board'
import { MoreButton } from './MoreButton'
import { become } from './queue-copy'
import { SlipCard, SlipSummary } from './SlipSummary'

export function InboxRow({ slip }: { slip: Slip }): ReactElement {
  const { perform, open } = useQueueActions()
  return (
    <SlipCard slip={slip} style={styles.card}>
      <SlipSummary slip={slip} />
      <Row gap="sm" wrap style={styles.buttons}>
        <Button
          label="Reject"
          look="secondary"
          compact
          writes
          onPress={() => open({ kind: 'reject', slip })}
          style={styles.reject}
        />
        <Button
          label="Accept"
          look="success"
          icon={Check}
          compact
          writes
          onPress={() => perform(become(slip, 'accepted'))}
          style={styles.accept}
        />
        <MoreButton slip={slip} />
      </Row>
    </SlipCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, padding: SPACE.md, paddingLeft: SPACE.lg },
  buttons: { marginRight: -SPACE.sm },
  reject: { flexGrow: 1 },
  accept: { flexGrow: 2 },
})
