// What each import changed, kept so that a retry is recognised and the last one can be undone.
import { sql } from 'kysely'
import type { PastImport } from '@domain/song-import'
import { DAY, toInstant } from '@domain/time'
import type { Command } from '../context'
import type { Db } from '../db/store'
import type { SongbookRow, SongRow } from './tables'

/** An import that is no longer the last may still be arriving in parts, from another device. */
const KEEP_EARLIER_FOR = DAY

export const importKeyOf = (book: SongbookRow, importId: string): string => `${book.id}/${importId}`

interface ImportChange {
  importId: string
  fileName?: string
  added?: number
  /** These two hold the songs as they were before. */
  removed?: SongRow[]
  recoded?: SongRow[]
}

/** Makes this the book's last import, and adds to what undoing it must take back. */
export async function logImport(
  { db, now, expiredBefore }: Command,
  book: SongbookRow,
  { importId, fileName, added = 0, removed = [], recoded = [] }: ImportChange,
): Promise<void> {
  const key = importKeyOf(book, importId)
  const counts = { added, removed: removed.length, recoded: recoded.length }
  await db
    .insertInto('imports')
    .values({ key, songbookId: book.id, fileName: fileName ?? null, ...counts, changedAt: now })
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        added: sql`"imports"."added" + ${counts.added}`,
        removed: sql`"imports"."removed" + ${counts.removed}`,
        recoded: sql`"imports"."recoded" + ${counts.recoded}`,
        changedAt: now,
      }),
    )
    .execute()
  if (removed.length + recoded.length > 0) {
    await db
      .insertInto('replacedSongs')
      .values({
        importKey: key,
        batch: book.version,
        change: removed.length > 0 ? 'removed' : 'recoded',
        songs: JSON.stringify([...removed, ...recoded]),
      })
      .execute()
  }
  if (book.lastImportId === importId) return
  await db
    .updateTable('songbooks')
    .set({ lastImportId: importId })
    .where('id', '=', book.id)
    .execute()
  await db
    .deleteFrom('imports')
    .where('songbookId', '=', book.id)
    .where('changedAt', '<', expiredBefore(KEEP_EARLIER_FOR))
    .execute()
}

export async function readLastImport(db: Db, book: SongbookRow): Promise<PastImport | null> {
  if (book.lastImportId === null) return null
  const last = await db
    .selectFrom('imports')
    .select(['fileName', 'added', 'removed', 'recoded', 'changedAt'])
    .where('key', '=', importKeyOf(book, book.lastImportId))
    .executeTakeFirst()
  return last ? { ...last, id: book.lastImportId, changedAt: toInstant(last.changedAt) } : null
}
