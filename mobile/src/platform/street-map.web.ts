import type { ComponentType } from 'react'
import type { MapProps } from './map-types'

/** Street maps in a browser would need another host's tiles. */
export const StreetMap: ComponentType<MapProps> | null = null
