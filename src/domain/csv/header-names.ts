import { TAG_NAMES, type TagName } from '../song-tags'
import type { TagColumns } from './tag-cells'

/** What hosts and karaoke programs call each column. An earlier name beats a later one. */
const NAMES = {
  artist: `artist, artistname, songartist, trackartist, artists, originalartist, singer,
    singername, performer, performedby, band, bandname, group, inthestyleof, asmadefamousby,
    madefamousby, artiste, artista, interpret, interprete, kunstler, artiest, cantante,
    artistes, chanteur, artistas, cantor, cantora, interpreten, sänger, zanger, esittäjä, artisti,
    wykonawca, artysta, előadó, sanatçı, şarkıcı, izpildītājs, atlikėjas, izvođač, καλλιτέχνης,
    исполнитель, исполнители, артист, певец, группа, виконавець, изпълнител, 歌手, 歌手名, 歌手名称,
    歌手名稱, 歌星, 演唱者, 演唱, 主唱, 艺人, 藝人, アーティスト, アーティスト名, 가수, 가수명, 아티스트,
    ศิลปิน, นักร้อง, ca sĩ, ca sỹ, nghệ sĩ, penyanyi, artis, mang-aawit, זמר, אמן, الفنان, गायक`,
  title: `title, songtitle, songname, tracktitle, trackname, song, songs, titles, track, name,
    titel, titre, titulo, titolo, cancion, chanson, canzone, brano, música, nome da música, liedtitel,
    songtitel, lied, låt, kappale, tytuł, utwór, piosenka, název, skladba, cím, şarkı, şarkı adı,
    nosaukums, dziesma, pavadinimas, naslov, τίτλος, название песни, название, песня, композиция,
    наименование, назва пісні, назва, пісня, заглавие, 歌名, 歌曲名, 歌曲名称, 歌曲名稱, 曲名, 歌曲,
    楽曲名, タイトル, 제목, 곡명, 곡제목, 노래 제목, ชื่อเพลง, เพลง, tên bài hát, bài hát, judul,
    judul lagu, lagu, pamagat, שם השיר, שיר, الأغنية, गाना`,
  code: `code, disccode, discid, diskid, songcode, songid, trackid, trackcode, discnumber, discno,
    disc, disk, disctrack, catalognumber, catalogno, catalog, cataloguenumber, catalogue, catno,
    songnumber, songno, codigo, codice, cod, kod, kód, kode, koodi, kods, код,
    код песни, номер песни, 歌号, 歌號, 歌曲编号, 歌曲編號, 编号, 編號, 代号, 代號, 曲号, 曲號, 曲番号,
    選曲番号, 곡번호, รหัส, รหัสเพลง, mã số, mã bài hát, id, number, no, numero, nummer, numer, nr,
    номер, 番号, 번호`,
}

export type ColumnRole = keyof typeof NAMES

export const COLUMN_ROLES: ColumnRole[] = ['artist', 'title', 'code']

const TAG_HEADERS: Record<TagName, string> = {
  year: `year, release year, year released, année, jahr, año, anno, jaar, rok, год, рік, 年份, 年, 연도`,
  duet: `duet, duo, duets, is duet, duett, dueto, duetto, дуэт, 合唱, 对唱, 對唱, デュエット, 듀엣`,
  explicit: `explicit, is explicit, explicit lyrics, explicit content, explicite, explícito, explizit`,
  styles: `styles, style, genres, genre, género, genere, estilo, stil, gatunek, жанр, 曲风, 曲風,
    ジャンル, 장르`,
  languages: `languages, language, lang, langues, langue, sprache, idioma, lingua, taal, język, язык,
    мова, 语言, 語言, 语种, 語種, 言語, 언어`,
}

/** "Artist / Band" and "Title (required)" are known by their first part. */
const nameIn = (cell: string): string =>
  cell
    .split(/[/(（]/, 1)[0]
    .replace(/[#№]/g, 'no')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f_.:?*'"-]/g, '')

const ranked = (names: string): string[] => names.split(/,\s+/).map(nameIn)

const RANKED = COLUMN_ROLES.map(role => ranked(NAMES[role]))

/** The first column that carries each tag's best name. */
export function namedTagColumns(cells: readonly string[]): TagColumns {
  const names = cells.map(nameIn)
  return Object.fromEntries(
    TAG_NAMES.flatMap(tag => {
      const best = ranked(TAG_HEADERS[tag]).find(name => names.includes(name))
      return best ? [[tag, names.indexOf(best)]] : []
    }),
  )
}

/** A column that is called this may hold a song's number and not its name. */
export const mayNameNumbers = (cell: string): boolean => ['track', 'song'].includes(nameIn(cell))

/** In Chinese, Japanese and Korean, a maker's name runs into the word for a code. */
export const mayNameMakersCodes = (cell: string): boolean =>
  /(代[号號碼码]|[编編][号號]|番号|번호)$/.test(cell.normalize().trim())

/** For each role, the columns that carry its best name: none, one, or several that tie. */
export function namedColumns(cells: readonly string[]): Record<ColumnRole, number[]> {
  const names = cells.map(nameIn)
  const [artist, title, code] = RANKED.map(known => {
    const best = known.find(name => names.includes(name))
    return names.flatMap((name, column) => (name === best ? [column] : []))
  })
  return { artist, title, code }
}
