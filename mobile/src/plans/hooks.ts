import type { UseQueryResult } from '@tanstack/react-query'
import { GRACE_PERIOD, PLAN_TERM, type SubscriptionStatus } from '@domain/subscription'
import { DAY, MINUTE } from '@domain/time'
import { http } from '@app/api/client'
import { declareQuery, useDeclared, type DeclaredQuery } from '@app/api/declare-query'
import { keyGroups } from '@app/api/keys'
import { useWrite, type Write } from '@app/api/write'
import { serverNow } from '@app/lib/clock'
import { fetchSubscription } from './api'
import { planKeys } from './keys'
import {
  createServerSubscriptions,
  type SubscribeOutcome,
  type SubscriptionPrompts,
  type SubscriptionService,
} from './service'

/** A plan decides which venues are shown and which may open. */
const AFFECTED = [planKeys.subscription, keyGroups.venues, keyGroups.nights]

export const serverSubscriptions = (prompts: SubscriptionPrompts): SubscriptionService =>
  createServerSubscriptions(http, prompts)

export const subscriptionQuery = (
  service?: SubscriptionService,
): DeclaredQuery<SubscriptionStatus> =>
  declareQuery({
    key: planKeys.subscription,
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
