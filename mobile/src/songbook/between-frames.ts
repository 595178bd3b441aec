import { useEffect, useState } from 'react'
import { runInSlices, type Job, type Scheduler } from '@domain/job'
import { nextTask } from '@app/platform/next-task'

/** Leaves room for touches and frames. */
export const BETWEEN_FRAMES: Scheduler = {
  now: () => Date.now(),
  pause: nextTask,
}

type Start<Result> = (() => Job<Result>) | null

/**
 * Runs long work between frames, and gives its last result meanwhile. A new `start` drops the work
 * in hand, so it must be memoised.
 */
export function useLatestJob<Result>(start: Start<Result>): {
  result: Result | null
  isCurrent: boolean
} {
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
  return { result: done?.result ?? null, isCurrent: done?.start === start }
}

/** The same, but it gives null until the work in hand is done. */
export function useJob<Result>(start: Start<Result>): Result | null {
  const { result, isCurrent } = useLatestJob(start)
  return isCurrent ? result : null
}
