import { expect, test } from 'vitest'
import { fetchSessionRequests } from '@app/queue/api'
import { fetchTonight } from '@app/night/api'
import { expectAccessible } from '../support/accessibility'
import { button, LAPTOP, openApp, see } from '../support/browser'
import { addSongs, addVenue, newGuest, newHost, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a host calls last orders, closes by mistake and gets the queue back in order', async () => {
  const server = await startServer()
  const night = await openNight(server)
  await night.queueUp(await newGuest(server, 'Alex'), 0)
  await night.queueUp(await newGuest(server, 'Sam'), 1)
  const late = await newGuest(server, 'Kim')
  await night.request(late, 2)
  const page = await openApp(server, { as: night.host, viewport: { width: 320, height: 640 } })
  await see(page, 'Closes at 01:00.')
  await expectAccessible(page)

  await button(page, 'Close requests').click()
  await see(page, 'This cancels 3 requests: 1 pending and 2 in the queue.')
  await button(page, 'Last call instead').click()
  await page.getByRole('switch', { name: 'Last call', checked: true }).waitFor()
  await expect(night.request(late, 3)).rejects.toThrow('Requests are closed')

  await button(page, 'Close requests').click()
  await button(page, 'Close now').click()
  await see(page, 'Opening again carries on the same night.')
  await button(page, 'Open requests').click()
  await button(page, 'Put it back').click()
  await button(page, 'Put it back').waitFor({ state: 'detached' })

  const requests = await fetchSessionRequests(night.host.http, night.session.id)
  const queue = requests.filter(({ status }) => status === 'accepted')
  expect(queue.map(({ position, singerName }) => `${position} ${singerName}`).sort()).toEqual([
    '1 Alex',
    '2 Sam',
  ])
})

test('a host opens early, is warned before the end and extends', async () => {
  const server = await startServer({ time: '2027-01-08T18:00:00Z' })
  const host = await newHost(server)
  const venue = await addVenue(host)
  await addSongs(host)
  const page = await openApp(server, { as: host, viewport: LAPTOP })
  await see(page, /Opens in 1 h (29|30) min/)
  await expectAccessible(page)
  await button(page, 'Open requests').click()
  await see(page, 'Closes at 01:00.')

  server.setTime('2027-01-09T00:50:00Z')
  await page.reload()
  await see(page, /Closes in (9|10) minutes/)
  await button(page, 'Extend 30 min').click()
  await see(page, 'Closes at 01:30.')
  const { session } = await fetchTonight(host.http, venue.id)
  expect(session.closesAt).toBe('2027-01-09T01:30:00.000Z')
})

test('the picked venue is remembered, and an expired plan says why it cannot open', async () => {
  const server = await startServer({ time: '2027-01-06T12:00:00Z' })
  const host = await newHost(server)
  await addVenue(host)
  await addVenue(host, { name: 'Red Lion' })
  const page = await openApp(server, { as: host })
  await button(page, 'Blue Mic. Change venue').click()
  await page.getByRole('radio', { name: /Red Lion/ }).click()
  await see(page, 'This venue is switched off')

  server.setTime('2027-02-20T12:00:00Z')
  await page.reload()
  await see(page, 'Your subscription has expired')
  await button(page, 'Red Lion. Change venue').waitFor()
  expect(await button(page, 'Open requests').isDisabled()).toBe(true)
})
