import { expect, test } from 'vitest'
import { startStandIn } from '../../stand-in/server'

test.each([
  ['without a version', text => text.split(':')[0]],
  ['of another version', () => 'AAAA:0'],
])('duplicates are found through fingerprints %s', async (_name, rewrite) => {
  const server = await startStandIn()
  let token
  async function post(url, payload) {
    const headers = { authorization: `Bearer ${token}` }
    return (await server.api.inject({ method: 'POST', url, headers, payload })).json()
  }
  const host = { email: 'kim@example.com', password: 'long enough', role: 'host' }
  token = (await post('/auth/signup', host)).token
  const add = title => post('/songbook/songs', { artist: 'ABBA', title })
  await add('Waterloo')
  await server.context.command(async ({ db }) => {
    const [block] = await db.selectFrom('fingerprintBlocks').selectAll().execute()
    await db
      .updateTable('fingerprintBlocks')
      .set({ fingerprints: rewrite(block.fingerprints) })
      .execute()
  })

  expect((await add('WATERLOO')).code).toBe('duplicate_song')
  expect((await add('Fernando')).title).toBe('Fernando')
  for (const title of ['waterloo', 'fernando'])
    expect((await add(title)).code).toBe('duplicate_song')
  await server.close()
})
