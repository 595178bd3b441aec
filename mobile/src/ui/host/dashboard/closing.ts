import { clockTime, MINUTE } from '@domain/time'
import type { Session, Tonight } from '@domain/venue'
import { counted } from '@domain/wording'

const WARN_FROM = 15 * MINUTE

export const closingTime = (session: Session): string =>
  clockTime(session.closesAt, session.closesUtcOffsetMin)

/** "Closes in 12 minutes" in an open session's last quarter of an hour, and otherwise null. */
export function closingWarning(session: Session, now: number): string | null {
  const left = Date.parse(session.closesAt) - now
  if (session.state !== 'open' || left <= 0 || left > WARN_FROM) return null
  return `Closes in ${counted(Math.ceil(left / MINUTE), 'minute')}`
}

export function whatClosingCancels({ pending, accepted, upnext }: Tonight['counts']): string {
  const parts = [pending > 0 && `${pending} pending`, accepted > 0 && `${accepted} in the queue`]
  const cancelled =
    pending + accepted === 0
      ? 'Nobody is waiting, so nothing is cancelled.'
      : `This cancels ${counted(pending + accepted, 'request')}: ${parts.filter(Boolean).join(' and ')}.`
  return upnext > 0 ? `${cancelled} Whoever is up next can still sing.` : cancelled
}

/** Everything that closing now would do, for the question before it. */
export function closingQuestion({ counts, opensAgainAt }: Tonight, session: Session): string {
  const reopens = opensAgainAt && clockTime(opensAgainAt, session.opensUtcOffsetMin)
  return [
    whatClosingCancels(counts),
    reopens && `Tonight still opens by itself at ${reopens}, with an empty queue.`,
    !session.lastCall && 'Last call stops new requests and keeps the queue.',
  ]
    .filter(Boolean)
    .join(' ')
}
