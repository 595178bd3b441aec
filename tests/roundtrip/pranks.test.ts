import { randomUUID } from 'node:crypto'
import { describe, expect, test } from 'vitest'
import { DEVICE_BLOCK_DAYS, NEWCOMER_PAUSE } from '@domain/moderation'
import { DAY } from '@domain/time'
import { deleteAccount, joinAsGuest, signIn, signOut } from '@app/account/api'
import { fetchNewcomerPause, pauseNewcomers, rejectMany } from '@app/queue/api'
import * as queue from '@app/queue/api'
import { changeRequest, fetchMyRequests } from '@app/requests/api'
import { browserOf } from '../support/cookie-jar'
import { clientFor, newGuest, openNight, PASSWORD, signUp } from '../support/scene'
import { startServer } from '../support/server'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const asPerson = entry => ({ ...entry, http: clientFor(server, entry.token) })
  const outcomeOf = (person, songIndex = 1) =>
    night.request(person, songIndex).then(
      ({ status }) => status,
      ({ code }) => code,
    )
  return { server, ...night, asPerson, outcomeOf }
}

describe("a singer's name", () => {
  async function withSinger(accepted = true) {
    const night = await setUp()
    const singer = await newGuest(night.server, 'Alex')
    const { id } = await (accepted ? night.queueUp : night.request)(singer)
    const { stageKey } = await night.host.http.post(`/venues/${night.venue.id}/stage-link`)
    return {
      ...night,
      singer,
      id,
      rename: (person, singerName) => changeRequest(person.http, id, { singerName }),
      async onStage() {
        const { up, next } = await clientFor(night.server).get(`/stage/${stageKey}`)
        return (up ?? next[0]).singerName
      },
    }
  }

  test('set after acceptance reaches the stage only once the host approves it', async () => {
    const { host, singer, session, rename, onStage } = await withSinger()
    const proposed = {
      singerName: 'Lex',
      position: 1,
      renamed: { from: 'Alex', by: 'patron', awaitsApproval: true },
    }
    expect(await rename(singer, 'Lex')).toMatchObject(proposed)
    expect(await rename(singer, 'Lex')).toMatchObject(proposed)
    expect(await queue.fetchSessionRequests(host.http, session.id)).toMatchObject([proposed])
    expect(await onStage()).toBe('Alex')

    expect(await rename(host, 'Lex')).toMatchObject({ singerName: 'Lex', renamed: null })
    expect(await onStage()).toBe('Lex')
  })

  test('swapped just before the approval is not the one approved', async () => {
    const { host, singer, rename, onStage } = await withSinger()
    await rename(singer, 'Lex')
    await rename(singer, 'Rude')
    await rename(host, 'Lex')
    expect(await onStage()).toBe('Lex')
  })

  test('stays off the stage through a call and Put back', async () => {
    const { host, singer, session, id, rename, onStage } = await withSinger()
    await rename(singer, 'Rude')
    await queue.notifyNext(host.http, { sessionId: session.id })
    expect(await onStage()).toBe('Alex')
    await queue.putBack(host.http, id, { id: randomUUID() })
    expect(await onStage()).toBe('Alex')
  })

  test('can be corrected by the host, after the call too, and the singer is shown', async () => {
    const { host, singer, session, rename, onStage } = await withSinger()
    await queue.notifyNext(host.http, { sessionId: session.id })
    await expect(rename(singer, 'Rude')).rejects.toMatchObject({ code: 'too_late' })
    await rename(host, 'Alex B')
    expect(await onStage()).toBe('Alex B')
    expect(await fetchMyRequests(singer.http)).toMatchObject([
      { singerName: 'Alex B', renamed: { from: 'Alex', by: 'host', awaitsApproval: false } },
    ])
  })

  test('set while pending is marked, and accepted with the request', async () => {
    const { singer, id, accept, rename, onStage } = await withSinger(false)
    expect((await rename(singer, 'Lex')).renamed).toEqual({
      from: 'Alex',
      by: 'patron',
      awaitsApproval: false,
    })
    await accept({ id })
    expect(await onStage()).toBe('Lex')
  })

  test('swapped just before the accept waits for approval', async () => {
    const { host, singer, id, rename, onStage } = await withSinger(false)
    await rename(singer, 'Rude')
    const accepted = await changeRequest(host.http, id, { status: 'accepted', shownName: 'Alex' })
    expect(accepted.renamed).toEqual({ from: 'Alex', by: 'patron', awaitsApproval: true })
    expect(await onStage()).toBe('Alex')
  })

  test('changed back needs no approval', async () => {
    const { singer, rename } = await withSinger()
    await rename(singer, 'Lex')
    expect(await rename(singer, 'Alex')).toMatchObject({ singerName: 'Alex', renamed: null })
  })
})

