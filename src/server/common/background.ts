import { setImmediate } from 'node:timers/promises'
import { runInSlices, type Job } from '@domain/job'

/** Lets the server answer others in the middle of long work. */
export const yieldToOthers = (): Promise<void> => setImmediate()

export const runInBackground = <Result>(job: Job<Result>): Promise<Result> =>
  runInSlices(job, { now: () => performance.now(), pause: yieldToOthers })
