// A book that is too large to be packed in place, so the worker thread does it.
import { expect, test } from 'vitest'
import { packSongs } from '@domain/search/packer'
import { importCsv } from '@app/songbook/manage/api'
import { changeVenue } from '@app/venues/api'
import { numbered } from '../support/books'
import { addVenue, newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const LONG = 'a'.repeat(270)
const names = Array.from({ length: 6000 }, (_, at) => [
  `The Ténors ${(at * 7) % 400} ${LONG}`,
  `${at % 3 ? 'Morning' : 'Evening'} Song 晚风 🎤 ${at} ${LONG}`,
  at % 2 ? `PD-${at}` : null,
])

test('a large book is searched and downloaded as a small one is, less what its venue hides', async () => {
  const server = await startServer()
  const [host, patron] = [await newHost(server), await newGuest(server)]
  const venue = await addVenue(host)
  await importCsv(host.http, ['Artist,Title,Code', ...names.map(row => row.join())].join('\n'))
  await changeVenue(host.http, venue.id, { hiddenWords: ['evening'] })
  const path = `/venues/${venue.id}/songs`

  expect((await host.http.get('/songbook/songs', { q: 'song 风' })).total).toBe(6000)
  expect((await patron.http.get(path, { q: 'song 风' })).total).toBe(4000)
  expect((await patron.http.get(path, { q: 'tenors pd2999' })).items[0]).toMatchObject({
    title: `Morning Song 晚风 🎤 2999 ${LONG}`,
    code: 'PD-2999',
  })

  const headers = { authorization: `Bearer ${patron.token}`, 'accept-encoding': 'br, gzip' }
  async function download() {
    const reply = await fetch(`${server.url}${path}/packed`, { headers })
    return { encoding: reply.headers.get('content-encoding'), pack: await reply.json() }
  }
  const shown = numbered(names).filter(({ title }) => title.startsWith('Morning'))
  const first = await download()
  expect(first).toMatchObject({
    encoding: 'gzip',
    pack: { ...packSongs(shown), dates: [expect.any(Number)] },
  })
  await expect.poll(download, { timeout: 30_000 }).toEqual({ encoding: 'br', pack: first.pack })
})
