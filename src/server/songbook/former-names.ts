// The names that songs had before they were renamed or merged. The program that plays them still
// uses those, so they must lead to the same songs.
import { chunksOf } from '@domain/arrays'
import type { SongName } from '@domain/search/same-song'
import { duplicateKeyOf, songIdOf, splitSongId } from '@domain/song'
import type { Db } from '../db/store'
import { fingerprintOf } from './fingerprints'
import { followMerges } from './merged-songs'
import { findAlike, findByNumber } from './song-rows'
import type { SongbookRow, SongRow } from './tables'

const ROWS_A_STATEMENT = 1000
/** For each book. The oldest are forgotten. */
const NAMES_KEPT = 200_000

/** `merged` are songs that became part of the one that was changed. */
export async function keepFormerNames(
  db: Db,
  book: SongbookRow,
  changes: readonly { before: SongRow; after: SongName; merged?: SongRow[] }[],
): Promise<void> {
  const rows = changes
    .flatMap(({ before, after, merged = [] }) =>
      duplicateKeyOf(before) === duplicateKeyOf(after) ? merged : [before, ...merged],
    )
    .map(({ number, artist, title }) => ({
      songbookId: book.id,
      fingerprint: fingerprintOf({ artist, title }),
      songNumber: number,
      artist,
      title,
      version: book.version,
    }))
  if (rows.length === 0) return
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT)) {
    await db
      .insertInto('formerNames')
      .values(chunk)
      .onConflict(old =>
        old
          .columns(['songbookId', 'fingerprint', 'songNumber'])
          .doUpdateSet({ version: book.version }),
      )
      .execute()
  }
  const firstTooMany = db
    .selectFrom('formerNames')
    .select('version')
    .where('songbookId', '=', book.id)
    .orderBy('version', 'desc')
    .limit(1)
    .offset(NAMES_KEPT)
  await db
    .deleteFrom('formerNames')
    .where('songbookId', '=', book.id)
    .where('version', '<=', firstTooMany)
    .execute()
}

/** For each of these numbers that still leads to a song of the book, that song's number. */
export async function numbersNow(
  db: Db,
  songbookId: string,
  numbers: readonly number[],
): Promise<Map<number, number>> {
  const ids = numbers.map(number => ({ songId: songIdOf(songbookId, number) }))
  const idNow = await followMerges(db, ids)
  const targets = ids.map(({ songId }) => splitSongId(idNow(songId)).songNumber)
  const inBook = new Set((await findByNumber(db, songbookId, targets)).map(({ number }) => number))
  return new Map(
    numbers.flatMap((number, at) => (inBook.has(targets[at]) ? [[number, targets[at]]] : [])),
  )
}

/**
 * The number of the song that has or had each name, by duplicate key. A merged song keeps its own
 * number here, so that what is stored against it is still right once the merge is undone.
 */
export async function numbersByName(
  db: Db,
  songbookId: string,
  wanted: readonly { fingerprint: number }[],
): Promise<Map<string, number>> {
  if (wanted.length === 0) return new Map()
  const current = await findAlike(db, songbookId, wanted)
  const former = await db
    .selectFrom('formerNames')
    .select(['songNumber', 'artist', 'title'])
    .where('songbookId', '=', songbookId)
    .where(
      'fingerprint',
      'in',
      wanted.map(({ fingerprint }) => fingerprint),
    )
    .execute()
  const now = await numbersNow(
    db,
    songbookId,
    former.map(({ songNumber }) => songNumber),
  )
  const found = new Map([...current].map(([key, { number }]) => [key, number]))
  for (const name of former) {
    const key = duplicateKeyOf(name)
    const leadsTo = now.get(name.songNumber)
    if (leadsTo === undefined) continue
    if (leadsTo === (current.get(key)?.number ?? leadsTo)) found.set(key, name.songNumber)
  }
  return found
}
