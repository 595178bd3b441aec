import { SECOND } from '@domain/time'

export const LIMITS = {
  messageBytes: 4096,
  messagesPerWindow: 100,
  messageWindowMs: 10 * SECOND,
  helloWithinMs: 10 * SECOND,
  /** A client that lets this much pile up unread is gone. */
  unsentBytes: 256 * 1024,
  connections: 20_000,
  connectionsPerAccount: 100,
  /** Only those that have not yet signed in count, since a whole bar shares one address. */
  strangersPerAddress: 2000,
}
