// Runs the built program as an operator would. `npm run build` makes it.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

export const BUILT = [
  process.execPath,
  fileURLToPath(new URL('../../dist/server/cli.js', import.meta.url)),
]

/** The caller's own PORT, DATABASE_URL and the like stay out of it. */
function launch(args, { program = BUILT, env = {}, cwd } = {}) {
  const child = spawn(program[0], [...program.slice(1), ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  })
  const printed = { stdout: '', stderr: '' }
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', text => (printed[stream] += text))
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }))
  return { child, printed, ended }
}

/** `{ code, stdout, stderr }` */
export const runCommand = (args, options) => launch(args, options).ended

/** Resolves once the server has printed its address. `stop` resolves as `runCommand` does. */
export async function spawnServer(args, options = {}) {
  const { child, printed, ended } = launch(['serve', ...args], {
    ...options,
    env: { PORT: '0', ...options.env },
  })
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\/app\//.exec(printed.stdout)
      if (address) resolve(address[1])
    })
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)))
  })
  function stop(signal = 'SIGTERM') {
    child.kill(signal)
    return ended
  }
  return { url, port: new URL(url).port, child, printed, stop }
}
