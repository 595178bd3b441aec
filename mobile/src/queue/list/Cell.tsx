import { memo, useContext, useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'
import type { Entry } from '@app/queue/board'
import { MOTION_MS, SPACE } from '@app/ui/tokens'
import { stepAside } from './drag-geometry'
import { Grip } from './Grip'
import { InboxHeading, InboxRow } from './Inbox'
import { Hint, QueueHeading } from './ListParts'
import { QueueRow } from './QueueRow'
import { Motion, type DragControls } from './use-row-drag'

interface Props {
  entry: Entry
  controls: DragControls
  /** Given when there is room for move buttons on each row. */
  queueLength?: number
}

/** Rows further than this from the dragged one are being scrolled into view, and just appear. */
const GLIDES_WITHIN = 2

/** One entry of a list. Each step of a drag runs this again, and draws only the rows that move. */
export const Cell = memo(
  function ListCell({ entry, controls, queueLength }: Props): ReactElement {
    const { drag, shift } = useContext(Motion)
    const position = positionOf(entry)
    const content = useMemo(
      () => contentOf({ entry, controls, queueLength }),
      [entry, controls, queueLength],
    )
    return (
      <Frame
        spaced={!('count' in entry)}
        offset={drag && position ? stepAside(position, drag) : 0}
        hidden={drag?.entry.key === entry.key}
        glides={drag !== null && Math.abs((position ?? Infinity) - drag.to) <= GLIDES_WITHIN}
        ignoresTaps={shift?.keys.has(entry.key) ?? false}
      >
        {content}
      </Frame>
    )
  },
  // Every read brings new wait estimates, which no row shows.
  (before, after) =>
    before.entry.shape === after.entry.shape &&
    figureOf(before.entry) === figureOf(after.entry) &&
    before.queueLength === after.queueLength,
)

const figureOf = (entry: Entry): number | null =>
  'count' in entry ? entry.count : positionOf(entry)

const positionOf = (entry: Entry): number | null =>
  entry.kind === 'queued' ? entry.request.position : null

interface FrameProps {
  children: ReactElement
  spaced: boolean
  offset: number
  hidden: boolean
  glides: boolean
  ignoresTaps: boolean
}

const Frame = memo(function MovingFrame({
  spaced,
  offset,
  hidden,
  glides,
  ignoresTaps,
  children,
}: FrameProps): ReactElement {
  return (
    <Animated.View
      style={[
        spaced && styles.spaced,
        {
          pointerEvents: ignoresTaps ? 'none' : 'auto',
          opacity: hidden ? 0 : 1,
          transform: [{ translateY: offset }],
          transitionProperty: 'transform',
          transitionDuration: glides ? MOTION_MS : 0,
        },
      ]}
    >
      {children}
    </Animated.View>
  )
})

function contentOf({ entry, controls, queueLength }: Props): ReactElement {
  switch (entry.kind) {
    case 'inboxHeading':
      return <InboxHeading count={entry.count} />
    case 'queueHeading':
      return <QueueHeading count={entry.count} />
    case 'hint':
      return <Hint text={entry.text} />
    case 'pending':
      return <InboxRow item={entry} />
    case 'queued': {
      const grip = <Grip position={positionOf(entry) ?? 0} controls={controls} />
      return <QueueRow item={entry} grip={grip} queueLength={queueLength} />
    }
  }
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACE.sm } })
