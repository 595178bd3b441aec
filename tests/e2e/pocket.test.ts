import { expect, test } from 'vitest'
import { changeRequest } from '@app/requests/api'
import { TRACK } from '@app/platform/pocket-track'
import { button, openApp, see } from '../support/browser'
import { hostOf } from '../support/live'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

/** The page is only told that it is hidden. `npm run bench -- pocket` really hides it. */
function fakeLocking() {
  let hidden = false
  Object.defineProperty(document, 'hidden', { get: () => hidden })
  Object.defineProperty(document, 'visibilityState', { get: () => (hidden ? 'hidden' : 'visible') })
  window.setLocked = locked => {
    hidden = locked
    document.dispatchEvent(new Event('visibilitychange'))
  }
  const { play } = HTMLMediaElement.prototype
  HTMLMediaElement.prototype.play = function () {
    window.audio = this
    return play.call(this)
  }
}

test('a locked phone with no notifications rings, and the host sees when it would not', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const host = hostOf(server, night)
  const singer = await newGuest(server)
  const request = await night.queueUp(singer)
  const prepare = context => context.addInitScript(fakeLocking)
  const phone = await openApp(server, { as: singer, path: 'requests', prepare })
  const reach = () => host.reach(singer)
  const card = () => phone.evaluate(() => navigator.mediaSession.metadata?.title)
  const isRinging = () => phone.evaluate(`audio.currentTime < ${TRACK.quietFrom}`)

  await see(phone, 'It pauses other audio')
  await button(phone, 'Ring in my pocket').click()
  await see(phone, 'Untested')
  await expect.poll(isRinging).toBe(false)
  await expect.poll(card).toContain('Position 1')

  await phone.evaluate('setLocked(true), audio.pause()')
  await expect.poll(reach).toBe('away')
  await expect.poll(card).toContain('Paused')
  await phone.evaluate('audio.play()')
  await expect.poll(reach).toBe('reachable')

  await host.callNext()
  await expect.poll(host.progress).toBe('delivered')
  expect([await isRinging(), await card()]).toEqual([true, "You're up next"])
  await phone.evaluate('setLocked(false)')
  await button(phone, 'On my way').click()
  await expect.poll(isRinging).toBe(false)

  await changeRequest(night.host.http, request.id, { status: 'sung' })
  await expect.poll(card).toBeUndefined()
  expect(await phone.evaluate('audio.paused')).toBe(true)
})
