import { useNavigation } from '@react-navigation/native'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import History from 'lucide-react-native/icons/history'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import Printer from 'lucide-react-native/icons/printer'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ComponentProps, ReactElement } from 'react'
import { ActionTile } from '@app/ui/kit/ActionTile'

const TILES = {
  Queue: { label: 'Queue', icon: ListOrdered },
  Singers: { label: 'Singers', icon: Users },
  VenueForm: { label: 'Hours', icon: CalendarClock },
  Poster: { label: 'Poster', icon: Printer },
  PastNights: { label: 'Past nights', icon: History },
  Helpers: { label: 'Helpers', icon: UserPlus },
}

interface Props extends Partial<ComponentProps<typeof ActionTile>> {
  opens: keyof typeof TILES
  venueId: string
}

/** Opens one of a venue's screens. */
export function VenueTile({ opens, venueId, ...tile }: Props): ReactElement {
  const navigation = useNavigation()
  return (
    <ActionTile
      {...TILES[opens]}
      {...tile}
      onPress={() => navigation.navigate(opens, { venueId })}
    />
  )
}
