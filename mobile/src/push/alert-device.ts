import type { Alert, AlertKind } from './alert'
import type { Permission } from './push-service'
import type { Wait } from './wait'

/** What a phone or a browser can do to get its owner's attention. */
export interface AlertDevice {
  /** What this platform cannot do, in words for the singer. */
  limit: string
  /** Once, as the app's code loads. */
  install(): void
  readPermission(): Promise<Permission>
  requestPermission(): Promise<Permission>
  /** Null where the app cannot open them. */
  openSettings: (() => void) | null
  /** Resolves to whether the system is showing a notification for it. */
  raise(alert: Alert): Promise<boolean>
  withdraw(kind: AlertKind): Promise<void>
  /** Null when there is nothing to wait for. */
  showWait(wait: Wait | null): Promise<void>
}
