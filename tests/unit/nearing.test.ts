import { expect, test } from 'vitest'
import { AlertPresenter } from '@app/alerts/alert-presenter'
import { describeClock, describeSongTime, planWait } from '@app/alerts/wait'
import { MINUTE, toInstant } from '../../src/domain/time'

const START = Date.parse('2027-01-08T21:00:00Z')
const at = minutes => START + minutes * MINUTE
const queued = (position, minutes, fields) => ({
  id: 'a',
  status: 'accepted',
  position,
  turnsAhead: position - 1,
  expectedAt: toInstant(at(minutes)),
  shortestWaitSec: 0,
  utcOffsetMin: 60,
  songSnapshot: { title: 'Daisy Bell' },
  call: null,
  ...fields,
})
const clock = minutes => describeClock(at(minutes), queued(1, 0))

function phoneWith(headsUpAt, memory = { sounded: [], closed: [] }) {
  const phone = { now: START, raised: [], showing: [], memory }
  phone.presenter = new AlertPresenter({
    memory,
    saveMemory: saved => (phone.memory = saved),
    now: () => phone.now,
    isSwitchedOn: () => true,
    isInFront: () => false,
    headsUpAt: () => headsUpAt,
    raise: async ({ body }) => phone.raised.push(body) > 0,
    withdraw: () => undefined,
    show: alerts => (phone.showing = alerts.map(({ body }) => body)),
    acknowledge: () => undefined,
  })
  phone.sees = (...requests) => phone.presenter.onRequests(requests)
  return phone
}

test.each([
  ['step by step', [5, 4, 3, 2, 1], [0, 0, 1, 1, 1]],
  ['when the queue jumps past the mark', [6, 2, 1], [0, 1, 1]],
  ['when accepted inside it', [2, 1], [1, 1]],
  ['again after being moved out of it', [3, 2, 3, 6, 3], [1, 1, 1, 1, 2]],
])('a heads-up for three ahead comes once, %s', (_how, positions, counts) => {
  const phone = phoneWith(3)
  const countAt = position => {
    phone.sees(queued(position, 30))
    return phone.raised.length
  }
  expect(positions.map(countAt)).toEqual(counts)
})

test('a heads-up counts only singers who are here, and follows the line quietly', () => {
  const phone = phoneWith(3)
  phone.sees(queued(6, 30, { turnsAhead: 2 }), queued(7, 35, { id: 'b', turnsAhead: 2 }))
  phone.sees(queued(4, 30, { turnsAhead: 0 }))
  expect(phone.raised).toEqual(['Daisy Bell is number 3 in line. Stay close.'])
  expect(phone.showing).toEqual(['Daisy Bell is at the top of the queue. Stay close.'])
})

test('the time holds while the estimate wobbles, and slips later in silence', () => {
  const phone = phoneWith(1)
  const toldAfter = minutes => {
    phone.sees(queued(9, minutes))
    return (phone.memory.told.a - START) / MINUTE
  }
  expect([41, 43, 37, 44, 36, 48].map(toldAfter)).toEqual([40, 40, 40, 40, 40, 50])
  expect(phone.raised).toEqual([])
})

test('small steps forward add up to one alert, also across a restart', () => {
  const first = phoneWith(1)
  for (const minutes of [40, 38, 36]) first.sees(queued(9, minutes))
  const phone = phoneWith(1, first.memory)
  for (const minutes of [34, 33, 34]) phone.sees(queued(8, minutes))
  const news = `You sing Daisy Bell around ${clock(35)}, not ${clock(40)}.`
  expect([first.raised, phone.raised, phone.showing]).toEqual([[], [news], [news]])

  phone.sees(queued(12, 55))
  expect(phone.showing).toEqual([])
})

test('a jump to the mark buzzes once, not twice', () => {
  const phone = phoneWith(2)
  phone.sees(queued(9, 40))
  phone.sees(queued(2, 8))
  phone.sees(queued(2, 8))
  expect(phone.raised).toHaveLength(1)
  expect(phone.showing).toEqual(phone.raised)
})

test('a time that slipped by the clock alone is what the next list is compared with', () => {
  const phone = phoneWith(1)
  phone.sees(queued(5, 20, { shortestWaitSec: 20 * 60 }))
  phone.now = at(15)
  phone.presenter.followClock()
  phone.sees(queued(4, 28))
  expect(phone.raised).toEqual([`You sing Daisy Bell around ${clock(30)}, not ${clock(35)}.`])
})

test("the time is of the song, not of the call, by the venue's clock", () => {
  const request = queued(7, 35, { leadSec: 300 })
  expect(describeSongTime(request, START)).toMatch(/^You sing around (22:40|10:40 pm)$/)
  expect(planWait(request, true, START)).toMatchObject({
    title: `Position 7 in the queue · You sing around ${clock(40)}`,
    remindAt: at(33),
  })
})

test.each([
  ['any moment', queued(1, 0.5)],
  ['past the close', queued(9, 40, { closesAt: toInstant(at(30)) })],
  ['for a singer who is away', queued(9, 40, { away: true })],
])('no time is given %s', (_when, request) => {
  expect(describeSongTime(request, START)).toBeNull()
})
