import { setImmediate as nextTurn } from 'node:timers/promises'
import { runInSlices, type Job } from '@domain/job'
import { Packer, type PackedBook } from '@domain/search/pack'
import { MAX_BOOK_BYTES } from '@domain/song'
import type { Context } from '../context'
import { prepared } from '../db/prepared'
import type { Db } from '../db/store'
import { conflict, notFound, type Refusal } from '../http/refusal'
import { songPages } from '../songbook/song-pages'
import { isListed, readVenue } from '../venues/read'
import { editionOf, type BookState } from './edits'

export type StoredBook = BookState & { textBytes: number }

/** Sort keys double a book's text. Some rare characters make them many times as long. */
const MAX_PACKER_CHARACTERS = 3 * MAX_BOOK_BYTES

export const tooLargeToRead = (): Refusal =>
  conflict(
    'songbook_too_large',
    'This songbook has too much text for the server to open. Its host can export it, or undo its last import.',
  )

/** Lets other requests be answered while a long job runs. */
export const runInBackground = <Result>(job: Job<Result>): Promise<Result> =>
  runInSlices(job, { now: () => performance.now(), pause: nextTurn })

const bookOfVenue = prepared((db, { venueId }: { venueId: string }) =>
  db
    .selectFrom('venues')
    .innerJoin('songbooks', 'songbooks.hostId', 'venues.hostId')
    .innerJoin('subscriptions', 'subscriptions.hostId', 'venues.hostId')
    .select(['songbooks.id', 'version', 'songbooks.updatedAt', 'textBytes', 'active', 'expiresAt'])
    .where('venues.id', '=', venueId),
)

/** A book is there for whoever may see its venue. */
export async function findVenueBook(
  context: Context,
  viewerId: string,
  venueId: string,
): Promise<StoredBook> {
  const found = await bookOfVenue.first(context.db, { venueId })
  if (!found) throw notFound('venue')
  if (!isListed(found, context.now())) await readVenue(context, viewerId, venueId)
  return found
}

/**
 * The book may change while it is read, and the pack is then newer than its edition says. That is
 * safe: edits replace whole songs, and any other change makes the edition stale.
 */
export async function readPack(db: Db, book: BookState): Promise<PackedBook> {
  const packer = new Packer()
  for await (const songs of songPages(db, book.id)) {
    if (packer.add(songs).characters > MAX_PACKER_CHARACTERS) throw tooLargeToRead()
  }
  return {
    songbookId: book.id,
    edition: editionOf(book),
    ...(await runInBackground(packer.finish())),
  }
}
