import { foldText, letterRunsOf } from '@domain/search/normalise'
import type { FoundTown, Timezone } from '@domain/town'
import { timeAt } from './week'

/** "America/New York". */
export const zoneTitle = (name: string): string => name.replace(/_/g, ' ')

/** "UTC−05:00". */
export const describeUtcOffset = (minutes: number): string =>
  `UTC${minutes < 0 ? '−' : '+'}${timeAt(Math.abs(minutes))}`

const wordsOf = (text: string): string[] => letterRunsOf(foldText(text))

/** The zones whose names hold every typed word. With none typed, those on `current`'s clock. */
export function findZones(zones: Timezone[], typed: string, current: string): Timezone[] {
  const words = wordsOf(typed)
  if (words.length === 0) {
    const own = zones.filter(({ name }) => name === current)
    const region = current.split('/')[0]
    return own.concat(
      zones.filter(
        ({ name, utcOffsetMin }) =>
          name !== current && name.startsWith(region) && utcOffsetMin === own[0]?.utcOffsetMin,
      ),
    )
  }
  return zones.filter(({ name }) => {
    const nameWords = wordsOf(zoneTitle(name))
    return words.every(word => nameWords.some(nameWord => nameWord.startsWith(word)))
  })
}

export interface ZoneChoice extends Timezone {
  /** The town that it was found by, such as "Delhi, India". */
  town?: string
}

/** Zones are named after few cities, so the zones of towns by the typed name follow, each once. */
export function withTownZones(
  named: Timezone[],
  towns: FoundTown[],
  zones: Timezone[],
): ZoneChoice[] {
  const choices = new Map<string, ZoneChoice>(named.map(zone => [zone.name, zone]))
  for (const { name, whereabouts, timezone } of towns) {
    const zone = zones.find(candidate => candidate.name === timezone)
    if (zone && !choices.has(timezone))
      choices.set(timezone, { ...zone, town: `${name}, ${whereabouts}` })
  }
  return [...choices.values()]
}
