import { useRef, useState, type ReactElement } from 'react'
import {
  ActivityIndicator,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native'

const PULL_TO_REFRESH = 56
/** The list follows the finger at half speed, as on a phone. */
const RESISTANCE = 2

const fingerY = (event: GestureResponderEvent): number => event.nativeEvent.touches[0].pageY

/** react-native-web's RefreshControl does nothing. A ScrollView puts itself inside this one. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const list = useRef<View>(null)
  const startY = useRef<number | null>(null)
  const [pulled, setPulled] = useState(0)

  function start(event: GestureResponderEvent): void {
    const scroller = (list.current as unknown as HTMLElement).lastElementChild!
    startY.current = scroller.scrollTop <= 0 ? fingerY(event) : null
  }

  function move(event: GestureResponderEvent): void {
    if (startY.current === null) return
    const distance = (fingerY(event) - startY.current) / RESISTANCE
    setPulled(Math.min(PULL_TO_REFRESH, Math.max(0, distance)))
  }

  function end(): void {
    if (pulled >= PULL_TO_REFRESH) props.onRefresh?.()
    setPulled(0)
  }

  const height = props.refreshing ? PULL_TO_REFRESH : pulled
  return (
    <View
      ref={list}
      style={{ flex: 1 }}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={end}
      onTouchCancel={() => setPulled(0)}
    >
      <View style={{ height, justifyContent: 'center', opacity: height / PULL_TO_REFRESH }}>
        {height > 0 && <ActivityIndicator color={props.tintColor} aria-label="Refreshing" />}
      </View>
      {props.children}
    </View>
  )
}
