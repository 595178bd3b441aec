import type { UseQueryResult } from '@tanstack/react-query'
import type {
  Credentials,
  FederatedInput,
  VenuePreview,
  PasswordReset,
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
import { ApiError } from '../http'
import { keys } from '../keys'
import { readDeviceKey, withDeviceKey } from '../this-device'
import { unlessWrongPassword } from './account'
import { useWrite, type Write } from './use-write'

// Someone who is signed out has no live connection, so these two ask.
const signInOptionsQuery = declareQuery({
  key: keys.signInOptions,
  fetch: () => calls.fetchSignInOptions(http),
  refresh: { everyMs: 10 * MINUTE },
  stored: true,
})

export const useSignInOptions = (): UseQueryResult<SignInOptions> => useDeclared(signInOptionsQuery)

export const useInvitation = (venueId: string): UseQueryResult<VenuePreview> =>
  useDeclared(
    declareQuery({
      key: keys.invitation(venueId),
      fetch: () => calls.fetchInvitation(http, venueId),
      refresh: { everyMs: 30 * SECOND },
      stored: true,
    }),
  )

async function enter<Input>(call: calls.Entry<Input>, input: Input): Promise<null> {
  const { serverUrl } = useAccount.getState()
  await startAccount(await withDeviceKey(deviceKey => call(http, input, deviceKey)), serverUrl)
  return null
}

/** A sign-in whose reply is lost leaves nothing behind that the user could have. */
const neverArrived = async (): Promise<undefined> => undefined

/** Creating an account, or resetting its password, has gone through if the password now works. */
const enterWithNewPassword = ({ email, password }: Credentials): Promise<null | undefined> =>
  enter(calls.signIn, { email, password }).catch(unlessWrongPassword)

const useEntry = <Input>(
  call: calls.Entry<Input>,
  findResult: (input: Input) => Promise<null | undefined> = neverArrived,
): Write<Input, null> => useWrite(input => enter(call, input), [], findResult)

export const useSignUp = (): Write<SignUpInput, null> =>
  useEntry(calls.signUp, enterWithNewPassword)
export const useSignIn = (): Write<Credentials, null> => useEntry(calls.signIn)
export const useJoinAsGuest = (): Write<string, null> => useEntry(calls.joinAsGuest)
export const useResetPassword = (): Write<PasswordReset, null> =>
  useEntry(calls.resetPassword, enterWithNewPassword)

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
      const { url, flowSecret } = await calls.startFederated(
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
  useEntry(async (client, input, deviceKey) => {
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
    const signIn = await calls.finishFederated(client, { ...input, flowSecret }, deviceKey)
    await accountStorage().removeItem(FLOW_KEY)
    return signIn
  })
