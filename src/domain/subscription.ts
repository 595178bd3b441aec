import { DAY, type Instant } from './time'

export type SubscriptionState = 'active' | 'grace' | 'expired'

export interface Subscription {
  hostId: string
  productId: string
  maxVenues: number
  expiresAt: Instant
  state: SubscriptionState
  originalTransactionId: string
}

export const GRACE_PERIOD = 7 * DAY
export const TRIAL = { productId: 'trial', maxVenues: 1, days: 30 } as const

export function subscriptionState(expiresAt: number, now: number): SubscriptionState {
  if (now < expiresAt) return 'active'
  return now < expiresAt + GRACE_PERIOD ? 'grace' : 'expired'
}
