import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>
}
