// What each import, bulk deletion and tidying changed, kept to recognise a retry and to undo it.
import { sql } from 'kysely'
import { describeSize, KB, MB } from '@domain/sizes'
import type { PastDeletion, PastImport } from '@domain/song-import'
import { haveSameVersions } from '@domain/song-versions'
import type { PastTidying, TidyingCounts } from '@domain/tidying'
import { DAY, toInstant } from '@domain/time'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { conflict } from '../http/refusal'
import type {
  ChangeKind,
  ImportRow,
  RecodedSong,
  RemovedSong,
  ReplacedSongsRow,
  SongbookRow,
  SongDetails,
  SongRow,
  TidiedBatch,
} from './tables'

/** For each book. It fits the removal of every song of the largest. */
export const MAX_UNDO_BYTES = 128 * MB
export const CHANGES_KEPT = 20
/** A change that is no longer the last may still be arriving in parts, from another device. */
const KEEP_EARLIER_FOR = DAY
/** What a batch takes on disk besides its songs. */
const BATCH_BYTES = 256
/** A larger change is only marked as forgotten, for `eraseForgotten`. */
const MOST_ERASED_AT_ONCE = 100 * KB

/** An import, a bulk deletion or a tidying, however many calls it came in. A client may have chosen its id. */
export interface ChangeName {
  kind: ChangeKind
  id: string
}

const SEPARATORS: Record<ChangeKind, string> = { import: '/', deletion: ':', tidying: '~' }

export const keyOf = (book: SongbookRow, { kind, id }: ChangeName): string =>
  book.id + SEPARATORS[kind] + id

interface Change extends ChangeName {
  fileName?: string
  added?: number
  removed?: SongRow[]
  /** Songs that stay, with other codes or tags. */
  edited?: { before: SongRow; after: SongDetails }[]
  tidied?: TidyingCounts & { batch: TidiedBatch }
}

async function forget(
  db: Db,
  { key, undoBytes }: Pick<ImportRow, 'key' | 'undoBytes'>,
): Promise<void> {
  if (undoBytes > MOST_ERASED_AT_ONCE) {
    await db.updateTable('imports').set({ kind: 'forgotten' }).where('key', '=', key).execute()
    await db.deleteFrom('importParts').where('importKey', '=', key).execute()
  } else await db.deleteFrom('imports').where('key', '=', key).execute()
}

/** Forgets earlier changes until this one fits. The last of each kind is the last to go. */
async function makeRoom(
  { db, expiredBefore }: Command,
  book: SongbookRow,
  change: ChangeName,
  bytes: number,
): Promise<void> {
  const stored = await db
    .selectFrom('imports')
    .select(['key', 'kind', 'undoBytes', 'changedAt'])
    .where('songbookId', '=', book.id)
    .orderBy('changedAt', 'desc')
    .execute()
  const logged = stored.filter(({ kind }) => kind !== 'forgotten')
  // A client may use the id of a forgotten change again before that has been erased.
  const reused = stored.find(({ key, kind }) => kind === 'forgotten' && key === keyOf(book, change))
  if (reused) await db.deleteFrom('imports').where('key', '=', reused.key).execute()
  const own = logged.find(({ key }) => key === keyOf(book, change))
  let room = MAX_UNDO_BYTES - bytes - (own?.undoBytes ?? 0)
  if (room < 0) {
    throw conflict(
      'undo_full',
      `That would be over ${describeSize(MAX_UNDO_BYTES)} to undo. Carry on in a new import or deletion.`,
    )
  }

  const stillOffered = logged.filter(
    other => other.kind !== change.kind && other === logged.find(({ kind }) => kind === other.kind),
  )
  const earlier = logged.filter(other => other !== own && !stillOffered.includes(other))
  let places = CHANGES_KEPT - 1
  for (const other of [...stillOffered, ...earlier]) {
    const isExpired = earlier.includes(other) && other.changedAt < expiredBefore(KEEP_EARLIER_FOR)
    if (isExpired || places === 0 || other.undoBytes > room) {
      await forget(db, other)
    } else {
      places -= 1
      room -= other.undoBytes
    }
  }
}

// JSON leaves out what is undefined, so songs without versions or tags take no room for them.
const asRemoved = (song: SongRow): RemovedSong => ({
  number: song.number,
  artist: song.artist,
  title: song.title,
  code: song.code,
  otherCodes: song.otherCodes ?? undefined,
  tags: song.tags ?? undefined,
  addedAt: song.addedAt,
})

