import { sql, type Expression, type SelectQueryBuilder } from 'kysely'
import { songLines, songsHeader } from '@domain/csv/write'
import type { NumberedSong } from '@domain/search/pack'
import { MB } from '@domain/sizes'
import { TAG_NAMES } from '@domain/song-tags'
import { yieldToOthers } from '../common/background'
import type { Parts } from '../common/threads'
import type { Context } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db, Tables } from '../db/store'
import { conflict, notFound, Refusal } from '../http/refusal'
import { isAvailable, readVenue, type Actor } from '../venues'
import { ROW_COLUMNS, type BookToPack } from './book-tasks'
import { editionOf, type BookState } from './edits'
import type { SungState } from './sung-counts'
import type { SongbookRow } from './tables'
import { hidingOf } from './venue-book'

export type StoredBook = BookState & { songCount: number; textBytes: number }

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
    .leftJoin('sungVersions', 'sungVersions.hostId', 'venues.hostId')
    .select([
      'songbooks.id',
      'songbooks.version',
      'songbooks.updatedAt',
      'textBytes',
      'active',
      'expiresAt',
    ])
    .select(['hideExplicit', 'hiddenWords', 'entries', 'songCount'])
    .select(['venues.hostId', 'sungVersions.version as sungVersion'])
    .where('venues.id', '=', venueId),
)

/** A book is there for whoever may see its venue, less what the venue hides. */
export async function findVenueBook(
  context: Context,
  actor: Actor,
  venueId: string,
): Promise<StoredBook & SungState> {
  const found = await bookOfVenue.first(context.db, { venueId })
  if (!found) throw notFound('venue')
  if (!isAvailable(found, context.now())) await readVenue(context, actor, venueId)
  return { ...found, hiding: hidingOf(found) }
}

/**
 * A large book is packed and indexed by the worker. For a small one, which is done in place and in
 * slices, a thread would add a quarter to the server's memory and save no time.
 */
export const isLarge = ({ songCount, textBytes }: StoredBook): boolean =>
  songCount > 60_000 || textBytes > 3 * MB

const NUMBERS_A_PAGE = 1000

/**
 * The next songs after a number. It asks for a range of numbers and not for a count, since just after
 * an import PostgreSQL takes a book for small, and would sort all of it for every page.
 */
export function pageAfter(
  db: Db,
  songbookId: string | Expression<string>,
  after: number | Expression<number>,
): SelectQueryBuilder<Tables, 'songs', Required<NumberedSong>> {
  const rest = db
    .selectFrom('songs')
    .where('songbookId', '=', songbookId)
    .where('number', '>', after)
  const next = rest.select(({ fn }) => fn.min('number').as('next'))
  return rest
    .select(ROW_COLUMNS)
    .where('number', '<', sql<number>`${next} + ${sql.lit(NUMBERS_A_PAGE)}`)
    .orderBy('number')
}

/** The database joins a page into one text, which is far quicker to fetch and pass on than its rows. */
const joinedPage = prepared(
  (db, { songbookId, after }: Placeholders<{ songbookId: string; after: number }>) => {
    // `concat` takes a null for empty text.
    const cells = ROW_COLUMNS.flatMap(name => [sql.ref(name), sql.lit('\t')])
    return db
      .selectFrom(pageAfter(db, songbookId, after).as('page'))
      .select([
        sql<string | null>`string_agg(concat(${sql.join(cells)}), '')`.as('text'),
        sql<number>`max("number")`.as('last'),
      ])
  },
)

/**
 * What a task packs a book from. The book may change while it is read, and the pack is then newer than
 * its edition says. That is safe: edits replace whole songs, and any other change makes the edition stale.
 */
export const readToPack = (db: Db, book: BookState): [BookToPack, Parts] => [
  { songbookId: book.id, edition: editionOf(book), hiding: book.hiding?.rules() },
  joinedPages(db, book.id),
]

async function* joinedPages(db: Db, songbookId: string): AsyncGenerator<Uint8Array> {
  for (let after = 0; ;) {
    const { text, last } = (await joinedPage.first(db, { songbookId, after }))!
    if (text === null) return
    yield Buffer.from(text)
    after = last
    await yieldToOthers()
  }
}

/** A whole book in the order in which its songs were added. Others are answered between pages. */
export async function* songPages(db: Db, songbookId: string): AsyncGenerator<NumberedSong[]> {
  for (let after = 0; ;) {
    const page = await pageAfter(db, songbookId, after).execute()
    if (page.length === 0) return
    yield page
    after = page.at(-1)!.number
    await yieldToOthers()
  }
}

const SONGS_A_SCAN = 20_000

/** Tags have no index, so others are answered between scans. */
async function hasTags(db: Db, { id, lastSongNumber }: SongbookRow): Promise<boolean> {
  for (let after = 0; after < lastSongNumber; after += SONGS_A_SCAN) {
    const tagged = await db
      .selectFrom('songs')
      .select('number')
      .where('songbookId', '=', id)
      .where('number', '>', after)
      .where('number', '<=', after + SONGS_A_SCAN)
      .where('tags', 'is not', null)
      .limit(1)
      .executeTakeFirst()
    if (tagged) return true
    await yieldToOthers()
  }
  return false
}

/** The book as CSV, a page at a time, in the order in which its songs were added. */
export async function* exportBook(db: Db, book: SongbookRow): AsyncGenerator<string> {
  const tags = (await hasTags(db, book)) ? TAG_NAMES : []
  yield songsHeader(tags)
  for await (const songs of songPages(db, book.id)) yield songLines(songs, tags)
}
