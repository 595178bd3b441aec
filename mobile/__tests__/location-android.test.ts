import Geolocation from '@react-native-community/geolocation'
import { PermissionsAndroid } from 'react-native'
import { locate } from '@app/map/position'

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  PermissionsAndroid: { check: jest.fn(), requestMultiple: jest.fn() },
}))
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: found => found({ coords: { latitude: 51.5, longitude: -0.12 } }),
}))

function willAllow(...allowed) {
  let held = []
  PermissionsAndroid.check.mockImplementation(async name => held.includes(name))
  PermissionsAndroid.requestMultiple.mockReset().mockImplementation(async names => {
    held = allowed
    return Object.fromEntries(names.map(name => [name, held.includes(name) ? 'granted' : 'denied']))
  })
}

test('someone who allows only an approximate position is asked once', async () => {
  willAllow('android.permission.ACCESS_COARSE_LOCATION')
  await locate('rough')
  expect(await locate('rough')).toEqual({ position: { lat: 51.5, lng: -0.12 } })
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1)
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  )
})

test('a refusal is told from a position that cannot be found', async () => {
  willAllow()
  expect(await locate('exact')).toEqual({ failure: 'denied' })
})
