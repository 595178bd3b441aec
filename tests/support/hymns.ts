import { importCsv } from '@app/songbook/manage/api'

/** Imports a made-up book of any size. */
export const importHymns = (host, count, artist = 'Choir') =>
  importCsv(
    host.http,
    Array.from({ length: count }, (_, row) => `${artist},Hymn ${row}`).join('\n'),
  )
