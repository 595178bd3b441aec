import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import type { VenueStatus } from '@domain/venue-status'
import { Pill } from '@app/ui/kit/Pill'
import { Row } from '@app/ui/kit/Stack'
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
