import { expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '@domain/time'
import { sweepAccounts } from '../../../src/server/wiring'
import { describeTables } from '../../../src/server/db/copy-rows'
import { openStore } from '../../../src/server/db/location'
import { playFullNight } from '../../support/full-night'
import { scratchFolder } from '../../support/installation'
import { clientFor, newGuest } from '../../support/scene'
import { FRIDAY_EVENING, startServer } from '../../support/server'

const sweep = server => server.context.command(sweepAccounts)
const letPass = (server, time) => server.setTime(server.context.now() + time)

async function countRows(db) {
  const counts = {}
  for (const { name } of await describeTables(db)) {
    counts[name] = (await db.selectFrom(name).selectAll().execute()).length
  }
  return counts
}

test('a start with the clock 100 days ahead deletes nothing, and signs nobody out', async () => {
  const dataDir = scratchFolder()
  const before = await startServer({ store: await openStore({ dataDir }) })
  const { guest } = await playFullNight(before)
  const counts = await countRows(before.context.db)

  const time = new Date(Date.parse(FRIDAY_EVENING) + 100 * DAY).toISOString()
  const ahead = await startServer({ store: await openStore({ dataDir }), time })
  letPass(ahead, 55 * MINUTE)
  await sweep(ahead)
  for (const [table, count] of Object.entries(await countRows(ahead.context.db))) {
    expect(count, table).toBeGreaterThanOrEqual(counts[table])
  }
  // A 401 would make the app drop the token, which is all that a guest has.
  expect(await clientFor(ahead, guest.token).get('/me')).toMatchObject({ id: guest.user.id })
})

test('after each jump of the clock, sweeping waits for an hour', async () => {
  const server = await startServer()
  await newGuest(server)
  const usersAfterSweep = async () => {
    await sweep(server)
    return (await server.context.db.selectFrom('users').select('id').execute()).length
  }
  letPass(server, 2 * HOUR)
  expect(await usersAfterSweep()).toBe(1)

  server.jumpClock(100 * DAY)
  expect(await usersAfterSweep()).toBe(1)
  letPass(server, 55 * MINUTE)
  server.jumpClock(-DAY)
  expect(await usersAfterSweep()).toBe(1)
  letPass(server, 55 * MINUTE)
  expect(await usersAfterSweep()).toBe(1)
  letPass(server, 5 * MINUTE)
  expect(await usersAfterSweep()).toBe(0)
})
