import { useEffect, useState } from 'react'
import { runInSlices, type Job, type Scheduler } from '@domain/job'
import { nextTask } from '@app/platform/next-task'

/** Leaves room for touches and frames. */
export const BETWEEN_FRAMES: Scheduler = {
  now: () => Date.now(),
  pause: nextTask,
}

/**
 * Runs long work between frames, and gives null until it is done. A new `start` drops the work in
 * hand, so it must be memoised.
 */
export function useJob<Result>(start: (() => Job<Result>) | null): Result | null {
  const [done, setDone] = useState<{ start: unknown; result: Result } | null>(null)
  useEffect(() => {
    if (!start) return
    let isWanted = true
    const pause = (): Promise<unknown> =>
      isWanted ? BETWEEN_FRAMES.pause() : new Promise(() => undefined)
    void runInSlices(start(), { ...BETWEEN_FRAMES, pause }).then(result => {
      if (isWanted) setDone({ start, result })
    })
    return () => void (isWanted = false)
  }, [start])
  return done?.start === start ? done.result : null
}
