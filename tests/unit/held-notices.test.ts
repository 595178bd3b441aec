import { expect, onTestFinished, test, vi } from 'vitest'
import { HeldNotices } from '../../src/server/live/held-notices'

test('steps that stop without a last one are announced once, after a quiet time', () => {
  vi.useFakeTimers()
  onTestFinished(() => void vi.useRealTimers())
  const told = []
  const held = new HeldNotices(({ event }) => told.push(event))
  for (let step = 0; step < 5; step++) {
    held.pass({ topic: 'venue', event: { type: 'songbook', moreToCome: true } })
    vi.advanceTimersByTime(9000)
  }
  held.pass({ topic: 'venue', event: { type: 'status' } })
  expect(told).toEqual([{ type: 'status' }])
  vi.runAllTimers()
  expect(told).toEqual([{ type: 'status' }, { type: 'songbook' }])
})
