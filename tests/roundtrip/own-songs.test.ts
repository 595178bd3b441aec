import { expect, test } from 'vitest'
import { MAX_BOOK_SONGS, songIdOf } from '@domain/song'
import { MAX_SONGS_A_DELETE } from '@domain/song-import'
import {
  addSong,
  changeSong,
  deleteSong,
  deleteSongs,
  fetchLastImport,
  importCsv,
} from '@app/songbook/manage/api'
import { fetchMyRequests } from '@app/requests/api'
import { addSongs, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

const titlesOf = async host =>
  (await host.http.get('/songbook/songs')).items.map(song => song.title)

test('a song is tidied, edited without losing its date, and never doubled', async () => {
  const server = await startServer()
  const { http } = await newHost(server)
  const song = await addSong(http, { artist: ' Harry  Dacre', title: 'Daisy', code: '' })
  const other = await addSong(http, { artist: 'Harry Dacre', title: 'Katie' })
  expect(song).toMatchObject({ artist: 'Harry Dacre', code: null })

  server.setTime('2027-02-01T00:00:00Z')
  expect(await changeSong(http, song.id, { title: 'Daisy Bell', code: 'D1' })).toMatchObject({
    id: song.id,
    title: 'Daisy Bell',
    code: 'D1',
    addedAt: song.addedAt,
  })
  const doubled = { status: 409, message: 'Daisy Bell by Harry Dacre is already in your songbook.' }
  await expect(changeSong(http, other.id, { title: 'DAISY BELL' })).rejects.toMatchObject(doubled)
  await expect(addSong(http, { ...song, title: 'daisy bell' })).rejects.toMatchObject(doubled)
  await expect(addSong(http, { artist: 'A', title: '\u200b' })).rejects.toThrow('Title is needed.')
  expect((await addSong(http, song)).title).toBe('Daisy')
})

test('deleting songs leaves their requests whole, and frees their names', async () => {
  const server = await startServer()
  const { host, songs, request } = await openNight(server)
  const patron = await newGuest(server)
  await request(patron, 0)

  await deleteSong(host.http, songs[0].id)
  await deleteSongs(host.http, { ids: songs.slice(0, 5).map(song => song.id) })

  expect(await titlesOf(host)).toEqual(['Danny Boy'])
  expect((await fetchLastImport(host.http)).songCount).toBe(1)
  expect(await fetchMyRequests(patron.http)).toMatchObject([
    { status: 'pending', songSnapshot: { title: 'Scarborough Fair' } },
  ])
  expect((await addSong(host.http, songs[0])).id).not.toBe(songs[0].id)
})

test('more songs than one call takes are deleted together', async () => {
  const { http } = await newHost(await startServer())
  const { songbookId } = await addSong(http, { artist: 'A', title: 'Stays' })
  const numbers = Array.from({ length: MAX_SONGS_A_DELETE + 1 }, (_song, at) => at + 2)
  await importCsv(http, numbers.map(number => `A,Song ${number}`).join('\n'))

  await deleteSongs(http, { ids: numbers.map(number => songIdOf(songbookId, number)) })
  expect(await titlesOf({ http })).toEqual(['Stays'])
})

test("nobody else can change a host's songs", async () => {
  const server = await startServer()
  const [owner, stranger, patron] = [
    await newHost(server),
    await newHost(server),
    await newGuest(server),
  ]
  const [song] = await addSongs(owner)
  await addSongs(stranger)

  await expect(changeSong(stranger.http, song.id, { title: 'X' })).rejects.toMatchObject({
    status: 404,
  })
  await expect(deleteSong(stranger.http, song.id)).rejects.toMatchObject({ status: 404 })
  await expect(importCsv(patron.http, 'A,B')).rejects.toMatchObject({ status: 403 })
  await deleteSongs(stranger.http, { ids: [song.id, 'not an id'] })
  expect(await titlesOf(owner)).toHaveLength(6)
  expect(await titlesOf(stranger)).toHaveLength(6)
})

test('a full book takes no more, and an import that does not fit adds nothing', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await server.context.command(({ db }) =>
    db
      .updateTable('songbooks')
      .set({ songCount: MAX_BOOK_SONGS - 1 })
      .execute(),
  )
  const full = { status: 409, message: expect.stringContaining('500,000 songs') }
  await expect(importCsv(host.http, 'A,One\nA,Two')).rejects.toMatchObject(full)
  await addSong(host.http, { artist: 'A', title: 'One' })
  await expect(addSong(host.http, { artist: 'A', title: 'Two' })).rejects.toMatchObject(full)
})
