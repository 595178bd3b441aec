import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function DiagnosticsScreen(): ReactElement {
  return <Screen title="Diagnostics">{null}</Screen>
}
