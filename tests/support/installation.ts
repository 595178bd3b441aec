import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import { spawnServer } from './command-line'
import { createDatabase, POSTGRES_URL } from './postgres'

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'karaoke-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}

/** An empty place to keep data, on PostgreSQL if there is one. */
export const newLocation = async () => ({
  dataDir: scratchFolder(),
  databaseUrl: POSTGRES_URL && (await createDatabase()),
})

export const flagsFor = ({ dataDir, databaseUrl }) => [
  '--data-dir',
  dataDir,
  ...(databaseUrl ? ['--database-url', databaseUrl] : []),
]

export const newDataFlags = async () => flagsFor(await newLocation())

/** The built server in a process of its own, ended when the test ends. */
export async function serve(flags, options) {
  const server = await spawnServer(flags, options)
  onTestFinished(() => server.stop('SIGKILL'))
  return server
}
