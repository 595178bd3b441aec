import { EventEmitter, once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { sql } from 'kysely'
import pg from 'pg'
import { SECOND } from '@domain/time'
import { connectionSettings, throwUnreachable } from './postgres-dialect'
import type { Db, Notice } from './store'

const CHANNEL = 'karaoke_notices'
/** NOTIFY refuses a payload of this many bytes or more. */
const PAYLOAD_LIMIT = 8000
/** Goes in place of a notice that is too long, and makes every app fetch again. */
const GAP = 'gap'
const HEARTBEAT = 3 * SECOND
const RECONNECT_DELAY = SECOND / 2

/** PostgreSQL delivers these when the transaction commits, in order, and never if it does not. */
export async function sendNotices(transaction: Db, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return
  const payloads = notices
    .map(notice => JSON.stringify(notice))
    .map(payload => (Buffer.byteLength(payload) < PAYLOAD_LIMIT ? payload : GAP))
  // Commits that notify take turns at one lock, which only the disk can hold up.
  await sql`select pg_notify(${CHANNEL}, payload), set_config('lock_timeout', '0', true)
    from unnest(${payloads}::text[]) as payload`.execute(transaction)
}

/** Keeps one connection listening. What is sent while it is down is lost, so it reports a gap. */
export class NoticeListener extends EventEmitter<{ notice: [Notice]; gap: [] }> {
  isListening = false
  private readonly stopping = new AbortController()
  private running: Promise<void> = Promise.resolve()

  constructor(private readonly url: string) {
    super()
  }

  async start(): Promise<void> {
    this.running = this.keepListening(await this.listen().catch(throwUnreachable))
  }

  async stop(): Promise<void> {
    this.stopping.abort()
    await this.running
  }

  private async listen(): Promise<pg.Client> {
    const client = new pg.Client({ ...connectionSettings(this.url), query_timeout: HEARTBEAT })
    client.on('error', () => (this.isListening = false))
    client.on('notification', ({ payload = GAP }) =>
      payload === GAP ? this.emit('gap') : this.emit('notice', JSON.parse(payload)),
    )
    try {
      await client.connect()
      await client.query(`listen ${CHANNEL}`)
    } catch (error) {
      await client.end()
      throw error
    }
    this.isListening = true
    return client
  }

  /** A connection that a router has silently dropped shows only by not answering. */
  private async watch(client: pg.Client): Promise<void> {
    const heartbeat = setInterval(
      () => client.query('select 1').catch(() => client.connection.stream.destroy()),
      HEARTBEAT,
    )
    await once(client, 'end', { signal: this.stopping.signal }).catch(() => {})
    clearInterval(heartbeat)
    this.isListening = false
    await client.end()
  }

  private async keepListening(first: pg.Client): Promise<void> {
    await this.watch(first)
    while (!this.stopping.signal.aborted) {
      await sleep(RECONNECT_DELAY)
      const client = await this.listen().catch(() => null)
      if (!client) continue
      this.emit('gap')
      await this.watch(client)
    }
  }
}
