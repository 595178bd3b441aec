import Joi from 'joi'
import { searchKeyOf } from '@domain/search/normalise'
import { songIdOf, type Song } from '@domain/song'
import { toInstant } from '@domain/time'
import { instant, replySchema } from '../http/api'
import type { SongRow } from './tables'

export const songReply = replySchema<Song>({
  id: Joi.string(),
  songbookId: Joi.string(),
  artist: Joi.string(),
  title: Joi.string(),
  code: Joi.string().allow(null),
  addedAt: instant,
  searchKey: Joi.string().allow(''),
})

let lastDate = { epochMs: NaN, instant: '' }

/** Songs in a page mostly share the date of one import, and writing a date is slow. */
function instantOf(epochMs: number): string {
  if (epochMs !== lastDate.epochMs) lastDate = { epochMs, instant: toInstant(epochMs) }
  return lastDate.instant
}

export const toSong = ({ songbookId, number, artist, title, code, addedAt }: SongRow): Song => ({
  id: songIdOf(songbookId, number),
  songbookId,
  artist,
  title,
  code,
  addedAt: instantOf(addedAt),
  searchKey: searchKeyOf({ artist, title, code }),
})
