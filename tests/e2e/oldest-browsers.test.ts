import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import OLDEST from '../../mobile/web/oldest-browsers.json'
import { expectAccessible } from '../support/accessibility'
import { openApp, see, SMALL_PHONE, text } from '../support/browser'
import { firstVersion, newerFeaturesIn, tables } from '../support/newer-features'
import { newGuest } from '../support/scene'
import { startServer } from '../support/server'

const APP = 'dist/app'

/** Read the code around a new finding, then avoid the feature or say here why it does no harm. */
const HARMLESS = {
  'we check for it first': [
    'navigator.userActivation',
    'navigator.wakeLock',
    'navigator.permissions',
    'Notification',
    'CompressionStream',
    '.requestPermission()',
    '.showNotification()',
    '.getNotifications()',
  ],
  'React, axios or joi checks for it first': [
    'navigation',
    'cookieStore',
    'window.cookieStore',
    'Error.captureStackTrace',
  ],
  "an object's own method of that name": [
    '.dispose()',
    '.drop()',
    '.grow()',
    '.toArray()',
    '.when()',
  ],
  "joi builds it only for email's `multiple` option": ['pattern (?:(?<!\\\\s)\\\\s+)?['],
  "gesture-handler runs it only when a detector's userSelect, touchAction or enableContextMenu changes":
    ['.union()', '.intersection()', '.difference()'],
}

test('the built app, libraries and all, needs nothing that the oldest browsers lack', () => {
  const harmless = Object.values(HARMLESS).flat()
  const scripts = readdirSync(APP, { recursive: true }).filter(name => name.endsWith('.js'))
  expect(scripts).toContain('worker.js')
  const findings = scripts.flatMap(name =>
    newerFeaturesIn(readFileSync(join(APP, name), 'utf8'))
      .filter(feature => !harmless.includes(feature))
      .map(feature => `${name}: ${feature}`),
  )
  expect(findings).toEqual([])
  const styles = readdirSync(join(APP, 'assets')).filter(name => name.endsWith('.css'))
  for (const name of styles) {
    expect(readFileSync(join(APP, 'assets', name), 'utf8')).not.toMatch(/:has\(|\d[dsl]vh/)
  }
})

test.each([
  'songs.toSorted()',
  'Promise.withResolvers()',
  'AbortSignal.timeout(1)',
  'URL.canParse(link)',
  'new CompressionStream("gzip")',
  'window.requestIdleCallback(work), new OffscreenCanvas(1, 1)',
  '/(?<!a)b/',
  'RegExp(`(?<=a)b`)',
  'RegExp(`[a--b]`, `v`)',
  'class Book { static { } }',
])('the check notices %s', code => {
  expect(newerFeaturesIn(code)).not.toEqual([])
})

test("the page's test of a browser's age matches the versions that it states", () => {
  const { contain, 'mix-blend-mode': blend } = tables.css.properties
  expect(readFileSync('mobile/web/page.css', 'utf8')).toContain(
    '@supports (contain: paint) and (mix-blend-mode: plus-lighter)',
  )
  expect(firstVersion(contain, 'safari_ios')).toBe(Number(OLDEST.safari))
  expect(firstVersion(blend['plus-lighter'], 'chrome_android')).toBe(Number(OLDEST.chrome))
})

test('an older browser is told so, and the app does not start behind the notice', async () => {
  const server = await startServer()
  const as = await newGuest(server)
  const page = await openApp(server, {
    as,
    viewport: SMALL_PHONE,
    prepare: context =>
      context.route('**/*.css', async route => {
        const styles = await (await route.fetch()).text()
        const body = styles.replace('plus-lighter', 'not-yet-invented')
        await route.fulfill({ contentType: 'text/css', body })
      }),
  })
  await see(page, `needs Safari ${OLDEST.safari}, Chrome ${OLDEST.chrome} or something newer`)
  await expectAccessible(page)
  expect(await page.locator('#root').innerHTML()).toBe('')

  const current = await openApp(server)
  await see(current, 'Your song.')
  expect(await text(current, 'too old').count()).toBe(0)
})

test("the page's policy names its own socket, which Safari 15 does not count as 'self'", async () => {
  const server = await startServer()
  const { host } = new URL(server.url)
  const { headers } = await fetch(`${server.url}/app/`)
  expect(headers.get('content-security-policy')).toContain(
    `connect-src 'self' ws://${host} wss://${host};`,
  )
})
