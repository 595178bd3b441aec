import { onTestFinished } from 'vitest'
import { startFaultyProxy } from './faulty-proxy'

/** A faulty proxy for the length of a test, before a server or a database. */
export async function startRelay(url) {
  const proxy = await startFaultyProxy({ url })
  onTestFinished(proxy.close)
  const relayed = Object.assign(new URL(url), { host: new URL(proxy.url).host })
  return { ...proxy, url: relayed.href.replace(/\/$/, '') }
}
