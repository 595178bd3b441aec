import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function VenuesScreen(): ReactElement {
  return <Screen title="Venues">{null}</Screen>
}
