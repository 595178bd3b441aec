import { useEffect, useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps'
import { coordinatesAt, worldWidth, type Camera, type Size } from '@domain/map/camera'
import type { Coordinates } from '@domain/venue'
import type { MapProps } from './map-types'

const GLIDE_MS = 250

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng })

const fromLatLng = ({ latitude, longitude }: LatLng): Coordinates => ({
  lat: latitude,
  lng: longitude,
})

function toRegion(camera: Camera, { width, height }: Size): Region {
  const [north, south] = [-height / 2, height / 2].map(y => coordinatesAt({ x: 0, y }, camera).lat)
  return {
    ...toLatLng(camera),
    latitudeDelta: Math.min(north - south, 2 * (89 - Math.abs(camera.lat))),
    longitudeDelta: Math.min(359, (360 * width) / worldWidth(camera.zoom)),
  }
}

function fromRegion(region: Region, { width }: Size): Camera {
  // Android subtracts west from east, which is negative across the date line.
  const span = region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360)
  return { ...fromLatLng(region), zoom: Math.log2((360 * width) / (span * worldWidth(0))) }
}

/** Apple's or Google's map. It draws the ground and takes the gestures; the markers are ours. */
export function PhoneMap({ size, camera, markers, scheme, ...props }: MapProps): ReactElement {
  const map = useRef<MapView>(null)
  const shown = useRef(camera)
  const [initialRegion] = useState(() => toRegion(camera, size))
  const [isReady, setReady] = useState(false)

  useEffect(() => {
    if (!isReady || camera === shown.current) return
    shown.current = camera
    map.current?.animateToRegion(toRegion(camera, size), GLIDE_MS)
  }, [isReady, camera, size])

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={region => {
        if (!isReady) return
        shown.current = fromRegion(region, size)
        props.onCameraChange(shown.current)
      }}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') props.onPress(fromLatLng(nativeEvent.coordinate))
      }}
    >
      {markers.map(marker => (
        <Marker
          key={marker.key}
          coordinate={toLatLng(marker.at)}
          accessibilityLabel={marker.label}
          anchor={{ x: 0.5, y: marker.anchorY }}
          centerOffset={{ x: 0, y: (0.5 - marker.anchorY) * marker.size.height }}
          stopPropagation
          draggable={marker.onDragEnd !== undefined}
          onPress={marker.onPress}
          onDragEnd={({ nativeEvent }) => marker.onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
        >
          <View collapsable={false} style={marker.size}>
            {marker.picture}
          </View>
        </Marker>
      ))}
    </MapView>
  )
}
