import { expect, test } from 'vitest'
import { runAtOnce } from '@domain/job'
import { fromStorable, toStorable } from '@app/platform/storable'

test("a phone's storage gives back text, lists and typed arrays as they were", () => {
  const value = {
    words: {
      text: 'a "quoted"\nline 晚风',
      ends: Int32Array.from({ length: 20_000 }, (_, at) => -at),
    },
    part: new Int32Array([1, 2, 3]).subarray(1),
    none: new Int32Array(0),
    dates: [1799000000000],
    missing: undefined,
    nothing: null,
  }
  expect(fromStorable(runAtOnce(toStorable(value)))).toEqual(value)
})
