import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { Agent } from 'node:https'
import { connect } from 'node:net'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { describe, expect, test } from 'vitest'
import { version } from '../../../package.json'
import { BUILT, runCommand } from '../../support/command-line'
import { newDataFlags, scratchFolder, serve } from '../../support/installation'
import { clientFor, newGuest } from '../../support/scene'

test('it has --help and --version', async () => {
  expect(await runCommand(['--version'])).toMatchObject({ code: 0, stdout: `${version}\n` })
  expect((await runCommand(['--help'])).stdout).toMatch(/serve[^]*backup[^]*move-to-postgres/)
})

test('every flag of serve has a variable, but for --lan, which is HOST=0.0.0.0', async () => {
  const { stdout } = await runCommand(['serve', '--help'])
  expect(stdout.match(/env:\s+[A-Z_]+/g)).toHaveLength(stdout.match(/^ {2}--(?!lan )/gm).length)
})

test('it serves on loopback from its variables, and keeps its files private', async () => {
  const dataDir = join(scratchFolder(), 'new', 'data')
  const server = await serve([], { env: { DATA_DIR: dataDir, DATABASE_URL: '' } })
  await newGuest(server)

  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/)
  expect((await fetch(`${server.url}/health`)).status).toBe(200)
  expect((await fetch(server.url)).url).toBe(`${server.url}/app/`)
  expect(statSync(dataDir).mode & 0o777).toBe(0o700)
  const modes = readdirSync(dataDir).map(name => statSync(join(dataDir, name)).mode & 0o777)
  expect(new Set(modes)).toEqual(new Set([0o600]))
})

test.each([
  ['https://Bar.example/karaoke/app/', { url: 'https://bar.example/karaoke' }],
  ['http://localhost:8080', { reason: 'loopback_only' }],
])('with --public-url %s, links get %o', async (publicUrl, address) => {
  const server = await serve([...(await newDataFlags()), '--public-url', publicUrl])
  expect(await (await fetch(`${server.url}/address`)).json()).toEqual(address)
})

describe('a start that fails says why in one line', () => {
  async function expectPlainError(flags, message) {
    const { code, stderr } = await runCommand(['serve', '--port', '0', ...flags], {
      cwd: scratchFolder(),
    })
    expect(code).toBe(1)
    expect(stderr).toMatch(message)
    expect(stderr.trim()).not.toContain('\n')
    return stderr
  }

  test('a busy port', async () => {
    const { port } = await serve(await newDataFlags())
    await expectPlainError(['--port', port], `Port ${port} is already in use`)
  })

  test('a folder that another server is using', async () => {
    const flags = ['--data-dir', scratchFolder()]
    await serve(flags)
    await expectPlainError(flags, 'A server is using the folder')
  })

  test('a folder that cannot be written', async () => {
    const file = join(scratchFolder(), 'a-file')
    writeFileSync(file, '')
    await expectPlainError(['--data-dir', join(file, 'data')], /folder .* cannot be written/)
  })

  test('a file that is not a database', async () => {
    const folder = scratchFolder()
    writeFileSync(join(folder, 'karaoke.sqlite'), 'artist,title\n'.repeat(100))
    await expectPlainError(['--data-dir', folder], 'not a database')
  })

  test('a PostgreSQL that is down, without its password', async () => {
    const stopped = await serve(['--data-dir', scratchFolder()])
    await stopped.stop()
    const url = `postgres://karaoke:hunter2@127.0.0.1:${stopped.port}/karaoke`
    const printed = await expectPlainError(['--database-url', url], 'ECONNREFUSED')
    expect(printed).not.toContain('hunter2')
  })

  test.each([
    [['--port', 'eighty'], 'must be a number'],
    [['--trust-proxy', 'everyone'], 'must be a valid ip address'],
    [['--database-url', 'karaoke.db'], 'must begin with postgres://'],
    [['--tls-cert', 'cert.pem'], 'needs both'],
    [['--tls-cert', 'cert.pem', '--tls-key', 'key.pem'], 'no such file'],
  ])('%j', expectPlainError)
})

test('SIGTERM finishes a call that is running, then ends cleanly', async () => {
  const flags = await newDataFlags()
  const server = await serve(flags)
  const call = request(`${server.url}/auth/guest`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  })
  await once(call, 'continue')

  // Browsers open connections that they may never use.
  const unused = connect(Number(server.port), '127.0.0.1').resume()
  await once(unused, 'connect')
  await fetch(`${server.url}/health`)

  const ended = server.stop('SIGTERM')
  await once(unused, 'close')
  await expect
    .poll(() => fetch(`${server.url}/health`).catch(() => 'refused'), { timeout: 10_000 })
    .toBe('refused')
  call.end(JSON.stringify({ displayName: 'Just in time' }))
  const { token } = await json((await once(call, 'response'))[0])

  expect(await ended).toMatchObject({ code: 0, stderr: '' })
  const me = await clientFor(await serve(flags), token).get('/me')
  expect(me.displayName).toBe('Just in time')
})

test('under npm start, it stops when the shell above it is ended', async () => {
  const program = ['sh', '-c', '"$@"; exit', 'sh', ...BUILT]
  const server = await serve(await newDataFlags(), {
    program,
    env: { npm_lifecycle_event: 'start' },
  })
  await server.stop('SIGTERM')
  await expect(fetch(`${server.url}/health`)).rejects.toThrow()
})

test('it serves HTTPS, and takes a renewed certificate on SIGHUP', async () => {
  const folder = scratchFolder()
  function issueCertificate() {
    const args = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1
      -keyout key.pem -out cert.pem -subj /CN=karaoke -addext subjectAltName=IP:127.0.0.1`
    execFileSync('openssl', args.split(/\s+/), { cwd: folder, stdio: 'ignore' })
    return new Agent({ ca: readFileSync(join(folder, 'cert.pem')) })
  }
  const first = issueCertificate()
  const server = await serve(['--tls-cert', 'cert.pem', '--tls-key', 'key.pem'], { cwd: folder })
  const health = httpsAgent =>
    clientFor(server)
      .send({ url: '/health', httpsAgent, proxy: false })
      .then(
        reply => reply.status,
        error => error.code,
      )

  expect(server.url).toMatch(/^https:/)
  expect(await health(first)).toBe(200)

  const renewed = issueCertificate()
  expect(await health(renewed)).toBe('offline')
  server.child.kill('SIGHUP')
  await expect.poll(() => health(renewed), { timeout: 10_000 }).toBe(200)
})
