/** ISO 8601 in UTC, as every instant travels. */
export type Instant = string

export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const toInstant = (epochMs: number): Instant => new Date(epochMs).toISOString()

export const toInstantOrNull = (epochMs: number | null): Instant | null =>
  epochMs === null ? null : toInstant(epochMs)

/** "19:30". It takes an offset, not a zone, because Hermes cannot resolve every zone. */
export const clockTime = (instant: Instant, utcOffsetMin: number): string =>
  toInstant(Date.parse(instant) + utcOffsetMin * MINUTE).slice(11, 16)

/** "2027-01-08", by the wall clock that is `utcOffsetMin` ahead of UTC. */
export const calendarDate = (epochMs: number, utcOffsetMin: number): string =>
  toInstant(epochMs + utcOffsetMin * MINUTE).slice(0, 10)

/** 1 is Monday. */
export const weekdayOf = (date: string): number => new Date(date).getUTCDay() || 7

export const addDays = (date: string, days: number): string =>
  calendarDate(Date.parse(date) + days * DAY, 0)

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']

export const weekdayName = (weekday: number): string => WEEKDAYS[weekday - 1]

/** How a venue writes its times. A venue itself will do. */
export interface TimeStyle {
  twelveHour?: boolean
}

/** "20:30" as people at the venue read it: the same, or "8:30 pm". */
export function describeTime(time: string, { twelveHour }: TimeStyle = {}): string {
  if (!twelveHour) return time
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`
}

export const describeInstant = (
  instant: Instant,
  utcOffsetMin: number,
  style?: TimeStyle,
): string => describeTime(clockTime(instant, utcOffsetMin), style)

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY

/** "Fri 8 Jan". Given today's date, one that is most of a year away has its year too. */
export function describeDate(date: string, today = date): string {
  const [weekday, day, month, year] = new Date(date).toUTCString().split(/,? /)
  const withinYear = `${weekday} ${Number(day)} ${month}`
  return Math.abs(daysBetween(today, date)) > 300 ? `${withinYear} ${year}` : withinYear
}

/** "Friday" in the six days after today, and the date beyond them. */
export const describeComingDay = (date: string, today: string): string =>
  daysBetween(today, date) < 7 ? weekdayName(weekdayOf(date)) : describeDate(date, today)
