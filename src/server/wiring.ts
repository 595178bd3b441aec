// The one place where features react to each other. Each declares in `Hooks` what it needs.
import { HOUR } from '@domain/time'
import * as accounts from './accounts'
import type { Command, Context, Hooks } from './db/context'
import type { Api } from './http/api'
import { stageTopic, userTopic } from './live/topics'
import * as night from './night'
import * as openkj from './openkj'
import * as songbook from './songbook'
import * as venues from './venues'

const SWEEP_EVERY = HOUR / 4

export const HOOKS: Hooks = {
  hostCreated: songbook.createSongbook,
  async hostChanged(command, accountId) {
    for (const venue of await venues.venuesOwnedBy(command.db, accountId))
      venues.tellVenue(command, venue)
  },
  passwordReplaced: openkj.endKeyWithPassword,
  eraseHostData: songbook.eraseBook,
  async accountDeleted(command, { id, role }) {
    if (role === 'host') await venues.removeHostVenues(command, id)
    await venues.stopHelpingEverywhere(command, id)
    await night.withdrawPatron(command, id)
  },
  countActiveVenues: venues.countActiveVenues,
  planChanged: venues.markHostVenuesDue,

  advanceVenue: night.advanceVenue,
  currentSessions: night.currentSessions,
  venueEdited: night.followVenueEdit,
  refuseBlocked: night.refuseBlocked,
  venueDeleted: night.endNightsAt,

  async identify(context, credential) {
    if ('token' in credential) {
      const caller = await accounts.findCaller(context, credential.token)
      return caller && { topic: userTopic(caller.id), accountId: caller.id }
    }
    const venueId = await night.findStageVenueId(context.db, credential.stageKey)
    return venueId ? { topic: stageTopic(venueId), accountId: null } : undefined
  },
  missedEvents: night.missedEvents,
  callDelivered: night.markDelivered,
  presenceChanged: night.tellReachChanged,
}

export async function sweepAccounts(command: Command): Promise<void> {
  await accounts.deleteExpiredSignIns(command)
  await night.deleteExpiredBlocks(command)
  await night.deleteOldHandOvers(command)
  await accounts.deleteAbandonedGuests(command, accountId =>
    night.hasRecentRequests(command, accountId),
  )
}

export function keepSweeping(api: Api, context: Context): void {
  const sweep = (): Promise<void> =>
    context
      .command(sweepAccounts)
      .catch((error: unknown) => api.log.error({ err: error }, 'Old sign-ins were not cleared'))
  const finishDeletions = (): Promise<void> =>
    accounts
      .finishDeletions(context)
      .catch((error: unknown) => api.log.error({ err: error }, 'A deleted account was not erased'))
  const timer = setInterval(() => sweep().then(finishDeletions), SWEEP_EVERY).unref()
  api.addHook('onReady', async () => void finishDeletions())
  api.addHook('onClose', async () => clearInterval(timer))
}
