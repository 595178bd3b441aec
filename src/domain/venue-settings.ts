export const MAX_HIDDEN_WORDS = 200
export const MAX_HIDDEN_WORD_LENGTH = 40
export const MAX_HOUSE_RULES_LENGTH = 300
export const MAX_HOUSE_RULES_LINES = 5

export interface VenueSwitches {
  /** Keeps the queue in a fair order as requests are accepted. */
  rotation: boolean
  /** Accepts each request as it arrives. */
  autoAccept: boolean
  /** Lets singers see the queue. */
  showQueue: boolean
  /** Keeps songs that are tagged explicit from singers. */
  hideExplicit: boolean
  /** On the map. Otherwise only its link leads to it. */
  listed: boolean
  /** Shows its times with am and pm. */
  twelveHour: boolean
}

/** What a host can leave alone. */
export interface VenueSettings extends VenueSwitches {
  /** Songs with one of these words are kept from singers. */
  hiddenWords: string[]
  /** A few lines of plain text for singers. */
  houseRules: string
}

export const DEFAULT_VENUE_SETTINGS: VenueSettings = {
  rotation: false,
  autoAccept: false,
  showQueue: false,
  hideExplicit: false,
  listed: true,
  twelveHour: false,
  hiddenWords: [],
  houseRules: '',
}
