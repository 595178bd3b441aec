// Fills a stand-in through the API, as users would, so the sample can only hold legal data.
import { randomUUID } from 'node:crypto'
import type { SignIn } from '@domain/account'
import { utcOffsetAt } from '@domain/opening-hours'
import type { SongRequest } from '@domain/request'
import type { Song } from '@domain/song'
import { clockTime, DAY, HOUR, MINUTE, toInstant } from '@domain/time'
import type { Session, Slot, Venue, VenueInput } from '@domain/venue'
import { SAMPLE_SONGS } from './sample-songs'
import type { StandIn } from './server'

export const SAMPLE_HOST = { email: 'host@example.com', password: 'sample-host' }
export const SAMPLE_PATRON = { email: 'patron@example.com', password: 'sample-patron' }

const TIMEZONE = 'Europe/London'
const NEW_SONGS = ['Wellerman', 'Cielito Lindo', 'Habanera']

const OTHER_VENUES = [
  { name: 'The Encore Rooms', lat: 51.5265, lng: -0.0786, weekdays: [4, 5, 6] },
  { name: 'Tin Whistle Tavern', lat: 51.5392, lng: -0.1426, weekdays: [2, 7] },
  { name: 'High Note Social Club', lat: 51.4626, lng: -0.1146, weekdays: [1, 3, 5] },
]

type Stage = 'sung' | 'upnext' | 'accepted' | 'pending'
const REQUESTS: [singer: string, title: string, keyChange: number, stage: Stage, note?: string][] =
  [
    ['Priya', 'Scarborough Fair', 0, 'sung'],
    ['Marco', '’O sole mio', -2, 'sung'],
    ['Jules', 'The House of the Rising Sun', -1, 'upnext'],
    ['Priya', 'Habanera', 2, 'accepted'],
    ['Sam', 'Danny Boy', 2, 'accepted', 'It is my birthday'],
    ['Marco', 'Whiskey in the Jar', 0, 'accepted'],
    ['Noor', 'Wellerman', -3, 'pending', 'Four of us, two mics please'],
    ['Sam', 'Auld Lang Syne', 0, 'pending'],
  ]

const slotsOn = (weekdays: number[], start: string, end: string): Slot[] =>
  weekdays.map(weekday => ({ weekday, start, end }))

/** Returns the venue whose night is in progress. */
export async function addSampleNight(standIn: StandIn): Promise<Venue> {
  async function call<Reply>(
    caller: SignIn | null,
    method: 'POST' | 'PATCH',
    url: string,
    body: object,
  ): Promise<Reply> {
    const headers = caller ? { authorization: `Bearer ${caller.token}` } : {}
    const reply = await standIn.api.inject({ method, url, headers, body })
    if (reply.statusCode >= 400) throw new Error(`${method} ${url}: ${reply.body}`)
    return reply.json()
  }

  const now = Date.now()
  const onClocks = (time: number): string =>
    clockTime(toInstant(time - (time % HOUR)), utcOffsetAt(TIMEZONE, time))

  async function addHost(
    account: typeof SAMPLE_HOST,
    fields: Pick<VenueInput, 'name' | 'lat' | 'lng' | 'hours'>,
  ): Promise<{ host: SignIn; venue: Venue; songs: Song[] }> {
    const profile = { ...account, role: 'host', displayName: 'Sample host' }
    const host = await call<SignIn>(null, 'POST', '/auth/signup', profile)
    const songs: Song[] = []
    for (const song of SAMPLE_SONGS) {
      standIn.setTime(now - (NEW_SONGS.includes(song.title) ? 3 : 20) * DAY)
      songs.push(await call(host, 'POST', '/songbook/songs', song))
    }
    standIn.setTime(now - 20 * MINUTE)
    const details = { addressText: 'A sample venue in London', requestOpenOffsetMin: -30 }
    const venue = await call<Venue>(host, 'POST', '/venues', { ...fields, ...details })
    return { host, venue, songs }
  }

  for (const { weekdays, ...place } of OTHER_VENUES) {
    const account = { email: `${randomUUID()}@example.com`, password: randomUUID() }
    await addHost(account, { ...place, hours: slotsOn(weekdays, '20:00', '00:30') })
  }
  const { host, venue, songs } = await addHost(SAMPLE_HOST, {
    name: 'Blue Mic',
    lat: 51.5136,
    lng: -0.1318,
    hours: slotsOn([1, 2, 3, 4, 5, 6, 7], onClocks(now - HOUR), onClocks(now + 5 * HOUR)),
  })
  const sessionId = (await call<Session>(host, 'POST', `/venues/${venue.id}/sessions`, {})).id

  const sam = { ...SAMPLE_PATRON, role: 'patron', displayName: 'Sam' }
  const singers: Record<string, SignIn> = { Sam: await call(null, 'POST', '/auth/signup', sam) }
  for (const [displayName, title, keyChange, stage, note = ''] of REQUESTS) {
    singers[displayName] ??= await call(null, 'POST', '/auth/guest', { displayName })
    const songId = songs.find(song => song.title === title)!.id
    const input = { id: randomUUID(), sessionId, songId, keyChange, note }
    const { id } = await call<SongRequest>(singers[displayName], 'POST', '/requests', input)
    if (stage === 'pending') continue
    await call(host, 'PATCH', `/requests/${id}`, { status: 'accepted' })
    if (stage === 'accepted') continue
    standIn.setTime(standIn.context.now() + 6 * MINUTE)
    await call(host, 'POST', '/queue/notify-next', { sessionId })
    if (stage === 'sung') await call(host, 'PATCH', `/requests/${id}`, { status: 'sung' })
  }
  standIn.setTime(Date.now())
  return venue
}
