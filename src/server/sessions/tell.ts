import { areasNear } from '@domain/map/areas'
import type { Command } from '../context'
import { mapTopic, stageTopic, userTopic, venueTopic } from '../live/topics'
import type { SessionRow, VenueRow } from '../venues/tables'

/** A session with its venue, whose row the command has locked. */
export interface LockedNight {
  venue: VenueRow
  session: SessionRow
}

/** Tells the host and the stage screen that something in the session changed. */
export function tellNight({ tell }: Command, { venue, session }: LockedNight): void {
  for (const topic of [userTopic(venue.hostId), stageTopic(venue.id)]) {
    tell(topic, { type: 'queue', sessionId: session.id })
  }
}

/** Tells every screen that shows a venue that it, or the state of its session, changed. */
export function tellVenue({ tell }: Command, venue: VenueRow): void {
  for (const topic of [userTopic(venue.hostId), stageTopic(venue.id), venueTopic(venue.id)]) {
    tell(topic, { type: 'venue', venueId: venue.id })
  }
  for (const area of areasNear(venue)) tell(mapTopic(area), { type: 'map', area })
}

/** For a change to the host, whose name and plan are part of each of their venues. */
export async function tellHostVenues(command: Command, hostId: string): Promise<void> {
  const venues = command.db.selectFrom('venues').selectAll().where('hostId', '=', hostId)
  for (const venue of await venues.execute()) tellVenue(command, venue)
}

/** Tells the patrons of some requests that their status or position changed. */
export function tellPatrons({ tell }: Command, requests: { accountId: string | null }[]): void {
  for (const { accountId } of requests) {
    if (accountId) tell(userTopic(accountId), { type: 'status' })
  }
}
