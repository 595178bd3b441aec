import type { PlanOffer, SubscriptionStatus } from '@domain/subscription'
import type { Http } from '@app/api/http'
import { fetchSubscription, takePlan } from './api'

export type SubscribeOutcome = 'subscribed' | 'cancelled'

/** A method that fails rejects with a message fit to show, and leaves the status as it was. */
export interface SubscriptionService {
  getStatus(): Promise<SubscriptionStatus>
  subscribe(productId: string): Promise<SubscribeOutcome>
  /** Brings back what the account holds, such as a plan granted or taken elsewhere. */
  restore(): Promise<SubscriptionStatus>
  openManagement(): Promise<void>
}

/** What a store would show by itself. With no store, the screen supplies it. */
export interface SubscriptionPrompts {
  confirmPlan(offer: PlanOffer, held: SubscriptionStatus): Promise<boolean>
  showManagement(): Promise<void>
}

export function createServerSubscriptions(
  http: Http,
  prompts: SubscriptionPrompts,
): SubscriptionService {
  const getStatus: SubscriptionService['getStatus'] = () => fetchSubscription(http)
  return {
    getStatus,
    // The plan belongs to the account and not to a device, so there is no receipt to send.
    restore: getStatus,
    openManagement: prompts.showManagement,
    async subscribe(productId) {
      const held = await getStatus()
      const offer = held.offers.find(candidate => candidate.productId === productId)
      if (offer && !(await prompts.confirmPlan(offer, held))) return 'cancelled'
      await takePlan(http, productId)
      return 'subscribed'
    },
  }
}
