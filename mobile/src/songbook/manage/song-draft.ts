// A song as its form holds it.
import type { SongFields, SongInput } from '@domain/song'
import { tagsOf, type Tagged } from '@domain/song-tags'
import { haveSameVersions, codesFrom, versionsOf, type SongCodes } from '@domain/song-versions'
import { includesChanges } from '@app/lib/changes'

export type SavedSong = Required<SongInput> & SongCodes & Tagged

export interface SongDraft {
  artist: string
  title: string
  /** Never empty, so that there is a field to type in. */
  versions: string[]
  year: string
  duet: boolean
  explicit: boolean
  styles: string
  languages: string
}

export function draftOf(song: SavedSong | null): SongDraft {
  const { year, duet, explicit, styles, languages } = tagsOf(song ?? {})
  return {
    artist: song?.artist ?? '',
    title: song?.title ?? '',
    versions: song?.code ? versionsOf(song) : [''],
    year: String(year ?? ''),
    duet,
    explicit,
    styles: styles.join(', '),
    languages: languages.join(', '),
  }
}

/** For the song's schema, which splits the lists and reads the year. */
export const inputOf = (draft: SongDraft): unknown => ({
  ...draft,
  versions: draft.versions.filter(code => code.trim()),
  year: draft.year.trim() || null,
  styles: [draft.styles],
  languages: [draft.languages],
})

export const describeTags = ({ year, duet, explicit, styles, languages }: SongDraft): string =>
  [year, duet && 'Duet', explicit && 'Explicit', styles, languages].filter(Boolean).join(' · ')

/** Whether a save has taken effect. The server may have put the versions in another order. */
export function hasChanges(song: SavedSong, { versions, ...others }: Partial<SongFields>): boolean {
  const fields = { ...song, ...tagsOf(song), code: song.code ?? '' }
  return (
    includesChanges(fields, others) && (!versions || haveSameVersions(song, codesFrom(versions)))
  )
}
