import { format } from 'date-fns/format'
import {
  findPlan,
  GRACE_PERIOD,
  PLANS,
  type Plan,
  type SubscriptionStatus,
} from '@domain/subscription'

export interface PlanStanding {
  label: string
  tone: 'success' | 'accent' | 'danger'
  expiry: string
  /** What the host must know or do; null while all is well. */
  warning: string | null
}

const day = (epochMs: number): string => format(epochMs, 'd MMMM yyyy')

export const planName = (productId: string): string => findPlan(productId)?.name ?? 'Trial'

export function planStanding({ state, expiresAt }: SubscriptionStatus): PlanStanding {
  const expiry = Date.parse(expiresAt)
  if (state === 'active') {
    return { label: 'Active', tone: 'success', expiry: `Expires on ${day(expiry)}`, warning: null }
  }
  const expired = `Expired on ${day(expiry)}`
  if (state === 'grace') {
    const warning = `Everything works until ${day(expiry + GRACE_PERIOD)}. After that your venues leave the map and requests cannot open.`
    return { label: 'Grace period', tone: 'accent', expiry: expired, warning }
  }
  const warning =
    'Your venues are off the map and requests cannot open. Nothing is deleted, and you can still edit it all.'
  return { label: 'Expired', tone: 'danger', expiry: expired, warning }
}

/** The present plan, else the smallest that holds the active venues. */
export const suggestedPlan = ({ productId, activeVenues }: SubscriptionStatus): Plan =>
  findPlan(productId) ??
  PLANS.find(plan => plan.maxVenues >= activeVenues) ??
  PLANS[PLANS.length - 1]

export const paymentNote = ({ selfService }: SubscriptionStatus): string =>
  selfService
    ? 'This app takes no payment. Subscribe gives you the plan for a year.'
    : 'This app takes no payment. Whoever runs this server grants plans: ask them, then tap Restore.'
