import { describeBreak } from './on-stage'
import { calendarDate, DAY, describeComingDay, describeInstant, type TimeStyle } from './time'
import type { Session, Venue } from './venue'

export interface VenueStatus {
  kind: 'open' | 'soon' | 'closed'
  /** "Requests open", "Opens at 19:30" or "Closed". */
  label: string
  /** More to say, such as "Next: Friday at 19:30". */
  detail: string | null
}

/** Whether requests are taken at `now`, even when the session was fetched before it opened. */
const takesRequests = (session: Session, now: number): boolean =>
  !session.lastCall &&
  now < Date.parse(session.closesAt) &&
  (session.state === 'open' ||
    (session.state === 'scheduled' && now >= Date.parse(session.opensAt)))

/** The date of the night that is running, which after midnight is yesterday's. Null between nights. */
export function runningDate({ session }: Pick<Venue, 'session'>, now: number): string | null {
  if (!session || now >= Date.parse(session.closesAt)) return null
  return session.state === 'open' || now >= Date.parse(session.opensAt) ? session.date : null
}

/** A night that opens just after midnight is still "tonight" to someone who is out. */
export const opensTonight = (day: string, today: string, opensIn: number): boolean =>
  day === today || opensIn < DAY / 4

const closed = (detail: string | null): VenueStatus => ({ kind: 'closed', label: 'Closed', detail })

export function venueStatus(
  {
    session,
    utcOffsetMin,
    skippedDates,
    hiddenBy,
    twelveHour,
  }: Pick<Venue, 'session' | 'utcOffsetMin' | 'skippedDates' | 'hiddenBy'> & TimeStyle,
  now: number,
): VenueStatus {
  const today = calendarDate(now, utcOffsetMin)
  const nightOff = skippedDates.includes(today) ? 'No karaoke tonight' : null
  if (hiddenBy && session?.state !== 'open') return closed('Hidden from singers')
  if (!session) return closed(nightOff)
  const onBreak = describeBreak({ session, utcOffsetMin, twelveHour }, now)
  if (takesRequests(session, now)) return { kind: 'open', label: 'Requests open', detail: onBreak }
  if (now >= Date.parse(session.closesAt)) return closed(null)
  if (session.state === 'open') return closed('Last call: the queue is being sung out')

  const opensAt = Date.parse(session.opensAt)
  const time = describeInstant(session.opensAt, session.opensUtcOffsetMin, { twelveHour })
  const day = calendarDate(opensAt, session.opensUtcOffsetMin)
  if (opensTonight(day, today, opensAt - now)) {
    return { kind: 'soon', label: `Opens at ${time}`, detail: null }
  }
  const next = `Next: ${describeComingDay(day, today)} at ${time}`
  return closed(nightOff ? `${nightOff}. ${next}` : next)
}
