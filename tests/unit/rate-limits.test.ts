import { expect, test } from 'vitest'
import { createRateLimiter, networkOf, RATE_LIMITS } from '../../src/server/http/rate-limits'

test('a limit lasts until its minute is over', () => {
  let elapsed = 0
  const spend = createRateLimiter(1, () => elapsed)
  for (let count = 0; count < RATE_LIMITS.imports; count++) spend('imports', 'robin')

  elapsed = 59_500
  expect(() => spend('imports', 'robin')).toThrow('Try again in 1 s')
  elapsed = 60_000
  expect(() => spend('imports', 'robin')).not.toThrow()
})

test.each([
  ['198.51.100.7', '198.51.100.7'],
  ['::ffff:198.51.100.7', '::ffff:198.51.100.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8:1:2::9', '2001:db8:1:2'],
  ['2001:db8::3:4:5:6:7', '2001:db8:0:3'],
  ['::1', '0:0:0:0'],
])('%s counts as %s', (ip, network) => {
  expect(networkOf({ ip })).toBe(network)
})
