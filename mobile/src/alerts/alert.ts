import { stillRings, type CallDetails, type HostMessage } from '@domain/call'
import { formatKey } from '@domain/key-change'
import { AFTER_THIS_SONG } from '@domain/on-stage'
import { approvedPartner } from '@domain/partner'
import type { SongRequest } from '@domain/request'
import { sentences } from '@app/lib/sentences'
import type { Alert } from '@app/platform/alert-device'

export const callAlert = (summons: CallDetails): Alert => ({
  key: `call ${summons.requestId} ${summons.calledAt}`,
  kind: 'call',
  title: "You're up next",
  body: sentences(
    summons.songAhead === true && AFTER_THIS_SONG,
    summons.keyChange === 0
      ? `${summons.title}, original key`
      : `${summons.title}, key ${formatKey(summons.keyChange)}`,
  ),
  summons,
})

export const testAlert = (): Alert => ({
  key: `test ${Date.now()}`,
  kind: 'call',
  title: 'This is a test alert',
  body: 'Your real call will look, sound and feel like this.',
})

export const messageAlert = ({ id, venueName, text, sentAt }: HostMessage): Alert => ({
  key: `message ${id}`,
  kind: 'message',
  title: `From the host at ${venueName}`,
  body: text,
  sentAt,
})

/** The call that a request is ringing with, if any. */
export function alertFor(request: SongRequest, now: number): Alert | null {
  const { id: requestId, singerName, keyChange, call } = request
  const { artist, title } = request.songSnapshot
  if (request.status === 'upnext' && call && !call.answer && stillRings(call, now)) {
    const partnerName = approvedPartner(request)
    return callAlert({
      requestId,
      calledAt: call.calledAt,
      singerName,
      partnerName,
      artist,
      title,
      keyChange,
      songAhead: call.songAhead,
    })
  }
  return null
}
