import type { ReactElement } from 'react'
import type { Session } from '@domain/venue'
import { useAccount } from '@app/api/current-account'
import { BreakButton } from '@app/night/Break'
import { useQueueActions } from '@app/queue/actions'
import { Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Loaded } from '@app/ui/kit/States'
import { SectionLabel } from '@app/ui/kit/Text'
import { useVenue } from '@app/venues/hooks'
import { SavedQueueSwitches } from '@app/venues/manage/QueueSwitches'

interface Props {
  session: Session
  onClose(): void
}

export function RotationSheet({ session, onClose }: Props): ReactElement {
  const { open } = useQueueActions()
  const query = useVenue(session.venueId)
  const userId = useAccount(account => account.user?.id)
  return (
    <Sheet title="Queue options" onClose={onClose}>
      {session.state === 'open' && <BreakButton onPress={() => open({ kind: 'break' })} />}
      <SectionLabel>For every night at this venue</SectionLabel>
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
