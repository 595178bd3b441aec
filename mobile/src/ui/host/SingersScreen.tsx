import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function SingersScreen(): ReactElement {
  return <Screen title="Singers">{null}</Screen>
}
