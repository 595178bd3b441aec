import { songLines, songsHeader } from '@domain/csv/write'
import { Packer, type NumberedSong, type PackedBook } from '@domain/search/pack'
import { MAX_BOOK_BYTES } from '@domain/song'
import { TAG_NAMES } from '@domain/song-tags'
import { runInBackground, yieldToOthers } from '../common/background'
import type { Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound, Refusal } from '../http/refusal'
import { isAvailable, readVenue, type Actor } from '../venues'
import { editionOf, type BookState } from './edits'
import { hidingOf, withoutHidden } from './venue-book'

export type StoredBook = BookState & { textBytes: number }

/** Sort keys double a book's text. Some rare characters make them many times as long. */
const MAX_PACKER_CHARACTERS = 3 * MAX_BOOK_BYTES

export const tooLargeToRead = (): Refusal =>
  conflict(
    'songbook_too_large',
    'This songbook has too much text for the server to open. Its host can export it, or undo its last import.',
  )

const bookOfVenue = prepared((db, { venueId }: Placeholders<{ venueId: string }>) =>
  db
    .selectFrom('venues')
    .innerJoin('songbooks', 'songbooks.hostId', 'venues.hostId')
    .innerJoin('subscriptions', 'subscriptions.hostId', 'venues.hostId')
    .leftJoin('hiddenLists', 'hiddenLists.venueId', 'venues.id')
    .select(['songbooks.id', 'version', 'songbooks.updatedAt', 'textBytes', 'active', 'expiresAt'])
    .select(['hideExplicit', 'hiddenWords', 'entries'])
    .where('venues.id', '=', venueId),
)

/** A book is there for whoever may see its venue, less what the venue hides. */
export async function findVenueBook(
  context: Context,
  actor: Actor,
  venueId: string,
): Promise<StoredBook> {
  const found = await bookOfVenue.first(context.db, { venueId })
  if (!found) throw notFound('venue')
  if (!isAvailable(found, context.now())) await readVenue(context, actor, venueId)
  return { ...found, hiding: hidingOf(found) }
}

/**
 * The book may change while it is read, and the pack is then newer than its edition says. That is
 * safe: edits replace whole songs, and any other change makes the edition stale.
 */
export async function readPack(db: Db, book: BookState): Promise<PackedBook> {
  const packer = new Packer()
  for await (const songs of songPages(db, book.id)) {
    packer.add(withoutHidden(book, songs))
    if (packer.characters > MAX_PACKER_CHARACTERS) throw tooLargeToRead()
  }
  return {
    songbookId: book.id,
    edition: editionOf(book),
    ...(await runInBackground(packer.finish())),
  }
}

const SONGS_A_PAGE = 1000

/** A whole book in the order in which its songs were added. Others are answered between pages. */
export async function* songPages(db: Db, songbookId: string): AsyncGenerator<NumberedSong[]> {
  for (let after = 0; ;) {
    const page = await db
      .selectFrom('songs')
      .select(['number', 'artist', 'title', 'code', 'otherCodes', 'tags', 'addedAt'])
      .where('songbookId', '=', songbookId)
      .where('number', '>', after)
      .orderBy('number')
      .limit(SONGS_A_PAGE)
      .execute()
    if (page.length > 0) yield page
    if (page.length < SONGS_A_PAGE) return
    after = page[SONGS_A_PAGE - 1].number
    await yieldToOthers()
  }
}

/** The book as CSV, a page at a time, in the order in which its songs were added. */
export async function* exportBook(db: Db, songbookId: string): AsyncGenerator<string> {
  const tagged = await db
    .selectFrom('songs')
    .select('number')
    .where('songbookId', '=', songbookId)
    .where('tags', 'is not', null)
    .limit(1)
    .executeTakeFirst()
  const tags = tagged ? TAG_NAMES : []
  yield songsHeader(tags)
  for await (const songs of songPages(db, songbookId)) yield songLines(songs, tags)
}
