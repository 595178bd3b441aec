import { expect, test } from 'vitest'
import { threadsOf } from '../../src/server/common/threads'

const run = threadsOf(new URL('../fixtures/threads/tasks.js', import.meta.url))

test('a task runs on another thread, which is given its arrays and used again', async () => {
  const numbers = Int32Array.of(1, 2)
  const first = await run('double', { numbers })
  expect([...first.doubled]).toEqual([2, 4])
  expect(first.threadId).toBeGreaterThan(0)
  expect(numbers).toHaveLength(0)

  const whole = Int32Array.of(3, 4)
  const second = await run('double', { numbers: whole.subarray(1) })
  expect([...second.doubled]).toEqual([8])
  expect(second.threadId).toBe(first.threadId)
  expect([...whole]).toEqual([3, 4])
})

test('a task that throws fails alone', async () => {
  await expect(run('fail', null)).rejects.toThrow('The task failed.')
  expect([...(await run('double', { numbers: Int32Array.of(5) })).doubled]).toEqual([10])
})
