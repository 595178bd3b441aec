import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function VenueDetailScreen(): ReactElement {
  return <Screen title="VenueDetail">{null}</Screen>
}
