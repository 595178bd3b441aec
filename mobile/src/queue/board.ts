import { finishedRequests, queueOf } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { roundsOf } from '@domain/rotation'
import { foldText } from '@domain/search/normalise'
import type { Instant } from '@domain/time'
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
  | (Keyed & { kind: 'inboxFold'; count: number; unfolded: boolean })
  /** `count` is the round's number, or how many rows will not fit tonight. */
  | (Keyed & { kind: 'round' | 'end'; count: number })
  | (Keyed & { kind: 'hint'; text: string })

/** A session's requests, sorted into what the queue screen shows. */
export interface Board {
  requests: SongRequest[]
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
  closesAt: 0,
  shortestWaitSec: 0,
  leadSec: 0,
  dropOutSec: 0,
  maySlip: 0,
  turnsAhead: 0,
  utcOffsetMin: 0,
  updatedAt: 0,
  call: 0,
} satisfies Partial<Record<keyof SongRequest, 0>>

function entryOf(kind: ItemEntry['kind'], { request, singer }: QueueItem): ItemEntry {
  let shape: string | undefined
  return {
    request,
    singer,
    kind,
    key: request.id,
    // Most rows of a long queue are never compared.
    get shape() {
      return (shape ??= JSON.stringify({ ...request, ...OUTSIDE_SHAPE, singer }))
    },
  }
}

/** What the lists depend on besides the requests. */
export interface Layout {
  /** In one list, the most of the inbox that shows until it is unfolded. */
  inboxRows?: number
  inboxUnfolded?: boolean
  showsRounds?: boolean
  /** Leaves out the line above the first row. */
  isLow?: boolean
  autoAccept?: boolean
  closesAt?: Instant
}

const fixed = (key: string): Keyed => ({ key, shape: key })

function section(
  kind: 'inboxHeading' | 'queueHeading',
  count: number,
  rows: Entry[],
  whenEmpty: string,
): Entry[] {
  const hint: Entry = { kind: 'hint', ...fixed(`${kind} hint`), text: whenEmpty }
  return [{ kind, ...fixed(kind), count }, ...(count > 0 ? rows : [hint])]
}

function folded(inbox: ItemEntry[], { inboxRows = Infinity, inboxUnfolded }: Layout): Entry[] {
  if (inbox.length <= inboxRows) return inbox
  const unfolded = Boolean(inboxUnfolded)
  return [
    ...(unfolded ? inbox : inbox.slice(0, inboxRows)),
    { kind: 'inboxFold', ...fixed('inboxFold'), count: inbox.length, unfolded },
  ]
}

function withLines(
  queue: ItemEntry[],
  requests: SongRequest[],
  { showsRounds, isLow, closesAt }: Layout,
): Entry[] {
  const rounds = showsRounds ? roundsOf(requests) : null
  const lines = queue.flatMap<Entry>((entry, index) => {
    const round = rounds?.get(entry.key)
    if (!round || round === rounds?.get(queue[index - 1]?.key)) return entry
    if (isLow && index === 0) return entry
    return [{ kind: 'round', ...fixed(`round ${round}`), count: round }, entry]
  })
  if (!closesAt) return lines

  // Counted, since a row that the host has just moved or accepted has no fresh estimate.
  const calls = queue.flatMap(({ request }) => request.expectedAt ?? [])
  const early = calls.filter(callAt => callAt < closesAt).length
  const fitting = early < calls.length ? early : queue.length
  const end: Entry = { kind: 'end', ...fixed('end'), count: queue.length - fitting }
  lines.splice(lines.indexOf(queue[fitting - 1]) + 1, 0, end)
  return lines
}

export function boardOf(requests: SongRequest[], sideBySide: boolean, layout: Layout = {}): Board {
  const nameOf = singerNames(requests)
  const itemOf = (request: SongRequest): QueueItem => ({ request, singer: nameOf(request) })
  const entries = (kind: ItemEntry['kind'], list: SongRequest[]): ItemEntry[] =>
    list.map(request => entryOf(kind, itemOf(request)))

  const pending = requests
    .filter(request => request.status === 'pending')
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
  const inbox = entries('pending', pending)
  const queue = entries('queued', queueOf(requests))
  const upNext = requests.find(request => request.status === 'upnext')
  const sections = [
    section(
      'inboxHeading',
      inbox.length,
      sideBySide ? inbox : folded(inbox, layout),
      layout.autoAccept ? 'Requests go straight into the queue.' : 'New requests arrive here.',
    ),
    section(
      'queueHeading',
      queue.length,
      withLines(queue, requests, layout),
      'Accept a request, or add a walk-up singer.',
    ),
  ]

  return {
    requests,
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

/** The requests of singers whose name has every word typed, or else of such songs. Soonest first. */
export function findItems(board: Board, query: string): QueueItem[] {
  const words = foldText(query).split(/\s+/)
  const hasWords = (text: string): boolean => words.every(word => foldText(text).includes(word))
  const items = itemsOn(board)
  const byName = items.filter(({ singer }) => hasWords(singer))
  if (byName.length > 0) return byName
  return items.filter(({ singer, request: { songSnapshot } }) =>
    hasWords(`${singer} ${songSnapshot.title} ${songSnapshot.artist}`),
  )
}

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
      const last = oldPane.at(-1)?.kind
      const standing = last === 'hint' || last === 'end' ? oldPane.slice(0, -1) : oldPane
      const from = standing.findIndex((entry, index) => entry.shape !== newPane[index]?.shape)
      if (from === -1) return []
      return [...standing.slice(from), ...newPane.slice(from)].map(entry => entry.key)
    }),
  )
}

/** Whether the lists differ in more than their remarks on repeats, which follow from any accept. */
export function hasNews(shown: SongRequest[], fresh: SongRequest[]): boolean {
  const plain = (requests: SongRequest[]): Board =>
    boardOf(
      requests.map(request => ({ ...request, repeat: null })),
      false,
    )
  const [before, after] = [plain(shown), plain(fresh)]
  return before.queue.length !== after.queue.length || shiftedKeys(before, after).size > 0
}
