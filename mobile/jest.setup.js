require('react-native-reanimated').setUpTests()

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}))
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'))
jest.mock('@sayem314/react-native-keep-awake', () => ({ useKeepAwake: jest.fn() }))
