import { duplicateKeyOf } from '@domain/song'
import { codesFrom, haveSameVersions, versionsOf } from '@domain/song-versions'
import type { Command } from '../db/context'
import { venuesOwnedBy } from '../venues'
import { editHiddenList } from './hidden-lists'
import { undoRedirects } from './merged-songs'
import { findAlike, findByNumber, replaceSongs, withFingerprint } from './song-rows'
import { checkRoom, makersOf, sizeOf, type ChangeSize } from './songbooks'
import type { SongbookRow, SongRow, TidiedBatch, TidiedSong } from './tables'

/** Those that still have the name that they were given, and whose old name is free or about to be. */
function freeToRenameBack(
  songs: readonly TidiedSong[],
  current: ReadonlyMap<number, SongRow>,
  names: ReadonlyMap<string, SongRow>,
): Set<TidiedSong> {
  let free = songs.filter(({ after }) => {
    const now = current.get(after.number)
    return now?.artist === after.artist && now.title === after.title
  })
  for (let count = -1; count !== free.length;) {
    count = free.length
    const leaving = new Set(free.map(({ after }) => after.number))
    free = free.filter(({ before }) => {
      const holder = names.get(duplicateKeyOf(before))
      return !holder || leaving.has(holder.number)
    })
  }
  return new Set(free)
}

/** Leaves alone a name, codes or tags that the host has since edited, and a name that is in use. */
export async function restoreTidied(
  command: Command,
  book: SongbookRow,
  { songs, redirects, marks }: TidiedBatch,
): Promise<ChangeSize> {
  const { db } = command
  const codesOf = (song: SongRow): Partial<SongRow> => codesFrom(versionsOf(song), makersOf(book))
  const numbers = songs.map(({ after }) => after.number)
  const current = new Map((await findByNumber(db, book.id, numbers)).map(row => [row.number, row]))
  const oldSongs = songs.flatMap(({ before, merged }) => [before, ...merged])
  const names = await findAlike(db, book.id, oldSongs.map(withFingerprint))

  const renamedBack = freeToRenameBack(songs, current, names)
  for (const { after } of renamedBack) names.delete(duplicateKeyOf(after))
  for (const { before } of renamedBack) names.set(duplicateKeyOf(before), before)

  const edited: { before: SongRow; after: SongRow }[] = []
  const restored: SongRow[] = []
  let isWhole = true
  for (const song of songs) {
    const { before: old, after: given, merged } = song
    const now = current.get(old.number)
    const getsOldName = renamedBack.has(song)
    const back = merged.filter(twin => !names.has(duplicateKeyOf(twin)))
    restored.push(...back.map(twin => ({ ...twin, ...codesOf(twin) })))
    // A twin that cannot come back leaves its codes and tags with the song that took them.
    const isParted = back.length === merged.length
    isWhole &&= getsOldName && isParted
    if (!now) continue
    const after = {
      ...now,
      ...(getsOldName && { artist: old.artist, title: old.title }),
      ...(isParted && haveSameVersions(now, given) && codesOf(old)),
      ...(isParted && now.tags === given.tags && { tags: old.tags }),
    }
    edited.push({ before: now, after })
  }

  const size = sizeOf({ edited, restored })
  checkRoom(book, size)
  await replaceSongs(
    db,
    book.id,
    [...current.values()],
    [...edited.map(({ after }) => after), ...restored],
  )
  await undoRedirects(db, restored, redirects)

  // While any song keeps its new name, the marks that hide it stay.
  for (const venue of isWhole && marks.length > 0 ? await venuesOwnedBy(db, book.hostId) : []) {
    const added = marks.find(({ venueId }) => venueId === venue.id)
    if (!added) continue
    await editHiddenList(command, venue, { showArtists: added.artists, showSongIds: added.songIds })
  }
  return size
}
