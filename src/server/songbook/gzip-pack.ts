// One gzip file whose columns are deflated side by side, each in the way that suits it.
import { promisify } from 'node:util'
import { constants, crc32, deflateRaw } from 'node:zlib'
import type { PackedBook } from '@domain/search/pack'
import { KB } from '@domain/sizes'

/** RFC 1952: deflate, with no name or date. */
const HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff)
/** Short repeats among digits are chance, and cost more to point at than to write. */
const MOSTLY_DIGITS = ['codes', 'otherCodes', 'numberSteps']

export async function gzipPack(pack: PackedBook): Promise<Uint8Array> {
  let [checksum, length] = [0, 0]
  const parts = Object.entries(pack).map(([name, column], at, { length: count }) => {
    const isLast = at === count - 1
    const json = Buffer.from(
      `${at === 0 ? '{' : ','}"${name}":${JSON.stringify(column)}${isLast ? '}' : ''}`,
    )
    checksum = crc32(json, checksum)
    length += json.length
    return promisify(deflateRaw)(json, {
      strategy: MOSTLY_DIGITS.includes(name) ? constants.Z_FILTERED : constants.Z_DEFAULT_STRATEGY,
      // A flush ends on a whole byte and leaves the stream open, so the next part can follow it.
      finishFlush: isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH,
      chunkSize: Math.min(256 * KB, KB + json.length),
    })
  })
  const trailer = Buffer.alloc(8)
  trailer.writeUInt32LE(checksum, 0)
  trailer.writeUInt32LE(length, 4)
  return Buffer.concat([HEADER, ...(await Promise.all(parts)), trailer])
}
