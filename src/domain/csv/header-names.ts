/** What hosts and karaoke programs call each column. An earlier name beats a later one. */
const NAMES = {
  artist: `artist, artistname, songartist, trackartist, artists, originalartist, singer,
    singername, performer, performedby, band, bandname, group, inthestyleof, asmadefamousby,
    madefamousby, artiste, artista, interpret, interprete, kunstler, artiest, cantante`,
  title: `title, songtitle, songname, tracktitle, trackname, song, songs, titles, track, name,
    titel, titre, titulo, titolo, cancion, chanson`,
  code: `code, disccode, discid, diskid, songcode, songid, trackid, trackcode, discnumber, discno,
    disc, disk, disctrack, catalognumber, catalogno, catalog, cataloguenumber, catalogue, catno,
    songnumber, songno, codigo, id, number, no`,
}

export type ColumnRole = keyof typeof NAMES

export const COLUMN_ROLES: ColumnRole[] = ['artist', 'title', 'code']

const RANKED = COLUMN_ROLES.map(role => NAMES[role].split(/,\s+/))

/** "Artist / Band" and "Title (required)" are known by their first part. */
const nameIn = (cell: string): string =>
  cell
    .split(/[/(]/, 1)[0]
    .replace(/#/g, 'no')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f_.:*'"-]/g, '')

/** A column that is called this may hold a song's number and not its name. */
export const mayNameNumbers = (cell: string): boolean => ['track', 'song'].includes(nameIn(cell))

/** For each role, the columns that carry its best name: none, one, or several that tie. */
export function namedColumns(cells: readonly string[]): Record<ColumnRole, number[]> {
  const names = cells.map(nameIn)
  const [artist, title, code] = RANKED.map(known => {
    const best = known.find(name => names.includes(name))
    return names.flatMap((name, column) => (name === best ? [column] : []))
  })
  return { artist, title, code }
}
