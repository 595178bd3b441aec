import { randomUUID } from 'node:crypto'
import { songIdOf, splitSongId } from '@domain/song'
import type { Command } from '../context'
import type { Db } from '../db/store'
import type { SongRow } from './tables'

export async function createSongbook({ db, now }: Command, hostId: string): Promise<void> {
  await db
    .insertInto('songbooks')
    .values({
      id: songIdOf(randomUUID(), 0),
      hostId,
      version: 0,
      lastSongNumber: 0,
      updatedAt: now,
    })
    .execute()
}

/** A song, if it is in this host's book. */
export async function findSong(
  db: Db,
  hostId: string,
  songId: string,
): Promise<SongRow | undefined> {
  const { songbookId, songNumber } = splitSongId(songId)
  if (!(songNumber >= 0 && songNumber < 2 ** 31) || songIdOf(songbookId, songNumber) !== songId) {
    return undefined
  }
  return db
    .selectFrom('songs')
    .innerJoin('songbooks', 'songbooks.id', 'songs.songbookId')
    .selectAll('songs')
    .where('songbooks.hostId', '=', hostId)
    .where('songs.songbookId', '=', songbookId)
    .where('songs.number', '=', songNumber)
    .executeTakeFirst()
}
