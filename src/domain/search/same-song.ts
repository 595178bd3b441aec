// One book has "The Beatles", the next "Beatles, The", and a third "Beatles".
import { plainName } from './normalise'

export interface SongName {
  artist: string
  title: string
}

const withoutThe = (name: string): string =>
  plainName(name.replace(/,\s*the$/i, '')).replace(/^the /, '')

/** Equal for "Livin' It Up", "Living it up" and "Livin It Up, The". Words in brackets count. */
export const titleKeyOf = (title: string): string =>
  plainName(title.replace(/,\s*(the|an?)$/i, ''))
    .replace(/^(the|an?) /, '')
    .replace(/(\w\w)ing\b/g, '$1in')
    .replace(/ /g, '')

export const isSameTitle = (one: SongName, other: SongName): boolean =>
  one.title === other.title || titleKeyOf(one.title) === titleKeyOf(other.title)

/** Whether a singer would take two entries for one song. */
export const isSameSong = (one: SongName, other: SongName): boolean =>
  isSameTitle(one, other) && withoutThe(one.artist) === withoutThe(other.artist)

/** The names under which A–Z order could have this song. It ignores an artist's leading "The". */
export function spellingsOf(song: SongName): SongName[] {
  const [artist, title] = [withoutThe(song.artist), withoutThe(song.title)]
  return [artist, `${artist}, the`].flatMap(by =>
    [title, `the ${title}`, `${title}, the`].map(called => ({ artist: by, title: called })),
  )
}