describe('a block', () => {
  const JOINERS = {
    'a browser': server => {
      const browser = browserOf(server)
      return () => browser.post('/auth/guest', { displayName: 'Jo' })
    },
    'a phone': server => {
      let last
      return async () => (last = await joinAsGuest(clientFor(server), 'Jo', last?.deviceKey))
    },
  }

  async function withBlocked(device = 'a phone') {
    const night = await setUp()
    const joinAgain = JOINERS[device](night.server)
    const join = async () => night.asPerson(await joinAgain())
    const prankster = await join()
    await night.request(prankster)
    await queue.blockPatron(night.host.http, prankster.user.id)
    return { ...night, prankster, join }
  }

  test.each(Object.keys(JOINERS))('sticks to %s, at that host alone', async device => {
    const { server, host, prankster, join, outcomeOf } = await withBlocked(device)
    await signOut(prankster.http)
    const again = await join()
    expect(await outcomeOf(again)).toBe('blocked')
    expect(await outcomeOf(await newGuest(server))).toBe('pending')
    expect((await (await openNight(server)).request(again)).status).toBe('pending')

    await queue.unblockPatron(host.http, prankster.user.id)
    expect(await outcomeOf(again)).toBe('pending')
  })

  test('outlasts the deletion of the account, without its name, for a time', async () => {
    const { server, host, prankster, join, outcomeOf } = await withBlocked()
    await deleteAccount(prankster.http)
    expect(await outcomeOf(await join())).toBe('blocked')
    expect(await queue.fetchBlocked(host.http)).toMatchObject([
      { patronId: prankster.user.id, singerName: 'A deleted account' },
    ])
    for (let half = 0; half < 2; half++) {
      server.setTime(server.context.now() + (DEVICE_BLOCK_DAYS / 2) * DAY)
      await host.http.get('/me')
    }
    expect(await queue.fetchBlocked(host.http)).toEqual([])
  })

  test('spares someone who borrowed that device, once on their own', async () => {
    const { server, prankster, asPerson, outcomeOf } = await withBlocked()
    const friend = await signUp(server, 'patron', 'Sam')
    const credentials = { email: friend.user.email, password: PASSWORD }
    const borrowing = asPerson(await signIn(clientFor(server), credentials, prankster.deviceKey))
    expect([await outcomeOf(borrowing), await outcomeOf(friend)]).toEqual(['blocked', 'pending'])
  })
})

describe('in a flood', () => {
  test('a pause stops only newcomers, until it is lifted or runs out', async () => {
    const { server, host, session, request, queueUp, outcomeOf } = await setUp()
    const [regular, newcomer] = [await newGuest(server), await newGuest(server)]
    await queueUp(regular)
    await request(newcomer)

    await pauseNewcomers(host.http, session.id, true)
    await expect(request(newcomer, 1)).rejects.toThrow('Try again in 15 minutes')
    expect([await outcomeOf(regular), await outcomeOf(host)]).toEqual(['pending', 'pending'])
    await pauseNewcomers(host.http, session.id, false)
    expect(await outcomeOf(newcomer)).toBe('pending')

    await pauseNewcomers(host.http, session.id, true)
    server.setTime(server.context.now() + NEWCOMER_PAUSE)
    expect(await fetchNewcomerPause(host.http, session.id)).toEqual({ endsAt: null })
    expect(await outcomeOf(newcomer, 2)).toBe('pending')
  })

  test('one call rejects the pending requests that the host saw, and no others', async () => {
    const { server, host, session, request, queueUp } = await setUp()
    const [regular, newcomer] = [await newGuest(server), await newGuest(server)]
    const elsewhere = await (await openNight(server)).request(newcomer)
    const seen = [await queueUp(regular), await request(regular, 1), await request(newcomer)]
    await request(newcomer, 1)
    const requestIds = [...seen, elsewhere].map(({ id }) => id)
    const reject = newcomersOnly =>
      rejectMany(host.http, { sessionId: session.id, requestIds, newcomersOnly })
    const statuses = async () =>
      (await queue.fetchSessionRequests(host.http, session.id)).map(({ status }) => status)

    expect(await reject(true)).toBe(1)
    expect(await statuses()).toEqual(['accepted', 'pending', 'rejected', 'pending'])
    expect([await reject(false), await reject(false)]).toEqual([1, 0])
    expect(await statuses()).toEqual(['accepted', 'rejected', 'rejected', 'pending'])
  })
})
