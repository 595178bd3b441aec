import { readFileSync } from 'node:fs'
import { expect, onTestFinished, test, vi } from 'vitest'
import { newPhone, startApp } from '../support/app-device'
import { startFaultyProxy } from '../support/faulty-proxy'
import { clientFor, LONDON, newGuest, openNight, PASSWORD, signUp } from '../support/scene'
import { startServer } from '../support/server'

const RELEASED = JSON.parse(readFileSync('tests/fixtures/formats/device-1.json', 'utf8'))

const stored = phone => [...phone.files.values()].join('\n')
const cached = app =>
  app.queryClient
    .getQueryCache()
    .getAll()
    .filter(({ state }) => state.data !== undefined)
const soon = read => expect.poll(read, { timeout: 15_000 })

/** A phone that holds a singer's request, with its private note. */
async function phoneWithRequest() {
  const server = await startServer()
  const night = await openNight(server)
  const ann = await signUp(server, 'patron', 'Ann')
  await night.request(ann, 0, { note: 'For my late father' })
  const phone = newPhone(server, ann)
  const app = await startApp(server, phone)
  await soon(() => stored(phone)).toContain('late father')
  return { server, night, ann, phone, app }
}

test('an account that ends while its data is being read leaves none of it to the next', async () => {
  const { server, ann, phone, app: before } = await phoneWithRequest()
  const afterClosing = { ...phone, files: new Map(phone.files) }
  before.quit()
  const elsewhere = await ann.http.post('/auth/login', {
    email: ann.user.email,
    password: PASSWORD,
  })
  await clientFor(server, elsewhere.token).post('/me/password', {
    currentPassword: PASSWORD,
    newPassword: 'another long password',
  })

  let finishReading
  const reading = new Promise(done => (finishReading = done))
  afterClosing.slowRead = key => key.endsWith(' queries') && reading
  const app = await startApp(server, afterClosing)
  await soon(() => app.useAccount.getState().signedOut).toBe('password')
  server.inject('hang', /^GET \/requests/, Infinity)
  await app.startAccount(await newGuest(server, 'Bob'))
  finishReading()
  await app.restored

  expect(JSON.stringify(cached(app).map(query => query.state.data))).not.toContain('late father')
  expect(stored(afterClosing)).not.toContain('late father')
  expect(app.useAccount.getState().signedOut).toBeUndefined()
})

test('what a sign-out had no time to remove is neither read nor kept', async () => {
  const { server, phone } = await phoneWithRequest()
  const next = { ...newPhone(server, await newGuest(server, 'Bob')), files: new Map(phone.files) }
  server.inject('hang', /^GET \/requests/, Infinity)
  const app = await startApp(server, next)
  await app.restored
  expect(app.draw(app.useMyRequests).data).toBeUndefined()
  await soon(() => stored(next)).not.toContain('late father')
})

test('only the queries that ask for it are stored', async () => {
  const { night, phone, app } = await phoneWithRequest()
  app.queryClient.setQueryData(['undeclared'], 'a passing thought')
  app.show(app.venueQuery(night.venue.id))
  await soon(() => stored(phone)).toContain('1 High Street')
  expect(stored(phone)).not.toMatch(/passing thought|"profile"/)
})

test('a venue that is gone stays gone, offline and after a restart, until it is back', async () => {
  const { server, night, phone, app: first } = await phoneWithRequest()
  const { host, venue, session } = night
  const look = app => {
    app.show(app.venueQuery(venue.id))
    app.show(app.bookQuery(venue.id))
    return () =>
      [app.useVenue, app.useSongbook].map(useHook => {
        const { data, error } = app.draw(() => useHook(venue.id))
        return data ? 'shown' : error?.status
      })
  }
  const firstSees = look(first)
  await soon(() => stored(phone)).toContain('Daisy Bell')
  await host.http.post(`/sessions/${session.id}/close`)
  await host.http.patch(`/venues/${venue.id}`, { active: false })
  await soon(firstSees).toEqual([404, 404])
  await soon(() => stored(phone)).not.toMatch(/Daisy Bell|1 High Street/)
  await soon(() => stored(phone).match(/venue was not found/g)?.length).toBe(2)
  const afterClosing = { ...phone, files: new Map(phone.files) }
  first.quit()

  server.inject('drop', /./, Infinity)
  const app = await startApp(server, afterClosing)
  await app.restored
  const sees = look(app)
  await soon(() => app.isOnline() || app.queryClient.isFetching()).toBe(0)
  expect(sees()).toEqual([404, 404])

  server.clearFaults()
  await host.http.patch(`/venues/${venue.id}`, { active: true })
  await soon(sees).toEqual(['shown', 'shown'])
})

