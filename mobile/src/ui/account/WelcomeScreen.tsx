import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome">{null}</Screen>
}
