import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { Session, Tonight } from '@domain/venue'
import { useCloseSession, useLastCall } from '../../../api/hooks/sessions'
import { Button } from '../../kit/Button'
import { useChoose } from '../../kit/Dialog'
import { ErrorNotice } from '../../kit/Notice'
import { Column, Row } from '../../kit/Stack'
import { SwitchRow } from '../../kit/SwitchRow'
import { RestoreOffer } from '../queue/RestoreOffer'
import { closingQuestion, closingWarning } from './closing'
import { ClosingSoonNotice } from './ClosingSoonNotice'
import { ExtendButton } from './ExtendButton'

const CLOSE = { label: 'Close now', value: 'close', look: 'danger' } as const
const LAST_CALL = { label: 'Last call instead', value: 'lastCall', look: 'primary' } as const

interface Props {
  session: Session
  tonight: Tonight
  look: 'primary' | 'secondary'
  now: number
}

export function OpenNightControls({ session, tonight, look, now }: Props): ReactElement {
  const navigation = useNavigation()
  const lastCall = useLastCall(session)
  const close = useCloseSession(session)
  const closingSoon = closingWarning(session, now) !== null

  const ask = useChoose(
    {
      title: 'Close requests?',
      message: closingQuestion(tonight, session),
      cancelLabel: 'Stay open',
    },
    session.lastCall ? [CLOSE] : [LAST_CALL, CLOSE],
  )

  async function askToClose(): Promise<void> {
    const choice = await ask()
    if (choice === 'close') close.mutate()
    if (choice === 'lastCall') lastCall.mutate(true)
  }

  return (
    <>
      <ClosingSoonNotice session={session} />
      {tonight.restorable > 0 && <RestoreOffer session={session} />}
      <Button
        label="Go to the queue"
        look={closingSoon ? 'secondary' : look}
        onPress={() => navigation.navigate('Queue', { venueId: session.venueId })}
      />
      <SwitchRow
        label="Last call"
        detail="Stops new requests. The queue goes on."
        on={session.lastCall}
        writes
        disabled={lastCall.isPending}
        onChange={lastCall.mutate}
      />
      <ErrorNotice error={close.error ?? lastCall.error} />
      <Row gap="sm" wrap style={{ alignItems: 'flex-start' }}>
        {!closingSoon && (
          <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
            <ExtendButton session={session} look="secondary" />
          </Column>
        )}
        <Button
          label="Close requests"
          look="danger"
          compact
          writes
          busy={close.isPending}
          onPress={askToClose}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </>
  )
}
