import QrCode from 'lucide-react-native/icons/qr-code'
import type { ReactElement } from 'react'
import type { Partner } from '@domain/partner'
import type { SongRequest } from '@domain/request'
import { useAnswerCall } from '@app/alerts/hooks'
import { Button } from '@app/ui/kit/Button'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { describePartner } from './wording'

/** On the singer's card. */
export function PartnerStatus(props: { partner: Partner; onInvite(): void }): ReactElement {
  const { name, answer } = props.partner
  const hasDeclined = answer === 'declined'
  return (
    <>
      {answer && (
        <Text kind="detail" color={hasDeclined ? 'accentText' : 'dim'} aria-live="polite">
          {describePartner(props.partner)}
        </Text>
      )}
      {(!answer || hasDeclined) && (
        <Button
          label={hasDeclined ? `Invite ${name} again` : `Invite ${name} to get the call`}
          icon={QrCode}
          look="secondary"
          compact
          writes
          onPress={props.onInvite}
        />
      )}
    </>
  )
}

/** On the partner's card, until the call brings answers of its own. */
export function DeclineButton({ request }: { request: SongRequest }): ReactElement {
  const answering = useAnswerCall(request.id)
  const ask = useConfirm({
    title: `Drop out of ${request.songSnapshot.title}?`,
    message: `${request.singerName} keeps the turn, and is told.`,
    confirmLabel: 'Drop out',
    cancelLabel: 'Stay in',
    destructive: true,
  })
  async function decline(): Promise<void> {
    if (!(await ask())) return
    // The card goes with the answer, and would take a callback with it.
    await answering.mutateAsync('declined').then(
      () => toast(`${request.singerName} has been told`),
      () => undefined,
    )
  }
  return (
    <>
      <ErrorNotice error={answering.error} />
      <Button
        label="Decline"
        look="danger"
        compact
        writes
        busy={answering.isPending}
        onPress={decline}
      />
    </>
  )
}
