import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import type { MapMarker } from '@app/platform/map-types'
import { Text } from '@app/ui/kit/Text'
import { RADIUS, SIZE, SPACE, type Colors } from '@app/ui/tokens'

type Look = Pick<MapMarker, 'picture' | 'size' | 'anchorY'>

const DISC = { width: SIZE.target, height: SIZE.target }
const PIN = { width: SIZE.target, height: SIZE.target + SPACE.sm }
const PIN_SHAPE = 'M22 50C15 42 4 33 4 21a18 18 0 0 1 36 0c0 12-11 21-18 29Z'
const PIN_ICON = { position: 'absolute', left: 12, top: 11 } as const

export function pinLook(colors: Colors, isChosen: boolean): Look {
  return {
    size: PIN,
    anchorY: 1,
    picture: (
      <>
        <Svg {...PIN}>
          <Path
            d={PIN_SHAPE}
            fill={isChosen ? colors.accent : colors.text}
            stroke={colors.ground}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
        <View style={PIN_ICON}>
          <MicVocal size={SIZE.icon} color={isChosen ? colors.onAccent : colors.ground} />
        </View>
      </>
    ),
  }
}

export function countLook(colors: Colors, count: number): Look {
  return {
    size: DISC,
    anchorY: 0.5,
    picture: (
      <View
        style={{
          ...DISC,
          justifyContent: 'center',
          borderRadius: RADIUS.round,
          borderWidth: 3,
          borderColor: colors.accent,
          backgroundColor: colors.text,
        }}
      >
        <Text kind="strong" color="ground" centered allowFontScaling={false}>
          {count}
        </Text>
      </View>
    ),
  }
}

export function originLook(colors: Colors): Look {
  const middle = { cx: DISC.width / 2, cy: DISC.height / 2 }
  return {
    size: DISC,
    anchorY: 0.5,
    picture: (
      <Svg {...DISC}>
        <Circle {...middle} r={16} fill={colors.accent} fillOpacity={0.22} />
        <Circle {...middle} r={7} fill={colors.accent} stroke={colors.text} strokeWidth={2} />
      </Svg>
    ),
  }
}
