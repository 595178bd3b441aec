import { numberedName } from '@domain/namesakes'
import { singersOf } from '@domain/partner'
import type { StageOpening, StageTurn } from '@domain/stage'
import { calendarDate, describeComingDay, describeInstant } from '@domain/time'
import { opensTonight } from '@domain/venue-status'

export const whoSings = ({ singerName, namesake, partnerName }: StageTurn): string =>
  singersOf(numberedName(singerName, namesake), partnerName)

export function describeOpening(
  { at, utcOffsetMin, twelveHour }: StageOpening,
  now: number,
): string {
  const time = describeInstant(at, utcOffsetMin, { twelveHour })
  const [day, today] = [calendarDate(Date.parse(at), utcOffsetMin), calendarDate(now, utcOffsetMin)]
  return opensTonight(day, today, Date.parse(at) - now)
    ? `Requests open at ${time}`
    : `Requests open on ${describeComingDay(day, today)} at ${time}`
}
