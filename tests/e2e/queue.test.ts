import { expect, test } from 'vitest'
import { closeSession, openSession } from '@app/night/api'
import { PALETTES } from '@app/ui/tokens'
import { DAY, MINUTE, SECOND } from '../../src/domain/time'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see, SMALL_PHONE } from '../support/browser'
import { fingerOf, gripOf, pull, row, topOf } from '../support/queue'
import { expectQueue, nightWith } from '../support/queue-night'
import { addSongs, newGuest, openNight } from '../support/scene'
import { FRIDAY_EVENING, startServer } from '../support/server'

const sheet = page => page.getByRole('dialog').last()
const openMore = (page, singer) => row(page, singer).getByRole('button', { name: /^More/ }).click()

async function letThemSing({ server }, page) {
  server.setTime(server.context.now() + 4 * MINUTE)
  await page.reload()
  await page.waitForLoadState('networkidle')
}

test('acceptance check 7: the host drags the third request to the top, and its patron sees position 1', async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const host = await night.openQueue({ hasTouch: true })
  const patron = await openApp(night.server, { as: night.guests[2], path: 'requests' })
  await see(patron, 'Position 3')

  const finger = await fingerOf(host)
  await pull(finger, await gripOf(host, 'Cy'), await topOf(row(host, 'Ann')))
  await finger.up()

  await expectQueue(host, ['Cy', 'Ann', 'Bo'])
  await see(patron, 'Position 1')
  expect(await night.storedQueue()).toEqual(['Cy', 'Ann', 'Bo'])
})

test('acceptance check 9: a request for a song added 3 days ago is highlighted yellow', async () => {
  const daysAgo = days => Date.parse(FRIDAY_EVENING) - days * DAY
  const server = await startServer({ time: new Date(daysAgo(21)).toISOString() })
  const { host, venue } = await openNight(server)
  server.setTime(daysAgo(3))
  await addSongs(host, [{ artist: 'Traditional', title: 'Greensleeves' }])
  server.setTime(FRIDAY_EVENING)

  const hostPage = await openApp(server, { as: host, path: `host/queue/${venue.id}` })
  for (const [name, title] of [
    ['Ann', 'Greensleeves'],
    ['Bo', 'Danny Boy'],
  ]) {
    const patron = await openApp(server, {
      as: await newGuest(server, name),
      path: `v/${venue.id}`,
    })
    await patron.getByRole('button', { name: new RegExp(`^${title}.*Request$`) }).click()
    await button(patron, 'Send request').click()
    await see(patron, 'Pending')
  }

  const fillOf = singer =>
    row(hostPage, singer).evaluate(card => {
      const channels = getComputedStyle(card).backgroundColor.match(/\d+/g)
      return `#${channels.map(value => Number(value).toString(16).padStart(2, '0')).join('')}`
    })
  for (const [colorScheme, { lemonTint, panel }] of Object.entries(PALETTES)) {
    await hostPage.emulateMedia({ colorScheme })
    await expect.poll(() => Promise.all(['Ann', 'Bo'].map(fillOf))).toEqual([lemonTint, panel])
  }
  await expectAccessible(hostPage)
  await see(row(hostPage, 'Ann'), /^New$/)
})

test('a host works the inbox and calls singers in turn, on the smallest phone', async () => {
  const night = await nightWith(['Ann'])
  await night.request(await newGuest(night.server, 'Bo'), 0, { note: 'A duet' })
  await night.request(await newGuest(night.server, 'Cy'), 2, { keyChange: -3, note: 'Slowly' })
  const page = await night.openQueue({ viewport: SMALL_PHONE })

  await button(page, 'Show all 2').click()
  for (const shown of ['PD-01', 'A duet', 'Also in the queue']) await see(row(page, 'Bo'), shown)
  await see(row(page, 'Cy'), '−3')
  await expectAccessible(page)

  // The second tap lands on the row that took Bo's place, and must do nothing.
  await button(row(page, 'Bo'), 'Accept').dblclick({ delay: 30 })
  await button(row(page, 'Cy'), 'Reject').click()
  await page.getByRole('checkbox', { name: 'No time left tonight' }).click()
  await expectAccessible(page)
  await button(page, 'Reject request').click()

  await button(page, 'Notify next: Ann').dblclick()
  await button(page, 'Mark sung and notify Bo').waitFor()
  await expectAccessible(page)
  await letThemSing(night, page)
  await button(page, 'Mark sung and notify Bo').click()
  await expect.poll(night.storedQueue).toEqual([])
  await letThemSing(night, page)
  await button(page, 'Mark sung').last().click()

  const outcomes = async () =>
    Object.fromEntries(
      (await night.stored()).map(each => [each.singerName, each.rejectReason ?? each.status]),
    )
  await expect.poll(outcomes).toEqual({ Ann: 'sung', Bo: 'sung', Cy: 'No time left tonight' })
})

