/** Why a server has no address of its own to give. */
export const NO_ADDRESS_REASONS = ['loopback_only', 'no_network', 'use_own'] as const
export type NoAddressReason = (typeof NO_ADDRESS_REASONS)[number]

/** The address that a server wants in links. It has either a `url` or a `reason`. */
export interface ServerAddress {
  url?: string
  reason?: NoAddressReason
}

/** Whether an address can be reached only from the network that the server is on. */
export const isOnLocalNetwork = (serverUrl: string): boolean =>
  /^https?:\/\/((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[^/:]+\.local)(:|\/|$)/i.test(
    serverUrl,
  )
