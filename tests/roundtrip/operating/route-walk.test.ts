// Walks every call in the OpenAPI document with the ids of somebody else's night. A call that is in
// none of the lists below must refuse everyone but its owner, so a new one cannot be forgotten.
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { expect, test } from 'vitest'
import { playFullNight, PRIVATE_NOTE, readViews, viewsOf } from '../../support/full-night'
import { buildCall, listCalls, send } from '../../support/documented-calls'
import { newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

const NEEDS_NO_TOKEN = [
  'GET /health',
  'GET /address',
  'GET /venues/{id}/short-code',
  'GET /short-codes/{id}',
  'PUT /phone-checks/{id}',
  'GET /auth/options',
  'GET /auth/invitations/{id}',
  'POST /auth/signup',
  'POST /auth/guest',
  'POST /auth/resume',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/federated/start',
  'GET /auth/federated/callback',
  'POST /auth/federated',
  'POST /openkj',
  'GET /stage/{id}',
  'GET /partner-links/{id}',
  'POST /partner-links/{id}/decline',
]

/** Not in the document, and also without a token. */
const UNDOCUMENTED = ['/', '/app', '/app/*', '/j/*', '/J/*', '/events', '/openapi.json']

/** These name nothing of anyone else's, or only what every patron may see. */
const OPEN_TO_ANY_ACCOUNT = [
  'POST /auth/logout',
  'POST /auth/device',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/credentials',
  'POST /devices',
  'GET /venues',
  'GET /venues/{id}',
  'GET /venues/{id}/songs',
  'GET /venues/{id}/songs/packed',
  'GET /venues/{id}/songs/edits',
  'GET /venues/{id}/songs/highlights',
  'POST /venues/{id}/wishes',
  'GET /sessions/{id}/repeats',
  'GET /sessions/{id}/queue',
  'GET /sessions/{id}/current-turns',
  'GET /sessions/{id}/wait',
  'POST /hand-overs/accept',
  'POST /helpers/accept',
  'GET /helpers/venues',
  'GET /places',
  'GET /places/around',
  'GET /timezones',
  'POST /requests',
  'GET /requests/history',
  'POST /partner-links/{id}/join',
  'GET /favourites',
  'PUT /favourites/{id}',
  'DELETE /favourites/{id}',
]

/** These act on the caller's own account, venues or songbook. */
const OPEN_TO_ANY_HOST = [
  'GET /subscription',
  'POST /subscription',
  'POST /venues',
  'POST /nights',
  'POST /phone-checks',
  'GET /phone-checks/{id}',
  'GET /calendar',
  'GET /calendar/export',
  'GET /songbook/songs',
  'GET /songbook/songs/packed',
  'GET /songbook/songs/edits',
  'GET /songbook/songs/highlights',
  'GET /songbook/wishes',
  'DELETE /songbook/wishes/{id}',
  'POST /songbook/songs',
  'POST /songbook/songs/delete',
  'POST /songbook/import',
  'GET /songbook/last-import',
  'POST /songbook/imports/{id}/undo',
  'GET /songbook/deletions',
  'POST /songbook/deletions/{id}/undo',
  'POST /songbook/tidyings',
  'GET /songbook/tidyings',
  'POST /songbook/tidyings/{id}/undo',
  'GET /songbook/uploads',
  'PATCH /songbook/uploads',
  'DELETE /songbook/uploads/{id}',
  'GET /songbook/upload-review',
  'GET /songbook/export',
  'GET /songbook/makers',
  'PUT /songbook/makers',
  'GET /me/openkj-key',
  'POST /me/openkj-key',
  'DELETE /me/openkj-key',
  'GET /blocks',
  'DELETE /blocks/{id}',
]

test('the document lists every route, and the lists here name no route that is gone', async () => {
  const routes = new Set()
  const watch = ({ fastify }) => fastify.addHook('onRoute', ({ url }) => void routes.add(url))
  subscribe('fastify.initialization', watch)
  const names = (await listCalls(await startServer())).map(call => call.name)
  unsubscribe('fastify.initialization', watch)

  const documented = names.map(name => name.split(' ')[1].replace(/\{(\w+)\}/g, ':$1'))
  expect(routes).toEqual(new Set([...documented, ...UNDOCUMENTED]))
  const listed = [...NEEDS_NO_TOKEN, ...OPEN_TO_ANY_ACCOUNT, ...OPEN_TO_ANY_HOST]
  expect(listed.filter(name => !names.includes(name))).toEqual([])
})

test('a stranger is let into the public calls and no others', async () => {
  const server = await startServer()
  const night = await playFullNight(server)
  for (const call of await listCalls(server)) {
    const isPublic = NEEDS_NO_TOKEN.includes(call.name)
    expect.soft(call.operation.security.length === 0, call.name).toBe(isPublic)
    for (const stranger of [null, { token: 'made-up' }]) {
      const { text } = await send(server, buildCall(call, night), stranger)
      expect.soft(text.includes('"signed_out"'), call.name).toBe(!isPublic)
      expect.soft(text, call.name).not.toContain(PRIVATE_NOTE)
    }
  }
})

test(
  'another patron and another host read nothing private and change nothing',
  { timeout: 240_000 },
  async () => {
    const server = await startServer({ settings: { rateLimitScale: 10 } })
    let night = await playFullNight(server)
    let shown = await readViews(server, viewsOf(night))

    for (const { name, operation } of await listCalls(server)) {
      if (NEEDS_NO_TOKEN.includes(name)) continue
      const call = buildCall({ name, operation }, night)
      const { host, patron, stageKey } = night
      const secrets = [PRIVATE_NOTE, stageKey, host.user.email, patron.user.email, patron.user.id]
      const isOpen = OPEN_TO_ANY_ACCOUNT.includes(name)
      const isOwned = !isOpen && !OPEN_TO_ANY_HOST.includes(name)

      const asPatron = await send(server, call, await newGuest(server))
      const asHost = await send(
        server,
        buildCall({ name, operation }, night),
        (await openNight(server)).host,
      )
      if (!isOpen) expect.soft([403, 404], `${name} as a patron`).toContain(asPatron.status)
      if (isOwned) expect.soft(asHost.status, `${name} as a host`).toBe(404)
      for (const { status, text } of [asPatron, asHost]) {
        expect.soft(status, name).toBeLessThan(500)
        expect
          .soft(
            secrets.filter(secret => text.includes(secret)),
            name,
          )
          .toEqual([])
      }
      // A new request is the one thing that anybody may add to a night.
      const isRequest = name === 'POST /requests'
      if (!isRequest) expect.soft(await readViews(server, viewsOf(night)), name).toEqual(shown)

      if (isOwned) {
        // Those refusals count only if the same call gets through for whom it is meant.
        const statuses = [
          (await send(server, call, host)).status,
          (await send(server, call, patron)).status,
        ]
        expect
          .soft(
            statuses.some(status => status < 300 || status === 409),
            `${name}: ${statuses}`,
          )
          .toBe(true)
      }
      if (isRequest || (isOwned && call.method !== 'GET')) {
        night = await playFullNight(server)
        shown = await readViews(server, viewsOf(night))
      }
    }
  },
)
