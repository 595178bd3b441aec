import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useState, type ReactElement, type ReactNode } from 'react'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { useAccount } from '@app/api/current-account'
import { useNow } from '@app/lib/clock'
import { useTonight } from '@app/night/hooks'
import { useSubscription } from '@app/plans/hooks'
import { graceWarning } from '@app/plans/wording'
import { StageLinkCard } from '@app/stage/StageLinkCard'
import { ActionTile } from '@app/ui/kit/ActionTile'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { usePreload } from '@app/ui/kit/on-demand'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Panes, Row } from '@app/ui/kit/Stack'
import { Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { usePreferences } from '@app/ui/preferences'
import { ComingNightsSection } from '@app/venues/calendar/ComingNights'
import { HostPhoneCard } from '@app/venues/helpers/HostPhoneCard'
import { useMyVenues } from '@app/venues/hooks'
import { OldPosterNotice } from '@app/venues/poster/OldPosterNotice'
import { VenueTile } from '@app/venues/VenueTile'
import { QueueOffer, SetupCard, useStepsLeft } from './SetupCard'
import { isOn, stillHolds, venueToShow, type VenueChoice } from './shown-venue'
import { TonightCard } from './TonightCard'
import { VenuePicker } from './VenuePicker'

const NEEDED_IN_A_NIGHT = ['Queue'] as const
const NEEDED_OTHERWISE = ['VenueForm'] as const

/** What the device had stored is shown until `isFresh`, but is not held to. */
function useShownVenue(venues: Venue[], isFresh: boolean): Venue | undefined {
  const now = useNow(MINUTE)
  const venueId = usePreferences(preferences => preferences.hostVenueId)
  const at = usePreferences(preferences => preferences.hostVenuePickedAt)
  const [shown, setShown] = useState<VenueChoice | null>(null)
  const venue = venueToShow(venues, { venueId, at }, shown, now)
  if (venue && isFresh) {
    const isNoted =
      shown?.venueId === venue.id &&
      (isOn(venue) ? now - shown.at < MINUTE : stillHolds(shown, now))
    if (!isNoted) setShown({ venueId: venue.id, at: now })
  }
  return venue
}

export default function DashboardScreen(): ReactElement {
  const query = useMyVenues()
  const venues = query.data ?? []
  const venue = useShownVenue(venues, query.isFetchedAfterMount)
  usePreload(
    venue?.session?.state === 'open' ? NEEDED_IN_A_NIGHT : NEEDED_OTHERWISE,
    query.isSuccess,
  )
  return (
    <Screen title="Dashboard" wide={venue !== undefined}>
      <Loaded query={query}>
        {() =>
          venue ? (
            <VenueDashboard
              key={venue.id}
              venue={venue}
              picker={<VenuePicker venues={venues} picked={venue} />}
            />
          ) : (
            <FirstVisit />
          )
        }
      </Loaded>
    </Screen>
  )
}

function FirstVisit(): ReactElement {
  const name = useAccount(account => account.user?.displayName)
  return (
    <>
      <Column gap="xs">
        <Text kind="display">Welcome, {name}</Text>
        <Text color="dim">A few steps, and singers can send requests from their phones.</Text>
      </Column>
      <SetupCard left={useStepsLeft(undefined)} />
    </>
  )
}

export function VenueDashboard({
  venue,
  picker,
}: {
  venue: Venue
  picker: ReactNode
}): ReactElement {
  const navigation = useNavigation()
  const query = useTonight(venue.id)
  const subscription = useSubscription().data
  const left = useStepsLeft(venue)
  // Once a night has run, only an empty songbook is worth the top of the screen.
  const settingUp = query.data?.session ? left.includes('songs') : left.length > 0

  const night = (
    <>
      {subscription?.state === 'grace' && (
        <Notice tone="accent" title="Your plan has run out" message={graceWarning(subscription)}>
          <Button
            label="Renew subscription"
            look="secondary"
            compact
            onPress={() => navigation.navigate('Subscription')}
          />
        </Notice>
      )}
      <OldPosterNotice venueId={venue.id}>
        <Button
          label="Print new posters"
          look="secondary"
          compact
          onPress={() => navigation.navigate('Poster', { venueId: venue.id })}
        />
      </OldPosterNotice>
      {settingUp && <SetupCard left={left} venueId={venue.id} />}
      <Loaded query={query}>
        {tonight => (
          <TonightCard venue={venue} tonight={tonight} look={settingUp ? 'secondary' : 'primary'} />
        )}
      </Loaded>
      <Row gap="xs" wrap>
        <VenueTile opens="Queue" venueId={venue.id} />
        <VenueTile opens="Singers" venueId={venue.id} />
        <ActionTile label="Songs" icon={BookOpen} onPress={() => navigation.navigate('Songbook')} />
        <VenueTile opens="VenueForm" venueId={venue.id} />
        <VenueTile opens="Poster" venueId={venue.id} />
      </Row>
    </>
  )
  const ahead = (
    <>
      <ComingNightsSection venue={venue} />
      <Row gap="xs" wrap>
        <VenueTile opens="PastNights" venueId={venue.id} />
        <VenueTile opens="Helpers" venueId={venue.id} />
        <ActionTile
          label="Connect phones"
          icon={Smartphone}
          onPress={() => navigation.navigate('ConnectPhones')}
        />
      </Row>
      <QueueOffer venue={venue} />
      <HostPhoneCard venueId={venue.id} />
      <StageLinkCard venueId={venue.id} />
    </>
  )
  return (
    <>
      {picker}
      <Panes first={night} second={ahead} />
    </>
  )
}
