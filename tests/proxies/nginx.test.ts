import { expect, test } from 'vitest'
import { button, LAPTOP, openApp, PLAIN_HOST, see, text } from '../support/browser'
import { startProvider } from '../support/provider'
import { expectToOpenOffline, importLargeBook, playNightAt } from '../support/proxied-night'
import { freePort, recipeFor, serveWith, startNginx } from '../support/proxies'
import { newGuest, openNight } from '../support/scene'

const { flags, config } = recipeFor('nginx')

test("a night on a sub-path, through the manual's nginx", async () => {
  const port = await freePort()
  const origin = `http://${PLAIN_HOST}:${port}`
  const site = { url: `${origin}/karaoke` }
  const provider = await startProvider(site.url)
  const server = await serveWith(flags.replace('https://example.com', origin), {
    OIDC_ISSUER: provider.issuer,
    OIDC_CLIENT_ID: provider.clientId,
    OIDC_CLIENT_SECRET: provider.clientSecret,
    OIDC_NAME: provider.providerName,
  })
  await startNginx(server, port, config)

  const { host, singer } = await playNightAt(site, server)
  expect(await singer.context().cookies()).toMatchObject(Array(2).fill({ path: '/karaoke/auth' }))
  await importLargeBook(host, site)
  await see(host, '5,000 imported')

  const member = await openApp(site, { otherOrigins: [provider.issuer] })
  await button(member, 'Continue with Club ID').click()
  await member.getByLabel('Member').fill('m1')
  await button(member, 'Allow').click()
  await member.getByLabel('Your name').fill('Sam')
  await button(member, 'Create account').click()
  await member.waitForURL(`${site.url}/app/map`)
})

test('a night on a sub-path that nginx takes off, and that the server was not told of', async () => {
  const port = await freePort()
  const site = { url: `http://localhost:${port}/bar/karaoke` }
  const server = await serveWith('--trust-proxy 127.0.0.1')
  const stripping = config.replace('/karaoke/', '/bar/karaoke/').replace(':8080;', ':8080/;')
  await startNginx(server, port, stripping)

  const { singer, night } = await playNightAt(site, server)
  await expectToOpenOffline(singer, `${site.url}/app/v/${night.venue.id}`, 'Offline')
})

test('behind nginx at its defaults, the host is told what stands in the way', async () => {
  const port = await freePort()
  const site = { url: `http://${PLAIN_HOST}:${port}` }
  const server = await serveWith('--trust-proxy 127.0.0.1')
  await startNginx(server, port, 'location / { proxy_pass http://127.0.0.1:8080; }')
  const night = await openNight(server)
  const path = `host/queue/${night.venue.id}`
  const host = await openApp(site, { as: night.host, path, viewport: LAPTOP })

  await see(host, 'The live connection is blocked')
  await night.request(await newGuest(server, 'Ann'))
  await see(host, 'Scarborough Fair')

  for (const [status, named] of [
    [401, 'wants a sign-in of its own'],
    [404, 'Something else answered'],
  ]) {
    const isCall = url => !url.pathname.startsWith('/app/')
    await host.route(isCall, route => route.fulfill({ status, body: '<html>' }))
    await see(host, named)
    expect(await text(host, 'Scarborough Fair').isVisible()).toBe(true)
    await host.unroute(isCall)
  }

  await importLargeBook(host, site)
  await see(host, 'too large for the proxy')
  await server.stop()
  await see(host, 'The proxy in front of the server cannot reach it')
})
