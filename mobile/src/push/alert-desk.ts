import type { Summons } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import { isLive, type SongRequest } from '@domain/request'
import { ALERT_KINDS, alertFor, callAlert, messageAlert, type Alert, type AlertKind } from './alert'

/** The keys of the latest alerts that this device has sounded, and that its user has closed. */
export interface AlertMemory {
  sounded: string[]
  closed: string[]
}

export interface DeskOptions {
  /** Kept across restarts, so that a replay does not sound again. */
  memory: AlertMemory
  saveMemory(memory: AlertMemory): void
  isSwitchedOn(): boolean
  isInFront(): boolean
  /** Sounds the alert. Resolves to whether the system is showing a notification for it. */
  raise(alert: Alert): Promise<boolean>
  withdraw(kind: AlertKind): void
  show(alerts: Alert[]): void
  acknowledge(summons: Summons): void
}

const REMEMBERED = 40

/** Decides what this device shows, sounds and acknowledges, from events and from fetched requests. */
export class AlertDesk {
  private alerts: Alert[] = []
  private memory: AlertMemory
  private readonly notified = new Set<string>()
  /** At first all of them: an earlier run of the app may have left a notification behind. */
  private kindsUp: readonly AlertKind[] = ALERT_KINDS

  constructor(private readonly options: DeskOptions) {
    this.memory = options.memory
  }

  hear(event: LiveEvent): void {
    if (event.type === 'upnext' && event.summons) this.present(callAlert(event.summons))
    if (event.type === 'message') this.present(messageAlert(event.message))
  }

  /** Ends what is no longer true, and finds a call that came while there was no connection. */
  see(requests: SongRequest[]): void {
    const due = requests.flatMap(request => alertFor(request) ?? [])
    const isStillTrue = ({ key, kind, summons }: Alert): boolean => {
      if (!summons) return kind !== 'top' || due.some(alert => alert.key === key)
      const request = requests.find(({ id }) => id === summons.requestId)
      if (!request || !isLive(request.status)) return false
      // The list may have been read just before the call was made.
      return !request.call?.answer || request.call.calledAt < summons.calledAt
    }
    this.set(this.alerts.filter(isStillTrue))
    for (const alert of due) this.present(alert)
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

  private isUp(key: string): boolean {
    return this.alerts.some(alert => alert.key === key)
  }

  /** A call that nobody could have noticed is not delivered, and the host must not think so. */
  private acknowledgeIfSeen({ key, summons }: Alert): void {
    if (summons && (this.options.isInFront() || this.notified.has(key))) {
      this.options.acknowledge(summons)
    }
  }

  private remember(list: keyof AlertMemory, key: string): void {
    this.memory = { ...this.memory, [list]: [...this.memory[list], key].slice(-REMEMBERED) }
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
