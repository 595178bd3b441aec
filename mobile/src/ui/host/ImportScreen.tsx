import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function ImportScreen(): ReactElement {
  return <Screen title="Import">{null}</Screen>
}
