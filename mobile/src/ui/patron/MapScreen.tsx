import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function MapScreen(): ReactElement {
  return <Screen title="Map">{null}</Screen>
}
