import { expect, test } from 'vitest'
import { button, LAPTOP, openApp, see } from '../support/browser'
import { row } from '../support/queue'
import { expectQueue, nightWith } from '../support/queue-night'
import { newGuest, newHost } from '../support/scene'
import { startServer } from '../support/server'

const hasFocus = control => control.evaluate(element => element === document.activeElement)

/** Tabs to a control and presses a key on it. */
async function work(control, key = 'Enter') {
  const { keyboard } = control.page()
  await expect.poll(() => control.isEnabled()).toBe(true)
  for (let presses = 0; !(await hasFocus(control)); presses++) {
    expect(presses, `Tab reaches ${control}`).toBeLessThan(80)
    await keyboard.press('Tab')
  }
  await keyboard.press(key)
}

test('by keyboard alone: join, request at +2, accept, reorder and notify', async () => {
  const night = await nightWith(['Ann'])
  const [phone, desk] = await Promise.all([
    openApp(night.server, { path: `v/${night.venue.id}` }),
    night.openQueue({ viewport: LAPTOP }),
  ])
  await work(phone.getByLabel('Your name'), 'Z')
  await phone.keyboard.type('oe\n')
  await work(phone.getByRole('button', { name: /^Danny Boy/ }))
  await work(button(phone, 'Raise the key'), 'Space')
  await phone.keyboard.press('Space')
  await work(button(phone, 'Send request'))

  await work(button(row(desk, 'Zoe'), 'Accept'))
  await expectQueue(desk, ['Ann', 'Zoe'])
  await work(button(row(desk, 'Zoe'), 'Move up'))
  await expectQueue(desk, ['Zoe', 'Ann'])
  await work(button(desk, 'Notify next: Zoe'))

  const alert = phone.getByRole('dialog', { name: "You're up next" })
  await see(alert, '+2')
  await work(button(alert, 'On my way'))
  await see(desk, 'On their way')
})

test('after a reorder, Tab goes down the queue as it stands', async () => {
  const night = await nightWith(['Ann', 'Bo', 'Cy'])
  const desk = await night.openQueue({ viewport: LAPTOP })
  await work(button(row(desk, 'Cy'), 'Move up'))
  await expectQueue(desk, ['Ann', 'Cy', 'Bo'])
  expect(await hasFocus(button(row(desk, 'Cy'), 'Move up'))).toBe(true)

  await desk.getByRole('button', { name: /^More for Ann/ }).press('Tab')
  expect(await hasFocus(button(row(desk, 'Cy'), 'Move up'))).toBe(true)
})

test('Space works a switch, a radio and a checkbox', async () => {
  const night = await nightWith([])
  const page = await openApp(night.server, { as: await newGuest(night.server), path: 'settings' })
  async function expectToggled(role, name) {
    const control = page.getByRole(role, { name })
    const before = await control.isChecked()
    await work(control, 'Space')
    await expect.poll(() => control.isChecked()).toBe(!before)
  }
  await expectToggled('switch', 'Notifications')
  await expectToggled('radio', 'Light')
  await page.goto(`${night.server.url}/app/v/${night.venue.id}`)
  await expectToggled('checkbox', 'Sing again')
})

test('a second Enter does not confirm a deletion', async () => {
  const server = await startServer()
  const page = await openApp(server, { as: await newHost(server), path: 'settings' })
  await work(page.getByRole('button', { name: /^Delete account/ }))
  await see(page, 'Delete your account?')
  await page.keyboard.press('Enter')
  await work(button(page, 'Keep my account'))
  expect(server.calls).not.toContain('DELETE /me')
})
