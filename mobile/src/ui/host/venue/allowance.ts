import { describeAllowance, type Subscription } from '@domain/subscription'
import type { Venue } from '@domain/venue'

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
