import { USUAL_HEADS_UP } from '@domain/account'
import { MAX_MISSED_MESSAGES, stillRings, type CallDetails } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import { isOnStage } from '@domain/on-stage'
import { queueOf } from '@domain/queue'
import { isLive, type SongRequest } from '@domain/request'
import { ALERT_KINDS, type Alert, type AlertKind } from '@app/platform/alert-device'
import { alertFor, callAlert, messageAlert } from './alert'
import {
  headsUpAlert,
  headsUpKey,
  placeInLine,
  soonerAlert,
  timesToTell,
  type ToldTimes,
} from './nearing'

/** The keys of the latest alerts that this device has sounded, and that its user has closed. */
export interface AlertMemory {
  sounded: string[]
  closed: string[]
  told?: ToldTimes
}

export interface PresenterOptions {
  /** Kept across restarts, so that a replay does not sound again. */
  memory: AlertMemory
  saveMemory(memory: AlertMemory): void
  /** By the server's clock. */
  now(): number
  isSwitchedOn(): boolean
  isInFront(): boolean
  /** The place in line that the singer has chosen for their heads-up, if they have. */
  headsUpAt?(): number | undefined
  /** Sounds the alert. Resolves to whether the system is showing a notification for it. */
  raise(alert: Alert): Promise<boolean>
  withdraw(kind: AlertKind): void
  show(alerts: Alert[]): void
  acknowledge(summons: CallDetails): void
}

/** More than a replay can bring, or the oldest would sound at every reconnect. */
const REMEMBERED = 2 * MAX_MISSED_MESSAGES

/** Decides what this device shows, sounds and acknowledges, from events and from fetched requests. */
export class AlertPresenter {
  private alerts: Alert[] = []
  private requests: SongRequest[] = []
  private memory: AlertMemory
  /** The news that a song has come forward, while the time that it gives stands. */
  private sooner?: { alert: Alert; requestId: string; time: number }
  private readonly notified = new Set<string>()
  /** At first all of them: an earlier run of the app may have left a notification behind. */
  private kindsUp: readonly AlertKind[] = ALERT_KINDS

  constructor(private readonly options: PresenterOptions) {
    this.memory = options.memory
  }

  onEvent(event: LiveEvent): void {
    if (event.type === 'upnext' && event.summons) this.present(callAlert(event.summons))
    if (event.type === 'message') this.present(messageAlert(event.message))
  }

  /** Ends what is no longer true, and finds a call that came while there was no connection. */
  onRequests(requests: SongRequest[]): void {
    this.requests = requests
    const now = this.options.now()
    const due = [...requests.map(request => alertFor(request, now)), this.noteNearing(now)].filter(
      alert => alert !== null,
    )
    const isStillTrue = ({ key, kind, summons }: Alert): boolean => {
      if (!summons) return kind !== 'top' || due.some(alert => alert.key === key)
      const request = requests.find(({ id }) => id === summons.requestId)
      if (!request || !isLive(request.status)) return false
      // The list may have been read just before the call was made.
      return !request.call?.answer || request.call.calledAt < summons.calledAt
    }
    this.set(this.alerts.filter(alert => isStillTrue(alert) && !this.hasRungOut(alert)))
    for (const alert of due) this.present(alert)
  }

  /** Ends a call that the night's close has outlasted, and moves an overdue time. No event says so. */
  followClock(): void {
    const now = this.options.now()
    const { told = {} } = this.memory
    const isLater = ([id, time]: [string, number]): boolean => time > told[id]
    const later = Object.entries(timesToTell(this.requests, now, told)).filter(isLater)
    this.keepTimes({ ...told, ...Object.fromEntries(later) })
    const ringing = this.alerts.filter(alert => !this.hasRungOut(alert))
    if (ringing.length < this.alerts.length) this.set(ringing)
  }

