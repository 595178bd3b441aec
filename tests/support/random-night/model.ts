// The rules of a venue's nights, written as plainly as possible, to hold the server to.
// The venue is in UTC, and takes requests from 19:30 to 01:00 every night.
import { HOUR, MINUTE, toInstant } from '@domain/time'

const ALLOWED = {
  pending: ['accepted', 'rejected', 'cancelled'],
  accepted: ['cancelled', 'rejected'],
  upnext: ['sung', 'cancelled'],
}
const isWaiting = request => request.status === 'pending' || request.status === 'accepted'
const isSameWish = (one, other) => one.patron === other.patron && one.song === other.song

/** Each action changes the model and returns true, or returns false where the server must refuse. */
export class NightModel {
  nights = new Map()
  /** The night that opened last. */
  night = null
  blocked = new Set()
  switches = { rotation: false, autoAccept: false }
  turnsTaken = 0

  constructor(public now) {
    this.setTime(now)
  }

  slotInProgress() {
    const date = toInstant(this.now - 19.5 * HOUR).slice(0, 10)
    const closesAt = Date.parse(date) + 25 * HOUR
    return this.now < closesAt ? { date, closesAt } : null
  }

  setTime(now) {
    this.now = now
    if (this.night?.open && now >= this.night.closesAt) this.close(this.night.closesAt)
    if (this.night && !this.night.open && now >= this.night.closedAt + 2 * HOUR) this.dropCall()
    if (now >= this.night?.singing?.until) this.night.singing = undefined
    if (now >= this.night?.breakEndsAt) this.night.breakEndsAt = undefined

    const slot = this.slotInProgress()
    if (slot && !this.night?.open && !this.nights.has(slot.date)) {
      if (this.night) this.dropCall()
      this.night = { ...slot, open: true, lastCall: false, requests: [], queue: [], lost: [] }
      this.night.away = new Set()
      this.nights.set(slot.date, this.night)
    }
  }

  hasBegun = () => this.now >= Date.parse(this.night.date) + 19.5 * HOUR

  upNext = () => this.night.requests.find(request => request.status === 'upnext')

  waitingOf = patron =>
    this.night.requests.filter(request => request.patron === patron && isWaiting(request))

  dropCall() {
    if (this.upNext()) this.upNext().status = 'cancelled'
  }

  move(request, status) {
    request.status = status
    this.night.queue = this.night.queue.filter(other => other !== request)
    if (status === 'accepted') this.night.queue.splice(this.placeFor(request), 0, request)
    if (status === 'upnext') request.turn = ++this.turnsTaken
    if (status === 'sung') this.night.singing = undefined
    return true
  }

  fairly(queue) {
    const turns = this.night.requests.filter(({ status }) => ['upnext', 'sung'].includes(status))
    const lastTurn = patron =>
      Math.max(0, ...turns.filter(each => each.patron === patron).map(({ turn }) => turn))
    const singers = [...new Set(queue.map(({ patron }) => patron))].sort(
      (one, other) => lastTurn(one) - lastTurn(other),
    )
    return [0, 1, 2].flatMap(round =>
      singers.flatMap(singer => queue.filter(({ patron }) => patron === singer)[round] ?? []),
    )
  }

  /** Of the places behind its singer's other songs, the one that is least unfair. */
  placeFor(request) {
    const { queue } = this.night
    if (!this.switches.rotation) return queue.length
    const fair = this.fairly([...queue, request])
    const unfairness = place =>
      queue
        .slice(place)
        .reduce((sum, other) => sum + Math.sign(fair.indexOf(request) - fair.indexOf(other)), 0)
    let best = queue.length
    for (let place = best - 1; place >= 0 && queue[place].patron !== request.patron; place--) {
      if (unfairness(place) < unfairness(best)) best = place
      if (unfairness(place) - unfairness(best) === 6) break
    }
    return best
  }

  orderFairly() {
    this.night.queue = this.fairly(this.night.queue)
    return true
  }

  acceptAll(seen) {
    for (const request of seen) if (request.status === 'pending') this.move(request, 'accepted')
    return true
  }

  handOver(from, to) {
    const { night } = this
    if (!night.open || this.blocked.has(from) || this.blocked.has(to)) return false
    const both = this.waiting().filter(({ patron }) => patron === from || patron === to)
    const askedAgain = both.filter((request, index) =>
      both
        .slice(0, index)
        .some(other => other.song === request.song && other.patron !== request.patron),
    )
    if (both.length - askedAgain.length > 3) return false
    askedAgain.forEach(request => this.move(request, 'cancelled'))
    for (const request of night.requests) if (request.patron === from) request.patron = to
    night.away.delete(from)
    night.away.delete(to)
    return true
  }

