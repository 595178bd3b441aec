import { useEffect, useRef, type RefObject } from 'react'
import type { GestureResponderEvent, View, ViewProps } from 'react-native'
import { coordinatesAt, moveCamera, zoomCamera, type Camera, type Offset } from '@domain/map/camera'
import { watchWheel } from '@app/platform/map-pointer'
import type { MapProps } from '@app/platform/map-types'

/** A finger may wander this far and still be a tap. */
const TAP_SLOP = 6

/** One finger or two, as a point on the page and how far apart they are. */
interface Grip extends Offset {
  fingers: number
  spread: number
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    fingers: nativeEvent.touches.length,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  }
}

interface Gestures {
  surface: RefObject<View | null>
  handlers: ViewProps
  /** A browser clicks the marker that a drag began on. */
  wasDragged(): boolean
}

/** Pan, pinch, wheel and tap for the plain map. */
export function useMapGestures(props: MapProps): Gestures {
  const surface = useRef<View>(null)
  const latest = useRef(props)
  const touch = useRef({ grip: null as Grip | null, corner: { x: 0, y: 0 }, moved: false }).current
  useEffect(() => {
    latest.current = props
  })

  // Several moves can arrive before the next drawing, and each builds on the last.
  const show = useRef((camera: Camera): void => {
    latest.current = { ...latest.current, camera }
    latest.current.onCameraChange(camera)
  }).current

  useEffect(
    () =>
      watchWheel(surface.current, props.inForm === true, (levels, around) =>
        show(zoomCamera(latest.current.camera, levels, around)),
      ),
    [props.inForm, show],
  )

  const fromMiddle = (x: number, y: number): Offset => ({
    x: x - props.size.width / 2,
    y: y - props.size.height / 2,
  })
  const onMap = ({ x, y }: Grip): Offset => fromMiddle(x - touch.corner.x, y - touch.corner.y)

  function hasMoved(event: GestureResponderEvent): boolean {
    const [from, to] = [touch.grip, gripOf(event)]
    return from !== null && (to.fingers > 1 || Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP)
  }

  const handlers: ViewProps = {
    onStartShouldSetResponderCapture(event) {
      touch.grip = gripOf(event)
      surface.current?.measure((_x, _y, _width, _height, x, y) => (touch.corner = { x, y }))
      return false
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponder: hasMoved,
    // On Android, true keeps a scrolling parent from taking the gesture.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderStart: event => (touch.grip = gripOf(event)),
    onResponderMove(event) {
      touch.moved ||= hasMoved(event)
      const [from, to] = [touch.grip, gripOf(event)]
      if (!touch.moved) return
      touch.grip = to
      if (from?.fingers !== to.fingers) return
      const levels = Math.log2(to.spread / from.spread)
      show(moveCamera(latest.current.camera, onMap(from), onMap(to), levels))
    },
    onResponderRelease({ nativeEvent: { locationX, locationY } }) {
      if (!touch.moved) props.onPress(coordinatesAt(fromMiddle(locationX, locationY), props.camera))
      setTimeout(() => (touch.moved = false))
    },
    onResponderTerminate: () => (touch.moved = false),
  }

  return { surface, handlers, wasDragged: () => touch.moved }
}
