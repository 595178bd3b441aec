import type { LiveEvent } from '@domain/events'

/** `unavailable` is a browser that has no notifications, such as on a page without HTTPS. */
export type Permission = 'granted' | 'denied' | 'unasked' | 'unavailable'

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
