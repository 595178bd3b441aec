import { SECOND } from '@domain/time'
import { pause } from '@app/lib/async'

const REST_MS = 150
/** A fetch on a dead link must not hold up the next for its whole time-out. */
const PATIENCE = 3 * SECOND

/** Runs a job at once, and once more afterwards for any number of askings that came meanwhile. */
export function createCoalescer(): (name: string, job: () => Promise<unknown>) => void {
  const runs = new Map<string, { startedAt: number; askedAgain: boolean }>()

  return async function run(name, job) {
    const current = runs.get(name)
    // By the clock as well, since some phones stop an app's timers while it is out of sight.
    if (current && Date.now() - current.startedAt < PATIENCE) {
      current.askedAgain = true
      return
    }
    const mine = { startedAt: Date.now(), askedAgain: false }
    runs.set(name, mine)
    await Promise.race([Promise.allSettled([job(), pause(REST_MS)]), pause(PATIENCE)])
    if (runs.get(name) !== mine) return
    runs.delete(name)
    if (mine.askedAgain) void run(name, job)
  }
}
