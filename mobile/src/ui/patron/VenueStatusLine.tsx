import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'
import type { VenueStatus } from '@domain/venue-status'
import { Copy } from '../kit/Copy'
import { Pill } from '../kit/Pill'
import { Row } from '../kit/Stack'

const TONES = { open: 'success', soon: 'accent', closed: 'neutral' } as const

export function VenueStatusLine({
  status,
  role,
}: { status: VenueStatus } & Pick<ViewProps, 'role'>): ReactElement {
  return (
    <Row gap="sm" wrap role={role}>
      <Pill label={status.label} tone={TONES[status.kind]} />
      {status.detail !== null && (
        <Copy kind="detail" color="dim" style={{ flexShrink: 1 }}>
          {status.detail}
        </Copy>
      )}
    </Row>
  )
}
