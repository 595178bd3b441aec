import { DAY, HOUR } from '@domain/time'
import type { Command, Context } from '../context'
import type { Api } from '../http/api'
import { IDLE_LIFETIME } from './tokens'

/** Long enough for a host to look back at the night. */
const ABANDONED_GUEST_LIFETIME = 30 * DAY
const SWEEP_EVERY = HOUR / 4
const EXPIRING = [
  'signInFlows',
  'resetCodes',
  'wrongPasswords',
  'knownDevices',
  'blockedDevices',
] as const

/** Removes what can no longer be used. Every check also reads the expiry, so this only tidies. */
export async function sweepAccounts({ db, expiredBefore }: Command): Promise<void> {
  await db.deleteFrom('tokens').where('lastUsedAt', '<=', expiredBefore(IDLE_LIFETIME)).execute()
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<=', expiredBefore(0)).execute()
  }

  // A guest without a token can never come back to delete the account.
  const tokens = db.selectFrom('tokens').select('hash')
  const recentRequests = db
    .selectFrom('requests')
    .select('id')
    .where('updatedAt', '>', expiredBefore(ABANDONED_GUEST_LIFETIME))
  await db
    .deleteFrom('users')
    .where('email', 'is', null)
    .where('subject', 'is', null)
    .where(({ not, exists, ref }) => not(exists(tokens.where('userId', '=', ref('users.id')))))
    .where(({ not, exists, ref }) =>
      not(exists(recentRequests.where('accountId', '=', ref('users.id')))),
    )
    .execute()
}

export function keepSweeping(api: Api, context: Context): void {
  let timer: NodeJS.Timeout | undefined
  const sweep = (): Promise<void> =>
    context
      .command(sweepAccounts)
      .catch((error: unknown) => api.log.error({ err: error }, 'Old sign-ins were not cleared'))

  api.addHook('onReady', async () => {
    timer = setInterval(sweep, SWEEP_EVERY).unref()
  })
  api.addHook('onClose', async () => clearInterval(timer))
}
