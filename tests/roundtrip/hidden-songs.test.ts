import { expect, test } from 'vitest'
import { MAX_HIDDEN_BY_NAME } from '@domain/hiding'
import { changeRequest } from '@app/requests/api'
import { downloadBook, fetchBookEdits, searchSongs } from '@app/songbook/api'
import { addSong, changeSong, deleteSong } from '@app/songbook/manage/api'
import { changeHiddenList, fetchHiddenList } from '@app/songbook/manage/hiding/api'
import { changeVenue } from '@app/venues/api'
import { addVenue, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const patron = await newGuest(server)
  const download = async (venueId = night.venue.id, { http } = patron) =>
    JSON.parse(await downloadBook(http, venueId))
  return { ...night, patron, download }
}

/** Each hides Danny Boy, the last of the night's songs. */
const WAYS = {
  'its tag': async ({ host, venue, songs }) => {
    await changeVenue(host.http, venue.id, { hideExplicit: true })
    await changeSong(host.http, songs[5].id, { explicit: true })
  },
  'a word of its title': ({ host, venue }) =>
    changeVenue(host.http, venue.id, { hiddenWords: ['DÁNNY', 'dais'] }),
  'its artist': ({ host, venue }) =>
    changeHiddenList(host.http, venue.id, { hideArtists: ['Weatherly, Frederic'] }),
  itself: ({ host, venue, songs }) =>
    changeHiddenList(host.http, venue.id, { hideSongIds: [songs[5].id] }),
}

test.each(Object.keys(WAYS))('a song hidden by %s reaches a patron by no path', async way => {
  const scene = await setUp()
  const { host, venue, songs, patron, request, download } = scene
  const other = await addVenue(host, { name: 'Late Bar' })
  const before = await download()
  await searchSongs(patron.http, venue.id, 'danny')
  const earlier = await request(patron, 0)
  await WAYS[way](scene)

  expect(await fetchBookEdits(patron.http, venue.id, before.edition)).toBeNull()
  const after = await download()
  expect(after.titles).toHaveLength(5)
  await changeSong(host.http, songs[5].id, { code: 'NEW-1' })
  const replies = [
    after,
    await download(),
    await fetchBookEdits(patron.http, venue.id, after.edition),
    await searchSongs(patron.http, venue.id, ''),
    await searchSongs(patron.http, venue.id, 'danny boy'),
    await searchSongs(patron.http, venue.id, 'dany boy weatherley'),
  ]
  expect(JSON.stringify(replies)).not.toMatch(/Danny|Weatherly|NEW-1/)
  await expect(request(patron, 5)).rejects.toMatchObject({ status: 404 })
  await expect(
    changeRequest(patron.http, earlier.id, { songId: songs[5].id }),
  ).rejects.toMatchObject({ status: 404 })

  const own = await download('mine', host)
  expect(own.titles).toContain('Danny Boy')
  expect(await download(other.id, host)).toEqual(own)
})

test('a song that an edit hides leaves the kept download, and one that it frees comes back', async () => {
  const { host, venue, songs, patron, download } = await setUp()
  await changeVenue(host.http, venue.id, { hideExplicit: true })
  const { edition } = await download()

  await changeSong(host.http, songs[5].id, { explicit: true })
  expect(await fetchBookEdits(patron.http, venue.id, edition)).toMatchObject({
    numbers: [6],
    songs: { titles: [] },
  })
  const without = await download()
  expect(without.titles).not.toContain('Danny Boy')

  await changeSong(host.http, songs[5].id, { explicit: false })
  const edits = await fetchBookEdits(patron.http, venue.id, without.edition)
  expect(edits.songs.titles).toEqual(['Danny Boy'])

  await changeVenue(host.http, venue.id, { hideExplicit: false })
  expect(await fetchBookEdits(patron.http, venue.id, without.edition)).toBeNull()
})

test('a single song stays hidden when it is renamed, or deleted and added again', async () => {
  const { host, venue, songs, download } = await setUp()
  const hideSongIds = [songs[4].id, songs[5].id]
  await changeHiddenList(host.http, venue.id, { hideSongIds })
  await changeSong(host.http, songs[4].id, { title: 'A Bicycle Built for Two' })
  await deleteSong(host.http, songs[5].id)
  await addSong(host.http, { artist: songs[5].artist, title: songs[5].title })
  expect((await download()).titles).toHaveLength(4)

  await changeHiddenList(host.http, venue.id, { showSongIds: hideSongIds })
  expect(await download()).toEqual(await download('mine', host))
})

test('a list takes a change twice, and refuses a song that is gone and more than it holds', async () => {
  const { host, venue, songs } = await setUp()
  const hideArtists = Array.from({ length: MAX_HIDDEN_BY_NAME }, (_, at) => `Artist ${at}`)
  await changeHiddenList(host.http, venue.id, { hideArtists })
  await changeHiddenList(host.http, venue.id, { hideArtists })
  const hide = song => changeHiddenList(host.http, venue.id, { hideSongIds: [song.id] })
  await expect(hide(songs[0])).rejects.toMatchObject({ code: 'hidden_list_full' })
  await expect(hide(await deleteSong(host.http, songs[1].id))).rejects.toMatchObject({
    status: 404,
  })
  expect(await fetchHiddenList(host.http, venue.id)).toEqual({ artists: hideArtists, songs: [] })
})
