import { randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'
import type { SongName } from '@domain/search/same-song'
import { NEW_SONG_PERIOD } from '@domain/song'
import { detailsAfterImport, type ImportQuery, type ImportSummary } from '@domain/song-import'
import type { Tagged } from '@domain/song-tags'
import { codesFrom, versionsOf, type SongCodes } from '@domain/song-versions'
import { DAY } from '@domain/time'
import { yieldToOthers } from '../common/background'
import type { Command, Context } from '../db/context'
import { conflict } from '../http/refusal'
import { readUpload, type Upload, type UploadedSong } from './read-upload'
import { findAlike, insertSongs, setDetails } from './song-rows'
import { checkRoom, lockBook, makersOf, readOwnBook, saveBook } from './songbooks'
import { checkVersions } from './songs'
import type { SongbookRow, SongRow } from './tables'
import { keyOf, logChange, type ChangeName } from './undo-log'

interface Part extends ImportQuery {
  importId: string
  part: number
  checksum: number
}

/** The songs that may be duplicates, read before the book was locked. */
interface EarlierLookup {
  version: number
  alike: Map<string, SongRow>
}

interface PartChange {
  fresh: { song: SongName & SongCodes & Tagged; fingerprint: number }[]
  edited: { before: SongRow; after: SongRow }[]
}

/** Saves one part in a locked book, so that it can be undone. Fresh songs take the next numbers. */
export async function applyPart(
  command: Command,
  book: SongbookRow,
  { fresh, edited }: PartChange,
  { importId, part, checksum, fileName, notNew, moreToCome }: Part & { moreToCome?: boolean },
): Promise<void> {
  const { db, now } = command
  const name: ChangeName = { kind: 'import', id: importId }
  const importKey = keyOf(book, name)
  const afterNumber = book.lastSongNumber
  const makers = makersOf(book)
  const change = { added: fresh.map(({ song }) => song), edited }
  for (const { after } of edited) checkVersions(after)
  checkRoom(book, change)
  const addedAt = notNew ? now - NEW_SONG_PERIOD - DAY : now
  await insertSongs(
    db,
    book.id,
    fresh.map(({ song, fingerprint }, index) => {
      const { code, otherCodes } = song.otherCodes ? codesFrom(versionsOf(song), makers) : song
      const { artist, title, tags } = song
      const number = afterNumber + index + 1
      return { number, artist, title, code, otherCodes, tags, addedAt, fingerprint }
    }),
  )
  await setDetails(
    db,
    book.id,
    edited.map(({ after }) => after),
  )
  await saveBook(command, book, change, { moreToCome })
  await logChange(command, book, {
    ...name,
    fileName,
    added: fresh.length,
    edited,
  })
  await db
    .insertInto('importParts')
    .values({ importKey, part, checksum, afterNumber, lastNumber: afterNumber + fresh.length })
    .execute()
}

/** Gives the rows whose songs the book already had. */
async function storePart(
  command: Command,
  ownerId: string,
  { songs, tagNames }: Upload,
  lookup: EarlierLookup,
  query: Part,
): Promise<number[]> {
  const { db } = command
  const { importId, part, checksum, updateCodes, updateTags, versions } = query
  const book = await lockBook(command, ownerId)
  const importKey = keyOf(book, { kind: 'import', id: importId })
  const earlierTry = await db
    .selectFrom('importParts')
    .selectAll()
    .where('importKey', '=', importKey)
    .where('part', '=', part)
    .executeTakeFirst()
  if (earlierTry && earlierTry.checksum !== checksum) {
    throw conflict('import_id_used', `Part ${part} of that import was a different file.`)
  }

  // A retry is answered from the book as the first try found it.
  const afterNumber = earlierTry?.afterNumber ?? book.lastSongNumber
  const inBook =
    lookup.version === book.version ? lookup.alike : await findAlike(db, book.id, songs)
  const rules = { updateCodes, updateTags, versions, tagNames, makers: makersOf(book) }
  const fresh: UploadedSong[] = []
  const knownRows: number[] = []
  const edited: PartChange['edited'] = []
  for (const uploaded of songs) {
    const known = inBook.get(uploaded.duplicateKey)
    if (!known || known.number > afterNumber) {
      fresh.push(uploaded)
      continue
    }
    knownRows.push(uploaded.song.row)
    const { code, otherCodes, tags } = detailsAfterImport(known, uploaded.song, rules)
    if (code === known.code && otherCodes === known.otherCodes && tags === known.tags) continue
    edited.push({ before: known, after: { ...known, code, otherCodes, tags } })
  }
  if (!earlierTry && fresh.length + edited.length > 0)
    await applyPart(command, book, { fresh, edited }, query)
  return knownRows
}

export async function importFile(
  context: Context,
  ownerId: string,
  bytes: Buffer,
  query: ImportQuery,
): Promise<ImportSummary> {
  const upload = await readUpload(bytes, query)
  const { id, version } = await readOwnBook(context.db, ownerId)
  const lookup = { version, alike: await findAlike(context.db, id, upload.songs, yieldToOthers) }
  const part = { importId: randomUUID(), part: 1, ...query, checksum: crc32(bytes) }
  const knownRows = await context.command(command =>
    storePart(command, ownerId, upload, lookup, part),
  )
  const duplicateRows = [...upload.repeatedRows, ...knownRows].sort((one, other) => one - other)
  return {
    imported: upload.songs.length - knownRows.length,
    duplicates: duplicateRows.length,
    rejected: upload.rejected,
    duplicateRows,
  }
}
