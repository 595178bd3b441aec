// RANDOM_NIGHTS=500 plays a long run. Each night's number is its seed.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { MINUTE } from '@domain/time'
import * as queue from '@app/queue/api'
import { redeemHandOverCode } from '@app/my-requests/tonight/api'
import { acceptAll, issueHandOverCode } from '@app/queue/rotation/api'
import { changeRequest, fetchMyRequests, submitRequest, swapRequests } from '@app/requests/api'
import * as sessions from '@app/night/api'
import { changeVenue, fetchVenue } from '@app/venues/api'
import { NightModel } from '../support/night-model'
import { clientFor, newGuest, openNight, PASSWORD } from '../support/scene'
import { FRIDAY_EVENING, startServer } from '../support/server'

const NIGHTS = Number(process.env.RANDOM_NIGHTS ?? 4)
const STEPS = 250
const PATRONS = 12
/** In minutes. None lands a step on the very moment of an opening or a close. */
const CLOCK_JUMPS = [1.37, 7.13, 23.71, 61.19, 127.07, -11.29, -93.17, 1319.53]

const WEIGHTS = {
  submit: 30,
  rush: 5,
  slip: 4,
  accept: 16,
  acceptAll: 4,
  fairOrder: 1,
  switches: 4,
  handOver: 3,
  hostStatus: 10,
  cancel: 4,
  changeKey: 3,
  changeSong: 7,
  swap: 5,
  lastMoment: 5,
  sameSongTwice: 3,
  reorder: 4,
  move: 4,
  notify: 10,
  putBack: 7,
  block: 2,
  restore: 3,
  startAfresh: 1,
  lastCall: 1,
  extend: 1,
  close: 3,
  reopen: 14,
  jump: 4,
}

const anyStep = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  dice: fc.array(fc.nat(9999), { minLength: 3, maxLength: 3 }),
  retry: fc.constantFrom('none', 'none', 'none', 'at once', 'after a lost reply'),
})

const pick = (items, die) => items[die % items.length]

/** Another live request of the same singer's, for choice one that is in the queue. */
const otherOf = (model, request) =>
  [...model.waiting(), model.upNext()].find(
    other => other?.patron === request.patron && other !== request,
  )

const sendSwap = (first, second) =>
  swapRequests(first.patron.http, { requestIds: [second.id, first.id], firstId: first.id })

