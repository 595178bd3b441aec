import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createStageLink } from '@app/stage/api'
import { sendMessage } from '@app/queue/calling/api'
import { reorderQueue } from '@app/queue/api'
import { changeRequest } from '@app/requests/api'
import { closeSession } from '@app/night/api'
import { RINGS_AFTER_CLOSE_FOR } from '../../src/domain/call'
import { MINUTE, SECOND } from '../../src/domain/time'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { hostOf } from '../support/live'
import { addSongs, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

async function setUp(name = 'Alex') {
  const server = await startServer()
  const night = await openNight(server)
  const singer = await newGuest(server, name)
  return {
    server,
    night,
    singer,
    host: hostOf(server, night),
    open: (path, options) => openApp(server, { as: singer, path, ...options }),
    openAsHost: screen =>
      openApp(server, {
        as: night.host,
        path: `host/${screen}/${night.venue.id}`,
        viewport: LAPTOP,
      }),
    say: words => sendMessage(night.host.http, night.session.id, { id: randomUUID(), text: words }),
    passTime: ms => server.setTime(server.context.now() + ms),
  }
}

const alertOn = page => page.getByRole('dialog', { name: "You're up next" })

test('messages sent while alerts were off arrive with their age, beside a heads-up', async () => {
  const { server, night, singer, open, say, passTime } = await setUp()
  const ahead = await night.queueUp(await newGuest(server, 'Sam'), 1)
  const mine = await night.queueUp(singer)
  singer.user = await singer.http.patch('/me', { pushEnabled: false })
  for (const words of ['One', 'Two', 'Three', 'Back in 10 minutes']) await say(words)
  passTime(8 * MINUTE + 10 * SECOND)
  const phone = await open('requests', { viewport: SMALL_PHONE })
  await button(phone, 'Switch alerts on').click()
  await see(phone, 'Back in 10 minutes')
  await see(phone, '8 min ago')
  await see(phone, '3 more unread')

  const order = (...queue) =>
    reorderQueue(
      night.host.http,
      night.session.id,
      queue.map(({ id }) => id),
    )
  await order(mine, ahead)
  await see(phone, 'Nearly your turn')
  await see(phone, 'Back in 10 minutes')
  await expectAccessible(phone)
  await button(phone, 'Dismiss').first().click()
  for (const next of ['Three', 'Two', 'One']) {
    await button(phone, 'Dismiss').last().click()
    await see(phone, new RegExp(`^${next}$`))
  }

  await order(ahead, mine)
  await see(phone, 'Position 2')
  await order(mine, ahead)
  await see(phone, 'Nearly your turn')
})

test('a message whose reply was lost is found to have been sent, once', async () => {
  const { server, night, singer, open, openAsHost } = await setUp()
  await night.request(singer)
  const phone = await open('requests')
  await see(phone, 'Pending')
  const desk = await openAsHost('singers')
  await desk.getByRole('button', { name: /^Message (everyone|all)/ }).click()
  await button(desk, 'Back in 10 minutes').click()
  // A browser itself repeats a call on a kept connection that was cut.
  server.inject('lose-reply', /^POST .*messages/, Infinity)
  await button(desk, 'Send').click()
  await see(desk, 'Sent to 1 singer.')
  await see(phone, 'Just now')
  expect(await server.context.db.selectFrom('messages').select('id').execute()).toHaveLength(1)
})

test('a closed call is answered from My Requests, and the answer can be changed', async () => {
  const { server, night, singer, host, open } = await setUp()
  await night.queueUp(singer)
  const phone = await open('requests')
  await host.callNext()
  await button(alertOn(phone), 'Close').click()
  const card = phone.getByRole('group', { name: 'Scarborough Fair' })
  await button(card, "Can't make it").click()
  await see(card, "You told the host that you can't make it")
  expect(await text(card, 'Head for the stage').count()).toBe(0)
  expect(await host.progress()).toBe('declined')
  await expectAccessible(phone)

  server.inject('lose-reply', /^POST .*answer/, Infinity)
  await button(card, 'I can make it after all').click()
  await see(phone, /^The host knows you are coming$/)
  await see(card, 'Head for the stage')
  expect(await host.progress()).toBe('coming')
})

test('ten minutes after the close the call goes, and neither side offers to ring it', async () => {
  const { night, singer, host, open, openAsHost, passTime } = await setUp()
  await night.queueUp(singer)
  await host.callNext()
  const [phone, desk] = [await open('requests'), await openAsHost('queue')]
  await alertOn(phone).waitFor()
  await button(desk, 'Call again').waitFor()
  await closeSession(night.host.http, night.session.id)
  passTime(RINGS_AFTER_CLOSE_FOR)

  await phone.reload()
  await see(phone, 'The night has closed. Ask the host if you can still sing.')
  expect(await button(phone, 'On my way').count()).toBe(0)
  await desk.reload()
  await see(desk, 'Mark sung')
  await button(desk, 'Call again').waitFor({ state: 'detached' })
})

test('the waiting view says how each request ended', async () => {
  const { night, singer, open } = await setUp()
  const [first, second] = [await night.request(singer, 0), await night.request(singer, 4)]
  const phone = await open('requests', { viewport: SMALL_PHONE })
  await button(phone, 'Keep the screen on while I wait').click()
  await see(phone, 'Ready for your call')
  const reject = ({ id }, reason) =>
    changeRequest(night.host.http, id, { status: 'rejected', reason })

  await reject(first, 'The disc skips')
  await see(phone, 'The host rejected Scarborough Fair: “The disc skips”')
  await see(phone, 'Daisy Bell')
  await reject(second, null)
  await see(phone, 'The host rejected Daisy Bell, and gave no reason.')
  await expectAccessible(phone)

  await night.queueUp(singer, 5)
  await see(phone, 'Position 1 in the queue')
  await closeSession(night.host.http, night.session.id)
  await see(phone, 'It closed before you could sing Danny Boy.')
  await button(phone, 'See my requests').click()
  await see(phone, 'Earlier tonight')
})

test('on the smallest phone, the longest title and name leave the key in sight', async () => {
  const { night, singer, host, open } = await setUp('Wolfgang Maximilian Montgomery')
  const song = {
    artist: 'Gilbert and Sullivan '.repeat(14),
    title: 'A Modern Major-General '.repeat(13),
  }
  const [{ id: songId }] = await addSongs(night.host, [song])
  await night.queueUp(singer, 0, { songId, keyChange: -3 })
  const phone = await open('requests', { viewport: SMALL_PHONE })
  await host.callNext()
  const key = text(alertOn(phone), '−3, three semitones lower')
  const isInSight = () =>
    key.evaluate(
      element =>
        new Promise(resolve =>
          new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio > 0.99)).observe(
            element,
          ),
        ),
    )
  expect(await isInSight()).toBe(true)
  await phone.context().setOffline(true)
  await see(alertOn(phone), 'You are offline')
  expect(await isInSight()).toBe(true)
})

