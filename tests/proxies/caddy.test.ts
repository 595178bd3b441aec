import { expect, test } from 'vitest'
import { BROWSER_FLAGS, PLAIN_HOST } from '../support/browser'
import { expectToOpenOffline, playNightAt } from '../support/proxied-night'
import { freePort, recipeFor, serveWith, startCaddy } from '../support/proxies'

test("a night over HTTPS, through the manual's Caddy", async () => {
  const port = await freePort()
  const site = { url: `https://${PLAIN_HOST}:${port}` }
  const here = recipe => recipe.replace('karaoke.example.com', `${PLAIN_HOST}:${port}`)
  const { flags, config } = recipeFor('caddyfile')
  const server = await serveWith(here(flags))
  const signer = await startCaddy(server, { hostname: PLAIN_HOST, port }, here(config))
  BROWSER_FLAGS.push(`--ignore-certificate-errors-spki-list=${signer}`)

  const { singer, night } = await playNightAt(site, server)
  expect(await singer.context().cookies()).toMatchObject(
    Array(2).fill({ secure: true, path: '/auth' }),
  )
  await expectToOpenOffline(singer, `${site.url}/app/v/${night.venue.id}`, 'Offline')
})
