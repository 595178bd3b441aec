// The file library would convert text a byte at a time in JavaScript, which Hermes only interprets,
// and lets bad UTF-8 through. These built-ins are native, and strict. Hermes has no TextDecoder.
import { readFile, writeFile } from '@dr.pogodin/react-native-fs'

declare function atob(base64: string): string
declare function btoa(bytes: string): string

/** One character for each byte. */
export const readBytes = async (path: string): Promise<string> =>
  atob(await readFile(path, 'base64'))

export const decodeUtf8 = (bytes: string): string => decodeURIComponent(escape(bytes))

/** Half a surrogate pair, as at the end of a cut text, is written as a replacement character. */
export function writeText(path: string, text: string): Promise<void> {
  const bytes = unescape(encodeURIComponent(text.replace(/[\ud800-\udfff]/gu, '\ufffd')))
  return writeFile(path, btoa(bytes), 'base64')
}
