import { randomUUID } from 'node:crypto'
import { describeSize } from '@domain/sizes'
import { MAX_BOOK_BYTES, MAX_BOOK_SONGS, songIdOf, splitSongId, type SongInput } from '@domain/song'
import { counted, formatCount } from '@domain/wording'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound } from '../http/refusal'
import { userTopic } from '../live/topics'
import { tellAtVenue, venuesOwnedBy } from '../venues'
import { dropEmptyBlocks } from './fingerprints'
import type { SongbookRow, SongDetails, SongRow } from './tables'

export async function createSongbook({ db, now }: Command, ownerId: string): Promise<void> {
  await db
    .insertInto('songbooks')
    .values({
      id: songIdOf(randomUUID(), 0),
      hostId: ownerId,
      version: 0,
      lastSongNumber: 0,
      songCount: 0,
      textBytes: 0,
      makers: null,
      lastImportId: null,
      uploadsNotNew: 0,
      updatedAt: now,
    })
    .execute()
}

const bookOfOwner = prepared((db, { ownerId }: Placeholders<{ ownerId: string }>) =>
  db.selectFrom('songbooks').selectAll().where('hostId', '=', ownerId),
)

export async function readOwnBook(db: Db, ownerId: string): Promise<SongbookRow> {
  const book = await bookOfOwner.first(db, { ownerId })
  if (!book) throw notFound('songbook')
  return book
}

/** Every change to a book starts here, so that changes to one book run one at a time. */
export const lockBook = ({ db }: Command, ownerId: string): Promise<SongbookRow> =>
  db
    .selectFrom('songbooks')
    .selectAll()
    .where('hostId', '=', ownerId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('songbook'))

export const makersOf = ({ makers }: SongbookRow): string[] => makers?.split(',') ?? []

type SongText = SongInput & Partial<SongDetails>

export interface BookChange {
  /** Songs that took new numbers. */
  added?: readonly SongText[]
  /** Songs that came back under their old numbers. */
  restored?: readonly SongText[]
  removed?: readonly SongText[]
  edited?: readonly { before: SongText; after: SongText }[]
}

const bytesOf = (songs: readonly SongText[]): number =>
  songs.reduce(
    (sum, { artist, title, code, otherCodes, tags }) =>
      sum + Buffer.byteLength(artist + title + (code ?? '') + (otherCodes ?? '') + (tags ?? '')),
    0,
  )

export interface ChangeSize {
  /** What the book gains, or below zero loses. */
  songs: number
  bytes: number
  /** How many songs take new numbers, how many are removed, and how many change in any way. */
  numbered: number
  removed: number
  touched: number
}

export function sizeOf(change: BookChange): ChangeSize {
  const { added = [], restored = [], removed = [], edited = [] } = change
  const gained = added.concat(
    restored,
    edited.map(({ after }) => after),
  )
  const lost = removed.concat(edited.map(({ before }) => before))
  return {
    songs: gained.length - lost.length,
    bytes: bytesOf(gained) - bytesOf(lost),
    numbered: added.length,
    removed: removed.length,
    touched: gained.length + removed.length,
  }
}

/** With `moreToCome`, devices hear only once the changes have ended, and download the book once. */
export async function tellBookChanged(
  command: Command,
  ownerId: string,
  songsToDownload: number,
  moreToCome = false,
): Promise<void> {
  const event = { type: 'songbook', ...(moreToCome && { moreToCome }) } as const
  command.tell(userTopic(ownerId), event)
  for (const venue of await venuesOwnedBy(command.db, ownerId))
    tellAtVenue(command, venue, ['viewers'], { ...event, venueId: venue.id, songsToDownload })
}

/** Every change to a locked book ends here. */
export async function saveBook(
  command: Command,
  book: SongbookRow,
  size: ChangeSize,
  { moreToCome = false } = {},
): Promise<void> {
  const { db, now } = command
  const songCount = book.songCount + size.songs
  await db
    .updateTable('songbooks')
    .set({
      version: book.version + 1,
      lastSongNumber: book.lastSongNumber + size.numbered,
      songCount,
      textBytes: book.textBytes + size.bytes,
      updatedAt: now,
    })
    .where('id', '=', book.id)
    .execute()
  if (size.removed > 0) await dropEmptyBlocks(db, book.id)
  // Devices catch up on one song at a time, and after anything more download the book again.
  await tellBookChanged(command, book.hostId, size.touched > 1 ? songCount : 0, moreToCome)
}

export function checkRoom(book: SongbookRow, { songs, bytes }: ChangeSize): void {
  if (songs > 0 && book.songCount + songs > MAX_BOOK_SONGS) {
    throw conflict(
      'songbook_full',
      `A songbook holds up to ${counted(MAX_BOOK_SONGS, 'song')}. Yours has ` +
        `${formatCount(book.songCount)}, so there is no room for ${formatCount(songs)} more.`,
    )
  }
  if (bytes > 0 && book.textBytes + bytes > MAX_BOOK_BYTES) {
    throw conflict(
      'songbook_full',
      `A songbook holds up to ${describeSize(MAX_BOOK_BYTES)} of artists, titles, codes and tags, and ` +
        'yours has no room for that. Delete some songs first.',
    )
  }
}

/** The number in a song's id, or null if no song of this book could have that id. */
export function songNumberIn(songbookId: string, songId: string): number | null {
  const { songNumber } = splitSongId(songId)
  const fits = songNumber >= 0 && songNumber < 2 ** 31
  return fits && songIdOf(songbookId, songNumber) === songId ? songNumber : null
}

const songOfOwner = prepared(
  (db, song: Placeholders<{ ownerId: string; songbookId: string; songNumber: number }>) =>
    db
      .selectFrom('songs')
      .innerJoin('songbooks', 'songbooks.id', 'songs.songbookId')
      .selectAll('songs')
      .where('songbooks.hostId', '=', song.ownerId)
      .where('songs.songbookId', '=', song.songbookId)
      .where('songs.number', '=', song.songNumber),
)

/** A song, if it is in this host's book. */
export async function findSong(
  db: Db,
  ownerId: string,
  songId: string,
): Promise<SongRow | undefined> {
  const { songbookId } = splitSongId(songId)
  const songNumber = songNumberIn(songbookId, songId)
  if (songNumber === null) return undefined
  return songOfOwner.first(db, { ownerId, songbookId, songNumber })
}
