import { useEffect, useState, type ReactElement } from 'react'
import { Animated, type ViewProps } from 'react-native'
import { MOTION_MS, SIZE } from '@app/ui/tokens'

/** A view as wide as the menu, which comes in from the right. */
export function SlideIn({ style, ...view }: ViewProps): ReactElement {
  const [slide] = useState(() => new Animated.Value(SIZE.menu))
  useEffect(() => {
    Animated.timing(slide, { toValue: 0, duration: MOTION_MS, useNativeDriver: true }).start()
  }, [slide])
  return <Animated.View {...view} style={[style, { transform: [{ translateX: slide }] }]} />
}