  present(alert: Alert): void {
    const { key, summons } = alert
    const earlier = summons && this.alerts.find(up => up.summons?.requestId === summons.requestId)
    if (!this.options.isSwitchedOn()) return
    if (earlier && earlier.summons!.calledAt > summons.calledAt) return
    if (this.memory.closed.includes(key)) return summons && this.options.acknowledge(summons)
    if (alert.kind === 'top' && this.alerts.some(up => up.summons)) return

    if (!this.isUp(key)) {
      const isReplaced = (up: Alert): boolean =>
        up === earlier || (up.kind === 'top' && summons !== undefined)
      this.set([...this.alerts.filter(up => !isReplaced(up)), alert])
    } else if (this.alerts.some(up => up.key === key && up.body !== alert.body)) {
      // The host has set the key, or the line has moved. It is the same alert, so it stays quiet.
      this.set(this.alerts.map(up => (up.key === key ? alert : up)))
    }
    this.acknowledgeIfSeen(alert)
    if (this.memory.sounded.includes(key)) return
    this.remember('sounded', key)
    void this.options.raise(alert).then(notified => {
      if (notified) this.notified.add(key)
      if (this.isUp(key)) this.acknowledgeIfSeen(alert)
      else if (!this.kindsUp.includes(alert.kind)) this.options.withdraw(alert.kind)
    })
  }

  cameToFront(): void {
    for (const alert of this.alerts) this.acknowledgeIfSeen(alert)
  }

  close(key: string): void {
    this.remember('closed', key)
    this.set(this.alerts.filter(alert => alert.key !== key))
  }

  clear(): void {
    this.set([])
  }

  /** Keeps the times that the singer is given, and returns the one note that their wait calls for. */
  private noteNearing(now: number): Alert | null {
    const before = this.memory.told ?? {}
    const told = timesToTell(this.requests, now, before)
    this.keepTimes(told)
    const queue = queueOf(this.requests)
    for (const request of queue) {
      const alert = soonerAlert(request, now, before[request.id])
      if (!alert) continue
      this.sooner = { alert, requestId: request.id, time: told[request.id] }
      break
    }
    if (this.sooner && told[this.sooner.requestId] !== this.sooner.time) this.sooner = undefined

    const mark = this.options.headsUpAt?.() ?? USUAL_HEADS_UP
    const near = queue.filter(request => placeInLine(request) <= mark)
    // A singer who was moved down is told again when they are back at their mark.
    for (const request of queue) if (!near.includes(request)) this.forget(headsUpKey(request.id))

    // Someone who is up next, or singing, needs no note about the song after that.
    const isUpNext = this.requests.some(
      ({ status, call }) => status === 'upnext' && call && stillRings(call, now),
    )
    if (isUpNext || this.requests.some(request => isOnStage(request, now))) return null
    const headsUp = near.length > 0 ? headsUpAlert(near[0]) : null
    if (headsUp && !this.memory.sounded.includes(headsUp.key)) this.sooner = undefined
    return this.sooner?.alert ?? headsUp
  }

  private keepTimes(told: ToldTimes): void {
    if (JSON.stringify(told) === JSON.stringify(this.memory.told ?? {})) return
    this.memory = { ...this.memory, told }
    this.options.saveMemory(this.memory)
  }

  private hasRungOut({ summons }: Alert): boolean {
    const call = this.requests.find(({ id }) => id === summons?.requestId)?.call
    if (!call || call.calledAt !== summons?.calledAt) return false
    return !stillRings(call, this.options.now())
  }

  private isUp(key: string): boolean {
    return this.alerts.some(alert => alert.key === key)
  }

  /** A call that nobody could have noticed is not delivered, and the host must not think so. */
  private acknowledgeIfSeen({ key, summons }: Alert): void {
    if (summons && (this.options.isInFront() || this.notified.has(key))) {
      this.options.acknowledge(summons)
    }
  }

  private remember(list: 'sounded' | 'closed', key: string): void {
    this.memory = { ...this.memory, [list]: [...this.memory[list], key].slice(-REMEMBERED) }
    this.options.saveMemory(this.memory)
  }

  private forget(key: string): void {
    const { sounded, closed } = this.memory
    if (!sounded.includes(key)) return
    const isOther = (other: string): boolean => other !== key
    this.memory = {
      ...this.memory,
      sounded: sounded.filter(isOther),
      closed: closed.filter(isOther),
    }
    this.options.saveMemory(this.memory)
  }

  private set(alerts: Alert[]): void {
    const kinds = alerts.map(alert => alert.kind)
    for (const kind of new Set(this.kindsUp)) if (!kinds.includes(kind)) this.options.withdraw(kind)
    this.kindsUp = kinds
    this.alerts = alerts
    this.options.show(alerts)
  }
}
