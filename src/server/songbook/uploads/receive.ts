// An upload is an import whose parts come from OpenKJ. That shows its user no error and may stop
// at any time, so nothing is removed here, and what went wrong is kept for the host's screen.
import { randomUUID } from 'node:crypto'
import { crc32 } from 'node:zlib'
import { problemIn } from '@domain/csv/song-rows'
import type { SongName } from '@domain/search/same-song'
import { duplicateKeyOf, MAX_BOOK_SONGS, MAX_SONG_TEXT_LENGTH } from '@domain/song'
import {
  FULL_BATCH,
  MAX_REJECTED_LISTED,
  MAX_RIGS,
  UPLOAD_SOURCE,
  uploadOrderOf,
  type RejectedSong,
} from '@domain/song-upload'
import { HOUR, MINUTE } from '@domain/time'
import { counted } from '@domain/wording'
import type { Command, Context } from '../../db/context'
import type { Db } from '../../db/store'
import { badInput, conflict, Refusal } from '../../http/refusal'
import { userTopic } from '../../live/topics'
import { changeBook } from '../changes'
import { eraseForgotten } from '../erase'
import { fingerprintOf } from '../fingerprints'
import { numbersByName } from '../former-names'
import { partWriter } from '../import'
import { lockBook, tellBookChanged } from '../songbooks'
import type { SongbookRow, UploadRow } from '../tables'
import { cleanName, forgetStaleNames, saveUploadedNames } from './names'

/** Twice what a full book takes, since a library may spell its songs in several ways. */
const MAX_BATCHES = (2 * MAX_BOOK_SONGS) / FULL_BATCH
/** After this long, a batch belongs to another upload, whose opening call was lost. */
const LONGEST_PAUSE = 10 * MINUTE
/** An upload that begins this soon after one that was cut short is its retry. */
const RETRIED_WITHIN = HOUR

interface Batch {
  size: number
  checksum: number
  first: string | null
  last: string | null
  /** One for each duplicate key. */
  songs: { sent: SongName; song: SongName; duplicateKey: string; fingerprint: number }[]
  rejected: RejectedSong[]
}

const textOf = (value: unknown): string => (typeof value === 'string' ? value : '')

const shortened = ({ artist, title }: SongName): SongName => ({
  artist: [...artist].slice(0, MAX_SONG_TEXT_LENGTH).join(''),
  title: [...title].slice(0, MAX_SONG_TEXT_LENGTH).join(''),
})

function readBatch(rows: readonly unknown[]): Batch {
  const songs = new Map<string, Batch['songs'][0]>()
  const rejected: RejectedSong[] = []
  let first: string | null = null
  let last: string | null = null
  // OpenKJ fills each batch from its end.
  for (const row of [...rows].reverse() as (Partial<SongName> | null)[]) {
    const sent = { artist: textOf(row?.artist), title: textOf(row?.title) }
    const song = cleanName(sent)
    const reason = problemIn(song.artist, song.title, '') ?? problemIn(sent.artist, sent.title, '')
    const order = uploadOrderOf(reason ? shortened(sent) : sent)
    if (first === null || order < first) first = order
    if (last === null || order > last) last = order
    const duplicateKey = duplicateKeyOf(song)
    if (reason) rejected.push({ ...shortened(song), reason })
    else if (!songs.has(duplicateKey))
      songs.set(duplicateKey, {
        sent,
        song,
        duplicateKey,
        fingerprint: fingerprintOf(song),
      })
  }
  return {
    size: rows.length,
    checksum: crc32(JSON.stringify(rows)),
    first,
    last,
    songs: [...songs.values()],
    rejected,
  }
}

const lastUploadOf = (db: Db, book: SongbookRow, rig: number): Promise<UploadRow | undefined> =>
  db
    .selectFrom('uploads')
    .selectAll()
    .where('songbookId', '=', book.id)
    .where('rig', '=', rig)
    .executeTakeFirst()

const canBeRetried = (upload: UploadRow, book: SongbookRow, now: number): boolean =>
  upload.state === 'arriving' &&
  !upload.isUndone &&
  upload.importId === book.lastImportId &&
  now - upload.lastBatchAt < RETRIED_WITHIN

/** Takes the place of the rig's last upload. A retry carries on its import, so one Undo has both. */
async function openUpload(command: Command, book: SongbookRow, rig: number): Promise<UploadRow> {
  if (!Number.isInteger(rig) || rig < 1 || rig > MAX_RIGS)
    throw badInput(`The system ID must be from 1 to ${MAX_RIGS}.`)
  const { db, now } = command
  const last = await lastUploadOf(db, book, rig)
  const retried = last && canBeRetried(last, book, now) ? last : undefined
  const upload: UploadRow = {
    importId: retried?.importId ?? randomUUID(),
    songbookId: book.id,
    rig,
    state: 'arriving',
    isUndone: 0,
    notNew: book.uploadsNotNew,
    batches: 0,
    received: 0,
    added: retried?.added ?? 0,
    rejectedCount: 0,
    lastSongNumber: book.lastSongNumber,
    lastBatchAt: now,
  }
  await db.deleteFrom('uploads').where('songbookId', '=', book.id).where('rig', '=', rig).execute()
  await db.insertInto('uploads').values(upload).execute()
  command.tell(userTopic(book.hostId), { type: 'uploads' })
  return upload
}

