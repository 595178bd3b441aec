import { once } from 'node:events'
import { expect, onTestFinished } from 'vitest'
import { WebSocket } from 'ws'
import { fetchReach } from '@app/queue/calling/api'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { callProgress, CONFIRM_WITHIN } from '../../src/domain/call'
import { startSingerDevice } from './singer-device'

/** Polls for as long as a call is allowed to take. */
export const soon = read => expect.poll(read, { timeout: CONFIRM_WITHIN })

export async function phoneOf(server, person, options) {
  const device = await startSingerDevice(server, person, options)
  onTestFinished(device.close)
  return device
}

/** A bare socket to /events. `closed` resolves to the close code. */
export async function openEvents(server, hello) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`)
  const events = []
  socket.on('message', data => events.push(JSON.parse(data)))
  socket.on('error', () => undefined)
  const closed = new Promise(done => socket.on('close', done))
  onTestFinished(() => socket.terminate())
  await once(socket, 'open')
  const send = message => socket.send(JSON.stringify(message))
  if (hello) {
    send(hello)
    await Promise.race([once(socket, 'message'), closed])
  }
  return { socket, events, closed, send }
}

/** What a night's host does and sees of its calls. */
export function hostOf(server, { host, session }) {
  const requests = () => fetchSessionRequests(host.http, session.id)
  const upNext = async () => (await requests()).find(({ status }) => status === 'upnext')
  return {
    upNext,
    callNext: async () =>
      notifyNext(host.http, { sessionId: session.id, sungRequestId: (await upNext())?.id }),
    progress: async () => callProgress(await upNext(), server.context?.now() ?? Date.now()),
    reach: async ({ user }) =>
      (await fetchReach(host.http, session.id)).find(({ patronId }) => patronId === user.id)?.reach,
  }
}
