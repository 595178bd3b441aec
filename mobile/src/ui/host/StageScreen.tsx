import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function StageScreen(): ReactElement {
  return <Screen title="Stage">{null}</Screen>
}
