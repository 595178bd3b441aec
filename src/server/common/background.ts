import { setImmediate, setTimeout } from 'node:timers/promises'
import { runInSlices, type Job } from '@domain/job'

/** So that long work still ends on a server that is never idle. */
const LONGEST_YIELD_MS = 25

let urgentCount = 0

/** For work of many short waits, each of which would otherwise queue behind a slice of long work. */
export function urgently<Result>(work: Promise<Result>): Promise<Result> {
  urgentCount += 1
  return work.finally(() => (urgentCount -= 1))
}

/** Lets the server answer others in the middle of long work. */
export async function yieldToOthers(): Promise<void> {
  const until = performance.now() + LONGEST_YIELD_MS
  await setImmediate()
  while (urgentCount > 0 && performance.now() < until) await setTimeout(1)
}

export const runInBackground = <Result>(job: Job<Result>): Promise<Result> =>
  runInSlices(job, { now: () => performance.now(), pause: yieldToOthers })
