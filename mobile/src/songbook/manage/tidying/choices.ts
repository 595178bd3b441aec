// Twins of either kind, as the list shows them and as they are sent.
import { foldText } from '@domain/search/normalise'
import type { BookSong } from '@domain/search/songbook'
import type { ArtistTwins } from '@domain/search/twins'
import type { Tidying, TidyingCounts } from '@domain/tidying'
import { counted } from '@domain/wording'
import { sentences } from '@app/lib/sentences'

export interface Twin {
  /** An artist's spelling, or a song's id. */
  value: string
  name: string
  detail: string
}

export interface TwinGroup {
  /** Changes with its members, so that a tick never confirms one that the host has not seen. */
  id: string
  twins: Twin[]
  /** How many songs fewer the book would have. */
  doubles: number
  searchText: string
}

const groupOf = (twins: Twin[], doubles: number, text: string[]): TwinGroup => ({
  id: twins
    .map(({ value }) => value)
    .sort()
    .join('\n'),
  twins,
  doubles,
  searchText: foldText(text.join('\n')),
})

export const artistGroup = ({ spellings, doubles }: ArtistTwins): TwinGroup =>
  groupOf(
    spellings.map(({ name, songs }) => ({ value: name, name, detail: counted(songs, 'song') })),
    doubles,
    spellings.map(({ name }) => name),
  )

export const songGroup = (songs: BookSong[]): TwinGroup =>
  groupOf(
    songs.map(({ id, title, artist }) => ({ value: id, name: title, detail: artist })),
    songs.length - 1,
    songs.flatMap(({ title, artist }) => [title, artist]),
  )

/** `kept` gives, by a ticked group's id, the value of the twin whose name stays. */
export function tidyingOf(
  kind: 'artists' | 'songs',
  groups: readonly TwinGroup[],
  kept: ReadonlyMap<string, string>,
): Tidying {
  const choices = groups.map(({ id, twins }) => {
    const to = kept.get(id)!
    return { to, from: twins.map(({ value }) => value).filter(value => value !== to) }
  })
  return kind === 'artists'
    ? { renames: choices }
    : { merges: choices.map(({ to, from }) => [to, ...from]) }
}

export const describeTidying = ({ renamed, merged }: TidyingCounts): string =>
  sentences(
    renamed > 0 && `Renamed ${counted(renamed, 'song')}.`,
    merged > 0 && `Merged ${counted(merged, 'double')} away.`,
  )
