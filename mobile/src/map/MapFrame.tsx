import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { MAX_ZOOM, MIN_ZOOM, zoomCamera } from '@domain/map/camera'
import type { MapProps } from '@app/platform/map-types'
import { StreetMap } from '@app/platform/street-map'
import { IconButton } from '@app/ui/kit/Button'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed, useScheme } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { PlainMap } from './plain/PlainMap'
import type { MapView } from './use-camera'

const BestMap = StreetMap ?? PlainMap
const CREDIT = StreetMap
  ? 'Town search: GeoNames (CC BY 4.0)'
  : 'GeoNames (CC BY 4.0) · Natural Earth'

interface Props extends Pick<MapProps, 'markers' | 'ringsAround' | 'inForm' | 'onPress'> {
  label: string
  view: MapView
  /** Left out, the map fills its column. */
  height?: number
  /** Another `MapButton`, above the zoom buttons. */
  children?: ReactNode
}

/** An edge keeps it apart from whatever ground lies under it. */
export function MapButton(button: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton {...button} style={useStyles().button} />
}

/** The best map that this device has, with its zoom buttons and its credits. */
export function MapFrame({ label, view, height, children, ...map }: Props): ReactElement {
  const styles = useStyles()
  const scheme = useScheme()
  const { size, camera, moveTo } = view
  const fills = height === undefined

  return (
    <Column gap="xs" grow={fills}>
      <View
        role="group"
        aria-label={label}
        style={[styles.frame, fills ? styles.fill : { height }]}
      >
        <View onLayout={view.onLayout} style={styles.fill}>
          {size && (
            <BestMap {...map} size={size} camera={camera} scheme={scheme} onCameraChange={moveTo} />
          )}
        </View>
        <Column gap="sm" style={styles.buttons}>
          {children}
          <MapButton
            label="Zoom in"
            repeats
            icon={Plus}
            disabled={camera.zoom >= MAX_ZOOM}
            onPress={() => moveTo(zoomCamera(camera, 1))}
          />
          <MapButton
            label="Zoom out"
            repeats
            icon={Minus}
            disabled={camera.zoom <= MIN_ZOOM}
            onPress={() => moveTo(zoomCamera(camera, -1))}
          />
        </Column>
      </View>
      <Text kind="tag" color="dim" style={styles.credit}>
        {CREDIT}
      </Text>
    </Column>
  )
}

const useStyles = themed(colors => ({
  fill: { flex: 1 },
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  // At the top, since Apple and Google put their own marks along the bottom.
  buttons: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, pointerEvents: 'box-none' },
  button: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.panel },
  credit: { fontWeight: '400', textAlign: 'right' },
}))
