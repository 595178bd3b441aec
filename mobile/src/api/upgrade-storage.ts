// Format 1 kept one set of keys for whoever was signed in, and named the owner only in its queries.
import type { QueryKey } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import type { PastSong, SongRequest } from '@domain/request'
import { planOffers, type SubscriptionStatus } from '@domain/subscription'
import { toInstant } from '@domain/time'
import type { Tonight, Venue } from '@domain/venue'
import { DEFAULT_VENUE_SETTINGS } from '@domain/venue-settings'
import { storage } from '@app/platform/storage'
import { ACCOUNT_DATA, type AccountStorage } from './account-storage'

const QUERIES = `${ACCOUNT_DATA}queries`
const UNCHANGED = /^account-(alerts|books|book-.+|sign-in-flow)$/

const upgradeRequest = (request: SongRequest): SongRequest => ({
  ...request,
  renamed: null,
  shortestWaitSec: null,
  call: request.call && { ...request.call, ringsUntil: null },
})

/** What opening would do is the server's to say, and nothing can be opened until it answers. */
const upgradeTonight = (tonight: Tonight, storedAt: number): Tonight => ({
  ...tonight,
  obstacle: null,
  opening: null,
  reopening: null,
  opensAgainAt: null,
  changesAt: toInstant(storedAt),
})

const upgradeVenue = (venue: Venue): Venue => ({
  ...DEFAULT_VENUE_SETTINGS,
  ...venue,
  datedNights: [],
  skippedSlots: [],
})

const upgradeOwnVenue = (venue: Venue): Venue => ({
  ...upgradeVenue(venue),
  hiddenBy: venue.active ? null : 'venue_inactive',
})

function upgradePlan(plan: SubscriptionStatus, storedAt: number): SubscriptionStatus {
  const held = { ...plan, expiresAt: Date.parse(plan.expiresAt) }
  return { ...plan, offers: planOffers(held, plan.activeVenues, storedAt) }
}

/** Gives a reply the fields that the server has gained since. */
function upgradeReply(key: QueryKey, reply: unknown, storedAt: number): unknown {
  const name = key.join(' ')
  if (/^(requests mine|night session \S+ requests)$/.test(name)) {
    return (reply as SongRequest[]).map(upgradeRequest)
  }
  if (name === 'requests history')
    return (reply as PastSong[]).map(song => ({ ...song, code: null }))
  if (name.startsWith('night tonight')) return upgradeTonight(reply as Tonight, storedAt)
  if (name === 'venues mine') return (reply as Venue[]).map(upgradeOwnVenue)
  if (name.startsWith('venues one')) return upgradeVenue(reply as Venue)
  if (name.startsWith('venues near')) {
    const search = reply as { venues: Venue[] }
    return { ...search, venues: search.venues.map(upgradeVenue) }
  }
  if (name === 'subscription') return upgradePlan(reply as SubscriptionStatus, storedAt)
  return reply
}

function upgradeQueries({ timestamp, clientState }: PersistedClient): PersistedClient {
  const queries = clientState.queries.map(({ state, ...query }) => ({
    ...query,
    meta: { stored: true },
    state: { ...state, data: upgradeReply(query.queryKey, state.data, timestamp) },
  }))
  return { timestamp, buster: '', clientState: { ...clientState, queries } }
}

/** Copies what an earlier format holds for this user. The old keys are removed afterwards. */
export async function upgradeStorage(
  userId: string | undefined,
  own: AccountStorage,
): Promise<void> {
  const text = await storage.getItem(QUERIES)
  if (text === null) return
  const queries = JSON.parse(text) as PersistedClient
  if (queries.buster !== (userId ?? '')) return
  for (const key of await storage.keys()) {
    const name = UNCHANGED.exec(key)?.[1]
    const value = name && (await storage.getItem(key))
    if (name && value) await own.setItem(name, value)
  }
  await own.setItem('queries', JSON.stringify(upgradeQueries(queries)))
}
