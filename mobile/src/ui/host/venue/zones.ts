import type { Timezone } from '@domain/place'
import { fold, runsOf } from '@domain/search/normalise'
import { timeAt } from './week'

/** "America/New York". */
export const zoneTitle = (name: string): string => name.replace(/_/g, ' ')

/** "UTC−05:00". */
export const describeUtcOffset = (minutes: number): string =>
  `UTC${minutes < 0 ? '−' : '+'}${timeAt(Math.abs(minutes))}`

const wordsOf = (text: string): string[] => runsOf(fold(text))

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
