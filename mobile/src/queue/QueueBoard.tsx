import { useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import type { SongRequest } from '@domain/request'
import { fairPosition } from '@domain/rotation'
import type { Session, Venue } from '@domain/venue'
import { passFocus } from '@app/platform/keyboard'
import { showInTitle } from '@app/platform/page-title'
import { onDemand, usePreload } from '@app/ui/kit/on-demand'
import { Sheet } from '@app/ui/kit/Sheet'
import { toast } from '@app/ui/kit/Toast'
import { useIsWide } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { acceptButtonId, QueueActionsContext, type QueueActions, type Task } from './actions'
import { changeStatus, moveTo } from './changes'
import { Dock } from './Dock'
import { listRefreshed } from './hooks'
import { FloatingButton } from './list/ListParts'
import { Pane } from './list/Pane'
import { useSteadyBoard } from './list/use-steady-board'
import { ClosedNight } from './NoSession'
import { useShortcut } from './shortcuts'
import { NightContext } from './times'
import { useIsLow } from './use-is-low'

const TaskSheet = onDemand(() => import('./sheets/TaskSheet'))
const NEEDED_NEXT = [TaskSheet, Sheet]

interface Props {
  session: Session
  venue: Venue | undefined
  restorable: number
  requests: SongRequest[]
  task: Task | null
  onTask(task: Task | null): void
}

export function QueueBoard({
  session,
  venue,
  restorable,
  requests,
  task,
  onTask,
}: Props): ReactElement {
  const wide = useIsWide()
  usePreload(NEEDED_NEXT)
  const { width, fontScale } = useWindowDimensions()
  const isLow = useIsLow()
  const inboxRows = isLow ? 1 : 2
  const pending = requests.filter(({ status }) => status === 'pending').length
  const [inboxUnfolded, unfoldInbox] = useState(false)
  // The next rush must not push the queue away.
  if (inboxUnfolded && pending <= inboxRows) unfoldInbox(false)
  const { closesAt } = session
  const { rotation, autoAccept } = venue ?? {}
  const layout = useMemo(
    () => ({ inboxRows, inboxUnfolded, closesAt, showsRounds: rotation, isLow, autoAccept }),
    [inboxRows, inboxUnfolded, closesAt, rotation, isLow, autoAccept],
  )
  const { board, shift, heldLabel, pointer, apply, setDragging } = useSteadyBoard(
    session.id,
    requests,
    wide,
    layout,
    task !== null,
  )
  const [error, setError] = useState<Error | null>(null)
  const night = useMemo(
    () => ({ session, timeStyle: venue, queue: board.queue }),
    [session, venue, board.queue],
  )

  useEffect(() => {
    showInTitle({ count: pending })
    return () => showInTitle({ count: 0 })
  }, [pending])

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
      unfoldInbox,
      inbox: () => shown.current.inbox,
      showError: setError,
      open: onTask,
      move,
      moveBy: (requestId, places) => move(requestId, order().indexOf(requestId) + 1 + places),
      showOwnChange: () => void listRefreshed(session.id).then(pointer.ignoreBriefly),
      accept(item) {
        const { inbox } = shown.current
        const index = inbox.findIndex(({ key }) => key === item.request.id)
        const next = inbox[index + 1] ?? inbox[index - 1]
        if (next) passFocus(acceptButtonId(item.request.id), acceptButtonId(next.key))
        const position = rotation
          ? fairPosition(shown.current.requests, item.request.patronId)
          : undefined
        void perform({ ...changeStatus(item, 'accepted'), position })
      },
    }
  }, [apply, setDragging, onTask, pointer, session.id, rotation])

  const open = session.state === 'open'
  const [first] = board.inbox
  const isFirstSteady = first !== undefined && !shift.keys.has(first.key)
  useShortcut('accept', () => isFirstSteady && actions.accept(first))
  useShortcut('reject', () => isFirstSteady && onTask({ kind: 'reject', item: first }))
  useShortcut('walkUp', () => open && onTask({ kind: 'walkUp' }))
  useShortcut('break', () => open && onTask({ kind: 'break' }))
  useShortcut('find', () => onTask({ kind: 'find' }))
  useShortcut('finished', () => onTask({ kind: 'finished' }))
  useShortcut('messageAll', () => onTask({ kind: 'messageAll' }))
  useShortcut('shortcuts', () => onTask({ kind: 'shortcuts' }))

  return (
    <QueueActionsContext value={actions}>
      <NightContext value={night}>
        <GestureHandlerRootView style={styles.columns}>
          <View style={wide && open ? styles.inbox : styles.fill}>
            {open ? (
              <View style={styles.fill} {...pointer.listeners}>
                <Pane entries={board.panes[0]} shift={shift} pointsToInbox={!wide} />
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
            <View style={styles.fill} {...pointer.listeners}>
              <Pane
                entries={board.panes[1]}
                shift={shift}
                queueLength={width / fontScale >= SIZE.tableFrom ? board.queue.length : undefined}
              />
            </View>
          )}
          {heldLabel !== null && (
            <FloatingButton atStart={!wide} label={heldLabel} onPress={pointer.ignoreBriefly} />
          )}
        </GestureHandlerRootView>
        {task && <TaskSheet task={task} session={session} board={board} />}
      </NightContext>
    </QueueActionsContext>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  inbox: { width: SIZE.dialog },
})
