// The one place where features react to each other. Each declares in `Hooks` what it needs.
import { HOUR } from '@domain/time'
import { deleteAbandonedGuests, deleteExpiredSignIns, findCaller } from './accounts'
import type { Command, Context, Hooks } from './db/context'
import type { Api } from './http/api'
import { stageTopic, userTopic } from './live/topics'
import {
  advanceVenue,
  currentSessions,
  deleteExpiredBlocks,
  endNightsAt,
  findStageVenueId,
  followVenueEdit,
  hasRecentRequests,
  markDelivered,
  missedEvents,
  tellReachChanged,
  withdrawPatron,
} from './night'
import { createSongbook, emptyBook } from './songbook'
import {
  countActiveVenues,
  markHostVenuesDue,
  removeHostVenues,
  tellVenue,
  venuesOwnedBy,
} from './venues'

const SWEEP_EVERY = HOUR / 4

export const HOOKS: Hooks = {
  hostCreated: createSongbook,
  async hostChanged(command, accountId) {
    for (const venue of await venuesOwnedBy(command.db, accountId)) tellVenue(command, venue)
  },
  async beforeDeletion(context, { id, role }) {
    if (role === 'host') await emptyBook(context, id)
  },
  async accountDeleted(command, { id, role }) {
    if (role === 'host') await removeHostVenues(command, id)
    await withdrawPatron(command, id)
  },
  countActiveVenues,
  planChanged: markHostVenuesDue,

  advanceVenue,
  currentSessions,
  venueEdited: followVenueEdit,
  venueDeleted: endNightsAt,

  async identify(context, credential) {
    if ('token' in credential) {
      const caller = await findCaller(context, credential.token)
      return caller && { topic: userTopic(caller.id), accountId: caller.id }
    }
    const venueId = await findStageVenueId(context.db, credential.stageKey)
    return venueId ? { topic: stageTopic(venueId), accountId: null } : undefined
  },
  missedEvents,
  callDelivered: markDelivered,
  presenceChanged: tellReachChanged,
}

export async function sweepAccounts(command: Command): Promise<void> {
  await deleteExpiredSignIns(command)
  await deleteExpiredBlocks(command)
  await deleteAbandonedGuests(command, accountId => hasRecentRequests(command, accountId))
}

export function keepSweeping(api: Api, context: Context): void {
  const sweep = (): Promise<void> =>
    context
      .command(sweepAccounts)
      .catch((error: unknown) => api.log.error({ err: error }, 'Old sign-ins were not cleared'))
  const timer = setInterval(sweep, SWEEP_EVERY).unref()
  api.addHook('onClose', async () => clearInterval(timer))
}
