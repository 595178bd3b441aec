import type { UseQueryResult } from '@tanstack/react-query'
import { GRACE_PERIOD, PLAN_TERM, type SubscriptionStatus } from '@domain/subscription'
import { DAY, MINUTE } from '@domain/time'
import { serverNow } from '../../state/clock'
import {
  createServerSubscriptions,
  type SubscriptionPrompts,
} from '../../subscription/server-service'
import type { SubscribeOutcome, SubscriptionService } from '../../subscription/service'
import { fetchSubscription } from '../calls/subscription'
import { http } from '../client'
import { declareQuery, useDeclared, type DeclaredQuery } from '../declare-query'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'

/** A plan decides which venues are shown and which may open. */
const AFFECTED = [keys.subscription, keys.venues, keys.nights]

export const serverSubscriptions = (prompts: SubscriptionPrompts): SubscriptionService =>
  createServerSubscriptions(http, prompts)

export const subscriptionQuery = (
  service?: SubscriptionService,
): DeclaredQuery<SubscriptionStatus> =>
  declareQuery({
    key: keys.subscription,
    fetch: () => service?.getStatus() ?? fetchSubscription(http),
    refresh: {
      on: [{ type: 'plan' }, { type: 'venue' }],
      instants: ({ expiresAt }) => [expiresAt, Date.parse(expiresAt) + GRACE_PERIOD],
      everyMs: MINUTE,
    },
    stored: true,
  })

export const useSubscription = (
  service?: SubscriptionService,
): UseQueryResult<SubscriptionStatus> => useDeclared(subscriptionQuery(service))

export const useSubscribe = (service: SubscriptionService): Write<string, SubscribeOutcome> =>
  useWrite(
    productId => service.subscribe(productId),
    AFFECTED,
    async (productId): Promise<SubscribeOutcome | undefined> => {
      const held = await service.getStatus()
      const hasFullTerm = Date.parse(held.expiresAt) > serverNow() + PLAN_TERM - DAY
      return held.productId === productId && hasFullTerm ? 'subscribed' : undefined
    },
  )

export const useRestorePlan = (service: SubscriptionService): Write<void, SubscriptionStatus> =>
  useWrite(
    () => service.restore(),
    AFFECTED,
    () => service.restore(),
  )
