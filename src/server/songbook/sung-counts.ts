// How often each song was sung with a host. It is stored, as requests go when their singers do.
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
      row.column('hostId').doUpdateSet(sql => ({ version: sql('sungVersions.version', '+', 1) })),
    )
    .execute()
  await db
    .insertInto('sungCounts')
    .values({ hostId, songId, times })
    .onConflict(row =>
      row
        .columns(['hostId', 'songId'])
        .doUpdateSet(sql => ({ times: sql('sungCounts.times', '+', times) })),
    )
    .execute()
}

export type SungCounts = Pick<Highlights, 'sung' | 'timesSung'>

const NEVER_SUNG: SungCounts = { sung: [], timesSung: [] }
const HOSTS_KEPT = 200
const kept = new LRUCache<string, { version: number; counts: SungCounts }>({ max: HOSTS_KEPT })

const versionOfBook = prepared((db, { songbookId }: Placeholders<{ songbookId: string }>) =>
  db
    .selectFrom('songbooks')
    .innerJoin('sungVersions', 'sungVersions.hostId', 'songbooks.hostId')
    .select(['sungVersions.hostId', 'sungVersions.version'])
    .where('songbooks.id', '=', songbookId),
)

/** It is the same object until a count changes. Deleted and hidden songs are in it too. */
export async function readSungCounts(db: Db, songbookId: string): Promise<SungCounts> {
  const current = await versionOfBook.first(db, { songbookId })
  if (!current) return NEVER_SUNG
  const known = kept.get(songbookId)
  if (known?.version === current.version) return known.counts
  const rows = await db
    .selectFrom('sungCounts')
    .select(['songId', 'times'])
    .where('hostId', '=', current.hostId)
    .where('times', '>', 0)
    .orderBy('times', 'desc')
    .orderBy('songId')
    .limit(MAX_SUNG_SONGS)
    .execute()
  const counts = {
    sung: rows.map(({ songId }) => splitSongId(songId).songNumber),
    timesSung: rows.map(({ times }) => times),
  }
  kept.set(songbookId, { version: current.version, counts })
  return counts
}
