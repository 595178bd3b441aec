import { MESSAGE_LIFETIME, type CallProgress, type MessageReceipt } from '@domain/call'
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import type { Permission } from '../../push/push-service'

/** Why the system would not show a call, or null when it would. */
export type Obstacle = 'switchedOff' | Exclude<Permission, 'granted'> | null

export function obstacleOf(switchedOn: boolean, permission: Permission | null): Obstacle {
  if (!switchedOn) return 'switchedOff'
  return permission === 'granted' ? null : permission
}

const WILL_NOT_ARRIVE = 'The up-next alert will not arrive'

export const OBSTACLES: Record<NonNullable<Obstacle>, { title: string; message: string }> = {
  unasked: {
    title: "Don't miss your turn",
    message:
      'Allow notifications, and we can tell you when the host calls you, even in another app.',
  },
  denied: {
    title: 'Notifications are blocked',
    message: `${WILL_NOT_ARRIVE} unless this app is on screen. Keep it open, or allow notifications in your settings.`,
  },
  unavailable: {
    title: 'No notifications in this browser',
    message: `${WILL_NOT_ARRIVE} unless this page is on screen. Keep it open while you wait.`,
  },
  switchedOff: {
    title: 'Alerts are switched off',
    message: `${WILL_NOT_ARRIVE}. Watch your requests, or listen for your name.`,
  },
}

export const CALL_WORDS: Record<CallProgress, string> = {
  aloud: 'Walk-up: call them aloud',
  sending: 'Sending…',
  sent: 'Sent',
  unconfirmed: 'Not confirmed: call them on the mic',
  delivered: 'Delivered',
  coming: 'On their way',
  declined: "Can't make it",
}

export function describeReceipt({ recipients, reachable }: MessageReceipt): string {
  const sent = `Sent to ${counted(recipients, 'singer')}.`
  if (reachable === recipients) return sent
  const who = recipients === 1 ? 'They are' : counted(recipients - reachable, 'is', 'are')
  const minutes = MESSAGE_LIFETIME / MINUTE
  return `${sent} ${who} out of reach, and will see it only if back in the app with alerts on within ${minutes} minutes.`
}

/** For the waiting view: whether a call would show on it now. */
export function describeListening(state: {
  online: boolean
  connected: boolean
  switchedOn: boolean
}): { words: string; isSound: boolean } {
  if (!state.online) return { words: 'Offline. Listen for your name.', isSound: false }
  if (!state.connected) return { words: 'Reconnecting. Listen for your name.', isSound: false }
  if (!state.switchedOn) return { words: 'Alerts are switched off', isSound: false }
  return { words: 'Ready for your call', isSound: true }
}
