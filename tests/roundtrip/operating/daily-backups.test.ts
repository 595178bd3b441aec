import { mkdirSync, readdirSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '@domain/time'
import { Upkeep } from '../../../src/server/cli/upkeep'
import { sqliteFileIn } from '../../../src/server/db/folders'
import { openStore } from '../../../src/server/db/location'
import { BUILT, runCommand } from '../../support/command-line'
import { zeroTable } from '../../support/damage'
import { scratchFolder, serve } from '../../support/installation'
import { eventually } from '../../support/open-connection'
import { clientFor, newGuest } from '../../support/scene'
import { startServer } from '../../support/server'

/** Its first round is on 2027-01-08. */
async function startWithUpkeep() {
  const location = { dataDir: scratchFolder(), backupDir: scratchFolder() }
  const store = await openStore(location)
  const server = await startServer({ store, settings: { logLevel: 'silent' } })
  const upkeep = new Upkeep(server.api, server.context, location, BUILT[1])
  async function roundAfter(time) {
    server.setTime(server.context.now() + time)
    await upkeep.doRound()
    return readdirSync(location.backupDir).sort()
  }
  await roundAfter(0)
  return { ...location, server, store, roundAfter }
}

test('a server backs itself up, and a lost database is restored from that', async () => {
  const dataDir = scratchFolder()
  const hurry = join(scratchFolder(), 'hurry.cjs')
  writeFileSync(
    hurry,
    `const timers = require('node:timers/promises'), { setTimeout } = timers
     timers.setTimeout = (delay, ...rest) => setTimeout(delay === ${MINUTE} ? 0 : delay, ...rest)
     require('node:module').syncBuiltinESMExports()`,
  )
  const first = await serve(['--data-dir', dataDir])
  const guest = await newGuest(first)
  await first.stop()
  const program = [BUILT[0], '--require', hurry, BUILT[1]]
  const second = await serve(['--data-dir', dataDir], { program })
  const backups = join(dataDir, 'backups')
  await eventually(() => readdirSync(backups)).toEqual([expect.stringMatching(/-daily\.sqlite$/)])
  expect(await second.stop()).toMatchObject({ code: 0, stderr: '' })

  const backup = join(backups, readdirSync(backups)[0])
  expect(statSync(backup).mode & 0o777).toBe(0o600)
  rmSync(sqliteFileIn(dataDir))
  expect((await runCommand(['serve', '--data-dir', dataDir])).stderr).toContain(backup)
  await runCommand(['restore', backup, '--data-dir', dataDir])
  const third = await serve(['--data-dir', dataDir])
  expect(await clientFor(third, guest.token).get('/me')).toEqual(guest.user)
})

test("there is one a day, each is kept for 7 days, and the operator's own files stay", async () => {
  const { backupDir, roundAfter } = await startWithUpkeep()
  for (const name of ['2020-01-01-mine.sqlite', '2027-01-08-before-007-duets.sqlite']) {
    writeFileSync(join(backupDir, name), '')
  }
  expect(await roundAfter(2 * HOUR)).toHaveLength(3)
  expect(await roundAfter(7 * DAY)).toHaveLength(4)
  expect(await roundAfter(DAY)).toEqual([
    '2020-01-01-mine.sqlite',
    '2027-01-15-daily.sqlite',
    '2027-01-16-daily.sqlite',
  ])
})

test('none is deleted just after the clock jumps, or until a newer one is sound', async () => {
  const { backupDir, server, roundAfter } = await startWithUpkeep()
  server.jumpClock(10 * DAY)
  expect(await roundAfter(0)).toEqual(['2027-01-08-daily.sqlite', '2027-01-18-daily.sqlite'])

  const newer = join(backupDir, '2027-01-18-daily.sqlite')
  truncateSync(newer, statSync(newer).size - 1)
  expect(await roundAfter(2 * HOUR)).toEqual(['2027-01-18-daily.sqlite'])
  expect(await runCommand(['check', newer])).toMatchObject({ code: 0 })

  mkdirSync(join(backupDir, '2027-01-28-daily.sqlite'))
  expect(await roundAfter(10 * DAY)).toContain('2027-01-18-daily.sqlite')
})

test('damage that no call meets fails /health, and costs no backup', async () => {
  const { dataDir, server, store, roundAfter } = await startWithUpkeep()
  zeroTable(sqliteFileIn(dataDir), 'favourites')
  await store.check()

  expect(await roundAfter(10 * DAY)).toEqual(['2027-01-08-daily.sqlite'])
  expect((await fetch(`${server.url}/health`)).status).toBe(503)
})
