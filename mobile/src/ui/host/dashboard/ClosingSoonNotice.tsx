import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import type { ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { useNow } from '../../../state/clock'
import { Notice } from '../../kit/Notice'
import { closingTime, closingWarning } from './closing'
import { ExtendButton } from './ExtendButton'

/** Draws nothing until an open session's last quarter of an hour. */
export function ClosingSoonNotice({ session }: { session: Session }): ReactElement | null {
  const warning = closingWarning(session, useNow(SECOND))
  if (!warning) return null
  return (
    <Notice
      tone="accent"
      icon={AlarmClock}
      title={warning}
      message={`At ${closingTime(session)}, requests that are still waiting are cancelled.`}
    >
      <ExtendButton session={session} look="primary" />
    </Notice>
  )
}
