// Walks every documented call as a helper. A call that is in neither list fails, so whoever adds
// one has to decide whether helpers may use it.
import { expect, test } from 'vitest'
import { acceptInvitation, inviteHelper, revokeHelper } from '@app/venues/helpers/api'
import { buildCall, listCalls, send } from '../../support/documented-calls'
import { playFullNight, PRIVATE_NOTE, readViews, viewsOf } from '../../support/full-night'
import { newGuest, newHost } from '../../support/scene'
import { startServer } from '../../support/server'

/** What being a helper adds. */
const RUNS_NIGHTS = [
  'DELETE /helpers/venues/{id}',
  'GET /venues/{id}/tonight',
  'POST /venues/{id}/sessions',
  'POST /sessions/{id}/open',
  'POST /sessions/{id}/close',
  'POST /sessions/{id}/extend',
  'PATCH /sessions/{id}',
  'GET /requests',
  'PATCH /requests/{id}',
  'POST /queue/reorder',
  'POST /queue/fair-order',
  'POST /queue/restore',
  'POST /queue/start-afresh',
  'GET /sessions/{id}/restore-offer',
  'POST /queue/notify-next',
  'DELETE /requests/{id}/on-stage',
  'PUT /sessions/{id}/break',
  'DELETE /sessions/{id}/break',
  'POST /queue/walk-up',
  'PUT /queue/walk-up',
  'POST /requests/{id}/move',
  'POST /requests/{id}/put-back',
  'GET /singers',
  'POST /requests/{id}/skip',
  'PUT /sessions/{id}/away/{patronId}',
  'DELETE /sessions/{id}/away/{patronId}',
  'POST /sessions/{id}/left/{patronId}',
  'POST /queue/accept',
  'POST /requests/{id}/hand-over',
  'GET /sessions/{id}/newcomer-pause',
  'PUT /sessions/{id}/newcomer-pause',
  'DELETE /sessions/{id}/newcomer-pause',
  'POST /queue/reject',
  'POST /requests/{id}/call-again',
  'GET /sessions/{id}/reach',
  'GET /sessions/{id}/messages',
  'POST /sessions/{id}/messages',
  'GET /sessions/{id}/regulars',
  'GET /sessions/{id}/in-openkj',
  'DELETE /requests/{id}/in-openkj',
]

/** These answer a helper as they answer anybody else: their own data, what is public, or a refusal. */
const GAINS_NOTHING = [
  'GET /health',
  'GET /auth/options',
  'POST /auth/signup',
  'POST /auth/guest',
  'POST /auth/resume',
  'POST /auth/device',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/logout',
  'POST /auth/federated/start',
  'GET /auth/federated/callback',
  'POST /auth/federated',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'POST /me/password',
  'POST /me/credentials',
  'POST /devices',
  'GET /subscription',
  'POST /subscription',
  'GET /auth/invitations/{id}',
  'GET /venues',
  'POST /venues',
  'GET /venues/{id}',
  'PATCH /venues/{id}',
  'DELETE /venues/{id}',
  'PUT /venues/{id}/skips/{date}',
  'DELETE /venues/{id}/skips/{date}',
  'PUT /venues/{id}/dates/{date}',
  'DELETE /venues/{id}/dates/{date}',
  'POST /nights',
  'GET /calendar',
  'GET /calendar/export',
  'GET /venues/{id}/helpers',
  'POST /venues/{id}/helpers',
  'DELETE /venues/{id}/helpers/{helperId}',
  'POST /helpers/accept',
  'GET /helpers/venues',
  'GET /places',
  'GET /places/around',
  'GET /timezones',
  'GET /address',
  'GET /venues/{id}/poster',
  'PUT /venues/{id}/poster',
  'GET /venues/{id}/short-code',
  'GET /short-codes/{id}',
  'POST /phone-checks',
  'GET /phone-checks/{id}',
  'PUT /phone-checks/{id}',
  'GET /songbook/songs',
  'POST /songbook/songs',
  'GET /songbook/songs/packed',
  'GET /songbook/songs/edits',
  'GET /venues/{id}/songs',
  'GET /venues/{id}/songs/packed',
  'GET /venues/{id}/songs/edits',
  'GET /venues/{id}/songs/highlights',
  'GET /songbook/songs/highlights',
  'PUT /songbook/songs/{id}/pick',
  'DELETE /songbook/songs/{id}/pick',
  'POST /venues/{id}/wishes',
  'GET /songbook/wishes',
  'DELETE /songbook/wishes/{id}',
  'PATCH /songbook/songs/{id}',
  'DELETE /songbook/songs/{id}',
  'POST /songbook/songs/delete',
  'GET /songbook/deletions',
  'POST /songbook/deletions/{id}/undo',
  'POST /songbook/import',
  'GET /songbook/last-import',
  'POST /songbook/imports/{id}/undo',
  'POST /songbook/tidyings',
  'GET /songbook/tidyings',
  'POST /songbook/tidyings/{id}/undo',
  'GET /venues/{id}/hidden',
  'PATCH /venues/{id}/hidden',
  'GET /songbook/uploads',
  'PATCH /songbook/uploads',
  'DELETE /songbook/uploads/{id}',
  'GET /songbook/upload-review',
  'GET /songbook/export',
  'GET /songbook/makers',
  'PUT /songbook/makers',
  'GET /favourites',
  'PUT /favourites/{id}',
  'DELETE /favourites/{id}',
  'GET /venues/{id}/sessions',
  'POST /requests',
  'POST /requests/swap',
  'POST /requests/{id}/later',
  'POST /requests/{id}/step-back',
  'GET /requests/history',
  'GET /sessions/{id}/repeats',
  'POST /requests/{id}/partner-link',
  'GET /partner-links/{id}',
  'POST /partner-links/{id}/join',
  'POST /partner-links/{id}/decline',
  'GET /sessions/{id}/queue',
  'GET /sessions/{id}/current-turns',
  'GET /sessions/{id}/wait',
  'POST /hand-overs/accept',
  'GET /blocks',
  'PUT /blocks/{id}',
  'DELETE /blocks/{id}',
  'POST /requests/{id}/delivered',
  'POST /requests/{id}/answer',
  'GET /sessions/{id}/record',
  'GET /sessions/{id}/export',
  'GET /me/openkj-key',
  'POST /me/openkj-key',
  'DELETE /me/openkj-key',
  'POST /openkj',
  'GET /stage/{id}',
  'GET /venues/{id}/stage-link',
  'POST /venues/{id}/stage-link',
  'DELETE /venues/{id}/stage-link',
]

