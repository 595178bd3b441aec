// Animated, and the lists that it brings, would be a sixth of the first load.
import type { ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import type { SlideInProps } from './slide-in-props'

export function SlideIn({ width, durationMs, style, children }: SlideInProps): ReactElement {
  const sized = { width, animationDuration: `${durationMs}ms` }
  return <View style={[style, styles.sliding, sized]}>{children}</View>
}

const styles = StyleSheet.create({
  sliding: {
    animationKeyframes: [{ from: { transform: 'translateX(100%)' } }],
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
})
