import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { SubscriptionStatus } from '@domain/subscription'
import {
  createServerSubscriptions,
  type SubscriptionPrompts,
} from '../../subscription/server-service'
import type { SubscribeOutcome, SubscriptionService } from '../../subscription/service'
import { fetchSubscription } from '../calls/subscription'
import { http } from '../client'
import { keys } from '../keys'
import { useWrite, type Write } from './use-write'

/** A plan decides which venues are shown and which may open. */
const AFFECTED = [keys.subscription, keys.venues, keys.nights]

export const serverSubscriptions = (prompts: SubscriptionPrompts): SubscriptionService =>
  createServerSubscriptions(http, prompts)

export const useSubscription = (
  service?: SubscriptionService,
): UseQueryResult<SubscriptionStatus> =>
  useQuery({
    queryKey: keys.subscription,
    queryFn: () => service?.getStatus() ?? fetchSubscription(http),
  })

export const useSubscribe = (service: SubscriptionService): Write<string, SubscribeOutcome> =>
  useWrite(productId => service.subscribe(productId), AFFECTED)

export const useRestorePlan = (service: SubscriptionService): Write<void, SubscriptionStatus> =>
  useWrite(() => service.restore(), AFFECTED)
