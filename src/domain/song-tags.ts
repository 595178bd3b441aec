export interface SongTags {
  year: number | null
  duet: boolean
  explicit: boolean
  styles: string[]
  languages: string[]
}

export type TagName = keyof SongTags

export const TAG_NAMES: TagName[] = ['year', 'duet', 'explicit', 'styles', 'languages']

export const YEARS = { min: 1000, max: 2999 }

/** As a song keeps its tags: `1969|de|Pop,Rock|English`, or null with none. */
export interface Tagged {
  tags?: string | null
}

/** No style or language holds one of these, so a list needs no quoting. */
const NAME_SEPARATORS = /[,;|]/

const namesIn = (list: string): string[] => (list ? list.split(',') : [])

export function tagsOf({ tags }: Tagged): SongTags {
  const [year = '', flags = '', styles = '', languages = ''] = tags?.split('|') ?? []
  return {
    year: Number(year) || null,
    duet: flags.includes('d'),
    explicit: flags.includes('e'),
    styles: namesIn(styles),
    languages: namesIn(languages),
  }
}

/** Equal tags give equal text. */
export function tagText(tags: Partial<SongTags>): string | null {
  const { year, duet, explicit, styles = [], languages = [] } = tags
  const flags = (duet ? 'd' : '') + (explicit ? 'e' : '')
  const text = `${year ?? ''}|${flags}|${styles.join(',')}|${languages.join(',')}`
  return text === '|||' ? null : text
}

const EXPLICIT = /^\d*\|d?e/

export const isExplicit = ({ tags }: Tagged): boolean => !!tags && EXPLICIT.test(tags)

/** The styles or languages in a tidy line such as "Pop, Rock". */
export const splitNames = (line: string): string[] => [
  ...new Set(line.split(NAME_SEPARATORS).flatMap(name => name.trim() || [])),
]

/** Keeps every tag that a song has, and takes the rest from `more`. */
export function fillTags(song: Tagged, more: Tagged): string | null {
  if (!song.tags || !more.tags || song.tags === more.tags) return song.tags ?? more.tags ?? null
  const [own, added] = [tagsOf(song), tagsOf(more)]
  return tagText({
    year: own.year ?? added.year,
    duet: own.duet || added.duet,
    explicit: own.explicit || added.explicit,
    styles: own.styles.length > 0 ? own.styles : added.styles,
    languages: own.languages.length > 0 ? own.languages : added.languages,
  })
}

/** A song's tags, with the named ones as `given` has them. */
export function replaceTags(song: Tagged, given: Tagged, names: readonly TagName[]): string | null {
  if (song.tags === given.tags) return song.tags ?? null
  const tags = tagsOf(given)
  return tagText({ ...tagsOf(song), ...Object.fromEntries(names.map(name => [name, tags[name]])) })
}
