import type { CallDetails } from '@domain/call'
import type { Instant } from '@domain/time'

/** What a phone or a browser can do to get its owner's attention. */
export interface AlertDevice {
  /** What this platform cannot do, in words for the singer. */
  limit: string
  /** Once, as the app's code loads. */
  install(onSoundNeedsTap: (needsTap: boolean) => void): void
  readPermission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  /** Null where the app cannot open them. */
  openSettings: (() => void) | null
  /**
   * Resolves to whether the system is showing a notification for it. It `isSilent` while the pocket
   * ring has the speaker.
   */
  raise(alert: Alert, options?: { isSilent?: boolean }): Promise<boolean>
  withdraw(kind: AlertKind): Promise<void>
  /** Null when there is nothing to wait for. */
  showWait(wait: WaitNotice | null): Promise<void>
}

/** `unavailable` is a browser that has no notifications, such as on a page without HTTPS. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable'

export const ALERT_KINDS = ['call', 'top', 'message'] as const
export type AlertKind = (typeof ALERT_KINDS)[number]

/** Something to bring to the singer's notice, once. A call takes the whole screen. */
export interface Alert {
  key: string
  kind: AlertKind
  title: string
  body: string
  /** On a real call, and not on a test. */
  summons?: CallDetails
  /** On a message, which may be read long after it was sent. */
  sentAt?: Instant
}

/** Milliseconds on and off. A call must be felt through a pocket, next to a loudspeaker. */
export const VIBRATIONS: Record<AlertKind, number[]> = {
  call: [700, 200, 700, 200, 700, 600, 700, 200, 700, 200, 700],
  top: [200],
  message: [200, 120, 200],
}

/** A call's tune in hertz, with 0 for a rest. High notes carry over a crowd from a small speaker. */
export const FANFARE: number[] = [784, 988, 1175, 1568, 0, 0]
export const NOTE_SECONDS = 0.18

/** Where a singer stands, for what the system shows while the app is out of sight. */
export interface WaitNotice {
  title: string
  body: string
  /** By the server's clock. Null when there is no estimate, or it has passed. */
  remindAt: number | null
  songTitle: string
}
