import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { PocketRing } from '@app/alerts/pocket/pocket-ring'
import { describePocket } from '@app/alerts/pocket/wording'
import { makeTrack, TRACK } from '@app/platform/pocket-track'
import { fakePocketPlayer } from '../support/pocket-player'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

const wait = seconds => vi.advanceTimersByTimeAsync(seconds * 1000)

function switchOn() {
  const player = fakePocketPlayer()
  const phone = { inFront: true, connected: true, card: { title: 'Position 3', body: '' } }
  const pocket = new PocketRing({
    openPlayer: player.open,
    isInFront: () => phone.inFront,
    isConnected: () => phone.connected,
    readCard: () => phone.card,
    saveResult: result => (phone.saved = result),
    onChange: state => (phone.state = state),
  })
  const show = inFront => {
    phone.inFront = inFront
    pocket.noteAppState()
  }
  pocket.start()
  const promises = () => describePocket(phone.state, phone.connected).includes('put it away')
  return { pocket, player, phone, promises, lock: () => show(false), unlock: () => show(true) }
}

test('the promise comes only after 90 locked seconds, a ring, and the singer hearing it', async () => {
  const { pocket, player, phone, promises, lock, unlock } = switchOn()
  pocket.beginTest()
  await wait(40)
  lock()
  await wait(89)
  expect(player.isRinging).toBe(false)
  await wait(2)
  expect(player.isRinging).toBe(true)
  unlock()
  expect([player.isRinging, phone.state.step, promises()]).toEqual([false, 'asking', false])
  pocket.answerTest(true)
  expect([phone.saved, promises()]).toEqual(['passed', true])

  phone.connected = false
  expect(promises()).toBe(false)
})

test.each([
  ['slept', () => vi.setSystemTime(Date.now() + 25_000)],
  ['paused', ({ player }) => player.interrupt()],
  ['cutOff', ({ phone }) => (phone.connected = false)],
  ['unheard', ({ pocket }) => wait(31).then(() => pocket.answerTest(false))],
])('after a test that ends as %s, the host does not count on the ring', async (result, mishap) => {
  const scene = switchOn()
  const { pocket, player, phone } = scene
  pocket.beginTest()
  scene.lock()
  await wait(60)
  await mishap(scene)
  await wait(45)
  player.resume()
  expect([phone.saved, pocket.canAlert]).toEqual([result, false])
  expect([await pocket.ring(), player.isRinging]).toEqual([false, true])
})

test('a test that the singer or a real call cuts short decides nothing', async () => {
  const { pocket, player, phone, lock, unlock } = switchOn()
  pocket.beginTest()
  lock()
  await wait(50)
  unlock()
  expect(phone.state.step).toBe('cutShort')
  pocket.beginTest()
  lock()
  expect(await pocket.ring()).toBe(true)
  pocket.stopRinging()
  await wait(120)
  expect([phone.saved, phone.state.step, player.isRinging]).toEqual([undefined, null, false])
})

test('the lock screen shows the place again after a test ring that goes unanswered', async () => {
  const { pocket, player, phone, lock } = switchOn()
  pocket.beginTest()
  lock()
  await wait(95)
  expect(player.card.title).toBe('This is the test ring')
  await wait(30)
  expect([player.card.title, phone.state.step]).toEqual(['Position 3', 'asking'])
})

test('a test ring that got stuck does not sound later', async () => {
  const { pocket, player, phone, lock } = switchOn()
  player.ring = async () => !(player.isRinging = true)
  pocket.beginTest()
  lock()
  await wait(95)
  expect([phone.saved, player.isRinging]).toEqual(['paused', false])
})

test('a test that was cut short does not hide a lost connection or a pause', () => {
  const { pocket, player, phone, lock, unlock } = switchOn()
  pocket.beginTest()
  lock()
  unlock()
  expect(describePocket(phone.state, true)).toContain('showed nothing')
  expect(describePocket(phone.state, false)).toContain('Listen for your name')
  player.interrupt()
  expect(describePocket(phone.state, true)).toContain('may not ring')
})

test('an interrupted ring is not counted on, says so, and resumes when the singer is back', async () => {
  const { pocket, player, lock, unlock } = switchOn()
  lock()
  player.interrupt()
  expect([pocket.canAlert, await pocket.ring()]).toEqual([false, false])
  expect(player.card.title).toMatch(/^Paused/)
  player.isInterrupted = false
  await wait(60)
  expect(player.isPaused).toBe(true)
  unlock()
  await wait(1)
  expect([pocket.canAlert, player.card.title]).toEqual([true, 'Position 3'])
})

test('it stops by itself when nothing is waiting', async () => {
  const { player, phone } = switchOn()
  phone.card = null
  await wait(1)
  expect([player.isOpen, phone.state.playback, vi.getTimerCount()]).toEqual([false, 'off', 0])
})

test('the track is loud for 30 seconds, and elsewhere just over what Chromium calls silence', () => {
  const file = makeTrack()
  const rate = new DataView(file).getUint32(24, true)
  const samples = new Int16Array(file, 44)
  const levels = (from, to) =>
    Array.from({ length: to - from }, (_, index) => {
      const second = samples.subarray((from + index) * rate, (from + index + 1) * rate)
      return 10 * Math.log10(second.reduce((sum, one) => sum + (one / 0x7fff) ** 2, 0) / rate)
    })
  const quiet = [...levels(0, TRACK.ringFrom), ...levels(TRACK.quietFrom, TRACK.end)]
  expect(Math.min(...quiet)).toBeGreaterThan(-66)
  expect(Math.max(...quiet)).toBeLessThan(-60)
  const ring = levels(TRACK.ringFrom, TRACK.quietFrom)
  expect(ring).toHaveLength(30)
  expect(Math.min(...ring)).toBeGreaterThan(-10)
})
