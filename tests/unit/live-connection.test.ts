import { EventEmitter } from 'node:events'
import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createCoalescer } from '@app/api/live/refresh'
import { backoffMs, LiveConnection } from '@app/api/live/connection'
import { HOUR, MINUTE } from '../../src/domain/time'
import { Hub } from '../../src/server/live/hub'
import { LIMITS, Peer, PULSE_MS } from '../../src/server/live/peer'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function connected(urgent = true) {
  const sockets = []
  const events = []
  const connection = new LiveConnection({
    serverUrl: 'https://karaoke.test',
    credential: { token: 'secret' },
    openSocket(url) {
      sockets.push({ url, send: vi.fn(), close: vi.fn() })
      return sockets.at(-1)
    },
    onEvent: event => events.push(event.type),
  })
  const arrive = event => sockets.at(-1).onmessage({ data: JSON.stringify(event) })
  connection.listen({ urgent })
  connection.connect()
  sockets[0].onopen()
  arrive({ type: 'ready' })
  return { connection, sockets, events, arrive }
}

test('the token is in the first message, not the address', () => {
  const [{ url, send }] = connected().sockets
  expect(url).toBe('wss://karaoke.test/events')
  expect(JSON.parse(send.mock.calls[0][0]).token).toBe('secret')
})

test('beats keep a connection, and five silent seconds replace an urgent one', () => {
  const { sockets, arrive } = connected()
  for (let beat = 0; beat < 20; beat++) {
    vi.advanceTimersByTime(3000)
    arrive({ type: 'beat' })
  }
  expect(sockets).toHaveLength(1)
  vi.advanceTimersByTime(5250)
  expect(sockets).toHaveLength(2)
})

test('an attempt that hangs is given up in time for another within the 10 seconds', () => {
  const { sockets } = connected()
  vi.advanceTimersByTime(9750)
  expect(sockets).toHaveLength(3)
})

test('what was buffered while the app was frozen is dropped, not shown late', () => {
  const { sockets, events, arrive } = connected()
  vi.setSystemTime(Date.now() + 5 * MINUTE)
  arrive({ type: 'upnext', requestId: 'long-over' })
  expect(events).toEqual(['ready'])
  expect(sockets[0].close).toHaveBeenCalled()
})

test('coming back reconnects at once, or tests a connection that looks sound', () => {
  const { connection, sockets } = connected(false)
  connection.check()
  expect(sockets).toHaveLength(1)
  vi.advanceTimersByTime(2000)
  expect(connection.isReady).toBe(false)
  connection.check()
  expect(sockets).toHaveLength(2)
})

test("a waiting singer's lost connection is replaced without a timer, but never in a loop", () => {
  const { sockets, arrive } = connected()
  vi.advanceTimersByTime(2000)
  sockets[0].onclose({})
  expect(sockets).toHaveLength(2)
  arrive({ type: 'ready' })
  sockets[1].onclose({})
  expect(sockets).toHaveLength(2)
})

test('a stopped connection stays stopped', () => {
  const { connection, sockets } = connected()
  connection.stop()
  connection.check()
  vi.advanceTimersByTime(HOUR)
  expect(sockets).toHaveLength(1)
})

test('backoff is jittered, grows, and stays short for a waiting singer', () => {
  const chance = fc.double({ min: 0, max: 1, noNaN: true })
  fc.assert(
    fc.property(fc.nat(5000), chance, (failures, random) => {
      expect(backoffMs(failures, true, random)).toBeLessThanOrEqual(2000)
      expect(backoffMs(failures, false, random)).toBeLessThanOrEqual(30_000)
      expect(backoffMs(failures + 1, false, random)).toBeGreaterThanOrEqual(
        backoffMs(failures, false, random),
      )
      expect(backoffMs(failures, false, 1)).toBe(2 * backoffMs(failures, false, 0))
    }),
    { seed: 3 },
  )
})

test('a burst of events costs two refreshes, the second after the last event', async () => {
  const coalesce = createCoalescer()
  const job = vi.fn(async () => undefined)
  for (let event = 0; event < 300; event++) coalesce('queue', job)
  expect(job).toHaveBeenCalledTimes(1)
  await vi.runAllTimersAsync()
  expect(job).toHaveBeenCalledTimes(2)
})

const serverSocket = () =>
  Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    send: vi.fn(),
    ping: vi.fn(),
    close: vi.fn(),
    terminate: vi.fn(),
  })
function pulseFor(peer, ms) {
  for (let passed = 0; passed < ms; passed += PULSE_MS) peer.pulse()
}

test('the server keeps a basic client that only answers pings, and drops one that does not', () => {
  const socket = serverSocket()
  const peer = new Peer(socket)
  socket.ping.mockImplementation(() => socket.emit('pong'))
  pulseFor(peer, HOUR)
  expect(socket.terminate).not.toHaveBeenCalled()
  expect(socket.send).not.toHaveBeenCalled()

  socket.ping.mockImplementation(() => undefined)
  pulseFor(peer, 75_000)
  expect(socket.terminate).toHaveBeenCalled()
})

test('the server gives up on a waiting singer after nine silent seconds', () => {
  const socket = serverSocket()
  const peer = Object.assign(new Peer(socket), { listening: { urgent: true } })
  pulseFor(peer, 8500)
  expect(socket.terminate).not.toHaveBeenCalled()
  pulseFor(peer, 500)
  expect(socket.terminate).toHaveBeenCalled()
})

test('connections that never sign in are limited in number and in time', () => {
  const hub = new Hub({ store: { onNotice: vi.fn(), onGap: vi.fn() } }, vi.fn())
  const sockets = Array.from({ length: LIMITS.strangersPerAddress + 1 }, serverSocket)
  const isClosed = socket => socket.close.mock.calls.length > 0
  for (const socket of sockets) hub.accept(socket, '127.0.0.1')
  expect(sockets.filter(isClosed)).toHaveLength(1)
  vi.advanceTimersByTime(LIMITS.helloWithinMs)
  expect(sockets.every(isClosed)).toBe(true)
})
