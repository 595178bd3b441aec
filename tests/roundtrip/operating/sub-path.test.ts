import { expect, test } from 'vitest'
import { startServer } from '../../support/server'

const SITE = 'https://bar.example'
const ROOT = `${SITE}/karaoke`

/** Calls as a browser at `address` would, through a proxy that passes the sub-path on or takes it off. */
async function setUp(strips) {
  const server = await startServer({ settings: { publicUrl: ROOT } })
  const get = address =>
    fetch(server.url + address.slice((strips ? ROOT : SITE).length), { redirect: 'manual' })
  const landingOf = async address =>
    new URL((await get(address)).headers.get('location'), address).href
  return { get, landingOf }
}

test.each([false, true])('every link stays under the sub-path (taken off: %s)', async strips => {
  const { get, landingOf } = await setUp(strips)
  for (const path of ['/', '/?from=poster', '/app', ...(strips ? [] : ['', '?a=/b'])]) {
    expect(await landingOf(ROOT + path)).toBe(`${ROOT}/app/`)
  }
  expect(await landingOf(`${ROOT}/auth/federated/callback?state=a`)).toBe(
    `${ROOT}/app/federated?problem=expired`,
  )

  for (const path of ['', 'map', 'v/a%2Fb?next=/a/b', 'host/past/a/b/']) {
    const address = `${ROOT}/app/${path}`
    const links = [...(await (await get(address)).text()).matchAll(/(?:src|href)="(.*?)"/g)]
    expect(links.length).toBeGreaterThan(2)
    for (const [, link] of links) {
      const { href } = new URL(link, address)
      expect(href).toMatch(/^https:\/\/bar\.example\/karaoke\/app\/(assets\/)?[^/]+$/)
      expect((await get(href)).status).toBe(200)
    }
  }

  const { servers } = await (await get(`${ROOT}/openapi.json`)).json()
  expect(new URL(servers[0].url, `${ROOT}/openapi.json`).href).toBe(`${ROOT}/`)
})

test('a path that only starts like the sub-path is not ours', async () => {
  const { get } = await setUp(false)
  expect((await get(`${ROOT}health`)).status).toBe(404)
})

test("the page's script is found where an earlier release's worker sends the browser", async () => {
  const { get } = await setUp(true)
  const [, script] = /src="(.*?)"/.exec(await (await get(`${ROOT}/app/`)).text())
  const reply = await get(new URL(script, `${ROOT}/app/v/a`).href)
  expect(reply.headers.get('content-type')).toContain('javascript')
})

test('a sub-path that the API uses itself is refused by name', async () => {
  const starting = startServer({ settings: { publicUrl: `${SITE}/songbook` } })
  await expect(starting).rejects.toThrow('cannot start with /songbook')
})
