import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import type { Session, Tonight } from '@domain/venue'
import { useTonight } from '@app/night/hooks'
import { whatOpeningDoes } from '@app/night/wording'
import { useVenue } from '@app/venues/hooks'
import { Button } from '@app/ui/kit/Button'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { useHelpedVenueId, useScreenVenueId } from '@app/venues/helpers/screen-venue'

/** Before the night or after it, with the way to where requests are opened. */
export function NoSession({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNavigation()
  const venueId = useScreenVenueId()
  const isHelper = useHelpedVenueId() !== undefined
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon={Mic} title={title} message={message}>
        <Button
          label="Go to the dashboard"
          look="secondary"
          onPress={() =>
            navigation.navigate(isHelper ? 'Helping' : 'Dashboard', undefined, { pop: true })
          }
        />
        {venueId !== undefined && !isHelper && (
          <Button
            label="See past nights"
            look="quiet"
            onPress={() => navigation.navigate('PastNights', { venueId })}
          />
        )}
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })

interface Props {
  tonight: ReturnType<typeof useTonight>
  children(session: Session, tonight: Tonight): ReactNode
}

/** Shows its children for tonight's session, or else how to start one. */
export function WithSession({ tonight, children }: Props): ReactElement {
  return (
    <Loaded query={tonight}>
      {night =>
        night.session ? (
          children(night.session, night)
        ) : (
          <NoSession
            title="The night has not started"
            message="Requests and singers appear here once requests are open."
          />
        )
      }
    </Loaded>
  )
}

/** In place of the queue after a close, with what the Dashboard's Open requests would now do. */
export function ClosedNight({ venueId }: { venueId: string }): ReactElement {
  const tonight = useTonight(venueId).data
  const venue = useVenue(venueId).data
  const opening = tonight ? whatOpeningDoes(tonight, venue) : ''
  return (
    <NoSession
      title="Requests are closed"
      message={`${opening} Tonight's songs are under Finished.`.trim()}
    />
  )
}
