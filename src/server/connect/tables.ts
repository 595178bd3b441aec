import type { PosterRecord } from '@domain/poster'

interface PhoneCheckRow {
  id: string
  hostId: string
  /** JSON: the latest `PhoneReport`. */
  report: string | null
  createdAt: number
}

declare module '../db/store' {
  interface Tables {
    posters: PosterRecord & { venueId: string }
    phoneChecks: PhoneCheckRow
  }
}
