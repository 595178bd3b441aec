import { expect, test } from 'vitest'
import { issueResetCode } from '../../src/server/accounts/passwords'
import { button, openApp, see } from '../support/browser'
import { newGuest, newHost, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

/** Fills a form and sends it. The server does the work, and the page never hears. */
async function submitUnanswered(page, path, values, label) {
  for (const [field, value] of Object.entries(values)) {
    await page.getByLabel(field, { exact: true }).filter({ visible: true }).fill(value)
  }
  await page.route(`**${path}`, route => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, label).click()
}

test('a guest who adds a password, and then changes it, is told that each worked', async () => {
  const server = await startServer()
  const page = await openApp(server, { as: await newGuest(server), path: 'settings' })

  await button(page, 'Add email and password').click()
  const credentials = { Email: 'alex@example.com', Password: PASSWORD }
  await submitUnanswered(page, '/me/credentials', credentials, 'Save account')
  await see(page, 'You can now sign in anywhere')

  await button(page, /^Change password/).click()
  const passwords = { 'Current password': PASSWORD, 'New password': 'a better one' }
  await page.route('**/me/password', route => route.abort(), { times: 1 })
  for (const [field, value] of Object.entries(passwords)) await page.getByLabel(field).fill(value)
  await button(page, 'Save password').click()
  await see(page, 'That did not go through.')
  await submitUnanswered(page, '/me/password', passwords, 'Save password')
  await see(page, 'Password changed')
  await expect
    .poll(() => server.context.db.selectFrom('tokens').selectAll().execute())
    .toHaveLength(1)
})

test('signing up still signs in', async () => {
  const page = await openApp(await startServer())
  await button(page, 'Create account').click()
  const account = { 'Your name': 'Sam', Email: 'sam@example.com', Password: PASSWORD }
  await submitUnanswered(page, '/auth/signup', account, 'Create account')
  await page.waitForURL(/\/app\/map$/)
})

test('a reset, whose code works once, still signs in', async () => {
  const server = await startServer()
  const { user } = await newHost(server)
  const code = await server.context.command(command => issueResetCode(command, user.id))
  const page = await openApp(server)
  await button(page, 'Sign in').click()
  await button(page, 'I forgot my password').click()
  const reset = { Email: user.email, 'Reset code': code, 'New password': 'a better one' }
  await submitUnanswered(page, '/auth/reset', reset, 'Reset and sign in')
  await page.waitForURL(/\/app\/host$/)
})