const asRecoded = ({ before, after }: { before: SongRow; after: SongDetails }): RecodedSong => ({
  number: before.number,
  code: before.code,
  otherCodes: before.otherCodes ?? undefined,
  tags: before.tags ?? undefined,
  givenCode: after.code,
  givenOtherCodes: after.otherCodes ?? undefined,
  givenTags: after.tags ?? undefined,
})

/** A change as the log keeps it. */
export interface LogEntry extends ChangeName {
  fileName: string | null
  counts: Pick<ImportRow, 'added' | 'removed' | 'recoded' | 'retagged' | 'undoBytes'>
  replaced: Pick<ReplacedSongsRow, 'change' | 'songs'> | null
}

export function logEntryOf(change: Change): LogEntry {
  const { kind, id, fileName = null, added = 0, removed = [], edited = [], tidied } = change
  const batch = removed.length > 0 ? removed.map(asRemoved) : edited.map(asRecoded)
  const songs = JSON.stringify(tidied?.batch ?? batch)
  const counts = {
    added,
    removed: removed.length,
    recoded: edited.filter(({ before, after }) => !haveSameVersions(before, after)).length,
    retagged: edited.filter(({ before, after }) => before.tags !== after.tags).length,
    undoBytes: Buffer.byteLength(songs) + BATCH_BYTES,
    ...(tidied && { removed: tidied.merged, recoded: tidied.renamed }),
  }
  const how = tidied ? 'tidied' : removed.length > 0 ? 'removed' : 'recoded'
  const replaced = tidied || batch.length > 0 ? ({ change: how, songs } as const) : null
  return { kind, id, fileName, counts, replaced }
}

/**
 * Makes this the book's last change of its kind, and adds to what undoing it must take back. Call
 * `eraseForgotten` after the command.
 */
export async function logChange(
  command: Command,
  book: SongbookRow,
  entry: LogEntry,
): Promise<void> {
  const { db, now } = command
  const { kind, id, fileName, counts, replaced } = entry
  const key = keyOf(book, entry)
  await makeRoom(command, book, entry, counts.undoBytes)
  await db
    .insertInto('imports')
    .values({ key, kind, songbookId: book.id, fileName, ...counts, changedAt: now })
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        added: sql`"imports"."added" + ${counts.added}`,
        removed: sql`"imports"."removed" + ${counts.removed}`,
        recoded: sql`"imports"."recoded" + ${counts.recoded}`,
        retagged: sql`"imports"."retagged" + ${counts.retagged}`,
        undoBytes: sql`"imports"."undoBytes" + ${counts.undoBytes}`,
        changedAt: now,
      }),
    )
    .execute()
  if (replaced) {
    await db
      .insertInto('replacedSongs')
      .values({ importKey: key, batch: book.version, ...replaced })
      .execute()
  }
  if (kind !== 'import' || book.lastImportId === id) return
  await db.updateTable('songbooks').set({ lastImportId: id }).where('id', '=', book.id).execute()
}

export async function readLastImport(db: Db, book: SongbookRow): Promise<PastImport | null> {
  const id = book.lastImportId
  if (id === null) return null
  const last = await db
    .selectFrom('imports')
    .select(['fileName', 'added', 'removed', 'recoded', 'retagged', 'changedAt'])
    .where('key', '=', keyOf(book, { kind: 'import', id }))
    .executeTakeFirst()
  return last ? { ...last, id, changedAt: toInstant(last.changedAt) } : null
}

/** Latest first. */
async function readChanges(
  db: Db,
  book: SongbookRow,
  kind: ChangeKind,
): Promise<(PastDeletion & { recoded: number })[]> {
  const rows = await db
    .selectFrom('imports')
    .select(['key', 'removed', 'recoded', 'changedAt'])
    .where('songbookId', '=', book.id)
    .where('kind', '=', kind)
    .orderBy('changedAt', 'desc')
    .execute()
  const keyStart = keyOf(book, { kind, id: '' })
  return rows.map(({ key, changedAt, ...counts }) => ({
    id: key.slice(keyStart.length),
    ...counts,
    changedAt: toInstant(changedAt),
  }))
}

export const readDeletions = async (db: Db, book: SongbookRow): Promise<PastDeletion[]> =>
  (await readChanges(db, book, 'deletion')).map(({ id, removed, changedAt }) => ({
    id,
    removed,
    changedAt,
  }))

export const readTidyings = async (db: Db, book: SongbookRow): Promise<PastTidying[]> =>
  (await readChanges(db, book, 'tidying')).map(({ removed, recoded, ...tidying }) => ({
    ...tidying,
    renamed: recoded,
    merged: removed,
  }))