/** What the model says of a step, and the call that plays it on a host device. */
function plan({ kind, dice: [first, second, third] }, { model, sessionId, patrons, songs, venue }) {
  const { requests } = model.night
  const request = pick(requests.slice(-15), first)
  const id = randomUUID()
  const keyChange = (third % 13) - 6
  const byHost = (target, status) =>
    target && [model.setStatus(target, status), host => changeRequest(host, target.id, { status })]
  const bySinger = (allowed, change) => [
    allowed,
    () => changeRequest(request.patron.http, request.id, change),
  ]
  const byEither = (apply, change) =>
    second % 2
      ? [apply(true), host => changeRequest(host, request.id, change)]
      : bySinger(apply(false), change)

  return {
    submit() {
      const [patron, song] = [pick(patrons, first), pick(songs, second)]
      const input = { id, sessionId, songId: song.id, keyChange, note: '' }
      return [
        model.submit({ id, patron, song, keyChange }),
        () => submitRequest(patron.http, input),
      ]
    },
    slip() {
      if (!request) return null
      const [{ patron }, song] = [request, pick(songs, second)]
      const slip = { id, sessionId, songId: song.id, keyChange, note: '', singerName: 'Slip' }
      return [
        model.submit({ id, patron, song, keyChange }, true),
        host => host.post('/queue/walk-up', { ...slip, patronId: patron.user.id }),
      ]
    },
    acceptAll() {
      // From a stale screen, which misses the latest request.
      const seen = requests.slice(-15, third % 2 ? undefined : -1)
      return [model.acceptAll(seen), host => acceptAll(host, sessionId, seen)]
    },
    fairOrder: () => [model.orderFairly(), host => queue.applyFairOrder(host, sessionId)],
    switches() {
      const switches = { rotation: first % 4 > 0, autoAccept: second % 2 > 0 }
      model.switches = switches
      return [true, host => changeVenue(host, venue.id, switches)]
    },
    accept: () =>
      byHost(
        requests.find(({ status }) => status === 'pending'),
        'accepted',
      ),
    hostStatus: () =>
      byHost(
        (third % 2 && model.upNext()) || request,
        pick(['sung', 'sung', 'rejected', 'cancelled', 'accepted', 'pending', 'upnext'], second),
      ),
    cancel: () =>
      request && bySinger(model.setStatus(request, 'cancelled'), { status: 'cancelled' }),
    changeKey: () =>
      request && byEither(isHost => model.setKey(request, keyChange, isHost), { keyChange }),
    changeSong() {
      const song = pick(songs, third)
      return (
        request && byEither(isHost => model.setSong(request, song, isHost), { songId: song.id })
      )
    },
    swap() {
      const one = pick(model.waiting(), first)
      const other = one && otherOf(model, one)
      return other && [model.swap(one, other), () => sendSwap(one, other)]
    },
    reorder() {
      // From a stale screen: it may hold requests that have left, or miss one that has come.
      const shown = requests.map(other => other.id).slice(0, third % 4 ? undefined : -1)
      const [ids] = fc.sample(fc.shuffledSubarray(shown, { minLength: shown.length }), {
        seed: second,
        numRuns: 1,
      })
      return [model.reorder(ids), host => queue.reorderQueue(host, sessionId, ids)]
    },
    move() {
      const passed = pick(model.night.queue, second)
      const move = { position: 1, aheadOf: passed?.id }
      return (
        passed && [
          model.moveAhead(request, passed),
          host => queue.moveRequest(host, request.id, move),
        ]
      )
    },
    notify() {
      const requestId = model.night.queue[third % 5 ? 0 : 1]?.id ?? id
      return [model.notifyNext(requestId), host => queue.notifyNext(host, { sessionId, requestId })]
    },
    putBack() {
      const position = 1 + (second % 8)
      const givesWay = request && model.waitingOf(request.patron)[third % 4]
      return (
        request && [
          model.putBack(request, id, position, givesWay),
          host => queue.putBack(host, request.id, { id, position, givesWayId: givesWay?.id }),
        ]
      )
    },
    block() {
      const [blocked] = model.blocked
      if (blocked)
        return [
          model.setBlocked(blocked, false),
          host => queue.unblockPatron(host, blocked.user.id),
        ]
      return (
        request && [
          model.setBlocked(request.patron, true),
          host => queue.blockPatron(host, request.patron.user.id),
        ]
      )
    },
    restore: () => [model.restore(), host => queue.restoreQueue(host, sessionId)],
    startAfresh: () => [model.startAfresh(), host => queue.startAfresh(host, sessionId)],
    lastCall: () => [
      model.setLastCall(first % 3 === 0),
      host => sessions.setLastCall(host, sessionId, first % 3 === 0),
    ],
    extend() {
      const from = new Date(model.night.closesAt).toISOString()
      return [model.extend(), host => sessions.extendSession(host, sessionId, from)]
    },
    // With the clock set back to before the night, a close would be a trial, which is not modelled.
    close: () =>
      model.hasBegun() && [model.close(), host => sessions.closeSession(host, sessionId)],
    reopen: () => [model.reopen(), host => sessions.openSession(host, sessionId)],
  }[kind]()
}

const outcomeOf = call =>
  call.then(
    () => 200,
    error => error.status,
  )

/** Each rival is `[its call, what the model says of it]`. One that got through must have been first. */
async function race(...rivals) {
  const outcomes = await Promise.all(rivals.map(([call]) => outcomeOf(call())))
  const played = rivals.map(([, apply], index) => ({ apply, outcome: outcomes[index] }))
  for (const { apply, outcome } of played.toSorted((one, other) => one.outcome - other.outcome))
    expect(outcome).toBe(apply() ? 200 : 409)
}

const songChange = (model, request, song) => [
  () => changeRequest(request.patron.http, request.id, { songId: song.id }),
  () => model.setSong(request, song, false),
]

