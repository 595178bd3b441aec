import { expect, test } from 'vitest'
import { DAY } from '@domain/time'
import { deleteAccount, signIn, signOut } from '@app/account/api'
import { fetchMyRequests } from '@app/requests/api'
import { beginFlow } from '../../../src/server/accounts/flows'
import { issueResetCode } from '../../../src/server/accounts/passwords'
import { sweepAccounts } from '../../../src/server/wiring'
import { clientFor, newGuest, openNight, signUp } from '../../support/scene'
import { startServer } from '../../support/server'

/** Every table that has rows, so that a table added later cannot be forgotten. */
async function storedRows({ context: { db } }) {
  const stored = {}
  for (const { name } of await db.introspection.getTables()) {
    const rows = await db.selectFrom(name).selectAll().execute()
    if (rows.length > 0 && !/^servers$|migration/.test(name)) stored[name] = rows
  }
  return stored
}

const missPassword = (server, email) =>
  expect(signIn(clientFor(server), { email, password: 'a guess' })).rejects.toThrow()

test('deleting a patron leaves no trace of them, and moves the others up', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const [leaver, stayer] = [await signUp(server, 'patron', 'Quillon'), await newGuest(server)]
  await night.queueUp(leaver, 0, { note: 'for my sister' })
  await night.queueUp(stayer, 1)
  await leaver.http.post('/devices', { pushId: 'their-phone', platform: 'ios' })
  await missPassword(server, leaver.user.email)

  await deleteAccount(leaver.http)

  await expect(fetchMyRequests(leaver.http)).rejects.toMatchObject({ status: 401 })
  expect(await fetchMyRequests(stayer.http)).toMatchObject([{ position: 1 }])
  const stored = await storedRows(server)
  expect(stored.wrongPasswords).toBeUndefined()
  for (const trace of [leaver.user.id, leaver.user.email, 'Quillon', 'sister', 'their-phone']) {
    expect(JSON.stringify(stored)).not.toContain(trace)
  }
})

test('deleting a host ends their night, tells the patrons, and leaves only them', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const patron = await newGuest(server)
  await night.queueUp(patron)
  const told = []
  server.context.store.onNotice(({ topic, event }) => told.push(`${topic} ${event.type}`))

  await deleteAccount(night.host.http)

  await expect
    .poll(() => told)
    .toEqual(
      expect.arrayContaining([
        `user:${patron.user.id} status`,
        `user:${night.host.user.id} revoked`,
      ]),
    )
  expect(await storedRows(server)).toEqual({
    users: [expect.objectContaining({ id: patron.user.id })],
    tokens: [expect.objectContaining({ userId: patron.user.id })],
    knownDevices: [expect.objectContaining({ userId: patron.user.id })],
  })
})

test('the sweep removes what has run out, and nothing sooner', async () => {
  const server = await startServer()
  const night = await openNight(server)
  const [present, departed] = [
    await newGuest(server, 'Present'),
    await newGuest(server, 'Departed'),
  ]
  await night.queueUp(departed)
  await signOut(departed.http)
  await missPassword(server, 'nobody@example.com')
  await server.context.command(async command => {
    await issueResetCode(command, night.host.user.id)
    await beginFlow(command, { state: 'state', nonce: 'nonce', codeVerifier: 'verifier' }, 'phone')
  })
  async function sweepAfter(days) {
    server.setTime(server.context.now() + days * DAY)
    await server.context.command(sweepAccounts)
    const stored = await storedRows(server)
    return {
      names: stored.users.map(user => user.displayName).sort(),
      tables: ['tokens', 'signInFlows', 'resetCodes', 'wrongPasswords'].filter(
        name => stored[name],
      ),
    }
  }

  expect(await sweepAfter(0)).toEqual({
    names: ['Departed', 'Present', 'Robin'],
    tables: ['tokens', 'signInFlows', 'resetCodes', 'wrongPasswords'],
  })
  expect(await sweepAfter(31)).toEqual({
    names: [present.user.displayName, 'Robin'],
    tables: ['tokens'],
  })
  expect(await sweepAfter(60)).toEqual({ names: ['Robin'], tables: [] })
})
