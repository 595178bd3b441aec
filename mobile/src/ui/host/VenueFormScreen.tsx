import Store from 'lucide-react-native/icons/store'
import { useState, type ReactElement } from 'react'
import type { Venue } from '@domain/venue'
import { useMyVenues } from '../../api/hooks/venues'
import { Screen } from '../kit/Screen'
import { EmptyState, Loaded } from '../kit/States'
import type { ScreenProps } from '../shell/routes'
import { VenueForm } from './venue/VenueForm'

export default function VenueFormScreen({ route }: ScreenProps<'VenueForm'>): ReactElement {
  const venueId = route.params?.venueId
  return venueId ? <EditVenue key={venueId} venueId={venueId} /> : <VenueForm />
}

/** Starts from the server's copy, or a save would undo what another device had changed. */
function EditVenue({ venueId }: { venueId: string }): ReactElement {
  const venues = useMyVenues()
  const [start, setStart] = useState<Venue>()
  const found = venues.data?.find(({ id }) => id === venueId)
  if (!start && found && !venues.isFetching) setStart(found)
  if (start) return <VenueForm venue={start} />
  return (
    <Screen title="Edit venue">
      <Loaded query={venues.isFetching ? { ...venues, data: undefined } : venues}>
        {() => (
          <EmptyState
            icon={Store}
            title="No such venue"
            message="It may have been deleted. Pick one under Venues, in the menu."
          />
        )}
      </Loaded>
    </Screen>
  )
}
