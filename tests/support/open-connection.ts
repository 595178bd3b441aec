import { expect, onTestFinished } from 'vitest'
import { WebSocket } from 'ws'
import { LiveConnection } from '@app/api/live/connection'

export const eventually = check => expect.poll(check, { timeout: 30_000 })

/** The app's own connection, which comes back by itself. Resolves once it is ready. */
export async function openConnection(server, { token }) {
  const events = []
  const connection = new LiveConnection({
    serverUrl: server.url,
    credential: { token },
    openSocket: url => new WebSocket(url),
    onEvent: event => events.push(event),
  })
  connection.listen({ urgent: true })
  connection.connect()
  onTestFinished(() => connection.stop())
  const count = type => events.filter(event => event.type === type).length
  await eventually(() => count('ready')).toBe(1)
  return { events, count }
}