  /** A paper slip comes from the host, so it goes straight in, at last call too. */
  submit(request, isSlip = false) {
    const waiting = this.waitingOf(request.patron)
    const isRepeat = waiting.some(
      other => other.song === request.song && other.status === 'pending',
    )
    if (!this.night.open || isRepeat || waiting.length >= 3) return false
    if (this.night.lastCall && !isSlip) return false
    if (this.blocked.has(request.patron)) return false
    const wasRejected = this.night.requests.some(
      other => other.status === 'rejected' && isSameWish(other, request),
    )
    if (waiting.length === 0) this.night.away.delete(request.patron)
    const stored = { ...request, status: 'pending' }
    this.night.requests.push(stored)
    if (isSlip || (this.switches.autoAccept && !wasRejected)) this.move(stored, 'accepted')
    return true
  }

  setStatus(request, status) {
    if (request.status === status) return true
    return Boolean(ALLOWED[request.status]?.includes(status)) && this.move(request, status)
  }

  setKey(request, keyChange, byHost) {
    const canChange = isWaiting(request) || (byHost && request.status === 'upnext')
    if (request.keyChange !== keyChange && !canChange) return false
    request.keyChange = keyChange
    return true
  }

  setSong(request, song, byHost) {
    if (request.song === song) return true
    const { night } = this
    const has = status =>
      night.requests.some(
        other => other.status === status && isSameWish(other, { ...request, song }),
      )
    if (!isWaiting(request) || has('pending')) return false
    if (!byHost && (night.lastCall || this.blocked.has(request.patron) || has('rejected')))
      return false
    request.song = song
    return true
  }

  /** Leaves `first` ahead of `second`, in the two places that they hold. */
  swap(first, second) {
    const { queue } = this.night
    const places = [queue.indexOf(first), queue.indexOf(second)]
    if (places.includes(-1)) return false
    queue[Math.min(...places)] = first
    queue[Math.max(...places)] = second
    return true
  }

  reorder(ids) {
    const { queue } = this.night
    if (!queue.every(request => ids.includes(request.id))) return false
    queue.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    return true
  }

  /** Just ahead of `passed`, unless it is ahead already. */
  moveAhead(request, passed) {
    const { queue } = this.night
    if (!queue.includes(request)) return false
    if (queue.indexOf(request) > queue.indexOf(passed)) {
      queue.splice(queue.indexOf(request), 1)
      queue.splice(queue.indexOf(passed), 0, request)
    }
    return true
  }

  nextToCall = () => this.night.queue.find(({ patron }) => !this.night.away.has(patron))

  notifyNext({ requestId, sungRequestId, onStage }) {
    const { night } = this
    const up = this.upNext()
    const ending = up ?? (onStage && night.singing?.request)
    if ((up || onStage) && (!ending || ending.id !== sungRequestId)) return false
    const next = requestId && requestId === night.queue[0]?.id ? night.queue[0] : this.nextToCall()
    if (requestId ? requestId !== next?.id : !next && !onStage) return false

    if (up) this.move(up, 'sung')
    if (up && onStage) night.singing = { request: up, until: this.now + 15 * MINUTE }
    night.breakEndsAt = undefined
    if (!next) return true
    night.lost = night.lost.filter(({ request }) => !isSameWish(request, next))
    return this.move(next, 'upnext')
  }

  finishSinging(request) {
    if (this.night.singing?.request === request) this.night.singing = undefined
    return true
  }

  setBreak(endsAt) {
    const { night } = this
    if (endsAt && (!night.open || endsAt >= night.closesAt)) return false
    if (endsAt) night.singing = undefined
    night.breakEndsAt = endsAt ?? undefined
    return true
  }

  setAway(patron, isAway) {
    if (isAway && !this.night.open) return false
    if (isAway) this.night.away.add(patron)
    else this.night.away.delete(patron)
    return true
  }

  leave(patron) {
    const { night } = this
    for (const request of [...this.waiting(), this.upNext()])
      if (request?.patron === patron) this.move(request, 'cancelled')
    night.lost = night.lost.filter(({ request }) => request.patron !== patron)
    return this.setAway(patron, false)
  }

  /** The first song behind `place` of another singer who is here. */
  nextOther = (patron, place = -1) =>
    this.night.queue
      .slice(place + 1)
      .find(other => other.patron !== patron && !this.night.away.has(other.patron))

  /** One at a time: it goes behind the next such song, with those of its singer that it meets. */
  letAhead(request, count) {
    const { night } = this
    const hadAnyone = this.nextOther(request.patron, night.queue.indexOf(request))
    for (let passed = 0; passed < count; passed++) {
      const from = night.queue.indexOf(request)
      const other = this.nextOther(request.patron, from)
      if (!other) break
      const own = night.queue
        .slice(from, night.queue.indexOf(other))
        .filter(({ patron }) => patron === request.patron)
      night.queue = night.queue.filter(each => !own.includes(each))
      night.queue.splice(night.queue.indexOf(other) + 1, 0, ...own)
    }
    return Boolean(hadAnyone)
  }

