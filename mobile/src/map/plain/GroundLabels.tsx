import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { offsetOf, pointsPerKm, snapCamera, snappedRadius, type Offset } from '@domain/map/camera'
import { usePlacesAround } from '@app/map/hooks'
import type { MapProps } from '@app/platform/map-types'
import { Text } from '@app/ui/kit/Text'
import { SIZE, TYPE } from '@app/ui/tokens'
import type { Ring } from './Ground'

/** Closer than this there are no more towns to ask for, and the server learns no exact view. */
const TOWN_ZOOM = 11
const LETTER_WIDTH = 0.62 * TYPE.tag.fontSize
const LABEL_WIDTH = 240
const GAP = 18
/** Centred on the top right corner, this covers the frame's three buttons. */
const BUTTONS_CORNER = { width: 2 * SIZE.target, height: 7 * SIZE.target }

interface Box extends Offset {
  width: number
  height: number
}

interface Label extends Box {
  key: string
  text: string
  color: 'dim' | 'accentText'
}

const toLabel = (key: string, text: string, at: Offset, color: Label['color']): Label => ({
  key,
  text,
  color,
  ...at,
  width: text.length * LETTER_WIDTH + GAP,
  height: TYPE.tag.lineHeight + GAP,
})

const overlap = (one: Box, other: Box): boolean =>
  2 * Math.abs(one.x - other.x) < one.width + other.width &&
  2 * Math.abs(one.y - other.y) < one.height + other.height

/** Keeps each label that is clear of those before it. One under a marker tries just below it. */
function withoutOverlaps(labels: Label[], markers: Box[]): Label[] {
  const kept: Label[] = []
  for (const label of labels) {
    const cover = markers.find(marker => overlap(label, marker))
    const moved = cover ? { ...label, y: cover.y + (cover.height + label.height) / 2 + 1 } : label
    const isInTheWay = (other: Box): boolean => overlap(moved, other)
    if (!markers.some(isInTheWay) && !kept.some(isInTheWay)) kept.push(moved)
  }
  return kept
}

/** The names of towns, the largest first where they crowd, and the rings' distances. */
export function GroundLabels({
  size,
  camera,
  markers,
  rings,
}: Pick<MapProps, 'size' | 'camera' | 'markers'> & { rings: Ring[] }): ReactElement[] {
  const snapped = snapCamera(camera, TOWN_ZOOM)
  const towns = usePlacesAround(snapped, snappedRadius(size) / pointsPerKm(snapped)).data ?? []

  const labels = [
    ...rings.map(({ label, x, y, radius }) =>
      toLabel(label, label, { x, y: y + radius - GAP / 2 }, 'accentText'),
    ),
    ...towns.map(town =>
      toLabel(`${town.name} ${town.lat} ${town.lng}`, town.name, offsetOf(town, camera), 'dim'),
    ),
  ]
  const taken = markers.map(({ at, size: { width, height }, anchorY }) => {
    const { x, y } = offsetOf(at, camera)
    return { x, y: y + (0.5 - anchorY) * height, width: width - GAP, height: height - GAP }
  })

  const buttons = { x: size.width / 2, y: -size.height / 2, ...BUTTONS_CORNER }
  const isWhole = (label: Label): boolean =>
    2 * Math.abs(label.x) + label.width - GAP < size.width &&
    2 * Math.abs(label.y) + label.height - GAP < size.height &&
    !overlap(label, buttons)

  return withoutOverlaps(labels, taken)
    .filter(isWhole)
    .map(({ key, text, color, x, y }) => (
      <Text
        key={key}
        kind="tag"
        color={color}
        centered
        allowFontScaling={false}
        style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
      >
        {text}
      </Text>
    ))
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -TYPE.tag.lineHeight / 2,
    fontWeight: '500',
  },
})
