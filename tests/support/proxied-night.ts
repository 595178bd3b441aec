import { hash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { expect } from 'vitest'
import { button, LAPTOP, openApp, see, text } from './browser'
import { openNight } from './scene'

/** Sets a night up at `server`, and plays one turn in browsers that know only `site`. */
export async function playNightAt(site, server, options = {}) {
  const night = await openNight(server)
  const { id } = night.venue
  const host = await openApp(site, { as: night.host, viewport: LAPTOP, ...options })
  await button(host, 'Queue').click()
  await host.waitForURL(`${site.url}/app/host/queue/${id}`)
  const opening = host
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('framereceived'))
  await host.reload()
  expect(JSON.parse((await opening).payload)).toHaveProperty('type')

  const singer = await openApp(site, { path: `v/${id}`, ...options })
  await singer.getByLabel('Your name').fill('Ann')
  await button(singer, 'Open the songbook').click()
  await text(singer, 'Danny Boy').click()
  await button(singer, 'Lower the key').click()
  await button(singer, 'Send request').click()
  await button(host, 'Accept').click()
  await button(host, 'Notify next: Ann').click()
  await see(singer.getByRole('dialog'), '−1, one semitone lower')
  await button(singer, 'On my way').click()
  await see(host, 'On their way')

  // The cookie brings a guest back.
  await singer.evaluate(() => localStorage.clear())
  await singer.goto(`${site.url}/app/requests`)
  await see(singer, 'Danny Boy')

  await host.goto(site.url)
  await button(host, 'Songs').click()
  await button(host, 'Select, export or undo').click()
  const downloading = host.waitForEvent('download')
  await button(host, 'Export as CSV').click()
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('Danny Boy')
  return { host, singer, night }
}

/** The worker shows the page, at an address that it was never fetched from. */
export async function expectToOpenOffline(page, url, words) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined))
  await page.context().setOffline(true)
  await page.goto(url)
  await see(page, words)
}

/** Imports a book whose upload is over nginx's usual 1 MB. */
export async function importLargeBook(host, site) {
  // Hashes, so that it is still that large once the app has gzipped it.
  const rows = Array.from({ length: 5000 }, (_, at) => {
    const [artist, ...words] = [1, 2, 3, 4].map(word =>
      hash('sha512', `${at} ${word}`, 'base64url'),
    )
    return `A${artist},T${words.join(' ')}`
  })
  const buffer = Buffer.from(['artist,title', ...rows].join('\n'))
  await host.goto(`${site.url}/app/host/import`)
  const choosing = host.waitForEvent('filechooser')
  await button(host, 'Choose a file').click()
  await (await choosing).setFiles({ name: 'book.csv', mimeType: 'text/csv', buffer })
  await host.getByRole('button', { name: /^Import 5,000/ }).click()
  await button(host, 'No, I already had them').click()
}
