import type { SongRequest } from '@domain/request'
import type { Alert } from '@app/platform/alert-device'
import type { MediaCard } from '@app/platform/pocket-device'
import { planWait } from '@app/alerts/wait'

/** The call, or else the singer's place and time, over the host's latest message or their song. */
export function mediaCardFor(
  request: SongRequest,
  alerts: Alert[],
  connected: boolean,
  now: number,
): MediaCard {
  const latest = (kind: Alert['kind']): Alert | undefined =>
    alerts.filter(alert => alert.kind === kind).pop()
  const { title, body } = latest('call') ?? planWait(request, connected, now)
  const message = connected && !latest('call') ? latest('message') : undefined
  return { title, body: message ? `From the host: ${message.body}` : body }
}
