// RANDOM_NIGHTS=500 plays a long run. Each night's number is its seed.
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MINUTE, toInstant } from '@domain/time'
import * as queue from '@app/queue/api'
import { fetchMyRequests } from '@app/requests/api'
import { fetchVenue } from '@app/venues/api'
import { pick, plan, WEIGHTS } from '../support/random-night/actions'
import { NightModel } from '../support/random-night/model'
import { outcomeOf, RACES } from '../support/random-night/races'
import { clientFor, newGuest, openNight, PASSWORD } from '../support/scene'
import { FRIDAY_EVENING, startServer } from '../support/server'

const NIGHTS = Number(process.env.RANDOM_NIGHTS ?? 4)
const STEPS = 250
const PATRONS = 12
/** In minutes. None lands a step on the very moment of an opening or a close. */
const CLOCK_JUMPS = [1.37, 7.13, 23.71, 61.19, 127.07, -11.29, -93.17, 1319.53]

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 3, maxLength: 3 }),
  retry: fc.constantFrom('none', 'none', 'none', 'at once', 'after a lost reply'),
})

async function play(step, scene) {
  const { server, model, devices } = scene
  if (step.kind === 'jump')
    model.setTime(model.now + Math.round(pick(CLOCK_JUMPS, step.dice[0]) * MINUTE))
  server.setTime(model.now)
  if (step.kind in RACES) return RACES[step.kind](step.dice, scene)
  const planned = step.kind !== 'jump' && plan(step, scene)
  if (!planned) return

  const [allowed, call, allowedAgain = allowed] = planned
  const { retry } = step
  const expected = [allowed ? 200 : 409, allowedAgain ? 200 : 409]
  if (retry === 'at once') {
    expect((await Promise.all(devices.map(device => outcomeOf(call(device))))).sort()).toEqual(
      expected,
    )
  } else if (retry === 'after a lost reply') {
    server.inject('lose-reply', /^(POST|PATCH|PUT|DELETE) /)
    expect(await outcomeOf(call(devices[0])), step.kind).toBeNull()
    expect(await outcomeOf(call(devices[0]))).toBe(expected[1])
  } else {
    expect(await outcomeOf(call(pick(devices, step.dice[2])))).toBe(expected[0])
  }
}

async function check({ model, devices: [host], venue, sessionIds }, patron) {
  const { night } = model
  const { session } = await fetchVenue(host, venue.id)
  expect(session.state === 'open').toBe(night.open)
  if (night.open) {
    if (!sessionIds.has(night)) sessionIds.set(night, session.id)
    const { date, lastCall } = night
    expect(session).toMatchObject({ id: sessionIds.get(night), date, lastCall })
    expect(session.breakEndsAt).toBe(night.breakEndsAt ? toInstant(night.breakEndsAt) : undefined)
    // A late reopening counts from the server's clock, which runs on during a step.
    expect(Math.abs(Date.parse(session.closesAt) - night.closesAt)).toBeLessThan(MINUTE)
    night.closesAt = Date.parse(session.closesAt)
  }

  const stored = await queue.fetchSessionRequests(host, sessionIds.get(night))
  night.requests.forEach((request, index) => (request.id ??= stored[index]?.id))
  const { returning, leftOut } = await queue.fetchRestoreOffer(host, sessionIds.get(night))
  expect(returning + leftOut).toBe(night.lost.length)
  expect(stored).toMatchObject(
    night.requests.map(request => ({
      id: request.id,
      patronId: request.patron.user.id,
      songId: request.song.id,
      keyChange: request.keyChange,
      status: request.status,
      onStage: request === night.singing?.request,
      position: night.queue.indexOf(request) + 1 || null,
    })),
  )

  const isLive = ({ status }) => ['pending', 'accepted', 'upnext'].includes(status)
  expect(stored.map(({ away = false }) => away)).toEqual(
    night.requests.map(request => isLive(request) && night.away.has(request.patron)),
  )
  const mine = await fetchMyRequests(patron.http)
  expect(mine.filter(request => request.patronId !== patron.user.id)).toEqual([])
  expect(mine.filter(isLive).map(({ id }) => id)).toEqual(
    night.requests
      .filter(request => request.patron === patron && isLive(request))
      .map(({ id }) => id),
  )
}

test.each(Array.from({ length: NIGHTS }, (_night, seed) => seed))(
  'random night %d keeps to the rules after every step',
  async seed => {
    const server = await startServer({ settings: { rateLimitScale: 100 } })
    const hours = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, start: '20:00', end: '01:00' }))
    const { host, venue, songs } = await openNight(server, { hours, timezone: 'UTC' })
    const laptop = await clientFor(server).post('/auth/login', {
      email: host.user.email,
      password: PASSWORD,
    })
    const patrons = await Promise.all(Array.from({ length: PATRONS }, () => newGuest(server)))
    const scene = {
      server,
      venue,
      songs,
      patrons,
      devices: [host.http, clientFor(server, laptop.token)],
      model: new NightModel(Date.parse(FRIDAY_EVENING) + 17_000),
      sessionIds: new Map(),
    }

    await check(scene, patrons[0])
    for (const step of fc.sample(anyStep, { seed, numRuns: STEPS, unbiased: true })) {
      await play(step, { ...scene, sessionId: scene.sessionIds.get(scene.model.night) })
      await check(scene, pick(patrons, step.dice[0]))
    }
  },
)
