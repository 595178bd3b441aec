import { readdirSync, statSync } from 'node:fs'
import { dirname, join } from 'node:path'
import Sqlite from 'better-sqlite3'
import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'
import { describeTables } from '../../../src/server/db/copy-rows'
import { openStore, withStore } from '../../../src/server/db/location'
import { runCommand } from '../../support/command-line'
import { playFullNight, readViews, viewsOf } from '../../support/full-night'
import { flagsFor, newLocation, scratchFolder, serve } from '../../support/installation'
import { createDatabase, POSTGRES_URL } from '../../support/postgres'
import { clientFor, newGuest, newHost, PASSWORD } from '../../support/scene'
import { importHymns } from '../../support/hymns'
import { startServer } from '../../support/server'

const run = (args, location) => runCommand([...args, ...flagsFor(location)])
const succeeded = { code: 0, stderr: '' }
const failedWith = message => ({ code: 1, stderr: expect.stringMatching(message) })
const startOn = async location => startServer({ store: await openStore(location) })
const newFileName = () => join(scratchFolder(), 'backup.sqlite')

test('a backup taken while serving restores the whole night', async () => {
  const [original, restored, file] = [await newLocation(), await newLocation(), newFileName()]
  const server = await startOn(original)
  const night = await playFullNight(server)
  const importer = await newHost(server)
  await importHymns(importer, 9000)

  let outcome
  const backingUp = run(['backup', file], original).then(result => (outcome = result))
  for (let guests = 0; !outcome && guests < 1000; guests++) await newGuest(server)
  expect(await backingUp).toMatchObject(succeeded)
  expect(statSync(file).mode & 0o777).toBe(0o600)

  expect(await run(['restore', file], restored)).toMatchObject(succeeded)
  expect(readdirSync(dirname(file))).toEqual(['backup.sqlite'])
  const revived = await startOn(restored)
  const views = [...viewsOf(night), { token: importer.token, path: '/songbook/export' }]
  expect(await readViews(revived, views)).toEqual(await readViews(server, views))
  const { email } = night.host.user
  await expect(
    clientFor(revived).post('/auth/login', { email, password: PASSWORD }),
  ).resolves.toBeDefined()
})

test('neither command overwrites anything', async () => {
  const [location, file] = [await newLocation(), newFileName()]
  const server = await startOn(location)
  await run(['backup', file], location)
  const guest = await newGuest(server)

  expect(await run(['backup', file], location)).toMatchObject(failedWith('already exists'))
  expect(await run(['restore', file], location)).toMatchObject(failedWith('already has accounts'))
  expect(await guest.http.get('/me')).toEqual(guest.user)
})

test('a wrong folder or file is named, and makes no empty backup', async () => {
  const file = newFileName()
  expect(await run(['backup', file], { dataDir: scratchFolder() })).toMatchObject(
    failedWith('no database at'),
  )
  expect(readdirSync(dirname(file))).toEqual([])

  new Sqlite(file).exec('create table recipes (name)').close()
  expect(await run(['restore', file], await newLocation())).toMatchObject(
    failedWith('does not hold'),
  )
})

test('data from a newer version is refused', async () => {
  const location = await newLocation()
  await withStore(location, store =>
    store.transact(db =>
      sql`insert into kysely_migration values ('999-duets', '2099-01-01')`.execute(db),
    ),
  )
  expect(await run(['serve', '--port', '0'], location)).toMatchObject(failedWith('newer version'))
})

describe.runIf(POSTGRES_URL)('move-to-postgres', () => {
  test('copies every row of every table, once the server has stopped', async () => {
    const sqlite = { dataDir: scratchFolder() }
    const postgres = { ...sqlite, databaseUrl: await createDatabase() }
    const before = await serve(flagsFor(sqlite))
    const night = await playFullNight(before)
    await importHymns(await newHost(before), 9000)
    const shown = await readViews(before, viewsOf(night))

    expect(await run(['move-to-postgres'], postgres)).toMatchObject(failedWith('Stop it'))
    await before.stop('SIGKILL')
    expect(await run(['move-to-postgres'], postgres)).toMatchObject(succeeded)

    const tables = await withStore(sqlite, ({ db }) => describeTables(db))
    const everyRow = ({ db }) =>
      Promise.all(
        tables.map(async ({ name }) =>
          (await db.selectFrom(name).selectAll().execute()).map(row => JSON.stringify(row)).sort(),
        ),
      )
    expect(await withStore(postgres, everyRow)).toEqual(await withStore(sqlite, everyRow))
    expect(await readViews(await serve(flagsFor(postgres)), viewsOf(night))).toEqual(shown)
  })
})
