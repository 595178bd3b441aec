/** What the server keeps of a venue's poster. The Wi-Fi's name and password are never sent to it. */
export interface PosterRecord {
  shortCode: string
  /** The server's address as the host last printed it. */
  printedUrl: string | null
}

/** Nothing that looks like another character, and no vowel to spell a word with. */
export const SHORT_CODE_ALPHABET = '23456789bcdfghjkmnpqrstvwxyz'
export const SHORT_CODE_LENGTH = 8

/** Case, spaces and punctuation do not count. */
export const plainShortCode = (typed: string): string =>
  typed.toLowerCase().replace(/[^a-z\d]/g, '')

/** As short as a browser's address bar allows. With a port, it would take HTTPS for HTTP. */
export function shortAddress(serverUrl: string, shortCode: string): string {
  const start = /^https:\/\/[^/]+:\d+/.test(serverUrl) ? serverUrl : serverUrl.split('://')[1]
  return `${start}/j/${shortCode.replace(/.{4}\B/g, '$&-')}`
}

export interface Wifi {
  name: string
  /** Empty on an open network. */
  password: string
  isHidden: boolean
}

const escapeField = (text: string): string => text.replace(/[\\;,:"]/g, '\\$&')

/** What a phone's camera reads as a network to join. `WPA` stands for WPA2 and WPA3 too. */
export function wifiCode({ name, password, isHidden }: Wifi): string {
  const fields = [
    password ? 'T:WPA' : 'T:nopass',
    `S:${escapeField(name)}`,
    password && `P:${escapeField(password)}`,
    isHidden && 'H:true',
  ]
  return `WIFI:${fields.filter(Boolean).join(';')};;`
}

/** The standard allows 32 bytes, which is never more than 32 characters. */
export const MAX_WIFI_NAME = 32
export const WIFI_PASSWORD_LENGTH = { min: 8, max: 64 }
