import { useNavigation } from '@react-navigation/native'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import type { VenueStatus } from '@domain/venue-status'
import { Button } from '@app/ui/kit/Button'
import { Pill } from '@app/ui/kit/Pill'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'

const TONES = { open: 'success', soon: 'accent', closed: 'neutral' } as const

export function VenueStatusLine({
  status,
  role,
}: { status: VenueStatus } & Pick<ViewProps, 'role'>): ReactElement {
  return (
    <Row gap="sm" wrap role={role}>
      <Pill label={status.label} tone={TONES[status.kind]} />
      {status.detail !== null && (
        <Text kind="detail" color="dim" style={{ flexShrink: 1 }}>
          {status.detail}
        </Text>
      )}
    </Row>
  )
}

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
