// Which rows the browser's LongList draws, and where the others would lie.
import { firstWhere } from '@domain/arrays'
import type { LongListProps } from './long-list-props'

type Source<Row> = Pick<LongListProps<Row>, 'rows' | 'subject' | 'keyOf' | 'typeOf'> & {
  /** There is nothing to add above the rows. */
  startsAtTop: boolean
}

/** The elements of one row. React knows them by `id`. */
interface Slot {
  id: number
  key: string
  type: string
}

export interface Drawn<Row> {
  source: Source<Row>
  /** The index of the first slot's row. */
  first: number
  slots: Slot[]
  /** Hidden after a short list, since making them again costs twice what changing them does. */
  spares: Slot[]
  nextId: number
}

type Elements = Pick<Drawn<unknown>, 'slots' | 'spares' | 'nextId'>

/**
 * A row that stays keeps its slot, and with it the focus. The rows after the last of those, which
 * after a keystroke are all of them, use the slots after it in their order, so only text changes.
 */
export function draw<Row>(
  source: Source<Row>,
  first: number,
  count: number,
  before: Elements = { slots: [], spares: [], nextId: 0 },
): Drawn<Row> {
  const { rows, keyOf, typeOf } = source
  const wanted = rows
    .slice(first, first + count)
    .map(row => ({ key: keyOf(row), type: typeOf(row) }))
  const idOfKey = new Map(before.slots.map(({ key, id }) => [key, id]))
  const keys = new Set(wanted.map(({ key }) => key))
  const firstToReuse = wanted.map(({ key }) => idOfKey.has(key)).lastIndexOf(true) + 1
  const firstFree = before.slots.map(({ key }) => keys.has(key)).lastIndexOf(true) + 1
  const free = [...before.slots.slice(firstFree), ...before.spares]

  let { nextId } = before
  const slots = wanted.map((row, at) => {
    const found = at < firstToReuse ? -1 : free.findIndex(({ type }) => type === row.type)
    const id = found < 0 ? (idOfKey.get(row.key) ?? nextId++) : free.splice(found, 1)[0].id
    return { ...row, id }
  })
  const spares = free.slice(Math.max(0, free.length - (count - slots.length)))
  return { source, first, slots, spares, nextId }
}

/** Where the drawn rows start among rows that have changed. */
export function firstAmong<Row>({ rows, keyOf }: Source<Row>, drawn: Drawn<Row>): number {
  const slotOfKey = new Map(drawn.slots.map(({ key }, slot) => [key, slot]))
  const found = rows.findIndex(row => slotOfKey.has(keyOf(row)))
  if (found < 0) return Math.max(0, Math.min(drawn.first, rows.length - drawn.slots.length))
  return Math.max(0, found - slotOfKey.get(keyOf(rows[found]))!)
}

/** In points from the top of the list. */
export interface Layout {
  first: number
  /** The top of each drawn row, and then the bottom of the last. */
  edges: number[]
  /** Of a usual row. */
  rowHeight: number
}

/** The rows above the drawn ones share the room that is there, and those below are of usual height. */
export function topOfRow({ first, edges, rowHeight }: Layout, index: number): number {
  if (index < first) return (edges[0] * index) / first
  const last = edges.length - 1
  return edges[index - first] ?? edges[last] + (index - first - last) * rowHeight
}

export const rowAt = (layout: Layout, rowCount: number, y: number): number =>
  Math.max(0, firstWhere(0, rowCount, index => topOfRow(layout, index) > y) - 1)
