import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { button, openApp, see } from '../support/browser'
import { openNight } from '../support/scene'
import { startServer } from '../support/server'

const ASSETS = 'dist/app/assets'
/** From the dashboard, the queue, the venue form, the import and the map. */
const OTHER_SCREENS = ['Go to the queue', 'Fair order', 'Save venue', 'Choose a file', 'Zoom out']

const readAsset = name => readFileSync(join(ASSETS, name), 'utf8')
const wordsIn = scripts => OTHER_SCREENS.filter(words => scripts.some(code => code.includes(words)))

test("a patron's first load is at most 300 kB of script, with no host screen and no map", async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const page = await openApp(server, { path: `v/${venue.id}` })
  await page.getByLabel('Your name').fill('Alex')
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  )
  // From here on no script can arrive, so the book must be usable without any.
  await page.route('**/*.js', () => undefined)
  await button(page, 'Open the songbook').click()
  await page.getByRole('searchbox').fill('danny')
  await see(page, '1 match')

  const scripts = fetched.filter(url => url.endsWith('.js')).map(url => readAsset(basename(url)))
  // Browsers take Brotli only over HTTPS, so the larger gzip is what counts.
  const bytes = scripts.reduce((sum, code) => sum + gzipSync(code).length, 0)
  expect(bytes).toBeGreaterThan(0)
  expect(bytes).toBeLessThanOrEqual(300_000)
  expect(wordsIn(scripts)).toEqual([])
  const everyScript = readdirSync(ASSETS).filter(name => name.endsWith('.js'))
  expect(wordsIn(everyScript.map(readAsset))).toEqual(OTHER_SCREENS)
})
