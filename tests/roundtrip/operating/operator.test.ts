import { expect, test } from 'vitest'
import { fetchSignInOptions } from '@app/account/api'
import { fetchMyRequests } from '@app/requests/api'
import { runCommand } from '../../support/command-line'
import { importHymns } from '../../support/hymns'
import { newDataFlags, serve } from '../../support/installation'
import { eventually, openConnection } from '../../support/open-connection'
import {
  addSongs,
  addVenue,
  clientFor,
  newGuest,
  newHost,
  openNight,
  signUp,
} from '../../support/scene'

async function startOperating(env = {}) {
  const data = await newDataFlags()
  const server = await serve(data, { env })
  return { server, run: (...args) => runCommand([...args, ...data]) }
}

const rowsOf = ({ stdout }) =>
  stdout
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(/ {2,}/))

test('accounts are listed with what they store, the largest first', async () => {
  const { server, run } = await startOperating()
  const hoarder = await newHost(server, 'Hoarder')
  await importHymns(hoarder, 3000)
  const night = await openNight(server)
  const guest = await newGuest(server, '100% Alex')
  await night.request(guest)

  const rows = rowsOf(await run('accounts'))
  expect(rows.map(row => row.toSpliced(5, 2))).toEqual([
    [hoarder.user.id, 'host', '0', '3000', '0', hoarder.user.email, 'Hoarder'],
    [night.host.user.id, 'host', '1', '6', '1', night.host.user.email, 'Robin'],
    [guest.user.id, 'patron', '0', '0', '1', '-', '100% Alex'],
  ])
  expect(Number(rows[0][5])).toBeGreaterThan(200)
  expect(rowsOf(await run('accounts', '% ALEX'))).toEqual([rows[2]])
  expect((await run('accounts', '--limit', '2')).stderr).toContain('There are more')
})

test('an account is removed while serving, and those at its night hear of it', async () => {
  const { server, run } = await startOperating()
  const [night, other] = [await openNight(server), await openNight(server)]
  const guest = await newGuest(server)
  await night.queueUp(guest)
  const kept = await other.queueUp(guest)
  const app = await openConnection(server, guest)
  const { email } = night.host.user

  expect(await run('remove-account', email)).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(email),
    stderr: expect.stringContaining('Add --yes'),
  })
  expect(await fetchMyRequests(guest.http)).toHaveLength(2)

  const refreshes = () => app.count('status') + app.count('ready')
  const before = refreshes()
  expect(await run('remove-account', email, '--yes')).toMatchObject({ code: 0 })
  await eventually(refreshes).toBeGreaterThan(before)
  await expect(night.host.http.get('/me')).rejects.toMatchObject({ status: 401 })
  expect(await fetchMyRequests(guest.http)).toMatchObject([{ id: kept.id }])
})

test('with new hosts closed, patrons still join, and the operator makes one a host', async () => {
  const { server, run } = await startOperating({ NEW_HOSTS: 'closed' })
  expect(await fetchSignInOptions(clientFor(server))).toMatchObject({ newHosts: 'closed' })
  await expect(newHost(server)).rejects.toMatchObject({ status: 403, code: 'new_hosts_closed' })

  const [patron, guest] = [await signUp(server, 'patron', 'Sam'), await newGuest(server)]
  expect((await run('make-host', guest.user.id)).stderr).toContain('is a guest')
  expect(await run('make-host', patron.user.email)).toMatchObject({ code: 0 })
  expect(await addVenue(patron)).toMatchObject({ active: true })
  expect(await addSongs(patron)).toHaveLength(6)
  expect((await run('make-host', patron.user.email)).stderr).toContain('already a host')
})
