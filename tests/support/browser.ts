import { chromium } from 'playwright-core'
import { afterAll, expect, onTestFinished } from 'vitest'
import { findBrowser } from '../../scripts/find-browser.mjs'

export const PHONE = { width: 390, height: 844 }
export const SMALL_PHONE = { width: 320, height: 568 }
export const NARROW_PHONE = { width: 320, height: 640 }
export const LAPTOP = { width: 1280, height: 800 }

/** Chromium takes this name to loopback, and yet does not count it as secure, as it does localhost. */
export const PLAIN_HOST = 'venue.test'

/** A test file can add to these before it opens its first page. */
export const BROWSER_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--disable-background-networking',
  `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`,
]

let launching
afterAll(async () => (await launching)?.close())

const launch = () =>
  (launching ??= chromium.launch({
    executablePath: findBrowser(),
    args: BROWSER_FLAGS,
  }))

/**
 * Opens the app in a browser profile of its own. `as` is a person from scene.ts, `prepare` is given
 * the profile first, and any other option is Playwright's. The test fails on a page error, on anything
 * that the content security policy blocks, and on a call to a host that is not ours.
 */
export async function openApp(
  server,
  { as = null, path = '', otherOrigins = [], prepare = null, ...options } = {},
) {
  const { origin: ownOrigin } = new URL(server.url)
  const subPath = server.url.slice(ownOrigin.length)
  const account = as && JSON.stringify({ serverUrl: server.url, token: as.token, user: as.user })
  const context = await (
    await launch()
  ).newContext({
    viewport: PHONE,
    colorScheme: 'dark',
    storageState: {
      cookies: [],
      origins: as
        ? [{ origin: ownOrigin, localStorage: [{ name: `account${subPath}`, value: account }] }]
        : [],
    },
    ...options,
  })
  context.setDefaultTimeout(20_000)

  const problems = []
  context.on('weberror', failure => problems.push(failure.error().stack))
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text())
  })
  context.on('request', request => {
    const { protocol, origin, href } = new URL(request.url())
    if (
      protocol.startsWith('http') &&
      !`${href}/`.startsWith(`${server.url}/`) &&
      !otherOrigins.includes(origin)
    ) {
      problems.push(`A call went to ${href}`)
    }
  })
  onTestFinished(async () => {
    await context.close()
    expect(problems).toEqual([])
  })

  await prepare?.(context)
  const page = await context.newPage()
  await page.goto(`${server.url}/app/${path}`)
  return page
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

/** Only what is in sight: covered screens, and the spare rows of a song list, keep their text. */
export const text = (scope, content) => scope.getByText(content).filter({ visible: true }).first()

export const see = (scope, content) => text(scope, content).waitFor()

export async function openFromMenu(page, item) {
  await button(page, 'Menu').click()
  await button(page.getByRole('dialog'), item).click()
}
