import { expect, test } from 'vitest'
import { button, openApp } from '../support/browser'
import { newHost } from '../support/scene'
import { startServer } from '../support/server'

test('the app is styled under its content security policy, which stops an injected script', async () => {
  const server = await startServer()
  const app = await openApp(server, { as: await newHost(server) })
  await button(app, 'Menu').click()
  expect(await app.getByRole('dialog').evaluate(menu => getComputedStyle(menu).display)).toBe(
    'flex',
  )

  // A page outside openApp's watch, since a violation is what this expects.
  const page = await app.context().browser().newPage()
  await page.goto(`${server.url}/app/`)
  const blocked = await page.evaluate(
    () =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event => resolve(event.blockedURI))
        document.body.append(
          Object.assign(document.createElement('script'), { text: 'window.didRun = true' }),
        )
      }),
  )
  expect(blocked).toBe('inline')
  expect(await page.evaluate(() => window.didRun)).toBeUndefined()
})
