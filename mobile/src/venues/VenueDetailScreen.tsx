import BookOpen from 'lucide-react-native/icons/book-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState, type ReactElement } from 'react'
import { venueLink } from '@domain/links'
import { describeSlot, inWeekOrder } from '@domain/slots'
import { calendarDate, clockTime, SECOND, toInstant, weekdayOf } from '@domain/time'
import type { Venue } from '@domain/venue'
import { runningDate, venueStatus } from '@domain/venue-status'
import { HouseRules } from '@app/account/house-rules'
import { useAccount } from '@app/api/current-account'
import { useNow } from '@app/lib/clock'
import { shareText } from '@app/platform/share-text'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { QrCode } from '@app/ui/kit/QrCode'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import type { ScreenProps } from '@app/ui/routes'
import { describeDate } from './dates'
import { useVenue } from './hooks'
import { VenueGone, VenueStatusLine } from './VenueStatus'
import { linkProblemOf } from './visibility'
import { describeOffset } from './week'
import { zoneTitle } from './zones'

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
            <WeeklyHours venue={loaded} />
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

function WeeklyHours({ venue }: { venue: Venue }): ReactElement {
  const now = useNow(SECOND)
  const today = calendarDate(now, venue.utcOffsetMin)
  const marked = runningDate(venue, now) ?? today
  return (
    <Section title="Karaoke hours">
      <Card>
        {inWeekOrder(venue.hours).map(slot => (
          <Row key={slot.id} gap="sm" wrap style={{ justifyContent: 'space-between' }}>
            <Text kind="heading">{describeSlot(slot)}</Text>
            {slot.weekday === weekdayOf(marked) &&
              (venue.skippedDates.includes(marked) ? (
                <Pill label="Off today" tone="danger" />
              ) : (
                <Pill label={marked === today ? 'Today' : 'Tonight'} />
              ))}
          </Row>
        ))}
        <Text kind="detail" color="dim">
          {venue.hours.length === 0
            ? 'No regular nights. The host opens requests when karaoke is on.'
            : `${describeOffset(venue.requestOpenOffsetMin, venue.hours)}. Times are in ${zoneTitle(venue.timezone)}, where it is ${clockTime(toInstant(now), venue.utcOffsetMin)} now.`}
        </Text>
        {venue.skippedDates.length > 0 && (
          <Row gap="sm" wrap>
            <Text kind="strong">No karaoke on</Text>
            {venue.skippedDates.map(date => (
              <Pill key={date} label={describeDate(date)} tone="danger" />
            ))}
          </Row>
        )}
      </Card>
    </Section>
  )
}

function Invite({ venue }: { venue: Venue }): ReactElement {
  const link = venueLink(
    useAccount(account => account.serverUrl),
    venue.id,
  )
  const [error, setError] = useState<Error | null>(null)
  const share = (): Promise<void> =>
    shareText(link).then(outcome => {
      if (outcome === 'copied') toast('Link copied')
    }, setError)
  return (
    <Section title="Bring a friend">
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
    </Section>
  )
}
