/** Imports a made-up book of any size. */
export const importHymns = (host, count, artist = 'Choir') =>
  host.http.send({
    method: 'POST',
    url: '/songbook/import',
    headers: { 'content-type': 'text/csv' },
    data: Array.from({ length: count }, (_, row) => `${artist},Hymn ${row}`).join('\n'),
  })
