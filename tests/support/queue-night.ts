import { expect } from 'vitest'
import { fetchSessionRequests } from '@app/queue/api'
import { queueOf } from '../../src/domain/queue'
import { openApp } from './browser'
import { queueOnScreen } from './queue'
import { newGuest, openNight } from './scene'
import { startServer } from './server'

/** A night with one accepted request for each of `names`, in that order. */
export async function nightWith(names) {
  const server = await startServer()
  const night = await openNight(server)
  const guests = []
  const requests = []
  for (const [index, name] of names.entries()) {
    guests.push(await newGuest(server, name))
    requests.push(await night.queueUp(guests[index], index % night.songs.length))
  }
  const stored = () => fetchSessionRequests(night.host.http, night.session.id)
  return {
    ...night,
    server,
    guests,
    requests,
    stored,
    storedQueue: async () => queueOf(await stored()).map(request => request.singerName),
    openQueue: options =>
      openApp(server, { as: night.host, path: `host/queue/${night.venue.id}`, ...options }),
  }
}

export const expectQueue = (page, singers) =>
  expect.poll(() => queueOnScreen(page)).toEqual(singers)
