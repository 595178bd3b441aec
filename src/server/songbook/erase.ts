// Deletes what nobody will read again, a little at a time. Deleted rows are overwritten, so in one
// command a large book would hold up every other write, and need as much free disk as it takes.
import { sql } from 'kysely'
import type { Context } from '../db/context'
import type { Db, Tables } from '../db/store'
import { inPieces } from './changes'

type Piece<Name extends keyof Tables = keyof Tables> = {
  [Table in Name]: [table: Table, orderedBy: keyof Tables[Table] & string, rows: number]
}[Name]

/** The tables that grow with a book. An index of each starts with the book and that column. */
const PIECES: Piece[] = [
  ['songs', 'number', 5000],
  ['fingerprintBlocks', 'firstNumber', 100],
  ['uploadedNames', 'songNumber', 5000],
  ['formerNames', 'fingerprint', 1000],
  ['mergedSongs', 'intoSongId', 1000],
  ['uploads', 'rig', 1],
]

/** Answers false if that was the last piece. */
async function deletePiece(db: Db, songbookId: string, piece: Piece): Promise<boolean> {
  const [table, column, count] = [sql.table(piece[0]), sql.ref(piece[1]), piece[2]]
  const ofBook = sql`${table} where "songbookId" = ${songbookId}`
  const { rows } = await sql<{ last: string | number }>`select ${column} as "last" from ${ofBook}
    order by ${column} limit 1 offset ${sql.lit(count - 1)}`.execute(db)
  const upToLast = rows.length > 0 ? sql`and ${column} <= ${rows[0].last}` : sql``
  await sql`delete from ${ofBook} ${upToLast}`.execute(db)
  return rows.length > 0
}

async function deleteForgottenBatch(db: Db, songbookId: string): Promise<boolean> {
  const batch = await db
    .selectFrom('replacedSongs')
    .innerJoin('imports', 'imports.key', 'replacedSongs.importKey')
    .select(['importKey', 'batch'])
    .where('songbookId', '=', songbookId)
    .where('kind', '=', 'forgotten')
    .limit(1)
    .executeTakeFirst()
  await (
    batch
      ? db.deleteFrom('replacedSongs').where(({ and }) => and(batch))
      : db
          .deleteFrom('imports')
          .where('songbookId', '=', songbookId)
          .where('kind', '=', 'forgotten')
  ).execute()
  return batch !== undefined
}

/** Follows whatever may have made room in the undo log. If it is cut short, the next one carries on. */
export async function eraseForgotten(context: Context, ownerId: string): Promise<void> {
  const forgotten = await context.db
    .selectFrom('imports')
    .innerJoin('songbooks', 'songbooks.id', 'imports.songbookId')
    .select('songbookId')
    .where('hostId', '=', ownerId)
    .where('kind', '=', 'forgotten')
    .executeTakeFirst()
  if (forgotten)
    await inPieces(() =>
      context.command(({ db }) => deleteForgottenBatch(db, forgotten.songbookId)),
    )
}

/** For a host who is being deleted, and whose venues have gone. It leaves the book's counts wrong. */
export async function eraseBook(context: Context, ownerId: string): Promise<void> {
  const book = await context.db
    .selectFrom('songbooks')
    .select('id')
    .where('hostId', '=', ownerId)
    .executeTakeFirst()
  if (!book) return
  await context.command(({ db }) =>
    db
      .updateTable('imports')
      .set({ kind: 'forgotten' })
      .where('songbookId', '=', book.id)
      .execute(),
  )
  await eraseForgotten(context, ownerId)
  for (const piece of PIECES)
    await inPieces(() => context.command(({ db }) => deletePiece(db, book.id, piece)))
}
