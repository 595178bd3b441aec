import type { Command, Context } from '../context'
import { deleteByRange } from './song-rows'
import { lockBook, saveBook } from './songbooks'

const SONGS_A_PIECE = 5000

/** Answers false when nothing was left. */
async function deleteNextPiece(command: Command, hostId: string): Promise<boolean> {
  const { db } = command
  const book = await lockBook(command, hostId)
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
export async function emptyBook(context: Context, hostId: string): Promise<void> {
  let isLeft = true
  while (isLeft) isLeft = await context.command(command => deleteNextPiece(command, hostId))
}
