import type { CallDetails, Device } from '@domain/call'
import type { LiveEvent } from '@domain/events'
import type { Http } from '@app/api/http'
import { LiveConnection, type ConnectionOptions } from '@app/api/live/connection'
import type { Permission } from '@app/platform/alert-device'
import { confirmDelivery, registerDevice } from './api'

export type MessageHandler = (event: LiveEvent) => void

export interface PushService {
  requestPermission(): Promise<Permission>
  /** Tells the server of this device. */
  register(): Promise<void>
  /** Returns a function that removes the handler. */
  onMessage(handler: MessageHandler): () => void
}

export function createMessageBus(): Pick<PushService, 'onMessage'> & { emit: MessageHandler } {
  const handlers = new Set<MessageHandler>()
  return {
    emit: event => handlers.forEach(handler => handler(event)),
    onMessage(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
  }
}

/** Needs no server: it gives the permission that it was made with, and the events passed to `emit`. */
export const createLocalPushService = (
  permission: Permission = 'granted',
): PushService & { emit: MessageHandler } => ({
  ...createMessageBus(),
  requestPermission: async () => permission,
  register: async () => undefined,
})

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
