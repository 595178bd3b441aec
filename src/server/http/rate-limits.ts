import type { FastifyRequest } from 'fastify'
import ipaddr from 'ipaddr.js'
import { LRUCache } from 'lru-cache'
import { MINUTE, SECOND } from '@domain/time'
import { TooFast } from './refusal'

/** Calls a minute, on each server. */
export const RATE_LIMITS = {
  patronReads: 1200,
  patronWrites: 600,
  /** Each of a host's devices fetches again on every change in a full room. */
  hostReads: 6000,
  hostWrites: 3000,
  imports: 60,
  /** By key. The upload of the largest songbook is 500 calls. */
  openkjCommands: 1200,
  /** New accounts, by address: a whole bar shares one. */
  joins: 1200,
  /** By address. */
  signIns: 1200,
  /** By account, from its own devices, once their address has none left. */
  returningSignIns: 30,
  /** By address: two tries each for 300 people. Right ones count too, or guessing would go on. */
  shortCodes: 600,
  /** By address: any other call without a valid token. */
  strangers: 3000,
} as const

export type RateLimit = keyof typeof RATE_LIMITS
export type Spend = (limit: RateLimit, spender: string) => void

const REMEMBERED_WINDOWS = 100_000

/** A home or a phone is given a whole IPv6 /64, so that counts as one address. */
export function networkOf({ ip = '' }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip) || ip.includes('.')) return ip
  return ipaddr.IPv6.parse(ip).toNormalizedString().split(':', 4).join(':')
}

/** Counts on the monotonic clock. By the wall clock, setting it back would lock everyone out. */
export function createRateLimiter(scale: number, elapsed = () => performance.now()): Spend {
  const windows = new LRUCache<string, { spent: number; endsAt: number }>({
    maxSize: REMEMBERED_WINDOWS,
    sizeCalculation: () => 1,
  })
  return (limit, spender) => {
    const key = `${limit} ${spender}`
    const now = elapsed()
    let window = windows.get(key)
    if (!window || window.endsAt <= now)
      windows.set(key, (window = { spent: 0, endsAt: now + MINUTE }))
    window.spent += 1
    if (window.spent > RATE_LIMITS[limit] * scale) {
      throw new TooFast(Math.ceil((window.endsAt - now) / SECOND))
    }
  }
}
