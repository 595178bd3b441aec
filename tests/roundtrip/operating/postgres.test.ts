import { sql } from 'kysely'
import { describe, expect, onTestFinished, test } from 'vitest'
import { fetchSessionRequests, notifyNext } from '../../../mobile/src/api/calls/queue'
import { DatabaseUnreachable } from '../../../src/server/db/faults'
import { openPostgresStore } from '../../../src/server/db/postgres-store'
import { serve } from '../../support/installation'
import { eventually, openConnection } from '../../support/open-connection'
import { createDatabase, POSTGRES_URL, queryPostgres } from '../../support/postgres'
import { startRelay } from '../../support/relay'
import { clientFor, newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

/** A store, and what it has heard. */
async function openListening(url) {
  const store = await openPostgresStore(url)
  onTestFinished(() => store.close())
  const heard = []
  store.onNotice(({ topic }) => heard.push(topic))
  store.onGap(() => heard.push('gap'))
  return { store, heard }
}

const tell = (store, ...topics) =>
  store.transact(async (_db, notices) => {
    notices.push(...topics.map(topic => ({ topic, event: { type: 'status' } })))
  })

const endListeners = url =>
  queryPostgres(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and query in ('listen karaoke_notices', 'select 1')`,
  )

const through = (server, person) => ({ ...person, http: clientFor(server, person.token) })

const countSuccesses = async calls =>
  (await Promise.allSettled(calls)).filter(({ status, reason }) => {
    if (reason) expect(reason.status).toBe(409)
    return status === 'fulfilled'
  }).length

describe.runIf(POSTGRES_URL)('the PostgreSQL store', () => {
  test('servers that start together migrate once', async () => {
    const url = await createDatabase()
    const servers = await Promise.all(Array.from({ length: 5 }, () => openListening(url)))
    for (const { store } of servers) await expect(store.check()).resolves.toBeUndefined()
  })

  test('instants, counts and sums are numbers', async () => {
    const { store } = await openListening(await createDatabase())
    const query = sql`select 1799999999999::bigint as instant, count(*), sum(2::bigint)`
    expect((await query.execute(store.db)).rows).toEqual([
      { instant: 1799999999999, count: 1, sum: 2 },
    ])
  })

  test('notices reach every server in order, and only from a commit', async () => {
    const url = await createDatabase()
    const [one, other] = [await openListening(url), await openListening(url)]
    const failing = one.store.transact(async (_db, notices) => {
      notices.push({ topic: 'never', event: { type: 'status' } })
      throw new Error('Refused')
    })
    await expect(failing).rejects.toThrow('Refused')

    const topics = Array.from({ length: 1000 }, (_, index) => `user:"${index}',{é}\\`)
    await tell(one.store, ...topics)
    await eventually(() => [one.heard, other.heard]).toEqual([topics, topics])
  })

  test('a notice too long for NOTIFY becomes a gap, and the command still commits', async () => {
    const { store, heard } = await openListening(await createDatabase())
    await tell(store, 'é'.repeat(4000), 'next')
    await eventually(() => heard).toEqual(['gap', 'next'])
  })

  test('both sides of a deadlock finish, and tell once', async () => {
    const { store, heard } = await openListening(await createDatabase())
    let attempts = 0
    const lockBoth = (first, second) =>
      store.transact(async (db, notices) => {
        notices.push({ topic: `from ${first}`, event: { type: 'status' } })
        await sql`select pg_advisory_xact_lock(${first})`.execute(db)
        attempts += 1
        await eventually(() => attempts).toBeGreaterThan(1)
        await sql`select pg_advisory_xact_lock(${second})`.execute(db)
      })
    await Promise.all([lockBoth(1, 2), lockBoth(2, 1)])

    expect(attempts).toBeGreaterThan(2)
    await tell(store, 'last')
    await eventually(() => heard.toSorted()).toEqual(['from 1', 'from 2', 'last'])
  })

  test('a query that gets no answer fails, and its connection is not used again', async () => {
    const link = await startRelay(await createDatabase())
    const { store } = await openListening(`${link.url}?query_timeout=2000`)
    await tell(store, 'before')
    link.silence()
    await expect(sql`select 1`.execute(store.db)).rejects.toBeInstanceOf(DatabaseUnreachable)
    await expect(tell(store, 'after')).resolves.toBeUndefined()
    link.cut()
  })

  test('a LISTEN connection that goes silent is noticed and replaced', async () => {
    const url = await createDatabase()
    const link = await startRelay(url)
    const [distant, near] = [await openListening(link.url), await openListening(url)]
    link.silence()
    await eventually(() => distant.heard).toEqual(['gap'])
    await tell(near.store, 'after')
    await eventually(() => distant.heard).toEqual(['gap', 'after'])
    link.cut()
  })
})

