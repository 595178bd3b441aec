import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import ListMusic from 'lucide-react-native/icons/list-music'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactElement } from 'react'
import { isGone } from '@app/api/declare-query'
import { Button } from '@app/ui/kit/Button'
import { EmptyState } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { useVenue } from '@app/venues/hooks'
import { useLastVenue } from '@app/venues/last-venue'

type Navigation = ScreenProps<'MyRequests'>['navigation']

/** An empty My Requests: with the way back to tonight's book, or why the night is gone. */
export function NoRequests(): ReactElement {
  const venue = useLastVenue()
  if (venue) return <NoRequestsAt venueId={venue.id} name={venue.name} />
  return (
    <EmptyState
      icon={ListMusic}
      title="No requests tonight"
      message="Pick a venue, or scan its QR code, and choose a song. It will show up here."
    >
      <FindVenue look="primary" />
    </EmptyState>
  )
}

function NoRequestsAt({ venueId, name }: { venueId: string; name: string }): ReactElement {
  const navigation = useNavigation<Navigation>()
  if (isGone(useVenue(venueId).error)) {
    return (
      <EmptyState
        icon={MapPinOff}
        title={`The night at ${name} is off`}
        message="The host has taken this venue down. Any requests that you had there have gone with it."
      >
        <FindVenue look="primary" />
      </EmptyState>
    )
  }
  return (
    <EmptyState
      icon={ListMusic}
      title="No requests tonight"
      message={`Choose a song at ${name}, and it will show up here.`}
    >
      <Button
        label="Choose a song"
        icon={BookOpen}
        onPress={() => navigation.popTo('SongbookBrowser', { venueId })}
      />
      <FindVenue look="quiet" />
    </EmptyState>
  )
}

function FindVenue({ look }: { look: 'primary' | 'quiet' }): ReactElement {
  const navigation = useNavigation<Navigation>()
  return <Button label="Find a venue" look={look} onPress={() => navigation.popTo('Map')} />
}
