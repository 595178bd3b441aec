import { expect, test } from 'vitest'
import { DAY, MINUTE } from '@domain/time'
import * as calls from '@app/account/api'
import { fetchMyRequests } from '@app/requests/api'
import { MAX_WRONG_PASSWORDS } from '../../../src/server/accounts/attempts'
import { issueResetCode } from '../../../src/server/accounts/passwords'
import { clientFor, newGuest, newHost, openNight, PASSWORD } from '../../support/scene'
import { startServer } from '../../support/server'

const refusalOf = call =>
  call.then(
    () => null,
    ({ status, code, message }) => ({ status, code, message }),
  )
const statusOf = async call => (await refusalOf(call))?.status ?? 200
const signIn = (server, email, password = PASSWORD) =>
  calls.signIn(clientFor(server), { email, password })
const works = async (server, { token }) =>
  (await statusOf(calls.fetchProfile(clientFor(server, token)))) === 200
const skip = (server, ms) => server.setTime(server.context.now() + ms)

function hearRevocations(server) {
  const topics = []
  server.context.store.onNotice(
    ({ topic, event }) => event.type === 'revoked' && topics.push(topic),
  )
  return topics
}

test('an email is one account in any letter case, and a password in any Unicode form', async () => {
  const server = await startServer()
  const account = {
    email: ' Sam@Example.com',
    password: 'caf\u00e9 society',
    role: 'patron',
  } as const
  const { user } = await calls.signUp(clientFor(server), account)
  expect(user).toMatchObject({ email: 'sam@example.com', displayName: 'Singer' })
  expect((await signIn(server, 'SAM@example.com', 'cafe\u0301 society')).user).toEqual(user)
  expect(await statusOf(calls.signUp(clientFor(server), account))).toBe(409)
})

test('neither a password nor a token is stored as it is', async () => {
  const server = await startServer()
  const { token } = await newHost(server)
  const { db } = server.context
  const stored = JSON.stringify([
    await db.selectFrom('users').selectAll().execute(),
    await db.selectFrom('tokens').selectAll().execute(),
  ])
  expect(stored).toContain('$argon2id$')
  expect(stored).not.toContain(PASSWORD)
  expect(stored).not.toContain(token)
})

test('wrong passwords are limited alike for real and unknown emails, also when sent at once', async () => {
  const server = await startServer()
  const [host, bystander] = [await newHost(server), await newHost(server)]
  async function guessAt(email) {
    const guesses = Array.from({ length: 15 }, () => refusalOf(signIn(server, email, 'a guess')))
    return (await Promise.all(guesses)).sort((first, second) => first.status - second.status)
  }

  const refusals = await guessAt(host.user.email)
  expect(refusals.filter(({ status }) => status === 401)).toHaveLength(MAX_WRONG_PASSWORDS)
  expect(await guessAt('nobody@example.com')).toEqual(refusals)
  expect(await refusalOf(signIn(server, host.user.email))).toMatchObject({
    status: 429,
    message: 'Too many wrong passwords. Try again in 15 minutes.',
  })
  expect(await works(server, host)).toBe(true)
  expect(await statusOf(signIn(server, bystander.user.email))).toBe(200)

  skip(server, 15 * MINUTE)
  expect(await statusOf(signIn(server, host.user.email, 'a guess'))).toBe(401)
  expect(await statusOf(signIn(server, host.user.email))).toBe(200)
})

test('right passwords are never counted, and clear the count', async () => {
  const server = await startServer()
  const { email } = (await newHost(server)).user
  for (let round = 0; round < 2; round++) {
    for (let miss = 1; miss < MAX_WRONG_PASSWORDS; miss++)
      await statusOf(signIn(server, email, 'typo'))
    await Promise.all(Array.from({ length: 12 }, () => signIn(server, email)))
  }
  expect(await server.context.db.selectFrom('wrongPasswords').selectAll().execute()).toEqual([])
})

test('signing out ends that token alone, and tells its connections', async () => {
  const server = await startServer()
  const revoked = hearRevocations(server)
  const phone = await newHost(server)
  const laptop = await signIn(server, phone.user.email)
  await calls.signOut(phone.http)
  expect([await works(server, phone), await works(server, laptop)]).toEqual([false, true])
  await expect.poll(() => revoked).toEqual([`user:${phone.user.id}`])
})

