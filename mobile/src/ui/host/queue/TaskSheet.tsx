import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { MessageSheet } from '../../alerts/MessageSheet'
import { useQueueActions, type Task } from './actions'
import { ActionsSheet } from './ActionsSheet'
import type { Board } from './board'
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
      return <ActionsSheet slip={task.slip} queue={board.queue} onClose={onClose} />
    case 'reject':
      return <RejectSheet slip={task.slip} onClose={onClose} />
    case 'putBack':
      return <PutBackSheet slip={task.slip} queue={board.queue} onClose={onClose} />
    case 'finished':
      return <FinishedSheet slips={board.finished} session={session} onClose={onClose} />
    case 'walkUp':
      return <WalkUpSheet session={session} onClose={onClose} />
    case 'message': {
      const singer = { patronId: task.slip.request.patronId, singerName: task.slip.singer }
      return <MessageSheet sessionId={session.id} singer={singer} onClose={onClose} />
    }
    case 'messageAll':
      return <MessageSheet sessionId={session.id} onClose={onClose} />
  }
}
