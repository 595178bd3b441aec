import { useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { SongRequest } from '@domain/request'
import type { Session } from '@domain/venue'
import { onDemand, usePreload } from '@app/ui/kit/on-demand'
import { Sheet } from '@app/ui/kit/Sheet'
import { toast } from '@app/ui/kit/Toast'
import { useIsWide } from '@app/ui/theme'
import { QueueActionsContext, type QueueActions, type Task } from './actions'
import { moveTo } from './changes'
import { Dock } from './Dock'
import { useFairOrder } from './hooks'
import { FloatingButton } from './list/ListParts'
import { Pane } from './list/Pane'
import { useSteadyBoard } from './list/use-steady-board'
import { ClosedNight } from './NoSession'

const TaskSheet = onDemand(() => import('./sheets/TaskSheet'))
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
  const { board, shift, heldLabel, pointer, apply, setDragging } = useSteadyBoard(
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
    const perform: QueueActions['perform'] = (change, onUnanswered) => {
      const singer = shown.current.queue.find(({ key }) => key === change.requestId)?.singer
      let shownError: Error | undefined
      setError(null)
      const sent = apply(change, unansweredError => {
        shownError =
          change.kind === 'notify'
            ? new Error(
                `The server did not answer, so ${singer} may not have the call. Call them on the mic.`,
              )
            : unansweredError
        setError(shownError)
        onUnanswered?.(unansweredError)
      })
      sent.then(result => {
        if (shownError) setError(latest => (latest === shownError ? null : latest))
        if (change.kind !== 'notify') return
        if (result === 'already') toast(`${singer} had already been called`)
        else if (shownError) toast(`The call to ${singer} went through`)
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
            pointer.ignoreBriefly()
            toast('Singers now take turns')
          },
        })
      },
    }
  }, [apply, setDragging, onTask, askFairOrder, pointer, session.id])

  const open = session.state === 'open'
  return (
    <QueueActionsContext value={actions}>
      <GestureHandlerRootView style={styles.columns}>
        <View style={styles.first}>
          {open ? (
            <View style={styles.fill} {...pointer.listeners}>
              <Pane
                entries={board.panes[0]}
                shift={shift}
                pointsToInbox={!wide && heldLabel === null}
              />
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
          <View style={styles.second} {...pointer.listeners}>
            <Pane entries={board.panes[1]} shift={shift} queueLength={board.queue.length} />
          </View>
        )}
        {heldLabel !== null && <FloatingButton label={heldLabel} onPress={pointer.ignoreBriefly} />}
      </GestureHandlerRootView>
      {task && (
        <TaskSheet task={task} session={session} board={board} onDone={pointer.ignoreBriefly} />
      )}
    </QueueActionsContext>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  first: { flex: 4, minWidth: 0 },
  second: { flex: 5, minWidth: 0 },
})
