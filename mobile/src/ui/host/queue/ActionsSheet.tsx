import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeKey } from '@domain/key-change'
import { Button } from '../../kit/Button'
import { Copy } from '../../kit/Copy'
import { Notice } from '../../kit/Notice'
import { Column, Row } from '../../kit/Stack'
import { toast } from '../../kit/Toast'
import { useQueueActions } from './actions'
import { BlockButton } from './BlockButton'
import type { FollowedSlip, Slip } from './board'
import { become, whyOver } from './queue-copy'
import { EditName, NameApproval } from './SingerName'
import { SlipSheet } from './SlipSheet'

const ACTION = { look: 'secondary', compact: true, writes: true } as const

interface Props {
  slip: FollowedSlip
  queue: Slip[]
  onClose(): void
}

/** Everything that can be done with one request, beyond the buttons on its row. */
export function ActionsSheet({ slip, queue, onClose }: Props): ReactElement {
  const { perform, open } = useQueueActions()
  const { id, status, walkUp, patronId, keyChange, changedFrom, note } = slip.request

  function remove(): void {
    perform(become(slip, 'cancelled')).then(
      () => toast('Removed. You can put it back from Finished.'),
      () => undefined,
    )
    onClose()
  }

  const over = whyOver(slip)

  return (
    <SlipSheet title={slip.singer} slip={slip} onClose={onClose}>
      {over && <Notice tone="accent" {...over} />}
      {!over && status === 'upnext' && (
        <Notice tone="accent" message={`${slip.singer} is up next.`} />
      )}
      {!over && <NameApproval request={slip.request} />}
      <Column gap="hair">
        <Copy kind="strong">{describeKey(keyChange)}</Copy>
        {note !== '' && <Copy kind="detail">“{note}”</Copy>}
        {changedFrom?.note && changedFrom.note !== note ? (
          <Copy kind="detail" color="dim">
            The note was “{changedFrom.note}”
          </Copy>
        ) : null}
      </Column>
      {!over && status === 'accepted' && <Mover requestId={id} queue={queue} />}
      <Column gap="sm">
        {!over && <EditName request={slip.request} />}
        {!walkUp && (
          <Button
            {...ACTION}
            label="Send a message"
            icon={MessageCircle}
            onPress={() => open({ kind: 'message', slip })}
          />
        )}
        {!over && status === 'accepted' && !walkUp && (
          <Button
            {...ACTION}
            label="Reject with a reason"
            icon={X}
            onPress={() => open({ kind: 'reject', slip })}
          />
        )}
        {!over && status !== 'pending' && (
          <Button {...ACTION} label="Remove" icon={Trash} onPress={remove} />
        )}
        {!walkUp && <BlockButton patronId={patronId} name={slip.singer} onBlocked={onClose} />}
      </Column>
    </SlipSheet>
  )
}

function Mover({ requestId, queue }: { requestId: string; queue: Slip[] }): ReactElement {
  const { move } = useQueueActions()
  const position = queue.findIndex(({ request }) => request.id === requestId) + 1
  const moves = [
    { label: 'Top', spoken: 'Move to the top', icon: ArrowUpToLine, to: 1 },
    { label: 'Up', spoken: 'Move up', icon: ArrowUp, to: position - 1 },
    { label: 'Down', spoken: 'Move down', icon: ArrowDown, to: position + 1 },
  ]
  return (
    <Column gap="sm">
      <Copy kind="section" color="dim" aria-live="polite">
        {`Position ${position} of ${queue.length}`}
      </Copy>
      <Row gap="sm" wrap>
        {moves.map(({ label, spoken, icon, to }) => (
          <Button
            {...ACTION}
            key={label}
            label={label}
            aria-label={spoken}
            icon={icon}
            repeats
            disabled={to === position || to < 1 || to > queue.length}
            onPress={() => move(requestId, to)}
            style={styles.move}
          />
        ))}
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({ move: { flexGrow: 1 } })
