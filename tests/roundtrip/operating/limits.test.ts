import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { connect } from 'node:net'
import { text } from 'node:stream/consumers'
import { describe, expect, onTestFinished, test } from 'vitest'
import { BODY_LIMIT, MAX_NESTING } from '../../../src/server/http/bodies'
import { RATE_LIMITS } from '../../../src/server/http/rate-limits'
import { eventually } from '../../support/open-connection'
import { clientFor, newGuest, newHost, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const JSON_TYPE = { 'content-type': 'application/json' }
const bearer = ({ token }) => ({ authorization: `Bearer ${token}` })

/** Also holds every answer to the error shape and to the header by which the app knows its server. */
async function call(server, path, init = {}) {
  const reply = await fetch(server.url + path, init)
  const body = await reply.json()
  expect(Number(reply.headers.get('x-server-time'))).toBeGreaterThan(0)
  if (!reply.ok) expect(Object.keys(body)).toEqual(['code', 'message'])
  return { status: reply.status, headers: reply.headers, message: body.message }
}

const joinAsGuest = (server, body, headers = JSON_TYPE) =>
  call(server, '/auth/guest', { method: 'POST', headers, body, duplex: 'half' })

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))

/** Sends only the head of an upload. `status` stays null while the server waits for the body. */
function beginUpload(server, path, headers, bytes) {
  const upload = request(server.url + path, {
    method: 'POST',
    agent: false,
    headers: { ...headers, 'content-length': bytes },
  })
  upload.on('error', () => {}).flushHeaders()
  onTestFinished(() => upload.destroy())
  const begun = { upload, status: null }
  upload.on('response', reply => (begun.status = reply.statusCode))
  return begun
}

describe('bodies', () => {
  test('one that is too large is refused by name, declared or not', async () => {
    const server = await startServer()
    const body = JSON.stringify({ displayName: 'Alex', padding: 'x'.repeat(BODY_LIMIT) })
    const refusal = { status: 413, message: expect.stringContaining('256 kB') }
    expect(await joinAsGuest(server, body)).toMatchObject(refusal)
    expect(await joinAsGuest(server, new Blob([body]).stream())).toMatchObject(refusal)
  })

  test('one that is declared too large is refused before it is sent', async () => {
    const begun = beginUpload(await startServer(), '/auth/guest', JSON_TYPE, 2 ** 40)
    await eventually(() => begun.status).toBe(413)
  })

  test('nesting has a limit', async () => {
    const server = await startServer()
    const nested = depth =>
      `{"displayName":"Alex","extra":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`
    expect((await joinAsGuest(server, nested(MAX_NESTING))).status).toBe(200)
    for (const depth of [MAX_NESTING + 1, 100_000]) {
      expect(await joinAsGuest(server, nested(depth))).toMatchObject({
        status: 400,
        message: expect.stringContaining('nested'),
      })
    }
  })

  test.each([
    ['{"displayName":', JSON_TYPE, 'not valid JSON'],
    ['{"displayName":"Alex","__proto__":{"role":"host"}}', JSON_TYPE, 'not valid JSON'],
    ['[]', JSON_TYPE, 'object'],
    ['', JSON_TYPE, 'is needed'],
    ['<name>Alex</name>', { 'content-type': 'text/xml' }, 'text/xml'],
    [JSON.stringify({ displayName: 'x'.repeat(31) }), JSON_TYPE, 'at most 30'],
  ])('%j is bad input', async (body, headers, message) => {
    expect(await joinAsGuest(await startServer(), body, headers)).toMatchObject({
      status: 400,
      message: expect.stringContaining(message),
    })
  })

  test.each(['application/json', 'application/x-www-form-urlencoded', 'text/plain'])(
    'a call with no body may still name %s',
    async type => {
      const server = await startServer()
      for (const [method, path] of [
        ['POST', '/auth/logout'],
        ['DELETE', '/me'],
      ]) {
        const headers = { ...bearer(await newGuest(server)), 'content-type': type }
        expect((await call(server, path, { method, headers })).status).toBe(200)
      }
    },
  )
})

describe('calls that reach no route', () => {
  test.each([
    ['/nowhere', 404],
    ['/venues/%E0%A4%A', 400],
    [`/songbook/songs/${'1'.repeat(500)}`, 404],
    [`/health?${'1'.repeat(20_000)}`, 431],
    ['/app/assets/missing.js', 404],
  ])('case %# has the error shape', async (path, status) => {
    expect((await call(await startServer(), path)).status).toBe(status)
  })

  test('so has something that is not HTTP', async () => {
    const { port } = new URL((await startServer()).url)
    expect(await text(connect(Number(port), '127.0.0.1').end('hello\r\n\r\n'))).toMatch(
      /^HTTP\/1.1 400[^]*x-server-time[^]*"code":"bad_input"/,
    )
  })
})

