import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { OpenkjMark } from '@app/openkj/InOpenkj'
import { useQueueActions } from '@app/queue/actions'
import type { QueueItem } from '@app/queue/board'
import { describeItem, outcomeOf } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'

const PAGE = 20

interface Props {
  items: QueueItem[]
  session: Session
  onClose(): void
}

export function FinishedSheet({ items, session, onClose }: Props): ReactElement {
  const { open } = useQueueActions()
  const [count, setCount] = useState(PAGE)
  return (
    <Sheet title="Finished" subtitle="Sung, rejected and cancelled, latest first" onClose={onClose}>
      {items.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="Nothing yet"
          message="A request that is sung, rejected or removed can be put back from here."
        />
      )}
      {items.slice(0, count).map(item => (
        <Row key={item.request.id} role="group" aria-label={describeItem(item)}>
          <Column gap="hair" grow style={{ alignItems: 'flex-start' }}>
            <Text kind="heading">{item.singer}</Text>
            <Text kind="detail" numberOfLines={2}>
              {item.request.songSnapshot.title}
            </Text>
            <Text kind="detail" color={item.request.status === 'sung' ? 'success' : 'dim'}>
              {outcomeOf(item.request)}
            </Text>
            <OpenkjMark request={item.request} />
          </Column>
          {session.state === 'open' && (
            <Button
              label="Put back"
              look="secondary"
              compact
              writes
              onPress={() => open({ kind: 'putBack', item })}
            />
          )}
        </Row>
      ))}
      {items.length > count && (
        <Button label="Show earlier" look="quiet" onPress={() => setCount(count + PAGE)} />
      )}
    </Sheet>
  )
}
