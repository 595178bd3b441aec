import type { Device, CallDetails } from '@domain/call'
import { confirmDelivery, registerDevice } from '../api/calls/alerts'
import type { Http } from '../api/http'
import { LiveConnection, type ConnectionOptions } from './connection'
import { createMessageBus, type PushService } from './push-service'

interface Options
  extends Omit<ConnectionOptions, 'onEvent'>, Pick<PushService, 'requestPermission'> {
  http: Http
  describeDevice(): Promise<Device>
}

export interface SocketPushService extends PushService {
  connection: LiveConnection
  /** Tells the host that this device showed the call. */
  acknowledge(summons: CallDetails): void
}

/** Push over our own server's WebSocket. */
export function createSocketPushService(options: Options): SocketPushService {
  const { http, describeDevice, requestPermission } = options
  const { emit, onMessage } = createMessageBus()
  const connection = new LiveConnection({ ...options, onEvent: emit })
  return {
    connection,
    onMessage,
    requestPermission,
    register: async () => void (await registerDevice(http, await describeDevice())),
    acknowledge({ requestId, calledAt }) {
      if (connection.send({ type: 'delivered', requestId, calledAt })) return
      // If this is lost too, the call is replayed and acknowledged again.
      confirmDelivery(http, requestId, calledAt).catch(() => undefined)
    },
  }
}
