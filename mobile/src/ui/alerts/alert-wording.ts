import { MESSAGE_LIFETIME, stillRings, type CallProgress, type MessageReceipt } from '@domain/call'
import type { Call, SongRequest } from '@domain/request'
import { MINUTE, type Instant } from '@domain/time'
import { counted, describeMinutes } from '@domain/wording'
import type { ScreenState } from '../../platform/screen-state'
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
    message: 'Allow notifications, so that you notice when the host calls you.',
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
  const minutes = MESSAGE_LIFETIME / MINUTE
  const missed = recipients - reachable
  const sent = `Sent to ${counted(recipients, 'singer')}.`
  if (missed === 0) return sent
  const unreached =
    recipients === 1
      ? 'They are out of reach.'
      : missed === 1
        ? '1 is out of reach.'
        : `${missed} are out of reach.`
  return `${sent} ${unreached} They will see it only if back in the app with alerts on within ${minutes} minutes.`
}

export function describeAge(sentAt: Instant, now: number): string {
  const minutes = Math.floor((now - Date.parse(sentAt)) / MINUTE)
  return minutes < 1 ? 'Just now' : `${describeMinutes(minutes)} ago`
}

/** What a singer who is up next should do. */
export function describeCall(call: Call | null, now: number): string {
  if (call && !stillRings(call, now))
    return 'The night has closed. Ask the host if you can still sing.'
  if (call?.answer === 'declined') return "You told the host that you can't make it"
  if (call?.answer === 'coming') return 'Head for the stage. The host knows you are coming.'
  return 'Head for the stage'
}

/** How a request that was being waited for came to its end. */
export function describeEnding(request: SongRequest): { title: string; message: string } {
  const { status, cancelledBy, rejectReason } = request
  const song = request.songSnapshot.title
  if (status === 'sung') return { title: 'Thanks for singing', message: `You sang ${song}.` }
  if (status === 'rejected') {
    return {
      title: 'Your request was rejected',
      message: rejectReason
        ? `The host rejected ${song}: “${rejectReason}”`
        : `The host rejected ${song}, and gave no reason.`,
    }
  }
  if (cancelledBy === 'patron') {
    return { title: 'Your request was cancelled', message: `You cancelled ${song}.` }
  }
  if (cancelledBy === 'host') {
    return { title: 'Your request was removed', message: `The host removed ${song}.` }
  }
  return { title: 'The night has closed', message: `It closed before you could sing ${song}.` }
}

export const SCREEN_WORDS: Record<ScreenState, string | null> = {
  asking: null,
  keptOn: 'This view keeps the screen on.',
  needsTap: 'Tap anywhere to keep the screen on.',
  refused: 'This browser will not keep the screen on, so touch it now and then.',
}

/** For the waiting view: whether a call would show on it now. */
export function describeListening(state: {
  online: boolean
  connected: boolean
  switchedOn: boolean
  soundNeedsTap: boolean
}): { words: string; isSound: boolean } {
  if (!state.online) return { words: 'Offline. Listen for your name.', isSound: false }
  if (!state.connected) return { words: 'Reconnecting. Listen for your name.', isSound: false }
  if (!state.switchedOn) return { words: 'Alerts are switched off', isSound: false }
  if (state.soundNeedsTap)
    return { words: 'Tap anywhere, or your call may be silent', isSound: false }
  return { words: 'Ready for your call', isSound: true }
}
