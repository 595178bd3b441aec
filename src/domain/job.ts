/** Long work that yields often, so that whoever runs it can let other things happen. */
export type Job<Result> = Generator<void, Result, void>

export interface Scheduler {
  /** Milliseconds, from any starting point. */
  now(): number
  pause(): Promise<unknown>
}

const SLICE_MS = 12

export async function runInSlices<Result>(job: Job<Result>, scheduler: Scheduler): Promise<Result> {
  let pauseAt = scheduler.now() + SLICE_MS
  for (;;) {
    const step = job.next()
    if (step.done) return step.value
    if (scheduler.now() < pauseAt) continue
    await scheduler.pause()
    pauseAt = scheduler.now() + SLICE_MS
  }
}

/** For a job that is known to be small. */
export function runAtOnce<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next()
    if (step.done) return step.value
  }
}

/** Steps between yields, for a step that handles text and for one that moves a number. */
export const TEXT_STEPS = 250
export const NUMBER_STEPS = 8000

/** Calls `work` on 0 up to `count`, a chunk at a time. */
export function* inChunks(
  count: number,
  chunkSize: number,
  work: (from: number, to: number) => void,
): Job<void> {
  for (let from = 0; from < count; from += chunkSize) {
    work(from, Math.min(count, from + chunkSize))
    yield
  }
}

/** The indexes of `keys` in a stable ascending order. A built-in sort could not be paused. */
export function* sortedOrder(keys: readonly string[]): Job<Int32Array> {
  const count = keys.length
  let source = new Int32Array(count)
  let target = new Int32Array(count)
  for (let index = 0; index < count; index++) source[index] = index

  for (let width = 1; width < count; width *= 2) {
    let [left, middle, right, end] = [0, 0, 0, 0]
    yield* inChunks(count, NUMBER_STEPS, (from, to) => {
      for (let index = from; index < to; index++) {
        if (index === end) {
          left = index
          middle = right = Math.min(count, index + width)
          end = Math.min(count, middle + width)
        }
        const takeLeft =
          right === end || (left < middle && keys[source[left]] <= keys[source[right]])
        target[index] = source[takeLeft ? left++ : right++]
      }
    })
    ;[source, target] = [target, source]
  }
  return source
}
