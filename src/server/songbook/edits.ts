// A short log of one-song changes, so that a copy of a book catches up without being made again.
import type { BookEdits } from '@domain/search/pack'
import { packSongs } from '@domain/search/packer'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import type { SongbookRow } from './tables'
import { visibleSongs, type Hiding } from './venue-book'

const EDITS_KEPT = 200

export type BookState = Pick<SongbookRow, 'id' | 'version' | 'updatedAt'> & {
  /** Set when the book is read through a venue that hides songs. */
  hiding?: Hiding | null
}

/** Tells apart what is made from one book for venues that hide different songs. */
export const hidingSuffix = ({ hiding }: BookState): string => (hiding ? `.${hiding.key}` : '')

/** The time is in it because a database restored from a backup uses its versions again. */
export const editionOf = (book: BookState): string =>
  `${book.version}.${book.updatedAt}.${book.id}${hidingSuffix(book)}`

/** `book` is as it was before the change. A change that is not logged makes every copy stale. */
export async function logEdit({ db }: Command, book: BookState, songNumber: number): Promise<void> {
  await db
    .insertInto('songEdits')
    .values({ songbookId: book.id, version: book.version, edition: editionOf(book), songNumber })
    .execute()
  await db
    .deleteFrom('songEdits')
    .where('songbookId', '=', book.id)
    .where('version', '<=', book.version - EDITS_KEPT)
    .execute()
}

/** The songs changed since an edition, or null if the log does not have every change since. */
export async function editedSince(
  db: Db,
  book: BookState,
  edition: string,
): Promise<number[] | null> {
  if (edition === editionOf(book)) return []
  const missed = book.version - parseInt(edition, 10)
  if (!(missed > 0 && missed <= EDITS_KEPT)) return null
  const edits = await db
    .selectFrom('songEdits')
    .select(['edition', 'songNumber'])
    .where('songbookId', '=', book.id)
    .where('version', '>=', book.version - missed)
    .where('version', '<', book.version)
    .orderBy('version')
    .execute()
  if (edits.length !== missed || edits[0].edition + hidingSuffix(book) !== edition) return null
  return [...new Set(edits.map(edit => edit.songNumber))]
}

export async function readEdits(db: Db, book: BookState, since: string): Promise<BookEdits | null> {
  const numbers = await editedSince(db, book, since)
  if (!numbers) return null
  const songs = await visibleSongs(db, book, numbers)
  return { edition: editionOf(book), numbers, songs: packSongs(songs) }
}
