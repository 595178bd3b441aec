import { expect, test } from 'vitest'
import { estimateWait } from '@domain/estimate'
import { MINUTE, toInstant } from '@domain/time'
import { expectedCall, forecastOf, mayNotFit } from '@domain/wait'
import { describeSongTime } from '@app/alerts/wait'

const NOW = Date.parse('2027-01-08T21:00:00Z')
const PACE = { turnLength: 5 * MINUTE, currentTurnAt: null, newcomers: null }
const after = minutes => NOW + minutes * MINUTE

test.each([false, true])('the finish counts every song, calling ahead: %s', callsAhead => {
  const queue = Array.from({ length: 24 }, (_wait, index) =>
    estimateWait(index + 1, { ...PACE, callsAhead }, NOW),
  )
  expect(forecastOf(queue, NOW).finishAt).toBe(after(120))
})

test('a song that fits only if others drop out may not fit', () => {
  const wait = { ...estimateWait(24, PACE, NOW), closesAt: toInstant(after(112)) }
  expect(expectedCall(wait, NOW)).toBe(after(110))
  expect(mayNotFit(wait, NOW)).toBe(true)
})

test('a far song that newcomers can pass says that it may be later', () => {
  const pace = { ...PACE, newcomers: { position: 3, lately: 2 } }
  const timeAt = (position, ofNight) =>
    describeSongTime({ ...estimateWait(position, ofNight, NOW), utcOffsetMin: 0 }, NOW)
  expect(timeAt(12, pace)).toMatch(/^You sing around .* or later$/)
  for (const time of [timeAt(4, pace), timeAt(12, PACE)]) expect(time).not.toMatch(/later/)
})
