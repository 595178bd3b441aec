import ClockPlus from 'lucide-react-native/icons/clock-plus'
import { useEffect, useState, type ReactElement } from 'react'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { useExtendSession } from '../../../api/hooks/sessions'
import { Button } from '../../kit/Button'
import { ErrorNotice } from '../../kit/Notice'
import { toast } from '../../kit/Toast'
import { closingTime } from './closing'

/** A tap this soon after the end has moved, here or on another device, was meant for the old end. */
const TIME_TO_NOTICE = 3 * SECOND

interface Props {
  session: Session
  look: 'primary' | 'secondary'
}

export function ExtendButton({ session, look }: Props): ReactElement {
  const extend = useExtendSession(session)
  const [noticedEnd, setNoticedEnd] = useState(session.closesAt)
  useEffect(() => {
    const timer = setTimeout(() => setNoticedEnd(session.closesAt), TIME_TO_NOTICE)
    return () => clearTimeout(timer)
  }, [session.closesAt])
  // Awaited, since a callback would be dropped along with the warning that holds this button.
  const press = (): Promise<void> =>
    extend.mutateAsync(noticedEnd).then(
      extended => toast(`Now closing at ${closingTime(extended)}`),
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
