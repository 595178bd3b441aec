import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { ListCell } from '@app/platform/ListCell'
import { useQueueActions } from '@app/queue/actions'
import type { Entry } from '@app/queue/board'
import { Button } from '@app/ui/kit/Button'
import { BarText } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { Cell } from './Cell'
import { LiftedGrip } from './Grip'
import { QueueRow } from './QueueRow'
import { Motion, useRowDrag, type Drag, type DragControls } from './use-row-drag'
import { useScrollAnchor } from './use-scroll-anchor'
import type { Shift } from './use-steady-board'

const NO_ANCHOR = { disabled: true }
/** A row or so beyond each edge. Every row that is drawn is drawn again by a reorder. */
const DRAWN_AHEAD = 160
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
export const Pane = memo(function ListPane({
  entries,
  shift,
  queueLength,
  pointsToInbox,
}: Props): ReactElement {
  const styles = useStyles()
  const list = useRef<FlashListRef<Entry>>(null)
  const { move, setDragging } = useQueueActions()
  const [drag, controls] = useRowDrag({ list, entries, onMove: move, onDragging: setDragging })
  const motion = useMemo(() => ({ drag, shift }), [drag, shift])
  const [pastInbox, setPastInbox] = useState(false)
  const pending = entries[0].kind === 'inboxHeading' ? entries[0].count : 0

  return (
    <View style={styles.pane}>
      <Motion value={motion}>
        <Entries
          list={list}
          entries={entries}
          changedByHost={shift.byHost}
          controls={controls}
          queueLength={queueLength}
          onPastInbox={setPastInbox}
        />
      </Motion>
      {pointsToInbox && pastInbox && pending > 0 && (
        <BarText>
          <Button
            label={`${pending} in the inbox`}
            icon={ArrowUp}
            look="quiet"
            compact
            onPress={() => list.current?.scrollToTop()}
            style={styles.toInbox}
          />
        </BarText>
      )}
      {drag && <LiftedRow drag={drag} controls={controls} queueLength={queueLength} />}
    </View>
  )
})

interface EntriesProps extends Pick<Props, 'entries' | 'queueLength'> {
  list: RefObject<FlashListRef<Entry> | null>
  changedByHost: boolean
  controls: DragControls
  onPastInbox(past: boolean): void
}

// FlashList measures every row each time that it is drawn, so a drag must not draw it.
const Entries = memo(function EntryList({
  list,
  entries,
  controls,
  queueLength,
  ...props
}: EntriesProps): ReactElement {
  const styles = useStyles()
  const anchor = useScrollAnchor(list, entries, props.changedByHost)
  const renderItem = useCallback<ListRenderItem<Entry>>(
    ({ item }) => <Cell entry={item} controls={controls} queueLength={queueLength} />,
    [controls, queueLength],
  )

  function onScroll(): void {
    anchor.remember()
    const first = list.current?.getFirstVisibleIndex() ?? 0
    props.onPastInbox(first >= entries.findIndex(({ kind }) => kind === 'queueHeading'))
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      ref={list}
      data={entries}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderItem}
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
      onCommitLayoutEffect={anchor.restore}
    />
  )
})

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
        item={entry}
        grip={<LiftedGrip position={to} />}
        queueLength={queueLength}
        style={styles.lifted}
      />
    </Animated.View>
  )
}

const useStyles = themed(colors => ({
  pane: { flex: 1, overflow: 'hidden' },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  // Under the list, where it neither covers a row nor pushes one.
  toInbox: { borderRadius: 0, backgroundColor: colors.accentTint },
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
