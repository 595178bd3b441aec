// The rules of a venue's nights, written as plainly as possible, to hold the server to.
// The venue is in UTC, and takes requests from 19:30 to 01:00 every night.
import { HOUR, MINUTE, toInstant } from '@domain/time'

const ALLOWED = {
  pending: ['accepted', 'rejected', 'cancelled'],
  accepted: ['cancelled', 'rejected'],
  upnext: ['sung', 'cancelled'],
}
const isWaiting = request => request.status === 'pending' || request.status === 'accepted'

/** Each action changes the model and returns true, or returns false where the server must refuse. */
export class NightModel {
  nights = new Map()
  /** The night that opened last. */
  night = null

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

    const slot = this.slotInProgress()
    if (slot && !this.night?.open && !this.nights.has(slot.date)) {
      if (this.night) this.dropCall()
      this.night = { ...slot, open: true, lastCall: false, requests: [], queue: [] }
      this.nights.set(slot.date, this.night)
    }
  }

  upNext = () => this.night.requests.find(request => request.status === 'upnext')

  waitingOf = patron =>
    this.night.requests.filter(request => request.patron === patron && isWaiting(request))

  dropCall() {
    if (this.upNext()) this.upNext().status = 'cancelled'
  }

  move(request, status) {
    request.status = status
    this.night.queue = this.night.queue.filter(other => other !== request)
    if (status === 'accepted') this.night.queue.push(request)
    return true
  }

  submit(request) {
    const waiting = this.waitingOf(request.patron)
    const isRepeat = waiting.some(
      other => other.song === request.song && other.status === 'pending',
    )
    if (!this.night.open || this.night.lastCall || isRepeat || waiting.length >= 3) return false
    this.night.requests.push({ ...request, status: 'pending' })
    return true
  }

  setStatus(request, status) {
    if (request.status === status) return true
    return Boolean(ALLOWED[request.status]?.includes(status)) && this.move(request, status)
  }

  setKey(request, keyChange) {
    if (request.keyChange !== keyChange && !isWaiting(request)) return false
    request.keyChange = keyChange
    return true
  }

  reorder(ids) {
    const { queue } = this.night
    if (!queue.every(request => ids.includes(request.id))) return false
    queue.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    return true
  }

  notifyNext(requestId) {
    const [top] = this.night.queue
    return !this.upNext() && top?.id === requestId && this.move(top, 'upnext')
  }

  putBack(request, id, position) {
    const { night } = this
    const isOver = ['rejected', 'cancelled', 'upnext'].includes(request.status)
    if (!night.open || !isOver || this.waitingOf(request.patron).length >= 3) return false
    const copy = { ...request, id, status: 'accepted' }
    night.requests = [...night.requests.filter(other => other !== request), copy]
    night.queue.splice(position - 1, 0, copy)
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
    for (const request of this.night.requests.filter(isWaiting)) this.move(request, 'cancelled')
    Object.assign(this.night, { open: false, lastCall: false, closedAt })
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
