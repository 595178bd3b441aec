import type { Command } from '../context'
import { stageTopic, userTopic, venueTopic } from '../live/topics'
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

/** Tells those who are looking at a venue that it, or the state of its session, changed. */
export function tellVenue({ tell }: Command, venueId: string): void {
  tell(venueTopic(venueId), { type: 'venue', venueId })
}

/** Tells the patrons of some requests that their status or position changed. */
export function tellPatrons({ tell }: Command, requests: { accountId: string | null }[]): void {
  for (const { accountId } of requests) {
    if (accountId) tell(userTopic(accountId), { type: 'status' })
  }
}
