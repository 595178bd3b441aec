import type { Pacer } from '@domain/search/job'

/** Leaves room for touches and frames. */
export const BETWEEN_FRAMES: Pacer = {
  now: () => Date.now(),
  pause: () => new Promise<void>(resume => setTimeout(resume, 0)),
}
