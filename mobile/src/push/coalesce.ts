import { SECOND } from '@domain/time'

const REST_MS = 150
/** A fetch on a dead link must not hold up the next for its whole time-out. */
const PATIENCE = 3 * SECOND

const pause = (ms: number): Promise<void> => new Promise(done => setTimeout(done, ms))

/** Runs a job at once, and once more afterwards for any number of askings that came meanwhile. */
export function createCoalescer(): (name: string, job: () => Promise<unknown>) => void {
  const askedAgain = new Map<string, boolean>()

  return async function run(name, job) {
    if (askedAgain.has(name)) return void askedAgain.set(name, true)
    do {
      askedAgain.set(name, false)
      await Promise.race([Promise.allSettled([job(), pause(REST_MS)]), pause(PATIENCE)])
    } while (askedAgain.get(name))
    askedAgain.delete(name)
  }
}
