import { expect, test } from 'vitest'
import { MINUTE } from '@domain/time'
import { fetchSignInOptions, finishFederated, startFederated } from '@app/account/api'
import { startProvider, visitProvider } from '../../support/provider'
import { clientFor, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

const landingOf = async callback =>
  (await fetch(callback, { redirect: 'manual' })).headers.get('location')

async function setUp(clientSecret?, takesOnly?) {
  const server = await startServer({ settings: { logLevel: 'silent' } })
  const federation = await startProvider(server.url, clientSecret, takesOnly)
  server.context.settings.federation = federation
  const http = clientFor(server)

  async function reachCallback(query, returnTo = 'browser') {
    const { url, flowSecret } = await startFederated(http, returnTo)
    return { flowSecret, callback: await visitProvider(url, query) }
  }
  async function getCode(member) {
    const { flowSecret, callback } = await reachCallback(`member=${member}`)
    return { flowSecret, code: (await landingOf(callback)).split('code=')[1] }
  }
  return { server, federation, http, reachCallback, getCode }
}

test('without a provider there is no federated sign-in', async () => {
  const http = clientFor(await startServer())
  expect(await fetchSignInOptions(http)).toEqual({ providerName: null, newHosts: 'open' })
  await expect(startFederated(http, 'browser')).rejects.toMatchObject({ status: 404 })
})

test.each([
  ['a client with a secret', undefined],
  ['a public client', null],
])('%s asks for a role the first time only', async (_client, clientSecret) => {
  const { http, getCode } = await setUp(clientSecret)
  const first = await getCode('m1')
  await expect(finishFederated(http, first)).rejects.toMatchObject({ code: 'role_needed' })
  const { user } = await finishFederated(http, { ...first, role: 'host', displayName: 'Sam' })
  expect(user).toMatchObject({ role: 'host', displayName: 'Sam', signInMethod: 'federated' })
  expect((await finishFederated(http, { ...(await getCode('m1')), role: 'patron' })).user).toEqual(
    user,
  )
})

test('identity is issuer and subject, never the email', async () => {
  const { server, http, getCode } = await setUp()
  const { user } = await newHost(server)
  const enter = async () =>
    (await finishFederated(http, { ...(await getCode(user.email)), role: 'patron' })).user.id
  const atFirstProvider = await enter()
  server.context.settings.federation = await startProvider(server.url)
  expect(new Set([user.id, atFirstProvider, await enter()]).size).toBe(3)
})

test('a code needs its own secret, and works once, for ten minutes', async () => {
  const { server, http, getCode } = await setUp()
  const [mine, other] = [await getCode('m1'), await getCode('m2')]
  const finish = input =>
    finishFederated(http, { ...input, role: 'patron' }).then(
      () => 200,
      error => error.status,
    )

  expect(await finish({ code: mine.code, flowSecret: other.flowSecret })).toBe(401)
  expect((await Promise.all([finish(mine), finish(mine)])).sort()).toEqual([200, 401])
  server.setTime(server.context.now() + 10 * MINUTE)
  expect(await finish(other)).toBe(401)
})

test("a phone is sent to the app's own link, with a code and no token", async () => {
  const { server, reachCallback } = await setUp()
  const { callback } = await reachCallback('member=m1', 'phone')
  expect(await landingOf(callback)).toMatch(/^karaokerequest:\/\/app\/federated\?code=[\w-]+$/)
  expect(await server.context.db.selectFrom('tokens').selectAll().execute()).toEqual([])
  expect(await landingOf(callback)).toBe('../../app/federated?problem=expired')
})

test('a refusal, a mixed-up answer and a late one each lead back with the reason', async () => {
  const { server, reachCallback } = await setUp()
  const callbackFor = async query => new URL((await reachCallback(query)).callback)
  expect(await landingOf(await callbackFor('deny=1'))).toBe('../../app/federated?problem=cancelled')

  const [mixed, late] = [await callbackFor('member=m1'), await callbackFor('member=m2')]
  mixed.searchParams.set('code', late.searchParams.get('code'))
  expect(await landingOf(mixed)).toBe('../../app/federated?problem=failed')

  server.setTime(server.context.now() + 10 * MINUTE)
  expect(await landingOf(late)).toBe('../../app/federated?problem=expired')
})

test('a provider that cannot be found is named in the error', async () => {
  const { server, federation, http } = await setUp()
  server.context.settings.federation = { ...federation, issuer: `${federation.issuer}/nothing` }
  await expect(startFederated(http, 'browser')).rejects.toThrow('Club ID is not answering.')
})

test.each([
  ['post', ['post', 'post']],
  ['basic', ['post', 'basic', 'basic']],
])('the secret goes in the body first, at a provider that takes only %s', async (way, sent) => {
  const { federation, http, getCode } = await setUp('a-secret.with-dots', way)
  for (const member of ['m1', 'm2']) {
    await finishFederated(http, { ...(await getCode(member)), role: 'patron' })
  }
  expect(federation.secretsSentBy).toEqual(sent)
})

test('a device that has signed in before is asked who is there', async () => {
  const { http } = await setUp()
  const providerCookies = new Map()
  async function enter(member, deviceKey?) {
    const { url, flowSecret } = await startFederated(http, 'browser', deviceKey)
    const callback = await visitProvider(url, `member=${member}`, providerCookies)
    const code = (await landingOf(callback)).split('code=')[1]
    return finishFederated(http, { code, flowSecret, role: 'patron' }, deviceKey)
  }
  const first = await enter('m1')
  // The provider remembers m1, and would not ask by itself.
  expect((await enter('m2')).user).toEqual(first.user)
  const { url } = await startFederated(http, 'browser', first.deviceKey)
  expect(new URL(url).searchParams.get('prompt')).toBe('login')
})

test('while new hosts are closed, the provider lets in only patrons and known hosts', async () => {
  const { server, http, getCode } = await setUp()
  const asHost = { role: 'host', displayName: 'Sam' }
  await finishFederated(http, { ...(await getCode('m1')), ...asHost })
  server.context.settings.newHosts = 'closed'

  const known = await finishFederated(http, { ...(await getCode('m1')), ...asHost })
  expect(known.user.role).toBe('host')
  const newcomer = { ...(await getCode('m2')), ...asHost }
  await expect(finishFederated(http, newcomer)).rejects.toMatchObject({ code: 'new_hosts_closed' })
  expect((await finishFederated(http, { ...newcomer, role: 'patron' })).user.role).toBe('patron')
})
