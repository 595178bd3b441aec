import { format } from 'date-fns/format'
import {
  describeAllowance,
  findPlan,
  GRACE_PERIOD,
  type PlanOffer,
  type Subscription,
  type SubscriptionStatus,
} from '@domain/subscription'
import type { Venue } from '@domain/venue'
import { sentences } from '@app/lib/sentences'

export interface PlanStanding {
  label: string
  tone: 'success' | 'accent' | 'danger'
  expiry: string
  /** What the host must know or do; null while all is well. */
  warning: string | null
}

/** By this device's clock. A plan ends at a moment, which may well be before that day's show. */
const moment = (epochMs: number): string => format(epochMs, "d MMMM yyyy 'at' HH:mm")

export function graceWarning({ expiresAt }: SubscriptionStatus): string {
  const end = moment(Date.parse(expiresAt) + GRACE_PERIOD)
  return `Everything works until ${end}. After that your venues leave the map and requests cannot open.`
}

export const planName = (productId: string): string => findPlan(productId)?.name ?? 'Trial'

export function planStanding(status: SubscriptionStatus): PlanStanding {
  const { state, expiresAt } = status
  const expiry = Date.parse(expiresAt)
  if (state === 'active') {
    return {
      label: 'Active',
      tone: 'success',
      expiry: `Expires on ${moment(expiry)}`,
      warning: null,
    }
  }
  const expired = `Expired on ${moment(expiry)}`
  if (state === 'grace') {
    return { label: 'Grace period', tone: 'accent', expiry: expired, warning: graceWarning(status) }
  }
  const warning =
    'Your venues are off the map and requests cannot open. Nothing is deleted, and you can still edit it all.'
  return { label: 'Expired', tone: 'danger', expiry: expired, warning }
}

/** The present plan, else the smallest that holds the active venues. */
export const suggestedPlan = ({ productId, offers }: SubscriptionStatus): PlanOffer =>
  offers.find(offer => offer.productId === productId) ??
  offers.find(offer => offer.refusal === null) ??
  offers[offers.length - 1]

/** What subscribing would do, for the question before it. */
export function describeOffer(
  { maxVenues, expiresAt }: PlanOffer,
  held: SubscriptionStatus,
): string {
  const allowance = describeAllowance(maxVenues)
  return sentences(
    expiresAt === null
      ? `It allows ${allowance} for a year from today.`
      : `It allows ${allowance} until ${moment(Date.parse(expiresAt))}.`,
    maxVenues < held.maxVenues && `That is fewer than the ${held.maxVenues} that you have now.`,
    'Nothing is charged.',
  )
}

export const paymentNote = ({ selfService }: SubscriptionStatus): string =>
  selfService
    ? 'This app takes no payment. Subscribe gives you the plan for a year.'
    : 'This app takes no payment. Whoever runs this server grants plans: ask them, then tap Restore.'

/** Why one more venue cannot be switched on, or null when it can. */
export function whyNoRoom(
  venues: Pick<Venue, 'active'>[],
  subscription: Pick<Subscription, 'maxVenues'> | undefined,
): string | null {
  if (!subscription || venues.filter(venue => venue.active).length < subscription.maxVenues) {
    return null
  }
  const allowance = describeAllowance(subscription.maxVenues)
  return `Your plan allows ${allowance}. Switch another venue off, or choose a larger plan.`
}
