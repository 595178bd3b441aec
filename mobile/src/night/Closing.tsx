import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import ClockPlus from 'lucide-react-native/icons/clock-plus'
import { useEffect, useState, type ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { toast } from '@app/ui/kit/Toast'
import { closingTime } from '@app/venues/dates'
import { useVenue } from '@app/venues/hooks'
import { useExtendSession } from './hooks'
import { closingWarning } from './wording'

/** Draws nothing until an open session's last quarter of an hour. */
export function ClosingSoonNotice({ session }: { session: Session }): ReactElement | null {
  const warning = closingWarning(session, useNow(SECOND))
  const venue = useVenue(session.venueId).data
  if (!warning) return null
  return (
    <Notice
      tone="accent"
      icon={AlarmClock}
      title={warning}
      message={`At ${closingTime(session, venue)}, requests that are still waiting are cancelled.`}
    >
      <ExtendButton session={session} look="primary" />
    </Notice>
  )
}

/** A tap this soon after the end has moved, here or on another device, was meant for the old end. */
const TIME_TO_NOTICE = 3 * SECOND

interface ExtendProps {
  session: Session
  look: 'primary' | 'secondary'
}

export function ExtendButton({ session, look }: ExtendProps): ReactElement {
  const venue = useVenue(session.venueId).data
  const extend = useExtendSession(session)
  const [noticedEnd, setNoticedEnd] = useState(session.closesAt)
  useEffect(() => {
    const timer = setTimeout(() => setNoticedEnd(session.closesAt), TIME_TO_NOTICE)
    return () => clearTimeout(timer)
  }, [session.closesAt])
  // Awaited, since a callback would be dropped along with the warning that holds this button.
  const press = (): Promise<void> =>
    extend.mutateAsync(noticedEnd).then(
      extended => toast(`Now closing at ${closingTime(extended, venue)}`),
      () => {},
    )
  return (
    <>
      <Button
        label="Extend 30 min"
        icon={ClockPlus}
        look={look}
        compact
        writes
        busy={extend.isPending}
        onPress={press}
      />
      <ErrorNotice error={extend.error} />
    </>
  )
}
