import { randomUUID } from 'node:crypto'
import type { SelectQueryBuilder } from 'kysely'
import { TRIAL } from '@domain/subscription'
import { DAY } from '@domain/time'
import type { SubscriptionRow } from '../accounts/tables'
import type { Command } from '../context'
import type { Db } from '../db/store'
import type { Tables } from '../db/tables'
import { signedOut } from '../http/refusal'

export async function startTrial({ db, now }: Command, hostId: string): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({
      hostId,
      productId: TRIAL.productId,
      maxVenues: TRIAL.maxVenues,
      expiresAt: now + TRIAL.days * DAY,
      originalTransactionId: randomUUID(),
    })
    .execute()
}

const subscriptionOf = (
  db: Db,
  hostId: string,
): SelectQueryBuilder<Tables, 'subscriptions', SubscriptionRow> =>
  db.selectFrom('subscriptions').selectAll().where('hostId', '=', hostId)

/** It is gone only if the host's account was deleted while this call was on its way. */
export const readSubscription = (db: Db, hostId: string): Promise<SubscriptionRow> =>
  subscriptionOf(db, hostId).executeTakeFirstOrThrow(signedOut)

export const lockSubscription = (db: Db, hostId: string): Promise<SubscriptionRow> =>
  subscriptionOf(db, hostId).forUpdate().executeTakeFirstOrThrow(signedOut)

export async function countActiveVenues(db: Db, hostId: string): Promise<number> {
  const { count } = await db
    .selectFrom('venues')
    .select(db.fn.countAll().as('count'))
    .where('hostId', '=', hostId)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow()
  return Number(count)
}
