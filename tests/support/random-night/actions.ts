// What can happen in a random night: each action, played on the model and on the server.
import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { MINUTE, toInstant } from '@domain/time'
import * as sessions from '@app/night/api'
import * as queue from '@app/queue/api'
import { markLeft, skipNoShow } from '@app/queue/away/api'
import { acceptAll } from '@app/queue/rotation/api'
import { changeRequest, submitRequest, swapRequests } from '@app/requests/api'
import { moveLater, setAway, stepBack } from '@app/requests/away/api'
import { changeVenue } from '@app/venues/api'

export const WEIGHTS = {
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
  notifyAny: 5,
  takeStage: 6,
  finishSinging: 1,
  takeBreak: 3,
  later: 6,
  away: 10,
  stepBack: 5,
  skip: 5,
  left: 1,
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

export const pick = (items, die) => items[die % items.length]

/** Another live request of the same singer's, for choice one that is in the queue. */
export const otherOf = (model, request) =>
  [...model.waiting(), model.upNext()].find(
    other => other?.patron === request.patron && other !== request,
  )

export const sendSwap = (first, second) =>
  swapRequests(first.patron.http, { requestIds: [second.id, first.id], firstId: first.id })

/**
 * What the model says of a step, the call that plays it on a host device, and, where that differs,
 * whether the same call a second time gets through.
 */
export function plan(
  { kind, dice: [first, second, third] },
  { model, sessionId, patrons, songs, venue },
) {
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
  function notify(input) {
    const allowed = model.notifyNext(input)
    // Only a tap that called nobody can be repeated.
    return [
      allowed,
      host => queue.notifyNext(host, { sessionId, ...input }),
      allowed && !model.upNext(),
    ]
  }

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
      return seen.length > 0 && [model.acceptAll(seen), host => acceptAll(host, sessionId, seen)]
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
      return notify({ requestId })
    },
    notifyAny: () => notify({ sungRequestId: model.upNext()?.id }),
    takeStage() {
      const requestId = third % 2 ? model.nextToCall()?.id : undefined
      const sungRequestId = (model.upNext() ?? request)?.id
      return sungRequestId && notify({ requestId, sungRequestId, onStage: true })
    },
    finishSinging() {
      const target = model.night.singing?.request ?? request
      return (
        target && [
          model.finishSinging(target),
          host => host.delete(`/requests/${target.id}/on-stage`),
        ]
      )
    },
    takeBreak() {
      const path = `/sessions/${sessionId}/break`
      if (first % 4 === 0) return [model.setBreak(null), host => host.delete(path)]
      const endsAt = model.now + 10 * MINUTE
      return [model.setBreak(endsAt), host => host.put(path, { endsAt: toInstant(endsAt) })]
    },
    later() {
      const target = (third % 8 && pick(model.night.queue, first)) || request
      const input = { id, places: 1 + (second % 5), othersOnly: third % 2 === 0 }
      return (
        target && [
          model.later(target, input),
          () => moveLater(target.patron.http, target.id, input),
        ]
      )
    },
    away() {
      const isAway = second % 2 === 0
      const patron = isAway ? pick(model.waiting(), first % 4)?.patron : [...model.night.away][0]
      const singer = { sessionId, patronId: patron?.user.id }
      return (
        patron && [
          model.setAway(patron, isAway),
          host => setAway(third % 2 ? host : patron.http, singer, isAway),
        ]
      )
    },
    stepBack() {
      const target = model.upNext() ?? request
      const givesWay = target && model.waitingOf(target.patron)[third % 4]
      const input = { id, away: second % 2 === 0, givesWayId: givesWay?.id }
      return (
        target && [
          model.stepBack(target, input, givesWay),
          () => stepBack(target.patron.http, target.id, input),
        ]
      )
    },
    skip() {
      const target = model.upNext() ?? request
      if (!target) return null
      const givesWay = model.waitingOf(target.patron)[third % 4]
      const allowed = model.skip(target, givesWay)
      return [
        allowed,
        host => skipNoShow(host, target.id, { givesWayId: givesWay?.id }),
        allowed && !model.blocked.has(target.patron),
      ]
    },
    left: () =>
      request && [
        model.leave(request.patron),
        host => markLeft(host, { sessionId, patronId: request.patron.user.id }),
      ],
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
