import { randomUUID } from 'node:crypto'
import { MAX_BOOK_SONGS, songIdOf, splitSongId } from '@domain/song'
import { counted, formatCount } from '@domain/wording'
import type { Command } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { dropEmptyBlocks } from './fingerprints'
import type { SongbookRow, SongRow } from './tables'

export async function createSongbook({ db, now }: Command, hostId: string): Promise<void> {
  await db
    .insertInto('songbooks')
    .values({
      id: songIdOf(randomUUID(), 0),
      hostId,
      version: 0,
      lastSongNumber: 0,
      songCount: 0,
      lastImportId: null,
      updatedAt: now,
    })
    .execute()
}

const [bookOfHost, bookForUpdate] = [false, true].map(locked =>
  prepared((db, { hostId }: { hostId: string }) =>
    db
      .selectFrom('songbooks')
      .selectAll()
      .where('hostId', '=', hostId)
      .$if(locked, query => query.forUpdate()),
  ),
)

function required(book: SongbookRow | undefined): SongbookRow {
  if (!book) throw notFound('songbook')
  return book
}

export const readOwnBook = (db: Db, hostId: string): Promise<SongbookRow> =>
  bookOfHost.first(db, { hostId }).then(required)

/** Every change to a book starts here, so that changes to one book take turns. */
export const lockBook = ({ db }: Command, hostId: string): Promise<SongbookRow> =>
  bookForUpdate.first(db, { hostId }).then(required)

interface BookChange {
  /** Songs that took new numbers. */
  added?: number
  /** Songs that came back under their old numbers. */
  restored?: number
  removed?: number
}

/** Every change to a locked book ends here. */
export async function saveBook(
  { db, now }: Command,
  book: SongbookRow,
  { added = 0, restored = 0, removed = 0 }: BookChange = {},
): Promise<void> {
  await db
    .updateTable('songbooks')
    .set({
      version: book.version + 1,
      lastSongNumber: book.lastSongNumber + added,
      songCount: book.songCount + added + restored - removed,
      updatedAt: now,
    })
    .where('id', '=', book.id)
    .execute()
  if (removed > 0) await dropEmptyBlocks(db, book.id)
}

export function checkRoom(book: SongbookRow, adding: number): void {
  if (book.songCount + adding <= MAX_BOOK_SONGS) return
  throw conflict(
    'songbook_full',
    `A songbook holds up to ${counted(MAX_BOOK_SONGS, 'song')}. Yours has ` +
      `${formatCount(book.songCount)}, so there is no room for ${formatCount(adding)} more.`,
  )
}

/** The number in a song's id, or null if no song of this book could have that id. */
export function songNumberIn(songbookId: string, songId: string): number | null {
  const { songNumber } = splitSongId(songId)
  const fits = songNumber >= 0 && songNumber < 2 ** 31
  return fits && songIdOf(songbookId, songNumber) === songId ? songNumber : null
}

const songOfHost = prepared(
  (
    db,
    { hostId, songbookId, songNumber }: { hostId: string; songbookId: string; songNumber: number },
  ) =>
    db
      .selectFrom('songs')
      .innerJoin('songbooks', 'songbooks.id', 'songs.songbookId')
      .selectAll('songs')
      .where('songbooks.hostId', '=', hostId)
      .where('songs.songbookId', '=', songbookId)
      .where('songs.number', '=', songNumber),
)

/** A song, if it is in this host's book. */
export async function findSong(
  db: Db,
  hostId: string,
  songId: string,
): Promise<SongRow | undefined> {
  const { songbookId } = splitSongId(songId)
  const songNumber = songNumberIn(songbookId, songId)
  if (songNumber === null) return undefined
  return songOfHost.first(db, { hostId, songbookId, songNumber })
}
