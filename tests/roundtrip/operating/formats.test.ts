// Each released format has a small database, made by `npm run make:format`.
import { copyFileSync, readdirSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { sql } from 'kysely'
import { describe, expect, test } from 'vitest'
import { restore } from '../../../src/server/db/backup'
import { sqliteFileIn } from '../../../src/server/db/folders'
import { openStore, withStore } from '../../../src/server/db/location'
import { readViews } from '../../support/full-night'
import { newLocation, scratchFolder } from '../../support/installation'
import { clientFor, PASSWORD } from '../../support/scene'
import { startServer } from '../../support/server'

const FOLDER = fileURLToPath(new URL('../../fixtures/formats/', import.meta.url))
const FORMATS = readdirSync(FOLDER).flatMap(name => /^(.+)\.sqlite$/.exec(name)?.[1] ?? [])

describe.each(FORMATS)('a database of %s', format => {
  const file = `${FOLDER}${format}.sqlite`
  const { madeAt, hostEmail, views, replies } = JSON.parse(readFileSync(`${FOLDER}${format}.json`))

  async function expectWhole(store) {
    const server = await startServer({ store, time: madeAt })
    // A later version may add fields.
    expect(await readViews(server, views)).toMatchObject(replies)
    const signIn = await clientFor(server).post('/auth/login', {
      email: hostEmail,
      password: PASSWORD,
    })
    const song = { artist: 'Traditional', title: 'Greensleeves' }
    expect(await clientFor(server, signIn.token).post('/songbook/songs', song)).toMatchObject(song)
  }

  test('opens whole', async () => {
    const dataDir = scratchFolder()
    copyFileSync(file, sqliteFileIn(dataDir))
    const store = await openStore({ dataDir })
    await expectWhole(store)
    expect((await sql`pragma integrity_check`.execute(store.db)).rows).toEqual([
      { integrity_check: 'ok' },
    ])
    expect((await sql`pragma foreign_key_check`.execute(store.db)).rows).toEqual([])
  })

  test('is restored whole', async () => {
    const location = await newLocation()
    await restore(file, location)
    await expectWhole(await openStore(location))
  })

  // It fails when a released migration has been edited, which old databases would never run.
  test('migrates to the same tables and indexes as a new one', async () => {
    const schemaIn = dataDir =>
      withStore({ dataDir }, ({ db }) =>
        sql`select sql from sqlite_master order by name`.execute(db),
      )
    const dataDir = scratchFolder()
    copyFileSync(file, sqliteFileIn(dataDir))
    expect(await schemaIn(dataDir)).toEqual(await schemaIn(scratchFolder()))
  })
})

test('what was sung before songs were counted is counted', async () => {
  const location = await newLocation()
  await restore(`${FOLDER}format-1.sqlite`, location)
  const { madeAt, views } = JSON.parse(readFileSync(`${FOLDER}format-1.json`))
  const server = await startServer({ store: await openStore(location), time: madeAt })
  expect(await clientFor(server, views[0].token).get('/songbook/songs/highlights')).toMatchObject({
    sung: [1],
    timesSung: [1],
  })
})
