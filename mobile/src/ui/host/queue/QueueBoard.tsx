import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { SongRequest } from '@domain/request'
import type { Session } from '@domain/venue'
import { useFairOrder } from '../../../api/hooks/queue'
import { moveTo } from '../../../api/queue-changes'
import { onDemand, usePreload } from '../../kit/on-demand'
import { Sheet } from '../../kit/Sheet'
import { toast } from '../../kit/Toast'
import { useIsWide } from '../../theme'
import { QueueActionsContext, type QueueActions, type Task } from './actions'
import { ClosedNight } from './ClosedNight'
import { Dock } from './Dock'
import { FloatingButton } from './ListParts'
import { Pane } from './Pane'
import { useSteadyBoard } from './use-steady-board'

const TaskSheet = onDemand(() => import('./TaskSheet'))
const NEEDED_NEXT = [TaskSheet, Sheet]

interface Props {
  session: Session
  restorable: number
  requests: SongRequest[]
  task: Task | null
  onTask(task: Task | null): void
}

export function QueueBoard({ session, restorable, requests, task, onTask }: Props): ReactElement {
  const wide = useIsWide()
  usePreload(NEEDED_NEXT)
  const { board, shift, news, hand, apply, setDragging } = useSteadyBoard(
    session.id,
    requests,
    wide,
    task !== null,
  )
  const [error, setError] = useState<Error | null>(null)
  const { mutate: askFairOrder } = useFairOrder(session.id)

  // The actions stay the same object, or every change would draw every row again.
  const shown = useRef(board)
  useLayoutEffect(() => {
    shown.current = board
  })
  const actions = useMemo<QueueActions>(() => {
    const perform: QueueActions['perform'] = (change, onDoubt) => {
      const singer = shown.current.queue.find(({ key }) => key === change.requestId)?.singer
      let shownDoubt: Error | undefined
      setError(null)
      const sent = apply(change, doubt => {
        shownDoubt =
          change.kind === 'notify'
            ? new Error(
                `The server did not answer, so ${singer} may not have the call. Call them on the mic.`,
              )
            : doubt
        setError(shownDoubt)
        onDoubt?.(doubt)
      })
      sent.then(made => {
        if (shownDoubt) setError(latest => (latest === shownDoubt ? null : latest))
        if (change.kind !== 'notify') return
        if (made === 'already') toast(`${singer} had already been called`)
        else if (shownDoubt) toast(`The call to ${singer} went through`)
      }, setError)
      return sent
    }
    const order = (): string[] => shown.current.queue.map(entry => entry.key)
    const move = (requestId: string, position: number): void =>
      void perform(moveTo(order(), requestId, position))
    return {
      perform,
      setDragging,
      sessionId: session.id,
      inboxIds: () => shown.current.inbox.map(({ key }) => key),
      showError: setError,
      open: onTask,
      move,
      moveBy: (requestId, places) => move(requestId, order().indexOf(requestId) + 1 + places),
      fairOrder() {
        setError(null)
        askFairOrder(undefined, {
          onError: setError,
          onSuccess() {
            hand.excuse()
            toast('Singers now take turns')
          },
        })
      },
    }
  }, [apply, setDragging, onTask, askFairOrder, hand, session.id])

  const open = session.state === 'open'
  return (
    <QueueActionsContext value={actions}>
      <GestureHandlerRootView style={styles.columns}>
        <View style={styles.first}>
          {open ? (
            <View style={styles.fill} {...hand.listeners}>
              <Pane entries={board.panes[0]} shift={shift} pointsToInbox={!wide && news === null} />
            </View>
          ) : (
            <ClosedNight venueId={session.venueId} />
          )}
          <Dock
            board={board}
            session={session}
            restorable={restorable}
            error={error}
            onError={setError}
          />
        </View>
        {wide && open && (
          <View style={styles.second} {...hand.listeners}>
            <Pane entries={board.panes[1]} shift={shift} queueLength={board.queue.length} />
          </View>
        )}
        {news !== null && <FloatingButton label={news} onPress={hand.excuse} />}
      </GestureHandlerRootView>
      {task && <TaskSheet task={task} session={session} board={board} onDone={hand.excuse} />}
    </QueueActionsContext>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  first: { flex: 4, minWidth: 0 },
  second: { flex: 5, minWidth: 0 },
})
