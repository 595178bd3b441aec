import { plainName } from '@domain/search/normalise'

/** By GeoNames' first-level codes. Elsewhere, a larger town nearby tells namesakes apart. */
const REGIONS: Record<string, Record<string, string>> = {
  GB: { ENG: 'England', NIR: 'Northern Ireland', SCT: 'Scotland', WLS: 'Wales' },
  US: {
    AL: 'Alabama',
    AK: 'Alaska',
    AZ: 'Arizona',
    AR: 'Arkansas',
    CA: 'California',
    CO: 'Colorado',
    CT: 'Connecticut',
    DE: 'Delaware',
    DC: 'District of Columbia',
    FL: 'Florida',
    GA: 'Georgia',
    HI: 'Hawaii',
    ID: 'Idaho',
    IL: 'Illinois',
    IN: 'Indiana',
    IA: 'Iowa',
    KS: 'Kansas',
    KY: 'Kentucky',
    LA: 'Louisiana',
    ME: 'Maine',
    MD: 'Maryland',
    MA: 'Massachusetts',
    MI: 'Michigan',
    MN: 'Minnesota',
    MS: 'Mississippi',
    MO: 'Missouri',
    MT: 'Montana',
    NE: 'Nebraska',
    NV: 'Nevada',
    NH: 'New Hampshire',
    NJ: 'New Jersey',
    NM: 'New Mexico',
    NY: 'New York',
    NC: 'North Carolina',
    ND: 'North Dakota',
    OH: 'Ohio',
    OK: 'Oklahoma',
    OR: 'Oregon',
    PA: 'Pennsylvania',
    RI: 'Rhode Island',
    SC: 'South Carolina',
    SD: 'South Dakota',
    TN: 'Tennessee',
    TX: 'Texas',
    UT: 'Utah',
    VT: 'Vermont',
    VA: 'Virginia',
    WA: 'Washington',
    WV: 'West Virginia',
    WI: 'Wisconsin',
    WY: 'Wyoming',
  },
}

/** Where GeoNames' code is a number: the name, and the short form that people write. */
const NUMBERED_REGIONS: Record<string, Record<string, [name: string, short: string]>> = {
  AU: {
    '01': ['Australian Capital Territory', 'ACT'],
    '02': ['New South Wales', 'NSW'],
    '03': ['Northern Territory', 'NT'],
    '04': ['Queensland', 'QLD'],
    '05': ['South Australia', 'SA'],
    '06': ['Tasmania', 'TAS'],
    '07': ['Victoria', 'VIC'],
    '08': ['Western Australia', 'WA'],
  },
  CA: {
    '01': ['Alberta', 'AB'],
    '02': ['British Columbia', 'BC'],
    '03': ['Manitoba', 'MB'],
    '04': ['New Brunswick', 'NB'],
    '05': ['Newfoundland and Labrador', 'NL'],
    '07': ['Nova Scotia', 'NS'],
    '08': ['Ontario', 'ON'],
    '09': ['Prince Edward Island', 'PE'],
    '10': ['Quebec', 'QC'],
    '11': ['Saskatchewan', 'SK'],
    '12': ['Yukon', 'YT'],
    '13': ['Northwest Territories', 'NT'],
    '14': ['Nunavut', 'NU'],
  },
}

const INITIALS: Record<string, string> = { GB: 'UK', US: 'USA', AE: 'UAE' }

export interface Region {
  country: string
  region: string
}

let countries: Intl.DisplayNames | undefined

/** Such as ["Ohio", "United States"]. */
export function regionNames({ country, region }: Region): string[] {
  countries ??= new Intl.DisplayNames('en', { type: 'region' })
  const regionName = REGIONS[country]?.[region] ?? NUMBERED_REGIONS[country]?.[region]?.[0]
  return [regionName, countries.of(country)].filter(name => name !== undefined)
}

function codesOf({ country, region }: Region): (string | undefined)[] {
  return [country, INITIALS[country], NUMBERED_REGIONS[country]?.[region]?.[1] ?? region]
}

/** Whether plain words are the start of a region's or its country's name, or one of their codes. */
const isCalled = (place: Region, words: string): boolean =>
  codesOf(place).includes(words.toUpperCase()) ||
  regionNames(place).some(name => plainName(name).startsWith(words))

/** Whether the words name a place's region, its country, or one after the other. */
export const isIn = (place: Region, words: string[]): boolean =>
  words.some(
    (_, split) =>
      (split === 0 || isCalled(place, words.slice(0, split).join(' '))) &&
      isCalled(place, words.slice(split).join(' ')),
  )
