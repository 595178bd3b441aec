import { expect, onTestFinished, test } from 'vitest'
import { createStageLink, revokeStageLink } from '@app/stage/api'
import { changeRequest } from '@app/requests/api'
import { CONFIRM_WITHIN } from '../../src/domain/call'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { startFaultyProxy } from '../support/faulty-proxy'
import { hostOf } from '../support/live'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const TV = { width: 1920, height: 1080 }

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const singer = await newGuest(server, 'Alex')
  await night.queueUp(singer, 0, { keyChange: 2 })
  const openQueue = () =>
    openApp(server, { as: night.host, path: `host/queue/${night.venue.id}`, viewport: LAPTOP })
  return { server, night, singer, openQueue, host: hostOf(server, night) }
}

const alertOn = page => page.getByRole('dialog', { name: "You're up next" })

/** Records what the page asks of the system. `answer` is the user's, to the permission prompt. */
async function recordSystem(page, answer) {
  await page.addInitScript(reply => {
    const asked = (window.asked = { notifications: [], vibrations: 0, tones: 0, wakeLocks: 0 })
    let permission = 'default'
    Object.defineProperty(Notification, 'permission', { get: () => permission })
    Notification.requestPermission = async () => (permission = reply)
    ServiceWorkerRegistration.prototype.showNotification = async (title, { body }) =>
      void asked.notifications.push(`${title}: ${body}`)
    navigator.vibrate = () => asked.vibrations++
    OscillatorNode.prototype.start = () => asked.tones++
    OscillatorNode.prototype.stop = () => undefined
    navigator.wakeLock.request = async () => {
      asked.wakeLocks++
      return Object.assign(new EventTarget(), { released: false, release: () => asked.wakeLocks-- })
    }
  }, answer)
  await page.reload()
  return () => page.evaluate(() => window.asked)
}

test('acceptance check 8: Notify next reaches the top singer, whose chip shows Up next', async () => {
  const { server, singer, openQueue } = await setUp()
  const phone = await openApp(server, { as: singer, path: 'requests' })
  const asked = await recordSystem(phone, 'granted')
  await button(phone, 'Allow alerts').click()
  await see(phone, 'Nearly your turn')
  const desk = await openQueue()
  await see(desk, 'Reachable')
  const before = await asked()

  await button(desk, 'Notify next: Alex').click()
  await alertOn(phone).waitFor({ timeout: CONFIRM_WITHIN })
  await see(alertOn(phone), 'Scarborough Fair')
  await see(alertOn(phone), '+2, two semitones higher')
  await see(desk, /^Delivered$/)
  expect(await phone.title()).toContain("You're up next")
  await expect.poll(asked).toMatchObject({
    notifications: ["You're up next: Scarborough Fair, key +2"],
    vibrations: before.vibrations + 1,
  })
  await expect.poll(async () => (await asked()).tones).toBeGreaterThan(before.tones + 2)
  await expectAccessible(phone)

  await button(phone, 'On my way').click()
  await see(desk, 'On their way')
  await alertOn(phone).waitFor({ state: 'detached' })
  await see(phone, /^Up next$/)
  expect(await phone.title()).toBe('Karaoke Request')
})

test('a hidden tab shows a system notification, which goes when the turn is over', async () => {
  const { server, night, singer, host } = await setUp()
  const tab = await openApp(server, { as: singer, path: 'map', permissions: ['notifications'] })
  await see(tab, 'Nearly your turn')
  // A page that is being driven is always visible, so it is told otherwise.
  await tab.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' })
    document.dispatchEvent(new Event('visibilitychange'))
  })
  const notifications = () =>
    tab.evaluate(async () => {
      const shown = await (await navigator.serviceWorker.ready).getNotifications({ tag: 'call' })
      return shown.map(({ title }) => title)
    })

  const { id } = await host.callNext()
  await expect.poll(host.progress).toBe('delivered')
  await expect.poll(notifications).toEqual(["You're up next"])
  await changeRequest(night.host.http, id, { status: 'sung' })
  await expect.poll(notifications).toEqual([])
})

test('a singer out of reach is flagged, and Call again finds them once they are back', async () => {
  const { server, singer, openQueue } = await setUp()
  const wifi = await startFaultyProxy(server)
  onTestFinished(wifi.close)
  const phone = await openApp(wifi, { as: singer, path: 'settings', viewport: SMALL_PHONE })
  const desk = await openQueue()
  await see(desk, 'Reachable')
  await button(phone, 'Send a test alert').click()
  await button(phone, 'Got it').click()

  wifi.goDown()
  await see(desk, 'Out of reach')
  await button(desk, 'Notify next: Alex').click()
  await see(desk, /^Sent$/)
  await see(desk, 'Not confirmed: call them on the mic')
  await expectAccessible(desk)

  wifi.restore()
  await button(alertOn(phone), 'Close').click()
  await see(desk, /^Delivered$/)
  await button(desk, 'Call again').click()
  await alertOn(phone).waitFor()
  await expectAccessible(phone)
  await button(phone, "Can't make it").click()
  await see(desk, "Can't make it")
})

test('with permission denied, the banner shows and the waiting view still takes the call', async () => {
  const { server, singer, host } = await setUp()
  const phone = await openApp(server, { as: singer, path: 'requests', viewport: SMALL_PHONE })
  const asked = await recordSystem(phone, 'denied')
  await button(phone, 'Allow alerts').click()
  await see(phone, 'The up-next alert will not arrive')

  await button(phone, 'Keep the screen on while I wait').click()
  await see(phone, 'Position 1 in the queue')
  await see(phone, 'Ready for your call')
  expect(await asked()).toMatchObject({ wakeLocks: 1 })
  await expectAccessible(phone)

  await host.callNext()
  await button(alertOn(phone), 'Close').click()
  await expect.poll(host.progress).toBe('delivered')
  await button(phone, 'Back').click()
  await expect.poll(asked).toMatchObject({ wakeLocks: 0, notifications: [] })
})

test("a host's message shows over whatever screen the singer has open", async () => {
  const { server, night, singer } = await setUp()
  const phone = await openApp(server, { as: singer, path: 'settings' })
  const desk = await openApp(server, { as: night.host, path: `host/singers/${night.venue.id}` })
  await desk.getByRole('button', { name: /^Message (everyone|all)/ }).click()
  await desk.getByRole('textbox', { name: 'Message' }).fill('<b>Back in 10</b>')
  await expectAccessible(desk)
  await button(desk, 'Send').click()
  await see(desk, 'Sent to 1 singer.')
  await see(phone, '<b>Back in 10</b>')
})

test('the stage screen follows the queue with no account, until its link is revoked', async () => {
  const { server, night, host } = await setUp()
  const { stageKey } = await createStageLink(night.host.http, night.venue.id)
  const tv = await openApp(server, { path: `stage/${stageKey}`, viewport: TV })
  await see(tv, 'Any moment')
  await night.request(await newGuest(server, 'Not accepted'), 2)
  await night.queueUp(await newGuest(server, 'Sam'), 1)
  await host.callNext()

  await see(tv.getByRole('status'), 'Alex')
  await see(tv, /^Sam$/)
  await see(tv, /^About \d min$/)
  await tv.getByRole('img', { name: 'QR code that opens the songbook' }).waitFor()
  expect(await text(tv, 'Not accepted').count()).toBe(0)
  await expectAccessible(tv)

  await revokeStageLink(night.host.http, night.venue.id)
  await see(tv, 'This stage link is no longer valid')
})
