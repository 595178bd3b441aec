import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { MessageSheet } from '../../alerts/MessageSheet'
import { useQueueActions, type Task } from './actions'
import { ActionsSheet } from './ActionsSheet'
import { follow, type Board } from './board'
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
      return <ActionsSheet slip={follow(board, task.slip)} queue={board.queue} onClose={onClose} />
    case 'reject':
      return <RejectSheet slip={follow(board, task.slip)} onClose={onClose} />
    case 'putBack':
      return (
        <PutBackSheet
          slip={follow(board, task.slip)}
          board={board}
          session={session}
          onClose={onClose}
        />
      )
    case 'finished':
      return <FinishedSheet slips={board.finished} session={session} onClose={onClose} />
    case 'walkUp':
      return <WalkUpSheet session={session} queue={board.queue} onClose={onClose} />
    case 'message': {
      const slip = follow(board, task.slip)
      const singer = { patronId: slip.request.patronId, singerName: slip.singer }
      return <MessageSheet sessionId={session.id} singer={singer} onClose={onClose} />
    }
    case 'messageAll':
      return <MessageSheet sessionId={session.id} onClose={onClose} />
  }
}
