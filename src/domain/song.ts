import type { List } from './api'
import { MB } from './sizes'
import type { SongTags } from './song-tags'
import { DAY, type Instant } from './time'
import { asOneLine } from './one-line'

export const MAX_SONG_TEXT_LENGTH = 300
export const MAX_BOOK_SONGS = 500_000
/** Of artists, titles, codes and tags, as UTF-8. A full book of ordinary songs fits. */
export const MAX_BOOK_BYTES = 48 * MB
export const MAX_IMPORT_ROWS = 20_000
export const NEW_SONG_PERIOD = 14 * DAY

export interface SongInput {
  artist: string
  title: string
  code?: string | null
}

/** What a host can set. Beside `versions`, `code` is the first of them. */
export interface SongFields extends SongInput, Partial<SongTags> {
  versions?: string[]
}

export interface Song extends Required<SongFields> {
  id: string
  songbookId: string
  addedAt: Instant
  searchKey: string
  /** In a search of a venue's book: it does not match every word typed. */
  near?: true
}

export interface SongQuery {
  q: string
  limit: number
  next: number
}

export type SongPage = List<Song> & { total: number }

export const isNewSong = (addedAt: number, now: number): boolean => now - addedAt <= NEW_SONG_PERIOD

const NUMBER_DIGITS = 8

/**
 * A song's UUID is its songbook's UUID with the song's number as the last eight digits, so a
 * download carries one small number a song. Every songbook's id ends in eight zeros.
 */
export const songIdOf = (songbookId: string, songNumber: number): string =>
  songbookId.slice(0, -NUMBER_DIGITS) + songNumber.toString(16).padStart(NUMBER_DIGITS, '0')

export const splitSongId = (songId: string): { songbookId: string; songNumber: number } => ({
  songbookId: songIdOf(songId, 0),
  songNumber: parseInt(songId.slice(-NUMBER_DIGITS), 16),
})

const GAPS = /[\0\u200b\ufeff]/g
const MAY_BE_UNTIDY = /[^ -~]|^ | $| {2}/

/** An artist, title or code as it is stored: on one line, with single spaces. */
export const cleanSongText = (text: string): string =>
  MAY_BE_UNTIDY.test(text) ? asOneLine(text.replace(GAPS, ' ')) : text

const NOT_ASCII = /[^\n -~]/

/** Equal for two tidy songs that are duplicates. Accents and punctuation count; case does not. */
export function duplicateKeyOf({ artist, title }: SongInput): string {
  const lower = `${artist}\n${title}`.toLowerCase()
  return NOT_ASCII.test(lower)
    ? lower.replace(/ß/g, 'ss').replace(/ς/g, 'σ').normalize('NFC')
    : lower
}

export const MAX_FAVOURITES = 500

/** It keeps the artist and title, by which it is found in other hosts' books too. */
export interface Favourite {
  songId: string
  artist: string
  title: string
}
