import type { UseQueryResult } from '@tanstack/react-query'
import type {
  Credentials,
  FederatedInput,
  Invitation,
  PasswordReset,
  SignIn,
  SignInOptions,
  SignUpInput,
} from '@domain/account'
import { MINUTE, SECOND } from '@domain/time'
import { openProviderPage, RETURN_TARGET } from '../../platform/provider-page'
import { accountStorage, startAccount, useAccount } from '../../state/account'
import { useInvitedVenueId } from '../../state/invitation'
import * as calls from '../calls/account'
import { http } from '../client'
import { declareQuery, useDeclared } from '../declare-query'
import { ApiError, type Http } from '../http'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'

// Someone who is signed out has no live connection, so these two ask.
const signInOptionsQuery = declareQuery({
  key: keys.signInOptions,
  fetch: () => calls.fetchSignInOptions(http),
  refresh: { everyMs: 10 * MINUTE },
  stored: true,
})

export const useSignInOptions = (): UseQueryResult<SignInOptions> => useDeclared(signInOptionsQuery)

export const useInvitation = (venueId: string): UseQueryResult<Invitation> =>
  useDeclared(
    declareQuery({
      key: keys.invitation(venueId),
      fetch: () => calls.fetchInvitation(http, venueId),
      refresh: { everyMs: 30 * SECOND },
      stored: true,
    }),
  )

function useEntry<Input>(
  call: (client: Http, input: Input) => Promise<SignIn>,
): Write<Input, void> {
  return useWrite(async input => {
    const { serverUrl } = useAccount.getState()
    await startAccount(await call(http, input), serverUrl)
  })
}

export const useSignUp = (): Write<SignUpInput, void> => useEntry(calls.signUp)
export const useSignIn = (): Write<Credentials, void> => useEntry(calls.signIn)
export const useJoinAsGuest = (): Write<string, void> => useEntry(calls.joinAsGuest)
export const useResetPassword = (): Write<PasswordReset, void> => useEntry(calls.resetPassword)

/** The page or the app can be closed while the user is at the provider, so this is stored. */
interface FlowInProgress {
  flowSecret: string
  venueId: string | null
}

// As account data, it is also forgotten on a move to another server.
const FLOW_KEY = 'sign-in-flow'

export const useStartFederated = (): Write<void, void> =>
  useWrite(async () => {
    const { url, flowSecret } = await calls.startFederated(http, RETURN_TARGET)
    const flow: FlowInProgress = { flowSecret, venueId: useInvitedVenueId.getState() }
    await accountStorage().setItem(FLOW_KEY, JSON.stringify(flow))
    await openProviderPage(url)
  })

export const useFinishFederated = (): Write<Omit<FederatedInput, 'flowSecret'>, void> =>
  useEntry(async (client, input) => {
    const stored = await accountStorage().getItem(FLOW_KEY)
    if (stored === null) {
      throw new ApiError(
        401,
        'flow_ended',
        'That sign-in began somewhere else. Please start again.',
      )
    }
    const { flowSecret, venueId } = JSON.parse(stored) as FlowInProgress
    useInvitedVenueId.setState(venueId)
    const signIn = await calls.finishFederated(client, { ...input, flowSecret })
    await accountStorage().removeItem(FLOW_KEY)
    return signIn
  })
