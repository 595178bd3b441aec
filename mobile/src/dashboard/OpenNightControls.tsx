import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import type { Session, Tonight } from '@domain/venue'
import { ClosingSoonNotice, ExtendButton } from '@app/night/Closing'
import { useCloseSession, useLastCall } from '@app/night/hooks'
import { closingQuestion, closingWarning } from '@app/night/wording'
import { RestoreOffer } from '@app/queue/RestoreOffer'
import { Button } from '@app/ui/kit/Button'
import { useChoose } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'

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
