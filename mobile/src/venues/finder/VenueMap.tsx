import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { useMemo, type ReactElement } from 'react'
import { cameraToOpen, clustersAt, clusterZoom, type Cluster } from '@domain/map/clusters'
import type { NearbyVenue } from '@domain/map/nearby'
import { NEARBY_RADIUS_KM } from '@domain/venue'
import { counted } from '@domain/wording'
import { MapButton, MapFrame } from '@app/map/MapFrame'
import { countLook, originLook, pinLook } from '@app/map/markers'
import { useCamera } from '@app/map/use-camera'
import type { MapMarker } from '@app/platform/map-types'
import { useColors } from '@app/ui/theme'
import type { Origin } from './hooks'

const VENUES_IN_FIRST_VIEW = 8
/** Leaves room for a pin's height at the edge of the first view. */
const MARGIN = 1.45

function firstViewKm(venues: NearbyVenue[]): number {
  const farthest = venues.slice(0, VENUES_IN_FIRST_VIEW).pop()
  return farthest ? Math.max(1, Math.ceil(farthest.distanceKm * MARGIN)) : NEARBY_RADIUS_KM * 1.1
}

interface Props {
  origin: Origin | undefined
  venues: NearbyVenue[]
  chosenIds: string[]
  height?: number
  /** More than one only for venues at one address, which no zoom can part. */
  onChoose(venueIds: string[]): void
  onLocate(): void
}

export function VenueMap({ origin, venues, chosenIds, onChoose, ...props }: Props): ReactElement {
  const colors = useColors()
  const view = useCamera(origin, firstViewKm(venues))
  const level = clusterZoom(view.camera.zoom)
  const clusters = useMemo(() => clustersAt(venues, level), [venues, level])

  function open(cluster: Cluster<NearbyVenue>): void {
    const closer = cluster.isPin ? null : cameraToOpen(cluster, level)
    if (closer) view.moveTo(closer)
    else onChoose(cluster.items.map(venue => venue.id))
  }

  const markers = clusters.map((cluster): MapMarker => {
    const [{ id, name }] = cluster.items
    const count = cluster.items.length
    const isChosen = chosenIds.includes(id)
    return {
      key: [id, cluster.isPin, count, isChosen, colors.ground].join(),
      at: cluster,
      label: cluster.isPin ? `Pin: ${name}` : `${counted(count, 'venue')} here`,
      onPress: () => open(cluster),
      ...(cluster.isPin ? pinLook(colors, isChosen) : countLook(colors, count)),
    }
  })
  if (origin) {
    const label = origin.name ?? 'Your position'
    markers.unshift({ key: colors.ground, at: origin, label, ...originLook(colors) })
  }

  return (
    <MapFrame
      label="Map of venues"
      view={view}
      height={props.height}
      markers={markers}
      ringsAround={origin}
      onPress={() => onChoose([])}
    >
      <MapButton
        label="Centre on me"
        icon={LocateFixed}
        onPress={() => {
          view.goHome()
          props.onLocate()
        }}
      />
    </MapFrame>
  )
}
