import type { SongRequest } from '@domain/request'
import { describeMyWait } from '@app/alerts/wait'
import type { ScreenState } from '@app/platform/screen-state'
import { describeCall } from '@app/requests/wording'

/** The line under a request's status. */
export function progressOf(request: SongRequest, now: number): string | null {
  switch (request.status) {
    case 'pending':
      return 'Waiting for the host'
    case 'accepted':
      return describeMyWait(request, now)
    case 'upnext':
      return describeCall(request.call, now)
    case 'rejected':
      return request.asPartner ? null : (request.rejectReason ?? 'The host gave no reason')
    case 'cancelled':
      if (request.asPartner && request.cancelledBy === 'patron') return `By ${request.singerName}`
      return { patron: 'By you', host: 'By the host', close: 'The night closed' }[
        request.cancelledBy ?? 'close'
      ]
    case 'sung':
      return null
  }
}

export const describeSinging = ({
  songSnapshot,
}: SongRequest): { title: string; message: string } => ({
  title: 'The stage is yours',
  message: `You are singing ${songSnapshot.title}.`,
})

/** How a request that was being waited for came to its end. */
export function describeEnding(request: SongRequest): { title: string; message: string } {
  const { status, cancelledBy, rejectReason } = request
  const song = request.songSnapshot.title
  if (status === 'sung') return { title: 'Thanks for singing', message: `You sang ${song}.` }
  if (status === 'rejected') {
    return {
      title: 'Your request was rejected',
      message: request.asPartner
        ? `The host rejected ${song}.`
        : rejectReason
          ? `The host rejected ${song}: “${rejectReason}”`
          : `The host rejected ${song}, and gave no reason.`,
    }
  }
  if (cancelledBy === 'patron' && request.asPartner) {
    return { title: 'Your song was cancelled', message: `${request.singerName} cancelled ${song}.` }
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
