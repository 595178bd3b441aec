import { expect, test } from 'vitest'
import { button, LAPTOP, openApp, openFromMenu, PLAIN_HOST, see, text } from '../support/browser'
import { removeNewerFeatures } from '../support/newer-features'
import { fingerOf, gripOf, pull, row, topOf } from '../support/queue'
import { expectQueue } from '../support/queue-night'
import { PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

const BOOK = `artist,title,code
Harry Dacre,Daisy Bell,PD-01
Frederic Weatherly,Danny Boy,PD-02
Robert Burns,Auld Lang Syne,PD-03
`
const FRIDAY_AFTERNOON = '2027-01-08T17:00:00Z'

const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true })
const startingWith = (scope, name) => scope.getByRole('button', { name: new RegExp(`^${name}`) })

async function setUpAsNewHost(page) {
  await button(page, 'Create account').click()
  await page.getByRole('radio', { name: /^Host/ }).click()
  await field(page, 'Your name').fill('Robin')
  await field(page, 'Email').fill('robin@example.com')
  await field(page, 'Password').fill(PASSWORD)
  await button(page, 'Create account').click()

  await button(page, 'Add your venue').click()
  await field(page, 'Name').fill('Blue Mic')
  await field(page, 'Address').fill('1 High Street')
  await field(page, 'Town or coordinates').fill('51.5, -0.12')
  await field(page, 'Town or coordinates').press('Enter')
  await see(page, 'Europe/London')
  await button(page, 'Fri: add hours').click()
  await button(page, 'Save venue').click()

  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Choose a file').click()
  const file = { name: 'book.csv', mimeType: 'text/csv', buffer: Buffer.from(BOOK) }
  await (await choosing).setFiles(file)
  await startingWith(page, 'Import 3').click()
  await button(page, 'No, I already had them').click()
  await see(page, '3 imported')
  await openFromMenu(page, 'Dashboard')
}

async function joinAndAsk(page, name, title) {
  await field(page, 'Your name').fill(name)
  await button(page, 'Open the songbook').click()
  await page.getByRole('searchbox').fill(title)
  await see(page, '1 match')
  await text(page, title).click()
  await button(page, 'Lower the key').click()
  await button(page, 'Send request').click()
  await see(page, 'Pending')
}

test("a whole night on a venue's plain HTTP, with only what the oldest browsers have", async () => {
  const server = await startServer({ time: FRIDAY_AFTERNOON, settings: { sharedUrl: null } })
  const site = { url: server.url.replace('127.0.0.1', PLAIN_HOST) }
  const open = options => openApp(site, { prepare: removeNewerFeatures, ...options })

  const host = await open({ viewport: LAPTOP, hasTouch: true })
  expect(
    await host.evaluate(() => [isSecureContext, 'toSorted' in [], 'union' in new Set()]),
  ).toEqual([false, false, false])
  await setUpAsNewHost(host)
  await button(host, 'Open requests').click()
  await button(host, 'Make a stage link').click()
  const stageLink = await text(host, `${site.url}/app/stage/`).textContent()
  const tv = await open({ path: stageLink.split('/app/')[1], viewport: LAPTOP })
  await see(tv, 'Scan to sing')
  await startingWith(host, 'Go to the queue').click()

  const { id } = await server.context.db.selectFrom('venues').select('id').executeTakeFirst()
  const singers = {}
  for (const [name, title] of Object.entries({ Ann: 'Daisy Bell', Bo: 'Danny Boy' })) {
    singers[name] = await open({ path: `v/${id}` })
    await joinAndAsk(singers[name], name, title)
    await button(host, 'Accept').click()
    await see(singers[name], 'Accepted')
  }
  const { Ann: ann, Bo: bo } = singers
  await see(ann, 'Ring in my pocket')

  await expectQueue(host, ['Ann', 'Bo'])
  const finger = await fingerOf(host)
  await pull(finger, await gripOf(host, 'Bo'), await topOf(row(host, 'Ann')))
  await finger.up()
  await see(bo, 'Nearly your turn')
  for (const page of [ann, bo]) await button(page, 'Keep the screen on while I wait').click()
  await see(bo, 'This browser will not keep the screen on')

  await button(host, 'Notify next: Bo').click()
  await see(bo.getByRole('dialog'), '−1, one semitone lower')
  await see(host, /^Delivered$/)
  await button(bo, 'On my way').click()
  await see(host, 'On their way')
  await see(tv.getByRole('status'), 'Bo')

  server.setTime(server.context.now() + 4 * 60_000)
  await host.reload()
  await button(host, 'Mark sung').click()
  await see(bo, 'You sang Danny Boy.')
  await openFromMenu(host, 'Dashboard')
  await button(host, 'Close requests').click()
  await button(host, 'Close now').click()
  await see(ann, 'It closed before you could sing Daisy Bell.')
  // It is still the afternoon, so the scheduled night is yet to come.
  await see(tv, 'Requests open at')
}, 300_000)
