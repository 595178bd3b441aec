import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'

/** The demo server on a free port, in a process of its own, with what it printed about itself. */
export async function startDemo() {
  const server = spawn(process.execPath, ['--import=tsx', 'stand-in/demo.ts'], {
    cwd: join(__dirname, '../../..'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  // Lines of the server's log can come first.
  let printed = ''
  server.stdout.on('data', text => (printed += text))
  while (!printed.includes('/app/v/')) await once(server.stdout, 'data')
  const person = role => {
    const [, email, password] = new RegExp(`${role} +(\\S+) +(\\S+)`).exec(printed)
    return { email, password }
  }
  const [, url, venueId] = /(http:\S+)\/app\/v\/(\S+)/.exec(printed)
  return { url, venueId, host: person('Host'), patron: person('Patron'), stop: () => server.kill() }
}
