import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { onTestFinished } from 'vitest'

/** A network link on loopback that a test can point elsewhere, cut or silence. */
export async function startRelay(targetUrl) {
  let target = new URL(targetUrl)
  const sockets = new Set()

  const server = createServer(near => {
    if (!target) return near.destroy()
    const far = connect(Number(target.port), target.hostname)
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay())
      from.on('error', () => {}).on('close', () => sockets.delete(from) && to.destroy())
      from.pipe(to)
    }
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')

  function cut() {
    target = null
    for (const socket of sockets) socket.destroy()
  }
  onTestFinished(() => {
    cut()
    server.close()
  })

  return {
    url: Object.assign(new URL(targetUrl), { port: server.address().port }).href.replace(/\/$/, ''),
    /** Ends its connections and refuses new ones. */
    cut,
    /** Its present connections stay open and carry nothing more. */
    silence: () => sockets.forEach(socket => socket.unpipe().resume()),
    pointAt: url => void (target = new URL(url)),
  }
}
