// Reads and writes of many songs at once.
import { crc32 } from 'node:zlib'
import { sql, type CompiledQuery } from 'kysely'
import { chunksOf } from '@domain/chunks'
import { identityOf } from '@domain/song-text'
import type { Db } from '../db/store'
import type { SongRow } from './tables'

const ROWS_A_STATEMENT = 500

export const SONG_COLUMNS = ['songbookId', 'number', 'artist', 'title', 'code', 'addedAt'] as const

/**
 * Narrows the search for a duplicate to a row or two, which are then compared in full. An index of
 * these is a sixth the size of one on the text, so adding to a large book rewrites few pages. The
 * high bits come from the book, which keeps its entries together.
 */
export const fingerprintOf = (songbookId: string, identity: string): number =>
  parseInt(songbookId.slice(0, 5), 16) * 2 ** 32 + crc32(identity)

/**
 * Runs one statement over many rows of parameters. Building a statement costs more than running
 * it, so it is built for the first chunk and reused with the parameters of the others.
 */
async function runInChunks<Row>(
  db: Db,
  rows: readonly unknown[][],
  compile: (chunk: unknown[][]) => CompiledQuery<Row>,
): Promise<Row[]> {
  const found: Row[] = []
  let statement: CompiledQuery<Row> | undefined
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT)) {
    if (!statement || chunk.length < ROWS_A_STATEMENT) statement = compile(chunk)
    const parameters = ([] as unknown[]).concat(...chunk)
    for (const row of (await db.executeQuery<Row>({ ...statement, parameters })).rows) {
      found.push(row)
    }
  }
  return found
}

/** The book's songs that have these identities, by identity. Others may come with them. */
export async function findByIdentity(
  db: Db,
  songbookId: string,
  fingerprints: readonly number[],
): Promise<Map<string, SongRow>> {
  // The book is left out of the query, or SQLite would scan it rather than use the fingerprints.
  const candidates = await runInChunks(
    db,
    fingerprints.map(fingerprint => [fingerprint]),
    chunk =>
      db
        .selectFrom('songs')
        .select(SONG_COLUMNS)
        .where('fingerprint', 'in', chunk.flat() as number[])
        .compile(),
  )
  const found = new Map<string, SongRow>()
  for (const song of candidates) {
    if (song.songbookId === songbookId) found.set(identityOf(song), song)
  }
  return found
}

const valuesOf = (chunk: unknown[][]): unknown =>
  sql.join(chunk.map(row => sql`(${sql.join(row)})`))

export async function insertSongs(
  db: Db,
  songs: readonly (SongRow & { fingerprint: number })[],
): Promise<void> {
  const columns = sql.join([...SONG_COLUMNS, 'fingerprint'].map(column => sql.id(column)))
  await runInChunks(
    db,
    songs.map(song => [
      song.songbookId,
      song.number,
      song.artist,
      song.title,
      song.code,
      song.addedAt,
      song.fingerprint,
    ]),
    chunk => sql`insert into "songs" (${columns}) values ${valuesOf(chunk)}`.compile(db),
  )
}

export async function setCodes(db: Db, songs: readonly SongRow[]): Promise<void> {
  await runInChunks(
    db,
    songs.map(song => [song.songbookId, song.number, song.code]),
    chunk =>
      sql`update "songs" set "code" = "codes"."column3" from (values ${valuesOf(chunk)}) as "codes"
        where "songbookId" = "codes"."column1"
        and "number" = cast("codes"."column2" as integer)`.compile(db),
  )
}

/** Gives the songs that were there to delete. */
export async function deleteByNumber(
  db: Db,
  songbookId: string,
  numbers: readonly number[],
): Promise<SongRow[]> {
  const deleted: SongRow[][] = []
  for (const chunk of chunksOf(numbers, ROWS_A_STATEMENT)) {
    deleted.push(
      await db
        .deleteFrom('songs')
        .where('songbookId', '=', songbookId)
        .where('number', 'in', chunk)
        .returning(SONG_COLUMNS)
        .execute(),
    )
  }
  return deleted.flat()
}
