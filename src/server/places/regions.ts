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

const INITIALS: Record<string, string> = { GB: 'UK', US: 'USA', AE: 'UAE' }

export interface Region {
  country: string
  region: string
}

let countries: Intl.DisplayNames | undefined

/** Such as ["Ohio", "United States"]. */
export function regionNames({ country, region }: Region): string[] {
  countries ??= new Intl.DisplayNames('en', { type: 'region' })
  return [REGIONS[country]?.[region], countries.of(country)].filter(name => name !== undefined)
}

/** Whether plain words are the start of a region's or its country's name, or one of their codes. */
export const isCalled = (place: Region, words: string): boolean =>
  [place.country, place.region, INITIALS[place.country]].includes(words.toUpperCase()) ||
  regionNames(place).some(name => plainName(name).startsWith(words))
