import { setImmediate } from 'node:timers/promises'
import { expect, onTestFinished, test, vi } from 'vitest'
import { urgently, yieldToOthers } from '../../src/server/common/background'

test('long work waits for urgent work of many steps, but not for ever', async () => {
  let now = 0
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now)
  onTestFinished(() => clock.mockRestore())

  let steps = 0
  async function query() {
    while (++steps < 20) await setImmediate()
  }
  void urgently(query())
  await yieldToOthers()
  expect(steps).toBe(20)

  void urgently(new Promise(() => {}))
  const yielded = yieldToOthers()
  now += 1000
  await yielded
})
