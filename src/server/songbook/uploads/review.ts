// What the host sees of each rig's last upload, and the songs of the book that none of them sent.
import { chunksOf } from '@domain/arrays'
import type { SongName } from '@domain/search/same-song'
import { songIdOf, splitSongId } from '@domain/song'
import { MAX_SONGS_A_DELETE } from '@domain/song-import'
import {
  FULL_BATCH,
  gapsOf,
  isInGap,
  UPLOAD_SILENCE,
  uploadOrderOf,
  type AbsentSongs,
  type Gap,
  type Upload,
  type UploadReview,
  type Uploads,
} from '@domain/song-upload'
import { toInstant } from '@domain/time'
import { yieldToOthers } from '../../common/background'
import type { Reader } from '../../db/context'
import type { Db } from '../../db/store'
import { songPages } from '../read-book'
import type { SongbookRow, UploadRow } from '../tables'
import { readUploadedNames } from './names'

const NAMES_A_SLICE = 2000

function describe(upload: UploadRow, now: number): Upload {
  const { rig, importId, state, batches, received, added, rejectedCount, lastBatchAt } = upload
  const hasStopped = state === 'arriving' && now - lastBatchAt >= UPLOAD_SILENCE
  return {
    rig,
    importId,
    state: upload.isUndone ? 'undone' : hasStopped ? 'cutShort' : state,
    received,
    added,
    rejectedCount,
    // Before an empty last batch there may have been no song left to pass over.
    skippedCount: Math.max(0, Math.min(batches, Math.ceil(received / FULL_BATCH)) - 1),
    notNew: upload.notNew === 1,
    lastBatchAt: toInstant(lastBatchAt),
  }
}

const uploadsOf = (db: Db, book: SongbookRow): Promise<UploadRow[]> =>
  db.selectFrom('uploads').selectAll().where('songbookId', '=', book.id).orderBy('rig').execute()

export const readUploads = async ({ db, now }: Reader, book: SongbookRow): Promise<Uploads> => ({
  items: (await uploadsOf(db, book)).map(upload => describe(upload, now)),
  notNew: book.uploadsNotNew === 1,
})

/** The numbers of the songs that any rig sent, and where a rig may have left some out. */
async function readSent(db: Db, uploads: UploadRow[]): Promise<{ sent: Set<number>; gaps: Gap[] }> {
  const sent = new Set<number>()
  const gaps: Gap[] = []
  for (const { importId, state } of uploads) {
    const batches = await db
      .selectFrom('uploadBatches')
      .select(['first', 'last', 'songNumbers'])
      .where('importId', '=', importId)
      .orderBy('batch')
      .execute()
    for (const { songNumbers } of batches) {
      for (const number of JSON.parse(songNumbers)) sent.add(number)
      await yieldToOthers()
    }
    gaps.push(...gapsOf(batches, state === 'finished'))
  }
  return { sent, gaps }
}

/** For each song that others were merged into, their numbers. */
async function readMerges(db: Db, book: SongbookRow): Promise<Map<number, number[]>> {
  const rows = await db
    .selectFrom('mergedSongs')
    .select(['songId', 'intoSongId'])
    .where('songbookId', '=', book.id)
    .execute()
  const merges = new Map<number, number[]>()
  for (const { songId, intoSongId } of rows) {
    const into = splitSongId(intoSongId).songNumber
    merges.set(into, [...(merges.get(into) ?? []), splitSongId(songId).songNumber])
  }
  return merges
}

export async function reviewUploads({ db, now }: Reader, book: SongbookRow): Promise<UploadReview> {
  const uploads = await uploadsOf(db, book)
  const standing = uploads
    .filter(({ isUndone }) => !isUndone)
    .sort((one, other) => other.lastBatchAt - one.lastBatchAt)
  const missing: AbsentSongs = { items: [], total: 0 }
  const unsure: AbsentSongs = { items: [], total: 0 }
  if (standing.length === 0) return { uploads: [], rejected: [], missing, unsure }

  const { sent, gaps } = await readSent(db, uploads)
  const merges = await readMerges(db, book)
  const twinsOf = (number: number): number[] => [number, ...(merges.get(number) ?? [])]
  const mayBeSkipped = (name: SongName): boolean => {
    const order = uploadOrderOf(name)
    return gaps.some(gap => isInGap(order, gap))
  }

  // A song that is skipped every time was never uploaded, and OpenKJ may know it by an old name.
  const formerNames = await db
    .selectFrom('formerNames')
    .select(['songNumber', 'artist', 'title'])
    .where('songbookId', '=', book.id)
    .execute()
  const onceInGap = new Set<number>()
  for (const names of chunksOf(formerNames, NAMES_A_SLICE)) {
    for (const name of names)
      if (!sent.has(name.songNumber) && mayBeSkipped(name)) onceInGap.add(name.songNumber)
    await yieldToOthers()
  }

  for await (const page of songPages(db, book.id)) {
    // Nothing is known of a song that was added after the latest upload began.
    const absent = page.filter(
      ({ number }) =>
        number <= standing[0].lastSongNumber && !twinsOf(number).some(twin => sent.has(twin)),
    )
    const numbers = absent.flatMap(({ number }) => twinsOf(number))
    const uploaded = await readUploadedNames(db, book.id, numbers)
    for (const { number, artist, title, code } of absent) {
      const twins = twinsOf(number)
      const names = [{ artist, title }, ...twins.flatMap(twin => uploaded.get(twin) ?? [])]
      const isUnsure = twins.some(twin => onceInGap.has(twin)) || names.some(mayBeSkipped)
      const list = isUnsure ? unsure : missing
      list.total += 1
      if (list.total <= MAX_SONGS_A_DELETE)
        list.items.push({ id: songIdOf(book.id, number), artist, title, code })
    }
  }

  const batches = await db
    .selectFrom('uploadBatches')
    .select('rejected')
    .where(
      'importId',
      'in',
      standing.map(({ importId }) => importId),
    )
    .orderBy('importId')
    .orderBy('batch')
    .execute()
  const rejected = batches.flatMap(batch => JSON.parse(batch.rejected))
  return { uploads: standing.map(upload => describe(upload, now)), rejected, missing, unsure }
}
