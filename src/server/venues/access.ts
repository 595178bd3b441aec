// Who may act on a venue, and who hears of it. Nothing else decides either.
import type { LiveEvent } from '@domain/events'
import { areasNear } from '@domain/map/areas'
import type { UserRow } from '../accounts'
import type { Command } from '../db/context'
import { mapTopic, stageTopic, userTopic, venueTopic } from '../live/topics'
import type { VenueRow } from './tables'

/** Whoever asks for something at a venue. */
export type Actor = Pick<UserRow, 'id' | 'role'>

/** A host's OpenKJ key. It is no `Actor`, so nothing that is meant for people takes it. */
export interface KeyActor {
  /** The host's id. */
  openkjOf: string
}

/**
 * `manage` changes the venue itself. `runNights` covers its sessions, queue, calls and messages.
 * `playTracks` reads the queue, opens requests and sets Last call.
 */
export type Ability = 'playTracks' | 'manage' | 'runNights'

export type VenueRef = Pick<VenueRow, 'id' | 'hostId' | 'helperIds'>

const ABILITIES: Record<'owner' | 'helper' | 'openkj' | 'visitor', readonly Ability[]> = {
  owner: ['manage', 'runNights'],
  helper: ['runNights'],
  openkj: ['playTracks'],
  visitor: [],
}

export const helpersOf = (venue: VenueRef): string[] => JSON.parse(venue.helperIds)

function standingOf(actor: Actor | KeyActor | null, venue: VenueRef): keyof typeof ABILITIES {
  if (actor && 'openkjOf' in actor) return actor.openkjOf === venue.hostId ? 'openkj' : 'visitor'
  if (actor?.id === venue.hostId) return 'owner'
  return actor && helpersOf(venue).includes(actor.id) ? 'helper' : 'visitor'
}

export const may = (actor: Actor | KeyActor | null, venue: VenueRef, ability: Ability): boolean =>
  ABILITIES[standingOf(actor, venue)].includes(ability)

/** `staff` run its nights, `stage` are its stage screens, and `viewers` have it on screen. */
export type Audience = 'staff' | 'stage' | 'viewers'

export function tellAtVenue(
  { tell }: Command,
  venue: VenueRef,
  audiences: Audience[],
  event: LiveEvent,
): void {
  const topics: Record<Audience, string[]> = {
    staff: [venue.hostId, ...helpersOf(venue)].map(userTopic),
    stage: [stageTopic(venue.id)],
    viewers: [venueTopic(venue.id)],
  }
  for (const topic of audiences.flatMap(audience => topics[audience])) tell(topic, event)
}

/** Tells every screen that shows a venue that it, or the state of its session, changed. */
export function tellVenue(command: Command, venue: VenueRow): void {
  tellAtVenue(command, venue, ['staff', 'stage', 'viewers'], { type: 'venue', venueId: venue.id })
  for (const area of areasNear(venue)) command.tell(mapTopic(area), { type: 'map', area })
}
