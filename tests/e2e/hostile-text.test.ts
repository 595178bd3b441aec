import { randomUUID } from 'node:crypto'
import Papa from 'papaparse'
import { expect, test } from 'vitest'
import { LAPTOP, openApp, see, text } from '../support/browser'
import { addSongs, LONDON, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

/** Reads as a formula, markup, a template and SQL, and fits the shortest field. */
const hostile = label => `=1+1<x-${label}>&lt;{{0}}';--`

const [HOST, VENUE, ADDRESS, SINGER, ARTIST, TITLE, CODE, NOTE, REASON, MESSAGE] = [
  'host',
  'venue',
  'street',
  'singer',
  'artist',
  'title',
  'code',
  'note',
  'reason',
  'message',
].map(hostile)

async function hostileNight() {
  const server = await startServer()
  const night = await openNight(server, { name: VENUE, addressText: ADDRESS })
  const { host, venue, session } = night
  host.user = await host.http.patch('/me', { displayName: HOST })
  const [song] = await addSongs(host, [{ artist: ARTIST, title: TITLE, code: CODE }])
  const patron = await newGuest(server, SINGER)

  const rejected = await night.request(patron, 1)
  await host.http.patch(`/requests/${rejected.id}`, { status: 'rejected', reason: REASON })
  await night.queueUp(patron, 0, { songId: song.id, note: NOTE })
  const { stageKey } = await host.http.post(`/venues/${venue.id}/stage-link`)
  return { server, host, patron, venueId: venue.id, sessionId: session.id, stageKey }
}

async function expectAsText(page, shown) {
  for (const content of shown) await see(page, content)
  const tags = await page.evaluate(() =>
    [...document.querySelectorAll('*')].map(node => node.localName),
  )
  expect(tags.filter(tag => tag.startsWith('x-'))).toEqual([])
}

/** Walks the screens in one browser profile. Each lists the texts that it must show whole. */
async function walk(server, options, screens) {
  const page = await openApp(server, options)
  for (const [path, shown] of Object.entries(screens)) {
    await page.goto(`${server.url}/app/${path}`)
    await expectAsText(page, shown)
  }
  return page
}

test("what people typed stays text on a host's screens, the poster and the export", async () => {
  const { server, host, venueId } = await hostileNight()
  const page = await walk(
    server,
    { as: host, viewport: LAPTOP },
    {
      host: [VENUE],
      [`host/queue/${venueId}`]: [SINGER, ARTIST, TITLE, CODE, NOTE],
      [`host/singers/${venueId}`]: [SINGER],
      'host/venues': [VENUE, ADDRESS],
      'host/songbook': [ARTIST, TITLE, CODE],
      [`host/poster/${venueId}`]: [VENUE],
    },
  )
  await page.emulateMedia({ media: 'print' })
  await expectAsText(page, [VENUE])

  const { data } = Papa.parse(await host.http.get('/songbook/export'))
  expect(data).toContainEqual([ARTIST, TITLE, CODE].map(cell => `'${cell}`))
})

test("it stays text on a patron's screens, the request sheet and the alerts", async () => {
  const { server, host, patron, venueId, sessionId } = await hostileNight()
  const geolocation = { latitude: LONDON.lat, longitude: LONDON.lng }
  const page = await walk(
    server,
    { as: patron, geolocation, permissions: ['geolocation'] },
    {
      map: [VENUE],
      [`venue/${venueId}`]: [VENUE, ADDRESS, HOST],
      requests: [ARTIST, TITLE, NOTE, REASON],
      waiting: [TITLE],
      [`v/${venueId}`]: [ARTIST, TITLE],
    },
  )
  await text(page, TITLE).click()
  await see(page.getByRole('dialog'), TITLE)
  await expectAsText(page, [])

  await page.goto(`${server.url}/app/requests`)
  await host.http.post(`/sessions/${sessionId}/messages`, { id: randomUUID(), text: MESSAGE })
  await expectAsText(page, [MESSAGE])
  await host.http.post('/queue/notify-next', { sessionId })
  await expectAsText(page, [/up next/i, TITLE])
})

test('it stays text on the stage screen and the invitation, which need no account', async () => {
  const { server, venueId, stageKey } = await hostileNight()
  await walk(
    server,
    { viewport: LAPTOP },
    { [`stage/${stageKey}`]: [VENUE, SINGER, TITLE], [`v/${venueId}`]: [VENUE] },
  )
})
