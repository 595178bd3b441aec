import { expect, test } from 'vitest'
import { fetchMyVenues } from '@app/venues/api'
import { button, openApp, see } from '../support/browser'
import { chooseFile } from '../support/choose-file'
import { addSongs, addVenue, clientFor, newHost, PASSWORD } from '../support/scene'
import { startServer } from '../support/server'

const WEDNESDAY = '2027-01-06T12:00:00Z'

/** The phone's own pickers are outside the page. A time takes the field, the hour and OK. */
const TAPS_IN = { filePicker: 1, timePicker: 3 }

test('a new host gets from Welcome to the poster in 18 taps, and touches no switch', async () => {
  const server = await startServer({ time: WEDNESDAY })
  const page = await openApp(server)
  const field = label => page.getByLabel(label, { exact: true }).filter({ visible: true })
  await button(page, 'Start hosting').waitFor()
  await page.evaluate(() => {
    window.taps = 0
    document.addEventListener('pointerdown', () => window.taps++, true)
  })
  /** Types where the focus already is, with the keyboard's Next key between the answers. */
  async function answer(firstField, answers) {
    await field(firstField).and(page.locator(':focus')).waitFor()
    await page.keyboard.type(answers.join('\n'))
  }

  await button(page, 'Start hosting').click()
  await answer('Your name', ['Robin', 'robin@example.com', PASSWORD])
  await button(page, 'Create account').click()

  await button(page, 'Add your venue').click()
  await answer('Name', ['Blue Mic', '1 High Street', 'Leeds'])
  await button(page, 'Leeds, England, United Kingdom').click()
  await button(page, 'Fri: add hours').click()
  await field('Friday start').fill('21:00')
  await field('Friday end').fill('01:00')
  await page.getByRole('radio', { name: '−30' }).click()
  await button(page, 'Save venue').click()

  await chooseFile(page, 'artist,title\nHarry Dacre,Daisy Bell\n')
  await button(page, 'Import 1 song').click()
  await button(page, 'No, I already had them').click()
  await button(page, 'Next: your poster').click()
  await button(page, 'Print').waitFor()

  const inPage = await page.evaluate(() => window.taps)
  expect(inPage + 2 * TAPS_IN.timePicker + TAPS_IN.filePicker).toBe(18)
  const account = { email: 'robin@example.com', password: PASSWORD }
  const { token } = await clientFor(server).post('/auth/login', account)
  expect(await fetchMyVenues(clientFor(server, token))).toMatchObject([
    { name: 'Blue Mic', addressText: '1 High Street', timezone: 'Europe/London', active: true },
  ])

  await button(page, 'Back').click()
  await see(page, 'Setting up · 3 of 4 done')
})

test('with no address for phones, setting up leads to a trial on this computer', async () => {
  const server = await startServer({ time: WEDNESDAY, settings: { sharedUrl: null } })
  const host = await newHost(server)
  await addVenue(host)
  await addSongs(host)
  const page = await openApp(server, { as: host })
  await button(page, 'Get your link').click()
  await see(page, 'Requests are closed now')
  await button(page, 'Go to Dashboard').click()
  await button(page, 'Open requests').click()
  await button(page, 'Go to the queue').waitFor()
  await see(page, 'Let the queue run itself')
})
