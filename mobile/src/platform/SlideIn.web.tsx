// Animated, and the lists that it brings, would be a sixth of the first load.
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { MOTION_MS } from '@app/ui/tokens'

export const SlideIn = ({ style, ...view }: ViewProps): ReactElement => (
  <View {...view} style={[style, styles.sliding]} />
)

const styles = StyleSheet.create({
  sliding: {
    animationKeyframes: [{ from: { transform: 'translateX(100%)' } }],
    animationDuration: `${MOTION_MS}ms`,
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
})
