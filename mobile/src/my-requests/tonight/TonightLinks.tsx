import { useNavigation } from '@react-navigation/native'
import KeyRound from 'lucide-react-native/icons/key-round'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import { useState, type ReactElement } from 'react'
import type { SongRequest } from '@domain/request'
import { Button } from '@app/ui/kit/Button'
import { onDemand } from '@app/ui/kit/on-demand'
import { useVenue } from '@app/venues/hooks'

const HostCodeSheet = onDemand(() => import('./HostCodeSheet'))

/** Draws nothing unless the venue shows its queue and the night is on. */
export function SeeQueueButton({ venueId }: { venueId: string }): ReactElement | null {
  const navigation = useNavigation()
  const venue = useVenue(venueId).data
  if (!venue?.showQueue || venue.session?.state !== 'open') return null
  return (
    <Button
      label="See the whole queue"
      icon={ListOrdered}
      look="secondary"
      compact
      onPress={() => navigation.navigate('ShownQueue', { venueId })}
    />
  )
}

export function HostCodeButton({ requests }: { requests: SongRequest[] }): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button
        label="I have a code from the host"
        icon={KeyRound}
        look="quiet"
        compact
        onPress={() => setOpen(true)}
      />
      {open && <HostCodeSheet requests={requests} onClose={() => setOpen(false)} />}
    </>
  )
}