describe.runIf(POSTGRES_URL)('several servers', () => {
  async function startPair() {
    const url = await createDatabase()
    const [one, other] = await Promise.all([0, 1].map(() => serve(['--database-url', url])))
    return { url, one, other, night: await openNight(one) }
  }

  test('a request through one reaches a host on the other, and killing it loses nothing', async () => {
    const { one, other, night } = await startPair()
    const hostApp = await openConnection(other, night.host)
    const patron = await newGuest(one)
    const patronApp = await openConnection(other, patron)
    const request = await night.queueUp(patron, 0, { keyChange: 2 })
    await eventually(() => hostApp.events).toContainEqual({
      type: 'queue',
      sessionId: night.session.id,
    })

    await one.stop('SIGKILL')
    const called = await notifyNext(through(other, night.host).http, {
      sessionId: night.session.id,
    })
    expect(called).toMatchObject({ id: request.id, keyChange: 2 })
    await eventually(() => patronApp.count('upnext')).toBeGreaterThan(0)
  })

  test('the limit of 3 and the single up-next hold across them', async () => {
    const { one, other, night } = await startPair()
    const onBoth = person => [person, through(other, person)]

    for (let round = 0; round < 5; round++) {
      const devices = onBoth(await newGuest(one))
      const submits = night.songs.map((_, song) => night.request(devices[song % 2], song))
      expect(await countSuccesses(submits)).toBe(3)
    }
    const requests = await fetchSessionRequests(night.host.http, night.session.id)
    const hosts = onBoth(night.host)
    const accepted = await Promise.all(
      requests.map(({ id }, index) =>
        hosts[index % 2].http.patch(`/requests/${id}`, { status: 'accepted' }),
      ),
    )
    expect(new Set(accepted.map(({ position }) => position)).size).toBe(15)

    const calls = [...hosts, ...hosts, ...hosts].map(({ http }) =>
      notifyNext(http, { sessionId: night.session.id }),
    )
    expect(await countSuccesses(calls)).toBe(1)
  })

  test('an up-next that is sent while LISTEN is down still arrives', async () => {
    const { url, one, other, night } = await startPair()
    const patron = await newGuest(one)
    await night.queueUp(patron)
    const app = await openConnection(other, patron)

    expect((await endListeners(url)).length).toBeGreaterThanOrEqual(2)
    await notifyNext(night.host.http, { sessionId: night.session.id })
    await eventually(() => [app.count('ready') > 1, app.count('upnext') > 0]).toEqual([true, true])
  })

  test('a lost database is a clear 503, and the server recovers when it is back', async () => {
    const url = await createDatabase()
    const link = await startRelay(url)
    const server = await startServer({
      store: await openPostgresStore(link.url),
      settings: { logLevel: 'silent' },
    })
    const night = await openNight(server)
    const patron = await newGuest(server)
    const health = async () => (await fetch(`${server.url}/health`)).status
    const unavailable = {
      status: 503,
      message: expect.stringContaining('cannot reach its database'),
    }

    link.cut()
    await expect(night.request(patron)).rejects.toMatchObject(unavailable)
    await expect(newGuest(server)).rejects.toMatchObject(unavailable)
    expect(await health()).toBe(503)

    link.pointAt(url)
    await eventually(health).toBe(200)
    await night.request(patron)
    expect(await fetchSessionRequests(night.host.http, night.session.id)).toHaveLength(1)
  })
})
