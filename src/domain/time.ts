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
