/** "20,000". Written out because Intl number formatting is slow on Hermes. */
export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',')

/** "1 song", "2,000 songs". */
export const counted = (count: number, singular: string, plural = `${singular}s`): string =>
  `${formatCount(count)} ${count === 1 ? singular : plural}`

/** Counts code points, as JSON Schema and both databases do. */
export const isLongerThan = (text: string, characters: number): boolean =>
  text.length > characters && [...text].length > characters
