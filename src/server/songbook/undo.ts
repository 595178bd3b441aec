import { duplicateKeyOf } from '@domain/song'
import { codesFrom, haveSameVersions, versionsOf } from '@domain/song-versions'
import type { Command, Context } from '../db/context'
import { conflict } from '../http/refusal'
import { userTopic } from '../live/topics'
import {
  deleteByRange,
  findAlike,
  findByNumber,
  insertSongs,
  setDetails,
  withFingerprint,
} from './song-rows'
import {
  checkRoom,
  lockBook,
  makersOf,
  saveBook,
  tellBookChanged,
  type BookChange,
} from './songbooks'
import type { RecodedSong, RemovedSong, SongbookRow } from './tables'
import { keyOf, type ChangeName } from './undo-log'
import { restoreTidied } from './undo-tidying'
import { forgetStaleNames } from './uploads/names'

const SONGS_A_PIECE = 5000

/** A step takes back one piece of a change, or answers false if none of its kind is left. */
type Step = (command: Command, book: SongbookRow, key: string) => Promise<boolean>

const removeAddedPart: Step = async (command, book, key) => {
  const { db } = command
  const part = await db
    .selectFrom('importParts')
    .selectAll()
    .where('importKey', '=', key)
    .limit(1)
    .executeTakeFirst()
  if (!part) return false
  const removed = await deleteByRange(db, book.id, part.afterNumber, part.lastNumber)
  await db
    .deleteFrom('importParts')
    .where('importKey', '=', key)
    .where('part', '=', part.part)
    .execute()
  await saveBook(command, book, { removed }, { moreToCome: true })
  return true
}

/** Leaves out a song that the host has since added again. */
async function restoreSongs(
  { db }: Command,
  book: SongbookRow,
  songs: RemovedSong[],
): Promise<BookChange> {
  const makers = makersOf(book)
  const rows = songs.map(song =>
    withFingerprint({ ...song, ...codesFrom(versionsOf(song), makers) }),
  )
  const inBook = await findAlike(db, book.id, rows)
  const change = { restored: rows.filter(row => !inBook.has(duplicateKeyOf(row))) }
  checkRoom(book, change)
  await insertSongs(db, book.id, change.restored)
  return change
}

/** Leaves alone codes or tags that the host has since edited. */
async function restoreDetails(
  { db }: Command,
  book: SongbookRow,
  recoded: RecodedSong[],
): Promise<BookChange> {
  const makers = makersOf(book)
  const byNumber = new Map(recoded.map(song => [song.number, song]))
  const edited = (await findByNumber(db, book.id, [...byNumber.keys()])).flatMap(before => {
    const old = byNumber.get(before.number)!
    const { givenCode = before.code, givenOtherCodes, givenTags = null } = old
    const hasGivenCodes = haveSameVersions(before, { code: givenCode, otherCodes: givenOtherCodes })
    const after = {
      ...before,
      ...(hasGivenCodes && codesFrom(versionsOf(old), makers)),
      ...(before.tags === givenTags && { tags: old.tags ?? null }),
    }
    return hasGivenCodes || after.tags !== before.tags ? [{ before, after }] : []
  })
  await setDetails(
    db,
    book.id,
    edited.map(({ after }) => after),
  )
  return { edited }
}

const RESTORERS = { removed: restoreSongs, recoded: restoreDetails, tidied: restoreTidied }

const restoreReplacedBatch: Step = async (command, book, key) => {
  const { db } = command
  const replaced = await db
    .selectFrom('replacedSongs')
    .selectAll()
    .where('importKey', '=', key)
    .orderBy('batch', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (!replaced) return false
  const change = await RESTORERS[replaced.change](command, book, JSON.parse(replaced.songs))
  await db
    .deleteFrom('replacedSongs')
    .where('importKey', '=', key)
    .where('batch', '=', replaced.batch)
    .execute()
  await saveBook(command, book, change, { moreToCome: true })
  return true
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

async function undoNextPiece(
  command: Command,
  ownerId: string,
  change: ChangeName,
): Promise<boolean> {
  const { db } = command
  const book = await lockBook(command, ownerId)
  const key = keyOf(book, change)
  const logged = db.selectFrom('imports').select('key').where('key', '=', key)
  if (!(await logged.executeTakeFirst())) return false
  const isImport = change.kind === 'import'
  if (isImport && book.lastImportId !== change.id) {
    throw conflict(
      'not_last_import',
      'Only the last import can be undone, and there is a newer one.',
    )
  }
  if (isImport) await markUndone(command, book, change.id)
  for (const step of [removeAddedPart, restoreReplacedBatch]) {
    if (await step(command, book, key)) return true
  }
  await db.deleteFrom('imports').where('key', '=', key).execute()
  if (isImport) {
    await db
      .updateTable('songbooks')
      .set({ lastImportId: null })
      .where('id', '=', book.id)
      .execute()
  }
  await tellBookChanged(command, ownerId, book.songCount)
  return false
}

/**
 * Each piece is a command of its own, so that undoing a huge change holds nobody up. An undo that
 * is cut short is still on offer and carries on, and one that is repeated does nothing.
 */
export async function undoChange(
  context: Context,
  ownerId: string,
  change: ChangeName,
): Promise<void> {
  let isLeft = true
  while (isLeft) isLeft = await context.command(command => undoNextPiece(command, ownerId, change))
}

/** Answers false when nothing was left. */
async function deleteNextPiece(command: Command, ownerId: string): Promise<boolean> {
  const { db } = command
  const book = await lockBook(command, ownerId)
  const batch = await db
    .selectFrom('replacedSongs')
    .innerJoin('imports', 'imports.key', 'replacedSongs.importKey')
    .select(['importKey', 'batch'])
    .where('songbookId', '=', book.id)
    .limit(1)
    .executeTakeFirst()
  if (batch) {
    await db
      .deleteFrom('replacedSongs')
      .where(({ and }) => and(batch))
      .execute()
    return true
  }
  const first = await db
    .selectFrom('songs')
    .select('number')
    .where('songbookId', '=', book.id)
    .orderBy('number')
    .limit(1)
    .executeTakeFirst()
  if (!first) return false
  const removed = await deleteByRange(db, book.id, 0, first.number + SONGS_A_PIECE)
  await saveBook(command, book, { removed })
  return true
}

/**
 * Comes before a host is deleted. In one transaction, a large book would hold up every other write
 * and need as much free disk as it takes.
 */
export async function emptyBook(context: Context, ownerId: string): Promise<void> {
  let isLeft = true
  while (isLeft) isLeft = await context.command(command => deleteNextPiece(command, ownerId))
  await forgetStaleNames(context, ownerId)
}
