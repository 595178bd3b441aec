import {
  copyFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { sql } from 'kysely'
import { describe, expect, onTestFinished, test } from 'vitest'
import { lockFolder, sqliteFileIn } from '../../../src/server/db/folders'
import { openStore } from '../../../src/server/db/location'
import { BUILT, runCommand } from '../../support/command-line'
import { firstRow, PAGE, zeroTable } from '../../support/damage'
import { flagsFor, newLocation, scratchFolder, serve } from '../../support/installation'
import { createDatabase, POSTGRES_URL, queryPostgres } from '../../support/postgres'
import { clientFor, newGuest, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

const RELEASED = fileURLToPath(new URL('../../fixtures/formats/format-1.sqlite', import.meta.url))

const failedWith = (code, message) => ({ code, stderr: expect.stringMatching(message) })
const health = async server => (await fetch(`${server.url}/health`)).status

function releasedFolder() {
  const dataDir = scratchFolder()
  copyFileSync(RELEASED, sqliteFileIn(dataDir))
  return dataDir
}

const shorten = bytes => file => truncateSync(file, statSync(file).size - bytes)

describe.each([
  ['one byte short', shorten(1)],
  ['4,095 bytes short', shorten(PAGE - 1)],
  ['a page short', shorten(PAGE)],
  ['empty', file => truncateSync(file, 0)],
  ['zeroed in part', file => zeroTable(file, 'requests')],
])('a file that is %s', (_, spoil) => {
  test('is not served, backed up or restored, and is left as it is', async () => {
    const [dataDir, elsewhere] = [releasedFolder(), scratchFolder()]
    const file = sqliteFileIn(dataDir)
    spoil(file)
    const spoiled = readFileSync(file)

    for (const args of [
      ['serve', '--port', '0', '--data-dir', dataDir],
      ['backup', join(elsewhere, 'backup.sqlite'), '--data-dir', dataDir],
      ['restore', file, '--data-dir', join(elsewhere, 'restored')],
    ]) {
      expect(await runCommand(args), args[0]).toMatchObject(failedWith(1, 'sqlite is damaged'))
    }
    expect(await runCommand(['check', file])).toMatchObject(failedWith(3, 'is damaged'))
    expect(readdirSync(elsewhere)).toEqual([])
    expect(readFileSync(file).equals(spoiled)).toBe(true)
  })
})

describe('/health fails', () => {
  async function startOnDisk() {
    const dataDir = releasedFolder()
    await (await openStore({ dataDir })).close()
    const store = await openStore({ dataDir })
    const server = await startServer({ store, settings: { logLevel: 'silent' } })
    expect(await health(server)).toBe(200)
    return { server, file: sqliteFileIn(dataDir) }
  }

  test('once a call has met damage', async () => {
    const { server, file } = await startOnDisk()
    zeroTable(file, 'subscriptions')
    await expect(newHost(server)).rejects.toMatchObject({
      status: 503,
      message: expect.stringContaining('damaged'),
    })
    expect(await health(server)).toBe(503)
  })

  test('when the file is removed from under the server', async () => {
    const { server, file } = await startOnDisk()
    rmSync(file)
    expect(await health(server)).toBe(503)
  })
})

describe('an upgrade', () => {
  const migrationsIn = file =>
    firstRow(file, 'select count(*) as count from kysely_migration').count

  test('changes nothing under a running server, and is preceded by a backup', async () => {
    const dataDir = releasedFolder()
    const file = sqliteFileIn(dataDir)
    const olderServer = lockFolder(dataDir)
    for (const args of [
      ['serve', '--port', '0'],
      ['reset-code', 'someone@example.com'],
    ]) {
      expect(await runCommand([...args, '--data-dir', dataDir])).toMatchObject(
        failedWith(1, 'Stop it first'),
      )
    }
    expect(migrationsIn(file)).toBe(migrationsIn(RELEASED))

    olderServer.release()
    await serve(['--data-dir', dataDir])
    expect(migrationsIn(file)).toBeGreaterThan(migrationsIn(RELEASED))
    const [backup] = readdirSync(join(dataDir, 'backups'))
    expect(backup).toMatch(/^\d{4}-\d\d-\d\d-before-0\d\d-/)
    expect(migrationsIn(join(dataDir, 'backups', backup))).toBe(migrationsIn(RELEASED))
  })

  test('waits until its backup can be written', async () => {
    const dataDir = releasedFolder()
    writeFileSync(join(dataDir, 'backups'), '')
    expect(await runCommand(['serve', '--port', '0', '--data-dir', dataDir])).toMatchObject(
      failedWith(1, 'backups cannot be written'),
    )
    expect(migrationsIn(sqliteFileIn(dataDir))).toBe(migrationsIn(RELEASED))
  })

  test.runIf(POSTGRES_URL)('changes no PostgreSQL database that is being served', async () => {
    const databaseUrl = await createDatabase()
    const older = await openStore({ databaseUrl })
    onTestFinished(() => older.close())
    await older.transact(db =>
      sql`delete from kysely_migration
        where name = (select max(name) from kysely_migration)`.execute(db),
    )
    await expect(openStore({ databaseUrl })).rejects.toThrow('An older version is serving')
  })
})

test('a backup takes the latest writes from a folder in which nothing can be made', async () => {
  const [dataDir, restored] = [scratchFolder(), scratchFolder()]
  const server = await serve(['--data-dir', dataDir])
  const guest = await newGuest(server)
  await server.stop('SIGKILL')
  // As on a full or read-only disk, SQLite cannot make the index of its log.
  const index = `${sqliteFileIn(dataDir)}-shm`
  rmSync(index)
  mkdirSync(index)

  const file = join(scratchFolder(), 'backup.sqlite')
  expect(await runCommand(['backup', file, '--data-dir', dataDir])).toMatchObject({ code: 0 })
  await runCommand(['restore', file, '--data-dir', restored])
  const revived = await serve(['--data-dir', restored])
  expect(await clientFor(revived, guest.token).get('/me')).toEqual(guest.user)
})

test('a disk that refuses a start or a backup is named, and keeps no half-made file', async () => {
  const program = ['bash', '-c', 'ulimit -f 16 && exec "$@"', 'bash', ...BUILT]
  const folder = scratchFolder()
  for (const args of [
    ['serve', '--port', '0', '--data-dir', folder],
    ['backup', join(folder, 'backup.sqlite'), '--data-dir', releasedFolder()],
  ]) {
    expect(await runCommand(args, { program })).toMatchObject(
      failedWith(1, `${folder} cannot be written.*disk has room`),
    )
  }
  expect(readdirSync(folder)).toEqual(['server.lock'])
})

test.each([
  ['reset-code', 'someone@example.com'],
  ['remove-account', 'someone@example.com', '--yes'],
  ['accounts'],
])('%s with a mistyped place creates nothing there', async (...args) => {
  const location = await newLocation()
  const dataDir = join(location.dataDir, 'mistyped')
  expect(await runCommand([...args, ...flagsFor({ ...location, dataDir })])).toMatchObject(
    failedWith(1, /no database at|does not hold/),
  )
  expect(existsSync(dataDir)).toBe(false)
  if (location.databaseUrl) {
    const tables = `select 1 from pg_tables where schemaname = 'public'`
    expect(await queryPostgres(location.databaseUrl, tables)).toEqual([])
  }
})
