// The file library would convert text a byte at a time in JavaScript, which Hermes only interprets,
// and lets bad UTF-8 through. These built-ins are native, and strict. Hermes has no TextDecoder.
import { read, stat, writeFile } from '@dr.pogodin/react-native-fs'
import { MB } from '@domain/sizes'

declare function atob(base64: string): string
declare function btoa(bytes: string): string

/** A part is held several times over on Android's small Java heap. */
const PART_BYTES = MB

/** The last character of a part, if it has several bytes: the rest may be in the next. */
const LAST_WIDE_CHARACTER = /[\xc0-\xff][\x80-\xbf]{0,2}$/

/** One character for each byte. Android fails a read that starts at the end. */
const readBytes = async (path: string, start: number, end: number): Promise<string> =>
  start < end ? atob(await read(path, end - start, start, 'base64')) : ''

export const readFirstBytes = async (path: string, count: number): Promise<string> =>
  readBytes(path, 0, Math.min(count, (await stat(path)).size))

/** Throws a URIError at the first part that is not UTF-8. */
export async function readText(path: string): Promise<string> {
  const { size } = await stat(path)
  const parts: string[] = []
  let carried = ''
  for (let start = 0; start < size; start += PART_BYTES) {
    const end = Math.min(start + PART_BYTES, size)
    const bytes = carried + (await readBytes(path, start, end))
    carried = (end < size && bytes.slice(-3).match(LAST_WIDE_CHARACTER)?.[0]) || ''
    parts.push(decodeURIComponent(escape(bytes.slice(0, bytes.length - carried.length))))
  }
  return parts.join('')
}

/** Half a surrogate pair, as at the end of a cut text, is written as a replacement character. */
export function writeText(path: string, text: string): Promise<void> {
  const bytes = unescape(encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd')))
  return writeFile(path, btoa(bytes), 'base64')
}
