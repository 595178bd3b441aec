import { memo, useContext, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react'
import { StyleSheet, type View } from 'react-native'
import { GlidingView } from '@app/platform/GlidingView'
import { dropFocusWithin } from '@app/platform/keyboard'
import type { Entry } from '@app/queue/board'
import { MOTION_MS, OPACITY, SPACE } from '@app/ui/tokens'
import { stepAside } from './drag-geometry'
import { Grip } from './Grip'
import { InboxFold, InboxHeading, InboxRow } from './Inbox'
import { EndLine, RoundLine } from './Lines'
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
        entryKey={entry.key}
        spacing={spacingOf(entry, queueLength !== undefined)}
        offset={drag && position ? stepAside(position, drag) : 0}
        hidden={drag !== null && (drag.entry.key === entry.key || isLine(entry))}
        glides={drag !== null && Math.abs((position ?? Infinity) - drag.to) <= GLIDES_WITHIN}
        ignoresTaps={shift?.keys.has(entry.key) ?? false}
      >
        {content}
      </Frame>
    )
  },
  (before, after) =>
    before.entry.shape === after.entry.shape &&
    figureOf(before.entry) === figureOf(after.entry) &&
    isUnfolded(before.entry) === isUnfolded(after.entry) &&
    before.queueLength === after.queueLength,
)

const figureOf = (entry: Entry): number | null =>
  'count' in entry ? entry.count : positionOf(entry)

const positionOf = (entry: Entry): number | null =>
  entry.kind === 'queued' ? entry.request.position : null

const isUnfolded = (entry: Entry): boolean => entry.kind === 'inboxFold' && entry.unfolded

const isLine = ({ kind }: Entry): boolean => kind === 'round' || kind === 'end'

function spacingOf(entry: Entry, inTable: boolean): keyof typeof styles {
  if ('count' in entry && !isLine(entry)) return 'none'
  return inTable ? 'tight' : 'usual'
}

interface FrameProps {
  entryKey: string
  children: ReactElement
  spacing: keyof typeof styles
  offset: number
  hidden: boolean
  glides: boolean
  ignoresTaps: boolean
}

const Frame = memo(function MovingFrame({
  entryKey,
  spacing,
  offset,
  hidden,
  glides,
  ignoresTaps,
  children,
}: FrameProps): ReactElement {
  const frame = useRef<View>(null)
  // The list hands this cell to another request, which a key must not then act on.
  useLayoutEffect(() => dropFocusWithin(frame.current), [entryKey])
  const opacity = ignoresTaps ? OPACITY.disabled : 1
  return (
    <GlidingView
      ref={frame}
      style={[
        styles[spacing],
        {
          pointerEvents: ignoresTaps ? 'none' : 'auto',
          opacity: hidden ? 0 : opacity,
          transform: [{ translateY: offset }],
          transitionProperty: 'transform',
          transitionDuration: `${glides ? MOTION_MS : 0}ms`,
        },
      ]}
    >
      {children}
    </GlidingView>
  )
})

function contentOf({ entry, controls, queueLength }: Props): ReactElement {
  switch (entry.kind) {
    case 'inboxHeading':
      return <InboxHeading count={entry.count} />
    case 'queueHeading':
      return <QueueHeading count={entry.count} />
    case 'inboxFold':
      return <InboxFold count={entry.count} unfolded={entry.unfolded} />
    case 'round':
      return <RoundLine round={entry.count} />
    case 'end':
      return <EndLine late={entry.count} />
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

const styles = StyleSheet.create({
  none: {},
  tight: { paddingBottom: SPACE.hair },
  usual: { paddingBottom: SPACE.sm },
})
