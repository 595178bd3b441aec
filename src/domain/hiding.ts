// Which songs a venue keeps from its singers. The server filters by this, and the host's preview too.
import { hiddenWordFinder } from './hidden-words'
import type { NumberedSong } from './search/pack'
import { artistKeysOf, twinKeyOf } from './search/twins'
import { splitSongId } from './song'
import { isExplicit } from './song-tags'

/** Of artists and single songs together, at one venue. */
export const MAX_HIDDEN_BY_NAME = 1000

/** It keeps its name, so it stays hidden when it is deleted and imported again. */
export interface HiddenSong {
  songId: string
  artist: string
  title: string
}

export interface HiddenList {
  artists: string[]
  songs: HiddenSong[]
}

export interface HiddenListChange {
  hideArtists?: string[]
  showArtists?: string[]
  hideSongIds?: string[]
  showSongIds?: string[]
}

export interface HidingRules extends HiddenList {
  hideExplicit: boolean
  hiddenWords: string[]
}

export type HiddenFor = 'explicit' | 'word' | 'artist' | 'song'

const BETWEEN_CREDITS = /\s\(?(?:feat\.?|ft\.?|featuring|with|vs\.?|and|x|[&+/])\s/i

/** A comma alone turns a name round. With another joiner it also lists artists. */
function creditsOf(artist: string): string[] {
  const parts = artist.split(BETWEEN_CREDITS)
  return parts.length === 1 ? parts : [artist, ...parts, ...parts.flatMap(part => part.split(','))]
}

/** Whether a song's artist is one of these in any spelling, alone or in a duet. */
export function artistFinder(artists: readonly string[]): (artist: string) => boolean {
  const keys = new Set(artists.flatMap(artistKeysOf))
  return artist =>
    keys.size > 0 && creditsOf(artist).some(name => artistKeysOf(name).some(key => keys.has(key)))
}

/** Remembers what it found for each artist, so make one for each pass over a book. */
function byArtist<Found>(find: (artist: string) => Found): (artist: string) => Found {
  const found = new Map<string, Found>()
  return artist => {
    if (!found.has(artist)) found.set(artist, find(artist))
    return found.get(artist)!
  }
}

/** Whether a song is one of these, by its id or by any spelling of its name. */
export function songFinder(songs: readonly HiddenSong[]): (song: NumberedSong) => boolean {
  if (songs.length === 0) return () => false
  const numbers = new Set(songs.map(({ songId }) => splitSongId(songId).songNumber))
  const titles = new Map<string, Set<string>>()
  for (const { artist, title } of songs) {
    for (const key of artistKeysOf(artist))
      titles.set(key, (titles.get(key) ?? new Set<string>()).add(twinKeyOf(title)))
  }
  const titlesOf = byArtist(artist => artistKeysOf(artist).flatMap(key => titles.get(key) ?? []))
  return ({ number, artist, title }) =>
    numbers.has(number) || titlesOf(artist).some(hidden => hidden.has(twinKeyOf(title)))
}

/** Gives why a song is hidden, or null if singers see it. */
export function hidingTest(rules: HidingRules): (song: NumberedSong) => HiddenFor | null {
  const hasWord = hiddenWordFinder(rules.hiddenWords)
  const artistHasWord = byArtist(hasWord)
  const isHiddenArtist = byArtist(artistFinder(rules.artists))
  const isHiddenSong = songFinder(rules.songs)
  return song => {
    if (rules.hideExplicit && isExplicit(song)) return 'explicit'
    if (artistHasWord(song.artist) || hasWord(song.title)) return 'word'
    if (isHiddenArtist(song.artist)) return 'artist'
    return isHiddenSong(song) ? 'song' : null
  }
}
