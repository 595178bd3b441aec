import { format } from 'date-fns/format'
import Share2 from 'lucide-react-native/icons/share-2'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { HELPER_CODE_DAYS, type Helper } from '@domain/helper'
import { helperLink } from '@domain/links'
import { useSharedAddress, WithSharedUrl } from '@app/connect/shared-address'
import { shareText } from '@app/platform/share-text'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import type { ScreenProps } from '@app/ui/routes'
import { useVenue } from '@app/venues/hooks'
import { useHelpers, useInviteHelper, useRevokeHelper, type NewInvitation } from './hooks'

const QR_SIZE = 168

const WHAT_HELPERS_DO =
  'A helper runs nights here from their own phone: the queue, calls, messages, opening and closing. They cannot change your venue, songbook or plan.'

export default function HelpersScreen({ route }: ScreenProps<'Helpers'>): ReactElement {
  const { venueId } = route.params
  const query = useHelpers(venueId)
  const invite = useInviteHelper(venueId)
  const [made, setMade] = useState<NewInvitation[]>([])
  const onSuccess = (invitation: NewInvitation): void => setMade(before => [...before, invitation])
  return (
    <Screen
      title="Helpers"
      subtitle={useVenue(venueId).data?.name}
      footer={
        query.data && (
          <Submit
            label="Invite a helper"
            icon={UserPlus}
            write={invite}
            onPress={() => invite.mutate(query.data, { onSuccess })}
          />
        )
      }
    >
      <Loaded query={query}>
        {helpers =>
          helpers.length === 0 ? (
            <EmptyState icon={UserPlus} title="Take a night off" message={WHAT_HELPERS_DO} />
          ) : (
            <>
              <Text color="dim">{WHAT_HELPERS_DO}</Text>
              {[...helpers].reverse().map(helper => (
                <HelperCard
                  key={helper.id}
                  venueId={venueId}
                  helper={helper}
                  made={made.find(({ id }) => id === helper.id)}
                />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}

interface CardProps {
  venueId: string
  helper: Helper
  /** Known only on the device that has just made it. */
  made: NewInvitation | undefined
}

function describeTerm(expiresAt: Helper['expiresAt'], forNight: boolean): string {
  if (forNight)
    return expiresAt
      ? 'A code for your phone, not yet scanned'
      : 'Your phone, until the night is over'
  return expiresAt ? `Works until ${format(expiresAt, 'd MMM')}` : 'Can run nights here'
}

function HelperCard({
  venueId,
  helper: { id, name, expiresAt, forNight },
  made,
}: CardProps): ReactElement {
  const revoke = useRevokeHelper(venueId, id)
  const confirmRevoking = useConfirm({
    ...(expiresAt
      ? { title: 'Revoke this invitation?', message: 'Its code and link stop working.' }
      : {
          title: `Revoke ${name} as a helper?`,
          message: 'They lose the queue at once. A night that is running goes on.',
        }),
    confirmLabel: 'Revoke',
    destructive: true,
  })
  return (
    <Card role="group" aria-label={name ?? 'Invitation'}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Column gap="hair" style={{ flexShrink: 1 }}>
          <Text kind="heading">{name ?? 'Invitation'}</Text>
          <Text kind="detail" color="dim">
            {describeTerm(expiresAt, forNight)}
          </Text>
        </Column>
        <Button
          label="Revoke"
          aria-label={expiresAt ? 'Revoke the invitation' : `Revoke ${name}`}
          look="danger"
          compact
          writes
          busy={revoke.isPending}
          onPress={async () => (await confirmRevoking()) && revoke.mutate()}
        />
      </Row>
      <ErrorNotice error={revoke.error} />
      {expiresAt && !forNight && <InvitationCode made={made} />}
    </Card>
  )
}

function InvitationCode({ made }: Pick<CardProps, 'made'>): ReactElement {
  if (made?.code) return <NewCode code={made.code} />
  return made ? (
    <Notice
      tone="danger"
      message="Its code did not reach this device. Revoke it, and invite again."
    />
  ) : (
    <Text kind="detail" color="dim">
      Its code is shown only once. If it is lost, revoke this and invite again.
    </Text>
  )
}

function NewCode({ code }: { code: string }): ReactElement {
  const address = useSharedAddress()
  const link = address?.url ? helperLink(address.url, code) : null
  const [error, setError] = useState<Error | null>(null)
  const share = (text: string): Promise<void> =>
    shareText(text).then(outcome => {
      if (outcome === 'copied') toast('Link copied')
    }, setError)
  return (
    <Column style={{ alignItems: 'center' }}>
      {link !== null && <QrCode text={link} label="QR code of the invitation" size={QR_SIZE} />}
      <Text kind="heading" centered selectable>
        {code}
      </Text>
      <Text kind="detail" color="dim" centered>
        They scan this, open the link, or type the code in Settings. It works once, within{' '}
        {HELPER_CODE_DAYS} days, and is not shown again.
      </Text>
      {link !== null && (
        <Button
          label="Share link"
          icon={Share2}
          look="secondary"
          compact
          onPress={() => share(link)}
        />
      )}
      <WithSharedUrl linkAt={url => helperLink(url, code)}>{() => null}</WithSharedUrl>
      <ErrorNotice error={error} />
    </Column>
  )
}
