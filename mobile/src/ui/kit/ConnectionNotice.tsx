import Unplug from 'lucide-react-native/icons/unplug'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { create } from 'zustand'
import { useConnection, useOnline } from '@app/api/online'
import { Button } from './Button'
import { Notice } from './Notice'

/** Until the app is next opened: the night can go on, and the queue needs the room. */
const useHasReadOfBlock = create<boolean>(() => false)

/** What stands between this device and the server, if anything. */
export function ConnectionNotice({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const online = useOnline()
  const proxyFault = useConnection(connection => connection.hasNetwork && connection.proxyFault)
  const socketBlocked = useConnection(connection => connection.socketBlocked)
  const hasRead = useHasReadOfBlock()
  if (online && (!socketBlocked || hasRead)) return null
  return (
    <View style={style}>
      {online ? (
        <Notice
          tone="accent"
          icon={Unplug}
          title="The live connection is blocked"
          message="Requests and calls arrive a few seconds late. Whoever runs the proxy must let WebSockets through to /events: in nginx, pass on the Upgrade header. With no proxy, try another network."
        >
          <Button
            label="Carry on"
            look="secondary"
            compact
            onPress={() => useHasReadOfBlock.setState(true)}
          />
        </Notice>
      ) : (
        <Notice
          tone="danger"
          icon={WifiOff}
          title="Offline"
          message={
            proxyFault || 'Showing what was last saved. Nothing can be sent until you are back.'
          }
        />
      )}
    </View>
  )
}
