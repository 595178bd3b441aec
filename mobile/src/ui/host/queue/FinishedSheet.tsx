import ListChecks from 'lucide-react-native/icons/list-checks'
import { useState, type ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { Button } from '../../kit/Button'
import { Copy } from '../../kit/Copy'
import { Sheet } from '../../kit/Sheet'
import { Column, Row } from '../../kit/Stack'
import { EmptyState } from '../../kit/States'
import { useQueueActions } from './actions'
import type { Slip } from './board'
import { describeSlip, outcomeOf } from './queue-copy'

const PAGE = 20

interface Props {
  slips: Slip[]
  session: Session
  onClose(): void
}

export function FinishedSheet({ slips, session, onClose }: Props): ReactElement {
  const { open } = useQueueActions()
  const [count, setCount] = useState(PAGE)
  return (
    <Sheet title="Finished" subtitle="Sung, rejected and cancelled, latest first" onClose={onClose}>
      {slips.length === 0 && (
        <EmptyState
          icon={ListChecks}
          title="Nothing yet"
          message="A request that is sung, rejected or removed can be put back from here."
        />
      )}
      {slips.slice(0, count).map(slip => (
        <Row key={slip.request.id} role="group" aria-label={describeSlip(slip)}>
          <Column gap="hair" grow>
            <Copy kind="heading">{slip.singer}</Copy>
            <Copy kind="detail" numberOfLines={2}>
              {slip.request.songSnapshot.title}
            </Copy>
            <Copy kind="detail" color={slip.request.status === 'sung' ? 'success' : 'dim'}>
              {outcomeOf(slip.request)}
            </Copy>
          </Column>
          {session.state === 'open' && (
            <Button
              label="Put back"
              look="secondary"
              compact
              writes
              onPress={() => open({ kind: 'putBack', slip })}
            />
          )}
        </Row>
      ))}
      {slips.length > count && (
        <Button label="Show earlier" look="quiet" onPress={() => setCount(count + PAGE)} />
      )}
    </Sheet>
  )
}
