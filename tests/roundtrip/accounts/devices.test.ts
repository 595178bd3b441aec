import { expect, test } from 'vitest'
import * as calls from '@app/account/api'
import { MAX_WRONG_PASSWORDS } from '../../../src/server/accounts/attempts'
import { RATE_LIMITS } from '../../../src/server/http/rate-limits'
import { browserOf } from '../../support/cookie-jar'
import { clientFor, newGuest, newHost, openNight, PASSWORD } from '../../support/scene'
import { startServer } from '../../support/server'

const ALEX = { displayName: 'Alex' }

const signIn = (server, { user }, password, deviceKey?) =>
  calls.signIn(clientFor(server), { email: user.email, password }, deviceKey).then(
    () => 200,
    error => error.status,
  )

async function guessUntilLocked(server, host, deviceKey?) {
  for (let guess = 0; guess < MAX_WRONG_PASSWORDS; guess++) {
    expect(await signIn(server, host, 'a guess', deviceKey)).toBe(401)
  }
}

test("a guest's cookie brings back that guest, in that browser alone", async () => {
  const server = await startServer()
  const browser = browserOf(server)
  const { token, user, deviceKey } = await browser.post('/auth/guest', ALEX)
  expect((await browser.post('/auth/resume')).guest).toEqual({ token, user, deviceKey })
  expect((await browserOf(server).post('/auth/resume')).guest).toBeNull()
})

test.each([
  ['signing out', calls.signOut],
  ['deleting the account', calls.deleteAccount],
  [
    'adding a password',
    http => calls.addCredentials(http, { email: 'alex@example.com', password: PASSWORD }),
  ],
])("%s ends a guest's cookie", async (_action, end) => {
  const server = await startServer()
  const browser = browserOf(server)
  await end(clientFor(server, (await browser.post('/auth/guest', ALEX)).token))
  expect((await browser.post('/auth/resume')).guest).toBeNull()
})

test('a guest from before there were cookies gets one on opening the app', async () => {
  const server = await startServer()
  const [guest, browser] = [await newGuest(server), browserOf(server)]
  await browser.post('/auth/device', {}, { authorization: `Bearer ${guest.token}` })
  expect((await browser.post('/auth/resume')).guest.user).toEqual(guest.user)
})

test('cookies are kept from scripts and other sites, and are Secure only over HTTPS', async () => {
  const server = await startServer({ settings: { trustProxy: ['127.0.0.1'] } })
  const browser = browserOf(server)
  const plain = await browser.post('/auth/guest', ALEX)
  const secure = await browser.post('/auth/guest', ALEX, { 'x-forwarded-proto': 'https' })
  const flagsOf = ({ setCookies }) => setCookies.map(cookie => cookie.split('; ').slice(2).join())
  expect(flagsOf(plain)).toEqual(Array(2).fill('HttpOnly,SameSite=Strict'))
  expect(flagsOf(secure)).toEqual(Array(2).fill('HttpOnly,Secure,SameSite=Strict'))

  // All that a page elsewhere can send without a preflight.
  const asForm = await browser.post('/auth/resume', null, { 'content-type': 'text/plain' })
  expect(asForm.guest).toBeNull()
  expect((await browser.post('/auth/logout')).status).toBe(401)
})

test("a stranger's wrong passwords lock out no device that has signed in before", async () => {
  const server = await startServer()
  const [host, stranger] = [await newHost(server), await newHost(server)]
  const laptop = browserOf(server)
  const credentials = { email: host.user.email, password: PASSWORD }
  await calls.signOut(clientFor(server, (await laptop.post('/auth/login', credentials)).token))

  await guessUntilLocked(server, host, stranger.deviceKey)
  expect(await signIn(server, host, PASSWORD, host.deviceKey)).toBe(200)
  expect((await laptop.post('/auth/login', credentials)).status).toBe(200)
  await calls.changePassword(host.http, { currentPassword: PASSWORD, newPassword: PASSWORD })
  expect(await signIn(server, host, PASSWORD, stranger.deviceKey)).toBe(429)
})

test('a device that has signed in before has only its own few guesses', async () => {
  const server = await startServer()
  const host = await newHost(server)
  await guessUntilLocked(server, host, host.deviceKey)
  expect(await signIn(server, host, PASSWORD, host.deviceKey)).toBe(429)
  expect(await signIn(server, host, PASSWORD)).toBe(200)
})

const SCALE = 0.05

async function flood(server, path, body, limit) {
  const statuses = []
  for (let call = 0; call <= limit * SCALE; call++) {
    statuses.push((await browserOf(server).post(path, body)).status)
  }
  expect(statuses.at(-1)).toBe(429)
}

test('a flood of joins stops neither a host signing in nor a singer who is in', async () => {
  const server = await startServer({ settings: { rateLimitScale: SCALE } })
  const night = await openNight(server)
  const [singer, returning] = [await newGuest(server), browserOf(server)]
  await returning.post('/auth/guest', ALEX)

  await flood(server, '/auth/guest', ALEX, RATE_LIMITS.joins)
  expect(await signIn(server, night.host, PASSWORD)).toBe(200)
  expect((await night.queueUp(singer)).position).toBe(1)
  expect((await returning.post('/auth/resume')).guest).not.toBeNull()
})

test("a flood of sign-ins does not stop a host's own device", async () => {
  const server = await startServer({ settings: { rateLimitScale: SCALE } })
  const [host, guest] = [await newHost(server), await newGuest(server)]
  await flood(server, '/auth/login', {}, RATE_LIMITS.signIns)
  expect(await signIn(server, host, PASSWORD, guest.deviceKey)).toBe(429)
  expect(await signIn(server, host, PASSWORD, host.deviceKey)).toBe(200)
})
