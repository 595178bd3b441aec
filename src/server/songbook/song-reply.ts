import Joi from 'joi'
import { searchKeyOf } from '@domain/search/normalise'
import type { NumberedSong } from '@domain/search/pack'
import { songIdOf, type Song } from '@domain/song'
import { tagsOf } from '@domain/song-tags'
import { versionsOf } from '@domain/song-versions'
import { toInstant } from '@domain/time'
import { instant, replySchema } from '../http/api'

export const songReply = replySchema<Song>({
  id: Joi.string(),
  songbookId: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
  code: Joi.string().allow(null),
  versions: Joi.array().items(Joi.string()).description('Its disc codes. The first is `code`.'),
  year: Joi.number().allow(null),
  duet: Joi.boolean(),
  explicit: Joi.boolean(),
  styles: Joi.array().items(Joi.string()),
  languages: Joi.array().items(Joi.string()),
  addedAt: instant,
  searchKey: Joi.string().allow(''),
  near: Joi.boolean().optional().description('Only on a near miss in a search.'),
})

let lastDate = { epochMs: NaN, instant: '' }

/** Songs in a page mostly share the date of one import, and writing a date is slow. */
function instantOf(epochMs: number): string {
  if (epochMs !== lastDate.epochMs) lastDate = { epochMs, instant: toInstant(epochMs) }
  return lastDate.instant
}

export const toSong = (song: NumberedSong & { songbookId: string }): Song => ({
  id: songIdOf(song.songbookId, song.number),
  songbookId: song.songbookId,
  artist: song.artist,
  title: song.title,
  code: song.code,
  versions: versionsOf(song),
  ...tagsOf(song),
  addedAt: instantOf(song.addedAt),
  searchKey: searchKeyOf(song),
})
