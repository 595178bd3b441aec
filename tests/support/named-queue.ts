import { expect } from 'vitest'
import { queueOf } from '@domain/queue'
import { fetchSessionRequests } from '@app/queue/api'
import { newGuest, openNight } from './scene'
import { startServer } from './server'

/** Queues requests named like "A1": singer A's first song. The name is kept in the note. */
export async function queueOfNames(names) {
  const server = await startServer()
  const night = await openNight(server)
  const singers = {}
  const ids = {}
  for (const name of names.split(' ')) {
    singers[name[0]] ??= await newGuest(server, name[0])
    ids[name] = (await night.queueUp(singers[name[0]], Number(name[1]), { note: name })).id
  }
  const { http } = night.host
  const sessionId = night.session.id
  async function order() {
    const queue = queueOf(await fetchSessionRequests(http, sessionId))
    expect(queue.map(request => request.position)).toEqual(queue.map((_request, at) => at + 1))
    return queue.map(request => request.note).join(' ')
  }
  return { server, ...night, http, sessionId, singers, ids, order }
}
