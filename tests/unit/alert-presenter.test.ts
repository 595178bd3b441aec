import { expect, test, vi } from 'vitest'
import { AlertPresenter } from '@app/alerts/alert-presenter'
import { createLocalPushService } from '@app/alerts/push-service'
import { planWait, soonestRequest } from '@app/alerts/wait'
import { describeReceipt } from '@app/queue/calling/wording'
import { obstacleOf } from '@app/alerts/wording'
import { MINUTE, toInstant } from '../../src/domain/time'

const NOW = Date.parse('2027-01-08T21:00:00Z')
const song = { artist: 'Harry Dacre', title: 'Daisy Bell' }
const summonsAt = at => ({ requestId: 'a', calledAt: toInstant(at), keyChange: 0, ...song })
const request = fields => ({
  id: 'a',
  status: 'accepted',
  position: null,
  keyChange: 0,
  songSnapshot: song,
  call: null,
  ...fields,
})
const called = (answer = null) =>
  request({ status: 'upnext', call: { calledAt: toInstant(NOW), answer } })

function openDesk(overrides) {
  const device = {
    memory: { sounded: [], closed: [] },
    saveMemory: memory => (device.memory = memory),
    now: () => NOW,
    isSwitchedOn: () => true,
    isInFront: () => true,
    raise: vi.fn(async () => true),
    withdraw: vi.fn(),
    show: alerts => (device.showing = alerts),
    showing: [],
    acknowledge: vi.fn(),
    ...overrides,
  }
  const presenter = new AlertPresenter(device)
  const push = createLocalPushService()
  push.onMessage(event => presenter.onEvent(event))
  const call = (at = NOW) => push.emit({ type: 'upnext', requestId: 'a', summons: summonsAt(at) })
  return { presenter, device, call }
}

test('after a restart a call shows again without sounding, unless it was closed', () => {
  const first = openDesk()
  first.call()
  const second = openDesk({ memory: first.device.memory })
  second.call()
  expect(second.device.showing).toHaveLength(1)
  expect(second.device.raise).not.toHaveBeenCalled()

  second.presenter.close(second.device.showing[0].key)
  const third = openDesk({ memory: second.device.memory })
  third.call()
  expect(third.device.showing).toEqual([])
  expect(third.device.acknowledge).toHaveBeenCalled()
})

test('a call found by polling alerts, and the same call as an event does not alert again', () => {
  const { presenter, device, call } = openDesk()
  presenter.onRequests([called()])
  call()
  expect(device.raise).toHaveBeenCalledTimes(1)
})

test('a list or a replay from before a call does not end it', () => {
  const { presenter, device, call } = openDesk()
  call(NOW + MINUTE)
  presenter.onRequests([request({ position: 1 })])
  presenter.onRequests([called('declined')])
  call(NOW)
  expect(device.showing).toMatchObject([{ summons: summonsAt(NOW + MINUTE) }])
  expect(device.raise).toHaveBeenCalledTimes(1)
})

test.each([
  ['sung', [request({ status: 'sung' })]],
  ['cancelled', [request({ status: 'cancelled' })]],
  ['answered elsewhere', [called('coming')]],
  ['put back', []],
])('a call is withdrawn once it is %s', (_how, requests) => {
  const { presenter, device, call } = openDesk()
  call()
  device.withdraw.mockClear()
  presenter.onRequests(requests)
  expect(device.showing).toEqual([])
  expect(device.withdraw).toHaveBeenCalledWith('call')
})

test('with alerts switched off nothing shows, and the host is not told Delivered', () => {
  const { device, call } = openDesk({ isSwitchedOn: () => false })
  call()
  expect(device.showing).toEqual([])
  expect(device.raise).not.toHaveBeenCalled()
  expect(device.acknowledge).not.toHaveBeenCalled()
})

test('a heads-up sounds once each time that the singer reaches the top, even if dismissed', () => {
  const { presenter, device } = openDesk()
  const seeAt = position => {
    presenter.onRequests([request({ position })])
    return [device.showing.length, device.raise.mock.calls.length]
  }
  expect([2, 1, 1, 2, 1].map(seeAt).join(' ')).toBe('0,0 1,1 1,1 0,1 1,2')
  presenter.close(device.showing[0].key)
  expect([1, 3, 1].map(seeAt).join(' ')).toBe('0,2 0,2 1,3')
})

test('a call stops by the clock after the close, and a list does not start it again', () => {
  let now = NOW
  const { presenter, device, call } = openDesk({ now: () => now })
  const closed = called()
  closed.call.ringsUntil = toInstant(NOW + MINUTE)
  presenter.onRequests([closed])
  presenter.followClock()
  expect(device.showing).toHaveLength(1)

  now += MINUTE
  presenter.followClock()
  expect(device.showing).toEqual([])
  presenter.onRequests([closed])
  expect(device.showing).toEqual([])

  // The night was opened again, and this list is from before that.
  call(now)
  presenter.followClock()
  expect(device.showing).toHaveLength(1)
})

test('the wait follows the request that will be called first', () => {
  const [pending, third, sung] = [{ status: 'pending' }, { position: 3 }, { status: 'sung' }].map(
    request,
  )
  expect(soonestRequest([sung, pending, third], NOW)).toBe(third)
  expect(soonestRequest([third, called()], NOW).status).toBe('upnext')
  expect(soonestRequest([sung], NOW)).toBeUndefined()

  const atClosedVenue = called()
  atClosedVenue.call.ringsUntil = toInstant(NOW)
  expect(soonestRequest([atClosedVenue, third], NOW)).toBe(third)
})

test.each([
  [10, NOW + 8 * MINUTE],
  [1, NOW + MINUTE],
  [0, null],
])('the reminder for a wait of %i minutes', (minutes, remindAt) => {
  const waiting = request({ position: 2, expectedAt: toInstant(NOW + minutes * MINUTE) })
  expect(planWait(waiting, true, NOW).remindAt).toBe(remindAt)
})

test('what stands in the way of an alert', () => {
  expect(obstacleOf(true, 'granted')).toBeNull()
  expect(obstacleOf(true, null)).toBeNull()
  expect(obstacleOf(true, 'denied')).toBe('denied')
  expect(obstacleOf(false, 'granted')).toBe('switchedOff')
})

test('a receipt owns up to those who were not reached', () => {
  expect(describeReceipt({ recipients: 3, reachable: 3 })).toBe('Sent to 3 singers.')
  expect(describeReceipt({ recipients: 3, reachable: 2 })).toContain('1 is out of reach')
  expect(describeReceipt({ recipients: 1, reachable: 0 })).toContain('They are out of reach')
})

test('someone who is up next gets the heads-up for their next song only afterwards', () => {
  const { presenter, device } = openDesk()
  const next = request({ id: 'b', position: 1 })
  presenter.onRequests([called('coming'), next])
  expect(device.showing).toEqual([])
  presenter.onRequests([request({ status: 'sung' }), next])
  expect(device.showing).toMatchObject([{ kind: 'top' }])
})
