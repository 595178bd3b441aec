export interface KeyRow {
  hostId: string
  hash: string
  createdAt: number
  lastCalledAt: number | null
  /** The venue that OpenKJ last asked about. It may have been deleted since. */
  venueId: string | null
  serial: number
  /** Of all that OpenKJ could read when `serial` was set. */
  digest: string
  /** How many of its commands were refused, and the latest that the host should know of. */
  refusals: number
  refusal: string | null
  refusedAt: number | null
}

/** A request that has been on OpenKJ's list. */
export interface ListingRow {
  requestId: string
  /** JSON: the `Track` that OpenKJ was last given. */
  listed: string
  /** JSON: the `Track` that the host took off the list. */
  taken: string | null
}

declare module '../db/store' {
  interface Tables {
    openkjKeys: KeyRow
    openkjRequests: ListingRow
  }
}
