import { DAY, toInstant, type Instant } from './time'
import type { Obstacle } from './venue'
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
  offers: PlanOffer[]
}

export interface Plan {
  productId: string
  name: string
  maxVenues: number
}

/** What subscribing to a plan at this moment would give. */
export interface PlanOffer extends Plan {
  /** Null for a term from the moment of subscribing. */
  expiresAt: Instant | null
  /** Why it would be refused, or null. */
  refusal: string | null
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

/** What hides a venue and keeps its nights from opening, by hand or by the clock; else null. */
export function obstacleOf(active: boolean, plan: SubscriptionState | undefined): Obstacle | null {
  if (plan === 'expired') return 'subscription_expired'
  return active ? null : 'venue_inactive'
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

type CurrentPlan = Pick<Plan, 'productId' | 'maxVenues'> & { expiresAt: number }

/** Renewing a plan before it has lapsed keeps any further venues that were granted with it. */
export function allowanceOf(plan: Plan, current: CurrentPlan, now: number): number {
  const isRenewal =
    current.productId === plan.productId && subscriptionState(current.expiresAt, now) !== 'expired'
  return isRenewal ? Math.max(plan.maxVenues, current.maxVenues) : plan.maxVenues
}

export const planOffers = (current: CurrentPlan, activeVenues: number, now: number): PlanOffer[] =>
  PLANS.map(plan => {
    const maxVenues = allowanceOf(plan, current, now)
    return {
      ...plan,
      maxVenues,
      expiresAt: current.expiresAt > now + PLAN_TERM ? toInstant(current.expiresAt) : null,
      refusal: whyPlanIsTooSmall(maxVenues, activeVenues),
    }
  })
