import { expect, test } from 'vitest'
import { importCsv } from '@app/songbook/manage/api'
import { button, openApp, see, text } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a song is found and chosen before the book has come, and its coming disturbs nothing', async () => {
  const server = await startServer()
  const { host, venue } = await openNight(server)
  const reels = Array.from({ length: 120 }, (_, at) => `Fiddler,Reel ${at}`)
  await importCsv(host.http, ['artist,title', ...reels].join('\n'))
  const page = await openApp(server, { as: await newGuest(server), path: 'settings' })
  let letBookCome
  const held = new Promise(resolve => (letBookCome = resolve))
  await page.route('**/songs/packed', route => held.then(() => route.continue()))
  await page.goto(`${server.url}/app/v/${venue.id}`)

  await see(page, 'Fetching the songbook')
  const field = await page.getByRole('searchbox').elementHandle()
  await field.fill('danny')
  await see(page, '1 match')
  await field.fill('reel')
  await see(page, /First \d+ of 120 matches/)
  await page.route('**/songs?q=grace', () => undefined)
  await field.fill('grace')
  await see(page, 'Searching…')
  await field.fill('')
  await see(page, 'Fetching the songbook')
  expect(await text(page, 'Danny Boy').count()).toBe(0)

  await field.fill('daisy')
  await page.getByRole('button', { name: /^Daisy Bell/ }).click()
  await button(page, 'Send request').waitFor()
  const caughtUp = page.waitForResponse(/\/songs\/edits/)
  letBookCome()
  await caughtUp
  expect(await field.evaluate(input => input.isConnected && input.value)).toBe('daisy')
  await button(page, 'Send request').click()
  await see(page, 'Pending')
})

test('a download that keeps breaking stops no request, and is tried again unasked', async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  server.inject('drop', /songs\/packed/, Infinity)
  const page = await openApp(server, { as: await newGuest(server), path: `v/${venue.id}` })
  await see(page, 'Not on this device yet')
  expect(await page.getByText('Offline').count()).toBe(0)

  await page.getByRole('searchbox').fill('daisy')
  await page.getByRole('button', { name: /^Daisy Bell/ }).click()
  await button(page, 'Send request').click()
  await see(page, 'Pending')

  await page.goBack()
  await page.getByRole('searchbox').fill('')
  server.clearFaults()
  await see(page, '6 songs')
})
