import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function JoinScreen(): ReactElement {
  return <Screen title="Join">{null}</Screen>
}
