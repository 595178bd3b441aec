import { setTimeout as sleep } from 'node:timers/promises'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { fetchSessionRequests, reorderQueue } from '@app/queue/api'
import { importHymns } from '../../support/hymns'
import { newDataFlags, serve } from '../../support/installation'
import { eventually, openConnection } from '../../support/open-connection'
import { startRelay } from '../../support/relay'
import { newGuest, openNight } from '../../support/scene'

/** `npm run test:kill` makes it 100. */
const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3)
const IMPORT_ROWS = 1500
const QUEUE_LENGTH = 7
const PATRONS_AT_ONCE = 6
const MAX_STEPS = 2000

/** Repeats a step until the server stops answering. Any other failure fails the test. */
async function untilItDies(step) {
  try {
    for (let count = 0; count < MAX_STEPS; count++) await step(count)
  } catch (error) {
    if (error.code !== 'offline') throw error
  }
}

const queueOf = async ({ host, session }) =>
  (await fetchSessionRequests(host.http, session.id))
    .filter(request => request.status === 'accepted')
    .sort((one, other) => one.position - other.position)

/** Each load gives `confirmed`, `running`, and `verify` for after a restart. */
async function requestLoad(server) {
  const night = await openNight(server)
  const statuses = new Map()
  const patron = () =>
    untilItDies(async () => {
      const request = await night.request(await newGuest(server), 0, { keyChange: 2 })
      statuses.set(request.id, expect.stringMatching(/pending|accepted/))
      statuses.set(request.id, (await night.accept(request)).status)
    })
  return {
    confirmed: () => statuses.size,
    running: Promise.all(Array.from({ length: PATRONS_AT_ONCE }, patron)),
    async verify() {
      const stored = await fetchSessionRequests(night.host.http, night.session.id)
      expect(Object.fromEntries(stored.map(({ id, status }) => [id, status]))).toMatchObject(
        Object.fromEntries(statuses),
      )
      const queue = await queueOf(night)
      expect(queue.map(({ position }) => position)).toEqual(queue.map((_, index) => index + 1))
    },
  }
}

async function reorderLoad(server) {
  const night = await openNight(server)
  const ids = []
  while (ids.length < QUEUE_LENGTH) ids.push((await night.queueUp(await newGuest(server))).id)
  const orderAfter = moves => ids.map((_, index) => ids[(index + moves) % QUEUE_LENGTH])
  let moves = 0
  return {
    confirmed: () => moves,
    running: untilItDies(async () => {
      await reorderQueue(night.host.http, night.session.id, orderAfter(moves + 1))
      moves += 1
    }),
    // The call that was cut off may have been committed.
    verify: async () =>
      expect([orderAfter(moves), orderAfter(moves + 1)]).toContainEqual(
        (await queueOf(night)).map(({ id }) => id),
      ),
  }
}

async function importLoad(server) {
  const { host, songs } = await openNight(server)
  let imports = 0
  return {
    confirmed: () => imports,
    running: untilItDies(async part => {
      await importHymns(host, IMPORT_ROWS, `Choir ${part}`)
      imports += 1
    }),
    async verify() {
      const exported = (await host.http.get('/songbook/export')).trim().split('\n')
      expect([imports, imports + 1]).toContain((exported.length - 1 - songs.length) / IMPORT_ROWS)
    },
  }
}

test(
  `${ROUNDS} SIGKILLs under load lose nothing that was confirmed, and an open app comes back`,
  { timeout: ROUNDS * 40_000 },
  async () => {
    const flags = [...(await newDataFlags()), '--rate-limit-scale', '1000']
    let server = await serve(flags)
    const address = await startRelay(server.url)
    const watched = await openNight(address)
    const app = await openConnection(address, watched.host)
    const everyLoad = []

    for (const delay of fc.sample(fc.noBias(fc.nat(200)), { seed: 1, numRuns: ROUNDS })) {
      const loads = await Promise.all(
        [requestLoad, reorderLoad, importLoad].map(load => load(address)),
      )
      await eventually(() => loads.every(load => load.confirmed() > 0)).toBe(true)
      await sleep(delay)
      app.events.length = 0
      await server.stop('SIGKILL')
      address.goDown()
      await Promise.all(loads.map(load => load.running))

      server = await serve(flags)
      address.pointAt(server.url)
      for (const load of loads) await load.verify()
      everyLoad.push(...loads)

      await eventually(() => app.count('ready')).toBeGreaterThan(0)
      await watched.request(await newGuest(address))
      await eventually(() => app.count('queue')).toBeGreaterThan(0)
    }

    for (const load of everyLoad) await load.verify()
  },
)
