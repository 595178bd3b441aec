// One of everything that the product stores, made through its own calls.
import { randomUUID } from 'node:crypto'
import { addSongs, clientFor, newGuest, openNight, signUp } from './scene'

export const PRIVATE_NOTE = 'For my sister’s birthday'

export async function playFullNight(server) {
  const night = await openNight(server)
  const { host, venue, session, songs } = night
  const { http } = host
  const sessionId = session.id
  const patron = await signUp(server, 'patron', 'Zoë')
  const [guest, prankster] = [await newGuest(server, '美咲'), await newGuest(server, 'Nobody')]

  const importId = randomUUID()
  await http.send({
    method: 'POST',
    url: '/songbook/import',
    params: { importId, fileName: 'carols.csv', updateCodes: 1 },
    headers: { 'content-type': 'text/csv' },
    data: 'artist,title,code\nFranz Gruber,Stille Nacht,PD-07\nHarry Dacre,Daisy Bell,PD-08\n',
  })
  await addSongs(host, [{ artist: 'Traditional', title: 'さくら 🌸' }])
  await http.put(`/venues/${venue.id}/skips/2027-01-22`)

  const sung = await night.queueUp(guest, 0, { keyChange: -3 })
  await http.post('/queue/notify-next', { sessionId })
  await http.patch(`/requests/${sung.id}`, { status: 'sung' })
  const upNext = await night.queueUp(patron, 1, { keyChange: 2, note: PRIVATE_NOTE })
  await http.post('/queue/notify-next', { sessionId })
  const accepted = await night.queueUp(patron, 2)
  await night.request(guest, 3)
  const rejected = await night.request(patron, 4)
  await http.patch(`/requests/${rejected.id}`, { status: 'rejected', reason: 'Not tonight' })
  await night.request(prankster, 5)
  await http.put(`/blocks/${prankster.user.id}`)

  await http.post(`/sessions/${sessionId}/messages`, { id: randomUUID(), text: 'Back in five' })
  await patron.http.post('/devices', { pushId: 'device-1', platform: 'android' })
  await patron.http.put(`/favourites/${songs[1].id}`, songs[1])
  const { stageKey } = await http.post(`/venues/${venue.id}/stage-link`)

  return { ...night, patron, guest, prankster, upNext, accepted, importId, stageKey }
}

/** The reads that between them show a full night, as `{ token, path }`. */
export const viewsOf = ({ host, patron, guest, venue, session, stageKey }) =>
  [
    [host, '/me'],
    [host, '/subscription'],
    [host, '/venues?mine=1'],
    [host, '/songbook/songs'],
    [host, '/songbook/last-import'],
    [host, '/blocks'],
    [host, `/requests?sessionId=${session.id}`],
    [host, `/singers?sessionId=${session.id}`],
    [host, `/venues/${venue.id}/stage-link`],
    [host, `/stage/${stageKey}`],
    [patron, '/me'],
    [patron, '/requests?mine=1'],
    [patron, '/favourites'],
    [guest, '/requests/history'],
  ].map(([{ token }, path]) => ({ token, path }))

/** An estimate of a wait moves with the clock, so it is left out. */
const withoutEstimates = reply =>
  JSON.parse(JSON.stringify(reply, (key, value) => (key === 'expectedAt' ? undefined : value)))

export const readViews = (server, views) =>
  Promise.all(
    views.map(async ({ token, path }) =>
      withoutEstimates(await clientFor(server, token).get(path)),
    ),
  )
