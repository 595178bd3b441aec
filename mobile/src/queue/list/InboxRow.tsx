import Check from 'lucide-react-native/icons/check'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useQueueActions } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { changeStatus } from '@app/queue/changes'
import { ItemCard, ItemSummary, MoreButton } from '@app/queue/Item'
import { Button } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { SPACE } from '@app/ui/tokens'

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
