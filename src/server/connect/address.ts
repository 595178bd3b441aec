// The address that posters and shared links carry.
import type { IncomingHttpHeaders } from 'node:http'
import type { AddressInfo } from 'node:net'
import { networkInterfaces } from 'node:os'
import Joi from 'joi'
import { NO_ADDRESS_REASONS, type ServerAddress } from '@domain/address'
import { isLoopback } from '@domain/links'
import {
  isLoopbackOnly,
  networkAddresses,
  networkUrls,
  rangeOf,
  type Interfaces,
  type Listener,
} from '../common/network-address'
import { replySchema } from '../http/api'
import { defineRoutes } from '../http/routes'

interface Asker {
  /** The other end of the socket. */
  peer: string
  httpVersion: string
  headers: IncomingHttpHeaders
}

/** Such as "laptop" or "laptop.local", which many phones cannot look up. */
const COMPUTER_NAME = /^[\w-]+(\.local)?$/i

/** At its defaults nginx adds no header, but it speaks HTTP/1.0, which no browser does. */
const cameThroughProxy = ({ headers, httpVersion }: Asker): boolean =>
  httpVersion === '1.0' ||
  Object.keys(headers).some(name => /^(x-forwarded-|forwarded$|x-real-ip$|via$)/.test(name))

/**
 * Whether the asker is nearby, and came by an address that a patron's phone could not use. Nobody
 * else is told the network address: they have one that works, and may be strangers.
 */
function needsNetworkAddress(asker: Asker, { isHttps }: Listener, interfaces: Interfaces): boolean {
  const { peer, headers } = asker
  if (cameThroughProxy(asker) || rangeOf(peer) === 'unicast') return false
  const host = (headers.host ?? '').replace(/:\d+$/, '')
  const isOwn = (address: string): boolean =>
    Object.values(interfaces).some(infos => infos?.some(info => info.address === address))
  // From any other peer, this is a container's published port, and its own address is no use.
  if (isLoopback(`http://${host}`) || (!isHttps && COMPUTER_NAME.test(host)))
    return rangeOf(peer) === 'loopback' || isOwn(peer)
  return isOwn(host) && !networkAddresses(interfaces).includes(host)
}

export function addressFor(
  asker: Asker,
  listener: Listener,
  interfaces: Interfaces,
): ServerAddress {
  if (!needsNetworkAddress(asker, listener, interfaces)) return { reason: 'use_own' }
  if (isLoopbackOnly(listener)) return { reason: 'loopback_only' }
  const [url] = networkUrls(listener, interfaces)
  return url ? { url } : { reason: 'no_network' }
}

export const addressRoutes = defineRoutes(({ settings }) => ({
  'GET /address': {
    summary: "The address to put in links, where it differs from the caller's own",
    access: 'public',
    reply: replySchema<ServerAddress>({
      url: Joi.string().optional(),
      reason: Joi.string()
        .valid(...NO_ADDRESS_REASONS)
        .optional(),
    }),
    async handle({ server, socket, raw, headers }) {
      if (settings.sharedUrl) return { url: settings.sharedUrl }
      return addressFor(
        { peer: socket.remoteAddress ?? '', httpVersion: raw.httpVersion, headers },
        { ...(server.server.address() as AddressInfo), isHttps: settings.tls !== null },
        // Read each time, since a laptop changes networks while it serves.
        networkInterfaces(),
      )
    },
  },
}))
