import { InvalidArgumentError, Option, type Command } from 'commander'
import Joi from 'joi'

/** Every setting is a flag and a variable: `--data-dir` is also `DATA_DIR`. */
export function setting(flags: string, description: string): Option {
  const option = new Option(flags, description)
  return option.env(option.name().toUpperCase().replaceAll('-', '_'))
}

/** Checks and converts a setting's text. */
export const parsedBy =
  <Value>(schema: Joi.Schema<Value>) =>
  (text: string): Value => {
    const { error, value } = schema
      .label('It')
      .validate(text, { errors: { wrap: { label: false } } })
    if (error) throw new InvalidArgumentError(`${error.message}.`)
    return value
  }

/** Adds the options that make a `DataLocation`. */
export const withDataOptions = (command: Command): Command =>
  command
    .addOption(setting('--data-dir <folder>', 'where the SQLite database is').default('data'))
    .addOption(
      setting(
        '--backup-dir <folder>',
        'where its automatic backups go (default: backups, in there)',
      ),
    )
    .addOption(
      setting('--database-url <url>', 'use PostgreSQL: postgres://user:password@host/name'),
    )
