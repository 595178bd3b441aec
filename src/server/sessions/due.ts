import type { Context } from '../context'
import type { Db } from '../db/store'
import type { Api } from '../http/api'
import { CLOCK_TOLERANCE_MS, isDue, lockVenue, type VenueClock } from './lock'

const CHECK_EVERY_MS = 500
const VENUES_AT_ONCE = 50

/** Has the clock look at a host's venues again, as it must when their subscription changes. */
export async function markHostVenuesDue(db: Db, hostId: string): Promise<void> {
  await db.updateTable('venues').set({ dueAt: 0 }).where('hostId', '=', hostId).execute()
}

const advanceAll = (context: Context, venueIds: Iterable<string>): Promise<unknown> =>
  Promise.all([...venueIds].map(id => context.command(command => lockVenue(command, id))))

/** Reads rows that name their venues, and reads again if the clock had moved on for any of those. */
export async function readOnTime<Row extends VenueClock & { venueId: string }>(
  context: Context,
  read: () => Promise<Row[]>,
): Promise<Row[]> {
  const rows = await read()
  const now = context.now()
  const behind = new Set(rows.filter(row => isDue(row, now)).map(row => row.venueId))
  if (behind.size === 0) return rows
  await advanceAll(context, behind)
  return read()
}

/** Reads and writes bring a venue to the clock themselves. This is so that events go out on time. */
export function watchClock(api: Api, context: Context): void {
  let stopped = false
  let timer: NodeJS.Timeout | undefined
  let checking: Promise<void> | undefined

  async function check(): Promise<void> {
    const now = context.now()
    let backlog = false
    try {
      const due = await context.db
        .selectFrom('venues')
        .select('id')
        .where(where => where('dueAt', '<=', now).or('advancedAt', '>', now + CLOCK_TOLERANCE_MS))
        .limit(VENUES_AT_ONCE)
        .execute()
      await advanceAll(
        context,
        due.map(venue => venue.id),
      )
      backlog = due.length === VENUES_AT_ONCE
    } catch (error) {
      api.log.error({ err: error }, 'Sessions could not be brought to the clock')
    }
    if (!stopped) checkIn(backlog ? 0 : CHECK_EVERY_MS)
  }

  function checkIn(delayMs: number): void {
    timer = setTimeout(() => (checking = check()), delayMs).unref()
  }

  api.addHook('onReady', async () => checkIn(0))
  api.addHook('onClose', async () => {
    stopped = true
    clearTimeout(timer)
    await checking
  })
}
