import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function SongbookScreen(): ReactElement {
  return <Screen title="Songbook">{null}</Screen>
}
