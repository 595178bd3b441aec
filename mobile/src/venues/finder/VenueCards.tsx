import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import { memo, type ReactElement } from 'react'
import { todaysHours, type NearbyVenue } from '@domain/map/nearby'
import { venueStatus } from '@domain/venue-status'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button, IconButton } from '@app/ui/kit/Button'
import { TouchableCard } from '@app/ui/kit/Card'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { VenueStatusLine } from '@app/venues/VenueStatus'

interface Props {
  venue: NearbyVenue
  distance: string
  now: number
}

function Summary({
  venue,
  distance,
  now,
  children,
}: Props & { children: ReactElement }): ReactElement {
  const status = venueStatus(venue, now)
  return (
    <Row>
      <Artwork seed={venue.name} />
      <Column gap="xs" grow>
        <Text kind="heading" numberOfLines={2}>
          {venue.name}
        </Text>
        <Text kind="detail" color="dim">
          {distance} · {todaysHours(venue, now)}
        </Text>
        <VenueStatusLine status={status} />
      </Column>
      {children}
    </Row>
  )
}

/** A venue in the list. */
export const VenueRow = memo(function NearbyVenueRow({
  venue,
  distance,
  now,
}: Props): ReactElement {
  const navigation = useNavigation()
  const colors = useColors()
  return (
    <TouchableCard onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}>
      <Summary venue={venue} distance={distance} now={now}>
        <ChevronRight size={SIZE.icon} color={colors.dim} />
      </Summary>
    </TouchableCard>
  )
})

/** What a tap on a pin opens. */
export function PinCard({
  venue,
  distance,
  now,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const navigation = useNavigation()
  const params = { venueId: venue.id }
  return (
    <Column role="region" aria-label={venue.name} aria-live="polite">
      <Summary venue={venue} distance={distance} now={now}>
        <IconButton label="Close" icon={X} onPress={onClose} style={{ alignSelf: 'flex-start' }} />
      </Summary>
      <Row gap="sm" wrap>
        <Button
          label="Details"
          look="secondary"
          onPress={() => navigation.navigate('VenueDetail', params)}
          style={{ flexGrow: 1 }}
        />
        <Button
          label="Browse songbook"
          onPress={() => navigation.navigate('SongbookBrowser', params)}
          style={{ flexGrow: 2 }}
        />
      </Row>
    </Column>
  )
}
