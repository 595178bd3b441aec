import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { SubscriptionStatus } from '@domain/subscription'
import { fetchSubscription } from '../calls/subscription'
import { http } from '../client'
import { keys } from '../keys'

export const useSubscription = (): UseQueryResult<SubscriptionStatus> =>
  useQuery({ queryKey: keys.subscription, queryFn: () => fetchSubscription(http) })
