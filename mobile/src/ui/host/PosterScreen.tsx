import type { ReactElement } from 'react'
import { Screen } from '../kit/Screen'

export default function PosterScreen(): ReactElement {
  return <Screen title="Poster">{null}</Screen>
}
