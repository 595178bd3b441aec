import Smartphone from 'lucide-react-native/icons/smartphone'
import { useEffect, type ReactElement } from 'react'
import { PHONE_CODE_MINUTES } from '@domain/helper'
import { useAccount } from '@app/api/current-account'
import { isGone } from '@app/api/declare-query'
import { Button } from '@app/ui/kit/Button'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, LoadingState } from '@app/ui/kit/States'
import { homeOf, type ScreenProps } from '@app/ui/routes'
import { useAcceptInvitation, useJoinAsPhone } from './hooks'

/** Spends its code as it opens: this link is only ever scanned, so no chat app previews it. */
export default function HostPhoneScreen({
  route,
  navigation,
}: ScreenProps<'HostPhone'>): ReactElement {
  const { venueId, code } = route.params
  const isSignedIn = useAccount(account => account.user !== null)
  const join = useJoinAsPhone()
  const accept = useAcceptInvitation()
  // Joining opens this screen again, signed in, which tries the code again in case that call failed.
  const { mutate, error, isPending } = isSignedIn ? accept : join
  useEffect(() => mutate(code), [mutate, code])

  const helpsHere = useAccount(account => account.user?.helpsAt?.includes(venueId) ?? false)
  const isIn = helpsHere || error?.code === 'already_runs_nights'
  useEffect(() => {
    if (!isIn) return
    navigation.reset({
      routes: [
        { name: homeOf(useAccount.getState().user) },
        ...(helpsHere ? [{ name: 'Helping' as const }] : []),
        { name: 'Queue', params: { venueId } },
      ],
    })
  }, [isIn, helpsHere, navigation, venueId])

  return (
    <Screen title="Your phone">
      {!error || isPending || isIn ? (
        <LoadingState label="Opening the queue" />
      ) : isGone(error) ? (
        <EmptyState
          icon={Smartphone}
          title="That code no longer works"
          message={`A code works once, within ${PHONE_CODE_MINUTES} minutes. On your laptop’s Dashboard, make a new one under Your phone. If a phone that is not yours is listed there, revoke it.`}
        />
      ) : (
        <EmptyState icon={Smartphone} title="This phone has not joined" message={error.message}>
          <Button label="Try again" look="secondary" onPress={() => mutate(code)} />
        </EmptyState>
      )}
    </Screen>
  )
}
