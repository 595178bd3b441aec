export {
  deleteAbandonedGuests,
  deleteAccount,
  deleteExpiredSignIns,
  finishDeletions,
} from './deletion'
export { devicesOf } from './devices'
export { federatedRoutes } from './federated-routes'
export { guardRoutes, isStaff } from './guard'
export { issueResetCode, RESET_CODE_LIFETIME } from './passwords'
export { lockSubscription, planRoutes, readSubscription, setPlan } from './plans'
export { profileRoutes } from './profile-routes'
export { signInRoutes } from './sign-in-routes'
export type { UserRow } from './tables'
export { findCaller, hashTypedCode, newTypedCode, type Caller } from './tokens'
export { changeUser, lockUser, makeHost, signInMethodOf, toUser } from './users'
