import { MINUTE, type Instant } from '@domain/time'
import { describeMinutes } from '@domain/wording'
import type { Permission } from '@app/platform/alert-device'

/** Why the system would not show a call, or null when it would. */
export type Obstacle = 'switchedOff' | Exclude<Permission, 'granted'> | null

export function obstacleOf(switchedOn: boolean, permission: Permission | null): Obstacle {
  if (!switchedOn) return 'switchedOff'
  return permission === 'granted' ? null : permission
}

export const OBSTACLES: Record<NonNullable<Obstacle>, { title: string; message: string }> = {
  unasked: {
    title: "Don't miss your turn",
    message: 'Allow notifications, so that you notice when the host calls you.',
  },
  denied: {
    title: 'Notifications are blocked',
    message:
      'The up-next alert will not arrive unless this app is on screen. Keep it open, or allow notifications in your settings.',
  },
  unavailable: {
    title: 'No notifications in this browser',
    message:
      'The up-next alert will not arrive unless this page is on screen. Keep it open while you wait, or try Ring in my pocket on My Requests.',
  },
  switchedOff: {
    title: 'Alerts are switched off',
    message: 'The up-next alert will not arrive. Watch your requests, or listen for your name.',
  },
}

export function describeAge(sentAt: Instant, now: number): string {
  const minutes = Math.floor((now - Date.parse(sentAt)) / MINUTE)
  return minutes < 1 ? 'Just now' : `${describeMinutes(minutes)} ago`
}
