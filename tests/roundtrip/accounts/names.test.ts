import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { addVenue, newGuest, newHost, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const BLANK = ['\u200b', '\u3164', '\u2800', '\u200d\ufe0f', '\u202e', '\u0301', ' \u00ad\n']

const UNTIDY = [
  ['Ann\r\nMarie', 'Ann Marie'],
  ['Ann\u2028\tMarie\u0085', 'Ann Marie'],
  ['\u202eAnn', 'Ann'],
  ['\u2067A\u200bnn\u2069', 'Ann'],
]

const REAL = [
  'Zoë O’Brien-Ñúñez',
  'Nguye\u0302\u0303n',
  'علی\u200cرضا',
  'דנה\u200f',
  'ශ්\u200dරී',
  'น้ำผึ้ง',
  '𠮷田',
  '김민준',
  '👩\u200d👩\u200d👧',
  '❤\ufe0f',
  '1\ufe0f\u20e3',
  '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
]

const NAMINGS = {
  async "a guest's name"(server) {
    return async name => (await newGuest(server, name)).user.displayName
  },
  async "a singer's name"(server) {
    const night = await openNight(server)
    return async singerName =>
      (await night.request(await newGuest(server), 0, { singerName })).singerName
  },
  async "a walk-up's name"(server) {
    const { host, session, songs } = await openNight(server)
    return async singerName => {
      const walkUp = { id: randomUUID(), sessionId: session.id, songId: songs[0].id, singerName }
      const { id } = await host.http.post('/queue/walk-up', walkUp)
      return (await host.http.patch(`/requests/${id}`, { status: 'cancelled' })).singerName
    }
  },
  async "a venue's name"(server) {
    const host = await newHost(server)
    const { id } = await addVenue(host)
    return async name => (await host.http.patch(`/venues/${id}`, { name })).name
  },
}

test.each(Object.keys(NAMINGS))('%s must show, on one line, in any script', async kind => {
  const save = await NAMINGS[kind](await startServer())
  for (const name of BLANK) await expect(save(name)).rejects.toThrow(/name is needed\./i)
  for (const [typed, saved] of UNTIDY) expect(await save(typed)).toBe(saved)
  for (const name of REAL) expect(await save(name)).toBe(name)
})

test('an account stored with a blank name still works, under a name that shows', async () => {
  const server = await startServer()
  const [night, guest] = [await openNight(server), await newGuest(server)]
  await server.context.command(({ db }) =>
    db.updateTable('users').set({ displayName: '\u200b' }).execute(),
  )
  expect((await guest.http.patch('/me', { pushEnabled: false })).displayName).toBe('Singer')
  expect((await night.request(guest)).singerName).toBe('Singer')
})
