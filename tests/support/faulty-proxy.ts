import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** Bad Wi-Fi on loopback, between one device and a server. */
export async function startFaultyProxy(server) {
  let target = new URL(server.url)
  const links = new Set()
  let newLinks = 'pass'

  const proxy = createServer({ noDelay: true }, near => {
    if (newLinks === 'refuse') return near.resetAndDestroy()
    const far = connect({ host: target.hostname, port: Number(target.port), noDelay: true })
    const link = { near, far, silent: newLinks === 'swallow' }
    links.add(link)
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', bytes => link.silent || to.write(bytes))
      from.on('error', () => undefined)
      from.on('close', () => {
        if (!link.silent) to.end()
        if (to.destroyed) links.delete(link)
      })
    }
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  function drop() {
    for (const { near, far } of links) for (const side of [near, far]) side.destroy()
    links.clear()
  }
  function silence() {
    for (const link of links) link.silent = true
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Cuts the open connections, and both ends are told. */
    drop,
    /** The open connections pass nothing more, and neither end is told. */
    silence,
    /** Drops, and refuses new connections until `restore`. */
    goDown() {
      newLinks = 'refuse'
      drop()
    },
    /** Silences, and new connections hang until `restore`. */
    goDark() {
      newLinks = 'swallow'
      silence()
    },
    restore: () => void (newLinks = 'pass'),
    /** Restores, to a server that has come back on another port. */
    pointAt(url) {
      target = new URL(url)
      newLinks = 'pass'
    },
    close() {
      proxy.close()
      drop()
    },
  }
}
