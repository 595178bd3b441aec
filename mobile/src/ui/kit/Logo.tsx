import type { ReactElement } from 'react'
import Svg, { Path, Rect } from 'react-native-svg'
import { FIXED, PALETTES } from '@app/ui/tokens'

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={FIXED.well} />
      <Rect x={25} y={11} width={14} height={27} rx={7} fill={PALETTES.dark.accent} />
      <Path
        d="M18 30a14 14 0 0 0 28 0M32 44v9M25 53h14"
        fill="none"
        stroke={FIXED.cream}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  )
}
