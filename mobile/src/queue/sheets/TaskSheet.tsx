import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { BreakSheet } from '@app/night/Break'
import { useQueueActions, type Task } from '@app/queue/actions'
import { currentItem, hasSinger, type Board } from '@app/queue/board'
import { MessageSheet } from '@app/queue/calling/MessageSheet'
import { HandOverSheet } from '@app/queue/rotation/HandOverSheet'
import { RotationSheet } from '@app/queue/rotation/RotationSheet'
import { ActionsSheet } from './ActionsSheet'
import { EditRequestSheet } from './EditRequestSheet'
import { FindSheet } from './FindSheet'
import { FinishedSheet } from './FinishedSheet'
import { AcceptAllSheet, RejectManySheet } from './InboxSheets'
import { PutBackSheet } from './PutBackSheet'
import { RejectSheet } from './RejectSheet'
import { ShortcutsSheet } from './ShortcutsSheet'
import { SingingSheet } from './SingingSheet'
import { WalkUpSheet } from './WalkUpSheet'

interface Props {
  task: Task
  session: Session
  board: Board
}

export default function TaskSheet({ task, session, board }: Props): ReactElement {
  const { open, showOwnChange } = useQueueActions()
  const onClose = (): void => {
    open(null)
    showOwnChange()
  }
  switch (task.kind) {
    case 'actions':
      return <ActionsSheet item={currentItem(board, task.item)} board={board} onClose={onClose} />
    case 'edit':
      return <EditRequestSheet item={currentItem(board, task.item)} onClose={onClose} />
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
    case 'handOver':
      return <HandOverSheet item={currentItem(board, task.item)} onClose={onClose} />
    case 'options':
      return <RotationSheet session={session} onClose={onClose} />
    case 'break':
      return <BreakSheet session={session} onClose={onClose} />
    case 'singing':
      return (
        <SingingSheet item={currentItem(board, task.item)} session={session} onClose={onClose} />
      )
    case 'find':
      return <FindSheet board={board} onClose={onClose} />
    case 'shortcuts':
      return <ShortcutsSheet onClose={onClose} />
    case 'acceptAll':
      return <AcceptAllSheet inbox={board.inbox} onClose={onClose} />
    case 'rejectMany':
      return <RejectManySheet inbox={board.inbox} onClose={onClose} />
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
