import Geolocation, { type GeolocationError } from '@react-native-community/geolocation'
import { PermissionsAndroid, Platform } from 'react-native'

const isAndroid = Platform.OS === 'android'
const ROUGH = 'android.permission.ACCESS_COARSE_LOCATION'
const EXACT = 'android.permission.ACCESS_FINE_LOCATION'
const DENIED = { code: 1 } as GeolocationError

Geolocation.setRNConfiguration({
  // On Android the library asks again at every call if only "Approximate" was allowed. Asking leaves
  // the app and comes back, which makes the map look again, without end.
  skipPermissionRequests: isAndroid,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
})

async function mayLocate(): Promise<boolean> {
  if (!isAndroid || (await PermissionsAndroid.check(ROUGH))) return true
  return (await PermissionsAndroid.requestMultiple([ROUGH, EXACT]))[ROUGH] === 'granted'
}

export const geolocation: Pick<typeof Geolocation, 'getCurrentPosition'> = {
  getCurrentPosition(onFound, onFailed, options) {
    void mayLocate()
      .catch(() => false)
      .then(isAllowed =>
        isAllowed ? Geolocation.getCurrentPosition(onFound, onFailed, options) : onFailed?.(DENIED),
      )
  },
}

export const hasPositions = true

/** A phone tells this only by asking its owner. */
export const arePositionsDenied = async (): Promise<boolean> => false
