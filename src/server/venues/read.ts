import type { List } from '@domain/api'
import { boundsAround, distanceKm } from '@domain/geo'
import { utcOffsetAt } from '@domain/opening-hours'
import { GRACE_PERIOD, obstacleOf, subscriptionState } from '@domain/subscription'
import { calendarDate, toInstant } from '@domain/time'
import type { Coordinates, Obstacle, Session, Venue } from '@domain/venue'
import type { Context } from '../db/context'
import type { Db } from '../db/store'
import { notFound } from '../http/refusal'
import { may, type Actor, type VenueRef } from './access'
import { readUpToDate } from './lock'
import { hoursOf, scheduleOf } from './schedule'
import { settingsOf } from './settings'
import type { VenueRow } from './tables'

declare module '../db/context' {
  interface Hooks {
    /** By venue: the open session, else the scheduled one. */
    currentSessions(db: Db, venueIds: string[]): Promise<Map<string, Session>>
  }
}

const VENUES_A_PAGE = 500
const FIRST_REACH_KM = 100

interface Found {
  row: VenueRef
  /** As anyone may see it. */
  venue: Venue
  hiddenBy: Obstacle | null
  hiddenWords: string[]
}

function toFound(
  row: VenueRow & { hostName: string; expiresAt: number },
  session: Session | undefined,
  now: number,
): Found {
  const { hiddenWords, ...settings } = settingsOf(row)
  const utcOffsetMin = utcOffsetAt(row.timezone, now)
  const today = calendarDate(now, utcOffsetMin)
  const { datedNights, skippedDates, skippedSlots } = scheduleOf(row)
  const venue: Venue = {
    id: row.id,
    hostId: row.hostId,
    hostName: row.hostName,
    name: row.name,
    addressText: row.addressText,
    lat: row.lat,
    lng: row.lng,
    timezone: row.timezone,
    utcOffsetMin,
    requestOpenOffsetMin: row.requestOpenOffsetMin,
    active: row.active === 1,
    createdAt: toInstant(row.createdAt),
    hours: hoursOf(row).map(slot => ({ ...slot, venueId: row.id })),
    skippedDates: skippedDates.filter(date => date >= today),
    skippedSlots: skippedSlots.filter(({ date }) => date >= today),
    datedNights: datedNights.filter(({ date }) => date >= today),
    session: session ?? null,
    ...settings,
  }
  return { row, venue, hiddenBy: obstacleAt(row, now), hiddenWords }
}

const forOwner = ({ venue, hiddenBy, hiddenWords }: Found): Venue => ({
  ...venue,
  hiddenBy,
  hiddenWords,
})

const forHelper = ({ venue, hiddenBy }: Found): Venue => ({ ...venue, hiddenBy })

export const obstacleAt = (
  { active, expiresAt }: Pick<VenueRow, 'active'> & { expiresAt: number },
  now: number,
): Obstacle | null => obstacleOf(active === 1, subscriptionState(expiresAt, now))

/** Whether the venue works for patrons. One that is unlisted does, through its link. */
export const isAvailable = (
  row: Pick<VenueRow, 'active'> & { expiresAt: number },
  now: number,
): boolean => obstacleAt(row, now) === null

async function readVenues(
  context: Context,
  column: 'venues.id' | 'venues.hostId',
  values: string[],
): Promise<Found[]> {
  if (values.length === 0) return []
  const rows = await readUpToDate(context, () =>
    context.db
      .selectFrom('venues')
      .innerJoin('users', 'users.id', 'venues.hostId')
      .innerJoin('subscriptions', 'subscriptions.hostId', 'venues.hostId')
      .selectAll('venues')
      .select(['venues.id as venueId', 'users.displayName as hostName', 'subscriptions.expiresAt'])
      .where(column, 'in', values)
      .orderBy('venues.createdAt')
      .execute(),
  )
  if (rows.length === 0) return []

  const venueIds = rows.map(row => row.id)
  const sessions = await context.hooks.currentSessions(context.db, venueIds)
  const now = context.now()
  return rows.map(row => toFound(row, sessions.get(row.id), now))
}

/** A hidden venue is found only by its staff, and by anyone while its last session runs out. */
export async function readVenue(
  context: Context,
  actor: Actor | null,
  venueId: string,
): Promise<Venue> {
  const [found] = await readVenues(context, 'venues.id', [venueId])
  if (!found) throw notFound('venue')
  const { row, venue, hiddenBy } = found
  if (may(actor, row, 'manage')) return forOwner(found)
  if (may(actor, row, 'runNights')) return forHelper(found)
  if (!hiddenBy || venue.session?.state === 'open') return venue
  throw notFound('venue')
}

export const readHostVenues = async (context: Context, ownerId: string): Promise<Venue[]> =>
  (await readVenues(context, 'venues.hostId', [ownerId])).map(forOwner)

export const readHelpedVenues = async (context: Context, venueIds: string[]): Promise<Venue[]> =>
  (await readVenues(context, 'venues.id', venueIds)).map(forHelper)

/** Nearest first. */
async function listedWithin(
  context: Context,
  centre: Coordinates,
  radiusKm: number,
): Promise<{ id: string }[]> {
  const { south, north, west, east } = boundsAround(centre, radiusKm)
  const inBox = await context.db
    .selectFrom('venues')
    .innerJoin('subscriptions', 'subscriptions.hostId', 'venues.hostId')
    .select(['venues.id', 'lat', 'lng'])
    .where(where => where.between('lat', south, north))
    .where(where =>
      where[west <= east ? 'and' : 'or']([where('lng', '>=', west), where('lng', '<=', east)]),
    )
    .where('active', '=', 1)
    .where('listed', '=', 1)
    .where('expiresAt', '>', context.now() - GRACE_PERIOD)
    .execute()
  return inBox
    .map(place => ({ id: place.id, distance: distanceKm(centre, place) }))
    .filter(({ distance }) => distance <= radiusKm)
    .sort((first, second) => first.distance - second.distance)
}

export async function readVenuesNear(
  context: Context,
  centre: Coordinates,
  radiusKm: number,
  skip: number,
): Promise<List<Venue>> {
  const end = skip + VENUES_A_PAGE
  // The circle grows only until it fills the page, so a very wide search need not read every venue.
  let inRange: { id: string }[]
  let reachKm = FIRST_REACH_KM / 2
  do {
    reachKm *= 2
    inRange = await listedWithin(context, centre, Math.min(reachKm, radiusKm))
  } while (inRange.length <= end && reachKm < radiusKm)

  const page = inRange.slice(skip, end).map(({ id }) => id)
  const items = (await readVenues(context, 'venues.id', page))
    .map(({ venue }) => ({ ...venue, distanceKm: distanceKm(centre, venue) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
  return end < inRange.length ? { items, next: String(end) } : { items }
}

export const venuesOwnedBy = (db: Db, ownerId: string): Promise<VenueRow[]> =>
  db.selectFrom('venues').selectAll().where('hostId', '=', ownerId).orderBy('id').execute()

export async function countActiveVenues(db: Db, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom('venues')
    .select(db.fn.countAll().as('count'))
    .where('hostId', '=', ownerId)
    .where('active', '=', 1)
    .executeTakeFirstOrThrow()
  return Number(count)
}
