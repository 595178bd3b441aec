import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function MyRequestsScreen(): ReactElement {
  return <Screen title="MyRequests">{null}</Screen>
}
