// A commit is safe once it is in SQLite's log. A checkpoint copies it on into the main file. If one
// fails, the log stays whole, and the next write reports the disk's fault.
import type { Database, Statement } from 'better-sqlite3'
import { SECOND } from '@domain/time'
import { threadsOf } from '../common/threads'
import type { Tasks } from './checkpointer'

const onThread = threadsOf<Tasks>(new URL('./checkpointer.js', import.meta.url))

const ERASE_INTERVAL = 30 * SECOND
// In pages of 4 kB.
const LARGE_COMMIT = 300
const USUAL_LOG = 1000
const LONGEST_LOG = 4000

/**
 * SQLite's own checkpoints would make a large commit take twice as long, with every call waiting.
 * Here those go to another thread, which a night's small commits never start.
 */
export class WriteAheadLog {
  private readonly readLength: Statement<[], { log: number }>
  private readonly timer = setInterval(() => this.erase(), ERASE_INTERVAL).unref()
  private length = 0
  private hasLargeCommit = false
  private copying: Promise<void> | null = null

  constructor(private readonly writer: Database) {
    writer.pragma('wal_autocheckpoint = 0')
    this.readLength = writer.prepare('pragma wal_checkpoint(NOOP)')
  }

  afterCommit(): void {
    const before = this.length
    this.length = this.lengthNow()
    const written = this.length < before ? this.length : this.length - before
    this.hasLargeCommit ||= written >= LARGE_COMMIT
    if (this.copying) return
    // The log starts again only once all of it is copied, which commits can keep the thread from.
    if (this.hasLargeCommit && this.length - written < LONGEST_LOG) this.copyOnThread()
    else if (this.length >= USUAL_LOG) this.checkpoint('PASSIVE')
  }

  /** Comes before the writer is closed, so that it is the last, and removes the log. */
  async close(): Promise<void> {
    // The thread alone does not keep the process running.
    this.timer.ref()
    await this.copying
    clearInterval(this.timer)
  }

  private lengthNow(): number {
    try {
      return this.readLength.get()!.log
    } catch {
      return this.length
    }
  }

  private copyOnThread(): void {
    const end = (): void => void (this.copying = null)
    this.hasLargeCommit = false
    this.copying = onThread('checkpoint', this.writer.name).then(end, end)
  }

  private checkpoint(mode: 'PASSIVE' | 'TRUNCATE'): void {
    this.hasLargeCommit = false
    try {
      this.writer.pragma(`wal_checkpoint(${mode})`)
    } catch {
      // The next write reports it.
    }
  }

  /** `secure_delete` clears deleted rows from the main file, but the log keeps its older pages. */
  private async erase(): Promise<void> {
    const { writer } = this
    if (this.copying) await this.copying
    if (!writer.open || writer.inTransaction) return
    // A backup that is reading must not make the server wait.
    const timeout = writer.pragma('busy_timeout', { simple: true })
    writer.pragma('busy_timeout = 0')
    this.checkpoint('TRUNCATE')
    writer.pragma(`busy_timeout = ${timeout}`)
  }
}
