import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function QueueScreen(): ReactElement {
  return <Screen title="Queue">{null}</Screen>
}
