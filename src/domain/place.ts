import type { Coordinates } from './venue'

export const MAX_PLACE_QUERY_LENGTH = 100

export interface Place extends Coordinates {
  name: string
  /** ISO 3166, such as "GB". */
  country: string
  timezone: string
}

export interface FoundPlace extends Place {
  /** Tells towns of one name apart: "Ohio, United States, near Dayton". */
  whereabouts: string
}

export interface Timezone {
  /** IANA. */
  name: string
  /** How far its clocks are ahead of UTC now. */
  utcOffsetMin: number
}
