import type { SongInput } from '@domain/song'

/** Songs old enough to be in the public domain, by their writers. */
const TITLES_BY_WRITER: Record<string, string[]> = {
  'Stephen Foster': [
    'Beautiful Dreamer',
    'Hard Times Come Again No More',
    'Oh! Susanna',
    'Jeanie with the Light Brown Hair',
  ],
  'Robert Burns': ['Auld Lang Syne', 'A Red, Red Rose', 'Ae Fond Kiss'],
  'Gilbert & Sullivan': [
    'I Am the Very Model of a Modern Major-General',
    'Three Little Maids from School',
    'Poor Wand’ring One',
  ],
  'George M. Cohan': ['Give My Regards to Broadway', 'You’re a Grand Old Flag'],
  'Harry Dacre': ['Daisy Bell'],
  'Frederic Weatherly': ['Danny Boy'],
  'John Newton': ['Amazing Grace'],
  'James Lord Pierpont': ['Jingle Bells'],
  'Henry Clay Work': ['My Grandfather’s Clock'],
  'Percy Montrose': ['Oh My Darling, Clementine'],
  'Thomas Moore': ['The Last Rose of Summer', 'The Minstrel Boy'],
  'Eduardo di Capua': ['’O sole mio'],
  'Luigi Denza': ['Funiculì, Funiculà'],
  'Sebastián Yradier': ['La Paloma'],
  'Quirino Mendoza y Cortés': ['Cielito Lindo'],
  'Georges Bizet': ['Habanera', 'Toreador Song'],
  'Giuseppe Verdi': ['La donna è mobile'],
  'Franz Schubert': ['Ave Maria', 'Heidenröslein'],
  'Ivan Larionov': ['Калинка'],
  Liliʻuokalani: ['Aloha ʻOe'],
  'Banjo Paterson': ['Waltzing Matilda'],
  Traditional: [
    'Scarborough Fair',
    'Greensleeves',
    'The House of the Rising Sun',
    'Whiskey in the Jar',
    'Molly Malone',
    'Drunken Sailor',
    'Wellerman',
    'Shenandoah',
    'The Parting Glass',
    'When the Saints Go Marching In',
    'Loch Lomond',
    'The Wild Rover',
    'Frère Jacques',
    'さくらさくら',
    '茉莉花',
    '아리랑',
  ],
}

export const SAMPLE_SONGS: SongInput[] = Object.entries(TITLES_BY_WRITER)
  .flatMap(([artist, titles]) => titles.map(title => ({ artist, title })))
  .map((song, index) => ({ ...song, code: `PD-${101 + index}` }))
