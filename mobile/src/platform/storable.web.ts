// IndexedDB takes objects and typed arrays as they are, so there is nothing to parse when they are
// read. They pass for text only so that `storage` has one type on every device.
import type { Job } from '@domain/job'

export function* toStorable(value: unknown): Job<string> {
  yield
  return value as string
}

export const fromStorable = <Value>(stored: string): Value => stored as Value
