import type { LiveEvent } from '@domain/events'
import type { Db, Store } from './db/store'
import type { Settings } from './settings'

/** One transaction: authorise, change, commit, and only then tell those concerned. */
export interface Command {
  db: Db
  now: number
  tell(topic: string, event: LiveEvent): void
}

/** What every feature is given. */
export interface Context {
  store: Store
  /** For reading. */
  db: Db
  settings: Settings
  now(): number
  command<Result>(work: (command: Command) => Promise<Result>): Promise<Result>
}

/** The one place where the server reads the time. */
const systemClock = (): number => Date.now()

export function createContext(store: Store, settings: Settings, now = systemClock): Context {
  return {
    store,
    db: store.db,
    settings,
    now,
    command: work =>
      store.transact((db, notices) => {
        const told = new Set<string>()
        const tell = (topic: string, event: LiveEvent): void => {
          const key = topic + JSON.stringify(event)
          if (!told.has(key)) notices.push({ topic, event })
          told.add(key)
        }
        return work({ db, now: now(), tell })
      }),
  }
}
