import { occurrencesFrom, utcOffsetAt } from '@domain/opening-hours'
import { clockTime, toInstant } from '@domain/time'
import type { ComingNight, NightsQuery } from '@domain/venue'
import { checkSchedule } from './schedule'

const NIGHTS_SHOWN = 14

export function comingNights(schedule: NightsQuery, now: number): ComingNight[] {
  checkSchedule(schedule)
  const onClocks = (time: number): string =>
    clockTime(toInstant(time), utcOffsetAt(schedule.timezone, time))

  const nights: ComingNight[] = []
  for (const { date, opensAt, startsAt, closesAt } of occurrencesFrom(schedule, now)) {
    nights.push({
      date,
      opens: onClocks(opensAt),
      start: onClocks(startsAt),
      end: onClocks(closesAt),
      opensAt: toInstant(opensAt),
      closesAt: toInstant(closesAt),
    })
    if (nights.length === NIGHTS_SHOWN) break
  }
  return nights
}
