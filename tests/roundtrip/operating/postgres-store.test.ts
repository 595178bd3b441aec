import { sql } from 'kysely'
import { describe, expect, onTestFinished, test } from 'vitest'
import { DatabaseUnreachable } from '../../../src/server/db/faults'
import { openPostgresStore } from '../../../src/server/db/postgres-store'
import { eventually } from '../../support/open-connection'
import { createDatabase, POSTGRES_URL } from '../../support/postgres'
import { startRelay } from '../../support/relay'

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
    link.goDown()
  })

  test('a LISTEN connection that goes silent is noticed and replaced', async () => {
    const url = await createDatabase()
    const link = await startRelay(url)
    const [distant, near] = [await openListening(link.url), await openListening(url)]
    link.silence()
    await eventually(() => distant.heard).toEqual(['gap'])
    await tell(near.store, 'after')
    await eventually(() => distant.heard).toEqual(['gap', 'after'])
    link.goDown()
  })
})
