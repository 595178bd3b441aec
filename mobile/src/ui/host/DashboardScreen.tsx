import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function DashboardScreen(): ReactElement {
  return <Screen title="Dashboard">{null}</Screen>
}
