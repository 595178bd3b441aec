import { expect, test } from 'vitest'
import { runCommand } from '../support/command-line'
import { button, openApp, openFromMenu, see } from '../support/browser'
import { newDataFlags, serve } from '../support/installation'
import { PASSWORD } from '../support/scene'

test('with new hosts closed, the app says so, and follows the operator who makes one', async () => {
  const data = await newDataFlags()
  const page = await openApp(await serve([...data, '--new-hosts', 'closed']))
  await button(page, 'Create account').click()
  await see(page, 'This server is not taking new hosts')
  expect(await page.getByRole('radio').count()).toBe(0)

  await page.getByLabel(/name/i).fill('Sam')
  await page.getByLabel('Email').fill('sam@example.com')
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD)
  await page.keyboard.press('Enter')
  const storedRole = () => page.evaluate(() => JSON.parse(localStorage.account ?? '{}').user?.role)
  await expect.poll(storedRole).toBe('patron')

  expect(await runCommand(['make-host', 'sam@example.com', ...data])).toMatchObject({ code: 0 })
  await expect.poll(storedRole).toBe('host')
  await openFromMenu(page, 'Venues')
  await see(page, /add.* venue/i)
})
