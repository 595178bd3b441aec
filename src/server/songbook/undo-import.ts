import { identityOf } from '@domain/song-text'
import type { Command, Context } from '../context'
import { conflict } from '../http/refusal'
import { importKeyOf } from './import-log'
import { findAlike, insertSongs, setCodes, withFingerprint } from './song-rows'
import { checkRoom, lockBook, saveBook } from './songbooks'
import type { SongbookRow, SongRow } from './tables'

/** A step takes back one piece of an import, or answers false if none of its kind is left. */
type Step = (command: Command, book: SongbookRow, importKey: string) => Promise<boolean>

const removeAddedPart: Step = async (command, book, importKey) => {
  const { db } = command
  const part = await db
    .selectFrom('importParts')
    .selectAll()
    .where('importKey', '=', importKey)
    .limit(1)
    .executeTakeFirst()
  if (!part) return false
  const { numDeletedRows } = await db
    .deleteFrom('songs')
    .where('songbookId', '=', book.id)
    .where('number', '>', part.afterNumber)
    .where('number', '<=', part.lastNumber)
    .executeTakeFirstOrThrow()
  await db
    .deleteFrom('importParts')
    .where('importKey', '=', importKey)
    .where('part', '=', part.part)
    .execute()
  await saveBook(command, book, { removed: Number(numDeletedRows) })
  return true
}

/** Leaves out a song that the host has since added again. */
async function putBack(command: Command, book: SongbookRow, songs: SongRow[]): Promise<number> {
  const rows = songs.map(withFingerprint)
  const inBook = await findAlike(command.db, book.id, rows)
  const missing = rows.filter(row => !inBook.has(identityOf(row)))
  checkRoom(book, missing.length)
  await insertSongs(command.db, book.id, missing)
  return missing.length
}

const restoreReplacedBatch: Step = async (command, book, importKey) => {
  const { db } = command
  const replaced = await db
    .selectFrom('replacedSongs')
    .selectAll()
    .where('importKey', '=', importKey)
    .orderBy('batch', 'desc')
    .limit(1)
    .executeTakeFirst()
  if (!replaced) return false
  const songs: SongRow[] = JSON.parse(replaced.songs)
  if (replaced.change === 'recoded') await setCodes(db, book.id, songs)
  const restored = replaced.change === 'removed' ? await putBack(command, book, songs) : 0
  await db
    .deleteFrom('replacedSongs')
    .where('importKey', '=', importKey)
    .where('batch', '=', replaced.batch)
    .execute()
  await saveBook(command, book, { restored })
  return true
}

async function undoNextPiece(command: Command, hostId: string, importId: string): Promise<boolean> {
  const book = await lockBook(command, hostId)
  const importKey = importKeyOf(book, importId)
  if (book.lastImportId !== importId) {
    const earlier = command.db.selectFrom('imports').select('key').where('key', '=', importKey)
    if (!(await earlier.executeTakeFirst())) return false
    throw conflict(
      'not_last_import',
      'Only the last import can be undone, and there is a newer one.',
    )
  }
  for (const step of [removeAddedPart, restoreReplacedBatch]) {
    if (await step(command, book, importKey)) return true
  }
  await command.db.deleteFrom('imports').where('key', '=', importKey).execute()
  await command.db
    .updateTable('songbooks')
    .set({ lastImportId: null })
    .where('id', '=', book.id)
    .execute()
  return false
}

/**
 * Each piece is a command of its own, so that undoing a huge import holds nobody up. An undo that
 * is cut short is still on offer and carries on, and one that is repeated does nothing.
 */
export async function undoImport(
  context: Context,
  hostId: string,
  importId: string,
): Promise<void> {
  let isLeft = true
  while (isLeft) isLeft = await context.command(command => undoNextPiece(command, hostId, importId))
}
