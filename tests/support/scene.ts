// Sets a night up through the app's own client, as the app would.
import { randomUUID } from 'node:crypto'
import { changeRequest, submitRequest } from '@app/requests/api'
import { openRequests } from '@app/night/api'
import { createVenue } from '@app/venues/api'
import { createHttp } from '@app/api/http'

export const PASSWORD = 'correct horse battery'
export const LONDON = { lat: 51.5, lng: -0.12 }

export const clientFor = (server, token = null) =>
  createHttp(() => ({ serverUrl: server.url, token }))

/** `{ token, user, http }` */
const asPerson = (server, signIn) => ({ ...signIn, http: clientFor(server, signIn.token) })

export async function signUp(server, role, displayName) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, role, displayName }
  return asPerson(server, await clientFor(server).post('/auth/signup', account))
}

export const newHost = (server, name = 'Robin') => signUp(server, 'host', name)

export const newGuest = async (server, displayName = 'Alex') =>
  asPerson(server, await clientFor(server).post('/auth/guest', { displayName }))

export const addVenue = (host, fields = {}) =>
  createVenue(host.http, {
    name: 'Blue Mic',
    addressText: '1 High Street',
    ...LONDON,
    timezone: 'Europe/London',
    requestOpenOffsetMin: -30,
    hours: [{ weekday: 5, start: '20:00', end: '01:00' }],
    ...fields,
  })

const SONGS = [
  { artist: 'Traditional', title: 'Scarborough Fair', code: 'PD-01' },
  { artist: 'Stephen Foster', title: 'Beautiful Dreamer', code: 'PD-02' },
  { artist: 'Robert Burns', title: 'Auld Lang Syne', code: 'PD-03' },
  { artist: 'John Newton', title: 'Amazing Grace', code: 'PD-04' },
  { artist: 'Harry Dacre', title: 'Daisy Bell', code: 'PD-05' },
  { artist: 'Frederic Weatherly', title: 'Danny Boy', code: 'PD-06' },
]

export async function addSongs(host, songs = SONGS) {
  const added = []
  for (const song of songs) added.push(await host.http.post('/songbook/songs', song))
  return added
}

/** A host with a venue, a few songs and an open session. */
export async function openNight(server, venueFields = {}) {
  const host = await newHost(server)
  const venue = await addVenue(host, venueFields)
  const songs = await addSongs(host)
  const session = await openRequests(host.http, venue.id)

  const request = (patron, songIndex = 0, fields = {}) =>
    submitRequest(patron.http, {
      id: randomUUID(),
      sessionId: session.id,
      songId: songs[songIndex].id,
      keyChange: 0,
      note: '',
      ...fields,
    })
  const accept = ({ id }) => changeRequest(host.http, id, { status: 'accepted' })
  const queueUp = async (...args) => accept(await request(...args))

  return { host, venue, songs, session, request, accept, queueUp }
}
