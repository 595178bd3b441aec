import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import {
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { themed } from '../../theme'
import { MOTION_MS, SPACE } from '../../tokens'
import { useQueueActions } from './actions'
import type { Entry } from './board'
import { stepAside } from './drag-geometry'
import { Grip, GripFace } from './Grip'
import { InboxRow } from './InboxRow'
import { FloatingButton, Heading, Hint, QueueHeading } from './ListParts'
import { Motion } from './motion'
import { QueueRow } from './QueueRow'
import { useRowDrag, type Drag, type DragControls } from './use-row-drag'
import { useScrollAnchor } from './use-scroll-anchor'
import type { Shift } from './use-steady-board'

const NO_ANCHOR = { disabled: true }
const keyOf = (entry: Entry): string => entry.key
const kindOf = (entry: Entry): string => entry.kind

interface Props {
  entries: Entry[]
  shift: Shift
  /** Given when there is room for move buttons on each row. */
  queueLength?: number
  /** Offers the way back to waiting requests once they have scrolled out of sight. */
  pointsToInbox?: boolean
}

/** One scrolling list: the inbox, the queue, or the one above the other. */
export function Pane({ entries, shift, queueLength, pointsToInbox }: Props): ReactElement {
  const styles = useStyles()
  const list = useRef<FlashListRef<Entry>>(null)
  const { move, setDragging } = useQueueActions()
  const [drag, controls] = useRowDrag({ list, entries, onMove: move, onDragging: setDragging })
  const anchor = useScrollAnchor(list, entries, shift)
  const motion = useMemo(() => ({ drag, shift }), [drag, shift])

  const [pastInbox, setPastInbox] = useState(false)
  const pending = entries.filter(({ kind }) => kind === 'pending').length

  function onScroll(): void {
    anchor.remember()
    setPastInbox((list.current?.getFirstVisibleIndex() ?? 0) > Math.max(pending, 1))
  }

  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item }) => <Cell entry={item}>{contentOf(item, controls, queueLength)}</Cell>,
    [controls, queueLength],
  )

  return (
    <View style={styles.pane}>
      <Motion value={motion}>
        <FlashList
          ref={list}
          data={entries}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderItem}
          maintainVisibleContentPosition={NO_ANCHOR}
          contentContainerStyle={styles.content}
          onScroll={onScroll}
          onCommitLayoutEffect={anchor.restore}
        />
      </Motion>
      {pointsToInbox && pastInbox && pending > 0 && !drag && (
        <FloatingButton
          label={`${pending} in the inbox`}
          icon={ArrowUp}
          onPress={() => list.current?.scrollToTop()}
        />
      )}
      {drag && <LiftedRow drag={drag} controls={controls} queueLength={queueLength} />}
    </View>
  )
}

function contentOf(entry: Entry, controls: DragControls, queueLength?: number): ReactElement {
  switch (entry.kind) {
    case 'inboxHeading':
      return <Heading title="Inbox" count={entry.count} />
    case 'queueHeading':
      return <QueueHeading count={entry.count} />
    case 'hint':
      return <Hint text={entry.text} />
    case 'pending':
      return <InboxRow slip={entry} />
    case 'queued': {
      const grip = <Grip position={entry.request.position ?? 0} controls={controls} />
      return <QueueRow slip={entry} grip={grip} queueLength={queueLength} />
    }
  }
}

/** The only part of a row that is drawn again during a drag. */
function Cell({ entry, children }: { entry: Entry; children: ReactNode }): ReactElement {
  const styles = useStyles()
  const { drag, shift } = useContext(Motion)
  const position = entry.kind === 'queued' ? entry.request.position : null
  const isRow = entry.kind === 'queued' || entry.kind === 'pending'
  return (
    <Animated.View
      style={[
        isRow || entry.kind === 'hint' ? styles.cell : null,
        { pointerEvents: shift?.keys.has(entry.key) ? 'none' : 'auto' },
        {
          opacity: drag?.entry.key === entry.key ? 0 : 1,
          transform: [{ translateY: drag && position ? stepAside(position, drag) : 0 }],
          transitionProperty: 'transform',
          transitionDuration: drag ? MOTION_MS : 0,
        },
      ]}
    >
      {children}
    </Animated.View>
  )
}

/** A copy of the dragged row that follows the finger, showing the position that it would take. */
function LiftedRow({
  drag: { entry, to, startTop },
  controls: { travel },
  queueLength,
}: {
  drag: Drag
  controls: DragControls
  queueLength?: number
}): ReactElement {
  const styles = useStyles()
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: startTop + travel.get() }],
  }))
  return (
    <Animated.View aria-hidden style={[styles.floating, following]}>
      <QueueRow
        slip={entry}
        grip={<GripFace position={to} lifted />}
        queueLength={queueLength}
        style={styles.lifted}
      />
    </Animated.View>
  )
}

const useStyles = themed(colors => ({
  pane: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  cell: { paddingBottom: SPACE.sm },
  floating: {
    position: 'absolute',
    top: 0,
    left: SPACE.gutter,
    right: SPACE.gutter,
    pointerEvents: 'none',
  },
  lifted: {
    borderColor: colors.accent,
    boxShadow: `0 ${SPACE.sm}px ${SPACE.xl}px ${colors.scrim}`,
  },
}))