test('fair order, the move buttons, Remove and Put back set the order', async () => {
  const night = await nightWith(['Ann'])
  await night.queueUp(night.guests[0], 1)
  await night.queueUp(await newGuest(night.server, 'Bo'), 2)
  await night.queueUp(await newGuest(night.server, 'Cy'), 3)
  const page = await night.openQueue({ viewport: LAPTOP })

  await button(page, 'Fair order').click()
  await expectQueue(page, ['Ann', 'Bo', 'Cy', 'Ann'])
  await expectAccessible(page)
  await button(row(page, 'Cy'), 'Move up').press('Enter')
  await expectQueue(page, ['Ann', 'Cy', 'Bo', 'Ann'])
  await openMore(page, 'Bo')
  await button(page, 'Move to the top').click()
  await see(sheet(page), 'Position 1 of 4')
  await button(page, 'Remove').click()
  await expectQueue(page, ['Ann', 'Cy', 'Ann'])

  await button(page, 'Finished').click()
  await button(row(sheet(page), 'Bo'), 'Put back').click()
  await button(page, 'Earlier').click()
  await see(sheet(page), 'After Cy')
  await expectAccessible(page)
  await button(page, 'Put back in the queue').click()
  await expectQueue(page, ['Ann', 'Cy', 'Bo', 'Ann'])
  expect(await night.storedQueue()).toEqual(['Ann', 'Cy', 'Bo', 'Ann'])
})

test('a walk-up joins the queue with a key change', async () => {
  const night = await nightWith(['Ann'])
  const page = await night.openQueue()
  await button(page, 'Walk-up').click()
  await sheet(page).getByRole('searchbox').fill('daisy')
  await see(sheet(page), '1 match')
  await sheet(page)
    .getByRole('button', { name: /Daisy Bell/ })
    .click()
  await button(page, 'Add to the queue').click()
  await see(sheet(page), /Singer name .*(empty|required|needed)/)
  await page.getByLabel('Singer name').fill('Pat')
  await sheet(page)
    .getByRole('button', { name: /^Raise/ })
    .click()
  await expectAccessible(page)
  await button(page, 'Add to the queue').click()

  await expectQueue(page, ['Ann', 'Pat'])
  await see(row(page, 'Pat'), '+1')
})

test('two Johns are told apart, and one is blocked and unblocked', async () => {
  const night = await nightWith(['John', 'John'])
  const page = await night.openQueue({ viewport: SMALL_PHONE })
  await expectQueue(page, ['John (1)', 'John (2)'])
  await openMore(page, 'John (2)')
  await expectAccessible(page)
  await button(page, 'Block John (2)').click()
  await button(page, 'Block').click()
  await expectQueue(page, ['John (1)'])
  await expect(night.request(night.guests[1], 3)).rejects.toThrow()

  await button(page, 'Singers').click()
  await see(page.getByRole('button', { name: /^John \(1\)/ }), '1 request · 0 sung')
  await see(page.getByRole('button', { name: /^John \(2\)/ }), 'Blocked')
  await expectAccessible(page)
  await button(page, 'Unblock John').click()
  await see(page, 'can request again')
  expect((await night.request(night.guests[1], 3)).status).toBe('pending')
})

test('the queue is restored after a reopen, and the night is extended from it', async () => {
  const night = await nightWith(['Ann', 'Bo'])
  const page = await night.openQueue()
  await closeSession(night.host.http, night.session.id)
  await see(page, 'Requests are closed')
  await openSession(night.host.http, night.session.id)
  await button(page, 'Put it back').click()
  await expectQueue(page, ['Ann', 'Bo'])

  night.server.setTime(Date.parse(night.session.closesAt) - 10 * MINUTE)
  await page.reload()
  await button(page, 'Extend 30 min').click()
  await see(page, 'Open until 01:30')
})

test('with no live connection, the queue still refreshes every 15 seconds', async () => {
  const night = await nightWith(['Ann'])
  const page = await night.openQueue()
  await page.routeWebSocket(/events/, () => {})
  await page.clock.install()
  await page.reload()
  await expectQueue(page, ['Ann'])
  await page.waitForLoadState('networkidle')

  await night.queueUp(await newGuest(night.server, 'Bo'), 1)
  await page.clock.fastForward(15 * SECOND)
  await row(page, 'Bo').waitFor({ timeout: 10 * SECOND })
})
