import type { Coordinates } from '../venue'

const NUMBER = String.raw`\d+(?:\.\d+)?`
const ANGLE = String.raw`([-+]?${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*["″”])?)?\s*([NSEW])?`
const PAIR = new RegExp(String.raw`^\(?${ANGLE}(?:\s*[,;]\s*|\s+)${ANGLE}\)?$`, 'i')

/** Where links from map apps hold a position, the marked place before the middle of the view. */
const IN_LINKS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:^geo:|[?&](?:ll|q|query|coordinate)=)(-?[\d.]+)(?:,|%2C)(-?[\d.]+)/i,
  /\/@(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
]

function toDegrees([degrees, minutes = '0', seconds = '0', side = '']: string[]): number {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600
  return degrees.startsWith('-') || /[SW]/i.test(side) ? -size : size
}

function readPair(text: string): number[] | undefined {
  const hasDecimalCommas = /^[^.,]*\d,\d[^.,]*,?[^.,]*\d,\d[^.,]*$/.test(text)
  const match = PAIR.exec(hasDecimalCommas ? text.replace(/(\d),(\d)/g, '$1.$2') : text)
  if (!match) return undefined
  const angles = [toDegrees(match.slice(1, 5)), toDegrees(match.slice(5))]
  return /[EW]/i.test(match[4] ?? '') ? angles.reverse() : angles
}

/** Reads what people paste: "51.5, -0.12", 51°30'26"N 0°7'39"W, or a link from a map app. */
export function readCoordinates(pasted: string): Coordinates | 'out-of-range' | null {
  const text = pasted.trim().replace(/−/g, '-').replace(/\s+/g, ' ')
  const inLink = IN_LINKS.map(pattern => pattern.exec(text)).find(Boolean)
  const pair = inLink?.slice(1).map(Number) ?? readPair(text)
  if (!pair) return null
  const [lat, lng] = pair
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : 'out-of-range'
}

export const roundCoordinates = ({ lat, lng }: Coordinates, decimals: number): Coordinates => ({
  lat: Number(lat.toFixed(decimals)),
  lng: Number(lng.toFixed(decimals)),
})

export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`
