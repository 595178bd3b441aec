// Renaming artists and merging twins. Both give songs new names, and songs of one name become one.
import { randomUUID } from 'node:crypto'
import { chunksOf } from '@domain/arrays'
import { artistFinder, hidingTest } from '@domain/hiding'
import type { SongName } from '@domain/search/same-song'
import { artistKeysOf } from '@domain/search/twins'
import { duplicateKeyOf } from '@domain/song'
import { fillTags } from '@domain/song-tags'
import { codesFrom, versionsOf } from '@domain/song-versions'
import type { Tidying, TidyingCounts } from '@domain/tidying'
import { yieldToOthers } from '../common/background'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { venuesOwnedBy } from '../venues'
import { restBetweenPieces } from './changes'
import { eraseForgotten } from './erase'
import { keepFormerNames } from './former-names'
import { asHiddenSong, editHiddenList } from './hidden-lists'
import { redirectMerged } from './merged-songs'
import { pageAfter } from './read-book'
import { findAlike, findByNumber, replaceSongs, withFingerprint } from './song-rows'
import {
  checkRoom,
  lockBook,
  makersOf,
  readOwnBook,
  saveBook,
  sizeOf,
  songNumberIn,
} from './songbooks'
import { checkVersions } from './songs'
import type { AddedMarks, SongbookRow, SongRow, TidiedSong } from './tables'
import { logChange, logEntryOf } from './undo-log'
import { parseRules, readEntries } from './venue-book'

const SONGS_A_PIECE = 250
const MERGES_A_PIECE = 50

/** The name that each of some songs is to have. */
type Naming = { song: SongRow; name: SongName }[]

/**
 * The oldest song of a name stays, so it keeps its date, and undoing a later import cannot take
 * away a song that the book had before it.
 */
async function planMerges(db: Db, book: SongbookRow, naming: Naming): Promise<TidiedSong[]> {
  const named = new Map(naming.map(entry => [entry.song.number, entry]))
  const wanted = [...named.values()].map(({ song, name }) => withFingerprint({ ...song, ...name }))
  const inBook = await findAlike(db, book.id, wanted)

  const groups = new Map<string, { name: SongName; songs: SongRow[] }>()
  for (const { song, name } of named.values()) {
    const key = duplicateKeyOf(name)
    const holder = inBook.get(key)
    if (!groups.has(key)) {
      const joins = holder && !named.has(holder.number)
      const title = joins ? holder.title : name.title
      groups.set(key, { name: { artist: name.artist, title }, songs: joins ? [holder] : [] })
    }
    groups.get(key)!.songs.push(song)
  }

  return [...groups.values()].flatMap(({ name, songs }) => {
    const [before, ...merged] = songs.sort((one, other) => one.number - other.number)
    const after = {
      ...before,
      ...name,
      ...codesFrom(songs.flatMap(versionsOf), makersOf(book)),
      tags: merged.reduce((tags, song) => fillTags({ tags }, song), before.tags),
    }
    checkVersions(after)
    return merged.length > 0 || isRenamed({ before, after }) ? [{ before, after, merged }] : []
  })
}

const isRenamed = ({ before, after }: Omit<TidiedSong, 'merged'>): boolean =>
  before.artist !== after.artist || before.title !== after.title

/** A song that a venue hid stays hidden under its new name, and so does a renamed artist. */
async function keepHidden(
  command: Command,
  book: SongbookRow,
  tidied: TidiedSong[],
  newArtists: ReadonlyMap<string, string>,
): Promise<AddedMarks[]> {
  const marks: AddedMarks[] = []
  const touched = new Set(
    tidied.flatMap(({ before, merged }) => [before, ...merged].map(({ artist }) => artist)),
  )
  for (const venue of await venuesOwnedBy(command.db, book.hostId)) {
    const rules = parseRules({ ...venue, entries: await readEntries(command.db, venue.id) })
    const listed = new Set(rules.artists.flatMap(artistKeysOf))
    const isListed = artistFinder(rules.artists)
    const hideArtists = [...touched]
      .filter(artist => artistKeysOf(artist).some(key => listed.has(key)))
      .flatMap(artist => newArtists.get(artist) ?? [])
      .filter(artist => !isListed(artist))

    const wasHidden = hidingTest(rules)
    const isHidden = hidingTest({ ...rules, artists: [...rules.artists, ...hideArtists] })
    const hideSongs = tidied
      .filter(
        ({ before, after, merged }) => [before, ...merged].some(wasHidden) && !isHidden(after),
      )
      .map(({ after }) => asHiddenSong(after))
    if (hideArtists.length + hideSongs.length === 0) continue
    await editHiddenList(command, venue, { hideArtists, hideSongs })
    marks.push({
      venueId: venue.id,
      artists: hideArtists,
      songIds: hideSongs.map(({ songId }) => songId),
    })
  }
  return marks
}

