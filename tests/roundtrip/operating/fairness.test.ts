import pg from 'pg'
import { describe, expect, onTestFinished, test } from 'vitest'
import { notifyNext } from '@app/queue/api'
import { openStore } from '../../../src/server/db/location'
import { openPostgresStore } from '../../../src/server/db/postgres-store'
import { WRITES_AT_ONCE } from '../../../src/server/http/writes-at-once'
import { newLocation, serve } from '../../support/installation'
import { eventually } from '../../support/open-connection'
import { createDatabase, POSTGRES_URL, queryPostgres } from '../../support/postgres'
import { newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const patch = (server, { token }, path, change) =>
  fetch(server.url + path, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify(change),
  }).then(async reply => (await reply.arrayBuffer()) && reply.status)

async function callSinger(server, night) {
  await night.queueUp(await newGuest(server))
  return notifyNext(night.host.http, { sessionId: night.session.id })
}

test("one account's flood of writes reaches the database two at a time, and all are done", async () => {
  const store = await openStore(await newLocation())
  const server = await startServer({ store })
  const night = await openNight(server)
  const { id } = await night.queueUp(await newGuest(server))
  await night.queueUp(await newGuest(server))

  const transact = store.transact.bind(store)
  let [running, most] = [0, 0]
  store.transact = work => {
    most = Math.max(most, ++running)
    return transact(work).finally(() => running--)
  }
  const moves = Array.from({ length: 150 }, (_, move) =>
    patch(server, night.host, `/requests/${id}`, { position: 1 + (move % 2) }),
  )
  expect(new Set(await Promise.all(moves))).toEqual(new Set([200]))
  expect(most).toBeLessThanOrEqual(WRITES_AT_ONCE)
})

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  async function holdVenue(url, venue) {
    const holder = new pg.Client(url).on('error', () => {})
    await holder.connect()
    onTestFinished(() => holder.end())
    await holder.query('begin')
    await holder.query('select 1 from venues where id = $1 for update', [venue.id])
    return () => holder.query('rollback')
  }

  test('a room that waits for its night leaves the connections to other nights', async () => {
    const url = await createDatabase()
    const server = await startServer({ store: await openPostgresStore(url) })
    const [stuck, other] = [await openNight(server), await openNight(server)]
    const room = await Promise.all(Array.from({ length: 40 }, () => newGuest(server)))
    const requests = await Promise.all(room.map(patron => stuck.request(patron)))

    const release = await holdVenue(url, stuck.venue)
    const callsBefore = server.calls.length
    const edits = requests.map(({ id }, index) =>
      patch(server, room[index], `/requests/${id}`, { keyChange: 1 }),
    )
    await eventually(() => server.calls.length).toBe(callsBefore + room.length)
    expect(await callSinger(server, other)).toMatchObject({ status: 'upnext' })

    await release()
    expect(new Set(await Promise.all(edits))).toEqual(new Set([200]))
  })

  test('a server that is frozen in mid-write loses its lock, and the night goes on', async () => {
    const url = await createDatabase()
    const [frozen, running] = await Promise.all([0, 1].map(() => serve(['--database-url', url])))
    const [night, other] = [await openNight(running), await openNight(running)]
    const room = await Promise.all(Array.from({ length: 12 }, () => newGuest(running)))
    const requests = await Promise.all(room.map(patron => night.request(patron)))

    // Each write stays in mid-command for long enough to be frozen there.
    await queryPostgres(
      url,
      `create function dawdle() returns trigger language plpgsql as
         'begin perform pg_sleep(2); return new; end';
       create trigger dawdle before update on requests for each row
         when (new."keyChange" = 6) execute function dawdle()`,
    )
    for (const [index, { id }] of requests.entries()) {
      patch(frozen, room[index], `/requests/${id}`, { keyChange: 6 }).catch(() => {})
    }
    await eventually(() =>
      queryPostgres(
        url,
        `select 1 from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'`,
      ),
    ).toHaveLength(1)
    frozen.child.kill('SIGSTOP')

    const accepting = patch(running, night.host, `/requests/${requests[0].id}`, {
      status: 'accepted',
    })
    expect(await callSinger(running, other)).toMatchObject({ status: 'upnext' })
    expect(await accepting).toBe(200)
  })
})
