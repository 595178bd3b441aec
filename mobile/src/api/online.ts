import { create } from 'zustand'

interface Connection {
  /** What the device says of its network. */
  hasNetwork: boolean
  /** False from when the server fails to answer until it next does. */
  serverAnswers: boolean
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, serverAnswers: true }))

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
