import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native'
import { coordinatesAt, offsetOf, type Offset } from '@domain/map/camera'
import { MAP_SURFACE_STYLE } from '@app/platform/map-pointer'
import type { MapMarker, MapProps } from '@app/platform/map-types'
import { Touchable } from '@app/ui/kit/Touchable'
import { usePreferences } from '@app/ui/preferences'
import { Ground, ringsInView } from './Ground'
import { GroundLabels } from './GroundLabels'
import { useMapGestures } from './use-map-gestures'

const placed = ({ size, anchorY }: MapMarker, { x, y }: Offset): ViewStyle => ({
  position: 'absolute',
  left: '50%',
  top: '50%',
  ...size,
  transform: [{ translateX: x - size.width / 2 }, { translateY: y - anchorY * size.height }],
})

function DraggableMarker({
  marker,
  at,
  onDrop,
}: {
  marker: MapMarker
  at: Offset
  onDrop(to: Offset): void
}): ReactElement {
  const grabbedAt = useRef({ pageX: 0, pageY: 0 })
  const [draggedTo, setDraggedTo] = useState<Offset | null>(null)
  const follow = ({ nativeEvent }: GestureResponderEvent): Offset => ({
    x: at.x + nativeEvent.pageX - grabbedAt.current.pageX,
    y: at.y + nativeEvent.pageY - grabbedAt.current.pageY,
  })
  return (
    <View
      role="img"
      aria-label={marker.label}
      style={placed(marker, draggedTo ?? at)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        grabbedAt.current = { pageX, pageY }
        return true
      }}
      onResponderMove={event => setDraggedTo(follow(event))}
      onResponderRelease={event => {
        if (draggedTo) onDrop(follow(event))
        setDraggedTo(null)
      }}
      onResponderTerminate={() => setDraggedTo(null)}
    >
      {marker.picture}
    </View>
  )
}

/** Our own map, which needs no key and no other host: outlines, towns and distances. */
export function PlainMap(props: MapProps): ReactElement {
  const { size, camera, markers, ringsAround } = props
  const { surface, handlers, wasDragged } = useMapGestures(props)
  const unit = usePreferences(preferences => preferences.distanceUnit)
  const rings = ringsAround ? ringsInView(ringsAround, camera, size, unit) : []

  function draw(marker: MapMarker): ReactElement | null {
    const { key, label, onPress, onDragEnd } = marker
    const at = offsetOf(marker.at, camera)
    const isInView =
      Math.abs(at.x) < (size.width + marker.size.width) / 2 &&
      Math.abs(at.y) < size.height / 2 + marker.size.height
    if (!isInView) return null
    if (onDragEnd) {
      const onDrop = (to: Offset): void => onDragEnd(coordinatesAt(to, camera))
      return <DraggableMarker key={key} marker={marker} at={at} onDrop={onDrop} />
    }
    return onPress ? (
      <Touchable
        key={key}
        aria-label={label}
        onPress={() => wasDragged() || onPress()}
        style={placed(marker, at)}
      >
        {marker.picture}
      </Touchable>
    ) : (
      <View key={key} role="img" aria-label={label} style={[placed(marker, at), styles.untouched]}>
        {marker.picture}
      </View>
    )
  }

  return (
    <View ref={surface} {...handlers} style={[StyleSheet.absoluteFill, MAP_SURFACE_STYLE]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouched]}>
        <Ground size={size} camera={camera} rings={rings} />
        <GroundLabels size={size} camera={camera} markers={markers} rings={rings} />
      </View>
      {markers.map(draw)}
    </View>
  )
}

const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' } })
