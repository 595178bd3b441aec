import { expect, test } from 'vitest'
import { createStageLink, fetchStage, fetchStageLink, revokeStageLink } from '@app/stage/api'
import { CLOSE_CODES } from '../../../src/domain/events'
import { hostOf, openEvents, soon } from '../../support/live'
import { clientFor, newGuest, newHost, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const { stageKey } = await createStageLink(night.host.http, night.venue.id)
  return { server, night, stageKey, look: () => fetchStage(clientFor(server), stageKey) }
}

test('the stage shows the names and songs of accepted requests, and nothing else', async () => {
  const { server, night, look } = await setUp()
  await night.queueUp(await newGuest(server, 'Alex'), 0, { note: 'Private' })
  await night.queueUp(await newGuest(server, 'Sam'), 4, { note: 'Private' })
  await night.request(await newGuest(server, 'A rude name'), 2)
  await hostOf(server, night).callNext()

  expect(await look()).toEqual({
    venueId: night.venue.id,
    venueName: 'Blue Mic',
    takingRequests: true,
    singing: null,
    up: {
      singerName: 'Alex',
      artist: 'Traditional',
      title: 'Scarborough Fair',
      expectedAt: null,
      shortestWaitSec: null,
    },
    next: [
      {
        singerName: 'Sam',
        artist: 'Harry Dacre',
        title: 'Daisy Bell',
        expectedAt: expect.stringMatching(/^2027-01-08T20:3[45]/),
        shortestWaitSec: 0,
      },
    ],
    later: 0,
  })
})

test('a stage screen is live until its link is revoked, and a new link is another', async () => {
  const { server, night, stageKey, look } = await setUp()
  const { http } = night.host
  const screen = await openEvents(server, { stageKey })
  await night.queueUp(await newGuest(server))
  await soon(() => screen.events).toContainEqual({ type: 'queue', sessionId: night.session.id })
  expect(await createStageLink(http, night.venue.id)).toEqual({ stageKey })

  await revokeStageLink(http, night.venue.id)
  expect(await screen.closed).toBe(CLOSE_CODES.refused)
  expect(await fetchStageLink(http, night.venue.id)).toEqual({ stageKey: null })
  expect((await createStageLink(http, night.venue.id)).stageKey).toMatch(/^[0-9a-f]{24}$/)
  await expect(look()).rejects.toMatchObject({ status: 404 })
})

test("another host cannot see, make or revoke a venue's link", async () => {
  const { server, night } = await setUp()
  const { http } = await newHost(server)
  for (const call of [fetchStageLink, createStageLink, revokeStageLink]) {
    await expect(call(http, night.venue.id)).rejects.toMatchObject({ status: 404 })
  }
})
