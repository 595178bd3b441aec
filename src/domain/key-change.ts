import { MAX_KEY_CHANGE } from './request'
import { signed } from './wording'

/** From six semitones down to six up. */
const KEY_WORDS = [
  'six semitones lower',
  'five semitones lower',
  'four semitones lower',
  'three semitones lower',
  'two semitones lower',
  'one semitone lower',
  'Original key',
  'one semitone higher',
  'two semitones higher',
  'three semitones higher',
  'four semitones higher',
  'five semitones higher',
  'six semitones higher',
]

/** A key change as every screen writes it. */
export const formatKey = (semitones: number): string => signed(semitones)

/** "+2, two semitones higher", or "Original key". */
export function describeKey(semitones: number): string {
  const words = KEY_WORDS[semitones + MAX_KEY_CHANGE]
  return semitones === 0 ? words : `${formatKey(semitones)}, ${words}`
}
