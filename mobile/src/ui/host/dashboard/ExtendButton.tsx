import ClockPlus from 'lucide-react-native/icons/clock-plus'
import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { useExtendSession } from '../../../api/hooks/sessions'
import { Button } from '../../kit/Button'
import { ErrorNotice } from '../../kit/Notice'
import { toast } from '../../kit/Toast'
import { closingTime } from './closing'

interface Props {
  session: Session
  look: 'primary' | 'secondary'
}

export function ExtendButton({ session, look }: Props): ReactElement {
  const extend = useExtendSession(session.id)
  // Awaited, since a callback would be dropped along with the warning that holds this button.
  const press = (): Promise<void> =>
    extend.mutateAsync().then(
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
