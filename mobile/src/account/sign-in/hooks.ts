import type { UseQueryResult } from '@tanstack/react-query'
import { create } from 'zustand'
import type {
  Credentials,
  FederatedInput,
  PasswordReset,
  SignInOptions,
  SignUpInput,
  VenuePreview,
} from '@domain/account'
import { MINUTE, SECOND } from '@domain/time'
import * as api from '@app/account/api'
import { unlessWrongPassword } from '@app/account/hooks'
import { accountKeys } from '@app/account/keys'
import { readDeviceKey, settleDevice, withDeviceKey } from '@app/account/this-device'
import { http } from '@app/api/client'
import { accountStorage, startAccount, useAccount } from '@app/api/current-account'
import { declareQuery, useDeclared } from '@app/api/declare-query'
import { ApiError } from '@app/api/http'
import { useWrite, type Write } from '@app/api/write'
import { openProviderPage, RETURN_TARGET } from '@app/platform/provider-page'

/** The venue whose link a signed-out person followed. Signing in, by any way, leads there. */
export const useInvitedVenueId = create<string | null>(() => null)

// Someone who is signed out has no live connection, so these two ask.
const signInOptionsQuery = declareQuery({
  key: accountKeys.signInOptions,
  fetch: () => api.fetchSignInOptions(http),
  refresh: { everyMs: 10 * MINUTE },
  stored: true,
})

export const useSignInOptions = (): UseQueryResult<SignInOptions> => useDeclared(signInOptionsQuery)

export const useInvitation = (venueId: string): UseQueryResult<VenuePreview> =>
  useDeclared(
    declareQuery({
      key: accountKeys.invitation(venueId),
      fetch: () => api.fetchInvitation(http, venueId),
      refresh: { everyMs: 30 * SECOND },
      stored: true,
    }),
  )

async function signInWith<Input>(send: api.SignInEndpoint<Input>, input: Input): Promise<null> {
  const { serverUrl } = useAccount.getState()
  await startAccount(await withDeviceKey(deviceKey => send(http, input, deviceKey)), serverUrl)
  return null
}

/** A sign-in whose reply is lost leaves nothing behind that the user could have. */
const neverArrived = async (): Promise<undefined> => undefined

/** Creating an account, or resetting its password, has gone through if the password now works. */
const signInWithNewPassword = ({ email, password }: Credentials): Promise<null | undefined> =>
  signInWith(api.signIn, { email, password }).catch(unlessWrongPassword)

const useSignInWith = <Input>(
  send: api.SignInEndpoint<Input>,
  findResult: (input: Input) => Promise<null | undefined> = neverArrived,
): Write<Input, null> => useWrite(input => signInWith(send, input), [], findResult)

export const useSignUp = (): Write<SignUpInput, null> =>
  useSignInWith(api.signUp, signInWithNewPassword)
export const useSignIn = (): Write<Credentials, null> => useSignInWith(api.signIn)

/** A new guest would take the cookie of one who is still on their way back, and lose them for good. */
export const useJoinAsGuest = (): Write<string, null> =>
  useWrite(
    async name => {
      await settleDevice()
      return useAccount.getState().token ? null : signInWith(api.joinAsGuest, name)
    },
    [],
    neverArrived,
  )

export const useResetPassword = (): Write<PasswordReset, null> =>
  useSignInWith(api.resetPassword, signInWithNewPassword)

/** The page or the app can be closed while the user is at the provider, so this is stored. */
interface FlowInProgress {
  flowSecret: string
  venueId: string | null
}

// As account data, it is also forgotten on a move to another server.
const FLOW_KEY = 'sign-in-flow'

export const useStartFederated = (): Write<void, void> =>
  useWrite(
    async () => {
      const { url, flowSecret } = await api.startFederated(
        http,
        RETURN_TARGET,
        await readDeviceKey(),
      )
      const flow: FlowInProgress = { flowSecret, venueId: useInvitedVenueId.getState() }
      await accountStorage().setItem(FLOW_KEY, JSON.stringify(flow))
      await openProviderPage(url)
    },
    [],
    neverArrived,
  )

export const useFinishFederated = (): Write<Omit<FederatedInput, 'flowSecret'>, null> =>
  useSignInWith(async (client, input, deviceKey) => {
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
    const signIn = await api.finishFederated(client, { ...input, flowSecret }, deviceKey)
    await accountStorage().removeItem(FLOW_KEY)
    return signIn
  })
