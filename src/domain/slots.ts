import { weekdayName } from './time'
import type { Slot } from './venue'

export const MINUTES_A_DAY = 24 * 60
const MINUTES_A_WEEK = 7 * MINUTES_A_DAY

export const minuteOfDay = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3))

export const crossesMidnight = (slot: Slot): boolean => slot.end < slot.start

export const slotMinutes = (slot: Slot): number =>
  (minuteOfDay(slot.end) - minuteOfDay(slot.start) + MINUTES_A_DAY) % MINUTES_A_DAY

const minuteOfWeek = (slot: Slot): number =>
  (slot.weekday - 1) * MINUTES_A_DAY + minuteOfDay(slot.start)

/** "20:00–01:00". */
export const describeTimes = ({ start, end }: Pick<Slot, 'start' | 'end'>): string =>
  `${start}–${end}`

/** "Friday 20:00–01:00". */
export const describeSlot = (slot: Slot): string =>
  `${weekdayName(slot.weekday)} ${describeTimes(slot)}`

export const inWeekOrder = <Item extends Slot>(slots: Item[]): Item[] =>
  [...slots].sort((first, second) => minuteOfWeek(first) - minuteOfWeek(second))

/** In week order and without their ids, so that two weeks can be compared. */
export const weekOf = (slots: Slot[]): Slot[] =>
  inWeekOrder(slots).map(({ weekday, start, end }) => ({ weekday, start, end }))

const startsDuring = (slot: Slot, other: Slot): boolean =>
  (minuteOfWeek(slot) - minuteOfWeek(other) + MINUTES_A_WEEK) % MINUTES_A_WEEK < slotMinutes(other)

/** For each slot, why it cannot stand, or null. */
export function slotProblems(slots: Slot[], openOffsetMin: number): (string | null)[] {
  return slots.map((slot, index) => {
    if (slot.start === slot.end) return `${describeSlot(slot)} starts and ends at the same time.`
    if (openOffsetMin >= slotMinutes(slot)) {
      return `${describeSlot(slot)} would end before requests open. Open requests earlier.`
    }
    const other = slots.find((candidate, at) => at !== index && startsDuring(slot, candidate))
    return other ? `${describeSlot(slot)} overlaps ${describeSlot(other)}.` : null
  })
}
