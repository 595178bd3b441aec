import { expect, test } from 'vitest'
import { MAX_IMPORT_BYTES } from '@domain/song-import'
import { BODY_LIMIT } from '../../../src/server/http/bodies'
import { newDataFlags, serve } from '../../support/installation'
import { newGuest, openNight } from '../../support/scene'

test('the largest bad bodies are refused by a server with a 192 MB heap, and the night goes on', async () => {
  const server = await serve(await newDataFlags(), {
    env: { NODE_OPTIONS: '--max-old-space-size=192' },
  })
  const night = await openNight(server)
  async function post(path, type, body) {
    const headers = { 'content-type': type, authorization: `Bearer ${night.host.token}` }
    const reply = await fetch(server.url + path, { method: 'POST', headers, body })
    await reply.arrayBuffer()
    return reply.status
  }

  const deepest = '['.repeat(BODY_LIMIT / 2) + ']'.repeat(BODY_LIMIT / 2)
  const widest = `[${'{},'.repeat(BODY_LIMIT / 3 - 2)}{}]`
  for (const body of [deepest, widest]) {
    const calls = Array.from({ length: 50 }, () => post('/requests', 'application/json', body))
    expect(new Set(await Promise.all(calls))).toEqual(new Set([400]))
  }

  for (const filling of ['a,b\n', ',', '"', '\xff']) {
    const file = Buffer.alloc(MAX_IMPORT_BYTES, filling, 'latin1')
    file.write('a,b\n'.repeat(20_001), MAX_IMPORT_BYTES - 4 * 20_001)
    expect([400, 413], filling).toContain(await post('/songbook/import', 'text/csv', file))
  }

  expect((await night.request(await newGuest(server))).status).toBe('pending')
})