/** Calls that are sent together. The server picks their order, and must then have kept the rules. */
const RACES = {
  /** The top singer changes their song, or swaps it, just as the host calls it. */
  async lastMoment([first, second], { model, sessionId, songs, devices: [host] }) {
    const [top] = model.night.queue
    if (!top) return
    const other = first % 2 && otherOf(model, top)
    await race(
      other
        ? [() => sendSwap(other, top), () => model.swap(other, top)]
        : songChange(model, top, pick(songs, second)),
      [
        () => queue.notifyNext(host, { sessionId, requestId: top.id }),
        () => model.notifyNext(top.id),
      ],
    )
  },

  async sameSongTwice([first, second], { model, songs }) {
    const one = pick(model.waiting(), first)
    if (!one) return
    const theirs = model.waiting().filter(({ patron }) => patron === one.patron)
    await race(...theirs.map(request => songChange(model, request, pick(songs, second))))
  },

  async rush([first, second], { model, sessionId, patrons, songs, devices: [host] }) {
    const asked = [0, 0, 1, 1, 2].map((offset, index) => ({
      id: randomUUID(),
      patron: pick(patrons, first + offset),
      song: pick(songs, second + index),
      keyChange: 0,
    }))
    const outcomes = await Promise.all(
      asked.map(({ id, patron, song }) =>
        outcomeOf(
          submitRequest(patron.http, { id, sessionId, songId: song.id, keyChange: 0, note: '' }),
        ),
      ),
    )
    const stored = (await queue.fetchSessionRequests(host, sessionId)).map(({ id }) => id)
    const turnOf = ({ id }) => [...stored, id].indexOf(id)
    for (const request of asked.toSorted((one, other) => turnOf(one) - turnOf(other)))
      expect(outcomes[asked.indexOf(request)]).toBe(model.submit(request) ? 200 : 409)
  },

  async handOver([first, second], { model, patrons, devices: [host] }) {
    const request = pick(model.night.requests.slice(-15), first)
    if (!request) return
    const from = request.patron
    const issuing = issueHandOverCode(host, request.id)
    const mayIssue = model.night.open && !model.blocked.has(from)
    expect(await outcomeOf(issuing)).toBe(mayIssue ? 200 : 409)
    if (!mayIssue) return

    const { code } = await issuing
    const phones = [pick(patrons, second), pick(patrons, second + 1)]
    const outcomes = await Promise.all(
      phones.map(({ http }) => outcomeOf(redeemHandOverCode(http, code))),
    )
    for (const [index, phone] of phones.entries())
      if (outcomes[index] === 409) expect(model.handOver(from, phone)).toBe(false)
    const winner = phones[outcomes.indexOf(200)]
    if (winner) expect(model.handOver(from, winner)).toBe(true)
    // A phone may be out of tries, and the code is spent only if the other one had it first.
    const losers = outcomes.filter((_outcome, index) => phones[index] !== winner)
    for (const outcome of losers) expect([409, 429, winner && 403]).toContain(outcome)
  },
}

async function play(step, scene) {
  const { server, model, devices } = scene
  if (step.kind === 'jump')
    model.setTime(model.now + Math.round(pick(CLOCK_JUMPS, step.dice[0]) * MINUTE))
  server.setTime(model.now)
  if (step.kind in RACES) return RACES[step.kind](step.dice, scene)
  const planned = step.kind !== 'jump' && plan(step, scene)
  if (!planned) return

  const [allowed, call] = planned
  // A second Notify next is refused.
  const { retry } = step
  const expected = [allowed ? 200 : 409, allowed && step.kind !== 'notify' ? 200 : 409]
  if (retry === 'at once') {
    expect((await Promise.all(devices.map(device => outcomeOf(call(device))))).sort()).toEqual(
      expected,
    )
  } else if (retry === 'after a lost reply') {
    server.inject('lose-reply', /^(POST|PATCH|PUT|DELETE) /)
    expect(await outcomeOf(call(devices[0]))).toBeNull()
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
      position: night.queue.indexOf(request) + 1 || null,
    })),
  )

  const isLive = ({ status }) => ['pending', 'accepted', 'upnext'].includes(status)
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
