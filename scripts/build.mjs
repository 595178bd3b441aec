// Builds the server into dist/server and the browser app into dist/app.
import { execFileSync } from 'node:child_process'
import { readdirSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import * as esbuild from 'esbuild'
import * as vite from 'vite'

// Whatever the caller's environment says, or Vite would ship React's development build.
process.env.NODE_ENV = 'production'

const CLI = 'dist/server/cli.js'
const modified = path => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0

function isCurrent() {
  const sources = ['src', 'mobile/src', 'mobile/web'].flatMap(folder =>
    readdirSync(folder, { recursive: true }).map(name => join(folder, name)),
  )
  const built = Math.min(modified(CLI), modified('dist/app/index.html'))
  const others = [
    'mobile/App.tsx',
    'mobile/vite.config.mjs',
    'scripts/build.mjs',
    'package.json',
    'package-lock.json',
  ]
  return [...sources, ...others].every(path => modified(path) < built)
}

execFileSync(process.execPath, ['--import=tsx', 'scripts/build-towns.ts'], { stdio: 'inherit' })

if (!(process.argv.includes('--if-stale') && isCurrent())) {
  rmSync('dist/server', { recursive: true, force: true })
  await vite.build({ configFile: 'mobile/vite.config.mjs', logLevel: 'warn' })
  await esbuild.build({
    entryPoints: {
      cli: 'src/server/cli/main.ts',
      worker: 'src/server/songbook/worker.ts',
      checkpointer: 'src/server/db/checkpointer.ts',
    },
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
  })
}
