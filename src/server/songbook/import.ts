import { randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'
import type { SongName } from '@domain/search/same-song'
import { NEW_SONG_PERIOD } from '@domain/song'
import { detailsAfterImport, type ImportQuery, type ImportSummary } from '@domain/song-import'
import type { Tagged } from '@domain/song-tags'
import { codesFrom, versionsOf, type SongCodes } from '@domain/song-versions'
import { DAY } from '@domain/time'
import type { Context } from '../db/context'
import { conflict } from '../http/refusal'
import { changeBook, type Reading, type Writing } from './changes'
import { eraseForgotten } from './erase'
import { fingerprintOf, numbersMatching, SongsByName } from './fingerprints'
import { readUpload, type Upload, type UploadedSong } from './read-upload'
import { findMany, insertSongs, setDetails } from './song-rows'
import { checkRoom, makersOf, saveBook, sizeOf } from './songbooks'
import { checkVersions } from './songs'
import type { SongRow } from './tables'
import { keyOf, logChange, logEntryOf, type ChangeName } from './undo-log'

interface Part extends ImportQuery {
  importId: string
  part: number
  checksum: number
}

interface PartChange {
  fresh: (SongName & SongCodes & Tagged & { fingerprint: number })[]
  edited: { before: SongRow; after: SongRow }[]
}

/** Saves one part, so that it can be undone. Fresh songs take the next numbers. */
export function partWriter(
  { book, now }: Pick<Reading, 'book' | 'now'>,
  { fresh, edited }: PartChange,
  { importId, part, checksum, fileName, notNew, moreToCome }: Part & { moreToCome?: boolean },
): Writing<void> {
  const name: ChangeName = { kind: 'import', id: importId }
  const recoded = edited.map(({ after }) => after)
  recoded.forEach(checkVersions)
  const size = sizeOf({ added: fresh, edited })
  const entry = logEntryOf({ ...name, fileName, added: fresh.length, edited })
  const afterNumber = book.lastSongNumber
  const makers = makersOf(book)
  const addedAt = notNew ? now - NEW_SONG_PERIOD - DAY : now
  const added = fresh.map((song, index) => {
    const { code, otherCodes } = song.otherCodes ? codesFrom(versionsOf(song), makers) : song
    const { artist, title, tags, fingerprint } = song
    const number = afterNumber + index + 1
    return { number, artist, title, code, otherCodes, tags, addedAt, fingerprint }
  })

  return async (command, locked) => {
    const { db } = command
    checkRoom(locked, size)
    await insertSongs(db, book.id, added)
    await setDetails(db, book.id, recoded)
    await saveBook(command, locked, size, { moreToCome })
    await logChange(command, locked, entry)
    const lastNumber = afterNumber + fresh.length
    await db
      .insertInto('importParts')
      .values({ importKey: keyOf(book, name), part, checksum, afterNumber, lastNumber })
      .execute()
  }
}

/** Its writing gives the rows whose songs the book already had. */
async function preparePart(
  { db, book, now, pause }: Reading,
  { songs, tagNames }: Upload,
  query: Part,
): Promise<Writing<number[]>> {
  const { importId, part, checksum, updateCodes, updateTags, versions } = query
  const earlierTry = await db
    .selectFrom('importParts')
    .selectAll()
    .where('importKey', '=', keyOf(book, { kind: 'import', id: importId }))
    .where('part', '=', part)
    .executeTakeFirst()
  if (earlierTry && earlierTry.checksum !== checksum) {
    throw conflict('import_id_used', `Part ${part} of that import was a different file.`)
  }

  const inBook = new SongsByName<SongRow>()
  const alike = await findMany(db, book.id, await numbersMatching(db, book.id, songs), pause)
  for (const song of alike) inBook.add(song, fingerprintOf(song))
  await pause()

  // A retry is answered from the book as the first try found it.
  const afterNumber = earlierTry?.afterNumber ?? book.lastSongNumber
  const rules = { updateCodes, updateTags, versions, tagNames, makers: makersOf(book) }
  const fresh: UploadedSong[] = []
  const knownRows: number[] = []
  const edited: PartChange['edited'] = []
  for (const song of songs) {
    const known = inBook.get(song, song.fingerprint)
    if (!known || known.number > afterNumber) {
      fresh.push(song)
      continue
    }
    knownRows.push(song.row)
    const { code, otherCodes, tags } = detailsAfterImport(known, song, rules)
    if (code === known.code && otherCodes === known.otherCodes && tags === known.tags) continue
    edited.push({ before: known, after: { ...known, code, otherCodes, tags } })
  }
  if (earlierTry || fresh.length + edited.length === 0) return async () => knownRows
  await pause()
  const write = partWriter({ book, now }, { fresh, edited }, query)
  return (command, locked) => write(command, locked).then(() => knownRows)
}

export async function importFile(
  context: Context,
  ownerId: string,
  bytes: Buffer,
  query: ImportQuery,
): Promise<ImportSummary> {
  const upload = await readUpload(bytes, query)
  const part = { importId: randomUUID(), part: 1, ...query, checksum: crc32(bytes) }
  const knownRows = await changeBook(context, ownerId, reading =>
    preparePart(reading, upload, part),
  )
  await eraseForgotten(context, ownerId)
  const duplicateRows = [...upload.repeatedRows, ...knownRows].sort((one, other) => one - other)
  return {
    imported: upload.songs.length - knownRows.length,
    duplicates: duplicateRows.length,
    rejected: upload.rejected,
    duplicateRows,
  }
}
