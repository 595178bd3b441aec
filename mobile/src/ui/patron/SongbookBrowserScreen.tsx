import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function SongbookBrowserScreen(): ReactElement {
  return <Screen title="SongbookBrowser">{null}</Screen>
}
