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
import { pathTo, type Http } from '@app/api/http'

export const fetchSignInOptions = (http: Http): Promise<SignInOptions> => http.get('/auth/options')

export const fetchInvitation = (http: Http, venueId: string): Promise<VenuePreview> =>
  http.get(pathTo('/auth/invitations/:id', venueId))

type DeviceKey = string | null

/** `withCredentials` keeps a token out of a phone's cookie store. A page still has its own cookies. */
const fromDevice = (
  deviceKey?: DeviceKey,
): { headers: Record<string, string>; withCredentials: false } => ({
  headers: deviceKey ? { [DEVICE_KEY_HEADER]: deviceKey } : {},
  withCredentials: false,
})

/** An endpoint that signs in. */
export type SignInEndpoint<Input> = (
  http: Http,
  input: Input,
  deviceKey?: DeviceKey,
) => Promise<DeviceSignIn>

export const signUp: SignInEndpoint<SignUpInput> = (http, account, deviceKey) =>
  http.post('/auth/signup', account, fromDevice(deviceKey))

export const signIn: SignInEndpoint<Credentials> = (http, credentials, deviceKey) =>
  http.post('/auth/login', credentials, fromDevice(deviceKey))

export const joinAsGuest: SignInEndpoint<string> = (http, displayName, deviceKey) =>
  http.post('/auth/guest', { displayName }, fromDevice(deviceKey))

export const resetPassword: SignInEndpoint<PasswordReset> = (http, reset, deviceKey) =>
  http.post('/auth/reset', reset, fromDevice(deviceKey))

export const startFederated = (
  http: Http,
  returnTo: ReturnTarget,
  deviceKey?: DeviceKey,
): Promise<FederatedStart> =>
  http.post('/auth/federated/start', { returnTo }, fromDevice(deviceKey))

export const finishFederated: SignInEndpoint<FederatedInput> = (http, input, deviceKey) =>
  http.post('/auth/federated', input, fromDevice(deviceKey))

export const resumeGuest = async (http: Http, deviceKey: DeviceKey): Promise<DeviceSignIn | null> =>
  (await http.post('/auth/resume', undefined, fromDevice(deviceKey))).guest

export const renewDevice = (http: Http, deviceKey: DeviceKey): Promise<DeviceSignIn> =>
  http.post('/auth/device', undefined, fromDevice(deviceKey))

export const signOut = (http: Http): Promise<unknown> => http.post('/auth/logout')

export const fetchProfile = (http: Http): Promise<User> => http.get('/me')

export const changeProfile = (http: Http, change: ProfileChange): Promise<User> =>
  http.patch('/me', change)

export const changePassword = (http: Http, change: PasswordChange): Promise<User> =>
  http.post('/me/password', change)

export const addCredentials = (http: Http, credentials: Credentials): Promise<User> =>
  http.post('/me/credentials', credentials)

export const deleteAccount = (http: Http): Promise<unknown> => http.delete('/me')
