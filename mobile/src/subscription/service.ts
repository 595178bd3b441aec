import type { SubscriptionStatus } from '@domain/subscription'

export type SubscribeOutcome = 'subscribed' | 'cancelled'

/** A call that fails rejects with a message fit to show, and leaves the status as it was. */
export interface SubscriptionService {
  getStatus(): Promise<SubscriptionStatus>
  subscribe(productId: string): Promise<SubscribeOutcome>
  /** Brings back what the account holds, such as a plan granted or taken elsewhere. */
  restore(): Promise<SubscriptionStatus>
  openManagement(): Promise<void>
}
