// Walks every documented call that takes the id of a venue or a session, at a hidden venue.
import { expect, test } from 'vitest'
import { closeSession } from '@app/night/api'
import { changeVenue } from '@app/venues/api'
import { buildCall, inputNames, listCalls, send } from '../support/documented-calls'
import { playFullNight } from '../support/full-night'
import { newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const namesVenueOrSession = call =>
  /(venues|invitations|sessions)\/\{id\}/.test(call.name) ||
  inputNames(call).some(input => ['sessionId', 'venueId'].includes(input))

const HIDINGS = {
  'switched off': (_, { host, venue }) => changeVenue(host.http, venue.id, { active: false }),
  'past its plan': server => server.setTime('2027-02-20T12:00:00Z'),
}

test.each(Object.keys(HIDINGS))('a venue that is %s answers nobody but its host', async how => {
  const server = await startServer({ settings: { rateLimitScale: 10 } })
  const night = await playFullNight(server)
  await closeSession(night.host.http, night.session.id)
  await HIDINGS[how](server, night)
  const [guest, otherHost] = [await newGuest(server), await newHost(server)]

  const calls = (await listCalls(server)).filter(namesVenueOrSession)
  expect(calls.map(call => call.name)).toContain('GET /sessions/{id}/repeats')
  for (const call of calls) {
    const asGuest = await send(server, buildCall(call, night), guest)
    const asHost = await send(server, buildCall(call, night), otherHost)
    // A singer whose sheet was still open is told that requests are closed, and nothing more.
    const refusal = call.name === 'POST /requests' ? 409 : 404
    expect.soft([403, refusal], call.name).toContain(asGuest.status)
    expect.soft(asHost.status, call.name).toBe(refusal)
  }
  await night.host.http.get(`/sessions/${night.session.id}/repeats`)
})
