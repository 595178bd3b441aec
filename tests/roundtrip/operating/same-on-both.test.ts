// SQLite and PostgreSQL are given the same queries, and must give the same answers.
import { randomUUID } from 'node:crypto'
import Sqlite from 'better-sqlite3'
import { Kysely, SqliteDialect } from 'kysely'
import { expect, test } from 'vitest'
import { openStore } from '../../../src/server/db/location'
import { sqliteDialect } from '../../../src/server/db/sqlite-dialect'
import { playFullNight, readViews, viewsOf } from '../../support/full-night'
import { newLocation, scratchFolder } from '../../support/installation'
import { POSTGRES_URL } from '../../support/postgres'
import { newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

test('a singer with three requests is one singer', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const [keen, other] = [await newGuest(server), await newGuest(server)]
  for (const song of [0, 1, 2]) await night.request(keen, song)
  await night.request(other)

  const send = fields =>
    night.host.http.post(`/sessions/${night.session.id}/messages`, {
      id: randomUUID(),
      text: 'Back in five',
      ...fields,
    })
  expect(await send({ patronId: keen.user.id })).toMatchObject({ recipients: 1 })
  expect(await send()).toMatchObject({ recipients: 2 })
})

test("every query of a night gives on SQLite what it would without our compiler's changes", async () => {
  const database = new Sqlite(':memory:')
  const ours = sqliteDialect(database).createQueryCompiler()
  const plain = new Kysely({ dialect: new SqliteDialect({ database }) }).getExecutor()
  const queries = []
  const recorder = {
    transformQuery: ({ node }) => queries.push(node) && node,
    transformResult: ({ result }) => result,
  }

  const store = await openStore({ dataDir: scratchFolder() })
  const transact = store.transact.bind(store)
  store.db = store.db.withPlugin(recorder)
  store.transact = work => transact((db, notices) => work(db.withPlugin(recorder), notices))
  const server = await startServer({ store })
  const night = await playFullNight(server)
  await readViews(server, viewsOf(night))
  await night.patron.http.delete('/me')
  await night.host.http.delete('/me')

  expect(queries.length).toBeGreaterThan(100)
  for (const query of queries) {
    const unlocked = plain.compileQuery(query).sql.replace(/for (no key )?update|for share/g, '')
    expect(ours.compileQuery(query).sql.replace(/(limit \S+) \+ 0/g, '$1')).toBe(unlocked)
  }
})

test('a long list finds its rows, with one statement for every length', async () => {
  const store = await openStore({ dataDir: scratchFolder() })
  const { db } = (await startServer({ store })).context
  const servers = Array.from({ length: 100 }, (_, seenAt) => ({ id: `"é\\${seenAt}'`, seenAt }))
  await store.transact(writer => writer.insertInto('servers').values(servers).execute())

  const statements = new Set()
  for (let length = 20; length < 100; length += 7) {
    const some = servers.slice(0, length)
    for (const column of ['id', 'seenAt']) {
      const list = some.map(row => row[column])
      const all = db.selectFrom('servers').selectAll().orderBy('seenAt')
      expect(await all.where(column, 'in', list).execute()).toEqual(some)
      expect(await all.where(column, 'not in', list).execute()).toEqual(servers.slice(length))
      statements.add(all.where(column, 'in', list).compile().sql)
    }
  }
  expect(statements.size).toBe(2)
})

test.runIf(POSTGRES_URL)('the same night reads the same from both databases', async () => {
  async function playOn(location) {
    const server = await startServer({ store: await openStore(location) })
    const night = await playFullNight(server)
    const reach = { token: night.host.token, path: `/sessions/${night.session.id}/reach` }
    const replies = await readViews(server, [...viewsOf(night), reach])
    const random = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|(?<="(id|songId|\w+Key)":")[^"]+/g
    const instant = /\d{4}-\d\d-\d\dT[\d:.]+Z/g
    return JSON.parse(JSON.stringify(replies).replace(random, 'id').replace(instant, 'instant'))
  }
  expect(await playOn({ dataDir: scratchFolder() })).toEqual(await playOn(await newLocation()))
})
