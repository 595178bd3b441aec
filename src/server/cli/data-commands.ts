import { Command } from 'commander'
import { OperatorError } from '../common/operator-error'
import { DamagedFile } from '../db/faults'
import { sqliteFileIn, type DataLocation } from '../db/folders'
import { readSqliteFile, verify } from '../db/sqlite-file'
import { withDataOptions } from './options'
import { EXIT_DAMAGED } from './upkeep'

/** Loaded on demand, so that `serve` does not carry it. */
const loadBackup = (): Promise<typeof import('../db/backup')> => import('../db/backup')

async function check(
  backup: string | undefined,
  location: DataLocation,
  command: Command,
): Promise<void> {
  if (!backup && location.databaseUrl)
    throw new OperatorError('On PostgreSQL, name a backup to check.')
  const file = backup ?? sqliteFileIn(location.dataDir)
  await readSqliteFile(file, async database => verify(database, 'thoroughly')).catch(
    (error: Error) => {
      if (error instanceof DamagedFile) command.error(error.message, { exitCode: EXIT_DAMAGED })
      throw error
    },
  )
  console.log(`No damage was found in ${file}.`)
}

export const dataCommands = (): Command[] => [
  withDataOptions(new Command('backup'))
    .description('write all the data to one file, also while serving')
    .argument('<file>', 'the file to create')
    .action(async (file: string, location: DataLocation) => {
      await (await loadBackup()).backUp(location, file)
      console.log(`Backed up to ${file}.`)
    }),

  withDataOptions(new Command('restore'))
    .description('fill an empty data folder or PostgreSQL database from a backup')
    .argument('<file>', 'the backup')
    .action(async (file: string, location: DataLocation) => {
      const rows = await (await loadBackup()).restore(file, location)
      console.log(`Restored ${rows} rows.`)
    }),

  withDataOptions(new Command('check'))
    .description('look for damage in a backup, or in the SQLite database, also while serving')
    .argument('[file]', 'the backup')
    .action(check),

  withDataOptions(new Command('move-to-postgres'))
    .description("copy a stopped server's SQLite data into an empty PostgreSQL database")
    .action(async ({ dataDir, databaseUrl }: DataLocation) => {
      if (!databaseUrl) throw new OperatorError('Name the PostgreSQL database with --database-url.')
      const rows = await (await loadBackup()).moveToPostgres({ dataDir, databaseUrl })
      console.log(`Copied ${rows} rows. Serve with DATABASE_URL set. ${dataDir} is left as it was.`)
    }),
]
