// A host's book as one venue shows it: without the songs that the venue hides.
import { hash } from 'node:crypto'
import { hidingTest, type HiddenList, type HidingRules } from '@domain/hiding'
import type { NumberedSong } from '@domain/search/pack'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'
import type { VenueRow } from '../venues'
import { findByNumber } from './song-rows'
import { findSong } from './songbooks'
import type { SongRow } from './tables'

export interface Hiding {
  /** Venues that hide the same share one download and one index. */
  key: string
  rules(): HidingRules
  hides(song: NumberedSong): boolean
}

type StoredRules = Pick<VenueRow, 'hideExplicit' | 'hiddenWords'> & { entries: string | null }

export const parseHiddenList = (entries: string | null): HiddenList =>
  entries === null ? { artists: [], songs: [] } : JSON.parse(entries)

export const parseRules = ({ hideExplicit, hiddenWords, entries }: StoredRules): HidingRules => ({
  hideExplicit: hideExplicit === 1,
  hiddenWords: JSON.parse(hiddenWords),
  ...parseHiddenList(entries),
})

/** Null for a venue that hides nothing. Most calls need only the key, so the test is made late. */
export function hidingOf(stored: StoredRules): Hiding | null {
  const { hideExplicit, hiddenWords, entries } = stored
  if (!hideExplicit && hiddenWords === '[]' && entries === null) return null
  let test: ReturnType<typeof hidingTest> | undefined
  return {
    key: hash('sha256', `${hideExplicit}${hiddenWords}${entries}`).slice(0, 16),
    rules: () => parseRules(stored),
    hides: song => (test ??= hidingTest(parseRules(stored)))(song) !== null,
  }
}

const withoutHidden = <Song extends NumberedSong>(
  { hiding }: { hiding?: Hiding | null },
  songs: Song[],
): Song[] => (hiding ? songs.filter(song => !hiding.hides(song)) : songs)

/** Those of these songs that a book, as `findVenueBook` gave it, has and shows. */
export const visibleSongs = async (
  db: Db,
  book: { id: string; hiding?: Hiding | null },
  numbers: readonly number[],
): Promise<SongRow[]> => withoutHidden(book, await findByNumber(db, book.id, numbers))

const listOfVenue = prepared((db, { venueId }: Placeholders<{ venueId: string }>) =>
  db.selectFrom('hiddenLists').select('entries').where('venueId', '=', venueId),
)

export const readEntries = async (db: Db, venueId: string): Promise<string | null> =>
  (await listOfVenue.first(db, { venueId }))?.entries ?? null

/** A song, if it can be requested at this venue. */
export async function findVenueSong(
  db: Db,
  venue: VenueRow,
  songId: string,
): Promise<SongRow | undefined> {
  const song = await findSong(db, venue.hostId, songId)
  if (!song) return undefined
  const hiding = hidingOf({ ...venue, entries: await readEntries(db, venue.id) })
  return hiding?.hides(song) ? undefined : song
}
