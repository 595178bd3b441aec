import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg'
import { useColors } from '@app/ui/theme'
import { FIXED, PALETTES } from '@app/ui/tokens'

const WIDTH = 350
const HEIGHT = 250
const MIDDLE = WIDTH / 2
const LEVEL_LINE = 112
const BAR_WIDTH = 9

/** Bar heights from the microphone outwards, on its left and on its right. */
const LEVELS = [
  { side: -1, heights: [58, 104, 72, 122, 50, 78, 30, 14] },
  { side: 1, heights: [76, 126, 60, 94, 66, 36, 48, 16] },
]
const BAR_COLOURS = [1, 1, 0, 6, 3, 2, 5, 4].map(index => FIXED.artwork[index])
const GRILLE = [0, 1, 2, 3, 4, 5].map(line => `M140 ${56 + line * 11}h70`).join('')

/** A microphone in a stage light, with a voice spreading out from it. It fills its parent. */
export function Spotlight(): ReactElement {
  const colors = useColors()
  const id = useId()
  const { accent, glow } = PALETTES.dark
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <RadialGradient id={`${id}halo`}>
            <Stop offset="0" stopColor={accent} stopOpacity={0.5} />
            <Stop offset="0.55" stopColor={accent} stopOpacity={0.14} />
            <Stop offset="1" stopColor={accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`${id}metal`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={PALETTES.light.glow} />
            <Stop offset="0.45" stopColor={accent} />
            <Stop offset="1" stopColor={FIXED.artwork[0]} />
          </LinearGradient>
          <ClipPath id={`${id}head`}>
            <Rect x={147} y={40} width={56} height={112} rx={28} />
          </ClipPath>
        </Defs>
        <Circle cx={MIDDLE} cy={LEVEL_LINE + 8} r={120} fill={`url(#${id}halo)`} />
        {LEVELS.flatMap(({ side, heights }) =>
          heights.map((height, step) => (
            <Rect
              key={`${side} ${step}`}
              x={MIDDLE + side * (62 + step * 15.4) - BAR_WIDTH / 2}
              y={LEVEL_LINE - height / 2}
              width={BAR_WIDTH}
              height={height}
              rx={BAR_WIDTH / 2}
              fill={BAR_COLOURS[step]}
            />
          )),
        )}
        <G clipPath={`url(#${id}head)`}>
          <Rect x={147} y={40} width={56} height={112} fill={`url(#${id}metal)`} />
          <Path d={GRILLE} stroke={glow} strokeOpacity={0.45} strokeWidth={2.5} />
        </G>
        <Path
          d="M133 118v6a42 42 0 0 0 84 0v-6M175 166v44M149 212h52"
          fill="none"
          stroke={colors.text}
          strokeWidth={6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
