import type { ReactElement } from 'react'
import { create } from 'zustand'
import { onDemand } from '@app/ui/kit/on-demand'

const StepBackOffer = onDemand(() => import('./StepBackOffer'))

const useDeclinedId = create<string | null>(() => null)

export const offerToStepBack = (requestId: string): void => useDeclinedId.setState(requestId, true)

const withdraw = (): void => useDeclinedId.setState(null, true)

/** The alert closes on an answer, so the offer that follows "Can't make it" stands apart from it. */
export function DeclinedCall(): ReactElement | null {
  const requestId = useDeclinedId()
  return requestId ? (
    <StepBackOffer key={requestId} requestId={requestId} onClose={withdraw} />
  ) : null
}
