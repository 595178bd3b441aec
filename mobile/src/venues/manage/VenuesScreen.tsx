import Plus from 'lucide-react-native/icons/plus'
import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { useSubscription } from '@app/plans/hooks'
import { whyNoRoom } from '@app/plans/wording'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { useMyVenues } from '@app/venues/hooks'
import { VenueCard } from './VenueCard'

export default function VenuesScreen({ navigation }: ScreenProps<'Venues'>): ReactElement {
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
