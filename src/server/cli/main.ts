#!/usr/bin/env node
import { program } from 'commander'
import { description, version } from '../../../package.json'
import { OperatorError } from '../common/operator-error'
import { storageFaultOf } from '../db/faults'
import { Refusal } from '../http/refusal'
import { accountCommands } from './account-commands'
import { dataCommands } from './data-commands'
import { serveCommand } from './serve'

/** The database and its backups hold password hashes, so only their owner may read them. */
process.umask(0o077)

/** Null for a mistake in our code, which keeps its stack. */
function plainMessage(error: Error): string | null {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message
  if (storageFaultOf(error) === 'disk_full')
    return 'The disk is full. Free some space, and try again.'
  // Only PostgreSQL's own errors have a severity.
  const isDatabaseFault = storageFaultOf(error) !== null || 'severity' in error
  return isDatabaseFault ? `The database cannot be used: ${error.message}.` : null
}

program.name('karaoke-request').description(description).version(version)
for (const command of [serveCommand(), ...accountCommands(), ...dataCommands()])
  program.addCommand(command)

await program.parseAsync().catch((error: Error) => {
  const message = plainMessage(error)
  if (!message) throw error
  program.error(message)
})
