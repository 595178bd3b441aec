import { describe, expect, test } from 'vitest'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { fetchMyRequests } from '@app/requests/api'
import { openPostgresStore } from '../../../src/server/db/postgres-store'
import { serve } from '../../support/installation'
import { eventually, openConnection } from '../../support/open-connection'
import { createDatabase, POSTGRES_URL, queryPostgres } from '../../support/postgres'
import { startRelay } from '../../support/relay'
import { clientFor, newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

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

  test.each(['close', 'delete the host'])(
    'a room that is busy on both, as they %s, stays sound',
    async ending => {
      const { one, other, night } = await startPair()
      const { host, session } = night
      const sessionId = session.id
      const { http: elsewhere } = through(other, host)
      const patrons = await Promise.all(Array.from({ length: 12 }, () => newGuest(other)))
      const queued = await Promise.all(patrons.map(patron => night.queueUp(patron)))

      const stir = offset =>
        patrons
          .slice(offset, offset + 6)
          .flatMap(({ http, user }, index) => [
            night.queueUp(patrons[offset + index], 1),
            [
              () => http.delete('/me'),
              () => host.http.put(`/blocks/${user.id}`),
              () => http.patch(`/requests/${queued[offset + index].id}`, { status: 'cancelled' }),
            ][index % 3](),
            (index % 2 ? elsewhere : host.http).post(
              index < 3 ? '/queue/fair-order' : '/queue/notify-next',
              { sessionId },
            ),
          ])
      const faultsIn = async calls =>
        (await Promise.allSettled(calls)).flatMap(({ reason }) =>
          !reason || reason.status < 500 ? [] : reason,
        )
      const positions = async () =>
        (await fetchSessionRequests(host.http, sessionId)).flatMap(({ position }) => position ?? [])

      expect(await faultsIn(stir(0))).toEqual([])
      const taken = await positions()
      expect(new Set(taken)).toEqual(new Set(taken.map((_, index) => index + 1)))

      const stirring = stir(6)
      const end =
        ending === 'close'
          ? elsewhere.post(`/sessions/${sessionId}/close`)
          : elsewhere.delete('/me')
      expect(await faultsIn([...stirring, end])).toEqual([])
      await end
      const left = await Promise.all(
        [7, 8, 10, 11].map(index => fetchMyRequests(through(one, patrons[index]).http)),
      )
      expect(left.flat().filter(({ status }) => ['pending', 'accepted'].includes(status))).toEqual(
        [],
      )
    },
  )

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

    link.goDown()
    await expect(night.request(patron)).rejects.toMatchObject(unavailable)
    await expect(newGuest(server)).rejects.toMatchObject(unavailable)
    expect(await health()).toBe(503)

    link.pointAt(url)
    await eventually(health).toBe(200)
    await night.request(patron)
    expect(await fetchSessionRequests(night.host.http, night.session.id)).toHaveLength(1)
  })
})
