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
    // The key or tap that asked for the work is painted first.
    const frame = requestAnimationFrame(async () => {
      await pause()
      const result = await runInSlices(start(), { ...BETWEEN_FRAMES, pause })
      if (isWanted) setDone({ start, result })
    })
    return () => {
      isWanted = false
      cancelAnimationFrame(frame)
    }
  }, [start])
  return { result: done?.result ?? null, isCurrent: done?.start === start }
}

/** The same, but it gives null until the work in hand is done. */
export function useJob<Result>(start: Start<Result>): Result | null {
  const { result, isCurrent } = useLatestJob(start)
  return isCurrent ? result : null
}
