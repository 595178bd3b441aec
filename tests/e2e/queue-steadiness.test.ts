import { describe, expect, test } from 'vitest'
import { button, LAPTOP, see } from '../support/browser'
import { gripOf, mouseOf, pull, queueOnScreen, row, topOf } from '../support/queue'
import { expectQueue, nightWith } from '../support/queue-night'
import { newGuest } from '../support/scene'

describe('rows under the hand', () => {
  test('an arrival waits for a drag to end, and the drop still lands', async () => {
    const night = await nightWith(['Ann', 'Bo', 'Cy'])
    const page = await night.openQueue()
    const mouse = mouseOf(page)
    await pull(mouse, await gripOf(page, 'Cy'), (await gripOf(page, 'Bo')).y)
    const before = await topOf(row(page, 'Ann'))

    const fetched = page.waitForResponse(
      async reply => reply.url().includes('/requests?') && (await reply.text()).includes('Dee'),
    )
    await night.request(await newGuest(night.server, 'Dee'), 4)
    await fetched
    await mouse.up()
    await page.mouse.down()
    await button(page, 'Show 1 new request').waitFor()
    expect(await topOf(row(page, 'Ann'))).toBe(before)

    await mouse.up()
    await row(page, 'Dee').waitFor()
    await expectQueue(page, ['Ann', 'Cy', 'Bo'])
  })

  test('a long queue scrolls under a drag, and stands still when a request arrives above', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `Singer ${index + 1}`)
    const night = await nightWith(names)
    const page = await night.openQueue()
    const mouse = mouseOf(page)
    await pull(mouse, await gripOf(page, 'Singer 1'), page.viewportSize().height - 40)
    await expect.poll(() => page.locator('[aria-hidden] [data-testid=grip]').innerText()).toBe('30')
    await mouse.up()
    await expect.poll(night.storedQueue).toEqual([...names.slice(1), 'Singer 1'])

    await page.mouse.move(0, 0)
    await gripOf(page, 'Singer 29')
    await page.mouse.move(0, 0)
    const before = await topOf(row(page, 'Singer 29'))
    await night.request(await newGuest(night.server, 'Dee'), 4)
    await see(page, '1 in the inbox')
    await expect.poll(() => topOf(row(page, 'Singer 29'))).toBeCloseTo(before, -0.5)
  })
})

describe('when a change does not go through', () => {
  test('it shows at once, then is taken back with the reason', async () => {
    const night = await nightWith(['Ann'])
    await night.request(await newGuest(night.server, 'Bo'), 1)
    const page = await night.openQueue()
    let answer
    const answering = new Promise(resolve => (answer = resolve))
    await page.route('**/requests/*', async route => {
      await answering
      await route.continue()
    })
    night.server.inject('error', /^PATCH \/requests/)

    await button(row(page, 'Bo'), 'Accept').click()
    await expectQueue(page, ['Ann', 'Bo'])
    answer()
    await see(page, 'The server had a fault.')
    await expectQueue(page, ['Ann'])
  })

  test("a drop that missed another device's accept keeps both", async () => {
    const night = await nightWith(['Ann', 'Bo'])
    const page = await night.openQueue({ viewport: LAPTOP })
    const mouse = mouseOf(page)
    await pull(mouse, await gripOf(page, 'Bo'), await topOf(row(page, 'Ann')))
    await night.queueUp(await newGuest(night.server, 'Cy'), 2)
    await mouse.up()

    await expect.poll(night.storedQueue).toEqual(['Bo', 'Ann', 'Cy'])
    await expectQueue(page, ['Bo', 'Ann', 'Cy'])
  })

  test('offline, the queue stays and nothing can be sent', async () => {
    const night = await nightWith(['Ann', 'Bo'])
    await night.request(await newGuest(night.server, 'Cy'), 2)
    const page = await night.openQueue()
    await expectQueue(page, ['Ann', 'Bo'])
    await page.context().setOffline(true)
    await see(page, 'Offline')

    for (const name of ['Accept', 'Reject', 'Fair order', 'Walk-up', 'Notify next: Ann']) {
      expect(await button(page, name).isDisabled(), name).toBe(true)
    }
    const mouse = mouseOf(page)
    await pull(mouse, await gripOf(page, 'Bo'), await topOf(row(page, 'Ann')))
    expect(await queueOnScreen(page)).toEqual(['Ann', 'Bo'])
  })
})
