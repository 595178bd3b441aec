/**
 * How a duplicate is found: four bytes for each song number, kept in blocks. A scan of them gives
 * the few songs worth comparing in full. With a database index in their place, a part
 * would rewrite most of its pages, and take twice as long in a large book as in an empty one.
 *
 * A deleted song's fingerprint is harmless, so it stays until its whole block is empty.
 */
import { crc32 } from 'node:zlib'
import { sql } from 'kysely'
import type { SongName } from '@domain/search/same-song'
import { duplicateKeyOf } from '@domain/song'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'

const BLOCK_SIZE = 1024
/** Eight times a full book's. Only deleting nearly all of millions of songs leaves so many. */
const MAX_BLOCKS = 4096

/**
 * Raise it with any change to `fingerprintOf` or `duplicateKeyOf`. The songs of a block that another
 * version wrote are then all compared in full. A block without a version is of version 1.
 * Former names store theirs too, and need a migration.
 */
const VERSION = 1
/** No fingerprint is negative. */
const UNKNOWN = -1
const ENDINGS = 2 ** 18

/** Zlib's table for CRC-32, read back from it. */
const CRC_TABLE = Int32Array.from(
  { length: 256 },
  (_entry, byte) => ~crc32(Uint8Array.of(byte), 0xffffffff),
)

const addByte = (crc: number, byte: number): number => CRC_TABLE[(crc ^ byte) & 0xff] ^ (crc >>> 8)

/** Adds the text in lower case. Null unless it is printable ASCII. */
function addLowerCase(crc: number, text: string): number | null {
  for (let at = 0; at < text.length; at++) {
    const byte = text.charCodeAt(at)
    if (byte < 0x20 || byte > 0x7e) return null
    crc = addByte(crc, byte >= 0x41 && byte <= 0x5a ? byte + 0x20 : byte)
  }
  return crc
}

/**
 * Thirty bits of the CRC-32 of the song's duplicate key, which the engine holds without allocating.
 * Making the keys took a third of the time of reading a file, so an ASCII name does without one.
 */
export function fingerprintOf(song: SongName): number {
  const afterArtist = addLowerCase(~0, song.artist)
  const crc = afterArtist === null ? null : addLowerCase(addByte(afterArtist, 0x0a), song.title)
  return (crc === null ? crc32(duplicateKeyOf(song)) : ~crc) >>> 2
}

const areDuplicates = (one: SongName, other: SongName): boolean =>
  (one.artist === other.artist && one.title === other.title) ||
  duplicateKeyOf(one) === duplicateKeyOf(other)

/** Finds a song's duplicate among many. Only names that share a fingerprint are compared. */
export class SongsByName<Song extends SongName> {
  private readonly byFingerprint = new Map<number, Song>()
  /** The few whose fingerprint another song had first. */
  private readonly byKey = new Map<string, Song>()

  get(song: SongName, fingerprint: number): Song | undefined {
    const first = this.byFingerprint.get(fingerprint)
    return !first || areDuplicates(first, song) ? first : this.byKey.get(duplicateKeyOf(song))
  }

  add(song: Song, fingerprint: number): void {
    if (this.byFingerprint.has(fingerprint)) this.byKey.set(duplicateKeyOf(song), song)
    else this.byFingerprint.set(fingerprint, song)
  }
}

const encode = (block: Int32Array): string =>
  `${Buffer.from(block.buffer).toString('base64')}:${VERSION}`

function decode(text: string): Int32Array {
  const [base64, version = 1] = text.split(':')
  const block = new Int32Array(BLOCK_SIZE)
  if (Number(version) !== VERSION) return block.fill(UNKNOWN)
  Buffer.from(block.buffer).write(base64, 'base64')
  return block
}

export async function numbersMatching(
  db: Db,
  songbookId: string,
  wanted: readonly { fingerprint: number }[],
): Promise<number[]> {
  const stored = await db
    .selectFrom('fingerprintBlocks')
    .select(['firstNumber', 'fingerprints'])
    .where('songbookId', '=', songbookId)
    .execute()
  if (stored.length === 0) return []
  const fingerprints = new Set<number>()
  // The last bits rule out most of a large book, many times faster than the set can.
  const endings = new Uint8Array(ENDINGS)
  for (const { fingerprint } of wanted) {
    fingerprints.add(fingerprint)
    endings[fingerprint % ENDINGS] = 1
  }
  const numbers: number[] = []
  for (const row of stored) {
    const block = decode(row.fingerprints)
    for (let slot = 0; slot < BLOCK_SIZE; slot++) {
      const found = block[slot]
      if (found === UNKNOWN || (endings[found % ENDINGS] && fingerprints.has(found)))
        numbers.push(row.firstNumber + slot)
    }
  }
  return numbers
}

async function checkRoomForBlocks(db: Db, songbookId: string, adding: number): Promise<void> {
  const { count } = await db
    .selectFrom('fingerprintBlocks')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('songbookId', '=', songbookId)
    .executeTakeFirstOrThrow()
  if (Number(count) + adding <= MAX_BLOCKS) return
  throw conflict(
    'songbook_full',
    'Millions of songs have passed through this songbook, and it takes no more. Export it, delete its songs and import them again.',
  )
}

export async function saveFingerprints(
  db: Db,
  songbookId: string,
  songs: readonly { number: number; fingerprint: number }[],
): Promise<void> {
  if (songs.length === 0) return
  const blockOf = (number: number): number => number - (number % BLOCK_SIZE)
  const blocks = new Map<number, Int32Array>()
  for (const { number } of songs) {
    if (!blocks.has(blockOf(number))) blocks.set(blockOf(number), new Int32Array(BLOCK_SIZE))
  }
  const stored = await db
    .selectFrom('fingerprintBlocks')
    .select(['firstNumber', 'fingerprints'])
    .where('songbookId', '=', songbookId)
    .where('firstNumber', 'in', [...blocks.keys()])
    .execute()
  if (blocks.size > stored.length)
    await checkRoomForBlocks(db, songbookId, blocks.size - stored.length)
  for (const row of stored) blocks.set(row.firstNumber, decode(row.fingerprints))
  for (const { number, fingerprint } of songs) {
    blocks.get(blockOf(number))![number % BLOCK_SIZE] = fingerprint
  }
  for (const [firstNumber, block] of blocks) {
    const fingerprints = encode(block)
    await db
      .insertInto('fingerprintBlocks')
      .values({ songbookId, firstNumber, fingerprints })
      .onConflict(old => old.columns(['songbookId', 'firstNumber']).doUpdateSet({ fingerprints }))
      .execute()
  }
}

export async function dropEmptyBlocks(db: Db, songbookId: string): Promise<void> {
  await db
    .deleteFrom('fingerprintBlocks')
    .where('songbookId', '=', songbookId)
    .where(
      sql<boolean>`not exists (select 1 from "songs" where "songs"."songbookId" = ${songbookId}
        and "number" >= "firstNumber" and "number" < "firstNumber" + ${sql.lit(BLOCK_SIZE)})`,
    )
    .execute()
}
