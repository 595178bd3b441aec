import Joi from 'joi'
import {
  findPlan,
  planOffers,
  PLANS,
  subscriptionState,
  type PlanOffer,
  type SubscriptionStatus,
} from '@domain/subscription'
import { toInstant } from '@domain/time'
import type { Context } from '../context'
import { HOSTS, instant, replySchema, type Api } from '../http/api'
import { forbidden } from '../http/refusal'
import { subscribe } from './plans'
import { countActiveVenues, readSubscription } from './subscriptions'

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

export function subscriptionRoutes(api: Api, context: Context): void {
  async function statusOf(hostId: string): Promise<SubscriptionStatus> {
    const row = await readSubscription(context.db, hostId)
    const activeVenues = await countActiveVenues(context.db, hostId)
    return {
      ...row,
      expiresAt: toInstant(row.expiresAt),
      state: subscriptionState(row.expiresAt, context.now()),
      activeVenues,
      offers: planOffers(row, activeVenues, context.now()),
      selfService: context.settings.selfServicePlans,
    }
  }

  api.get(
    '/subscription',
    { config: HOSTS, schema: { summary: "The host's plan", response: { 200: statusReply } } },
    ({ caller }) => statusOf(caller.id),
  )

  api.post(
    '/subscription',
    {
      config: HOSTS,
      schema: { summary: 'Take a plan', body: planChoice, response: { 200: statusReply } },
    },
    async ({ caller, body }) => {
      if (!context.settings.selfServicePlans) {
        throw forbidden('Whoever runs this server grants plans. Please ask them.', 'plans_granted')
      }
      await context.command(command => subscribe(command, caller.id, findPlan(body.productId)!))
      return statusOf(caller.id)
    },
  )
}
