import Link2Off from 'lucide-react-native/icons/link-2-off'
import MicOff from 'lucide-react-native/icons/mic-off'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { describeKey } from '@domain/key-change'
import type { PartnerInvitation } from '@domain/partner'
import { useJoinAsGuest } from '@app/account/sign-in/hooks'
import { useAccount } from '@app/api/current-account'
import { isGone } from '@app/api/declare-query'
import { KeyBadge } from '@app/requests/KeyBadge'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { homeOf, type ScreenProps } from '@app/ui/routes'
import { useDeclineInvitation, useJoinAsPartner, usePartnerInvitation } from './hooks'

const TITLE = 'Sing together'

/** Becoming a guest puts every screen up afresh, and this one then finishes joining. */
let agreedTo: string | null = null

/** What a partner's link opens, with or without an account. */
export default function PartnerScreen({ route, navigation }: ScreenProps<'Partner'>): ReactElement {
  const { secret } = route.params
  const user = useAccount(account => account.user)
  const invitation = usePartnerInvitation(secret)
  const becomingGuest = useJoinAsGuest()
  const joining = useJoinAsPartner(secret)
  const declining = useDeclineInvitation(secret)

  function join(): void {
    if (user)
      return joining.mutate(undefined, { onSuccess: () => navigation.replace('MyRequests') })
    agreedTo = secret
    becomingGuest.mutate(invitation.data!.partnerName)
  }
  const finishJoining = useEffectEvent(() => {
    if (!user || agreedTo !== secret) return
    agreedTo = null
    join()
  })
  useEffect(() => finishJoining(), [])

  const leave = (
    <Button
      label={user ? 'See my requests' : 'Go to the start'}
      onPress={() => navigation.replace(user ? 'MyRequests' : homeOf(user))}
    />
  )
  if (declining.isSuccess) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={MicOff}
          title="You have declined"
          message="The singer has been told, and keeps their turn."
        >
          {leave}
        </EmptyState>
      </Screen>
    )
  }
  if (isGone(invitation.error) && !joining.isPending) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Link2Off}
          title="This link has been used, or has ended"
          message="If you joined with it, the song is in My Requests on that phone. If not, ask the singer for a new link."
        >
          {leave}
        </EmptyState>
      </Screen>
    )
  }
  const write = user ? joining : becomingGuest
  return (
    <Screen
      title={TITLE}
      subtitle={invitation.data?.venueName}
      footer={
        invitation.data && (
          <>
            <ErrorNotice error={declining.error} />
            <Submit
              label="Count me in"
              write={write}
              disabled={declining.isPending}
              onPress={join}
            />
            <Button
              label="Decline"
              look="quiet"
              writes
              busy={declining.isPending}
              onPress={() => declining.mutate()}
            />
          </>
        )
      }
    >
      <Loaded query={invitation} loadingLabel="Loading the invitation">
        {data => <Invitation {...data} />}
      </Loaded>
    </Screen>
  )
}

function Invitation({
  singerName,
  partnerName,
  title,
  artist,
  keyChange,
}: PartnerInvitation): ReactElement {
  return (
    <>
      <Column gap="xs">
        <Text kind="section" color="accentText">{`For ${partnerName}`}</Text>
        <Text kind="title" role="heading" aria-level={2}>
          {`${singerName} wants to sing with you`}
        </Text>
      </Column>
      <Card>
        <Row>
          <Artwork seed={title} />
          <Column gap="hair" grow>
            <Text kind="heading">{title}</Text>
            <Text kind="detail" color="dim">
              {artist}
            </Text>
          </Column>
          {keyChange !== 0 && <KeyBadge keyChange={keyChange} />}
        </Row>
        <Text kind="detail" color="dim">
          {describeKey(keyChange)}
        </Text>
      </Card>
      <Text color="dim">
        Join, and this phone follows the song up the queue and gets the call too. It uses none of
        your own requests.
      </Text>
    </>
  )
}
