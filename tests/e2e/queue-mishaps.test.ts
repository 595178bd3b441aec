// Two devices, lost replies and slips of the finger on the host's queue.
import { expect, test } from 'vitest'
import { notifyNext, reorderQueue } from '@app/queue/api'
import { changeRequest } from '@app/requests/api'
import { closeSession, openSession, setLastCall } from '@app/night/api'
import { MINUTE } from '../../src/domain/time'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see, SMALL_PHONE, text } from '../support/browser'
import { row } from '../support/queue'
import { expectQueue, nightWith } from '../support/queue-night'

const sheet = page => page.getByRole('dialog').last()
const openMore = (page, singer) => row(page, singer).getByRole('button', { name: /^More/ }).click()
const statuses = async night => (await night.stored()).map(({ status }) => status)
const callElsewhere = (night, sungRequestId?) =>
  notifyNext(night.host.http, { sessionId: night.session.id, sungRequestId })

/** Keeps the latest call fresh, however slowly the test runs. */
const setClockBack = ({ server }) => server.setTime(server.context.now() - 5 * MINUTE)

/** Does `elsewhere` after the page has sent its write, and before the server has it. */
const raceWith = (page, url, elsewhere) =>
  page.route(
    url,
    async route => {
      await elsewhere()
      await route.continue()
    },
    { times: 1 },
  )

/** The server gets the write, and the page no reply. */
const loseReply = (page, url) =>
  page.route(
    url,
    async route => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )

test('a turn that has just begun ends only if the host says so, and can be put back', async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const page = await night.openQueue()
  await expectQueue(page, ['Ann', 'Bo', 'Cy'])
  await callElsewhere(night)
  setClockBack(night)
  await button(page, 'Mark sung and notify Bo').click()
  await see(page, 'Has Ann sung already?')
  await button(page, 'Not yet').click()
  expect(await statuses(night)).toEqual(['upnext', 'accepted', 'accepted'])

  await button(page, 'Mark sung and notify Bo').click()
  await button(page, 'Yes, they have sung').click()
  await button(page, 'Finished').click()
  await button(row(sheet(page), 'Ann'), 'Put back').click()
  await button(page, 'Put back in the queue').click()
  await expectQueue(page, ['Ann', 'Cy'])
  expect(await statuses(night)).toEqual(['accepted', 'upnext', 'accepted'])
})

test('a call that another device made first, or whose reply is lost, is no error', async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const page = await night.openQueue()
  await raceWith(page, /notify-next/, () => callElsewhere(night))
  await button(page, 'Notify next: Ann').click()
  await see(page, 'Ann had already been called')
  expect(await page.getByRole('alert').count()).toBe(0)

  setClockBack(night)
  await loseReply(page, /notify-next/)
  await button(page, 'Mark sung and notify Bo').click()
  await button(page, 'Yes, they have sung').click()
  await see(page, 'The call to Bo went through')
  await expect.poll(() => page.getByRole('alert').count()).toBe(0)
  expect(await statuses(night)).toEqual(['sung', 'upnext', 'accepted'])
})

test('a singer goes on stage despite a lost reply, can be put back, and a break follows', async () => {
  const night = await nightWith(['Ann', 'Bo'])
  await callElsewhere(night)
  const page = await night.openQueue({ viewport: LAPTOP })
  await loseReply(page, /notify-next/)
  await button(page, 'Ann on stage and notify Bo').click()
  await see(page, 'The call to Bo went through')
  await see(page, 'Singing now: Ann')
  await expectAccessible(page)

  await openMore(page, 'Ann')
  await button(page, 'Not on stage: put back').click()
  await button(page, 'Put back in the queue').click()
  await text(page, 'Singing now').waitFor({ state: 'detached' })
  expect(await statuses(night)).toEqual(['accepted', 'upnext'])

  await button(page, 'Break').click()
  await button(page, 'Start the break').click()
  await see(page, 'On a break until')
  night.server.setTime(night.server.context.now() + 11 * MINUTE)
  await text(page, 'On a break until').waitFor({ state: 'detached' })
})

test('a call that never arrived is taken back', async () => {
  const night = await nightWith(['Ann'])
  const page = await night.openQueue()
  await page.route(/notify-next/, route => route.abort(), { times: 1 })
  await button(page, 'Notify next: Ann').click()
  await see(page, 'That did not go through')
  await expectQueue(page, ['Ann'])
})

