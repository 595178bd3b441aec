import { once } from 'node:events'
import { request } from 'node:http'
import { connect } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { MAX_IMPORT_BYTES } from '@domain/song-import'
import { ByteBudget } from '../../../src/server/http/byte-budget'
import { TRANSFER_BUDGET } from '../../../src/server/http/transfers'
import { importCsv } from '@app/songbook/manage/api'
import { eventually } from '../../support/open-connection'
import { newHost, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const bearer = ({ token }) => ({ authorization: `Bearer ${token}` })
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)))
const SMALL_FILE = 'artist,title\n' + 'Traditional,Greensleeves\n'.repeat(1000)

/** Sends `sent` bytes of the largest import, and leaves the rest unsent. */
async function beginImport(server, host, sent = 0) {
  const upload = request(`${server.url}/songbook/import`, {
    method: 'POST',
    agent: false,
    headers: { ...bearer(host), 'content-length': MAX_IMPORT_BYTES },
  })
  onTestFinished(() => upload.destroy())
  upload.on('error', () => {}).flushHeaders()
  if (sent > 0) await new Promise(resolve => upload.write(Buffer.alloc(sent), resolve))
  return upload
}

const statusOfImport = async (server, host) =>
  (
    await fetch(`${server.url}/songbook/import`, {
      method: 'POST',
      headers: bearer(host),
      body: SMALL_FILE,
    })
  ).status

test('imports that send no body reserve nothing', async () => {
  const server = await startServer()
  const [host, other] = await times(2, () => newHost(server))
  await times(20, index => beginImport(server, index % 2 ? host : other))
  await eventually(() => server.calls.filter(call => /import/.test(call)).length).toBe(20)
  expect(await statusOfImport(server, host)).toBe(200)
})

test("bytes that have arrived fill their sender's share alone, until their calls end", async () => {
  const server = await startServer()
  const [host, other] = await times(2, () => newHost(server))
  const fitting = TRANSFER_BUDGET.perAccount / MAX_IMPORT_BYTES
  const uploads = []
  while (uploads.length < fitting)
    uploads.push(await beginImport(server, host, MAX_IMPORT_BYTES - 1))

  const refused = async () => (await once(await beginImport(server, host), 'response'))[0]
  expect((await refused()).statusCode).toBe(429)
  expect(await statusOfImport(server, other)).toBe(200)
  for (const upload of uploads) upload.destroy()
  await eventually(() => statusOfImport(server, host)).toBe(200)
})

test('when the server has no room, the account that holds most gives way', () => {
  const budget = new ByteBudget({ perAccount: 60, perServer: 100 })
  const [large, second, middling] = [30, 30, 40].map((bytes, at) => {
    const holding = { account: at < 2 ? 'large' : 'middling', bytes: 0, cutOff: vi.fn() }
    budget.hold(holding, bytes)
    return holding
  })
  expect(budget.makeRoom('large', 1)).toBe(false)
  expect(budget.makeRoom('middling', 20)).toBe(false)
  expect(budget.makeRoom('small', 5)).toBe(true)
  expect([large, second, middling].map(({ cutOff }) => cutOff.mock.calls.length)).toEqual([1, 0, 0])
})

test('unread replies fill their share, which comes back when the connection closes', async () => {
  const server = await startServer()
  const [host, other] = await times(2, () => newHost(server))
  const cell = '語'.repeat(290)
  const rows = Array.from({ length: 300 }, (_, row) => `${cell},${row}${cell},${cell}`)
  await importCsv(host.http, `artist,title,code\n${rows.join('\n')}`)
  const path = '/songbook/songs?limit=1000'
  const page = person =>
    fetch(server.url + path, { headers: { ...bearer(person), 'accept-encoding': 'identity' } })

  const { size } = await (await page(host)).blob()

  // Replies wait behind one that never comes, so no buffer of the system's takes any of them.
  server.inject('hang', /^GET \/me/)
  const unread = connect(Number(new URL(server.url).port), '127.0.0.1')
  onTestFinished(() => unread.destroy())
  const callFor = url =>
    `GET ${url} HTTP/1.1\r\nhost: a\r\nauthorization: Bearer ${host.token}\r\n\r\n`
  unread.write(callFor('/me') + callFor(path).repeat(TRANSFER_BUDGET.perAccount / size + 5))
  const status = async person => {
    const reply = await page(person)
    await reply.json()
    return reply.status
  }
  await eventually(() => status(host)).toBe(429)
  expect(await status(other)).toBe(200)
  unread.destroy()
  await eventually(() => status(host)).toBe(200)
})

test.each(['/songbook/export', '/songbook/songs/packed'])(
  'many downloads of %s at once wait their turn, and all arrive',
  async path => {
    const server = await startServer()
    const { host } = await openNight(server)
    const headers = { ...bearer(host), 'accept-encoding': 'identity' }
    const texts = await times(30, async () => (await fetch(server.url + path, { headers })).text())
    expect(new Set(texts).size).toBe(1)
    expect(texts[0]).toContain('Danny Boy')
  },
)

test.each([
  ['POST', '/songbook/songs/delete', { ids: Array(150_000).fill(0) }, 'ids', '10,000'],
  ['POST', '/venues', { hours: Array(5000).fill(0) }, 'Hours', '\\d+'],
])('%s %s refuses a long list before it reads an item', async (method, url, data, name, limit) => {
  const { http } = await newHost(await startServer())
  await expect(http.send({ method, url, data })).rejects.toMatchObject({
    status: 400,
    code: 'bad_input',
    message: expect.stringMatching(`^${name} can have at most ${limit} items`),
  })
})
