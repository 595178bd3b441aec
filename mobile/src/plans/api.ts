import type { SubscriptionStatus } from '@domain/subscription'
import type { Http } from '@app/api/http'

export const fetchSubscription = (http: Http): Promise<SubscriptionStatus> =>
  http.get('/subscription')

export const takePlan = (http: Http, productId: string): Promise<SubscriptionStatus> =>
  http.post('/subscription', { productId })