describe('rates', () => {
  const SCALE = 0.01
  const startStrict = settings => startServer({ settings: { rateLimitScale: SCALE, ...settings } })
  const countAllowed = async (limit, makeCall) =>
    (await times(limit * SCALE + 5, makeCall)).filter(({ status }) => status !== 429).length
  const GUEST = JSON.stringify({ displayName: 'Alex' })
  const forwardedFor = address => ({ ...JSON_TYPE, 'x-forwarded-for': address })

  test('300 people behind one address join, request and are accepted within a minute', async () => {
    const server = await startServer()
    const night = await openNight(server)
    for (let table = 0; table < 10; table++) {
      await times(30, async seat => {
        const patron = await newGuest(server, `Singer ${table}-${seat}`)
        await patron.http.get(`/venues/${night.venue.id}`)
        await night.queueUp(patron)
      })
    }
    const { items } = await night.host.http.get('/requests', { sessionId: night.session.id })
    expect(new Set(items.map(({ position }) => position)).size).toBe(300)
  })

  test('one account makes 600 reads and 30 imports in a minute', async () => {
    const server = await startServer()
    const [patron, host] = [await newGuest(server), await newHost(server)]
    const replies = []
    for (let round = 0; round < 30; round++) {
      const body = `artist,title\nTraditional,Song ${round}\n`
      replies.push(
        ...(await times(20, () => call(server, '/me', { headers: bearer(patron) }))),
        await call(server, '/songbook/import', { method: 'POST', headers: bearer(host), body }),
      )
    }
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(630)
  })

  test('an account past its limit is told when to return, and slows nobody else', async () => {
    const server = await startStrict()
    const [greedy, other] = await times(2, () => newGuest(server))
    const read = () => call(server, '/me', { headers: bearer(greedy) })

    expect(await countAllowed(RATE_LIMITS.patronReads, read)).toBe(RATE_LIMITS.patronReads * SCALE)
    expect(Number((await read()).headers.get('retry-after'))).toBeGreaterThan(0)
    await expect(other.http.get('/me')).resolves.toEqual(other.user)
    await expect(greedy.http.patch('/me', { displayName: 'Sam' })).resolves.toBeDefined()
  })

  test('bad tokens from an address do not shut out its good ones, or /health', async () => {
    const server = await startStrict()
    const guess = () => call(server, '/me', { headers: bearer({ token: 'wrong' }) })
    expect(await countAllowed(RATE_LIMITS.strangers, guess)).toBe(RATE_LIMITS.strangers * SCALE)
    await expect((await newGuest(server)).http.get('/me')).resolves.toBeDefined()
    await expect(clientFor(server).get('/health')).resolves.toEqual({ ok: true })
  })

  test.each([
    [[], 0],
    [['192.0.2.1'], 0],
    [['127.0.0.1'], 5],
  ])('X-Forwarded-For counts only from a trusted proxy: %j', async (trustProxy, extra) => {
    const server = await startStrict({ trustProxy })
    const join = index => joinAsGuest(server, GUEST, forwardedFor(`198.51.100.${index}`))
    expect(await countAllowed(RATE_LIMITS.signIns, join)).toBe(RATE_LIMITS.signIns * SCALE + extra)
  })
})

test('a write by an account that is deleted while its body arrives is a conflict', async () => {
  const server = await startServer()
  const { session, songs } = await openNight(server)
  const patron = await newGuest(server)
  const body = JSON.stringify({ id: randomUUID(), sessionId: session.id, songId: songs[0].id })
  const begun = beginUpload(server, '/requests', { ...JSON_TYPE, ...bearer(patron) }, body.length)
  await eventually(() => server.calls).toContain('POST /requests')

  await patron.http.delete('/me')
  begun.upload.end(body)
  await eventually(() => begun.status).toBe(409)
})

test('connections past the limit are closed at once', async () => {
  const { url } = await startServer({ settings: { maxConnections: 1 } })
  const open = () => connect(Number(new URL(url).port), '127.0.0.1').resume()
  const first = open()
  await once(first, 'connect')
  await once(open(), 'close')
  expect(first.destroyed).toBe(false)
})

test('only a large reply is compressed, and only for those who accept it', async () => {
  const server = await startServer()
  const encodingOf = async (path, accepted) =>
    (await call(server, path, { headers: { 'accept-encoding': accepted } })).headers.get(
      'content-encoding',
    )

  expect(await encodingOf('/openapi.json', 'gzip, br')).toBe('gzip')
  expect(await encodingOf('/openapi.json', 'identity')).toBeNull()
  expect(await encodingOf('/openapi.json', 'gzip;q=0, br')).toBeNull()
  expect(await encodingOf('/health', 'gzip')).toBeNull()
})
