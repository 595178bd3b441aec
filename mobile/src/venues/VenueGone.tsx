import { useNavigation } from '@react-navigation/native'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { EmptyState } from '@app/ui/kit/States'

/** The server does not tell a patron whether a venue is hidden or deleted. */
export function VenueGone(): ReactElement {
  const navigation = useNavigation()
  return (
    <EmptyState
      icon={MapPinOff}
      title="This venue is no longer listed"
      message="It has been hidden or deleted, so it takes no requests."
    >
      <Button label="Find another night" onPress={() => navigation.navigate('Map')} />
    </EmptyState>
  )
}
