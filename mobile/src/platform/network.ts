import NetInfo from '@react-native-community/netinfo'

/** Reports whether the device has a network. Returns a function that stops it. */
export function watchNetwork(
  serverUrl: string,
  onChange: (connected: boolean) => void,
): () => void {
  // NetInfo would probe a Google address. A venue's own network may have no internet at all.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  })
  return NetInfo.addEventListener(state => onChange(state.isConnected !== false))
}
