import type { ReactElement } from 'react'
import { useTonight } from '../../../api/hooks/venues'
import { whatOpeningDoes } from '../dashboard/tonight'
import { NoRequests } from './NoRequests'

/** In place of the queue after a close, with what the Dashboard's Open requests would now do. */
export function ClosedNight({ venueId }: { venueId: string }): ReactElement {
  const tonight = useTonight(venueId).data
  const opening = tonight ? whatOpeningDoes(tonight) : ''
  return (
    <NoRequests
      title="Requests are closed"
      message={`${opening} Tonight's songs are under Finished.`.trim()}
    />
  )
}