/** Null if the batch is to be dropped: it has already come, or the host has undone its upload. */
async function uploadTaking(
  command: Command,
  book: SongbookRow,
  rig: number,
  { checksum }: Batch,
): Promise<UploadRow | null> {
  const { db, now } = command
  const upload = await lastUploadOf(db, book, rig)
  if (!upload || now - upload.lastBatchAt > LONGEST_PAUSE) return openUpload(command, book, rig)
  const last = await db
    .selectFrom('uploadBatches')
    .select('checksum')
    .where('importId', '=', upload.importId)
    .where('batch', '=', upload.batches)
    .executeTakeFirst()
  if (upload.isUndone || last?.checksum === checksum) return null
  if (upload.state === 'finished') return openUpload(command, book, rig)
  if (upload.batches < MAX_BATCHES) return upload
  throw conflict(
    'upload_too_large',
    `An upload has at most ${counted(MAX_BATCHES, 'batch', 'batches')}.`,
  )
}

/**
 * `known` has the numbers of the batch's songs that are in the book. With `noRoom`, the others are
 * rejected for that reason.
 */
async function storeBatch(
  command: Command,
  book: SongbookRow,
  rig: number,
  batch: Batch,
  known: ReadonlyMap<string, number>,
  noRoom?: string,
): Promise<void> {
  const { db, now } = command
  const upload = await uploadTaking(command, book, rig, batch)
  if (!upload) return
  const { importId, notNew } = upload
  const { checksum, first, last } = batch
  const batches = upload.batches + 1

  const numbers = new Map(known)
  const unknown = batch.songs.filter(({ duplicateKey }) => !numbers.has(duplicateKey))
  const fresh = noRoom ? [] : unknown
  const rejected = batch.rejected.concat(
    noRoom ? unknown.map(({ song }) => ({ ...song, reason: noRoom })) : [],
  )
  if (fresh.length > 0) {
    // A retry counts its batches from 1 again, so a part is named by its first song's number.
    const part = book.lastSongNumber + 1
    const write = partWriter(
      { book, now },
      {
        fresh: fresh.map(({ song: { artist, title }, fingerprint }) => ({
          artist,
          title,
          code: null,
          fingerprint,
        })),
        edited: [],
      },
      { importId, part, checksum, fileName: UPLOAD_SOURCE, notNew, moreToCome: true },
    )
    await write(command, book)
    fresh.forEach(({ duplicateKey }, at) => numbers.set(duplicateKey, book.lastSongNumber + at + 1))
  }
  const names = new Map(
    batch.songs.flatMap(({ duplicateKey, sent }): [number, SongName][] =>
      numbers.has(duplicateKey) ? [[numbers.get(duplicateKey)!, sent]] : [],
    ),
  )
  await saveUploadedNames(db, book.id, names)

  const listed = rejected.slice(0, Math.max(0, MAX_REJECTED_LISTED - upload.rejectedCount))
  await db
    .insertInto('uploadBatches')
    .values({
      importId,
      batch: batches,
      checksum,
      first,
      last,
      songNumbers: JSON.stringify([...names.keys()]),
      rejected: JSON.stringify(listed),
    })
    .execute()
  const isLast = batch.size < FULL_BATCH
  const added = upload.added + fresh.length
  await db
    .updateTable('uploads')
    .set({
      state: isLast ? 'finished' : 'arriving',
      batches,
      received: upload.received + batch.size,
      added,
      rejectedCount: upload.rejectedCount + rejected.length,
      lastBatchAt: now,
    })
    .where('importId', '=', importId)
    .execute()
  if (isLast && notNew)
    await db.updateTable('songbooks').set({ uploadsNotNew: 0 }).where('id', '=', book.id).execute()
  // Even a batch that adds nothing says that the upload goes on, or has ended.
  if (added > 0) await tellBookChanged(command, book.hostId, book.songCount + fresh.length, !isLast)
  command.tell(userTopic(book.hostId), { type: 'uploads' })
}

export async function beginUpload(context: Context, ownerId: string, rig: number): Promise<void> {
  await context.command(async command => openUpload(command, await lockBook(command, ownerId), rig))
  await forgetStaleNames(context, ownerId)
}

export async function addUploadBatch(
  context: Context,
  ownerId: string,
  rig: number,
  rows: readonly unknown[],
): Promise<void> {
  const batch = readBatch(rows)
  const store = (noRoom?: string): Promise<void> =>
    changeBook(context, ownerId, async ({ db, book: { id } }) => {
      const known = await numbersByName(db, id, batch.songs)
      return (command, book) => storeBatch(command, book, rig, batch, known, noRoom)
    })
  try {
    await store()
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'songbook_full')) throw error
    await store('Your songbook is full')
  }
  await eraseForgotten(context, ownerId)
}
