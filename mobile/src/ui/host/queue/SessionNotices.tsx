import { useNavigation } from '@react-navigation/native'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { counted } from '@domain/wording'
import { useRestoreQueue } from '../../../api/hooks/queue'
import { Button } from '../../kit/Button'
import { ErrorNotice, Notice } from '../../kit/Notice'
import { Row } from '../../kit/Stack'
import { ClosingSoonNotice } from '../dashboard/ClosingSoonNotice'

interface Props {
  session: Session
  restorable: number
  onRestored(): void
}

/** What the host must know of the night itself while working the queue. */
export function SessionNotices({ session, restorable, onRestored }: Props): ReactElement {
  const navigation = useNavigation()
  const restore = useRestoreQueue()
  const [declined, setDeclined] = useState(false)

  if (session.state !== 'open') {
    return (
      <Notice title="Requests are closed" message="You can open them again from the dashboard.">
        <Row>
          <Button
            label="Go to the dashboard"
            look="quiet"
            compact
            onPress={() => navigation.navigate('Dashboard', undefined, { pop: true })}
          />
        </Row>
      </Notice>
    )
  }
  return (
    <>
      <ClosingSoonNotice session={session} />
      {restorable > 0 && !declined && (
        <Notice
          tone="accent"
          icon={Undo}
          message={`Closing cancelled ${counted(restorable, 'request')}. Put the queue back as it was?`}
        >
          <Row gap="sm" wrap>
            <Button
              label="Restore the queue"
              look="secondary"
              compact
              writes
              busy={restore.isPending}
              onPress={() => restore.mutate(session.id, { onSuccess: onRestored })}
            />
            <Button label="No thanks" look="bare" compact onPress={() => setDeclined(true)} />
          </Row>
          <ErrorNotice error={restore.error} />
        </Notice>
      )}
    </>
  )
}
