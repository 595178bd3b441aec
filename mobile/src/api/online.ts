import { create } from 'zustand'

interface Connection {
  /** What the device says of its network. */
  hasNetwork: boolean
  /** False from when the server fails to answer until it next does. */
  serverAnswers: boolean
  /** What a proxy answered in the server's place, in words for the user. */
  proxyFault: string | null
  /** Calls get through, but the live connection does not. Found out only for staff. */
  socketBlocked: boolean
}

export const useConnection = create<Connection>(() => ({
  hasNetwork: true,
  serverAnswers: true,
  proxyFault: null,
  socketBlocked: false,
}))

export const isOnline = (connection = useConnection.getState()): boolean =>
  connection.hasNetwork && connection.serverAnswers

export const useOnline = (): boolean => useConnection(isOnline)

export const whenOnline = (): Promise<void> =>
  new Promise(resolve => {
    if (isOnline()) return resolve()
    const stop = useConnection.subscribe(connection => {
      if (!isOnline(connection)) return
      stop()
      resolve()
    })
  })