test('a token lasts while it is used, and ends after 90 days without', async () => {
  const server = await startServer()
  const [regular, absent] = [await newGuest(server), await newGuest(server)]
  skip(server, DAY / 2)
  expect(await works(server, regular)).toBe(true)
  skip(server, 89.75 * DAY)
  expect([await works(server, regular), await works(server, absent)]).toEqual([true, false])
})

test('a change of password needs the old one, and ends the other tokens', async () => {
  const server = await startServer()
  const revoked = hearRevocations(server)
  const phone = await newHost(server)
  const laptop = await signIn(server, phone.user.email)
  const change = currentPassword =>
    statusOf(calls.changePassword(phone.http, { currentPassword, newPassword: 'a better one' }))

  expect(await change('not it')).toBe(403)
  expect(await works(server, laptop)).toBe(true)
  expect(await change(PASSWORD)).toBe(200)
  expect([await works(server, phone), await works(server, laptop)]).toEqual([true, false])
  expect(await statusOf(signIn(server, phone.user.email))).toBe(401)
  expect(await statusOf(signIn(server, phone.user.email, 'a better one'))).toBe(200)
  await expect.poll(() => revoked).toEqual([`user:${phone.user.id}`])
})

test('a reset code works once, for a day, for its own account, and lifts a lock-out', async () => {
  const server = await startServer()
  const revoked = hearRevocations(server)
  const [host, other] = [await newHost(server), await newHost(server)]
  const issue = () => server.context.command(command => issueResetCode(command, host.user.id))
  const reset = (code, { email } = host.user) =>
    statusOf(calls.resetPassword(clientFor(server), { email, code, password: 'a better one' }))

  const [replaced, stale] = [await issue(), await issue()]
  expect(await reset(replaced)).toBe(403)
  skip(server, DAY)
  expect(await reset(stale)).toBe(403)

  for (let miss = 0; miss < MAX_WRONG_PASSWORDS; miss++)
    await statusOf(signIn(server, host.user.email, 'typo'))
  const code = await issue()
  expect(await reset(code, other.user)).toBe(403)
  expect(await reset(code.toLowerCase().replaceAll('-', ' '))).toBe(200)
  expect(await reset(code)).toBe(403)
  expect(await works(server, host)).toBe(false)
  expect(await statusOf(signIn(server, host.user.email, 'a better one'))).toBe(200)
  await expect.poll(() => revoked).toEqual([`user:${host.user.id}`])
})

test('a guest adds an email and keeps their requests', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const guest = await newGuest(server)
  const request = await night.queueUp(guest)
  const add = email => statusOf(calls.addCredentials(guest.http, { email, password: PASSWORD }))

  expect(await add(night.host.user.email)).toBe(409)
  expect(await add('alex@example.com')).toBe(200)
  expect(await add('another@example.com')).toBe(409)
  const { token, user } = await signIn(server, 'alex@example.com')
  expect(user).toMatchObject({ id: guest.user.id, signInMethod: 'password' })
  expect(await fetchMyRequests(clientFor(server, token))).toMatchObject([
    { id: request.id, position: 1 },
  ])
  expect(await works(server, guest)).toBe(true)
})

test('a profile change touches only the name and the alerts', async () => {
  const { http, user } = await newGuest(await startServer())
  await http.patch('/me', { pushEnabled: false, role: 'host', email: 'a@example.com' })
  await http.patch('/me', {})
  expect(await calls.changeProfile(http, { displayName: ' Lex ' })).toEqual({
    ...user,
    displayName: 'Lex',
    pushEnabled: false,
  })
  for (const displayName of ['', 'x'.repeat(31)]) {
    expect(await statusOf(calls.changeProfile(http, { displayName }))).toBe(400)
  }
})

test("a venue's link tells a stranger its name and its host's, and no more", async () => {
  const server = await startServer()
  const { venue } = await openNight(server)
  const invitation = id => calls.fetchInvitation(clientFor(server), id)
  expect(await invitation(venue.id)).toEqual({ venueName: 'Blue Mic', hostName: 'Robin' })
  expect(await statusOf(invitation('gone'))).toBe(404)
})
