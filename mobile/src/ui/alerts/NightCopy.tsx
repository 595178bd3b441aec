import type { ComponentProps, ReactElement } from 'react'
import { Copy } from '../kit/Copy'
import { PALETTES } from '../tokens'

export const NIGHT = PALETTES.dark

/** Text for the two screens that are dark in either theme, as they shine in a dark room for hours. */
export function NightCopy({
  color = 'text',
  style,
  ...copy
}: ComponentProps<typeof Copy>): ReactElement {
  return <Copy {...copy} style={[{ color: NIGHT[color] }, style]} />
}
