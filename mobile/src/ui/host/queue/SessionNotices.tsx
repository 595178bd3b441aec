import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { Button } from '../../kit/Button'
import { Notice } from '../../kit/Notice'
import { Row } from '../../kit/Stack'
import { ClosingSoonNotice } from '../dashboard/ClosingSoonNotice'
import { RestoreOffer } from '../dashboard/OpenNightControls'

interface Props {
  session: Session
  restorable: number
}

/** What the host must know of the night itself while working the queue. */
export function SessionNotices({ session, restorable }: Props): ReactElement {
  const navigation = useNavigation()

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
      {restorable > 0 && <RestoreOffer session={session} count={restorable} />}
    </>
  )
}
