// How often each song was sung with a host. It is stored, as requests go when their singers do.
import { sql } from 'kysely'
import { LRUCache } from 'lru-cache'
import { MAX_SUNG_SONGS, type Highlights } from '@domain/highlights'
import { splitSongId } from '@domain/song'
import type { Command } from '../db/context'
import { prepared, type Placeholders } from '../db/prepared'
import type { Db } from '../db/store'

/** A negative `times` takes turns back. */
export async function countSung(
  { db }: Command,
  hostId: string,
  songId: string,
  times: number,
): Promise<void> {
  await db
    .insertInto('sungVersions')
    .values({ hostId, version: 1 })
    .onConflict(row =>
      row.column('hostId').doUpdateSet(old => ({ version: old('sungVersions.version', '+', 1) })),
    )
    .execute()
  await db
    .insertInto('sungCounts')
    .values({ hostId, songId, times })
    .onConflict(row =>
      row
        .columns(['hostId', 'songId'])
        .doUpdateSet(old => ({ times: old('sungCounts.times', '+', times) })),
    )
    .execute()
}

export type SungCounts = Pick<Highlights, 'sung' | 'timesSung'>

const NEVER_SUNG: SungCounts = { sung: [], timesSung: [] }
const HOSTS_KEPT = 200
const kept = new LRUCache<string, { version: string; counts: SungCounts }>({ max: HOSTS_KEPT })

const versionOfBook = prepared((db, { songbookId }: Placeholders<{ songbookId: string }>) =>
  db
    .selectFrom('songbooks')
    .innerJoin('sungVersions', 'sungVersions.hostId', 'songbooks.hostId')
    .select(['sungVersions.hostId', 'sungVersions.version as sungVersion', 'songbooks.version'])
    .where('songbooks.id', '=', songbookId),
)

/** What a book's counts depend on. A host with whom nothing was sung has no `sungVersion`. */
export interface SungState {
  hostId: string
  sungVersion: number | null
  version: number
}

/** It is the same object until a count or the book changes. Deleted and hidden songs are in it too. */
export const readSungCounts = async (
  db: Db,
  songbookId: string,
  limit?: number,
): Promise<SungCounts> => sungCountsAt(db, await versionOfBook.first(db, { songbookId }), limit)

/** As `readSungCounts`, for a caller that read the state along with something else. */
export async function sungCountsAt(
  db: Db,
  current: SungState | undefined,
  limit = MAX_SUNG_SONGS,
): Promise<SungCounts> {
  if (!current?.sungVersion) return NEVER_SUNG
  const key = `${current.hostId} ${limit}`
  const known = kept.get(key)
  // A merge adds one song's count to another's.
  const version = `${current.sungVersion}.${current.version}`
  if (known?.version === version) return known.counts
  const idNow = sql<string>`coalesce("intoSongId", "sungCounts"."songId")`
  const total = sql<number>`sum("times")`
  const rows = await db
    .selectFrom('sungCounts')
    .leftJoin('mergedSongs', 'mergedSongs.songId', 'sungCounts.songId')
    .select([idNow.as('idNow'), total.as('total')])
    .where('hostId', '=', current.hostId)
    .groupBy(idNow)
    .having(total, '>', 0)
    .orderBy('total', 'desc')
    .orderBy('idNow')
    .limit(limit)
    .execute()
  const counts = {
    sung: rows.map(row => splitSongId(row.idNow).songNumber),
    timesSung: rows.map(row => Number(row.total)),
  }
  kept.set(key, { version, counts })
  return counts
}
