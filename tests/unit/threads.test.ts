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

test('a task gets its own parts, whatever became of those before', async () => {
  expect(await run('firstByte', null, [Uint8Array.of(1), Uint8Array.of(2)])).toBe(1)
  expect(await run('firstByte', null, [Uint8Array.of(3)])).toBe(3)
  function* failing() {
    yield Uint8Array.of(4)
    throw new Error('The read failed.')
  }
  await expect(run('firstByte', null, failing())).rejects.toThrow('The read failed.')
  expect(await run('firstByte', null, [Uint8Array.of(5)])).toBe(5)
})
