import { expect, test } from 'vitest'
import { blockPatron } from '@app/queue/api'
import { changeRequest } from '@app/requests/api'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, openFromMenu, see, SMALL_PHONE } from '../support/browser'
import { nightWith } from '../support/queue-night'
import { clientFor, newGuest } from '../support/scene'

const storedAccount = page => page.evaluate(() => JSON.parse(localStorage.getItem('account')))

async function join(page, { server, venue }, name) {
  await page.goto(`${server.url}/app/v/${venue.id}`)
  await page.getByLabel('Your name').fill(name)
  await button(page, 'Open the songbook').click()
  await see(page, 'Amazing Grace')
  const account = await storedAccount(page)
  return { ...account, http: clientFor(server, account.token) }
}

async function signOutGuest(page) {
  await openFromMenu(page, 'Sign out')
  await button(page, 'Sign out anyway').click()
  await see(page, 'Your song.')
}

/** As Safari does after a week without a visit: all but the cookies. */
async function clearStorage(page, { server }) {
  await page.goto(`${server.url}/health`)
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Storage.clearDataForOrigin', {
    origin: server.url,
    storageTypes: 'local_storage,indexeddb,cache_storage,service_workers',
  })
  expect(await storedAccount(page)).toBeNull()
}

test('a returning guest is not replaced by joining, and reaches the screen asked for', async () => {
  const night = await nightWith([])
  const page = await openApp(night.server)
  const { user } = await join(page, night, 'Alex')

  await clearStorage(page, night)
  night.server.inject('error', /^POST \/auth\/resume/, Infinity)
  await page.goto(`${night.server.url}/app/v/${night.venue.id}`)
  await page.getByLabel('Your name').fill('Alex')
  await button(page, 'Open the songbook').click()
  await see(page, 'The server had a fault')
  night.server.clearFaults()
  await button(page, 'Open the songbook').click()
  await see(page, 'Amazing Grace')
  expect((await storedAccount(page)).user).toEqual(user)

  await clearStorage(page, night)
  await page.goto(`${night.server.url}/app/requests`)
  await see(page, 'No requests tonight')
})

test('a guest outlasts cleared storage, but not a sign-out, even one made offline', async () => {
  const night = await nightWith([])
  const link = `${night.server.url}/app/v/${night.venue.id}`
  const page = await openApp(night.server)
  const { user, http } = await join(page, night, 'Alex')

  await clearStorage(page, night)
  await page.goto(link)
  await see(page, 'Amazing Grace')
  expect((await storedAccount(page)).user).toEqual(user)

  await page.goto(`${night.server.url}/app/settings`)
  await see(page, 'Theme')
  night.server.inject('drop', /^POST \/auth\/logout/, Infinity)
  await signOutGuest(page)
  await page.reload()
  await see(page, 'Your song.')
  await expect(http.get('/me')).resolves.toEqual(user)

  night.server.clearFaults()
  await page.reload()
  await expect.poll(() => http.get('/me').catch(error => error.status)).toBe(401)
  await clearStorage(page, night)
  const resumed = page.waitForResponse(/auth\/resume/)
  await page.goto(link)
  expect(await (await resumed).json()).toEqual({ guest: null })
})

test('a blocked guest who signs out and joins again is still refused', async () => {
  const night = await nightWith([])
  const page = await openApp(night.server)
  const prankster = await join(page, night, 'Jo')
  await night.request(prankster)
  await blockPatron(night.host.http, prankster.user.id)

  await page.goto(`${night.server.url}/app/settings`)
  await signOutGuest(page)
  await clearStorage(page, night)
  await join(page, night, 'Not Jo')
  await page.getByText('Amazing Grace').click()
  await button(page, 'Send request').click()
  await see(page, 'This host is not taking requests from you.')
})

test('the host pauses new singers, and rejects their flood', async () => {
  const night = await nightWith(['Alex'])
  await night.request(night.guests[0], 1)
  const prankster = await newGuest(night.server, 'Spam')
  await night.request(prankster)
  for (let index = 0; index < 11; index++) {
    await night.request(await newGuest(night.server, `Spam ${index}`))
  }
  const page = await night.openQueue({ viewport: SMALL_PHONE })
  await see(page, 'Inbox · 13')
  await expectAccessible(page)

  await button(page, 'Pause new singers').click()
  await see(page, 'New singers are paused for 15 minutes')
  await expect(night.request(prankster, 1)).rejects.toMatchObject({ code: 'newcomers_paused' })

  await button(page, 'Reject many').click()
  await button(page, 'Reject all 13').waitFor()
  await button(page, 'Reject new singers’ requests').click()
  await see(page, '12 requests rejected')
  await see(page, /^Inbox · 1$/)

  await button(page, 'Allow new singers').click()
  await see(page, 'New singers can request again')
  expect((await night.request(prankster, 1)).status).toBe('pending')
})

test('the host approves a new name and corrects it, and the singer is shown both', async () => {
  const night = await nightWith(['Alex'])
  const [singer] = night.guests
  const host = await night.openQueue()
  const phone = await openApp(night.server, { as: singer, path: 'requests' })
  await see(host, 'Alex')

  await changeRequest(singer.http, night.requests[0].id, { singerName: 'Lex' })
  await see(phone, 'The stage screen shows Alex until the host approves Lex.')
  await see(host, 'Name to approve')
  await button(host, /^More/).click()
  await see(host, 'Alex wants to be called Lex')
  await expectAccessible(host)
  await button(host, 'Approve Lex').click()
  await expect.poll(night.stored).toMatchObject([{ singerName: 'Lex', renamed: null }])

  await button(host, 'Change song, key or name').click()
  await host.getByLabel('Singer name').fill('Lexi')
  await button(host, 'Save changes').click()
  await see(phone, 'The host changed your name from Lex to Lexi.')
})
