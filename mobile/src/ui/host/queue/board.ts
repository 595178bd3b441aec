import type { SongRequest } from '@domain/request'
import { finishedRequests, queueOf } from '@domain/queue'
import { singerNames } from './singer-names'

/** A request, with the name that tells its singer from any namesake. */
export interface Slip {
  request: SongRequest
  singer: string
}

interface Keyed {
  key: string
  /** Equal for two entries that are the same thing and take the same room. */
  shape: string
}

export type SlipEntry = Keyed & Slip & { kind: 'pending' | 'queued' }
export type Entry =
  | SlipEntry
  | (Keyed & { kind: 'inboxHeading' | 'queueHeading'; count: number })
  | (Keyed & { kind: 'hint'; text: string })

/** A session's requests, sorted into what the queue screen shows. */
export interface Board {
  upNext: Slip | null
  inbox: SlipEntry[]
  queue: SlipEntry[]
  /** Latest first. */
  finished: Slip[]
  /** One list with the inbox above the queue, or the two side by side. */
  panes: Entry[][]
}

/** The part of a row that can change while the request waits. */
const shapeOf = ({ request, singer }: Slip): string =>
  JSON.stringify([
    request.id,
    request.status,
    singer,
    request.keyChange,
    request.note,
    request.changedFrom,
    request.renamed,
    request.repeat,
  ])

function section(
  kind: 'inboxHeading' | 'queueHeading',
  rows: SlipEntry[],
  whenEmpty: string,
): Entry[] {
  const hint: Entry = { kind: 'hint', key: whenEmpty, shape: whenEmpty, text: whenEmpty }
  return [{ kind, key: kind, shape: kind, count: rows.length }, ...(rows.length ? rows : [hint])]
}

export function boardOf(requests: SongRequest[], sideBySide: boolean): Board {
  const nameOf = singerNames(requests)
  const slipOf = (request: SongRequest): Slip => ({ request, singer: nameOf(request) })
  const entries = (kind: SlipEntry['kind'], list: SongRequest[]): SlipEntry[] =>
    list.map(slipOf).map(slip => ({ ...slip, kind, key: slip.request.id, shape: shapeOf(slip) }))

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
    upNext: upNext ? slipOf(upNext) : null,
    inbox,
    queue,
    finished: finishedRequests(requests).map(slipOf),
    panes: sideBySide ? sections : [sections.flat()],
  }
}

/** A request as a sheet that was opened for it shows it now. */
export interface FollowedSlip extends Slip {
  /** It has left the night's list, so this is how it stood when the sheet opened. */
  isGone: boolean
}

export function follow({ upNext, inbox, queue, finished }: Board, opened: Slip): FollowedSlip {
  const slip = [upNext, ...inbox, ...queue, ...finished].find(
    each => each?.request.id === opened.request.id,
  )
  return { ...(slip ?? opened), isGone: !slip }
}

/** What a singer has in the queue, then in the inbox. */
export const waitingOf = ({ queue, inbox }: Board, patronId: string): Slip[] =>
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
