import { VIBRATIONS, type AlertDevice, type Permission } from './alert-device'
import { chime, IS_MUTED_ON_SILENT, unlockChime } from './chime.web'
import { showInTitle } from './page-title.web'
import { appFile } from './server-address.web'
import { HAS_WORKER, readyWorker } from './service-worker.web'

const CAN_NOTIFY = HAS_WORKER && 'Notification' in window

function permission(): Permission {
  if (!CAN_NOTIFY) return 'unavailable'
  return Notification.permission === 'default' ? 'unasked' : Notification.permission
}

export const alertDevice: AlertDevice = {
  limit: IS_MUTED_ON_SILENT
    ? 'This browser makes no sound on silent, and may miss a call unless this page is on screen. Try Ring in my pocket on My Requests.'
    : 'A browser can alert you only while this page is open, and a locked phone may put it to sleep. Try Ring in my pocket on My Requests.',

  install(onSoundNeedsTap) {
    onSoundNeedsTap(true)
    unlockChime(() => onSoundNeedsTap(false))
  },

  openSettings: null,
  readPermission: async () => permission(),

  async requestPermission() {
    if (CAN_NOTIFY) await Notification.requestPermission()
    return permission()
  },

  async raise({ kind, title, body, sentAt }, { isSilent } = {}) {
    if (kind === 'call') showInTitle({ call: title })
    navigator.vibrate?.(VIBRATIONS[kind])
    // Starting the audio can take a while, so the alert is drawn first.
    if (!isSilent) setTimeout(() => void chime(kind).catch(() => undefined), 50)
    if (permission() !== 'granted' || (kind !== 'call' && !document.hidden)) return false
    const options = {
      body,
      tag: kind,
      timestamp: sentAt ? Date.parse(sentAt) : undefined,
      icon: appFile('icon.svg'),
      renotify: true,
      requireInteraction: kind === 'call',
      vibrate: VIBRATIONS[kind],
    }
    await (await readyWorker()).showNotification(title, options)
    return true
  },

  async withdraw(kind) {
    if (kind === 'call') showInTitle({ call: null })
    if (permission() !== 'granted') return
    const registration = await navigator.serviceWorker.getRegistration()
    for (const shown of (await registration?.getNotifications({ tag: kind })) ?? []) shown.close()
  },

  /** Fetches the worker while there is a network to fetch it with. */
  async showWait(wait) {
    if (wait) await readyWorker()
  },
}
