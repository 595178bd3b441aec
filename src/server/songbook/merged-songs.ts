// Where merged songs went. What names a song elsewhere is left as it is and looked up here, so a
// merge rewrites nothing of anyone's, and undoing it is exact.
import { chunksOf } from '@domain/arrays'
import { songIdOf } from '@domain/song'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import type { Redirect, SongRow, TidiedSong } from './tables'

const ROWS_A_STATEMENT = 1000
const MAX_MERGED_INTO_ONE = 100
/** For each book. Past this, some ids lead nowhere, as a deleted song's does. */
const REDIRECTS_KEPT = 200_000

const idOf = ({ songbookId, number }: SongRow): string => songIdOf(songbookId, number)

/** Gives the id that any of these songs has now. */
export async function followMerges(
  db: Db,
  songs: readonly { songId: string }[],
): Promise<(songId: string) => string> {
  const ids = songs.map(({ songId }) => songId)
  const rows =
    ids.length === 0
      ? []
      : await db.selectFrom('mergedSongs').selectAll().where('songId', 'in', ids).execute()
  const merged = new Map(rows.map(row => [row.songId, row.intoSongId]))
  return songId => merged.get(songId) ?? songId
}

/** Each under the id that it has now. Of two that have become one, the first stays. */
export async function withIdsNow<Song extends { songId: string }>(
  db: Db,
  songs: readonly Song[],
): Promise<Song[]> {
  const idNow = await followMerges(db, songs)
  const byId = new Map<string, Song>()
  for (const song of songs) {
    const songId = idNow(song.songId)
    if (!byId.has(songId)) byId.set(songId, { ...song, songId })
  }
  return [...byId.values()]
}

/** Those that lead to the oldest songs go first. */
async function forgetSurplus(db: Db, songbookId: string): Promise<void> {
  const firstTooMany = db
    .selectFrom('mergedSongs')
    .select('intoSongId')
    .where('songbookId', '=', songbookId)
    .orderBy('intoSongId', 'desc')
    .limit(1)
    .offset(REDIRECTS_KEPT)
  await db
    .deleteFrom('mergedSongs')
    .where('songbookId', '=', songbookId)
    .where('intoSongId', '<=', firstTooMany)
    .execute()
}

/**
 * Leads the merged songs to the one that stays, and with them those that were merged into them
 * before, so that one step always leads to a song. Gives the latter as they were.
 */
export async function redirectMerged(
  db: Db,
  songbookId: string,
  songs: readonly TidiedSong[],
): Promise<Redirect[]> {
  const merges = songs.filter(({ merged }) => merged.length > 0)
  if (merges.length === 0) return []
  const staying = new Map(
    merges.flatMap(({ after, merged }) => [after, ...merged].map(song => [idOf(song), after])),
  )
  const earlier = await db
    .selectFrom('mergedSongs')
    .select(['songId', 'intoSongId'])
    .where('songbookId', '=', songbookId)
    .where('intoSongId', 'in', [...staying.keys()])
    .execute()
  const fresh = merges
    .flatMap(({ merged }) => merged.map(idOf))
    .map(songId => ({ songId, intoSongId: songId }))

  const counts = new Map<SongRow, number>()
  const rows = [...earlier, ...fresh].map(({ songId, intoSongId }) => {
    const song = staying.get(intoSongId)!
    counts.set(song, (counts.get(song) ?? 0) + 1)
    if (counts.get(song)! > MAX_MERGED_INTO_ONE) {
      throw conflict(
        'too_many_merged',
        `At most ${MAX_MERGED_INTO_ONE} songs can be merged into ${song.title} by ${song.artist}.`,
      )
    }
    return { songId, intoSongId: idOf(song), songbookId }
  })
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT)) {
    await db
      .insertInto('mergedSongs')
      .values(chunk)
      .onConflict(old =>
        old.column('songId').doUpdateSet(({ ref }) => ({ intoSongId: ref('excluded.intoSongId') })),
      )
      .execute()
  }
  await forgetSurplus(db, songbookId)
  return earlier.filter(({ intoSongId }) => idOf(staying.get(intoSongId)!) !== intoSongId)
}

/** `earlier` is what `redirectMerged` gave. */
export async function undoRedirects(
  db: Db,
  restored: readonly SongRow[],
  earlier: readonly Redirect[],
): Promise<void> {
  for (const song of restored) {
    const intoSongId = idOf(song)
    const followers = earlier.filter(redirect => redirect.intoSongId === intoSongId)
    if (followers.length === 0) continue
    await db
      .updateTable('mergedSongs')
      .set({ intoSongId })
      .where(
        'songId',
        'in',
        followers.map(({ songId }) => songId),
      )
      .execute()
  }
  if (restored.length > 0)
    await db.deleteFrom('mergedSongs').where('songId', 'in', restored.map(idOf)).execute()
}
