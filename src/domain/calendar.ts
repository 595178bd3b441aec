import type { Instant } from './time'
import type { Night } from './venue'

export const MAX_CALENDAR_DAYS = 366
export const CALENDAR_DAYS_AT_FIRST = 28

/** One of a host's nights, among those of all their venues. */
export interface CalendarNight extends Night {
  venueId: string
  startsAt: Instant
  opensAt: Instant
  closesAt: Instant
  /** The other venues that have karaoke at the same moment. */
  clashesWith: string[]
}

/** In order of time, each told of the others that it runs into. A skipped night clashes with none. */
export function withClashes(nights: Omit<CalendarNight, 'clashesWith'>[]): CalendarNight[] {
  const inOrder: CalendarNight[] = nights
    .map(night => ({ ...night, clashesWith: [] }))
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))
  let underWay: CalendarNight[] = []
  for (const night of inOrder.filter(({ skipped }) => !skipped)) {
    underWay = underWay.filter(earlier => earlier.closesAt > night.startsAt)
    for (const earlier of underWay.filter(({ venueId }) => venueId !== night.venueId)) {
      night.clashesWith.push(earlier.venueId)
      if (!earlier.clashesWith.includes(night.venueId)) earlier.clashesWith.push(night.venueId)
    }
    underWay.push(night)
  }
  return inOrder
}
