import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { useQueueActions, type Task } from '@app/queue/actions'
import { currentItem, hasSinger, type Board } from '@app/queue/board'
import { MessageSheet } from '@app/queue/calling/MessageSheet'
import { ActionsSheet } from './ActionsSheet'
import { FinishedSheet } from './FinishedSheet'
import { PutBackSheet } from './PutBackSheet'
import { RejectSheet } from './RejectSheet'
import { WalkUpSheet } from './WalkUpSheet'

interface Props {
  task: Task
  session: Session
  board: Board
  /** The host has changed the list from a sheet. */
  onDone(): void
}

export default function TaskSheet({ task, session, board, onDone }: Props): ReactElement {
  const { open } = useQueueActions()
  const onClose = (): void => {
    open(null)
    onDone()
  }
  switch (task.kind) {
    case 'actions':
      return (
        <ActionsSheet item={currentItem(board, task.item)} queue={board.queue} onClose={onClose} />
      )
    case 'reject':
      return <RejectSheet item={currentItem(board, task.item)} onClose={onClose} />
    case 'putBack':
      return (
        <PutBackSheet
          item={currentItem(board, task.item)}
          board={board}
          session={session}
          onClose={onClose}
        />
      )
    case 'finished':
      return <FinishedSheet items={board.finished} session={session} onClose={onClose} />
    case 'walkUp':
      return <WalkUpSheet session={session} queue={board.queue} onClose={onClose} />
    case 'message': {
      const item = currentItem(board, task.item)
      const { patronId } = item.request
      const singer = { patronId, singerName: item.singer, isGone: !hasSinger(board, patronId) }
      return <MessageSheet sessionId={session.id} singer={singer} onClose={onClose} />
    }
    case 'messageAll':
      return <MessageSheet sessionId={session.id} onClose={onClose} />
  }
}
