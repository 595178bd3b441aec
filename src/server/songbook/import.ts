import { randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'
import { NEW_SONG_PERIOD } from '@domain/song'
import type { ImportQuery, ImportSummary } from '@domain/song-import'
import { DAY } from '@domain/time'
import { yieldToOthers } from '../common/background'
import type { Command, Context } from '../db/context'
import { conflict } from '../http/refusal'
import { readUpload, type Upload, type UploadedSong } from './read-upload'
import { findAlike, insertSongs, setDetails } from './song-rows'
import { checkRoom, lockBook, readOwnBook, saveBook } from './songbooks'
import type { SongRow } from './tables'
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

/** Gives the rows whose songs the book already had. */
async function storePart(
  command: Command,
  ownerId: string,
  { songs }: Upload,
  lookup: EarlierLookup,
  { importId, part, checksum, fileName, notNew, updateCodes }: Part,
): Promise<number[]> {
  const { db, now } = command
  const book = await lockBook(command, ownerId)
  const name: ChangeName = { kind: 'import', id: importId }
  const importKey = keyOf(book, name)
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
  const fresh: UploadedSong[] = []
  const knownRows: number[] = []
  const edited: { before: SongRow; after: SongRow }[] = []
  for (const uploaded of songs) {
    const known = inBook.get(uploaded.duplicateKey)
    const { row, code } = uploaded.song
    if (!known || known.number > afterNumber) {
      fresh.push(uploaded)
      continue
    }
    knownRows.push(row)
    if (updateCodes && known.code !== code)
      edited.push({ before: known, after: { ...known, code } })
  }
  if (earlierTry || fresh.length + edited.length === 0) return knownRows

  const change = { added: fresh.map(({ song }) => song), edited }
  checkRoom(book, change)
  const addedAt = notNew ? now - NEW_SONG_PERIOD - DAY : now
  await insertSongs(
    db,
    book.id,
    fresh.map(({ song: { artist, title, code }, fingerprint }, index) => ({
      number: afterNumber + index + 1,
      artist,
      title,
      code,
      addedAt,
      fingerprint,
    })),
  )
  await setDetails(
    db,
    book.id,
    edited.map(({ after }) => after),
  )
  await saveBook(command, book, change)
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
