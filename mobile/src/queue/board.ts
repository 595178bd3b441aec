import { finishedRequests, queueOf } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { singerNames } from './singer-names'

/** A request, with the name that tells its singer from any namesake. */
export interface QueueItem {
  request: SongRequest
  singer: string
}

interface Keyed {
  key: string
  /** Equal for two entries that are the same thing and take the same room. */
  shape: string
}

export type ItemEntry = Keyed & QueueItem & { kind: 'pending' | 'queued' }
export type Entry =
  | ItemEntry
  | (Keyed & { kind: 'inboxHeading' | 'queueHeading'; count: number })
  | (Keyed & { kind: 'hint'; text: string })

/** A session's requests, sorted into what the queue screen shows. */
export interface Board {
  upNext: QueueItem | null
  inbox: ItemEntry[]
  queue: ItemEntry[]
  /** Latest first. */
  finished: QueueItem[]
  /** One list with the inbox above the queue, or the two side by side. */
  panes: Entry[][]
}

/** These change without changing a row's text or height. Any other field draws its row again. */
const OUTSIDE_SHAPE = {
  position: 0,
  expectedAt: 0,
  shortestWaitSec: 0,
  updatedAt: 0,
  call: 0,
} satisfies Partial<Record<keyof SongRequest, 0>>

const shapeOf = ({ request, singer }: QueueItem): string =>
  JSON.stringify({ ...request, ...OUTSIDE_SHAPE, singer })

function section(
  kind: 'inboxHeading' | 'queueHeading',
  rows: ItemEntry[],
  whenEmpty: string,
): Entry[] {
  const hint: Entry = { kind: 'hint', key: `${kind} hint`, shape: `${kind} hint`, text: whenEmpty }
  return [{ kind, key: kind, shape: kind, count: rows.length }, ...(rows.length ? rows : [hint])]
}

export function boardOf(requests: SongRequest[], sideBySide: boolean): Board {
  const nameOf = singerNames(requests)
  const itemOf = (request: SongRequest): QueueItem => ({ request, singer: nameOf(request) })
  const entries = (kind: ItemEntry['kind'], list: SongRequest[]): ItemEntry[] =>
    list.map(itemOf).map(item => ({ ...item, kind, key: item.request.id, shape: shapeOf(item) }))

  const pending = requests
    .filter(request => request.status === 'pending')
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
  const inbox = entries('pending', pending)
  const queue = entries('queued', queueOf(requests))
  const upNext = requests.find(request => request.status === 'upnext')
  const sections = [
    section('inboxHeading', inbox, 'New requests arrive here.'),
    section('queueHeading', queue, 'Accept a request, or add a walk-up singer.'),
  ]

  return {
    upNext: upNext ? itemOf(upNext) : null,
    inbox,
    queue,
    finished: finishedRequests(requests).map(itemOf),
    panes: sideBySide ? sections : [sections.flat()],
  }
}

/** A request as a sheet that was opened for it shows it now. */
export interface CurrentItem extends QueueItem {
  /** It has left the night's list, so this is how it stood when the sheet opened. */
  isGone: boolean
}

const itemsOn = ({ upNext, inbox, queue, finished }: Board): QueueItem[] => [
  ...(upNext ? [upNext] : []),
  ...queue,
  ...inbox,
  ...finished,
]

export const hasSinger = (board: Board, patronId: string): boolean =>
  itemsOn(board).some(({ request }) => request.patronId === patronId)

export function currentItem(board: Board, opened: QueueItem): CurrentItem {
  const item = itemsOn(board).find(({ request }) => request.id === opened.request.id)
  return { ...(item ?? opened), isGone: !item }
}

/** What a singer has in the queue, then in the inbox. */
export const waitingOf = ({ queue, inbox }: Board, patronId: string): QueueItem[] =>
  [...queue, ...inbox].filter(({ request }) => request.patronId === patronId)

/**
 * The keys of the entries that would not stay where they are, or would take another's place.
 * It is empty when the lists only grow at their ends.
 */
export function shiftedKeys(before: Board, after: Board): Set<string> {
  return new Set(
    before.panes.flatMap((oldPane, paneIndex) => {
      const newPane = after.panes[paneIndex]
      const standing = oldPane.at(-1)?.kind === 'hint' ? oldPane.slice(0, -1) : oldPane
      const from = standing.findIndex((entry, index) => entry.shape !== newPane[index]?.shape)
      if (from === -1) return []
      return [...standing.slice(from), ...newPane.slice(from)].map(entry => entry.key)
    }),
  )
}
