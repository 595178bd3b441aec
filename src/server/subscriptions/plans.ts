import { allowanceOf, PLAN_TERM, whyPlanIsTooSmall, type Plan } from '@domain/subscription'
import type { SubscriptionRow } from '../accounts/tables'
import type { Command } from '../context'
import { conflict } from '../http/refusal'
import { userTopic } from '../live/topics'
import { markHostVenuesDue } from '../sessions/due'
import { countActiveVenues, lockSubscription } from './subscriptions'

/** Without `expiresAt` it runs for a term from now, or as long as it already would have. */
export async function setPlan(
  { db, now, tell }: Command,
  hostId: string,
  { productId, maxVenues }: Pick<Plan, 'productId' | 'maxVenues'>,
  expiresAt?: number,
): Promise<SubscriptionRow> {
  // Saving a venue takes the same lock, so none becomes active after the count.
  const before = await lockSubscription(db, hostId)
  const tooSmall = whyPlanIsTooSmall(maxVenues, await countActiveVenues(db, hostId))
  if (tooSmall) throw conflict('plan_too_small', tooSmall)

  const change = {
    productId,
    maxVenues,
    expiresAt: expiresAt ?? Math.max(before.expiresAt, now + PLAN_TERM),
  }
  await db.updateTable('subscriptions').set(change).where('hostId', '=', hostId).execute()
  await markHostVenuesDue(db, hostId)
  tell(userTopic(hostId), { type: 'plan' })
  return { ...before, ...change }
}

/** Gives a host what `planOffers` promised. */
export async function subscribe(command: Command, hostId: string, plan: Plan): Promise<void> {
  const held = await lockSubscription(command.db, hostId)
  await setPlan(command, hostId, { ...plan, maxVenues: allowanceOf(plan, held, command.now) })
}
