import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactElement } from 'react'
import type { Venue } from '@domain/venue'
import { useAccount } from '@app/api/current-account'
import { useTonight } from '@app/night/hooks'
import { ActionTile } from '@app/ui/kit/ActionTile'
import { Artwork } from '@app/ui/kit/Artwork'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { useHelpedVenues, useStopHelping } from '@app/venues/helpers/hooks'
import { VenueTile } from '@app/venues/VenueTile'
import { TonightCard } from './TonightCard'

/** A helper's Dashboard. A host has their own as well. */
export default function HelpingScreen(): ReactElement {
  const isHost = useAccount(account => account.user?.role === 'host')
  return (
    <Screen title={isHost ? 'Helping' : 'Dashboard'}>
      <Loaded query={useHelpedVenues()}>
        {venues => venues.map(venue => <HelpedVenue key={venue.id} venue={venue} />)}
      </Loaded>
    </Screen>
  )
}

function HelpedVenue({ venue }: { venue: Venue }): ReactElement {
  const stop = useStopHelping(venue.id)
  const confirmStopping = useConfirm({
    title: `Stop helping at ${venue.name}?`,
    message: `To help again, you will need a new invitation from ${venue.hostName}.`,
    confirmLabel: 'Stop helping',
    destructive: true,
  })
  return (
    <Column gap="lg" role="group" aria-label={venue.name}>
      <Row>
        <Artwork seed={venue.name} />
        <Column gap="hair" grow>
          <Text kind="heading">{venue.name}</Text>
          <Text kind="detail" color="dim">
            You are helping {venue.hostName}
          </Text>
        </Column>
      </Row>
      <Loaded query={useTonight(venue.id)}>
        {tonight => <TonightCard venue={venue} tonight={tonight} look="primary" />}
      </Loaded>
      <ErrorNotice error={stop.error} />
      <Row gap="xs" wrap>
        <VenueTile opens="Queue" venueId={venue.id} />
        <VenueTile opens="Singers" venueId={venue.id} />
        <ActionTile
          label="Stop helping"
          icon={LogOut}
          ink="danger"
          writes
          disabled={stop.isPending}
          onPress={async () => (await confirmStopping()) && stop.mutate()}
        />
      </Row>
    </Column>
  )
}
