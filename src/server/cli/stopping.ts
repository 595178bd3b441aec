import type { Socket } from 'node:net'
import { SECOND } from '@domain/time'
import type { Api } from '../http/api'

const GRACE = 20 * SECOND

export const askedToStop = (): Promise<unknown> =>
  new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve)
    // npm passes a signal to its shell, which may end without passing it on.
    if (['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) {
      const shell = process.ppid
      setInterval(() => process.ppid !== shell && resolve(null), SECOND / 4).unref()
    }
  })

/**
 * Gives a function that stops the server once its running calls are answered. Left to itself, Node
 * would also wait for their connections to time out, and for those that a browser opened in advance.
 */
export function prepareToStop(api: Api): () => Promise<void> {
  const sockets = new Set<Socket>()
  api.server.on('connection', socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)))
  })

  return async () => {
    const deadline = performance.now() + GRACE
    const sweeping = setInterval(() => {
      api.server.closeIdleConnections()
      const isOverdue = performance.now() > deadline
      for (const socket of sockets) if (isOverdue || socket.bytesRead === 0) socket.destroy()
    }, SECOND / 10)
    await api.close()
    clearInterval(sweeping)
  }
}
