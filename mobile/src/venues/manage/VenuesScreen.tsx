import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Store from 'lucide-react-native/icons/store'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import type { Venue } from '@domain/venue'
import { useSubscription } from '@app/plans/hooks'
import { whyNoRoom } from '@app/plans/wording'
import { ActionTile } from '@app/ui/kit/ActionTile'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { usePreload } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { pickHostVenue } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { ComingNightsSheet } from '@app/venues/calendar/ComingNights'
import { describeHours } from '@app/venues/dates'
import { useMyVenues } from '@app/venues/hooks'
import { VenueTile } from '@app/venues/VenueTile'
import { describeVisibility } from '@app/venues/visibility'
import { useChangeVenue, useDeleteVenue } from './hooks'

const NEEDED_NEXT = ['VenueForm'] as const

export default function VenuesScreen({ navigation }: ScreenProps<'Venues'>): ReactElement {
  usePreload(NEEDED_NEXT)
  const query = useMyVenues()
  const subscription = useSubscription().data
  const activeCount = query.data?.filter(venue => venue.active).length
  return (
    <Screen
      title="Venues"
      subtitle={
        subscription && activeCount !== undefined
          ? `${activeCount} active · your plan allows ${subscription.maxVenues}`
          : undefined
      }
      footer={
        <Button
          label="Add venue"
          icon={Plus}
          writes
          onPress={() => navigation.navigate('VenueForm')}
        />
      }
    >
      {subscription?.state === 'expired' && (
        <Notice
          tone="danger"
          title="Your subscription has expired"
          message="You can edit your venues, but singers cannot find them until you renew."
        />
      )}
      <Loaded query={query}>
        {venues =>
          venues.length === 0 ? (
            <EmptyState
              icon={Store}
              title="No venues yet"
              message="Add the place where you run karaoke, and singers nearby will find it."
            />
          ) : (
            venues.map(venue => (
              <VenueCard key={venue.id} venue={venue} noRoom={whyNoRoom(venues, subscription)} />
            ))
          )
        }
      </Loaded>
    </Screen>
  )
}

interface CardProps {
  venue: Venue
  /** Why no further venue can be switched on, or null. */
  noRoom: string | null
}

export function VenueCard({ venue, noRoom }: CardProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Venues'>['navigation']>()
  const colors = useColors()
  const switchVenue = useChangeVenue(venue.id)
  const remove = useDeleteVenue(venue.id)
  const [showsNights, setShowsNights] = useState(false)
  const keptOff = !venue.active && noRoom !== null

  const isOpen = venue.session?.state === 'open'
  const offerDashboard = useConfirm(
    isOpen && {
      title: 'Requests are open',
      message: `${venue.name} cannot be deleted while singers can be waiting. Close requests first.`,
      confirmLabel: 'Go to Dashboard',
    },
  )
  const confirmDeletion = useConfirm(
    !isOpen && {
      title: `Delete ${venue.name}?`,
      message:
        'Its hours and past nights go for good, and its posters stop working. Your songbook stays.',
      confirmLabel: 'Delete venue',
      cancelLabel: 'Keep it',
      destructive: true,
    },
  )

  async function askToDelete(): Promise<void> {
    if (await confirmDeletion()) return remove.mutate()
    if (!(await offerDashboard())) return
    pickHostVenue(venue.id)
    navigation.popTo('Dashboard')
  }

  return (
    <Card role="group" aria-label={venue.name}>
      <Touchable onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}>
        <Row>
          <Artwork seed={venue.name} />
          <Column gap="hair" grow>
            <Text kind="heading">{venue.name}</Text>
            <Text kind="detail" color="dim" numberOfLines={2}>
              {venue.addressText || 'No address'}
            </Text>
          </Column>
          <ChevronRight size={SIZE.icon} color={colors.dim} />
        </Row>
      </Touchable>
      <Text kind="detail" numberOfLines={7}>
        {describeHours(venue)}
      </Text>
      <SwitchRow
        label="Active"
        detail={describeVisibility(venue)}
        on={venue.active}
        writes
        disabled={keptOff || switchVenue.isPending}
        onChange={active => switchVenue.mutate({ active })}
      />
      {keptOff && (
        <Notice tone="accent" title="Switched off" message={noRoom}>
          <Button
            label="See plans"
            look="secondary"
            compact
            onPress={() => navigation.navigate('Subscription')}
          />
        </Notice>
      )}
      <ErrorNotice error={remove.error ?? switchVenue.error} />
      <Row gap="sm" wrap>
        <VenueTile inGrid opens="VenueForm" venueId={venue.id} label="Edit" icon={Pencil} />
        <ActionTile
          inGrid
          label="Nights"
          icon={CalendarDays}
          onPress={() => setShowsNights(true)}
        />
        <VenueTile inGrid opens="Poster" venueId={venue.id} />
        <VenueTile inGrid opens="PastNights" venueId={venue.id} />
        <VenueTile inGrid opens="Helpers" venueId={venue.id} />
        <ActionTile
          inGrid
          label="Delete"
          icon={Trash}
          ink="danger"
          writes
          disabled={remove.isPending}
          onPress={askToDelete}
        />
      </Row>
      {showsNights && <ComingNightsSheet venue={venue} onClose={() => setShowsNights(false)} />}
    </Card>
  )
}
