import {
  crossesMidnight,
  describeDays,
  minuteOfDay,
  MINUTES_A_DAY,
  slotMinutes,
  slotProblems,
} from '@domain/slots'
import { addDays, describeTime, MINUTE, toInstant, weekdayName, type TimeStyle } from '@domain/time'
import type { Slot, Times } from '@domain/venue'
import { counted } from '@domain/wording'
import { isSame } from '@app/lib/changes'

export const WEEK = [1, 2, 3, 4, 5, 6, 7]

export const USUAL_NIGHT = { start: '20:00', end: '23:00' }

export const shortDayName = (weekday: number): string => weekdayName(weekday).slice(0, 3)

/** Minutes from a midnight as "HH:mm". They may reach into the day before or after. */
export const timeAt = (minute: number): string => toInstant(minute * MINUTE).slice(11, 16)

export const isFilledIn = ({ start, end }: Times): boolean => start !== '' && end !== ''

/** For each slot, why it cannot be saved, or null. A half-typed slot is in no other's way. */
export function hoursProblems(
  hours: Slot[],
  offsetMin: number,
  style?: TimeStyle,
): (string | null)[] {
  const filledIn = hours.filter(isFilledIn)
  const problems = slotProblems(filledIn, offsetMin, style)
  return hours.map(slot =>
    isFilledIn(slot) ? problems[filledIn.indexOf(slot)] : 'Set both a start and an end.',
  )
}

/** Repeats the times that were added last, or else finds the latest two free hours before 20:00. */
export function suggestSlot(hours: Slot[], weekday: number): Slot {
  const taken = hours.filter(isFilledIn)
  const earlier = Array.from({ length: 24 }, (_, hoursBack) => ({
    start: timeAt((17 - hoursBack) * 60),
    end: timeAt((19 - hoursBack) * 60),
  }))
  const candidates = [taken.at(-1) ?? USUAL_NIGHT, ...earlier].map(({ start, end }) => ({
    weekday,
    start,
    end,
  }))
  const fits = (slot: Slot): boolean =>
    taken.every(other => slotProblems([other, slot], 0).every(problem => problem === null))
  return candidates.find(fits) ?? candidates[0]
}

const movedTo = (weekday: number, slot: Slot): Slot => ({
  ...slot,
  weekday,
  ...(slot.fortnightFrom && { fortnightFrom: addDays(slot.fortnightFrom, weekday - slot.weekday) }),
})

/** Gives each of `targets` the slots of `source`, in place of its own. */
export function copyDay(hours: Slot[], source: number, targets: number[]): Slot[] {
  const copied = hours.filter(slot => slot.weekday === source)
  return [
    ...hours.filter(slot => !targets.includes(slot.weekday)),
    ...targets.flatMap(weekday => copied.map(slot => movedTo(weekday, slot))),
  ]
}

/** Brings another device's edit, from `before` to `saved`, into the days that were not edited here. */
export function withSavedDays(hours: Slot[], before: Slot[], saved: Slot[]): Slot[] {
  if (isSame(before, saved)) return hours
  return WEEK.flatMap(weekday => {
    const dayOf = (week: Slot[]): Slot[] => week.filter(slot => slot.weekday === weekday)
    return dayOf(isSame(dayOf(hours), dayOf(before)) ? saved : hours)
  })
}

export function describeRepeat(slot: Slot): string {
  if (slot.weeks?.length === 0) return 'No week picked'
  return slot.weeks || slot.fortnightFrom ? describeDays(slot) : 'Every week'
}

/** "Ends on Saturday" for a slot that runs past midnight, and otherwise null. */
export function describeOvernight(slot: Slot): string | null {
  if (!isFilledIn(slot) || !crossesMidnight(slot)) return null
  return slot.end === '00:00'
    ? 'Ends at midnight'
    : `Ends on ${weekdayName((slot.weekday % 7) + 1)}`
}

/** "Requests open at 19:30, 30 minutes before the start". */
export function describeOffset(offsetMin: number, hours: Times[], style?: TimeStyle): string {
  const minutes = counted(Math.abs(offsetMin), 'minute')
  const starts = [...new Set(hours.filter(isFilledIn).map(slot => slot.start))].sort()
  const times = starts
    .map(start => describeTime(timeAt(minuteOfDay(start) + offsetMin), style))
    .join(' or ')
  if (offsetMin === 0) {
    if (starts.length === 0) return 'Requests open right at the start'
    if (starts.length > 2) return 'Requests open right at each start'
    return `Requests open at ${times}, right at the start`
  }
  if (offsetMin < 0) {
    if (starts.length === 0) return `Requests open ${minutes} before the start`
    if (starts.length > 2) return `Requests open ${minutes} before each start`
    return `Requests open at ${times}, ${minutes} before the start`
  }
  if (starts.length === 0) return `Requests open ${minutes} after the start`
  if (starts.length > 2) return `Requests open ${minutes} after each start`
  return `Requests open at ${times}, ${minutes} after the start`
}

/** The stretch of the clock that the week's bars are drawn on, in minutes from midnight. */
export interface Axis {
  from: number
  to: number
  ticks: number[]
}

/** It runs on past midnight, so that a late night is one bar on its own day. */
export function axisFor(hours: Slot[]): Axis {
  const slots = hours.filter(isFilledIn)
  const earliest = Math.min(18 * 60, ...slots.map(slot => minuteOfDay(slot.start)))
  const latest = Math.max(
    MINUTES_A_DAY + 3 * 60,
    ...slots.map(slot => minuteOfDay(slot.start) + slotMinutes(slot)),
  )
  const step = 60 * ([3, 6].find(hoursApart => latest - earliest <= hoursApart * 3 * 60) ?? 12)
  const from = Math.floor(earliest / step) * step
  const to = Math.ceil(latest / step) * step
  const ticks = Array.from({ length: (to - from) / step + 1 }, (_, index) => from + index * step)
  return { from, to, ticks }
}

export const placeOn = ({ from, to }: Axis, minute: number): number =>
  ((minute - from) / (to - from)) * 100
