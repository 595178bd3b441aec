import type { ReactElement } from 'react'
import { isLive, type SongRequest } from '@domain/request'
import { Copy } from '../kit/Copy'

function remarkOn({ singerName, renamed }: SongRequest): string | null {
  if (renamed?.awaitsApproval) {
    return `The stage screen shows ${renamed.from} until the host approves ${singerName}.`
  }
  return renamed?.by === 'host'
    ? `The host changed your name from ${renamed.from} to ${singerName}.`
    : null
}

/** Tells a singer when the room will see a name other than the one that they gave. */
export function NameRemark({ request }: { request: SongRequest }): ReactElement | null {
  const remark = isLive(request.status) && remarkOn(request)
  return remark ? (
    <Copy kind="detail" color="accentText" aria-live="polite">
      {remark}
    </Copy>
  ) : null
}
