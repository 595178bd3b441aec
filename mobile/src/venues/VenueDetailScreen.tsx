import BookOpen from 'lucide-react-native/icons/book-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState, type ReactElement } from 'react'
import { venueLink } from '@domain/links'
import { SECOND } from '@domain/time'
import type { Venue } from '@domain/venue'
import { venueStatus } from '@domain/venue-status'
import { HouseRules } from '@app/account/house-rules'
import { useAccount } from '@app/api/current-account'
import { WithSharedUrl } from '@app/connect/shared-address'
import { useNow } from '@app/lib/clock'
import { shareText } from '@app/platform/share-text'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import type { ScreenProps } from '@app/ui/routes'
import { useVenue } from './hooks'
import { HoursCard } from './HoursCard'
import { VenueGone, VenueStatusLine } from './VenueStatus'
import { linkProblemOf } from './visibility'

const ARTWORK_SIZE = 64
const QR_SIZE = 168

export default function VenueDetailScreen({
  route,
  navigation,
}: ScreenProps<'VenueDetail'>): ReactElement {
  const { venueId } = route.params
  const query = useVenue(venueId)
  const userId = useAccount(account => account.user?.id)
  const venue = query.data
  return (
    <Screen
      title={venue?.name ?? 'Venue'}
      actions={
        venue?.hostId === userId && (
          <IconButton
            label="Edit venue"
            icon={Pencil}
            look="bare"
            onPress={() => navigation.navigate('VenueForm', { venueId })}
          />
        )
      }
      footer={
        venue && (
          <Button
            label="Browse songbook"
            icon={BookOpen}
            onPress={() => navigation.navigate('SongbookBrowser', { venueId })}
          />
        )
      }
    >
      <Loaded query={query} gone={<VenueGone />}>
        {loaded => (
          <>
            <Summary venue={loaded} />
            <HouseRules rules={loaded.houseRules} />
            <HoursCard venue={loaded} />
            <Invite venue={loaded} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}

function Summary({ venue }: { venue: Venue }): ReactElement {
  const status = venueStatus(venue, useNow(SECOND))
  return (
    <Card>
      <Row gap="lg">
        <Artwork seed={venue.name} size={ARTWORK_SIZE} />
        <Column gap="hair" grow>
          {venue.addressText !== '' && (
            <Text kind="heading" selectable>
              {venue.addressText}
            </Text>
          )}
          <Text color="dim">Hosted by {venue.hostName}</Text>
        </Column>
      </Row>
      <VenueStatusLine status={status} role="status" />
    </Card>
  )
}

function Invite({ venue }: { venue: Venue }): ReactElement {
  const linkAt = (url: string): string => venueLink(url, venue.id)
  return (
    <Section title="Bring a friend">
      <WithSharedUrl linkAt={linkAt}>
        {url => <InviteCard venue={venue} link={linkAt(url)} />}
      </WithSharedUrl>
    </Section>
  )
}

function InviteCard({ venue, link }: { venue: Venue; link: string }): ReactElement {
  const [error, setError] = useState<Error | null>(null)
  const share = (): Promise<void> =>
    shareText(link).then(outcome => {
      if (outcome === 'copied') toast('Link copied')
    }, setError)
  return (
    <Card style={{ alignItems: 'center' }}>
      <QrCode text={link} label={`QR code for ${venue.name}`} size={QR_SIZE} />
      <Text kind="detail" centered>
        {linkProblemOf(venue) ?? 'Scanning this opens the songbook. There is nothing to install.'}
      </Text>
      <Text kind="detail" color="dim" centered selectable style={{ alignSelf: 'stretch' }}>
        {link}
      </Text>
      <Button label="Share link" icon={Share2} look="secondary" compact onPress={share} />
      <ErrorNotice error={error} />
    </Card>
  )
}
