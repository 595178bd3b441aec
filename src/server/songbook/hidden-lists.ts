// The artists and single songs that a venue hides. A list changes only while its book is locked.
import Joi from 'joi'
import {
  MAX_HIDDEN_BY_NAME,
  type HiddenList,
  type HiddenListChange,
  type HiddenSong,
} from '@domain/hiding'
import { hiddenListChangeSchema } from '@domain/schemas/tidying'
import { KB } from '@domain/sizes'
import { songIdOf } from '@domain/song'
import { formatCount } from '@domain/wording'
import type { Command } from '../db/context'
import { replySchema } from '../http/api'
import { conflict, notFound } from '../http/refusal'
import { defineRoutes } from '../http/routes'
import { lockVenueFor, readVenueFor, tellAtVenue, type VenueRow } from '../venues'
import { findByNumber } from './song-rows'
import { lockBook, songNumberIn } from './songbooks'
import type { SongRow } from './tables'
import { parseHiddenList, readEntries } from './venue-book'

/** Every call for the venue's book reads its list. A full one of ordinary names has half of this. */
const MAX_LIST_BYTES = 256 * KB

export const asHiddenSong = ({ songbookId, number, artist, title }: SongRow): HiddenSong => ({
  songId: songIdOf(songbookId, number),
  artist,
  title,
})

type ListEdit = Omit<HiddenListChange, 'hideSongIds'> & { hideSongs?: HiddenSong[] }

/** Gives whether anything changed. */
export async function editHiddenList(
  { db }: Command,
  venue: Pick<VenueRow, 'id' | 'name'>,
  { hideArtists = [], showArtists = [], hideSongs = [], showSongIds = [] }: ListEdit,
): Promise<boolean> {
  const before = await readEntries(db, venue.id)
  const list = parseHiddenList(before)
  const artists = new Set([...list.artists, ...hideArtists])
  const songs = new Map([...list.songs, ...hideSongs].map(song => [song.songId, song]))
  for (const artist of showArtists) artists.delete(artist)
  for (const songId of showSongIds) songs.delete(songId)

  const size = artists.size + songs.size
  const entries = JSON.stringify({ artists: [...artists], songs: [...songs.values()] })
  if (size > MAX_HIDDEN_BY_NAME || Buffer.byteLength(entries) > MAX_LIST_BYTES) {
    throw conflict(
      'hidden_list_full',
      `${venue.name} can hide up to ${formatCount(MAX_HIDDEN_BY_NAME)} artists and single songs, and fewer with very long names. Show some again first.`,
    )
  }
  await db.deleteFrom('hiddenLists').where('venueId', '=', venue.id).execute()
  if (size > 0) await db.insertInto('hiddenLists').values({ venueId: venue.id, entries }).execute()
  return before !== (size > 0 ? entries : null)
}

async function changeHiddenList(
  command: Command,
  venue: VenueRow,
  { hideSongIds = [], ...change }: HiddenListChange,
): Promise<HiddenList> {
  const book = await lockBook(command, venue.hostId)
  const numbers = hideSongIds.flatMap(id => songNumberIn(book.id, id) ?? [])
  const songs = await findByNumber(command.db, book.id, numbers)
  if (songs.length < new Set(hideSongIds).size) throw notFound('song')

  if (await editHiddenList(command, venue, { ...change, hideSongs: songs.map(asHiddenSong) })) {
    tellAtVenue(command, venue, ['staff', 'viewers'], {
      type: 'songbook',
      venueId: venue.id,
      songsToDownload: book.songCount,
    })
  }
  return parseHiddenList(await readEntries(command.db, venue.id))
}

const hiddenListReply = replySchema<HiddenList>({
  artists: Joi.array().items(Joi.string()),
  songs: Joi.array().items(
    replySchema<HiddenSong>({
      songId: Joi.string(),
      artist: Joi.string(),
      title: Joi.string(),
    }).optional(),
  ),
})

export const hiddenListRoutes = defineRoutes(context => ({
  'GET /venues/:id/hidden': {
    summary: 'The artists and single songs that a venue hides',
    access: 'host',
    reply: hiddenListReply,
    async handle({ caller, params }) {
      const venue = await readVenueFor(context, caller, params.id, 'manage')
      return parseHiddenList(await readEntries(context.db, venue.id))
    },
  },
  'PATCH /venues/:id/hidden': {
    summary: 'Hide artists or single songs at a venue, or show them again',
    access: 'host',
    body: hiddenListChangeSchema,
    reply: hiddenListReply,
    command: async (command, { caller, params, body }) =>
      changeHiddenList(command, await lockVenueFor(command, caller, params.id, 'manage'), body),
  },
}))