async function tidyPiece(
  command: Command,
  book: SongbookRow,
  tidyingId: string,
  naming: Naming,
  newArtists: ReadonlyMap<string, string> = new Map(),
): Promise<TidyingCounts> {
  const { db } = command
  const songs = await planMerges(db, book, naming)
  const removed = songs.flatMap(({ merged }) => merged)
  const counts = { renamed: songs.filter(isRenamed).length, merged: removed.length }
  if (songs.length === 0) return counts

  const size = sizeOf({ edited: songs, removed })
  checkRoom(book, size)
  const marks = await keepHidden(command, book, songs, newArtists)
  const redirects = await redirectMerged(db, book.id, songs)
  await keepFormerNames(db, book, songs)
  await replaceSongs(
    db,
    book.id,
    [...songs.map(({ before }) => before), ...removed],
    songs.map(({ after }) => after),
  )
  await saveBook(command, book, size)
  const tidied = { batch: { songs, redirects, marks }, ...counts }
  await logChange(command, book, logEntryOf({ kind: 'tidying', id: tidyingId, tidied }))
  return counts
}

/** A twin that has gone is passed over, so a retry succeeds. */
async function namingOfMerges(db: Db, book: SongbookRow, merges: string[][]): Promise<Naming> {
  const groups = merges.map(ids => ids.flatMap(id => songNumberIn(book.id, id) ?? []))
  const rows = await findByNumber(db, book.id, groups.flat())
  const byNumber = new Map(rows.map(song => [song.number, song]))
  return groups.flatMap(numbers => {
    const songs = numbers.flatMap(number => byNumber.get(number) ?? [])
    return songs.map(song => ({ song, name: { artist: songs[0].artist, title: songs[0].title } }))
  })
}

/** Artists have no index, so the book is read outside any command, with pauses for others. */
async function numbersByArtists(
  db: Db,
  songbookId: string,
  artists: ReadonlyMap<string, unknown>,
): Promise<number[]> {
  const numbers: number[] = []
  for (let after = 0; ;) {
    const page = await pageAfter(db, songbookId, after)
      .clearSelect()
      .select(['number', 'artist'])
      .execute()
    if (page.length === 0) return numbers
    for (const { number, artist } of page) if (artists.has(artist)) numbers.push(number)
    after = page.at(-1)!.number
    await yieldToOthers()
  }
}

/** Each piece is a command of its own, so that tidying a large book holds nobody up. */
export async function tidyBook(
  context: Context,
  ownerId: string,
  { tidyingId = randomUUID(), renames = [], merges = [] }: Tidying,
): Promise<TidyingCounts> {
  const total = { renamed: 0, merged: 0 }
  async function run(
    name: (db: Db, book: SongbookRow) => Promise<Naming>,
    newArtists?: ReadonlyMap<string, string>,
  ): Promise<void> {
    const { renamed, merged } = await context.command(async command => {
      const book = await lockBook(command, ownerId)
      return tidyPiece(command, book, tidyingId, await name(command.db, book), newArtists)
    })
    total.renamed += renamed
    total.merged += merged
    await eraseForgotten(context, ownerId)
    await restBetweenPieces()
  }

  for (const some of chunksOf(merges, MERGES_A_PIECE))
    await run((db, book) => namingOfMerges(db, book, some))

  const newArtists = new Map(renames.flatMap(({ from, to }) => from.map(name => [name, to])))
  if (newArtists.size === 0) return total
  const { id } = await readOwnBook(context.db, ownerId)
  const numbers = await numbersByArtists(context.db, id, newArtists)
  for (const some of chunksOf(numbers, SONGS_A_PIECE)) {
    await run(
      async db =>
        (await findByNumber(db, id, some)).flatMap(song => {
          const artist = newArtists.get(song.artist)
          return artist ? [{ song, name: { artist, title: song.title } }] : []
        }),
      newArtists,
    )
  }
  return total
}
