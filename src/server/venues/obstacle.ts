import Joi from 'joi'
import { subscriptionState } from '@domain/subscription'
import type { Obstacle } from '@domain/venue'
import type { VenueRow } from './tables'

export const obstacleReply = Joi.string()
  .valid('subscription_expired', 'venue_inactive')
  .allow(null)

/** What hides a venue and keeps its nights from opening, by hand or by the clock; else null. */
export function obstacleAt(
  { active, expiresAt }: Pick<VenueRow, 'active'> & { expiresAt: number },
  now: number,
): Obstacle | null {
  if (subscriptionState(expiresAt, now) === 'expired') return 'subscription_expired'
  return active ? null : 'venue_inactive'
}
