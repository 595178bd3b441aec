import type { LiveEvent } from '@domain/events'
import { SYSTEM_CLOCK, trustedTime, type Clock } from '../common/clock'
import type { Settings } from '../common/settings'
import type { Db, Store } from './store'

/**
 * How a feature reaches those above it, which it cannot import. It adds what it needs to this
 * interface, and wiring.ts provides it.
 */
export interface Hooks {}

/** One transaction: authorise, change, commit, and only then tell those concerned. */
export interface Command {
  db: Db
  now: number
  expiredBefore: Context['expiredBefore']
  hooks: Hooks
  tell(topic: string, event: LiveEvent): void
}

/** What a read needs, in a command or outside one. */
export type Reader = Pick<Command, 'db' | 'now'>

export const readerOf = ({ db, now }: Context): Reader => ({ db, now: now() })

/** What every feature is given. */
export interface Context {
  store: Store
  /** For reading. */
  db: Db
  settings: Settings
  hooks: Hooks
  now(): number
  /**
   * What is dated before this has outlived `lifetime`, and may be deleted. Nothing has while the
   * clock may be wrong, so whatever deletes by age asks here, and never counts from `now`.
   */
  expiredBefore(lifetime: number): number
  command<Result>(work: (command: Command) => Promise<Result>): Promise<Result>
}

export function createContext(
  store: Store,
  settings: Settings,
  hooks: Hooks,
  clock: Clock = SYSTEM_CLOCK,
): Context {
  const { now } = clock
  const readTrustedTime = trustedTime(clock)
  const expiredBefore = (lifetime: number): number => (readTrustedTime() ?? 0) - lifetime
  return {
    store,
    db: store.db,
    settings,
    hooks,
    now,
    expiredBefore,
    command: work =>
      store.transact((db, notices) => {
        const told = new Set<string>()
        const tell = (topic: string, event: LiveEvent): void => {
          const key = topic + JSON.stringify(event)
          if (!told.has(key)) notices.push({ topic, event })
          told.add(key)
        }
        return work({ db, now: now(), expiredBefore, hooks, tell })
      }),
  }
}
