import { hash } from 'node:crypto'
import Joi from 'joi'
import { LRUCache } from 'lru-cache'
import { MAX_OWN_SUNG_SONGS, MAX_PICKS, type Highlights } from '@domain/highlights'
import { splitSongId } from '@domain/song'
import { counted } from '@domain/wording'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { replySchema } from '../http/api'
import { conflict, notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { tellAtVenue, venuesOwnedBy } from '../venues'
import { userTopic } from '../live/topics'
import { editionOf } from './edits'
import { followMerges } from './merged-songs'
import { findVenueBook, type StoredBook } from './read-book'
import { findSong, lockBook, readOwnBook } from './songbooks'
import { readSungCounts } from './sung-counts'
import { visibleSongs } from './venue-book'

const numbers = Joi.array().items(Joi.number())
const highlightsReply = replySchema<Highlights>({
  sung: numbers.description('Song numbers, the most sung first.'),
  timesSung: numbers,
  picks: numbers,
})

/** Everyone who opens a book asks the same, and testing thousands of songs takes a while. */
const lastFound = new LRUCache<string, Set<number>>({ max: 100 })

/** Those of these song numbers that are there for whoever reads this book. */
async function numbersIn(db: Db, book: StoredBook, wanted: number[]): Promise<Set<number>> {
  const key = hash('sha256', `${editionOf(book)} ${[...wanted].sort((one, other) => one - other)}`)
  const found =
    lastFound.get(key) ??
    new Set((await visibleSongs(db, book, wanted)).map(({ number }) => number))
  lastFound.set(key, found)
  return found
}

/** `songId` is as it is stored, and `number` is of the song that it has become. */
async function readPicks(
  db: Db,
  songbookId: string,
): Promise<{ songId: string; number: number }[]> {
  const picks = await db
    .selectFrom('picks')
    .innerJoin('songbooks', 'songbooks.hostId', 'picks.hostId')
    .select('songId')
    .where('songbooks.id', '=', songbookId)
    .orderBy('pickedAt', 'desc')
    .orderBy('songId')
    .execute()
  const idNow = await followMerges(db, picks)
  return picks.map(({ songId }) => ({ songId, number: splitSongId(idNow(songId)).songNumber }))
}

async function readHighlights(db: Db, book: StoredBook, sungLimit?: number): Promise<Highlights> {
  const { sung, timesSung } = await readSungCounts(db, book.id, sungLimit)
  const picks = [...new Set((await readPicks(db, book.id)).map(({ number }) => number))]
  const present = await numbersIn(db, book, [...sung, ...picks])
  return {
    sung: sung.filter(number => present.has(number)),
    timesSung: timesSung.filter((_times, at) => present.has(sung[at])),
    picks: picks.filter(number => present.has(number)),
  }
}

async function tellPicksChanged(command: Command, hostId: string): Promise<void> {
  command.tell(userTopic(hostId), { type: 'picks' })
  for (const venue of await venuesOwnedBy(command.db, hostId)) {
    tellAtVenue(command, venue, ['viewers'], { type: 'picks', venueId: venue.id })
  }
}

async function removePicks(command: Command, hostId: string, songIds: string[]): Promise<void> {
  if (songIds.length === 0) return
  await command.db
    .deleteFrom('picks')
    .where('hostId', '=', hostId)
    .where('songId', 'in', songIds)
    .execute()
}

async function addPick(command: Command, hostId: string, songId: string): Promise<void> {
  const { db, now } = command
  const book = await lockBook(command, hostId)
  if (!(await findSong(db, hostId, songId))) throw notFound('song')
  const others = (await readPicks(db, book.id)).filter(pick => pick.songId !== songId)
  if (others.length >= MAX_PICKS) {
    const present = await numbersIn(
      db,
      book,
      others.map(({ number }) => number),
    )
    if (present.size >= MAX_PICKS) {
      const limit = counted(MAX_PICKS, 'pick')
      throw conflict('picks_full', `You can have ${limit}. Remove one to add another.`)
    }
    const deleted = others.filter(({ number }) => !present.has(number))
    await removePicks(
      command,
      hostId,
      deleted.map(pick => pick.songId),
    )
  }
  await db
    .insertInto('picks')
    .values({ hostId, songId, pickedAt: now })
    .onConflict(row => row.columns(['hostId', 'songId']).doNothing())
    .execute()
  await tellPicksChanged(command, hostId)
}

export const highlightRoutes = defineRoutes(context => ({
  'GET /songbook/songs/highlights': {
    summary: 'Your most sung songs and your picks',
    access: 'host',
    reply: highlightsReply,
    handle: async ({ caller }) =>
      readHighlights(context.db, await readOwnBook(context.db, caller.id), MAX_OWN_SUNG_SONGS),
  },
  'GET /venues/:id/songs/highlights': {
    summary: "The most sung songs of a venue's songbook, and its host's picks",
    reply: highlightsReply,
    handle: async ({ caller, params }) =>
      readHighlights(context.db, await findVenueBook(context, caller, params.id)),
  },
  'PUT /songbook/songs/:id/pick': {
    summary: 'Make a song one of your picks',
    access: 'host',
    command: (command, { caller, params }) => addPick(command, caller.id, params.id),
  },
  'DELETE /songbook/songs/:id/pick': {
    summary: 'Remove a song from your picks',
    access: 'host',
    async command(command, { caller, params }) {
      const song = await findSong(command.db, caller.id, params.id)
      if (!song) throw notFound('song')
      const picks = await readPicks(command.db, song.songbookId)
      const songIds = picks.filter(({ number }) => number === song.number).map(pick => pick.songId)
      await removePicks(command, caller.id, songIds)
      await tellPicksChanged(command, caller.id)
    },
  },
}))
