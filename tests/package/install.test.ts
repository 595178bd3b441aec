import { execFile } from 'node:child_process'
import { readdirSync } from 'node:fs'
import { basename, join } from 'node:path'
import { promisify } from 'node:util'
import { expect, test } from 'vitest'
import { version } from '../../package.json'
import { openApp, see } from '../support/browser'
import { runCommand } from '../support/command-line'
import { importHymns } from '../support/hymns'
import { scratchFolder, serve } from '../support/installation'
import { newGuest, openNight } from '../support/scene'

const CHECKOUT = new URL('../..', import.meta.url)

// Where SQLite has to be compiled, optimising it would take most of the time.
const env = { ...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0', JOBS: 'max' }
const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd, env })

async function expectItRunsANight(folder, bin) {
  const installed = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => basename(entry.parentPath) === 'node_modules')
    .map(entry => entry.name)
  expect(installed).toContain('fastify')
  expect(installed.filter(name => name.includes('react'))).toEqual([])

  const options = { program: [join(folder, bin, 'karaoke-request')], cwd: scratchFolder() }
  expect((await runCommand(['--version'], options)).stdout).toBe(`${version}\n`)
  const server = await serve([], options)

  const { host, session, queueUp } = await openNight(server)
  const patron = await newGuest(server)
  await importHymns(host, 100)
  expect((await host.http.get('/songbook/songs', { q: 'hymn' })).total).toBe(100)
  expect((await patron.http.get('/places', { q: 'Leeds' })).items[0].name).toBe('Leeds')
  await queueUp(patron, 0, { keyChange: 2 })

  const page = await openApp(server, { as: patron, path: 'requests' })
  await see(page, 'Scarborough Fair')
  await host.http.post('/queue/notify-next', { sessionId: session.id })
  await see(page, /up next/i)

  expect((await runCommand(['backup', 'backup.sqlite'], options)).code).toBe(0)
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' })
}

test('the packed tarball, installed globally, runs a night', async () => {
  const folder = scratchFolder()
  await npm(CHECKOUT, 'pack', '--pack-destination', folder)
  await npm(folder, 'install', '--global', '--prefix', folder, `./karaoke-request-${version}.tgz`)
  await expectItRunsANight(folder, 'bin')
})

test('the last commit, installed from its git URL, runs a night', async () => {
  const folder = scratchFolder()
  await npm(folder, 'init', '--yes')
  await npm(folder, 'install', `git+${CHECKOUT.href.replace(/\/$/, '')}#HEAD`)
  await expectItRunsANight(folder, 'node_modules/.bin')
})
