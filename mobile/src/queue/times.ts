// When each singer is up and when the queue ends, as the host reads them.
import { createContext, useContext } from 'react'
import type { SongRequest } from '@domain/request'
import { describeInstant, MINUTE, SECOND, toInstant, type TimeStyle } from '@domain/time'
import type { Session } from '@domain/venue'
import { describeWait, expectedCall, USUAL_TURN } from '@domain/wait'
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
  const callAt = expectedCall(request, times.now)
  if (callAt === null) return null
  const minutes = Math.round((callAt - times.now) / MINUTE)
  return { wait: minutes < 1 ? 'Now' : describeMinutes(minutes), time: timeAt(callAt, times) }
}

export function finishOf({ queue, now }: Times): number | null {
  const calls = queue.flatMap(({ request }) => expectedCall(request, now) ?? [])
  return calls.length > 0 ? Math.max(...calls) + USUAL_TURN : null
}

/** What to tell a singer who asks when they are up. */
export function describeTurn(request: SongRequest, times: Times): string {
  if (request.status === 'upnext') return 'Up next'
  if (request.status === 'pending') return 'In the inbox, not yet accepted'
  if (request.status !== 'accepted') return outcomeOf(request)
  const callAt = expectedCall(request, times.now)
  const position = `Position ${request.position}`
  if (callAt === null) return position
  const isTooLate = callAt >= Date.parse(times.session.closesAt)
  const wait = isTooLate ? 'May not fit tonight' : describeWait(request, times.now)
  return `${position} · ${wait} · ${timeAt(callAt, times)}`
}
