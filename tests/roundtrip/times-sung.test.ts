import { expect, test } from 'vitest'
import { chunksOf } from '@domain/arrays'
import { MAX_SUNG_SONGS } from '@domain/highlights'
import { songIdOf } from '@domain/song'
import { importCsv } from '@app/songbook/manage/api'
import { addVenue, newHost } from '../support/scene'
import { startServer } from '../support/server'

test('a host is sent the counts of more songs than singers are', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const venue = await addVenue(host)
  const numbers = Array.from({ length: MAX_SUNG_SONGS + 1 }, (_, at) => at + 1)
  await importCsv(
    host.http,
    `artist,title\n${numbers.map(at => `Choir,Hymn ${at}`).join('\n')}`,
    {},
  )
  const { songbookId } = await host.http.get('/songbook/songs/packed')
  const hostId = host.user.id
  await server.context.command(async ({ db }) => {
    await db.insertInto('sungVersions').values({ hostId, version: 1 }).execute()
    for (const some of chunksOf(numbers, 1000)) {
      const rows = some.map(number => ({ hostId, songId: songIdOf(songbookId, number), times: 1 }))
      await db.insertInto('sungCounts').values(rows).execute()
    }
  })

  const atVenue = await host.http.get(`/venues/${venue.id}/songs/highlights`)
  expect(atVenue.sung).toHaveLength(MAX_SUNG_SONGS)
  expect((await host.http.get('/songbook/songs/highlights')).sung).toEqual(numbers)
})
