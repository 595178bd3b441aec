#!/usr/bin/env node
import { mkdirSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { Option, program } from 'commander'
import { version } from '../../../package.json'
import { buildApp } from '../app'
import { createContext } from '../context'
import { openSqliteStore } from '../db/sqlite-store'
import { DEFAULT_SETTINGS } from '../settings'

program.name('karaoke-request').version(version)
program
  .command('serve')
  .description('run the server and its browser app')
  .addOption(new Option('--port <number>').env('PORT').default('8080'))
  .addOption(new Option('--host <address>').env('HOST').default('127.0.0.1'))
  .addOption(new Option('--data-dir <folder>').env('DATA_DIR').default('data'))
  .action(async (options: { port: string; host: string; dataDir: string }) => {
    mkdirSync(options.dataDir, { recursive: true })
    const store = await openSqliteStore(join(options.dataDir, 'karaoke.sqlite'))
    const appDir = fileURLToPath(new URL('../app', import.meta.url))
    const api = await buildApp(createContext(store, { ...DEFAULT_SETTINGS, appDir }))
    const address = await api.listen({ port: Number(options.port), host: options.host })
    console.log(`Karaoke Request is running at ${address}/app/`)
  })
await program.parseAsync()
