// Debian's Caddy and nginx, on loopback and in a folder of their own, set up by the manual's recipes.
import { spawn } from 'node:child_process'
import { hash, X509Certificate } from 'node:crypto'
import { once } from 'node:events'
import { chmodSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { connect as connectSecurely } from 'node:tls'
import { expect, onTestFinished } from 'vitest'
import { spawnServer } from './command-line'

const MANUAL = readFileSync(new URL('../../docs/OPERATING.md', import.meta.url), 'utf8')
const UPSTREAM = '127.0.0.1:8080'

/** The proxy's settings in a block of this language, and the flags of the command above it. */
export function recipeFor(language) {
  const fence = '```'
  const pattern = `karaoke-request serve (.*)\n${fence}\n\n${fence}${language}\n([^]*?)${fence}`
  const [, flags, config] = new RegExp(pattern).exec(MANUAL)
  return { flags, config }
}

function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'karaoke-proxy-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

export async function freePort() {
  const listener = createServer().listen(0, '127.0.0.1')
  await once(listener, 'listening')
  const { port } = listener.address()
  await once(listener.close(), 'close')
  return port
}

export async function serveWith(flags, env = {}) {
  const server = await spawnServer(['--data-dir', newFolder(), ...flags.split(' ')], { env })
  onTestFinished(() => server.stop('SIGKILL'))
  return server
}

async function run(program, args, env, probe) {
  const child = spawn(program, args, { env, stdio: ['ignore', 'ignore', 'pipe'] })
  let printed = ''
  child.stderr.on('data', text => (printed += text))
  await once(child, 'spawn')
  const ended = once(child, 'exit')
  onTestFinished(async () => {
    child.kill()
    await ended
  })
  await expect.poll(() => probe().catch(() => printed)).toBe(true)
}

async function answers(socket, event) {
  await once(socket, event).finally(() => socket.destroy())
  return true
}

export async function startNginx(server, port, location) {
  const folder = newFolder()
  // Started by root, its workers run as another user.
  chmodSync(folder, 0o755)
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off;
    pid nginx.pid;
    error_log stderr;
    events {}
    http {
      access_log off;
      ${temporary.map(kind => `${kind}_temp_path ${kind};`).join('\n')}
      server {
        listen 127.0.0.1:${port};
        ${location.replace(UPSTREAM, `127.0.0.1:${server.port}`)}
      }
    }`,
  )
  const env = { PATH: `${process.env.PATH}:/usr/sbin` }
  await run('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], env, () =>
    answers(connect(port, '127.0.0.1'), 'connect'),
  )
}

/**
 * Caddy issues its own certificate, contacts nobody and installs no root. Resolves to the hash of the
 * key that signed it, for a browser to trust.
 */
export async function startCaddy(server, { hostname, port }, site) {
  const folder = newFolder()
  writeFileSync(
    join(folder, 'Caddyfile'),
    `{
      admin off
      local_certs
      skip_install_trust
      ocsp_stapling off
      auto_https disable_redirects
      default_bind 127.0.0.1
      storage file_system ${folder}
    }
    ${site.replace(UPSTREAM, `127.0.0.1:${server.port}`)}`,
  )
  const read = name => readFileSync(join(folder, 'pki/authorities/local', name))
  const env = { PATH: process.env.PATH, HOME: folder }
  await run('caddy', ['run', '--config', join(folder, 'Caddyfile')], env, async () =>
    answers(
      connectSecurely({ host: '127.0.0.1', port, servername: hostname, ca: read('root.crt') }),
      'secureConnect',
    ),
  )
  const { publicKey } = new X509Certificate(read('intermediate.crt'))
  return hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64')
}
