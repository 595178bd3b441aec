// Reads and writes of many songs of one book at once.
import { sql, type RawBuilder } from 'kysely'
import { chunksOf } from '@domain/arrays'
import type { NumberedSong } from '@domain/search/pack'
import { duplicateKeyOf } from '@domain/song'
import type { Db } from '../db/store'
import { noPause } from './changes'
import { fingerprintOf, numbersMatching, saveFingerprints } from './fingerprints'
import type { ChangeSize } from './songbooks'
import type { SongDetails, SongRow } from './tables'

const ROWS_A_STATEMENT = 250
const ROWS_A_READ = 10 * ROWS_A_STATEMENT

interface BulkStatement<Item> {
  /** `rows` stands for "(?, ?), (?, ?)". The book's id must be the only other parameter, and first. */
  build(rows: RawBuilder<unknown>): RawBuilder<unknown>
  /** Pushes one row's values. */
  addValues(values: unknown[], item: Item): void
}

/** Building a statement costs more than running it, so one serves every chunk of its size. */
export async function runInChunks<Item>(
  db: Db,
  songbookId: string,
  items: readonly Item[],
  { build, addValues }: BulkStatement<Item>,
): Promise<void> {
  let statement
  for (const chunk of chunksOf(items, ROWS_A_STATEMENT)) {
    const parameters: unknown[] = [songbookId]
    for (const item of chunk) addValues(parameters, item)
    if (!statement || chunk.length < ROWS_A_STATEMENT) {
      const firstRow: unknown[] = []
      addValues(firstRow, chunk[0])
      const row = sql`(${sql.join(firstRow)})`
      statement = build(sql.join(chunk.map(() => row))).compile(db)
    }
    await db.executeQuery({ ...statement, parameters })
  }
}

export const findByNumber = async (
  db: Db,
  songbookId: string,
  numbers: readonly number[],
): Promise<SongRow[]> =>
  numbers.length === 0
    ? []
    : db
        .selectFrom('songs')
        .selectAll()
        .where('songbookId', '=', songbookId)
        .where('number', 'in', numbers)
        .orderBy('number')
        .execute()

/** As `findByNumber`, for any number of songs. */
export async function findMany(
  db: Db,
  songbookId: string,
  numbers: readonly number[],
  pause: () => Promise<void>,
): Promise<SongRow[]> {
  const songs: SongRow[] = []
  for (const some of chunksOf(numbers, ROWS_A_READ)) {
    await pause()
    songs.push(...(await findByNumber(db, songbookId, some)))
  }
  return songs
}

/** The book's songs that share a fingerprint with any of these, by duplicate key. */
export async function findAlike(
  db: Db,
  songbookId: string,
  wanted: readonly { fingerprint: number }[],
  pause = noPause,
): Promise<Map<string, SongRow>> {
  const songs = await findMany(db, songbookId, await numbersMatching(db, songbookId, wanted), pause)
  return new Map(songs.map(song => [duplicateKeyOf(song), song]))
}

export type FingerprintedSong = NumberedSong & { fingerprint: number }

export const withFingerprint = (song: NumberedSong): FingerprintedSong => ({
  ...song,
  fingerprint: fingerprintOf(song),
})

export async function insertSongs(
  db: Db,
  songbookId: string,
  songs: readonly FingerprintedSong[],
): Promise<void> {
  // Most books have neither, and every parameter costs time in which nobody else can write.
  const more = (['otherCodes', 'tags'] as const).filter(name => songs.some(song => song[name]))
  const names = ['songbookId', 'number', 'artist', 'title', 'code', 'addedAt', ...more]
  const moreColumns = sql.raw(more.map((_name, at) => `, "column${6 + at}"`).join(''))
  await runInChunks(db, songbookId, songs, {
    build: rows =>
      sql`insert into "songs" (${sql.join(names.map(name => sql.id(name)))})
        select ${songbookId}, cast("column1" as integer), "column2", "column3", "column4",
          cast("column5" as bigint)${moreColumns} from (values ${rows}) as "added"`,
    addValues(values, song) {
      values.push(song.number, song.artist, song.title, song.code, song.addedAt)
      for (const name of more) values.push(song[name] ?? null)
    },
  })
  await saveFingerprints(db, songbookId, songs)
}

export async function setDetails(
  db: Db,
  songbookId: string,
  songs: readonly (SongDetails & { number: number })[],
): Promise<void> {
  await runInChunks(db, songbookId, songs, {
    build: rows =>
      sql`update "songs"
        set "code" = "given"."column2", "otherCodes" = "given"."column3", "tags" = "given"."column4"
        from (select cast(${songbookId} as text) as "book", cast("column1" as integer) as "song",
          "column2", "column3", "column4" from (values ${rows}) as "rows") as "given"
        where "songbookId" = "given"."book" and "number" = "given"."song"`,
    addValues: (values, song) => values.push(song.number, song.code, song.otherCodes, song.tags),
  })
}

/** The songs above `afterNumber`, up to `lastNumber`. */
export interface NumberRange {
  afterNumber: number
  lastNumber: number
}

const inRange = (
  songbookId: string,
  { afterNumber, lastNumber }: NumberRange,
): RawBuilder<boolean> =>
  sql`"songbookId" = ${songbookId} and "number" > ${afterNumber} and "number" <= ${lastNumber}`

const TEXT_BYTES = sql<number>`coalesce(sum(${sql.join(
  ['artist', 'title', 'code', 'otherCodes', 'tags'].map(
    name => sql`coalesce(octet_length(${sql.ref(name)}), 0)`,
  ),
  sql` + `,
)}), 0)`

/** What `sizeOf` would give for removing these songs, without reading them. */
export async function sizeOfRemoving(
  db: Db,
  songbookId: string,
  range: NumberRange,
): Promise<ChangeSize> {
  const { count, bytes } = await db
    .selectFrom('songs')
    .select([sql<number>`count(*)`.as('count'), TEXT_BYTES.as('bytes')])
    .where(inRange(songbookId, range))
    .executeTakeFirstOrThrow()
  return { songs: -count, bytes: -bytes, numbered: 0, removed: count, touched: count }
}

export async function deleteByRange(db: Db, songbookId: string, range: NumberRange): Promise<void> {
  await db.deleteFrom('songs').where(inRange(songbookId, range)).execute()
}

export async function deleteByNumber(
  db: Db,
  songbookId: string,
  songs: readonly { number: number }[],
): Promise<void> {
  if (songs.length === 0) return
  const numbers = songs.map(({ number }) => number)
  await db
    .deleteFrom('songs')
    .where('songbookId', '=', songbookId)
    .where('number', 'in', numbers)
    .execute()
}

/** Writes `songs` in place of `old`, whose numbers they may have. */
export async function replaceSongs(
  db: Db,
  songbookId: string,
  old: readonly SongRow[],
  songs: readonly SongRow[],
): Promise<void> {
  await deleteByNumber(db, songbookId, old)
  await insertSongs(db, songbookId, songs.map(withFingerprint))
}
