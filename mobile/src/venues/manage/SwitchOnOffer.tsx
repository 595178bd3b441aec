import { useState, type ReactElement } from 'react'
import { describeAllowance } from '@domain/subscription'
import type { Venue } from '@domain/venue'
import { useSubscription } from '@app/plans/hooks'
import { whyNoRoom } from '@app/plans/wording'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useMyVenues } from '@app/venues/hooks'
import { useChangeVenue } from './hooks'

/** Opens when the plan grows, if a venue that is switched off now fits. */
export function SwitchOnOffer(): ReactElement | null {
  const venues = useMyVenues().data ?? []
  const subscription = useSubscription().data
  const allowed = subscription?.maxVenues
  const [seen, setSeen] = useState({ allowed, grew: false })
  const off = whyNoRoom(venues, subscription) === null ? venues.filter(({ active }) => !active) : []
  if (allowed === undefined) return null
  if (allowed !== seen.allowed) {
    setSeen({ allowed, grew: allowed > (seen.allowed ?? allowed) && off.length > 0 })
  }
  if (!seen.grew || off.length === 0) return null

  const close = (): void => setSeen({ allowed, grew: false })
  return (
    <Sheet title="Switch a venue on?" onClose={close}>
      <Text color="dim">
        Your plan now allows {describeAllowance(allowed)}. Requests cannot open at a venue that is
        switched off.
      </Text>
      {off.map(venue => (
        <OffVenue key={venue.id} venue={venue} />
      ))}
      <Button label="Not now" look="bare" onPress={close} />
    </Sheet>
  )
}

function OffVenue({ venue }: { venue: Venue }): ReactElement {
  const change = useChangeVenue(venue.id)
  // This row is gone by the time it succeeds, so `onSuccess` would never run.
  const switchOn = (): Promise<void> =>
    change.mutateAsync({ active: true }).then(
      ({ name, active }) =>
        toast(active ? `${name} is switched on` : 'Your plan has no room for it'),
      () => undefined,
    )
  return (
    <>
      <Row>
        <Artwork seed={venue.name} />
        <Text kind="heading" style={{ flex: 1 }}>
          {venue.name}
        </Text>
        <Button
          label="Switch on"
          aria-label={`Switch on ${venue.name}`}
          compact
          writes
          busy={change.isPending}
          onPress={switchOn}
        />
      </Row>
      <ErrorNotice error={change.error} />
    </>
  )
}
