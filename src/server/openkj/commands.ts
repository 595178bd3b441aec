// What each of OpenKJ's commands does.
import { hash } from 'node:crypto'
import type { OpenkjBody, OpenkjReply, OpenkjRequest, OpenkjVenue } from '@domain/openkj'
import { MAX_RIGS } from '@domain/song-upload'
import type { Command, Context } from '../db/context'
import type { Db } from '../db/store'
import { badInput, notFound } from '../http/refusal'
import { openNow, sessionsOf, setLastCall, type SessionRow } from '../night'
import { addUploadBatch, beginUpload } from '../songbook'
import { lockVenue, may, readUpToDate, venuesOwnedBy, type VenueRow } from '../venues'
import { lockKey, updateKey, type KeyHolder } from './keys'
import { listRequests, takeOffList } from './listings'
import { numberFor } from './numbers'
import type { KeyRow } from './tables'

type Answer = Omit<OpenkjReply, 'command' | 'error'> | void
type Handler = (context: Context, holder: KeyHolder, body: OpenkjBody) => Promise<Answer>

/** A venue, with its session if that is open. */
interface VenueNow {
  venue: VenueRow
  session: SessionRow | undefined
}

/** What OpenKJ sent, with its key locked in the transaction that answers it. */
interface Exchange {
  command: Command
  holder: KeyHolder
  key: KeyRow
  body: OpenkjBody
}

/** Runs as one transaction, once the clock has had its say at the host's venues. */
const withKey =
  (work: (exchange: Exchange) => Promise<Answer>): Handler =>
  async (context, holder, body) => {
    await readUpToDate(context, async () =>
      (await venuesOwnedBy(context.db, holder.openkjOf)).map(row => ({ ...row, venueId: row.id })),
    )
    return context.command(async command =>
      work({ command, holder, body, key: await lockKey(command, holder) }),
    )
  }

function needed<Field extends keyof OpenkjBody>(
  body: OpenkjBody,
  field: Field,
): NonNullable<OpenkjBody[Field]> {
  const value = body[field]
  if (value === undefined) throw badInput(`${field} is needed.`)
  return value
}

/** OpenKJ starts on the first, so those that are switched off come last. */
const venuesOf = async ({ command, holder }: Exchange): Promise<VenueRow[]> =>
  (await venuesOwnedBy(command.db, holder.openkjOf)).sort(
    (one, other) => other.active - one.active || one.createdAt - other.createdAt,
  )

/** OpenKJ sends 0 until it has heard of the venues, and then picks the first. */
function pickedVenue(venues: VenueRow[], { venue_id: id = 0 }: OpenkjBody): VenueRow {
  const venue = id === 0 ? venues[0] : venues.find(each => numberFor(each.id) === id)
  if (!venue) throw notFound('venue')
  return venue
}

async function lockPickedVenue(exchange: Exchange): Promise<VenueNow> {
  const venue = await lockVenue(
    exchange.command,
    pickedVenue(await venuesOf(exchange), exchange.body).id,
  )
  if (!venue || !may(exchange.holder, venue, 'playTracks')) throw notFound('venue')
  return { venue, session: (await sessionsOf(exchange.command.db, venue.id)).open }
}

const openSessionsOf = (db: Db, hostId: string): Promise<SessionRow[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('venues', 'venues.id', 'sessions.venueId')
    .selectAll('sessions')
    .where('hostId', '=', hostId)
    .where('closedAt', 'is', null)
    .where('state', '=', 'open')
    .execute()

interface View {
  venues: VenueRow[]
  serial: number
  offered: OpenkjVenue[]
  lists: OpenkjRequest[][]
}

/**
 * All that OpenKJ can read. The serial moves whenever this differs from the last look, so no change
 * elsewhere has to announce itself, and one that OpenKJ saw is followed even if it is soon undone.
 */
async function look(exchange: Exchange): Promise<View> {
  const { command, key } = exchange
  const venues = await venuesOf(exchange)
  const open = await openSessionsOf(command.db, key.hostId)
  const offered: OpenkjVenue[] = []
  const lists: OpenkjRequest[][] = []
  for (const venue of venues) {
    const session = open.find(({ venueId }) => venueId === venue.id)
    offered.push({
      venue_id: numberFor(venue.id),
      name: venue.name,
      // OpenKJ corrects its Accepting switch only when a venue differs, so a refusal changes this.
      url_name: key.refusals === 0 ? venue.id : `${venue.id}-${key.refusals}`,
      accepting: session !== undefined && !session.lastCall,
    })
    lists.push(session ? await listRequests(command, { venue, session }) : [])
  }

  const digest = hash('sha256', JSON.stringify([offered, lists]), 'base64url')
  const serial = digest === key.digest ? key.serial : numberFor(key.hash + key.serial + digest)
  if (digest !== key.digest) await updateKey(command, key, { digest, serial })
  return { venues, serial, offered, lists }
}

async function getRequests(exchange: Exchange): Promise<Answer> {
  const { venues, lists } = await look(exchange)
  if (venues.length === 0) return { requests: [] }
  const venue = pickedVenue(venues, exchange.body)
  await updateKey(exchange.command, exchange.key, { venueId: venue.id })
  return { requests: lists[venues.indexOf(venue)] }
}

async function removeRequests(exchange: Exchange, id?: number): Promise<void> {
  const { venue, session } = await lockPickedVenue(exchange)
  if (session) await takeOffList(exchange.command, { venue, session }, id)
}

/** Off is Last body, since closing would cancel the queue. */
async function setAccepting(exchange: Exchange): Promise<void> {
  const accepting = needed(exchange.body, 'accepting')
  const { venue, session: open } = await lockPickedVenue(exchange)
  const session = open ?? (accepting && (await openNow(exchange.command, venue)))
  if (!session || !session.lastCall === accepting) return
  await setLastCall(exchange.command, { venue, session }, !accepting)
}

/** Only notes the key's use, for a command that runs its own transactions or needs none. */
const noted =
  (handle: Handler): Handler =>
  async (context, holder, body) => {
    await context.command(command => lockKey(command, holder))
    return handle(context, holder, body)
  }

export const COMMANDS = new Map<string, Handler>(
  Object.entries({
    getSerial: withKey(async exchange => ({ serial: (await look(exchange)).serial })),
    getVenues: withKey(async exchange => ({ venues: (await look(exchange)).offered })),
    getRequests: withKey(getRequests),
    deleteRequest: withKey(exchange =>
      removeRequests(exchange, needed(exchange.body, 'request_id')),
    ),
    clearRequests: withKey(removeRequests),
    setAccepting: withKey(setAccepting),
    getAlert: noted(async () => ({ alert: false })),
    getEntitledSystemCount: noted(async () => ({ count: MAX_RIGS })),
    clearDatabase: noted((context, { openkjOf }, { system_id: rig = 1 }) =>
      beginUpload(context, openkjOf, rig),
    ),
    addSongs: noted((context, { openkjOf }, body) =>
      addUploadBatch(context, openkjOf, body.system_id ?? 1, needed(body, 'songs')),
    ),
  }),
)
