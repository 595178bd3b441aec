import NetInfo from '@react-native-community/netinfo'

/** Reports whether the device has a network. Returns a function that stops it. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // NetInfo would probe a Google address. Our own calls show whether our server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return NetInfo.addEventListener(state => onChange(state.isConnected !== false))
}
