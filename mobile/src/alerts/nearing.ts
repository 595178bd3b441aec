// What a singer is told before their call: the heads-up, and a time that has come forward.
import type { SongRequest } from '@domain/request'
import { comesForward, steadyTime } from '@domain/wait'
import type { Alert } from '@app/platform/alert-device'
import { describeClock } from './wait'

/** The time that the singer has been given for each queued request, by its id. */
export type ToldTimes = Record<string, number>

export const timesToTell = (requests: SongRequest[], now: number, told: ToldTimes): ToldTimes =>
  Object.fromEntries(
    requests.flatMap(request => {
      const time = steadyTime(request, now, told[request.id])
      return time === null ? [] : [[request.id, time]]
    }),
  )

/** 1 for the next to be called. A singer who is away is not in line. */
export const placeInLine = ({ position, turnsAhead, away }: SongRequest): number =>
  away || position === null ? Infinity : (turnsAhead ?? position - 1) + 1

export const headsUpKey = (requestId: string): string => `top ${requestId}`

export function headsUpAlert(request: SongRequest): Alert {
  const { title } = request.songSnapshot
  const place = placeInLine(request)
  return {
    key: headsUpKey(request.id),
    kind: 'top',
    title: 'Nearly your turn',
    body:
      place === 1
        ? `${title} is at the top of the queue. Stay close.`
        : `${title} is number ${place} in line. Stay close.`,
  }
}

/** Null unless the song is now more than five minutes sooner than the singer was told. */
export function soonerAlert(request: SongRequest, now: number, told?: number): Alert | null {
  const time = steadyTime(request, now, told)
  if (time === null || told === undefined || !comesForward(request, now, told)) return null
  const [around, before] = [time, told].map(at => describeClock(at, request))
  return {
    key: `sooner ${request.id} ${now}`,
    kind: 'top',
    title: 'Your turn has come forward',
    body: `You sing ${request.songSnapshot.title} around ${around}, not ${before}.`,
  }
}
