import type { ReactElement } from 'react'
import { create } from 'zustand'
import { onDemand } from '@app/ui/kit/on-demand'

const GiveWayOffer = onDemand(() => import('./GiveWayOffer'))

const useDeclinedId = create<string | null>(() => null)

export const offerToGiveWay = (requestId: string): void => useDeclinedId.setState(requestId, true)

const withdraw = (): void => useDeclinedId.setState(null, true)

/** The alert closes on an answer, so the offer that follows "Can't make it" stands apart from it. */
export function DeclinedCall(): ReactElement | null {
  const requestId = useDeclinedId()
  return requestId ? (
    <GiveWayOffer key={requestId} requestId={requestId} onClose={withdraw} />
  ) : null
}
