// Stands in for the native halves of the libraries. All of the app's own code is real.
export const device = {
  files: new Map(),
  /** Who is signed in. The keychain's other entries are in `secrets`, by service. */
  secret: null,
  secrets: new Map(),
  position: { latitude: 51.5, longitude: -0.12 },
  animateToRegion: jest.fn(),
}
const mockDevice = device

global.WebSocket = require('ws')

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  mkdir: async path => void mockDevice.files.set(path, null),
  exists: async path => mockDevice.files.has(path),
  stat: async path => ({ size: Buffer.byteLength(mockDevice.files.get(path)) }),
  read: async (path, length, start, encoding) =>
    Buffer.from(mockDevice.files.get(path)).toString(encoding, start, start + length),
  writeFile: async (path, data, encoding) =>
    void mockDevice.files.set(path, Buffer.from(data, encoding).toString()),
  unlink: async path => void mockDevice.files.delete(path),
  async moveFile(from, to) {
    if (mockDevice.files.has(to)) throw new Error('iOS does not move a file over another.')
    mockDevice.files.set(to, mockDevice.files.get(from))
    mockDevice.files.delete(from)
  },
  readdir: async folder =>
    [...mockDevice.files.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
}))

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  async getGenericPassword({ service }) {
    const password =
      service === 'app.karaokerequest' ? mockDevice.secret : mockDevice.secrets.get(service)
    return password ? { password } : false
  },
  async setGenericPassword(_name, secret, { service }) {
    if (service === 'app.karaokerequest') mockDevice.secret = secret
    else mockDevice.secrets.set(service, secret)
  },
}))

jest.mock('@react-native-documents/picker', () => ({}))

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration() {},
  getCurrentPosition: found => found({ coords: mockDevice.position }),
}))

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockDevice.animateToRegion }))
    return <View testID="street-map" {...props} />
  }
  return { __esModule: true, default: MapView, Marker: View }
})
