// A song's versions are its disc codes. The first is cued unless the singer picks another.

export const MAX_VERSIONS = 200
export const MAX_MAKERS = 100
export const MAX_MAKER_LENGTH = 12

/** As a song keeps its versions. */
export interface SongCodes {
  code: string | null
  /** Those after the first, one to a line. */
  otherCodes?: string | null
}

export function versionsOf({ code, otherCodes }: SongCodes): string[] {
  if (!code) return []
  return otherCodes ? [code, ...otherCodes.split('\n')] : [code]
}

const MAKER = new RegExp(`^[a-z]{1,${MAX_MAKER_LENGTH}}(?=[ ._/-]?\\d)`, 'i')

/** The letters before a code's number: SC for SC8123-04. Empty if it has none. */
export const makerOf = (code: string): string => MAKER.exec(code)?.[0].toUpperCase() ?? ''

/**
 * Drops empty and repeated codes, and puts the host's preferred makers first. The rest keep their
 * order. Letter case counts, as it does in a video's id.
 */
export function codesFrom(
  versions: readonly (string | null)[],
  makers: readonly string[] = [],
): Required<SongCodes> {
  if (versions.length < 2) return { code: versions[0] || null, otherCodes: null }
  const rankOf = (code: string): number => makers.indexOf(makerOf(code)) + 1 || makers.length + 1
  const [first, ...others] = [...new Set(versions)]
    .flatMap((code, place) => (code ? [{ code, place, rank: rankOf(code) }] : []))
    .sort((one, other) => one.rank - other.rank || one.place - other.place)
    .map(({ code }) => code)
  return { code: first ?? null, otherCodes: others.join('\n') || null }
}

/** In any order, since the order of makers may have changed in between. */
export function haveSameVersions(one: SongCodes, other: SongCodes): boolean {
  if (!one.otherCodes || !other.otherCodes) {
    return one.code === other.code && !one.otherCodes === !other.otherCodes
  }
  return versionsOf(one).sort().join('\n') === versionsOf(other).sort().join('\n')
}

/** A song's versions once its one `code` is set: no other version is lost by that. */
export function withFirstCode(song: SongCodes, code: string | null): (string | null)[] {
  const versions = versionsOf(song)
  return [code, ...versions.slice(code && versions.includes(code) ? 0 : 1)]
}
