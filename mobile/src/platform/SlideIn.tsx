import { useEffect, useState, type ReactElement } from 'react'
import { Animated } from 'react-native'
import type { SlideInProps } from './slide-in-props'

/** A view that comes in from the right. */
export function SlideIn({ width, durationMs, style, children }: SlideInProps): ReactElement {
  const [slide] = useState(() => new Animated.Value(width))
  useEffect(() => {
    Animated.timing(slide, { toValue: 0, duration: durationMs, useNativeDriver: true }).start()
  }, [slide, durationMs])
  return (
    <Animated.View style={[style, { width, transform: [{ translateX: slide }] }]}>
      {children}
    </Animated.View>
  )
}
