import {
  findPlan,
  GRACE_PERIOD,
  PLAN_TERM,
  planOffers,
  TRIAL,
  type SubscriptionState,
  type SubscriptionStatus,
} from '@domain/subscription'
import { DAY, toInstant } from '@domain/time'
import { pause } from '@app/lib/async'
import type { SubscriptionService } from './service'

export interface LocalSubscriptions extends SubscriptionService {
  setState(state: SubscriptionState): void
  /** Makes the next `subscribe` end as a user's cancel, or fail with this error. */
  interruptNext(interruption: 'cancelled' | Error): void
  readonly timesManaged: number
}

const EXPIRES_IN: Record<SubscriptionState, number> = {
  active: PLAN_TERM,
  grace: -DAY,
  expired: -GRACE_PERIOD - DAY,
}

const standing = (state: SubscriptionState): Pick<SubscriptionStatus, 'state' | 'expiresAt'> => ({
  state,
  expiresAt: toInstant(Date.now() + EXPIRES_IN[state]),
})

/** Keeps its state in memory and answers after a short delay. No server hears of it. */
export function createLocalSubscriptions(delayMs = 150): LocalSubscriptions {
  let interruption: 'cancelled' | Error | null = null
  let timesManaged = 0
  let status: Omit<SubscriptionStatus, 'offers'> = {
    hostId: 'local',
    originalTransactionId: 'local',
    productId: TRIAL.productId,
    maxVenues: TRIAL.maxVenues,
    activeVenues: 0,
    selfService: true,
    ...standing('active'),
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    await pause(delayMs)
    const held = { ...status, expiresAt: Date.parse(status.expiresAt) }
    return { ...status, offers: planOffers(held, status.activeVenues, Date.now()) }
  }

  return {
    getStatus,
    restore: getStatus,
    async subscribe(productId) {
      const interrupted = interruption
      interruption = null
      await pause(delayMs)
      if (interrupted === 'cancelled') return 'cancelled'
      if (interrupted) throw interrupted
      const plan = findPlan(productId)
      if (!plan) throw new Error('There is no such plan.')
      status = { ...status, productId, maxVenues: plan.maxVenues, ...standing('active') }
      return 'subscribed'
    },
    openManagement: () => pause(delayMs).then(() => void (timesManaged += 1)),
    setState: state => void (status = { ...status, ...standing(state) }),
    interruptNext: next => void (interruption = next),
    get timesManaged() {
      return timesManaged
    },
  }
}
