import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line'
import BellRing from 'lucide-react-native/icons/bell-ring'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Pencil from 'lucide-react-native/icons/pencil'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { describeKey } from '@domain/key-change'
import { ListAgainButton } from '@app/openkj/InOpenkj'
import { useQueueActions } from '@app/queue/actions'
import { PresenceButtons } from '@app/queue/away/PresenceButtons'
import { BlockButton } from '@app/queue/BlockButton'
import type { Board, CurrentItem, QueueItem } from '@app/queue/board'
import { changeStatus } from '@app/queue/changes'
import { ItemSheet } from '@app/queue/Item'
import { whyOver } from '@app/queue/wording'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { NameApproval } from './NameApproval'

const ACTION = { look: 'secondary', compact: true, writes: true } as const

interface Props {
  item: CurrentItem
  board: Board
  onClose(): void
}

/** Everything that can be done with one request, beyond the buttons on its row. */
export function ActionsSheet({ item, board, onClose }: Props): ReactElement {
  const { perform, open } = useQueueActions()
  const { id, status, walkUp, patronId, keyChange, edits, note } = item.request

  function remove(): void {
    perform(changeStatus(item, 'cancelled')).then(
      () => toast('Removed. You can put it back from Finished.'),
      () => undefined,
    )
    onClose()
  }

  function callAnyway(): void {
    void perform({ kind: 'notify', requestId: id })
    onClose()
  }

  const over = whyOver(item)
  const isPassedOver = item.request.away && item.request.position === 1 && !board.upNext

  return (
    <ItemSheet title={item.singer} item={item} onClose={onClose}>
      {over && <Notice tone="accent" {...over} />}
      {!over && status === 'upnext' && (
        <Notice tone="accent" message={`${item.singer} is up next.`} />
      )}
      {!over && <NameApproval request={item.request} />}
      <Column gap="hair">
        <Text kind="strong">{describeKey(keyChange)}</Text>
        {note !== '' && <Text kind="detail">“{note}”</Text>}
        {edits?.note?.from ? (
          <Text kind="detail" color="dim">
            The note was “{edits.note.from}”
          </Text>
        ) : null}
      </Column>
      {!over && status === 'accepted' && <Mover requestId={id} queue={board.queue} />}
      <Column gap="sm">
        {!over && isPassedOver && (
          <Button {...ACTION} label="Notify anyway" icon={BellRing} onPress={callAnyway} />
        )}
        {!over && <PresenceButtons singer={item.request} name={item.singer} onDone={onClose} />}
        {!over && (
          <Button
            {...ACTION}
            label={status === 'upnext' ? 'Change key or name' : 'Change song, key or name'}
            icon={Pencil}
            onPress={() => open({ kind: 'edit', item })}
          />
        )}
        {!walkUp && !item.isGone && (
          <Button
            {...ACTION}
            label="Send a message"
            icon={MessageCircle}
            onPress={() => open({ kind: 'message', item })}
          />
        )}
        {!over && (
          <Button
            {...ACTION}
            label="Move to a phone"
            icon={Smartphone}
            onPress={() => open({ kind: 'handOver', item })}
          />
        )}
        {!over && <ListAgainButton request={item.request} />}
        {!over && status === 'accepted' && !walkUp && (
          <Button
            {...ACTION}
            label="Reject with a reason"
            icon={X}
            onPress={() => open({ kind: 'reject', item })}
          />
        )}
        {!over && status !== 'pending' && (
          <Button {...ACTION} label="Remove" icon={Trash} onPress={remove} />
        )}
        {!walkUp && !item.isGone && (
          <BlockButton patronId={patronId} name={item.singer} onBlocked={onClose} />
        )}
      </Column>
    </ItemSheet>
  )
}

function Mover({ requestId, queue }: { requestId: string; queue: QueueItem[] }): ReactElement {
  const { move } = useQueueActions()
  const position = queue.findIndex(({ request }) => request.id === requestId) + 1
  const moves = [
    { label: 'Top', spoken: 'Move to the top', icon: ArrowUpToLine, to: 1 },
    { label: 'Up', spoken: 'Move up', icon: ArrowUp, to: position - 1 },
    { label: 'Down', spoken: 'Move down', icon: ArrowDown, to: position + 1 },
  ]
  return (
    <Column gap="sm">
      <Text kind="section" color="dim" aria-live="polite">
        {`Position ${position} of ${queue.length}`}
      </Text>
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
