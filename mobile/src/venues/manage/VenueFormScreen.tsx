import Store from 'lucide-react-native/icons/store'
import type { ReactElement } from 'react'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { useMyVenues } from '@app/venues/hooks'
import { useAddVenue, useChangeVenue } from './hooks'
import { VenueForm } from './VenueForm'

export default function VenueFormScreen({ route }: ScreenProps<'VenueForm'>): ReactElement {
  const venueId = route.params?.venueId
  return venueId ? <EditVenue key={venueId} venueId={venueId} /> : <AddVenue />
}

function AddVenue(): ReactElement {
  const add = useAddVenue()
  return <VenueForm save={add} onSave={input => add.mutate(input)} />
}

function EditVenue({ venueId }: { venueId: string }): ReactElement {
  const venues = useMyVenues()
  const change = useChangeVenue(venueId)
  const venue = venues.data?.find(({ id }) => id === venueId)
  if (venue)
    return <VenueForm venue={venue} save={change} onSave={(_, changes) => change.mutate(changes)} />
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
