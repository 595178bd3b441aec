import Smartphone from 'lucide-react-native/icons/smartphone'
import type { ReactElement } from 'react'
import { PHONE_CODE_MINUTES, type Helper } from '@domain/helper'
import { hostPhoneLink } from '@domain/links'
import { WithSharedUrl } from '@app/connect/shared-address'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { useHelpers, useInvitePhone, useRevokeHelper } from './hooks'

const QR_SIZE = 168

/** Puts the host's phone on the queue without their password crossing the Wi-Fi. */
export function HostPhoneCard({ venueId }: { venueId: string }): ReactElement {
  const colors = useColors()
  const invite = useInvitePhone(venueId)
  const phones = useHelpers(venueId).data?.filter(helper => helper.forNight) ?? []
  const joined = phones.filter(phone => phone.name !== null)
  const open = phones.find(phone => phone.name === null && phone.id === invite.data?.id)

  return (
    <Card role="group" aria-label="Your phone">
      <Row>
        <Smartphone size={SPACE.xl} color={colors.accentText} />
        <Column gap="hair" grow>
          <Text kind="heading">Your phone</Text>
          <Text kind="detail" color="dim">
            Run tonight's queue from it, with no password to type.
          </Text>
        </Column>
      </Row>
      {joined.map(phone => (
        <JoinedPhone key={phone.id} venueId={venueId} phone={phone} />
      ))}
      <ErrorNotice error={invite.error} />
      {open && invite.data ? (
        <PhoneCode venueId={venueId} {...invite.data} />
      ) : (
        <Button
          label={joined.length > 0 ? 'Add another phone' : 'Use my phone'}
          look="secondary"
          compact
          writes
          busy={invite.isPending}
          onPress={() => invite.mutate()}
        />
      )}
    </Card>
  )
}

function PhoneCode({ venueId, id, code }: Record<'venueId' | 'id' | 'code', string>): ReactElement {
  const revoke = useRevokeHelper(venueId, id)
  const linkAt = (url: string): string => hostPhoneLink(url, venueId, code)
  return (
    <Column style={{ alignItems: 'center' }}>
      <WithSharedUrl linkAt={linkAt}>
        {url => (
          <>
            <QrCode text={linkAt(url)} label="QR code for your phone" size={QR_SIZE} />
            <Text kind="detail" color="dim" centered>
              Scan this with your phone's camera. It works once, within {PHONE_CODE_MINUTES}{' '}
              minutes, for whoever scans it first.
            </Text>
          </>
        )}
      </WithSharedUrl>
      <ErrorNotice error={revoke.error} />
      <Button
        label="Cancel the code"
        look="quiet"
        compact
        writes
        busy={revoke.isPending}
        onPress={() => revoke.mutate()}
      />
    </Column>
  )
}

function JoinedPhone({ venueId, phone }: { venueId: string; phone: Helper }): ReactElement {
  const revoke = useRevokeHelper(venueId, phone.id)
  const confirmRevoking = useConfirm({
    title: 'Revoke this phone?',
    message: 'It loses the queue at once. A night that is running goes on.',
    confirmLabel: 'Revoke',
    destructive: true,
  })
  return (
    <>
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong">{phone.name}</Text>
          <Text kind="detail" color="success">
            Joined, until the night is over
          </Text>
        </Column>
        <Button
          label="Revoke"
          aria-label={`Revoke ${phone.name}`}
          look="danger"
          compact
          writes
          busy={revoke.isPending}
          onPress={async () => (await confirmRevoking()) && revoke.mutate()}
        />
      </Row>
      <ErrorNotice error={revoke.error} />
    </>
  )
}
