import { addDays, daysBetween, describeTime, weekdayName, weekdayOf, type TimeStyle } from './time'
import { LAST_WEEK, WEEKS_OF_A_MONTH, type Slot, type Times } from './venue'

export const MINUTES_A_DAY = 24 * 60

export const minuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

export const crossesMidnight = (times: Times): boolean => times.end < times.start

export const slotMinutes = (times: Times): number =>
  (minuteOfDay(times.end) - minuteOfDay(times.start) + MINUTES_A_DAY) % MINUTES_A_DAY

/** How long two spans run together, when the second is on a date `daysLater`. */
export function sharedMinutes(first: Times, second: Times, daysLater = 0): number {
  const firstStart = minuteOfDay(first.start)
  const secondStart = minuteOfDay(second.start) + daysLater * MINUTES_A_DAY
  const end = Math.min(firstStart + slotMinutes(first), secondStart + slotMinutes(second))
  return Math.max(0, end - Math.max(firstStart, secondStart))
}

const minuteOfWeek = (slot: Slot): number =>
  (slot.weekday - 1) * MINUTES_A_DAY + minuteOfDay(slot.start)

const isInWeeks = (weeks: number[], dayOfMonth: number, isLast: boolean): boolean =>
  weeks.includes(Math.ceil(dayOfMonth / 7)) || (isLast && weeks.includes(LAST_WEEK))

export function fallsOn({ weekday, weeks, fortnightFrom }: Slot, date: string): boolean {
  if (weekday !== weekdayOf(date)) return false
  if (fortnightFrom) return date >= fortnightFrom && daysBetween(fortnightFrom, date) % 14 === 0
  if (!weeks) return true
  return isInWeeks(weeks, Number(date.slice(8)), !addDays(date, 7).startsWith(date.slice(0, 7)))
}

/** "20:00–01:00". */
export const describeTimes = ({ start, end }: Times, style?: TimeStyle): string =>
  `${describeTime(start, style)}–${describeTime(end, style)}`

const WEEK_NAMES = ['first', 'second', 'third', 'fourth']

export const weekName = (week: number): string => WEEK_NAMES[week - 1] ?? 'last'

/** "Friday", "Every other Friday" or "First and third Friday of the month". */
export function describeDays({ weekday, weeks, fortnightFrom }: Slot): string {
  const day = weekdayName(weekday)
  // "Every second Friday" would be read as the second Friday of each month.
  if (fortnightFrom) return `Every other ${day}`
  if (!weeks?.length) return day
  const names = inMonthOrder(weeks).map(weekName)
  const list = [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ')
  return `${list[0].toUpperCase()}${list.slice(1)} ${day} of the month`
}

/** "Friday 20:00–01:00", or "Last Friday of the month, 20:00–01:00". */
export const describeSlot = (slot: Slot, style?: TimeStyle): string =>
  `${describeDays(slot)}${slot.weeks ? ',' : ''} ${describeTimes(slot, style)}`

const inMonthOrder = (weeks: number[]): number[] =>
  WEEKS_OF_A_MONTH.filter(week => weeks.includes(week))

export const inWeekOrder = <Item extends Slot>(slots: Item[]): Item[] =>
  [...slots].sort((first, second) => minuteOfWeek(first) - minuteOfWeek(second))

/** In week order and without their ids, so that two weeks can be compared. */
export const weekOf = (slots: Slot[]): Slot[] =>
  inWeekOrder(slots).map(({ weekday, start, end, weeks, fortnightFrom }) => ({
    weekday,
    start,
    end,
    ...(weeks && { weeks: inMonthOrder(weeks) }),
    ...(fortnightFrom && { fortnightFrom }),
  }))

/** Whether a night of `second` ever comes `daysLater` (0 or 1) than one of `first`. */
function everFollows(first: Slot, second: Slot, daysLater: number): boolean {
  if (first.fortnightFrom && second.fortnightFrom) {
    return (daysBetween(first.fortnightFrom, second.fortnightFrom) - daysLater) % 14 === 0
  }
  // A fortnight drifts through every week of the month.
  if (!first.weeks || !second.weeks) return true
  for (let length = 28; length <= 31; length++) {
    for (let day = 1; day <= length; day++) {
      const later = day + daysLater > length ? 1 : day + daysLater
      if (
        isInWeeks(first.weeks, day, day + 7 > length) &&
        isInWeeks(second.weeks, later, later + 7 > length)
      ) {
        return true
      }
    }
  }
  return false
}

function startsDuring(slot: Slot, other: Slot): boolean {
  const daysLater = (slot.weekday - other.weekday + 7) % 7
  return (
    (daysLater > 0 || slot.start >= other.start) &&
    sharedMinutes(other, slot, daysLater) > 0 &&
    everFollows(other, slot, daysLater)
  )
}

/** Why a night cannot have these times, or null. `name` is what to call the night. */
export function timesProblem(name: string, times: Times, openOffsetMin: number): string | null {
  if (times.start === times.end) return `${name} starts and ends at the same time.`
  return openOffsetMin >= slotMinutes(times)
    ? `${name} would end before requests open. Open requests earlier.`
    : null
}

/** For each slot, why it cannot stand, or null. */
export function slotProblems(
  slots: Slot[],
  openOffsetMin: number,
  style?: TimeStyle,
): (string | null)[] {
  return slots.map((slot, index) => {
    const name = describeSlot(slot, style)
    if (slot.weeks?.length === 0) return `Pick at least one week of the month for ${name}.`
    if (slot.fortnightFrom && weekdayOf(slot.fortnightFrom) !== slot.weekday) {
      return `${name} cannot count from ${slot.fortnightFrom}, which is not a ${weekdayName(slot.weekday)}.`
    }
    const other = slots.find((candidate, at) => at !== index && startsDuring(slot, candidate))
    return (
      timesProblem(name, slot, openOffsetMin) ??
      (other ? `${name} overlaps ${describeSlot(other, style)}.` : null)
    )
  })
}
