import type { Stage } from '@domain/stage'
import { calendarDate, describeComingDay, describeInstant } from '@domain/time'
import { opensTonight } from '@domain/venue-status'

const CLOSED = 'Requests are closed'

/** What stands in place of an empty queue. */
export function describeNoQueue(
  { takingRequests, opens }: Pick<Stage, 'takingRequests' | 'opens'>,
  now: number,
): { title: string; message: string } {
  if (takingRequests) {
    return { title: 'The queue is empty', message: 'Scan the code, and the mic is yours.' }
  }
  if (!opens) return { title: CLOSED, message: 'Pick a song for next time.' }

  const opensAt = Date.parse(opens.at)
  const time = describeInstant(opens.at, opens.utcOffsetMin, opens)
  const day = calendarDate(opensAt, opens.utcOffsetMin)
  const today = calendarDate(now, opens.utcOffsetMin)
  return opensTonight(day, today, opensAt - now)
    ? { title: `Requests open at ${time}`, message: 'Scan the code to look through the songs.' }
    : { title: CLOSED, message: `They open on ${describeComingDay(day, today)} at ${time}.` }
}
