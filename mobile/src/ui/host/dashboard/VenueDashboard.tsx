import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import Printer from 'lucide-react-native/icons/printer'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement, ReactNode } from 'react'
import type { Venue } from '@domain/venue'
import { useSubscription } from '../../../api/hooks/subscription'
import { useTonight } from '../../../api/hooks/venues'
import { graceWarning } from '../../account/plan-wording'
import { StageLinkCard } from '../../alerts/StageLinkCard'
import { ActionTile } from '../../kit/ActionTile'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Notice } from '../../kit/Notice'
import { Panes } from '../../kit/Panes'
import { Section } from '../../kit/Section'
import { Row } from '../../kit/Stack'
import { Loaded } from '../../kit/States'
import { ComingNights } from '../venue/ComingNights'
import { SetupCard, useStepsLeft } from './SetupCard'
import { TonightCard } from './TonightCard'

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
  const params = { venueId: venue.id }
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
      {settingUp && <SetupCard left={left} venueId={venue.id} />}
      <Loaded query={query}>
        {tonight => (
          <TonightCard venue={venue} tonight={tonight} look={settingUp ? 'secondary' : 'primary'} />
        )}
      </Loaded>
      <Row gap="xs" wrap>
        <ActionTile
          label="Queue"
          icon={ListOrdered}
          onPress={() => navigation.navigate('Queue', params)}
        />
        <ActionTile
          label="Singers"
          icon={Users}
          onPress={() => navigation.navigate('Singers', params)}
        />
        <ActionTile label="Songs" icon={BookOpen} onPress={() => navigation.navigate('Songbook')} />
        <ActionTile
          label="Hours"
          icon={CalendarClock}
          onPress={() => navigation.navigate('VenueForm', params)}
        />
        <ActionTile
          label="Poster"
          icon={Printer}
          onPress={() => navigation.navigate('Poster', params)}
        />
      </Row>
    </>
  )
  const ahead = (
    <>
      <Section title="Coming nights">
        <Card>
          <ComingNights venue={venue} />
        </Card>
      </Section>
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
