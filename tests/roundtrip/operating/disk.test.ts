import { spawnSync } from 'node:child_process'
import { sql } from 'kysely'
import { expect, onTestFinished, test, vi } from 'vitest'
import { openStore } from '../../../src/server/db/location'
import { BUILT } from '../../support/command-line'
import { importHymns } from '../../support/hymns'
import { scratchFolder, serve } from '../../support/installation'
import { clientFor, newGuest, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

const countSongs = async host => (await host.http.get('/songbook/songs')).total

test('a full disk is a clear 503, stores nothing, and passes when there is room', async () => {
  const store = await openStore({ dataDir: scratchFolder() })
  const server = await startServer({ store, settings: { logLevel: 'silent' } })
  const host = await newHost(server)
  // SQLite reports this limit exactly as it does a full disk.
  const limitPages = pages =>
    store.transact(db => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db))

  await limitPages(1)
  await expect(importHymns(host, 5000)).rejects.toMatchObject({ status: 503, code: 'disk_full' })
  expect(await countSongs(host)).toBe(0)

  await limitPages(1_000_000)
  await importHymns(host, 5000)
  expect(await countSongs(host)).toBe(5000)
})

test('when the system refuses a write, no call is falsely confirmed', async () => {
  const flags = ['--data-dir', scratchFolder()]
  const program = ['bash', '-c', 'ulimit -f 1000 && exec "$@"', 'bash', ...BUILT]
  const cramped = await serve(flags, { program })

  const outcomes = []
  for (let wave = 0; wave < 100 && !outcomes.some(({ reason }) => reason); wave++) {
    outcomes.push(...(await Promise.allSettled([1, 2, 3, 4].map(() => newGuest(cramped)))))
  }
  const confirmed = outcomes.flatMap(({ value }) => value ?? [])
  expect(outcomes.find(({ reason }) => reason).reason).toMatchObject({
    status: 503,
    code: 'storage_failed',
  })
  await expect(confirmed[0].http.get('/me')).resolves.toBeDefined()

  await cramped.stop('SIGKILL')
  const roomy = await serve(flags)
  for (const { token, user } of confirmed)
    expect(await clientFor(roomy, token).get('/me')).toEqual(user)
})

test('within half a minute a deleted account is in none of the files', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] })
  onTestFinished(() => vi.useRealTimers())
  const dataDir = scratchFolder()
  const server = await startServer({ store: await openStore({ dataDir }) })
  const host = await newHost(server, 'Forgettable')
  // Another process reads them, since closing a file here would drop SQLite's locks on it.
  const isOnDisk = () =>
    spawnSync('grep', ['-rqE', `Forgettable|${host.user.email}`, dataDir]).status === 0

  expect(isOnDisk()).toBe(true)
  await host.http.delete('/me')
  vi.advanceTimersByTime(30_000)
  expect(isOnDisk()).toBe(false)
})
