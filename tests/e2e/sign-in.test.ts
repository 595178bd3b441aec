import { expect, test } from 'vitest'
import { issueResetCode } from '../../src/server/accounts/passwords'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, openFromMenu, see, SMALL_PHONE } from '../support/browser'
import { startProvider } from '../support/provider'
import { newHost, openNight, PASSWORD, signUp } from '../support/scene'
import { startServer } from '../support/server'

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value)
  }
}
const arriveAt = (page, path) => page.waitForURL(url => url.pathname === `/app/${path}`)

test('a new host signs up from Welcome, is told what is wrong, and stays signed in', async () => {
  const server = await startServer()
  const taken = await newHost(server)
  const page = await openApp(server, { viewport: SMALL_PHONE })
  await see(page, 'Your song.')
  await expectAccessible(page)
  expect(await page.getByRole('button', { name: /Continue with/ }).count()).toBe(0)

  await button(page, 'Create account').click()
  await page.getByRole('radio', { name: /^Host/ }).click()
  await fill(page, { 'Your name': 'Sam', Email: taken.user.email, Password: 'short' })
  await button(page, 'Create account').click()
  await see(page, 'Password needs at least 8 characters.')
  await expectAccessible(page)
  await fill(page, { Password: PASSWORD })
  await page.keyboard.press('Enter')
  await see(page, 'That email already has an account.')
  await fill(page, { Email: 'sam@example.com' })
  await button(page, 'Create account').click()

  await arriveAt(page, 'host')
  await page.reload()
  await button(page, 'Menu').click()
  await see(page, 'sam@example.com')
})

test("a guest joins at a venue's link, keeps the account, and the link ends with sign-out", async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const page = await openApp(server, { path: `v/${venue.id}`, viewport: SMALL_PHONE })
  await see(page, 'Blue Mic')
  await button(page, 'Open the songbook').click()
  await see(page, 'Type a name')
  await expectAccessible(page)
  await fill(page, { 'Your name': 'Alex' })
  await page.keyboard.press('Enter')
  await see(page, 'Amazing Grace')

  await openFromMenu(page, 'Sign out')
  await see(page, 'you cannot sign back in')
  await button(page, 'Add an email first').click()
  await button(page, 'Add email and password').click()
  await fill(page, { Email: 'alex@example.com', Password: PASSWORD })
  await button(page, 'Save account').click()
  await see(page, 'Change password')

  await button(page, 'Back').click()
  await openFromMenu(page, 'Sign out')
  await button(page.getByRole('dialog', { name: 'Sign out, Alex?' }), 'Sign out').click()
  await arriveAt(page, 'welcome')
  await button(page, 'Sign in').click()
  await fill(page, { Email: 'alex@example.com', Password: PASSWORD })
  await button(page, 'Sign in').click()
  await arriveAt(page, 'map')
})

test("someone with an account resets a password at a venue's link, and lands in its songbook", async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const { user } = await signUp(server, 'patron', 'Alex')
  const page = await openApp(server, { path: 'v/gone', viewport: SMALL_PHONE })
  await see(page, 'This venue is not taking requests')

  await page.goto(`${server.url}/app/v/${venue.id}`)
  await button(page, 'I have an account').click()
  await fill(page, { Email: user.email, Password: 'forgotten' })
  await button(page, 'Sign in').click()
  await see(page, 'That email and password do not match.')
  await expectAccessible(page)

  await button(page, 'I forgot my password').click()
  await see(page, 'This server sends no mail.')
  const code = await server.context.command(command => issueResetCode(command, user.id))
  await fill(page, { Email: user.email, 'Reset code': code, 'New password': 'a better one' })
  await expectAccessible(page)
  await button(page, 'Reset and sign in').click()
  await see(page, 'Amazing Grace')
  await arriveAt(page, `v/${venue.id}`)
})

test('federated sign-in can be declined, asks for a role once, keeps a venue link, and can change account', async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const federation = await startProvider(server.url)
  server.context.settings.federation = federation
  const page = await openApp(server, { otherOrigins: [federation.issuer], viewport: SMALL_PHONE })

  await button(page, 'Continue with Club ID').click()
  await button(page, 'Deny').click()
  await see(page, 'Signing in was cancelled.')
  await button(page, 'Continue with Club ID').click()
  await fill(page, { Member: 'm1' })
  await button(page, 'Allow').click()
  await page.getByRole('radio', { name: /^Host/ }).click()
  await fill(page, { 'Your name': 'Sam' })
  await expectAccessible(page)
  await button(page, 'Create account').click()
  await arriveAt(page, 'host')

  await openFromMenu(page, 'Sign out')
  await button(page.getByRole('dialog', { name: 'Sign out, Sam?' }), 'Sign out').click()
  await arriveAt(page, 'welcome')
  await page.goto(`${server.url}/app/v/${venue.id}`)
  await button(page, 'I have an account').click()
  await button(page, 'Continue with Club ID').click()
  await fill(page, { Member: 'm1' })
  await button(page, 'Allow').click()
  await see(page, 'Amazing Grace')

  await openFromMenu(page, 'Sign out')
  await button(page.getByRole('dialog', { name: 'Sign out, Sam?' }), 'Sign out').click()
  await button(page, 'Continue with Club ID').click()
  await fill(page, { Member: 'm2' })
  await button(page, 'Allow').click()
  await see(page, 'This is your first time here.')
})