/** Every field's path, with lists taken as one. */
const fieldsOf = (value, path = '') =>
  Array.isArray(value)
    ? value.flatMap(item => fieldsOf(item, path))
    : Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([name, inner]) => [
        `${path}.${name}`,
        ...fieldsOf(inner, `${path}.${name}`),
      ])

test.for(['patron', 'host'])(
  "what the first release stored for a %s opens whole, with every field of today's replies",
  async role => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(RELEASED.madeAt), shouldAdvanceTime: true })
    onTestFinished(() => vi.useRealTimers())
    const server = await startServer()
    const { host, venue, session, request, queueUp } = await openNight(server)
    const patron = await newGuest(server)
    await queueUp(await newGuest(server, 'Bea'))
    await queueUp(patron, 2)
    await host.http.post('/queue/notify-next', { sessionId: session.id })
    await request(patron, 1)
    const today = await startApp(server, newPhone(server, { host, patron }[role]))
    const screens = {
      patron: () => [
        today.myRequestsQuery,
        today.pastSongsQuery,
        today.venueQuery(venue.id),
        today.nearbyQuery(LONDON),
      ],
      host: () => [
        today.myVenuesQuery,
        today.tonightQuery(venue.id),
        today.sessionRequestsQuery(session.id),
        today.singersQuery(session.id),
        today.subscriptionQuery(),
      ],
    }[role]()
    const replies = await Promise.all(screens.map(query => query.queryFn()))

    const network = await startFaultyProxy(server)
    onTestFinished(network.close)
    network.goDown()
    const { user, files } = RELEASED.devices[role]
    const phone = {
      ...newPhone(network, { token: 'old', user }),
      files: new Map(Object.entries(files)),
    }
    const app = await startApp(server, phone)
    await app.restored

    const kindOf = key => key.filter(part => /^[a-z]+$/.test(part)).join(' ')
    for (const { queryKey, state } of JSON.parse(files['account-queries']).clientState.queries) {
      const data = app.queryClient.getQueryData(queryKey)
      expect({ data }).toMatchObject({ data: state.data })
      const reply = replies[screens.findIndex(query => kindOf(query.queryKey) === kindOf(queryKey))]
      // A request's type says that it may lack these, and the old copy cannot know them.
      const optional = ['.closesAt', '.onStage', '.turnsAhead', '.utcOffsetMin']
      const has = [...fieldsOf(data), ...(queryKey.includes('requests') ? optional : [])]
      expect(
        fieldsOf(reply).filter(field => !has.includes(field)),
        kindOf(queryKey),
      ).toEqual([])
    }
    const book = app.bookQuery(role === 'host' ? 'mine' : RELEASED.venueId)
    app.show(book)
    await soon(() => app.queryClient.getQueryData(book.queryKey)?.size).toBe(6)
    await soon(() => [...phone.files.keys()].filter(key => key in files)).toEqual(['push-id'])

    // From now on it opens from today's form, with its index.
    await soon(() => [...phone.files.keys()].join()).toMatch(/-words/)
    expect([...phone.files.keys()].join()).not.toMatch(/-(pack|index)\b/)
    const upgraded = { ...phone, files: new Map(phone.files) }
    app.quit()
    const again = await startApp(server, upgraded)
    again.show(again.bookQuery(book.queryKey.at(-1)))
    await soon(() => again.queryClient.getQueryData(book.queryKey)).toMatchObject({
      size: 6,
      canSearch: true,
    })
  },
)

test('what the first release stored for another account is dropped', async () => {
  const server = await startServer()
  const files = new Map(Object.entries(RELEASED.devices.host.files))
  await startApp(server, { ...newPhone(server, await newGuest(server)), files })
  await soon(() => stored({ files })).not.toMatch(/Kept offline|Daisy Bell/)
})
