import { AppState } from 'react-native'
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit'
import { asHtml, CHANNELS, createChannels, ON_ANDROID } from './alert-channels'
import type { WaitNotice } from './alert-device'

let running = false
let endTask: (() => void) | undefined

/** React Native runs timers in the background only while such a task is unfinished. */
export function registerWaitService(): void {
  notifee.registerForegroundService(
    () => new Promise(done => (running ? (endTask = done) : done())),
  )
}

/** Android: keeps the app, and so its connection, alive behind a locked screen. */
export async function showWaitService(wait: WaitNotice | null): Promise<void> {
  if (!wait) {
    if (!running) return
    running = false
    endTask?.()
    return notifee.stopForegroundService()
  }
  if (!running) {
    await createChannels()
    // Android 12 and later refuse to start one for an app that is out of sight.
    if (AppState.currentState !== 'active') return
    running = true
  }
  await notifee.displayNotification({
    id: 'wait',
    title: wait.title,
    body: asHtml(wait.body),
    android: {
      ...ON_ANDROID,
      channelId: CHANNELS.wait,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
      onlyAlertOnce: true,
    },
  })
}
