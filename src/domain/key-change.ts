import { signed } from './wording'

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six']

/** A key change as every screen writes it. */
export const formatKey = (semitones: number): string => signed(semitones)

/** "two semitones higher", or "Original key". */
function keyWords(semitones: number): string {
  if (semitones === 0) return 'Original key'
  const size = Math.abs(semitones)
  const direction = semitones > 0 ? 'higher' : 'lower'
  return `${COUNT_WORDS[size - 1]} ${size === 1 ? 'semitone' : 'semitones'} ${direction}`
}

/** "+2, two semitones higher", or "Original key". */
export const describeKey = (semitones: number): string =>
  semitones === 0 ? keyWords(0) : `${formatKey(semitones)}, ${keyWords(semitones)}`