const isRefusal = ({ status }) => status === 403 || status === 404

async function hire(server, { host, venue }, newAccount) {
  const helper = await newAccount(server)
  const { id, code } = await inviteHelper(host.http, venue.id)
  await acceptInvitation(helper.http, code)
  return { ...helper, revoke: () => revokeHelper(host.http, venue.id, id) }
}

async function callsIn(server, names) {
  return (await listCalls(server)).filter(({ name }) => names.includes(name))
}

test('every call is classed, once', async () => {
  const names = (await listCalls(await startServer())).map(({ name }) => name)
  expect([...RUNS_NIGHTS, ...GAINS_NOTHING].sort()).toEqual(names.sort())
})

test('a helper can run the night, until revoked', { timeout: 240_000 }, async () => {
  const server = await startServer({ settings: { rateLimitScale: 10 } })
  let night = await playFullNight(server)
  for (const documented of await callsIn(server, RUNS_NIGHTS)) {
    const call = buildCall(documented, night)
    // A host gets past the check of roles, so only the venue's own check can refuse them.
    const revoked = await hire(server, night, newHost)
    await revoked.revoke()
    expect.soft(await send(server, call, revoked), documented.name).toSatisfy(isRefusal)

    const helper = await hire(server, night, newGuest)
    const { status } = await send(server, call, helper)
    expect.soft([200, 409], documented.name).toContain(status)
    await helper.revoke()
    if (call.method !== 'GET') night = await playFullNight(server)
  }
})

test('in every other call a helper is like anybody else', { timeout: 240_000 }, async () => {
  const server = await startServer({ settings: { rateLimitScale: 10 } })
  const night = await playFullNight(server)
  const { host, venue, stageKey } = night
  await host.http.patch(`/venues/${venue.id}`, { hiddenWords: ['unsayable'] })
  const secrets = new RegExp([PRIVATE_NOTE, stageKey, host.user.email, 'unsayable'].join('|'))
  let shown = await readViews(server, viewsOf(night))

  for (const documented of await callsIn(server, GAINS_NOTHING)) {
    const { name, operation } = documented
    if (operation.security.length === 0) continue
    for (const newAccount of [newGuest, newHost]) {
      const helper = await hire(server, night, newAccount)
      const asHelper = await send(server, buildCall(documented, night), helper)
      const asOther = await send(server, buildCall(documented, night), await newAccount(server))
      expect.soft(asHelper.status, name).toBe(asOther.status)
      expect.soft(asHelper.text, name).not.toMatch(secrets)
      await helper.revoke()
    }
    const now = await readViews(server, viewsOf(night))
    if (name !== 'POST /requests') expect.soft(now, name).toEqual(shown)
    shown = now
  }
})