  later(request, { places, othersOnly }) {
    const from = this.night.queue.indexOf(request)
    if (from === -1) return false
    if (othersOnly) return this.letAhead(request, places)
    this.night.queue.splice(from + places, 0, ...this.night.queue.splice(from, 1))
    return true
  }

  stepBack(request, { id, away }, givesWay) {
    if (request.status !== 'upnext' || (!away && !this.nextOther(request.patron))) return false
    if (!this.putBack(request, id, 1, givesWay)) return false
    return away ? this.setAway(request.patron, true) : this.letAhead(this.night.queue[0], 2)
  }

  skip(request, givesWay) {
    const { patron, status } = request
    if (status !== 'upnext' || !this.night.open) return false
    if (this.blocked.has(patron)) this.move(request, 'cancelled')
    else if (this.putBack(request, null, 1, givesWay)) this.letAhead(this.night.queue[0], 3)
    else return false
    const { breakEndsAt } = this.night
    if (this.nextOther(patron)) this.notifyNext({})
    this.night.breakEndsAt = breakEndsAt
    return true
  }

  replace(original, successor) {
    const { night } = this
    night.requests = night.requests
      .filter(other => other !== successor)
      .map(other => (other === original ? successor : other))
    return successor
  }

  putBack(request, id, position, givesWay) {
    const { night } = this
    if (!night.open || isWaiting(request) || this.blocked.has(request.patron)) return false
    const waiting = this.waitingOf(request.patron)
    if (waiting.length >= 3) {
      if (!waiting.includes(givesWay)) return false
      this.move(givesWay, 'cancelled')
    }
    night.queue.splice(
      position - 1,
      0,
      this.replace(request, { ...request, id, status: 'accepted' }),
    )
    night.lost = night.lost.filter(lost => lost.request !== request)
    return this.finishSinging(request)
  }

  setBlocked(patron, isBlocked) {
    if (!isBlocked) this.blocked.delete(patron)
    else this.blocked.add(patron)
    if (isBlocked) this.waitingOf(patron).forEach(request => this.move(request, 'rejected'))
    return true
  }

  /** The queue, then the inbox. */
  waiting = () => [
    ...this.night.queue,
    ...this.night.requests.filter(({ status }) => status === 'pending'),
  ]

  /** What closing cancelled, queue first, each with the request that its singer has made again. */
  lostAndAskedAgain() {
    const { lost, requests } = this.night
    const inbox = requests.flatMap(request =>
      lost.filter(each => each.request === request && !each.queued),
    )
    let unmatched = this.waiting()
    return [...lost.filter(({ queued }) => queued), ...inbox].map(each => {
      const again = unmatched.find(request => isSameWish(request, each.request))
      unmatched = unmatched.filter(request => request !== again)
      return [each, again]
    })
  }

  /** The server picks the ids of the copies. */
  restore() {
    const { night } = this
    if (!night.open) return false
    const oldQueue = []
    for (const [{ request, queued, lastCall }, again] of this.lostAndAskedAgain()) {
      night.lastCall ||= lastCall
      if (this.blocked.has(request.patron)) continue
      if (!again && this.waitingOf(request.patron).length >= 3) continue
      const back = this.replace(request, again ?? { ...request, id: null, status: 'pending' })
      if (queued) oldQueue.push(Object.assign(back, { status: 'accepted' }))
    }
    night.queue = [...new Set([...oldQueue, ...night.queue])]
    return this.startAfresh()
  }

  startAfresh() {
    this.night.lost = []
    return true
  }

  setLastCall(lastCall) {
    if (this.night.open) this.night.lastCall = lastCall
    return this.night.open
  }

  extend() {
    if (this.night.open) this.night.closesAt += 30 * MINUTE
    return this.night.open
  }

  close(closedAt = this.now) {
    if (!this.night.open) return true
    const { night } = this
    const askedAgain = this.lostAndAskedAgain().filter(([, again]) => again)
    for (const request of this.waiting()) {
      night.lost.push({ request, queued: request.status === 'accepted', lastCall: night.lastCall })
      this.move(request, 'cancelled')
    }
    for (const [earlier, again] of askedAgain) {
      const later = night.lost.find(({ request }) => request === again)
      const [kept, dropped] = earlier.queued ? [earlier, later] : [later, earlier]
      kept.lastCall ||= dropped.lastCall
      kept.request = this.replace(earlier.request, again)
      night.lost = night.lost.filter(each => each !== dropped)
    }
    Object.assign(this.night, { open: false, lastCall: false, closedAt })
    night.singing = night.breakEndsAt = undefined
    return true
  }

  reopen() {
    const { night, now } = this
    const cutOff = !night.open && night.closedAt >= night.closesAt
    if (cutOff && now < night.closesAt + HOUR) night.closesAt = now + 30 * MINUTE
    night.open ||= now < night.closesAt
    return night.open
  }
}
