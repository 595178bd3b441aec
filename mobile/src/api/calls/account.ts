import type {
  Credentials,
  FederatedInput,
  FederatedStart,
  Invitation,
  PasswordChange,
  PasswordReset,
  ProfileChange,
  ReturnTarget,
  SignIn,
  SignInOptions,
  SignUpInput,
  User,
} from '@domain/account'
import type { Http } from '../http'

export const fetchSignInOptions = (http: Http): Promise<SignInOptions> => http.get('/auth/options')

export const fetchInvitation = (http: Http, venueId: string): Promise<Invitation> =>
  http.get(`/auth/invitations/${encodeURIComponent(venueId)}`)

export const signUp = (http: Http, account: SignUpInput): Promise<SignIn> =>
  http.post('/auth/signup', account)

export const signIn = (http: Http, credentials: Credentials): Promise<SignIn> =>
  http.post('/auth/login', credentials)

export const joinAsGuest = (http: Http, displayName: string): Promise<SignIn> =>
  http.post('/auth/guest', { displayName })

export const resetPassword = (http: Http, reset: PasswordReset): Promise<SignIn> =>
  http.post('/auth/reset', reset)

export const startFederated = (http: Http, returnTo: ReturnTarget): Promise<FederatedStart> =>
  http.post('/auth/federated/start', { returnTo })

export const finishFederated = (http: Http, input: FederatedInput): Promise<SignIn> =>
  http.post('/auth/federated', input)

export const signOut = (http: Http): Promise<unknown> => http.post('/auth/logout')

export const fetchProfile = (http: Http): Promise<User> => http.get('/me')

export const changeProfile = (http: Http, change: ProfileChange): Promise<User> =>
  http.patch('/me', change)

export const changePassword = (http: Http, change: PasswordChange): Promise<User> =>
  http.post('/me/password', change)

export const addCredentials = (http: Http, credentials: Credentials): Promise<User> =>
  http.post('/me/credentials', credentials)

export const deleteAccount = (http: Http): Promise<unknown> => http.delete('/me')
