import type { Coordinates } from './venue'

export const MAX_TOWN_QUERY_LENGTH = 100

export interface Town extends Coordinates {
  name: string
  /** ISO 3166, such as "GB". */
  country: string
  timezone: string
}

export interface FoundTown extends Town {
  /** Tells towns of one name apart: "Ohio, United States, near Dayton". */
  whereabouts: string
}

export interface Timezone {
  /** IANA. */
  name: string
  /** How far its clocks are ahead of UTC now. */
  utcOffsetMin: number
}
