const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six']

/** "+2", "−3" or "0". */
export function keyFigure(semitones: number): string {
  if (semitones === 0) return '0'
  return semitones > 0 ? `+${semitones}` : `−${-semitones}`
}

/** "two semitones higher", or "Original key". */
export function keyWords(semitones: number): string {
  if (semitones === 0) return 'Original key'
  const size = Math.abs(semitones)
  const direction = semitones > 0 ? 'higher' : 'lower'
  return `${COUNT_WORDS[size - 1]} ${size === 1 ? 'semitone' : 'semitones'} ${direction}`
}

/** "+2, two semitones higher", or "Original key". */
export const describeKey = (semitones: number): string =>
  semitones === 0 ? keyWords(0) : `${keyFigure(semitones)}, ${keyWords(semitones)}`
