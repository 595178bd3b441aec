// The host's queue on a busy night: quick hands, keys, and sheets that the night overtakes.
import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { closeSession } from '@app/night/api'
import { notifyNext, putBack } from '@app/queue/api'
import { MINUTE } from '../../src/domain/time'
import { button, LAPTOP, see } from '../support/browser'
import { row } from '../support/queue'
import { expectQueue, nightWith } from '../support/queue-night'
import { newGuest } from '../support/scene'

const sheet = page => page.getByRole('dialog').last()
const openMore = (page, singer) => row(page, singer).getByRole('button', { name: /^More/ }).click()
const singers = count => Array.from({ length: count }, (_, index) => `Singer ${index + 1}`)

async function fillInbox(night, names) {
  const requests = []
  for (const [index, name] of names.entries()) {
    night.server.setTime(night.server.context.now() + 10)
    requests.push(await night.request(await newGuest(night.server, name), index % 6))
  }
  return requests
}

/** The page's timers then run only when told to, however slow the machine is. */
async function stopClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
}

const isDimmed = control =>
  control.evaluate(element => {
    const { opacity } = getComputedStyle(element.closest('[role=group]').parentElement)
    return opacity < 1
  })

const loseReply = (page, url) =>
  page.route(url, route => route.fetch().then(() => route.abort()), { times: 1 })

test('Accept takes presses 300 ms apart but not 200, and the focus goes to the next request', async () => {
  const night = await nightWith([])
  await fillInbox(night, singers(10))
  const page = await night.openQueue({
    viewport: LAPTOP,
    prepare: context => context.clock.install(),
  })
  await expect.poll(() => page.title()).toMatch(/^\(10\) /)
  const first = button(row(page, 'Singer 1'), 'Accept')
  await first.click({ trial: true })
  const { x, y } = await first.boundingBox()
  await first.focus()
  await stopClock(page)

  const click = () => page.mouse.click(x + 20, y + 20)
  const enter = () => page.keyboard.press('Enter')
  const ignoresTaps = () => isDimmed(button(row(page, 'Singer 5'), 'Accept'))
  for (const press of [enter, enter, click, click]) {
    await press()
    await expect.poll(ignoresTaps).toBe(true)
    await page.clock.runFor(200)
    await press()
    await page.clock.runFor(100)
    // A slow machine draws late, and may not even have set the timer yet.
    await expect.poll(() => page.clock.runFor(5).then(ignoresTaps)).toBe(false)
  }
  await page.clock.resume()
  await expect.poll(night.storedQueue).toEqual(singers(4))
  await expect.poll(() => page.title()).toMatch(/^\(6\) /)
})

test('a laptop shows twelve rows and where the night ends, and is worked by keys', async () => {
  const night = await nightWith(singers(14))
  await fillInbox(night, ['Ann', 'Bo', 'Cy'])
  night.server.setTime(Date.parse(night.session.closesAt) - 38 * MINUTE)
  const page = await night.openQueue({ viewport: { width: 1366, height: 768 } })
  await see(page, 'Closes at 01:00: 5 songs below may not fit')
  const twelfth = await row(page, 'Singer 12').boundingBox()
  expect(twelfth.y + twelfth.height).toBeLessThanOrEqual(768)

  await page.keyboard.press('/')
  await sheet(page).getByRole('searchbox').pressSequentially('singer 3')
  await see(sheet(page), 'Position 3 · About 9 min')
  await button(sheet(page), 'Close').press('n')
  await page.keyboard.press('Escape')
  await page.getByRole('dialog').waitFor({ state: 'detached' })
  expect(await night.storedQueue()).toEqual(singers(14))

  await page.keyboard.press('a')
  await expect.poll(night.storedQueue).toEqual([...singers(14), 'Ann'])
  await page.keyboard.press('n')
  await button(page, 'Mark sung and notify Singer 2').waitFor()
  await button(page, 'Accept all').click()
  await expect.poll(night.storedQueue).toEqual([...singers(14).slice(1), 'Ann', 'Bo', 'Cy'])
  await button(page, 'Last call').click()
  await see(page, 'Last call, closes at 01:00')
})

test('Reject many follows the inbox, and its result shows under a mouse that keeps moving', async () => {
  const night = await nightWith([])
  const page = await night.openQueue({ viewport: LAPTOP })
  await button(page, 'Pause new singers').waitFor()
  const requests = await fillInbox(night, singers(7))
  await see(page, 'Inbox · 7')
  await button(page, 'Reject many').click()
  await button(page, 'Reject all 7').waitFor()
  for (const request of requests.slice(0, 2)) await night.accept(request)
  await see(sheet(page), '2 requests left the inbox meanwhile.')
  await button(page, 'Reject all 5').click()

  let step = 0
  await expect
    .poll(async () => {
      await page.mouse.move(100 + (step++ % 50), 200)
      return button(page, 'Accept').count()
    })
    .toBe(0)
})

test('Fair order and Block find out what came of a lost reply', async () => {
  const night = await nightWith(['Ann'])
  await night.queueUp(night.guests[0], 1)
  await night.queueUp(await newGuest(night.server, 'Bo'), 2)
  const page = await night.openQueue()
  await loseReply(page, /fair-order/)
  await button(page, 'Fair order').click()
  await see(page, 'Singers now take turns')
  await expectQueue(page, ['Ann', 'Bo', 'Ann'])

  await loseReply(page, /blocks\/./)
  await openMore(page, 'Bo')
  await button(page, 'Block Bo').click()
  await button(page, 'Block').click()
  await page.getByRole('dialog').first().waitFor({ state: 'detached' })
  await expectQueue(page, ['Ann', 'Ann'])
  expect(await page.getByRole('alert').count()).toBe(0)
})

test('a question, a message and a walk-up each say what has overtaken them', async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const { http } = night.host
  const called = await notifyNext(http, { sessionId: night.session.id })
  night.server.setTime(night.server.context.now() - 5 * MINUTE)
  const page = await night.openQueue()
  await button(page, 'Mark sung and notify Bo').click()
  await see(page, 'Has Ann sung already?')
  await putBack(http, called.id, { id: randomUUID() })
  await see(page, 'Ann is no longer up next')
  await page.getByRole('dialog').waitFor({ state: 'detached' })

  async function expectMessageOvertaken(guest) {
    await button(page, 'Send a message').click()
    await sheet(page).getByRole('textbox').fill('Still with us?')
    await guest.http.delete('/me')
    await see(sheet(page), `${guest.user.displayName} has left tonight’s list`)
    await see(sheet(page), '“Still with us?” was not sent.')
    await button(page, 'Done').click()
  }
  await openMore(page, 'Bo')
  await expectMessageOvertaken(night.guests[1])
  await button(page, 'Singers').click()
  await page.getByRole('button', { name: /^Cy/ }).click()
  await expectMessageOvertaken(night.guests[2])

  await button(page, 'Back').click()
  await button(page, 'Walk-up').click()
  await closeSession(http, night.session.id)
  await see(sheet(page), 'Requests are closed')
})
