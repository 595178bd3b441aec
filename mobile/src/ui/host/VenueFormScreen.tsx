import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function VenueFormScreen(): ReactElement {
  return <Screen title="VenueForm">{null}</Screen>
}
