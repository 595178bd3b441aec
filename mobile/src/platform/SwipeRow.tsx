import { useRef, type ReactElement, type ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import type { SwipeRowProps } from './pulled-props'

/** Wraps a screen that has rows to swipe. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  return <GestureHandlerRootView style={{ flex: 1 }}>{children}</GestureHandlerRootView>
}

export function SwipeRow({ enabled, renderMark, onSwiped, children }: SwipeRowProps): ReactElement {
  const row = useRef<SwipeableMethods>(null)
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      renderRightActions={renderMark}
      onSwipeableWillOpen={() => void onSwiped().finally(() => row.current?.close())}
    >
      {children}
    </Swipeable>
  )
}
