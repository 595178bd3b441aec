// Each song's name exactly as it was last uploaded, since OpenKJ finds the track by that.
import { sql } from 'kysely'
import { chunksOf } from '@domain/arrays'
import type { SongName } from '@domain/search/same-song'
import { cleanSongText, duplicateKeyOf, splitSongId } from '@domain/song'
import { yieldToOthers } from '../../common/background'
import type { Context } from '../../db/context'
import type { Db } from '../../db/store'
import { numbersNow } from '../former-names'
import { followMerges } from '../merged-songs'
import { runInChunks } from '../song-rows'
import { lockBook, readOwnBook } from '../songbooks'

const NAMES_A_READ = 1000

/** JSON carries any character, even those that PostgreSQL's text cannot. */
const encode = ({ artist, title }: SongName): string => JSON.stringify([artist, title])

function decode(name: string): SongName {
  const [artist, title] = JSON.parse(name)
  return { artist, title }
}

export const cleanName = ({ artist, title }: SongName): SongName => ({
  artist: cleanSongText(artist),
  title: cleanSongText(title),
})

export async function readUploadedNames(
  db: Db,
  songbookId: string,
  numbers: readonly number[],
): Promise<Map<number, SongName>> {
  const names = new Map<number, SongName>()
  for (const some of chunksOf(numbers, NAMES_A_READ)) {
    const rows = await db
      .selectFrom('uploadedNames')
      .select(['songNumber', 'name'])
      .where('songbookId', '=', songbookId)
      .where('songNumber', 'in', some)
      .execute()
    for (const { songNumber, name } of rows) names.set(songNumber, decode(name))
  }
  return names
}

export async function saveUploadedNames(
  db: Db,
  songbookId: string,
  names: ReadonlyMap<number, SongName>,
): Promise<void> {
  await runInChunks(db, songbookId, [...names], {
    // SQLite needs the "where" to tell this "on" from a join's.
    build: rows =>
      sql`insert into "uploadedNames" ("songbookId", "songNumber", "name")
        select ${songbookId}, cast("column1" as integer), "column2" from (values ${rows}) as "given"
        where true
        on conflict ("songbookId", "songNumber") do update set "name" = "excluded"."name"
        where "uploadedNames"."name" <> "excluded"."name"`,
    addValues: (values, [number, name]) => values.push(number, encode(name)),
  })
}

/** The names by which OpenKJ knows these songs, in their order. One that it never sent keeps its own. */
export async function findUploadedNames(
  db: Db,
  ownerId: string,
  songs: readonly (SongName & { songId: string })[],
): Promise<SongName[]> {
  if (songs.length === 0) return []
  const book = await readOwnBook(db, ownerId)
  const idNow = await followMerges(db, songs)
  const merges = await db
    .selectFrom('mergedSongs')
    .select(['songId', 'intoSongId'])
    .where('songbookId', '=', book.id)
    .where(
      'intoSongId',
      'in',
      songs.map(({ songId }) => idNow(songId)),
    )
    .execute()
  const twins = songs.map(({ songId }) => {
    const id = idNow(songId)
    const merged = merges.filter(({ intoSongId }) => intoSongId === id).map(twin => twin.songId)
    return [songId, id, ...merged].map(twin => splitSongId(twin).songNumber)
  })
  const names = await readUploadedNames(db, book.id, twins.flat())
  return songs.map(({ artist, title }, at) => {
    const key = duplicateKeyOf({ artist, title })
    const uploaded = twins[at].flatMap(number => names.get(number) ?? [])
    const same = uploaded.find(name => duplicateKeyOf(cleanName(name)) === key)
    return same ?? uploaded[0] ?? { artist, title }
  })
}

/** Forgets the names of deleted songs, a page at a time so that it holds nobody up. */
export async function forgetStaleNames(context: Context, ownerId: string): Promise<void> {
  const { id } = await readOwnBook(context.db, ownerId)
  for (let after = 0; ;) {
    const page = await context.db
      .selectFrom('uploadedNames')
      .leftJoin('songs', join =>
        join
          .onRef('songs.songbookId', '=', 'uploadedNames.songbookId')
          .onRef('songs.number', '=', 'songNumber'),
      )
      .select(['songNumber', 'number'])
      .where('uploadedNames.songbookId', '=', id)
      .where('songNumber', '>', after)
      .orderBy('songNumber')
      .limit(NAMES_A_READ)
      .execute()
    const absent = page.filter(({ number }) => number === null).map(row => row.songNumber)
    if (absent.length > 0) {
      await context.command(async command => {
        await lockBook(command, ownerId)
        const kept = await numbersNow(command.db, id, absent)
        const stale = absent.filter(number => !kept.has(number))
        if (stale.length === 0) return
        await command.db
          .deleteFrom('uploadedNames')
          .where('songbookId', '=', id)
          .where('songNumber', 'in', stale)
          .execute()
      })
    }
    if (page.length < NAMES_A_READ) return
    after = page[NAMES_A_READ - 1].songNumber
    await yieldToOthers()
  }
}
