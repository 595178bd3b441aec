// Looks after a SQLite data folder while its server runs. The reading and copying are done by this
// program's own commands, in a process of low priority, so that no night waits for them.
import { execFile } from 'node:child_process'
import { existsSync, statSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { constants, setPriority } from 'node:os'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { MINUTE } from '@domain/time'
import type { Context } from '../db/context'
import { DamagedFile } from '../db/faults'
import {
  backupFile,
  backupFolderOf,
  freeBytesIn,
  outdatedBackups,
  sqliteFileIn,
  writingIn,
  type DataLocation,
} from '../db/folders'
import type { Api } from '../http/api'

/** The exit code of `check` when it finds a database or a backup damaged. */
export const EXIT_DAMAGED = 3

const FIRST_ROUND_AFTER = MINUTE
const SHORTEST_REST = 10 * MINUTE
/** So a large database is being read for at most a fiftieth of the time. */
const REST_FOR_EACH_MS = 50
/** A backup must leave the server this much, beside room for its database to double. */
const SPARE_BYTES = 50_000_000

export class Upkeep {
  private readonly stopping = new AbortController()

  constructor(
    private readonly api: Api,
    private readonly context: Context,
    private readonly location: DataLocation,
    private readonly program: string,
  ) {}

  async start(): Promise<void> {
    let rest = FIRST_ROUND_AFTER
    const { signal } = this.stopping
    while (await sleep(rest, true, { signal }).catch(() => false)) {
      const startedAt = performance.now()
      await this.doRound()
      rest = Math.max(SHORTEST_REST, (performance.now() - startedAt) * REST_FOR_EACH_MS)
    }
  }

  stop(): void {
    this.stopping.abort()
  }

  async doRound(): Promise<void> {
    const { context, location } = this
    const todays = backupFile(location, context.now(), 'daily')
    try {
      await this.run('check')
      if (!existsSync(todays)) await this.backUp(todays)
      await this.prune(todays)
    } catch (error) {
      if (this.stopping.signal.aborted) return
      if (error instanceof DamagedFile) this.api.damage = error
      this.api.log.error({ err: error }, 'The data could not be checked and backed up')
    }
  }

  private async backUp(file: string): Promise<void> {
    const folder = backupFolderOf(this.location)
    const needed = 2 * statSync(sqliteFileIn(this.location.dataDir)).size + SPARE_BYTES
    if ((await writingIn(folder, async () => freeBytesIn(folder))) < needed) {
      throw new Error(`The disk that holds ${folder} has too little room for a backup.`)
    }
    await this.run('backup', file)
  }

  private async prune(todays: string): Promise<void> {
    const trustedTime = this.context.expiredBefore(0)
    const outdated = trustedTime > 0 ? outdatedBackups(this.location, trustedTime) : []
    if (outdated.length === 0) return
    try {
      await this.run('check', todays)
    } catch (error) {
      if (!(error instanceof DamagedFile)) throw error
      await rm(todays)
      await this.backUp(todays)
    }
    for (const path of outdated) if (path !== todays) await rm(path, { recursive: true })
  }

  private async run(command: 'check' | 'backup', ...files: string[]): Promise<void> {
    const { dataDir } = this.location
    const running = promisify(execFile)(
      process.execPath,
      [this.program, command, `--data-dir=${dataDir}`, '--database-url=', '--', ...files],
      { signal: this.stopping.signal },
    )
    const { pid } = running.child
    try {
      if (pid) setPriority(pid, constants.priority.PRIORITY_LOW)
    } catch {
      // It does the same work at any priority.
    }
    await running.catch((error: Error & { code?: unknown; stderr?: string }) => {
      const message = error.stderr?.trim() || error.message
      throw error.code === EXIT_DAMAGED ? new DamagedFile(message) : new Error(message)
    })
  }
}
