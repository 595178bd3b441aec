import websocket from '@fastify/websocket'
import type { Context } from '../context'
import { UNMETERED, type Api } from '../http/api'
import { networkOf } from '../http/rate-limits'
import { Hub } from './hub'
import { LIMITS } from './limits'

export async function liveRoutes(api: Api, context: Context): Promise<void> {
  const hub = new Hub(context, error => api.log.error(error))

  await api.register(websocket, {
    options: { maxPayload: LIMITS.messageBytes },
    // A broken or oversized frame is the client's fault, and ws has already sent the close code.
    errorHandler: (_error, socket) => socket.terminate(),
    async preClose() {
      await hub.close()
      // A client that has gone silent would never finish the closing handshake.
      for (const socket of api.websocketServer.clients) socket.terminate()
    },
  })

  // The hub has limits of its own, which let everyone back in at once after a restart.
  api.get('/events', { config: UNMETERED, websocket: true }, (socket, request) =>
    hub.accept(socket, networkOf(request)),
  )
}
