import { DAY, type Instant } from './time'
import { counted } from './wording'

export type SubscriptionState = 'active' | 'grace' | 'expired'

export interface Subscription {
  hostId: string
  productId: string
  maxVenues: number
  expiresAt: Instant
  state: SubscriptionState
  originalTransactionId: string
}

/** A subscription, with what its screen needs beside it. */
export interface SubscriptionStatus extends Subscription {
  activeVenues: number
  /** False where the operator grants plans, and Subscribe is off. */
  selfService: boolean
}

export interface Plan {
  productId: string
  name: string
  maxVenues: number
}

export const PLANS: readonly Plan[] = [
  { productId: 'solo', name: 'Solo', maxVenues: 1 },
  { productId: 'circuit', name: 'Circuit', maxVenues: 5 },
  { productId: 'company', name: 'Company', maxVenues: 25 },
]

export const PLAN_TERM = 365 * DAY
export const GRACE_PERIOD = 7 * DAY
export const TRIAL = { productId: 'trial', maxVenues: 1, days: 30 } as const

export function subscriptionState(expiresAt: number, now: number): SubscriptionState {
  if (now < expiresAt) return 'active'
  return now < expiresAt + GRACE_PERIOD ? 'grace' : 'expired'
}

export const findPlan = (productId: string): Plan | undefined =>
  PLANS.find(plan => plan.productId === productId)

export const describeAllowance = (maxVenues: number): string => counted(maxVenues, 'active venue')

/** Why a plan is too small to take now, or null if it fits. */
export function whyPlanIsTooSmall(maxVenues: number, activeVenues: number): string | null {
  if (activeVenues <= maxVenues) return null
  const allowed = describeAllowance(maxVenues)
  return `This plan allows ${allowed}, and ${activeVenues} are active. Switch ${activeVenues - maxVenues} off first.`
}
