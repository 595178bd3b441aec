import { memo, useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useColors } from '@app/ui/theme'

const HEIGHT = 360

/** The stage light that falls from the top of every screen. */
export const Glow = memo(function StageLight({ color }: { color?: string }): ReactElement {
  const colors = useColors()
  const glow = color ?? colors.glow
  // Screens lower in the stack stay in the page, so each gradient needs an id of its own.
  const id = useId()
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height={HEIGHT}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={glow} />
            <Stop offset="0.45" stopColor={glow} stopOpacity={0.35} />
            <Stop offset="1" stopColor={glow} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={HEIGHT} fill={`url(#${id})`} />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
})
