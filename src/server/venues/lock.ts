// Every change to a venue or its night takes the venue's row lock first, so the rules hold in a race.
import type { Command, Context } from '../db/context'
import type { Api } from '../http/api'
import { notFound } from '../http/refusal'
import { may, type Ability, type Actor } from './access'
import type { VenueRow } from './tables'

/** Servers that share a database may disagree on the time by this much. */
const CLOCK_TOLERANCE_MS = 2000

type VenueClock = Pick<VenueRow, 'dueAt' | 'advancedAt'>

const isDue = ({ dueAt, advancedAt }: VenueClock, now: number): boolean =>
  (dueAt !== null && dueAt <= now) || advancedAt > now + CLOCK_TOLERANCE_MS

/** Brings a venue that has just been locked to the clock. */
export const advanceIfDue = async (
  command: Command,
  venue?: VenueRow,
): Promise<VenueRow | undefined> =>
  venue && isDue(venue, command.now) ? command.hooks.advanceVenue(command, venue) : venue

export async function lockVenue(command: Command, venueId: string): Promise<VenueRow | undefined> {
  const venue = command.db.selectFrom('venues').selectAll().where('id', '=', venueId).forUpdate()
  return advanceIfDue(command, await venue.executeTakeFirst())
}

export async function lockVenueFor(
  command: Command,
  actor: Actor,
  venueId: string,
  ability: Ability,
): Promise<VenueRow> {
  const venue = await lockVenue(command, venueId)
  if (!venue || !may(actor, venue, ability)) throw notFound('venue')
  return venue
}

/** Notes when the clock next matters at a locked venue. */
export async function setDueAt(
  { db, now }: Command,
  venue: VenueRow,
  dueAt: number | null,
): Promise<VenueRow> {
  const clock = { dueAt, advancedAt: now }
  await db.updateTable('venues').set(clock).where('id', '=', venue.id).execute()
  return { ...venue, ...clock }
}

/** Has the clock look at a locked venue no later than `time`. */
export const setDueBy = (command: Command, venue: VenueRow, time: number): Promise<VenueRow> =>
  setDueAt(command, venue, Math.min(venue.dueAt ?? Infinity, time))

const CHECK_EVERY_MS = 500

const VENUES_AT_ONCE = 50

/** Has the clock look at a host's venues again, as it must when their subscription changes. */
export async function markHostVenuesDue({ db }: Command, ownerId: string): Promise<void> {
  await db.updateTable('venues').set({ dueAt: 0 }).where('hostId', '=', ownerId).execute()
}

const advanceAll = (context: Context, venueIds: Iterable<string>): Promise<unknown> =>
  Promise.all([...venueIds].map(id => context.command(command => lockVenue(command, id))))

/** Reads rows that name their venues, and reads again if the clock had moved on for any of those. */
export async function readUpToDate<Row extends VenueClock & { venueId: string }>(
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

/** A venue at which the actor has this ability, brought to the clock. It takes no lock. */
export async function readVenueFor(
  context: Context,
  actor: Actor,
  venueId: string,
  ability: Ability,
): Promise<VenueRow> {
  const [venue] = await readUpToDate(context, () =>
    context.db
      .selectFrom('venues')
      .selectAll()
      .select('id as venueId')
      .where('id', '=', venueId)
      .execute(),
  )
  if (!venue || !may(actor, venue, ability)) throw notFound('venue')
  return venue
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
