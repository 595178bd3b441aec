import type { ReactElement } from 'react'
import { useAccount } from '@app/api/current-account'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Loaded } from '@app/ui/kit/States'
import { useVenue } from '@app/venues/hooks'
import { SavedQueueSwitches } from '@app/venues/manage/QueueSwitches'

interface Props {
  venueId: string
  onClose(): void
}

export function RotationSheet({ venueId, onClose }: Props): ReactElement {
  const query = useVenue(venueId)
  const userId = useAccount(account => account.user?.id)
  return (
    <Sheet title="Queue options" subtitle="For every night at this venue" onClose={onClose}>
      <Loaded query={query}>
        {venue => (
          <>
            {venue.hostId !== userId && (
              <Notice message={`Only ${venue.hostName} can change these.`} />
            )}
            <SavedQueueSwitches venue={venue} disabled={venue.hostId !== userId} />
          </>
        )}
      </Loaded>
    </Sheet>
  )
}
