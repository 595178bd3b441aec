import type { ReactElement } from 'react'
import { NEWCOMER_PAUSE } from '@domain/moderation'
import { MINUTE } from '@domain/time'
import { useAccount } from '@app/api/current-account'
import { useNewcomerPause, usePauseNewcomers } from '@app/queue/moderation'
import { Section } from '@app/ui/kit/Card'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Loaded } from '@app/ui/kit/States'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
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
              <Notice message={`Only ${venue.hostName} can change these three.`} />
            )}
            <SavedQueueSwitches venue={venue} disabled={venue.hostId !== userId} />
            {venue.session?.state === 'open' && <NewcomerSwitch sessionId={venue.session.id} />}
          </>
        )}
      </Loaded>
    </Sheet>
  )
}

/** The inbox offers this only when it is crowded, and with Accept by itself it never is. */
function NewcomerSwitch({ sessionId }: { sessionId: string }): ReactElement {
  const paused = Boolean(useNewcomerPause(sessionId).data?.endsAt)
  const pausing = usePauseNewcomers(sessionId)
  return (
    <Section title="Just now">
      <SwitchRow
        label="Pause new singers"
        detail={`Stops a flood of requests for ${NEWCOMER_PAUSE / MINUTE} minutes.`}
        on={pausing.isPending ? pausing.variables : paused}
        onChange={on => pausing.mutate(on)}
        writes
      />
      <ErrorNotice error={pausing.error} />
    </Section>
  )
}
