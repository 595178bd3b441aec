// Which of a night's requests are on OpenKJ's list. Nothing here changes a request.
import { sql } from 'kysely'
import { namesakeNumbers, numberedName } from '@domain/namesakes'
import type { OpenkjRequest, TakenRequest, Track } from '@domain/openkj'
import { approvedPartner, singersOf } from '@domain/partner'
import { soonestFirst } from '@domain/queue'
import { isLive } from '@domain/request'
import { SECOND, toInstant } from '@domain/time'
import type { Command } from '../db/context'
import type { Db } from '../db/store'
import { presentPartner, requestsIn, type LockedNight, type RequestRow } from '../night'
import { findUploadedNames } from '../songbook'
import { tellAtVenue } from '../venues'
import { numberFor } from './numbers'
import type { ListingRow } from './tables'

const trackOf = ({ artist, title, keyChange }: Track): string =>
  JSON.stringify({ artist, title, keyChange })

/** A new song or key is a new id: OpenKJ overlooks a key alone, and must not delete what it never saw. */
const idOf = ({ requestId, listed }: ListingRow): number => numberFor(requestId + listed)

const isOnList = ({ listed, taken }: ListingRow): boolean => listed !== taken

type NightListing = ListingRow & Pick<RequestRow, 'status' | 'replacedBy' | 'cancelledBy'>

const listingsIn = (db: Db, sessionId: string): Promise<NightListing[]> =>
  db
    .selectFrom('openkjRequests')
    .innerJoin('requests', 'requests.id', 'openkjRequests.requestId')
    .select(['requestId', 'listed', 'taken', 'status', 'replacedBy', 'cancelledBy'])
    .where('sessionId', '=', sessionId)
    .execute()

const tellTaken = (command: Command, { venue, session }: LockedNight): void =>
  tellAtVenue(command, venue, ['staff'], { type: 'taken', sessionId: session.id })

/** Notes what OpenKJ is given of each request. */
async function updateListings(
  command: Command,
  night: LockedNight,
  queue: RequestRow[],
): Promise<ListingRow[]> {
  const stored = await listingsIn(command.db, night.session.id)
  const own = new Map(stored.map(listing => [listing.requestId, listing]))
  const predecessors = new Map(stored.map(listing => [listing.replacedBy, listing]))
  function takenOf({ id, putOffBy }: RequestRow): string | null {
    const earlier = predecessors.get(id)
    // A missed call or a mistaken close makes a new request, of a song that OpenKJ has not played.
    const isCarried = putOffBy !== null || earlier?.cancelledBy === 'close'
    return (own.get(id) ?? (isCarried ? earlier : undefined))?.taken ?? null
  }
  const listings = queue.map(request => ({
    requestId: request.id,
    listed: trackOf(request),
    taken: takenOf(request),
  }))
  const changed = listings.filter(({ requestId, listed }) => own.get(requestId)?.listed !== listed)
  if (changed.length === 0) return listings

  await command.db
    .insertInto('openkjRequests')
    .values(changed)
    .onConflict(known => known.column('requestId').doUpdateSet({ listed: sql`excluded."listed"` }))
    .execute()
  if (changed.some(({ taken }) => taken !== null)) tellTaken(command, night)
  return listings
}

/** Who is up next, then the queue, less what the host has taken off the list. */
export async function listRequests(command: Command, night: LockedNight): Promise<OpenkjRequest[]> {
  const tonight = await requestsIn(command.db, night.session.id)
  const queue = soonestFirst(tonight).filter(({ status }) => status !== 'pending')
  const listings = await updateListings(command, night, queue)
  const shown = queue
    .map((request, at) => ({ request, listing: listings[at] }))
    .filter(({ listing }) => isOnList(listing))
  const requests = shown.map(({ request }) => request)
  const songs = await findUploadedNames(command.db, night.venue.hostId, requests)

  const numberOf = namesakeNumbers(
    tonight.map(row => ({ ...row, createdAt: toInstant(row.createdAt) })),
  )
  function singerOf(request: RequestRow): string {
    // OpenKJ knows a singer by name alone, so the first John stays John when a second comes.
    const number = numberOf(request)
    const name = numberedName(request.singerName, number === 1 ? undefined : number)
    return singersOf(name, approvedPartner({ partner: presentPartner(request) }))
  }

  return shown.map(({ request, listing }, at) => ({
    request_id: idOf(listing),
    artist: songs[at].artist,
    title: songs[at].title,
    singer: singerOf(request),
    request_time: Math.floor(request.createdAt / SECOND),
    key_change: request.keyChange,
  }))
}

/** Takes one request off the list, or with no id all that OpenKJ has been given and still shows. */
export async function takeOffList(
  command: Command,
  night: LockedNight,
  id?: number,
): Promise<void> {
  const taken = (await listingsIn(command.db, night.session.id))
    .filter(isOnList)
    .filter(listing => (id === undefined ? isLive(listing.status) : idOf(listing) === id))
    .map(({ requestId }) => requestId)
  if (taken.length === 0) return
  await command.db
    .updateTable('openkjRequests')
    .set({ taken: sql.ref('listed') })
    .where('requestId', 'in', taken)
    .execute()
  tellTaken(command, night)
}

export async function listAgain(
  command: Command,
  night: LockedNight,
  requestId: string,
): Promise<void> {
  await command.db
    .updateTable('openkjRequests')
    .set({ taken: null })
    .where('requestId', '=', requestId)
    .execute()
  tellTaken(command, night)
}

export const readTaken = async (db: Db, sessionId: string): Promise<TakenRequest[]> =>
  (await listingsIn(db, sessionId)).flatMap(({ requestId, taken }) =>
    taken === null ? [] : [{ requestId, ...(JSON.parse(taken) as Track) }],
  )
