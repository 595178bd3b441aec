// What each of OpenKJ's commands does.
import { hash } from 'node:crypto'
import type { OpenkjCall, OpenkjReply, OpenkjRequest, OpenkjVenue } from '@domain/openkj'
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
type Handler = (context: Context, holder: KeyHolder, call: OpenkjCall) => Promise<Answer>

/** A venue, with its session if that is open. */
interface VenueNow {
  venue: VenueRow
  session: SessionRow | undefined
}

interface Turn {
  command: Command
  holder: KeyHolder
  key: KeyRow
  call: OpenkjCall
}

/** Runs as one transaction, once the clock has had its say at the host's venues. */
const withKey =
  (work: (turn: Turn) => Promise<Answer>): Handler =>
  async (context, holder, call) => {
    await readUpToDate(context, async () =>
      (await venuesOwnedBy(context.db, holder.openkjOf)).map(row => ({ ...row, venueId: row.id })),
    )
    return context.command(async command =>
      work({ command, holder, call, key: await lockKey(command, holder) }),
    )
  }

function needed<Field extends keyof OpenkjCall>(
  call: OpenkjCall,
  field: Field,
): NonNullable<OpenkjCall[Field]> {
  const value = call[field]
  if (value === undefined) throw badInput(`${field} is needed.`)
  return value
}

/** OpenKJ starts on the first, so those that are switched off come last. */
const venuesOf = async ({ command, holder }: Turn): Promise<VenueRow[]> =>
  (await venuesOwnedBy(command.db, holder.openkjOf)).sort(
    (one, other) => other.active - one.active || one.createdAt - other.createdAt,
  )

/** OpenKJ sends 0 until it has heard of the venues, and then picks the first. */
function pickedVenue(venues: VenueRow[], { venue_id: id = 0 }: OpenkjCall): VenueRow {
  const venue = id === 0 ? venues[0] : venues.find(each => numberFor(each.id) === id)
  if (!venue) throw notFound('venue')
  return venue
}

async function lockPickedVenue(turn: Turn): Promise<VenueNow> {
  const venue = await lockVenue(turn.command, pickedVenue(await venuesOf(turn), turn.call).id)
  if (!venue || !may(turn.holder, venue, 'playTracks')) throw notFound('venue')
  return { venue, session: (await sessionsOf(turn.command.db, venue.id)).open }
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
async function look(turn: Turn): Promise<View> {
  const { command, key } = turn
  const venues = await venuesOf(turn)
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

async function getRequests(turn: Turn): Promise<Answer> {
  const { venues, lists } = await look(turn)
  if (venues.length === 0) return { requests: [] }
  const venue = pickedVenue(venues, turn.call)
  await updateKey(turn.command, turn.key, { venueId: venue.id })
  return { requests: lists[venues.indexOf(venue)] }
}

async function removeRequests(turn: Turn, id?: number): Promise<void> {
  const { venue, session } = await lockPickedVenue(turn)
  if (session) await takeOffList(turn.command, { venue, session }, id)
}

/** Off is Last call, since closing would cancel the queue. */
async function setAccepting(turn: Turn): Promise<void> {
  const accepting = needed(turn.call, 'accepting')
  const { venue, session: open } = await lockPickedVenue(turn)
  const session = open ?? (accepting && (await openNow(turn.command, venue)))
  if (!session || !session.lastCall === accepting) return
  await setLastCall(turn.command, { venue, session }, !accepting)
}

/** Only notes the call, for a command that runs its own transactions or needs none. */
const noted =
  (handle: Handler): Handler =>
  async (context, holder, call) => {
    await context.command(command => lockKey(command, holder))
    return handle(context, holder, call)
  }

export const COMMANDS = new Map<string, Handler>(
  Object.entries({
    getSerial: withKey(async turn => ({ serial: (await look(turn)).serial })),
    getVenues: withKey(async turn => ({ venues: (await look(turn)).offered })),
    getRequests: withKey(getRequests),
    deleteRequest: withKey(turn => removeRequests(turn, needed(turn.call, 'request_id'))),
    clearRequests: withKey(removeRequests),
    setAccepting: withKey(setAccepting),
    getAlert: noted(async () => ({ alert: false })),
    getEntitledSystemCount: noted(async () => ({ count: MAX_RIGS })),
    clearDatabase: noted((context, { openkjOf }, { system_id: rig = 1 }) =>
      beginUpload(context, openkjOf, rig),
    ),
    addSongs: noted((context, { openkjOf }, call) =>
      addUploadBatch(context, openkjOf, call.system_id ?? 1, needed(call, 'songs')),
    ),
  }),
)
