import { nextToCall } from '@domain/away'
import { singersOf } from '@domain/partner'
import type { RestoreOffer } from '@domain/queue'
import { isLive, type SongRequest } from '@domain/request'
import { SECOND, type TimeStyle } from '@domain/time'
import type { Session } from '@domain/venue'
import { counted } from '@domain/wording'
import { sentences } from '@app/lib/sentences'
import { closingTime } from '@app/venues/dates'
import type { Board, CurrentItem, QueueItem } from './board'
import { changeRemarks } from './change-remarks'
import { changeStatus, type QueueChange } from './changes'

export const REJECT_REASONS = [
  "Not in tonight's set",
  'Already sung tonight',
  'No time left tonight',
  'Track not available',
]

/** For the label of a button on one row among many. */
export const describeItem = ({ request, singer }: QueueItem): string =>
  `${singer}, ${request.songSnapshot.title}`

/** The singer, with a partner who has not declined. */
export const whoSings = ({ request: { partner }, singer }: QueueItem): string =>
  singersOf(singer, partner?.answer === 'declined' ? null : partner?.name)

/** The screen's one main button. With no `change` it is disabled. `next` is whom it calls. */
export function mainAction({ upNext, queue }: Board): {
  label: string
  change?: QueueChange
  next?: string
} {
  const next = nextToCall(queue.map(({ request }) => request))
  const top = queue.find(({ request }) => request === next)
  if (!top)
    return upNext
      ? { label: 'Mark sung', change: changeStatus(upNext, 'sung') }
      : { label: queue.length > 0 ? 'Everyone is away' : 'Notify next' }
  return {
    label: upNext ? `Mark sung and notify ${top.singer}` : `Notify next: ${top.singer}`,
    change: { kind: 'notify', requestId: top.request.id, sungRequestId: upNext?.request.id },
    next: top.singer,
  }
}

/** The main button's twin, for when whoever is up next takes the stage. */
export function stageAction(board: Board): { label: string; change: QueueChange } | null {
  const { upNext } = board
  if (!upNext) return null
  const { change, next } = mainAction(board)
  if (change?.kind !== 'notify') {
    return {
      label: `${upNext.singer} on stage`,
      change: { kind: 'onStage', requestId: upNext.request.id },
    }
  }
  return {
    label: `${upNext.singer} on stage and notify ${next}`,
    change: { ...change, onStage: true },
  }
}

/** Nobody sings a song in less, so the tap was probably meant for the turn before. */
const SHORTEST_TURN = 20 * SECOND

export const wasJustCalled = ({ call }: SongRequest, now: number): boolean =>
  call === null || now - Date.parse(call.calledAt) < SHORTEST_TURN

/** What the host should know of a request beyond its song, key and note. */
export function remarksOn(request: SongRequest): { changes: string[]; repeat: string | null } {
  const { repeat } = request
  return {
    changes: changeRemarks(request),
    repeat: repeat && { sung: 'Sung tonight', queued: 'Also in the queue' }[repeat],
  }
}

export function outcomeOf({ status, onStage, cancelledBy, rejectReason }: SongRequest): string {
  if (status === 'sung') return onStage ? 'Singing now' : 'Sung'
  if (status === 'rejected') return rejectReason ? `Rejected: ${rejectReason}` : 'Rejected'
  if (cancelledBy === 'patron') return 'Cancelled by the singer'
  return cancelledBy === 'close' ? 'Cancelled at closing' : 'Removed'
}

/** Why nothing more can be done with a request. Null while it is live. */
export function whyOver({
  request,
  isGone,
}: CurrentItem): { title: string; message: string } | null {
  if (isGone) {
    return {
      title: 'No longer listed',
      message: 'It was put back as a new request, or its singer deleted their account.',
    }
  }
  if (isLive(request.status)) return null
  return { title: outcomeOf(request), message: 'This request is now under Finished.' }
}

export const describeAccepted = (count: number): string => `${counted(count, 'request')} accepted`

export function describeOffer({ returning, leftOut, lastCall }: RestoreOffer): string {
  return sentences(
    `That brings back ${counted(returning, 'request')}, in the same order.`,
    leftOut > 0 &&
      `It leaves ${counted(leftOut, 'request')} under Finished, from singers who are blocked or at their limit.`,
    lastCall && 'Last call goes back on.',
  )
}

function stateWords(session: Session, timeStyle?: TimeStyle): string {
  if (session.state !== 'open') return 'Closed'
  const end = closingTime(session, timeStyle)
  return session.lastCall ? `Last call, closes at ${end}` : `Open until ${end}`
}

export const sessionLine = (session: Session, timeStyle?: TimeStyle, venueName?: string): string =>
  venueName ? `${venueName} · ${stateWords(session, timeStyle)}` : stateWords(session, timeStyle)

/** Where a request would stand if it joined `queue` at `position`. */
export function placeWords(queue: QueueItem[], position: number): string {
  if (position > 1) return `After ${queue[position - 2].singer}`
  return queue.length > 0 ? `First, before ${queue[0].singer}` : 'First in the queue'
}

/** Names the changes that are kept back while the host's pointer is on the list. */
export function describeHeldChanges(shown: SongRequest[], fresh: SongRequest[]): string {
  const known = new Set(shown.map(request => request.id))
  const arrivals = fresh.filter(({ id, status }) => status === 'pending' && !known.has(id)).length
  return arrivals > 0 ? `Show ${counted(arrivals, 'new request')}` : 'Show changes'
}
