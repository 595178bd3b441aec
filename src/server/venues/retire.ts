import type { Command } from '../context'
import { lockVenue } from '../sessions/lock'
import { endSession } from '../sessions/open-close'
import { sessionsOf } from '../sessions/rows'
import { tellPatrons, tellVenue } from '../sessions/tell'
import type { VenueRow } from './tables'

/** Tells those whose own requests name this venue. */
export async function tellLatestPatrons(command: Command, venueId: string): Promise<void> {
  const { open, closed } = await sessionsOf(command.db, venueId)
  const latest = open ?? closed.at(0)
  if (!latest) return
  const requests = command.db.selectFrom('requests').where('sessionId', '=', latest.id)
  tellPatrons(command, await requests.select('accountId').distinct().execute())
}

/** Deletes a locked venue with its sessions and requests, and tells those who were there. */
export async function removeVenue(command: Command, venue: VenueRow): Promise<void> {
  const { db } = command
  const { open } = await sessionsOf(db, venue.id)
  if (open) await endSession(command, { venue, session: open }, command.now)
  await tellLatestPatrons(command, venue.id)
  await db.deleteFrom('venues').where('id', '=', venue.id).execute()
  tellVenue(command, venue)
}

/** The first step in deleting a host. */
export async function retireHostVenues(command: Command, hostId: string): Promise<void> {
  const venues = command.db.selectFrom('venues').select('id').where('hostId', '=', hostId)
  for (const { id } of await venues.orderBy('id').execute()) {
    const venue = await lockVenue(command, id)
    if (venue) await removeVenue(command, venue)
  }
}
