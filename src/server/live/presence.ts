import { randomUUID } from 'node:crypto'
import type { Reach } from '@domain/call'
import { SECOND } from '@domain/time'
import type { Command, Context } from '../db/context'
import { toFlag, type Db } from '../db/store'

const GATHER_MS = 100
const RENEW_EVERY = 4 * SECOND
const LEASE = 3 * RENEW_EVERY
const ACCOUNTS_PER_WRITE = 500

/** The reach of those accounts that any running server has a connection from. */
export async function readPresence(
  db: Db,
  now: number,
  accountIds: string[],
): Promise<Map<string, Reach>> {
  if (accountIds.length === 0) return new Map()
  const rows = await db
    .selectFrom('presence')
    .innerJoin('servers', 'servers.id', 'presence.serverId')
    .select(['presence.userId', 'presence.canAlert'])
    .where('presence.userId', 'in', accountIds)
    .where(({ between }) => between('servers.seenAt', now - LEASE, now + LEASE))
    .orderBy('presence.canAlert')
    .execute()
  return new Map(rows.map(row => [row.userId, row.canAlert ? 'reachable' : 'muted']))
}

/**
 * Shares who is connected here with the other servers. It writes when someone comes or goes, and
 * otherwise renews one lease, however many are connected.
 */
export class Presence {
  private readonly serverId = randomUUID()
  private readonly canAlert = new Map<string, boolean>()
  private readonly changed = new Set<string>()
  private readonly renewing: NodeJS.Timeout
  private gathering: NodeJS.Timeout | undefined
  private writing: Promise<void> | null = null
  private hasLease = false

  constructor(
    private readonly context: Context,
    private readonly onError: (error: unknown) => void,
  ) {
    this.renewing = setInterval(() => {
      if (this.canAlert.size + this.changed.size > 0) this.write()
    }, RENEW_EVERY).unref()
  }

  /** `canAlert` is undefined once the account has no connection here. */
  set(accountId: string, canAlert: boolean | undefined): void {
    if (this.canAlert.get(accountId) === canAlert) return
    if (canAlert === undefined) this.canAlert.delete(accountId)
    else this.canAlert.set(accountId, canAlert)
    this.changed.add(accountId)
    this.writeSoon()
  }

  async close(): Promise<void> {
    clearInterval(this.renewing)
    this.changed.clear()
    await this.writing
    clearTimeout(this.gathering)
    if (!this.hasLease) return
    await this.context
      .command(({ db }) => db.deleteFrom('servers').where('id', '=', this.serverId).execute())
      .catch(this.onError)
  }

  private writeSoon(): void {
    this.gathering ??= setTimeout(() => {
      this.gathering = undefined
      this.write()
    }, GATHER_MS).unref()
  }

  private write(): void {
    this.writing ??= this.writeBatch().finally(() => (this.writing = null))
  }

  private async writeBatch(): Promise<void> {
    const batch = [...this.changed].slice(0, ACCOUNTS_PER_WRITE)
    for (const accountId of batch) this.changed.delete(accountId)
    try {
      const keptLease = await this.context.command(async command => {
        const renewed = await this.renewLease(command)
        if (batch.length > 0) await this.store(command, batch)
        return renewed
      })
      if (this.hasLease && !keptLease) for (const id of this.canAlert.keys()) this.changed.add(id)
      this.hasLease = true
      if (this.changed.size > 0) this.writeSoon()
    } catch (error) {
      // The next renewal tries them again.
      for (const accountId of batch) this.changed.add(accountId)
      this.onError(error)
    }
  }

  /** False when there was none to renew: this server is new, or was taken for dead. */
  private async renewLease({ db, now }: Command): Promise<boolean> {
    const { numUpdatedRows } = await db
      .updateTable('servers')
      .set({ seenAt: now })
      .where('id', '=', this.serverId)
      .executeTakeFirst()
    if (numUpdatedRows > 0) return true
    await db
      .deleteFrom('servers')
      .where('seenAt', '<', now - LEASE)
      .execute()
    await db.insertInto('servers').values({ id: this.serverId, seenAt: now }).execute()
    return false
  }

  private async store(command: Command, accountIds: string[]): Promise<void> {
    const { serverId } = this
    const rows = accountIds
      .filter(userId => this.canAlert.has(userId))
      .map(userId => ({ userId, serverId, canAlert: toFlag(this.canAlert.get(userId)!) }))
    await command.db
      .deleteFrom('presence')
      .where('serverId', '=', serverId)
      .where('userId', 'in', accountIds)
      .execute()
    if (rows.length > 0) await command.db.insertInto('presence').values(rows).execute()
    await command.hooks.presenceChanged(command, accountIds)
  }
}
