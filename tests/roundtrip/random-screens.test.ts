// RANDOM_SCREENS=50 plays a long run. Each night's number is its seed.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { queueOf, soonestFirst } from '@domain/queue'
import { searchSongs } from '@app/songbook/api'
import { moveTo } from '@app/queue/changes'
import { newPhone, startApp } from '../support/app-device'
import { LONDON, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const NIGHTS = Number(process.env.RANDOM_SCREENS ?? 1)
const ROUNDS = 45

const write = (app, useWrite, input) => app.draw(useWrite).mutateAsync(input)
const shown = (app, query) => app.queryClient.getQueryData(query.queryKey)
const oneOf = (items = [], n) => items[n % items.length]

const songsOf = book => Array.from({ length: book.size }, (_, place) => book.songAt(place))

function hostActions(app, { venue, session }) {
  const requests = (...statuses) =>
    shown(app, app.sessionRequestsQuery(session.id))?.filter(row => statuses.includes(row.status))
  const change = queueChange => app.sendQueueChange(session.id, queueChange)
  const setStatus = (from, status) => n => {
    const request = oneOf(requests(from), n)
    return request && change({ kind: 'status', requestId: request.id, status })
  }
  const song = n => oneOf(songsOf(shown(app, app.bookQuery('mine'))), n)
  const tonight = () => shown(app, app.tonightQuery(venue.id)).session
  const accept = setStatus('pending', 'accepted')
  return [
    accept,
    accept,
    accept,
    setStatus('pending', 'rejected'),
    setStatus('upnext', 'sung'),
    () => {
      const top = requests('accepted').find(({ position }) => position === 1)
      const sungRequestId = requests('upnext')[0]?.id
      return top && change({ kind: 'notify', requestId: top.id, sungRequestId })
    },
    n => {
      const order = queueOf(requests('accepted')).map(({ id }) => id)
      const requestId = oneOf(order, n)
      return requestId && change(moveTo(order, requestId, 1))
    },
    () => requests('upnext')[0] && write(app, app.useSkip, requests('upnext')[0]),
    n => {
      const singer = oneOf(requests('pending', 'accepted'), n)
      const useMark = n % 4 ? app.useSingerAway : app.useMarkLeft
      return singer && write(app, () => useMark(singer), !singer.away)
    },
    n => write(app, app.useAddSong, { artist: 'Traditional', title: `Reel ${n}`, code: null }),
    n => write(app, app.useChangeSong, { songId: song(n).id, changes: { title: `Jig ${n}` } }),
    n => write(app, app.useDeleteSong, song(n).id),
    n => write(app, () => app.useChangeVenue(venue.id), { name: `Blue Mic ${n}` }),
    n => write(app, () => app.useChangeVenue(venue.id), { active: n % 3 > 0 }),
    n => write(app, () => app.useLastCall(tonight()), n % 3 === 0),
    async n => {
      await write(app, () => app.useCloseSession(tonight()))
      if (n % 2) await write(app, () => app.useChangeVenue(venue.id), { active: true })
    },
    n => write(app, app.useUpdateProfile, { displayName: `Robin ${n}` }),
    n => write(app, app.useBlock, oneOf(requests('pending', 'accepted'), n)?.patronId ?? 'nobody'),
    n => write(app, () => (n % 2 ? app.useCreateStageLink : app.useRevokeStageLink)(venue.id)),
    n => app.http.post('/subscription', { productId: n % 2 ? 'circuit' : 'company' }),
  ]
}

/** Puts right what would otherwise leave the singers nothing to do for the rest of the night. */
async function carryOn(app, { venue, session }, n) {
  const blocked = oneOf(shown(app, app.blockedQuery), n)
  if (blocked) return write(app, app.useUnblock, blocked.patronId)
  const tonight = shown(app, app.tonightQuery(venue.id))
  if (tonight.session.lastCall) return write(app, () => app.useLastCall(tonight.session), false)
  if (tonight.session.state === 'open') return
  await write(app, () => app.useChangeVenue(venue.id), { active: true })
  await write(app, () => app.useOpenRequests(venue.id), session.id)
  await write(app, () => app.useRestoreQueue(session.id))
}

function singerActions(app, { venue, session }) {
  const song = n => {
    const book = shown(app, app.bookQuery(venue.id))
    return book && oneOf(songsOf(book), n)
  }
  const change = fields => n => {
    const request = oneOf(shown(app, app.myRequestsQuery), n)
    return request && write(app, () => app.useChangeMyRequest(request.id), fields(n))
  }
  const submit = n =>
    song(n) &&
    write(app, () => app.useSubmitRequest(venue.id), {
      id: randomUUID(),
      sessionId: session.id,
      songId: song(n).id,
      keyChange: n % 4,
      note: '',
    })
  return [
    submit,
    submit,
    submit,
    submit,
    change(n => ({ keyChange: n % 5, note: `Note ${n}` })),
    change(() => ({ status: 'cancelled' })),
    n => {
      const [request] = soonestFirst(shown(app, app.myRequestsQuery))
      if (!request) return
      if (request.call) return write(app, () => app.useStepBack(request.id), { away: n % 2 === 0 })
      const useGiveWay = n % 2 ? app.useLetTwoAhead : app.useMyAway
      return write(app, () => useGiveWay(request), !request.away)
    },
    n => write(app, app.useUpdateProfile, { displayName: `Singer ${n}`, pushEnabled: n % 2 === 0 }),
    n => {
      if (!song(n)) return
      const { id: songId, artist, title } = song(n)
      const [add, remove] =
        n % 3 ? [[{ songId, artist, title }], []] : [[], [{ songId, artist, title }]]
      return write(app, app.useChangeFavourites, { add, remove })
    },
  ]
}

const hostScreens = (app, { venue, session }) => [
  app.myVenuesQuery,
  app.tonightQuery(venue.id),
  app.sessionRequestsQuery(session.id),
  app.singersQuery(session.id),
  app.restoreOfferQuery(session.id),
  app.blockedQuery,
  app.stageLinkQuery(venue.id),
  app.subscriptionQuery(),
  app.songCountQuery,
  app.bookQuery('mine'),
]

const singerScreens = (app, { venue }) => [
  app.myRequestsQuery,
  app.pastSongsQuery,
  app.favouritesQuery,
  app.venueQuery(venue.id),
  app.bookQuery(venue.id),
  app.nearbyQuery(LONDON),
]

const describeSong = ({ id, artist, title, code }) => ({ id, artist, title, code })

/** What the server works out afresh from the time of each reading. */
const BY_THE_CLOCK = ['expectedAt', 'offers', 'changesAt']
/** No screen of a singer shows these, so a singer is not told when they change. */
const FOR_THE_HOST = ['repeat', 'deliveredAt']

function comparable(data, ignored) {
  if (data?.songAt) return songsOf(data).map(describeSong)
  const kept = (name, value) => (ignored.includes(name) ? undefined : value)
  return data && JSON.parse(JSON.stringify(data, kept))
}

async function expectTrue({ app, screens, name }) {
  for (const query of screens) {
    const [, kind, source] = query.queryKey
    const reading =
      kind === 'book'
        ? searchSongs(app.http, source, '').then(({ items }) => items.map(describeSong))
        : query.queryFn()
    const truth = await reading.catch(error => {
      if (error.status !== 404) throw error
    })
    const ignored =
      query === app.myRequestsQuery ? [...BY_THE_CLOCK, ...FOR_THE_HOST] : BY_THE_CLOCK
    const [onScreen, onServer] = [shown(app, query), truth].map(data => comparable(data, ignored))
    expect(onScreen, `${name}: ${query.queryKey}`).toEqual(onServer)
  }
  expect(app.useAccount.getState().user, name).toEqual(await app.http.get('/me'))
}

const round = fc.record({
  steps: fc.array(fc.record({ device: fc.nat(999), action: fc.nat(999), n: fc.nat(999) }), {
    minLength: 2,
    maxLength: 4,
  }),
  trouble: fc.nat(999),
})

test.for(Array.from({ length: NIGHTS }, (_, seed) => seed))(
  'every screen of two host devices and four singers ends as the server has it, night %i',
  { timeout: 300_000 },
  async seed => {
    const server = await startServer({ settings: { rateLimitScale: 1000 } })
    const night = await openNight(server)
    const [alex, bea, cam] = [
      await newGuest(server),
      await newGuest(server, 'Bea'),
      await newGuest(server, 'Cam'),
    ]
    const devices = []
    for (const person of [night.host, night.host, alex, alex, bea, cam]) {
      const app = await startApp(server, newPhone(server, person))
      const isHost = person === night.host
      const screens = (isHost ? hostScreens : singerScreens)(app, night)
      screens.forEach(app.show)
      const actions = (isHost ? hostActions : singerActions)(app, night)
      devices.push({ app, screens, actions, name: `Device ${devices.length}` })
    }
    const settle = () =>
      vi.waitFor(() => Promise.all(devices.map(expectTrue)), { timeout: 20_000, interval: 200 })
    // A refusal or a lost reply is part of the night. Any other error is a fault of this test.
    const attempt = async work => {
      try {
        await work()
      } catch (error) {
        if (![null, 403, 404, 409].includes(error.status)) throw error
      }
    }
    await settle()

    for (const { steps, trouble } of fc.sample(round, { seed, numRuns: ROUNDS, unbiased: true })) {
      if (trouble % 7 === 0) server.inject('lose-reply', /^(POST|PUT|PATCH|DELETE)/)
      if (trouble % 11 === 0) server.inject('lose-reply', /^GET/)
      if (trouble % 13 === 0) oneOf(devices, trouble).app.dropSocket()
      await Promise.all([
        attempt(
          () =>
            trouble % 2 && carryOn(oneOf(devices.slice(0, 2), trouble >> 1).app, night, trouble),
        ),
        ...steps.map(({ device, action, n }) =>
          attempt(() => oneOf(oneOf(devices, device).actions, action)(n)),
        ),
      ])
      server.clearFaults()
      await settle()
    }
    expect(shown(devices[0].app, devices[0].screens[2]).length).toBeGreaterThan(5)
  },
)
