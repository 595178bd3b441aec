import { randomUUID } from 'node:crypto'
import Joi from 'joi'
import type { SelectQueryBuilder } from 'kysely'
import {
  allowanceOf,
  findPlan,
  PLAN_TERM,
  planOffers,
  PLANS,
  subscriptionState,
  TRIAL,
  whyPlanIsTooSmall,
  type Plan,
  type PlanOffer,
  type SubscriptionStatus,
} from '@domain/subscription'
import { DAY, toInstant } from '@domain/time'
import type { Command, Context } from '../db/context'
import type { Db, Tables } from '../db/store'
import { instant, replySchema } from '../http/api'
import { conflict, forbidden, signedOut } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { userTopic } from '../live/topics'
import type { SubscriptionRow } from './tables'

declare module '../db/context' {
  interface Hooks {
    countActiveVenues(db: Db, accountId: string): Promise<number>
    planChanged(command: Command, accountId: string): Promise<void>
  }
}

export async function startTrial({ db, now }: Command, accountId: string): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({
      hostId: accountId,
      productId: TRIAL.productId,
      maxVenues: TRIAL.maxVenues,
      expiresAt: now + TRIAL.days * DAY,
      originalTransactionId: randomUUID(),
    })
    .execute()
}

const subscriptionOf = (
  db: Db,
  accountId: string,
): SelectQueryBuilder<Tables, 'subscriptions', SubscriptionRow> =>
  db.selectFrom('subscriptions').selectAll().where('hostId', '=', accountId)

/** It is gone only if the host's account was deleted while this call was on its way. */
export const readSubscription = (db: Db, accountId: string): Promise<SubscriptionRow> =>
  subscriptionOf(db, accountId).executeTakeFirstOrThrow(signedOut)

export const lockSubscription = (db: Db, accountId: string): Promise<SubscriptionRow> =>
  subscriptionOf(db, accountId).forUpdate().executeTakeFirstOrThrow(signedOut)

/** Without `expiresAt` it runs for a term from now, or as long as it already would have. */
export async function setPlan(
  command: Command,
  accountId: string,
  { productId, maxVenues }: Pick<Plan, 'productId' | 'maxVenues'>,
  expiresAt?: number,
): Promise<SubscriptionRow> {
  const { db, now, tell, hooks } = command
  // Saving a venue takes the same lock, so none becomes active after the count.
  const before = await lockSubscription(db, accountId)
  const tooSmall = whyPlanIsTooSmall(maxVenues, await hooks.countActiveVenues(db, accountId))
  if (tooSmall) throw conflict('plan_too_small', tooSmall)

  const change = {
    productId,
    maxVenues,
    expiresAt: expiresAt ?? Math.max(before.expiresAt, now + PLAN_TERM),
  }
  await db.updateTable('subscriptions').set(change).where('hostId', '=', accountId).execute()
  await hooks.planChanged(command, accountId)
  tell(userTopic(accountId), { type: 'plan' })
  return { ...before, ...change }
}

/** Gives a host what `planOffers` promised. */
export async function subscribe(command: Command, accountId: string, plan: Plan): Promise<void> {
  const current = await lockSubscription(command.db, accountId)
  await setPlan(command, accountId, { ...plan, maxVenues: allowanceOf(plan, current, command.now) })
}

const offerReply = replySchema<PlanOffer>({
  productId: Joi.string(),
  name: Joi.string(),
  maxVenues: Joi.number().integer(),
  expiresAt: instant.allow(null),
  refusal: Joi.string().allow(null),
})

const statusReply = replySchema<SubscriptionStatus>({
  hostId: Joi.string(),
  productId: Joi.string(),
  maxVenues: Joi.number().integer(),
  expiresAt: instant,
  state: Joi.string().valid('active', 'grace', 'expired'),
  originalTransactionId: Joi.string(),
  activeVenues: Joi.number().integer(),
  selfService: Joi.boolean(),
  offers: Joi.array().items(offerReply.optional()),
})

const planChoice = Joi.object<{ productId: string }, true>({
  productId: Joi.string()
    .valid(...PLANS.map(plan => plan.productId))
    .required()
    .label('Plan'),
})

async function statusOf(context: Context, accountId: string): Promise<SubscriptionStatus> {
  const row = await readSubscription(context.db, accountId)
  const activeVenues = await context.hooks.countActiveVenues(context.db, accountId)
  return {
    ...row,
    expiresAt: toInstant(row.expiresAt),
    state: subscriptionState(row.expiresAt, context.now()),
    activeVenues,
    offers: planOffers(row, activeVenues, context.now()),
    selfService: context.settings.selfServicePlans,
  }
}

export const planRoutes = defineRoutes(context => ({
  'GET /subscription': {
    summary: "The host's plan",
    access: 'host',
    reply: statusReply,
    handle: ({ caller }) => statusOf(context, caller.id),
  },
  'POST /subscription': {
    summary: 'Take a plan',
    access: 'host',
    body: planChoice,
    reply: statusReply,
    async handle({ caller, body }) {
      if (!context.settings.selfServicePlans) {
        throw forbidden('Whoever runs this server grants plans. Please ask them.', 'plans_granted')
      }
      await context.command(command => subscribe(command, caller.id, findPlan(body.productId)!))
      return statusOf(context, caller.id)
    },
  },
}))
