import { expect, test } from 'vitest'
import { resetPassword, startFederated } from '@app/account/api'
import { fetchSubscription, takePlan } from '@app/plans/api'
import { runCommand } from '../../support/command-line'
import { newDataFlags, serve } from '../../support/installation'
import { startProvider } from '../../support/provider'
import { clientFor, newGuest, newHost } from '../../support/scene'

test('with Subscribe switched off, the operator grants plans and reset codes while serving', async () => {
  const data = await newDataFlags()
  const server = await serve(data, { env: { PLANS: 'granted' } })
  const [host, guest] = [await newHost(server), await newGuest(server)]
  const { email } = host.user
  const run = (...args) => runCommand([...args, ...data])
  await expect(takePlan(host.http, 'solo')).rejects.toMatchObject({ status: 403 })

  const granted = await run(
    'grant',
    email.toUpperCase(),
    'circuit',
    '--until',
    '2099-03-01',
    '--venues',
    '7',
  )
  expect(granted.stdout).toContain('Circuit, with 7 active venues, until 2099-03-01')
  expect(await fetchSubscription(host.http)).toMatchObject({
    productId: 'circuit',
    maxVenues: 7,
    expiresAt: '2099-03-01T00:00:00.000Z',
    selfService: false,
  })

  const code = (await run('reset-code', email)).stdout.trim()
  const { user } = await resetPassword(clientFor(server), { email, code, password: 'a better one' })
  expect(user.id).toBe(host.user.id)

  for (const [args, message] of [
    [['grant', 'nobody@example.com', 'solo'], 'There is no account nobody@example.com'],
    [['grant', guest.user.id, 'solo'], 'is not a host'],
    [['grant', email, 'solo', '--until', '2099-02-30'], 'It must be a day'],
    [['reset-code', guest.user.id], 'has no password to reset'],
  ]) {
    expect(await run(...args)).toMatchObject({ code: 1, stderr: expect.stringContaining(message) })
  }
})

test('a provider is set up by variables, and half a set-up is refused', async () => {
  const data = await newDataFlags()
  const { issuer, clientSecret } = await startProvider('https://karaoke.example')
  const env = { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'karaoke', OIDC_CLIENT_SECRET: clientSecret }
  expect((await runCommand(['serve', ...data], { env })).stderr).toContain('--public-url')

  const server = await serve(data, { env: { ...env, PUBLIC_URL: 'https://karaoke.example' } })
  const { url } = await startFederated(clientFor(server), 'browser')
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    redirect_uri: 'https://karaoke.example/auth/federated/callback',
    response_type: 'code',
    scope: 'openid',
    code_challenge_method: 'S256',
    state: expect.any(String),
    nonce: expect.any(String),
  })
})
