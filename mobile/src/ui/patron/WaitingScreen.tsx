import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function WaitingScreen(): ReactElement {
  return <Screen title="Waiting">{null}</Screen>
}
