import { AppState, Linking, Platform, Vibration } from 'react-native'
import notifee, { AuthorizationStatus } from 'react-native-notify-kit'
import { createSerialRunner } from '@app/lib/async'
import { afterPause, asHtml, CHANNELS, createChannels, ON_ANDROID } from './alert-channels'
import { VIBRATIONS, type AlertDevice, type Permission } from './alert-device'
import { showWaitReminder } from './wait-reminder'
import { registerWaitService, showWaitService } from './wait-service'

const isAndroid = Platform.OS === 'android'

async function readPermission(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked'
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied'
  return isAndroid && (await notifee.isChannelBlocked(CHANNELS.call)) ? 'denied' : 'granted'
}

const runSerially = createSerialRunner()

export const alertDevice: AlertDevice = {
  limit: isAndroid
    ? 'With alerts allowed, the app tries to keep listening while your phone is locked. Some phones stop it, so keep the screen on to be sure.'
    : 'An iPhone that is locked, or in another app, cannot be woken by this app. You would get only a reminder at the estimated time.',

  install() {
    // A tap opens the app, which is all that is needed, but the library wants a handler.
    notifee.onBackgroundEvent(async () => undefined)
    if (isAndroid) registerWaitService()
  },

  readPermission,

  async requestPermission() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false })
    return readPermission()
  },

  openSettings: () =>
    void (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),

  async raise({ kind, title, body, sentAt }) {
    const isInFront = AppState.currentState === 'active'
    if (isInFront) {
      // iOS buzzes for a fixed time, and reads the pattern as the pauses between buzzes.
      Vibration.vibrate(
        isAndroid ? afterPause(VIBRATIONS[kind]) : [0, ...VIBRATIONS[kind].slice(1)],
      )
    }
    if ((await readPermission()) !== 'granted') return false
    if (isAndroid) await createChannels()
    await notifee.displayNotification({
      id: kind,
      title: isAndroid ? asHtml(title) : title,
      body: isAndroid ? asHtml(body) : body,
      android: {
        ...ON_ANDROID,
        channelId: kind === 'call' ? CHANNELS.call : CHANNELS.note,
        ...(sentAt && { timestamp: Date.parse(sentAt), showTimestamp: true }),
      },
      ios: {
        sound: 'default',
        // In front, the app draws the alert and the system only sounds it. iOS also applies these
        // to an app that is covered, by Control Centre or the app switcher.
        foregroundPresentationOptions: {
          banner: !isInFront,
          list: !isInFront,
          sound: true,
          badge: false,
        },
      },
    })
    return true
  },

  withdraw(kind) {
    if (kind === 'call') Vibration.cancel()
    return notifee.cancelNotification(kind)
  },

  /** Changes take turns, so that a stop cannot overtake the start before it. */
  showWait: wait => runSerially(() => (isAndroid ? showWaitService : showWaitReminder)(wait)),
}
