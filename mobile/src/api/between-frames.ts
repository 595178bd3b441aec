import type { Scheduler } from '@domain/job'
import { nextTask } from '../platform/next-task'

/** Leaves room for touches and frames. */
export const BETWEEN_FRAMES: Scheduler = {
  now: () => Date.now(),
  pause: nextTask,
}
