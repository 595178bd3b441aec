import Geolocation from '@react-native-community/geolocation'

Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
})

export const geolocation: Pick<typeof Geolocation, 'getCurrentPosition'> = Geolocation
