import { sql } from 'kysely'
import { expect, test } from 'vitest'
import { withStore } from '../../../src/server/db/location'
import { playFullNight, PRIVATE_NOTE, readViews, viewsOf } from '../../support/full-night'
import { flagsFor, newLocation, serve } from '../../support/installation'
import { openConnection } from '../../support/open-connection'
import { refused } from '../../support/refusal'
import { clientFor, PASSWORD } from '../../support/scene'

const FORGED_LINE = '\n{"level":60,"msg":"forged"}\u001b[2J'

test('the fullest log is lines of JSON with no secret, position or typed text', async () => {
  const location = await newLocation()
  const server = await serve([...flagsFor(location), '--log-level', 'info'])
  const night = await playFullNight(server)
  const { host, patron, stageKey } = night
  const nearby = '/venues?lat=51.512345&lng=-0.123456'

  await readViews(server, viewsOf(night))
  await openConnection(server, patron)
  await patron.http.get(nearby)
  await patron.http.get('/places', { q: FORGED_LINE })
  await refused(patron.http.get(`/nowhere/${stageKey}/${encodeURIComponent(FORGED_LINE)}`), 404)
  await refused(patron.http.get(`/stage/${stageKey}%E0`), 400)
  await refused(
    clientFor(server).post('/auth/login', { email: host.user.email, password: `${PASSWORD}!` }),
    401,
  )
  await fetch(`${server.url}/auth/federated/callback?state=${stageKey}&code=${stageKey}`)
  await fetch(`${server.url}/app/stage/${stageKey}`)
  await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${PASSWORD}`,
  })
  await fetch(`${server.url}/me`, {
    headers: { authorization: `Bearer ${host.token}`, padding: 'x'.repeat(20_000) },
  })
  // Faults are what is logged in most detail.
  await withStore(location, store =>
    store.transact(db => sql`alter table venues rename to gone`.execute(db)),
  )
  await refused(patron.http.get(nearby), 500)
  await refused(night.request(patron, 5, { note: FORGED_LINE }), 500)

  const { stdout, stderr } = await server.stop()
  const lines = stdout
    .trim()
    .split('\n')
    .filter(line => !line.startsWith('Karaoke Request is running'))
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'A request failed', req: { method: 'GET', route: '/venues' } }),
  )
  const secrets = [host.token, patron.token, stageKey, PASSWORD, host.user.email, PRIVATE_NOTE]
  for (const secret of [...secrets, '51.512345', '0.123456', 'forged', '\u001b']) {
    expect(stdout + stderr).not.toContain(secret)
  }
})
