// A browser has transitions of its own.
export { View as GlidingView } from 'react-native'
