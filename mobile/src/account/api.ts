import {
  DEVICE_KEY_HEADER,
  type Credentials,
  type DeviceSignIn,
  type FederatedInput,
  type FederatedStart,
  type PasswordChange,
  type PasswordReset,
  type ProfileChange,
  type ReturnTarget,
  type SignInOptions,
  type SignUpInput,
  type User,
  type VenuePreview,
} from '@domain/account'
import type { Http } from '@app/api/http'

export const fetchSignInOptions = (http: Http): Promise<SignInOptions> => http.get('/auth/options')

export const fetchInvitation = (http: Http, venueId: string): Promise<VenuePreview> =>
  http.get(`/auth/invitations/${encodeURIComponent(venueId)}`)

type DeviceKey = string | null

async function postFromDevice<Reply>(
  http: Http,
  url: string,
  data: object,
  deviceKey?: DeviceKey,
): Promise<Reply> {
  const headers = deviceKey ? { [DEVICE_KEY_HEADER]: deviceKey } : {}
  // It keeps a token out of a phone's cookie store. A page still has its own server's cookies.
  const withCredentials = false
  return (await http.send<Reply>({ method: 'POST', url, data, headers, withCredentials })).data
}

/** A call that signs in. */
export type SignInRequest<Input> = (
  http: Http,
  input: Input,
  deviceKey?: DeviceKey,
) => Promise<DeviceSignIn>

export const signUp: SignInRequest<SignUpInput> = (http, account, deviceKey) =>
  postFromDevice(http, '/auth/signup', account, deviceKey)

export const signIn: SignInRequest<Credentials> = (http, credentials, deviceKey) =>
  postFromDevice(http, '/auth/login', credentials, deviceKey)

export const joinAsGuest: SignInRequest<string> = (http, displayName, deviceKey) =>
  postFromDevice(http, '/auth/guest', { displayName }, deviceKey)

export const resetPassword: SignInRequest<PasswordReset> = (http, reset, deviceKey) =>
  postFromDevice(http, '/auth/reset', reset, deviceKey)

export const startFederated = (
  http: Http,
  returnTo: ReturnTarget,
  deviceKey?: DeviceKey,
): Promise<FederatedStart> => postFromDevice(http, '/auth/federated/start', { returnTo }, deviceKey)

export const finishFederated: SignInRequest<FederatedInput> = (http, input, deviceKey) =>
  postFromDevice(http, '/auth/federated', input, deviceKey)

export const resumeGuest = async (http: Http, deviceKey: DeviceKey): Promise<DeviceSignIn | null> =>
  (await postFromDevice<{ guest: DeviceSignIn | null }>(http, '/auth/resume', {}, deviceKey)).guest

export const renewDevice = (http: Http, deviceKey: DeviceKey): Promise<DeviceSignIn> =>
  postFromDevice(http, '/auth/device', {}, deviceKey)

export const signOut = (http: Http): Promise<unknown> => http.post('/auth/logout')

export const fetchProfile = (http: Http): Promise<User> => http.get('/me')

export const changeProfile = (http: Http, change: ProfileChange): Promise<User> =>
  http.patch('/me', change)

export const changePassword = (http: Http, change: PasswordChange): Promise<User> =>
  http.post('/me/password', change)

export const addCredentials = (http: Http, credentials: Credentials): Promise<User> =>
  http.post('/me/credentials', credentials)

export const deleteAccount = (http: Http): Promise<unknown> => http.delete('/me')
