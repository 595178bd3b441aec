import Joi from 'joi'
import { HOUR } from '@domain/time'
import type { Tonight } from '@domain/venue'
import type { Context } from '../context'
import { replySchema } from '../http/api'
import { sessionReply, sessionsOf, toSession } from './rows'

/** How long a closed session still counts as tonight, for the host and in My Requests. */
export const CLOSED_NIGHT_STAYS_FOR = 6 * HOUR

const count = Joi.number().integer()

export const tonightReply = replySchema<Tonight>({
  session: sessionReply.allow(null),
  next: sessionReply.allow(null),
  counts: replySchema<Tonight['counts']>({
    pending: count,
    accepted: count,
    upnext: count,
    sung: count,
  }),
  canReopen: Joi.boolean(),
  restorable: count,
})

export async function readTonight({ db, now }: Context, venueId: string): Promise<Tonight> {
  const { open, scheduled, closed } = await sessionsOf(db, venueId)
  const session =
    open ??
    closed.find(
      ({ openedAt, closedAt }) => openedAt !== null && closedAt! > now() - CLOSED_NIGHT_STAYS_FOR,
    )
  const groups = session
    ? await db
        .selectFrom('requests')
        .select(({ fn }) => [
          'status',
          fn.countAll().as('requests'),
          fn.count('positionAtClose').as('restorable'),
        ])
        .where('sessionId', '=', session.id)
        .where('replacedBy', 'is', null)
        .groupBy('status')
        .execute()
    : []
  const total = (status: string, of: 'requests' | 'restorable' = 'requests'): number =>
    Number(groups.find(group => group.status === status)?.[of] ?? 0)

  return {
    session: session ? toSession(session) : null,
    next: scheduled ? toSession(scheduled) : null,
    counts: {
      pending: total('pending'),
      accepted: total('accepted'),
      upnext: total('upnext'),
      sung: total('sung'),
    },
    canReopen: session?.state === 'closed' && session.closesAt > now(),
    restorable: total('cancelled', 'restorable'),
  }
}
