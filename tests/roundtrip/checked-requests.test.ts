import { expect, test } from 'vitest'
import { changeRequest, fetchPastSongs } from '@app/requests/api'
import { refused } from '../support/refusal'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  return { ...(await openNight(server)), patron: await newGuest(server) }
}

test('a request is for the song that was shown, or is refused', async () => {
  const { host, songs, patron, request } = await setUp()
  const shownSong = { artist: songs[5].artist, title: songs[5].title }
  const rename = title => host.http.patch(`/songbook/songs/${songs[5].id}`, { title })

  await rename('Roses of Picardy')
  await refused(request(patron, 5, { shownSong }), 409, /changed this song to Roses of Picardy/)
  await rename('DANNY BOY!')
  expect(await request(patron, 5, { shownSong })).toMatchObject({ status: 'pending' })
})

test('an accepted song is asked for again, unless the request says not to', async () => {
  const { patron, request, queueUp } = await setUp()
  await queueUp(patron, 0)
  await refused(request(patron, 0, { unlessAsked: true }), 409, /already asked/)
  expect(await request(patron, 0)).toMatchObject({ status: 'pending' })
})

test('a cancelled request leaves no key behind', async () => {
  const { patron, request, queueUp } = await setUp()
  await queueUp(patron, 0, { keyChange: -2 })
  for (const song of [0, 1]) {
    const { id } = await request(patron, song, { keyChange: 5 })
    await changeRequest(patron.http, id, { status: 'cancelled' })
  }
  expect(await fetchPastSongs(patron.http)).toMatchObject([{ keyChange: -2 }])
})
