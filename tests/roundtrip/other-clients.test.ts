// What a client other than the app may send, going by the API's description alone.
import { expect, test } from 'vitest'
import { refused } from '../support/refusal'
import { addVenue, clientFor, newGuest, newHost, openNight, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

async function importCsv({ http }, data, params = {}) {
  const headers = { 'content-type': 'text/csv' }
  return (await http.send({ method: 'POST', url: '/songbook/import', headers, params, data })).data
}

test('an optional field that is null, or an empty option, counts as left out', async () => {
  const server = await startServer()
  const account = { email: 'a@example.com', password: PASSWORD, role: 'host', displayName: null }
  expect((await clientFor(server).post('/auth/signup', account)).user.displayName).toBe('Host')

  const { host, venue, session, request } = await openNight(server, {
    timezone: null,
    active: null,
  })
  expect(venue).toMatchObject({ timezone: 'Europe/London', active: true })

  const { id } = await request(await newGuest(server))
  const change = fields => host.http.patch(`/requests/${id}`, { reason: null, ...fields })
  expect(await change({ status: 'accepted', position: null })).toMatchObject({ position: 1 })
  expect(await change({ status: null, position: 1 })).toMatchObject({ status: 'accepted' })
  const call = { sessionId: session.id, requestId: null }
  expect(await host.http.post('/queue/notify-next', call)).toMatchObject({ id, status: 'upnext' })

  const options = { artist: 1, title: 0, code: '', header: '' }
  expect(await importCsv(host, 'Greensleeves,Traditional', options)).toMatchObject({ imported: 1 })
})

test('a length counts an emoji as one character, as the published schema does', async () => {
  const server = await startServer()
  const { host, request } = await openNight(server)
  const mics = count => '🎤'.repeat(count)
  const patron = await newGuest(server, mics(30))
  await refused(newGuest(server, mics(31)), 400, /at most 30 characters/)
  await refused(request(patron, 0, { note: mics(141) }), 400, /at most 140 characters/)
  expect((await request(patron, 0, { note: mics(140) })).note).toBe(mics(140))

  expect(await importCsv(host, `artist,title\nA,${mics(300)}\nB,${mics(301)}`)).toMatchObject({
    imported: 1,
    rejected: [{ row: 2, reason: 'The title is longer than 300 characters' }],
  })
  const { paths } = await host.http.get('/openapi.json')
  const { schema } = paths['/requests'].post.requestBody.content['application/json']
  expect(schema.properties.note.maxLength).toBe(140)
})

test('two rows with no header are songs, even when one lacks its title', async () => {
  const host = await newHost(await startServer())
  expect(await importCsv(host, 'Traditional,Greensleeves\nStephen Foster,')).toMatchObject({
    imported: 1,
    rejected: [{ row: 2, reason: 'The title is empty' }],
  })
})

test('with no limit, a list has 200 songs a page and a search its best 25', async () => {
  const host = await newHost(await startServer())
  await importCsv(host, Array.from({ length: 210 }, (_, at) => `Choir,Hymn ${at}`).join('\n'))
  const page = query => host.http.get('/songbook/songs', query)
  expect(await page()).toMatchObject({ items: { length: 200 }, total: 210, next: '200' })
  expect(await page({ q: 'hymn' })).toMatchObject({ items: { length: 25 }, total: 210 })
})

test('only a host has venues of their own to list', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const { id } = await addVenue(host)
  expect(await host.http.get('/venues', { mine: 1 })).toMatchObject({ items: [{ id }] })
  await refused((await newGuest(server)).http.get('/venues', { mine: 1 }), 403)
})
