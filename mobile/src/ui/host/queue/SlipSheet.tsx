import type { ReactElement } from 'react'
import { Artwork } from '../../kit/Artwork'
import { Sheet } from '../../kit/Sheet'
import type { SheetProps } from '../../kit/SheetPanel'
import type { Slip } from './board'

/** A sheet about one request, headed by its song. */
export function SlipSheet({ slip, ...sheet }: SheetProps & { slip: Slip }): ReactElement {
  const { title, artist } = slip.request.songSnapshot
  return <Sheet subtitle={`${title} · ${artist}`} leading={<Artwork seed={title} />} {...sheet} />
}
