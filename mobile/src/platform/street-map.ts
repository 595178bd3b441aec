import type { ComponentType } from 'react'
import { Platform } from 'react-native'
import { googleMapsKey } from '../../app.json'
import type { MapProps } from './map-types'
import { PhoneMap } from './PhoneMap'

/** Apple's map needs no key. Google's crashes the app when it is mounted without one. */
export const StreetMap: ComponentType<MapProps> | null =
  Platform.OS === 'ios' || googleMapsKey !== '' ? PhoneMap : null
