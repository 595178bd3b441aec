import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { KB, MB } from '@domain/sizes'
import { openSqliteStore } from '../../../src/server/db/sqlite-store'

async function openStore() {
  const folder = mkdtempSync(join(tmpdir(), 'karaoke-log-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const file = join(folder, 'data.sqlite')
  const store = await openSqliteStore(file)
  await store.transact(db => sql`create table "filler" ("bytes" blob)`.execute(db))
  const write = bytes =>
    store.transact(db => sql`insert into "filler" values (randomblob(${bytes}))`.execute(db))
  return { store, write, file, log: `${file}-wal` }
}

test('a large commit reaches the main file with no write after it', async () => {
  const { store, write, file } = await openStore()
  await write(2 * MB)
  await expect.poll(() => statSync(file).size, { timeout: 30_000 }).toBeGreaterThan(2 * MB)
  await store.close()
})

test('small commits keep the log short', async () => {
  const { store, write, log } = await openStore()
  for (let count = 0; count < 40; count++) await write(300 * KB)
  expect(statSync(log).size).toBeLessThan(6 * MB)
  await store.close()
})

test('closing straight after a large commit leaves one whole file', async () => {
  const { store, write, file, log } = await openStore()
  await write(2 * MB)
  await store.close()
  expect(existsSync(log)).toBe(false)
  expect(statSync(file).size).toBeGreaterThan(2 * MB)
})
