import { create } from 'zustand'
import { stillRings } from '@domain/call'
import { soonestFirst } from '@domain/queue'
import type { SongRequest } from '@domain/request'
import { describeInstant, MINUTE, SECOND, toInstant } from '@domain/time'
import { describeWait, expectedCall, expectedSong, mayNotFit, NEAR, steadyTime } from '@domain/wait'
import type { WaitNotice } from '@app/platform/alert-device'

const REMIND_AHEAD = 2 * MINUTE
const SOONEST_REMINDER = 10 * SECOND
/** In a shorter wait, too few newcomers arrive to matter. */
const SLIPS_BEYOND = 30 * MINUTE

/** The live request that will be called first. After the close, a call is not waited for long. */
export const soonestRequest = (requests: SongRequest[], now: number): SongRequest | undefined =>
  soonestFirst(requests).find(({ call }) => !call || stillRings(call, now))

export function describePlace({ status, position, away }: SongRequest): string {
  if (status === 'upnext') return "You're up next"
  if (away) return 'On hold while away'
  return position === null ? 'Waiting for the host' : `Position ${position} in the queue`
}

/** The times that this device has given its singer, by request. Every screen and card shows these. */
export const useToldTimes = create<Record<string, number>>(() => ({}))

let twelveHour: boolean | undefined

/** Whether this device writes 23:00 as 11. A phone may have no `Intl`, and the first asking is slow. */
export const usesTwelveHours = (): boolean =>
  (twelveHour ??= new Date(2000, 0, 1, 23).toLocaleTimeString().includes('11'))

/** By the venue's clock, written as the reader's device writes times. */
export const describeClock = (time: number, { utcOffsetMin }: SongRequest): string =>
  describeInstant(toInstant(time), utcOffsetMin ?? -new Date(time).getTimezoneOffset(), {
    twelveHour: usesTwelveHours(),
  })

const toldTime = (request: SongRequest, now: number): number | null =>
  steadyTime(request, now, useToldTimes.getState()[request.id])

/** "About 20 min". A long wait counts to the time that the singer was given, so that the two agree. */
export function describeMyWait(request: SongRequest, now: number): string | null {
  const time = toldTime(request, now)
  return describeWait(request, now, time !== null && time - now >= NEAR ? time : undefined)
}

/** "You sing around 22:40". Null when there is no time to give, or it is any moment. */
export function describeSongTime(request: SongRequest, now: number): string | null {
  const time = toldTime(request, now)
  if (time === null || expectedSong(request, now)! - now < MINUTE || mayNotFit(request, now))
    return null
  const clock = describeClock(time, request)
  return request.maySlip && time - now > SLIPS_BEYOND
    ? `You sing around ${clock} or later`
    : `You sing around ${clock}`
}

/** Under that time, where the host calls each singer as the one before takes the stage. */
export const describeLead = (request: SongRequest, now: number): string | null =>
  request.leadSec && describeSongTime(request, now)
    ? 'You are called one song before you sing.'
    : null

export function planWait(request: SongRequest, connected: boolean, now: number): WaitNotice {
  const songTitle = request.songSnapshot.title
  const expected = expectedSong(request, now) === null ? 0 : expectedCall(request, now)!
  return {
    title: [describePlace(request), describeSongTime(request, now)].filter(Boolean).join(' · '),
    body: connected
      ? `${songTitle} at ${request.venueName}`
      : 'No connection. Listen for your name.',
    remindAt: [expected - REMIND_AHEAD, expected].find(at => at >= now + SOONEST_REMINDER) ?? null,
    songTitle,
  }
}
