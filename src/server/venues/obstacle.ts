import Joi from 'joi'
import { obstacleOf, subscriptionState } from '@domain/subscription'
import type { Obstacle } from '@domain/venue'
import type { VenueRow } from './tables'

export const obstacleReply = Joi.string()
  .valid('subscription_expired', 'venue_inactive')
  .allow(null)

export const obstacleAt = (
  { active, expiresAt }: Pick<VenueRow, 'active'> & { expiresAt: number },
  now: number,
): Obstacle | null => obstacleOf(active === 1, subscriptionState(expiresAt, now))