test('a refused Remove is not said to have happened', async () => {
  const night = await nightWith(['Ann'])
  const page = await night.openQueue()
  const [{ id }] = night.requests
  await openMore(page, 'Ann')
  await raceWith(page, `**/requests/${id}`, () =>
    changeRequest(night.host.http, id, { status: 'rejected' }),
  )
  await button(page, 'Remove').click()
  await see(page, 'That request is rejected')
  expect(await text(page, /^Removed/).count()).toBe(0)
})

test("Move up keeps another device's reorder", async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy', 'Di'])
  const page = await night.openQueue({ viewport: LAPTOP })
  const [ann, bo, cy, di] = night.requests.map(({ id }) => id)
  await raceWith(page, /\/move$/, () =>
    reorderQueue(night.host.http, night.session.id, [di, ann, bo, cy]),
  )
  await button(row(page, 'Cy'), 'Move up').press('Enter')
  await expect.poll(night.storedQueue).toEqual(['Di', 'Ann', 'Cy', 'Bo'])
  await expectQueue(page, ['Di', 'Ann', 'Cy', 'Bo'])
})

test('an open sheet follows its request', async () => {
  const night = await nightWith(['Ann', 'Bo'])
  const page = await night.openQueue()
  const asSinger = (index, change) =>
    changeRequest(night.guests[index].http, night.requests[index].id, change)
  await openMore(page, 'Ann')
  await asSinger(0, { keyChange: 2, note: 'Slowly' })
  await see(sheet(page), 'Slowly')
  await asSinger(0, { status: 'cancelled' })
  await see(sheet(page), 'Cancelled by the singer')
  expect(await button(page, 'Remove').count()).toBe(0)

  await page.keyboard.press('Escape')
  await openMore(page, 'Bo')
  await button(page, 'Reject with a reason').click()
  await callElsewhere(night)
  await see(sheet(page), 'too late to reject')
})

test('a no-show with three waiting is put back once the host picks a song to give way', async () => {
  const night = await nightWith(['Ann', 'Bo'])
  await callElsewhere(night)
  for (const song of [2, 3, 4]) await night.queueUp(night.guests[0], song)
  const page = await night.openQueue({ viewport: SMALL_PHONE })
  await button(page, 'Up next details').click()
  await button(page, 'Put back').click()
  await see(sheet(page), 'Ann already has 3 songs waiting')
  expect(await button(page, 'Put back in the queue').isDisabled()).toBe(true)
  await page.getByRole('radio', { name: 'Amazing Grace' }).click()
  await expectAccessible(page)
  await loseReply(page, /put-back/)
  await button(page, 'Put back in the queue').click()
  await see(page, 'Ann is back at position 2')
  expect(await statuses(night)).toEqual([
    'accepted',
    'accepted',
    'accepted',
    'cancelled',
    'accepted',
  ])
})

test('a walk-up whose reply was lost can be corrected', async () => {
  const night = await nightWith(['Ann'])
  const page = await night.openQueue()
  await button(page, 'Walk-up').click()
  await sheet(page)
    .getByRole('button', { name: /Daisy Bell/ })
    .click()
  await page.getByLabel('Singer name').fill('Pta')
  await loseReply(page, /walk-up/)
  await button(page, 'Add to the queue').click()
  await see(sheet(page), 'That went through: Pta is at position 2.')
  await page.getByLabel('Singer name').fill('Pat')
  await button(page, 'Save and close').click()
  await expectQueue(page, ['Ann', 'Pat'])
})

test('the offer to restore says what it will do, and starting afresh ends it everywhere', async () => {
  const night = await nightWith(['Ann', 'Bo'])
  const { http } = night.host
  await setLastCall(http, night.session.id, true)
  await closeSession(http, night.session.id)
  await openSession(http, night.session.id)
  const page = await night.openQueue()
  const dashboard = await openApp(night.server, { as: night.host })
  await see(dashboard, 'That brings back 2 requests, in the same order. Last call goes back on.')

  await button(page, 'Start afresh').click()
  await button(sheet(page), 'Start afresh').click()
  await button(dashboard, 'Put it back').waitFor({ state: 'detached' })
})

test("a singer's wait holds while nobody is called, and ends with the turn before", async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const page = await openApp(night.server, { as: night.guests[2], path: 'requests' })
  await page.clock.install()
  await page.reload()
  await see(page, 'About 9 min')
  night.server.setTime(night.server.context.now() + 9 * MINUTE)
  await page.clock.fastForward(9 * MINUTE)
  await see(page, 'About 9 min')

  const ann = await callElsewhere(night)
  const bo = await callElsewhere(night, ann.id)
  await see(page, 'Position 1')
  await see(page, /About [45] min/)
  await changeRequest(night.host.http, bo.id, { status: 'sung' })
  await see(page, 'Any moment')
})
