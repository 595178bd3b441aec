// When each singer is up and when the queue ends, as the host reads them.
import { createContext, useContext } from 'react'
import type { SongRequest } from '@domain/request'
import { describeInstant, MINUTE, SECOND, toInstant, type TimeStyle } from '@domain/time'
import type { Session } from '@domain/venue'
import { describeWait, expectedSong, forecastOf, type NightForecast } from '@domain/wait'
import { describeMinutes } from '@domain/wording'
import { useNow } from '@app/lib/clock'
import type { QueueItem } from './board'
import { outcomeOf } from './wording'

interface Night {
  session: Session
  timeStyle?: TimeStyle
  queue: QueueItem[]
}

export interface Times extends Night {
  now: number
}

/** Every read brings new estimates. They come by this, so that they draw no whole row again. */
export const NightContext = createContext<Night | null>(null)

export const useTimes = (): Times => ({ ...useContext(NightContext)!, now: useNow(15 * SECOND) })

export const timeAt = (epochMs: number, { session, timeStyle }: Night): string =>
  describeInstant(toInstant(epochMs), session.closesUtcOffsetMin, timeStyle)

/** "12 min" and "21:40". Null until the server has given the request an estimate. */
export function waitOf(request: SongRequest, times: Times): { wait: string; time: string } | null {
  const songAt = expectedSong(request, times.now)
  if (songAt === null) return null
  const minutes = Math.round((songAt - times.now) / MINUTE)
  return { wait: minutes < 1 ? 'Now' : describeMinutes(minutes), time: timeAt(songAt, times) }
}

export function forecastFor({ queue, session: { closesAt }, now }: Times): NightForecast | null {
  // A row that the host has just moved still has its old estimate.
  const waits = queue
    .map(({ request }) => ({ ...request, closesAt }))
    .sort((first, second) => (first.shortestWaitSec ?? 0) - (second.shortestWaitSec ?? 0))
  return forecastOf(waits, now)
}

/** What to tell a singer who asks when they are up. */
export function describeTurn(request: SongRequest, times: Times): string {
  if (request.status === 'upnext') return 'Up next'
  if (request.status === 'pending') return 'In the inbox, not yet accepted'
  if (request.status !== 'accepted') return outcomeOf(request)
  const songAt = expectedSong(request, times.now)
  const position = `Position ${request.position}`
  if (songAt === null) return request.away ? `${position} · Away` : position
  const wait = describeWait({ ...request, closesAt: times.session.closesAt }, times.now)
  return `${position} · ${wait} · ${timeAt(songAt, times)}`
}
