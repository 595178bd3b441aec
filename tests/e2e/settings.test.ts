import { expect, test } from 'vitest'
import { signIn, signOut } from '@app/account/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, openFromMenu, see, SMALL_PHONE } from '../support/browser'
import { clientFor, newGuest, newHost, openNight, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

/** All that the page has stored, as text. */
const storedBy = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }))

test("the side menu has each role's items", async () => {
  const server = await startServer()
  const hosting = ['Dashboard', 'Calendar', 'Venues', 'Songbooks', 'OpenKJ']
  const singing = ['Map', 'My Requests']
  for (const [as, items] of [
    [null, ['Sign in', 'Settings']],
    [await newGuest(server), [...singing, 'Settings', 'Sign out']],
    [await newHost(server), [...hosting, ...singing, 'Subscription', 'Settings', 'Sign out']],
  ]) {
    const page = await openApp(server, { as, path: 'settings', viewport: SMALL_PHONE })
    await see(page, 'Theme')
    await expectAccessible(page)
    await button(page, 'Menu').click()
    const labelled = page.getByRole('dialog').getByRole('button').filter({ hasText: /\w/ })
    await expect.poll(() => labelled.allInnerTexts()).toEqual(items)
    await expectAccessible(page)
  }
})

test('Settings changes the name, the theme and the password, and deletes the account', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const page = await openApp(server, { as: host, path: 'settings' })

  await button(page, /^Display name/).click()
  await page.getByLabel('Your name').fill('Robin the KJ')
  await button(page, 'Save name').click()
  await see(page, 'Name saved')
  await page.getByRole('radio', { name: 'Light' }).click()
  await expect.poll(() => storedBy(page)).toContain('light')
  await page.reload()
  await see(page, 'Robin the KJ')
  const ground = await page
    .getByRole('main')
    .evaluate(main => getComputedStyle(main).backgroundColor)
  expect(ground).toBe('rgb(250, 245, 236)')

  await button(page, /^Change password/).click()
  await page.getByLabel('Current password').fill('not it')
  await page.getByLabel('New password').fill('a better one')
  await button(page, 'Save password').click()
  await see(page, 'That is not your current password.')
  await page.getByLabel('Current password').fill(PASSWORD)
  await button(page, 'Save password').click()
  await see(page, 'Password changed')

  await button(page, /^Delete account/).click()
  await see(page, 'venues, songbook and requests')
  await button(page, 'Delete for good').click()
  await see(page, 'Your song.')
  const credentials = { email: host.user.email, password: 'a better one' }
  await expect(signIn(clientFor(server), credentials)).rejects.toMatchObject({ status: 401 })
})

test('the diagnostic log shows a failed call, holds no token, and can be shared', async () => {
  const server = await startServer()
  const guest = await newGuest(server)
  server.inject('error', /^GET \/me$/)
  const permissions = ['clipboard-read', 'clipboard-write']
  const page = await openApp(server, {
    as: guest,
    path: 'settings',
    viewport: SMALL_PHONE,
    permissions,
  })
  await button(page, /^Diagnostic log/).click()
  await see(page, 'GET /me: 500')
  await expectAccessible(page)
  await page.evaluate(() => delete Navigator.prototype.share)
  await button(page, 'Share log').click()
  await see(page, 'Copied.')
  const shared = await page.evaluate(() => navigator.clipboard.readText())
  expect(shared).toContain('GET /me: 500')
  expect(shared).not.toContain(guest.token)
})

test('a token that ends elsewhere clears the token and the cache, and leads to Welcome', async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const guest = await newGuest(server)
  const page = await openApp(server, { as: guest, path: `v/${venue.id}` })
  await see(page, 'Amazing Grace')
  await expect.poll(() => storedBy(page)).toContain('Blue Mic')

  await signOut(guest.http)

  await see(page, 'Your song.')
  await expect.poll(() => storedBy(page)).not.toContain(guest.token)
  await expect.poll(() => storedBy(page)).not.toMatch(/Blue Mic|Amazing Grace|Alex/)
})

test('signing out works offline, and in every tab', async () => {
  const server = await startServer()
  const host = await newHost(server)
  const page = await openApp(server, { as: host, path: 'settings' })
  const otherTab = await page.context().newPage()
  await otherTab.goto(page.url())
  for (const tab of [otherTab, page]) await see(tab, 'Theme')

  await page.context().setOffline(true)
  await see(page, 'Offline')
  await openFromMenu(page, 'Sign out')
  await button(page.getByRole('dialog', { name: 'Sign out, Robin?' }), 'Sign out').click()

  for (const tab of [page, otherTab]) await see(tab, 'Your song.')
  expect(await storedBy(page)).not.toContain(host.token)
})
