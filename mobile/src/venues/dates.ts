import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { crossesMidnight, inWeekOrder } from '@domain/slots'
import {
  addDays,
  calendarDate,
  clockTime,
  describeInstant,
  toInstant,
  weekdayOf,
  type TimeStyle,
} from '@domain/time'
import type { Session, Slot, Venue } from '@domain/venue'
import { runningDate } from '@domain/venue-status'

/** "Fri 8 Jan". */
export const describeDate = (date: string): string => format(parseISO(date), 'EEE d MMM')

export interface ComingDate {
  date: string
  slots: Slot[]
  off: boolean
  running: boolean
}

/** The next `count` dates that have karaoke still to come, and every night off, however far. */
export function comingDates(
  {
    hours,
    utcOffsetMin,
    skippedDates,
    session,
  }: Pick<Venue, 'hours' | 'utcOffsetMin' | 'skippedDates' | 'session'>,
  now: number,
  count: number,
): ComingDate[] {
  const today = calendarDate(now, utcOffsetMin)
  const time = clockTime(toInstant(now), utcOffsetMin)
  const week = inWeekOrder(hours)
  // The server has passed over whatever comes before its next session, such as a night closed early.
  const isPassedOver = (date: string, slot: Slot): boolean => {
    if (session?.state !== 'scheduled' || date > session.date) return false
    if (date < session.date) return !skippedDates.includes(date)
    const nextStart = clockTime(session.startsAt, session.opensUtcOffsetMin)
    return !crossesMidnight(slot) && slot.end <= nextStart
  }
  const slotsOn = (date: string): Slot[] =>
    week.filter(
      slot =>
        slot.weekday === weekdayOf(date) &&
        !isPassedOver(date, slot) &&
        (date > today || crossesMidnight(slot) || slot.end > time),
    )
  const days = Array.from({ length: (count + 1) * 7 }, (_, index) => addDays(today, index))
  const next = days.filter(date => slotsOn(date).length > 0).slice(0, count)
  return [...new Set([...next, ...skippedDates])].sort().map(date => ({
    date,
    slots: slotsOn(date),
    off: skippedDates.includes(date),
    running: date === runningDate({ session }, now),
  }))
}

export const closingTime = (session: Session, style?: TimeStyle): string =>
  describeInstant(session.closesAt, session.closesUtcOffsetMin, style)