/** As Safari does: the wake lock needs a tap, and there is an audio session. */
const likeSafari = context =>
  context.addInitScript(() => {
    if (!navigator.wakeLock) return
    let tapped = false
    addEventListener('pointerdown', () => (tapped = true), true)
    Object.defineProperty(navigator, 'userActivation', { get: () => ({ isActive: tapped }) })
    navigator.wakeLock.request = async () => {
      if (!tapped) throw new DOMException('Permission was denied', 'NotAllowedError')
      return Object.assign(new EventTarget(), { released: false, release: async () => undefined })
    }
    window.GestureEvent = class {}
    navigator.audioSession = { type: 'auto' }
    window.playedAs = new Set()
    const { start } = OscillatorNode.prototype
    OscillatorNode.prototype.start = function (when) {
      window.playedAs.add(navigator.audioSession.type)
      start.call(this, when)
    }
  })

test('an untouched page asks for its tap, and then rings as an iPhone on silent needs', async () => {
  const { server, night, singer, host, open } = await setUp()
  await night.queueUp(await newGuest(server, 'Sam'), 1)
  const request = await night.request(singer)
  const phone = await open('waiting', { prepare: likeSafari })
  await see(phone, 'Tap anywhere to keep the screen on.')
  await see(phone, 'Tap anywhere, or your call may be silent')
  expect(await text(phone, 'This view keeps the screen on.').count()).toBe(0)
  await text(phone, 'Waiting for the host').click()
  await see(phone, 'This view keeps the screen on.')
  await see(phone, 'Ready for your call')

  await host.callNext()
  await night.accept(request)
  await host.callNext()
  await expect.poll(() => phone.evaluate(() => window.playedAs.has('playback'))).toBe(true)
  await expect.poll(() => phone.evaluate(() => navigator.audioSession.type)).toBe('auto')
})

test('the stage screen asks for a tap only until it can keep the screen on', async () => {
  const { server, night } = await setUp()
  const { stageKey } = await createStageLink(night.host.http, night.venue.id)
  const tv = await openApp(server, {
    path: `stage/${stageKey}`,
    viewport: LAPTOP,
    prepare: likeSafari,
  })
  const hint = text(tv, 'Tap or press a key to keep this screen on.')
  await hint.waitFor()
  await text(tv, 'Scan to sing').click()
  await hint.waitFor({ state: 'detached' })
})
