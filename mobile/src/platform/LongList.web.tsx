// FlashList measures and places every row from script, which made a keystroke several frames long.
// Here the browser lays the drawn rows out in their order, with empty room above and below them.
import {
  memo,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react'
import { ScrollView } from 'react-native'
import { draw, firstAmong, rowAt, topOfRow, type Drawn, type Layout } from './drawn-rows'
import { DRAW_AHEAD, NEAR_AN_END, TOP_ROW_AT, type LongListProps } from './long-list-props'

/** In points. A list that has left its top is being read, not searched. */
const DRAW_AHEAD_OF_SCROLL = 300
const FIRST_LAYOUT: Layout = { first: 0, edges: [0], rowHeight: 64 }
/** Fewer drawn rows than this say too little about a usual row's height. */
const ENOUGH_ROWS = 5

interface ContentProps<Row> extends Pick<LongListProps<Row>, 'renderRow'> {
  row: Row | undefined
}

const CELL: CSSProperties = { display: 'flex', flexDirection: 'column' }
const SPARE: CSSProperties = {
  ...CELL,
  height: 0,
  overflow: 'hidden',
  visibility: 'hidden',
  contentVisibility: 'hidden',
}
const ROWS: CSSProperties = { position: 'relative', boxSizing: 'border-box' }
/** The list keeps its place itself, since Safari would not. */
const NO_ANCHOR: object = { overflowAnchor: 'none' }

/** Without a row it is a spare, and stays as it was. */
const Content = memo(
  function RowContent<Row>({ row, renderRow }: ContentProps<Row>): ReactElement | null {
    return row === undefined ? null : renderRow(row)
  },
  (was, now) => now.row === undefined || (was.row === now.row && was.renderRow === now.renderRow),
) as <Row>(props: ContentProps<Row>) => ReactElement | null

function measure<Row>(box: HTMLElement, { first, slots }: Drawn<Row>, before: Layout): Layout {
  const cells = [...box.children].slice(0, slots.length) as HTMLElement[]
  const last = cells.at(-1)
  const edges = [
    ...cells.map(cell => cell.offsetTop),
    last ? last.offsetTop + last.offsetHeight : 0,
  ]
  const heights = cells.map((_, at) => edges[at + 1] - edges[at])
  const median = heights.sort((one, other) => one - other)[cells.length >> 1]
  return { first, edges, rowHeight: (cells.length >= ENOUGH_ROWS && median) || before.rowHeight }
}

/** The room above the drawn rows that leaves the top one in view where it was. */
function roomThatKeepsPlace<Row>(
  was: { drawn: Drawn<Row>; layout: Layout },
  drawn: Drawn<Row>,
  { edges }: Layout,
  scrollTop: number,
): number {
  const slotOfKey = new Map(drawn.slots.map(({ key }, slot) => [key, slot]))
  const staying = was.drawn.slots.flatMap(({ key }, slot) =>
    slotOfKey.has(key) ? [{ before: slot, now: slotOfKey.get(key)! }] : [],
  )
  const anchor =
    staying.find(({ before }) => was.layout.edges[before + 1] > scrollTop) ?? staying.at(-1)
  if (!anchor) return topOfRow(was.layout, drawn.first)
  return was.layout.edges[anchor.before] - (edges[anchor.now] - edges[0])
}

/** Draws only the rows that are in view. */
export function LongList<Row>(props: LongListProps<Row>): ReactElement {
  const { rows, subject, keyOf, typeOf, renderRow, onNearStart } = props
  const source = { rows, subject, keyOf, typeOf, startsAtTop: !onNearStart }
  const list = useRef<ScrollView>(null)
  const box = useRef<HTMLDivElement>(null)
  const [stored, setDrawn] = useState(() => draw(source, 0, 0))
  const seen = useRef({ drawn: stored, layout: FIRST_LAYOUT, scrollTop: 0, screenful: 0 })

  /** At the very top, what arrives above the first row should be seen, not scrolled past. */
  const startsAgain = (was: Drawn<Row>): boolean =>
    was.source.subject !== subject || (was.source.startsAtTop && seen.current.scrollTop <= 0)

  let drawn = stored
  if (rows !== stored.source.rows || keyOf !== stored.source.keyOf) {
    const { screenful } = seen.current
    drawn = startsAgain(stored)
      ? draw(source, 0, screenful, stored)
      : draw(source, firstAmong(source, stored), Math.max(screenful, stored.slots.length), stored)
    setDrawn(drawn)
  }

  const scroller = (): HTMLElement => list.current!.getScrollableNode()

  function keepPlace(): void {
    const { style } = box.current!
    if (startsAgain(seen.current.drawn) && drawn.first === 0) {
      style.paddingTop = '0'
      if (seen.current.drawn.source.subject !== subject) scroller().scrollTop = 0
      return
    }
    const { scrollTop } = scroller()
    const layout = measure(box.current!, drawn, seen.current.layout)
    const kept = roomThatKeepsPlace(seen.current, drawn, layout, scrollTop)
    // Setting `scrollTop` stops a flick on an iPhone, so the room is put right only when it must be.
    const needed = drawn.first * layout.rowHeight
    const room = drawn.first === 0 || kept < needed / 2 ? needed : kept
    style.paddingTop = `${room}px`
    if (room === kept) return
    style.minHeight = `${room + (rows.length - drawn.first) * layout.rowHeight}px`
    scroller().scrollTop = scrollTop + room - kept
  }

  /** Draws what is in view, or within `ahead` points of it. */
  function fill(ahead: number): void {
    const layout = measure(box.current!, drawn, seen.current.layout)
    const { scrollTop, clientHeight } = scroller()
    // With a height of its own, the list is never short for a moment, which would move it.
    const height = topOfRow(layout, rows.length)
    box.current!.style.minHeight = `${height}px`
    const screenful = Math.ceil((clientHeight + DRAW_AHEAD) / layout.rowHeight)
    seen.current = { drawn, layout, scrollTop, screenful }
    if (clientHeight === 0 || rows.length === 0) return

    const first = rowAt(layout, rows.length, scrollTop - ahead)
    const end = rowAt(layout, rows.length, scrollTop + clientHeight + ahead - 1) + 1
    if (first < drawn.first || end > drawn.first + drawn.slots.length) {
      setDrawn(draw(source, first, end - first, drawn))
    }
    const near = NEAR_AN_END * clientHeight
    if (scrollTop < near) onNearStart?.()
    if (height - scrollTop - clientHeight < near) props.onNearEnd()
  }

  function followScroll(): void {
    if (!box.current) return
    fill(scroller().scrollTop > 0 ? DRAW_AHEAD_OF_SCROLL : DRAW_AHEAD)
    const { layout, scrollTop } = seen.current
    if (rows.length > 0) props.onTopRow?.(rows[rowAt(layout, rows.length, scrollTop + TOP_ROW_AT)])
  }

  useLayoutEffect(() => {
    keepPlace()
    fill(DRAW_AHEAD)
  })

  // The scroller calls late with the handler that it had, so each call goes to the latest.
  const latest = useRef(followScroll)
  useLayoutEffect(() => void (latest.current = followScroll))
  const onMove = (): void => latest.current()

  return (
    <ScrollView
      ref={list}
      onScroll={onMove}
      onLayout={onMove}
      scrollEventThrottle={1}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={props.showsScrollBar}
      style={NO_ANCHOR}
      contentContainerStyle={props.contentStyle}
    >
      <div ref={box} style={ROWS}>
        {[...drawn.slots, ...drawn.spares].map(({ id }, slot) => (
          <div key={id} style={slot < drawn.slots.length ? CELL : SPARE}>
            <Content row={rows[drawn.first + slot]} renderRow={renderRow} />
          </div>
        ))}
      </div>
      {rows.length === 0 && props.empty}
      {props.ending}
    </ScrollView>
  )
}
