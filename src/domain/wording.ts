/** "20,000". Written out because Intl number formatting is slow on Hermes. */
export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',')

/** "1 song", "2,000 songs". */
export const counted = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`

/** Counts code points, as JSON Schema and both databases do. */
export const isLongerThan = (text: string, characters: number): boolean =>
  text.length > characters && [...text].length > characters

/** "+2", "−3" or "0". */
export function signed(figure: number): string {
  if (figure === 0) return '0'
  return figure > 0 ? `+${figure}` : `−${-figure}`
}

/** "12 min", "2 h" or "1 h 15 min". */
export function describeMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`
  const rest = minutes % 60
  return `${(minutes - rest) / 60} h${rest === 0 ? '' : ` ${rest} min`}`
}
