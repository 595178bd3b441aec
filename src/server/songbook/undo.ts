import { chunksOf } from '@domain/arrays'
import { duplicateKeyOf } from '@domain/song'
import { codesFrom, haveSameVersions, versionsOf } from '@domain/song-versions'
import type { Command, Context } from '../db/context'
import { conflict } from '../http/refusal'
import { userTopic } from '../live/topics'
import { changeBook, inPieces, type Reading, type Writing } from './changes'
import {
  deleteByRange,
  findAlike,
  findMany,
  insertSongs,
  setDetails,
  sizeOfRemoving,
  withFingerprint,
} from './song-rows'
import {
  checkRoom,
  makersOf,
  saveBook,
  sizeOf,
  tellBookChanged,
  type ChangeSize,
} from './songbooks'
import type { RecodedSong, RemovedSong, SongbookRow, SongRow, TidiedBatch } from './tables'
import { keyOf, type ChangeName } from './undo-log'
import { restoreTidied } from './undo-tidying'

const SONGS_A_SLICE = 2500

/** Takes back what one call changed, whole. */
type Piece = Writing<ChangeSize>

async function removeAddedPart({ db, book }: Reading, key: string): Promise<Piece | null> {
  const part = await db
    .selectFrom('importParts')
    .selectAll()
    .where('importKey', '=', key)
    .limit(1)
    .executeTakeFirst()
  if (!part) return null
  const size = await sizeOfRemoving(db, book.id, part)
  return async command => {
    await deleteByRange(command.db, book.id, part)
    await command.db
      .deleteFrom('importParts')
      .where('importKey', '=', key)
      .where('part', '=', part.part)
      .execute()
    return size
  }
}

/** Leaves out a song that the host has since added again. */
async function restoreSongs({ db, book, pause }: Reading, songs: RemovedSong[]): Promise<Piece> {
  const makers = makersOf(book)
  const rows = songs.map(song =>
    withFingerprint({ ...song, ...codesFrom(versionsOf(song), makers) }),
  )
  await pause()
  const inBook = await findAlike(db, book.id, rows, pause)
  await pause()
  const restored = rows.filter(row => !inBook.has(duplicateKeyOf(row)))
  const size = sizeOf({ restored })
  return async command => {
    checkRoom(book, size)
    await insertSongs(command.db, book.id, restored)
    return size
  }
}

/** Leaves alone codes or tags that the host has since edited. */
async function restoreDetails(
  { db, book, pause }: Reading,
  recoded: RecodedSong[],
): Promise<Piece> {
  const makers = makersOf(book)
  const edited: { before: SongRow; after: SongRow }[] = []
  for (const some of chunksOf(recoded, SONGS_A_SLICE)) {
    const byNumber = new Map(some.map(song => [song.number, song]))
    for (const before of await findMany(db, book.id, [...byNumber.keys()], pause)) {
      const old = byNumber.get(before.number)!
      const { givenCode = before.code, givenOtherCodes, givenTags = null } = old
      const hasGivenCodes = haveSameVersions(before, {
        code: givenCode,
        otherCodes: givenOtherCodes,
      })
      const after = {
        ...before,
        ...(hasGivenCodes && codesFrom(versionsOf(old), makers)),
        ...(before.tags === givenTags && { tags: old.tags ?? null }),
      }
      if (hasGivenCodes || after.tags !== before.tags) edited.push({ before, after })
    }
  }
  await pause()
  const size = sizeOf({ edited })
  return async command => {
    await setDetails(
      command.db,
      book.id,
      edited.map(({ after }) => after),
    )
    return size
  }
}

const RESTORERS = {
  removed: restoreSongs,
  recoded: restoreDetails,
  // Its batches are small.
  tidied:
    async (_reading: Reading, batch: TidiedBatch): Promise<Piece> =>
    (command, book) =>
      restoreTidied(command, book, batch),
}

async function restoreReplacedBatch(reading: Reading, key: string): Promise<Piece | null> {
  const replaced = await reading.db
    .selectFrom('replacedSongs')
    .selectAll()
    .where('importKey', '=', key)
    .orderBy('batch', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (!replaced) return null
  const songs = JSON.parse(replaced.songs)
  await reading.pause()
  const restore = await RESTORERS[replaced.change](reading, songs)
  return async (command, book) => {
    await command.db
      .deleteFrom('replacedSongs')
      .where('importKey', '=', key)
      .where('batch', '=', replaced.batch)
      .execute()
    return restore(command, book)
  }
}

/** If the import is an upload, the batches that are still to come are dropped. */
async function markUndone(command: Command, book: SongbookRow, importId: string): Promise<void> {
  const { numUpdatedRows } = await command.db
    .updateTable('uploads')
    .set({ isUndone: 1 })
    .where('songbookId', '=', book.id)
    .where('importId', '=', importId)
    .where('isUndone', '=', 0)
    .executeTakeFirst()
  if (numUpdatedRows > 0) command.tell(userTopic(book.hostId), { type: 'uploads' })
}

/** Its writing answers false when nothing was left. */
async function prepareNextPiece(reading: Reading, change: ChangeName): Promise<Writing<boolean>> {
  const key = keyOf(reading.book, change)
  const piece = (await removeAddedPart(reading, key)) ?? (await restoreReplacedBatch(reading, key))

  return async (command, book) => {
    const { db } = command
    const logged = db
      .selectFrom('imports')
      .select('key')
      .where('key', '=', key)
      .where('kind', '=', change.kind)
    if (!(await logged.executeTakeFirst())) return false
    const isImport = change.kind === 'import'
    if (isImport && book.lastImportId !== change.id) {
      throw conflict(
        'not_last_import',
        'Only the last import can be undone, and there is a newer one.',
      )
    }
    if (isImport) await markUndone(command, book, change.id)
    if (piece) {
      await saveBook(command, book, await piece(command, book), { moreToCome: true })
      return true
    }
    await db.deleteFrom('imports').where('key', '=', key).execute()
    if (isImport) {
      await db
        .updateTable('songbooks')
        .set({ lastImportId: null })
        .where('id', '=', book.id)
        .execute()
    }
    await tellBookChanged(command, book.hostId, book.songCount)
    return false
  }
}

/**
 * Each piece is a command of its own, so that undoing a huge change holds nobody up. An undo that
 * is cut short is still on offer and carries on, and one that is repeated does nothing.
 */
export const undoChange = (context: Context, ownerId: string, change: ChangeName): Promise<void> =>
  inPieces(() => changeBook(context, ownerId, reading => prepareNextPiece(reading, change)))
