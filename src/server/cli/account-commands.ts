import { setTimeout as sleep } from 'node:timers/promises'
import { Argument, Command, Option } from 'commander'
import Joi from 'joi'
import { describeAllowance, findPlan, PLANS, TRIAL } from '@domain/subscription'
import { calendarDate, HOUR, toInstant } from '@domain/time'
import {
  deleteAccount,
  issueResetCode,
  makeHost,
  RESET_CODE_LIFETIME,
  setPlan,
  signInMethodOf,
  type UserRow,
} from '../accounts'
import { OperatorError } from '../common/operator-error'
import { DEFAULT_SETTINGS } from '../common/settings'
import { createContext, type Command as Transaction, type Context } from '../db/context'
import type { DataLocation } from '../db/folders'
import { openStore } from '../db/location'
import { usingStore, type Db } from '../db/store'
import { HOOKS } from '../wiring'
import { parsedBy, withDataOptions } from './options'
import { readUsage } from './usage'
import { usageList } from './usage-list'

/** SQLite's write lock has no queue, so a running server gets it only while it is left free. */
const PAUSE_FOR_SERVER_MS = 50

interface GrantOptions extends DataLocation {
  until?: number
  venues?: number
}

async function findAccount(db: Db, location: DataLocation, emailOrId: string): Promise<UserRow> {
  const named = emailOrId.trim().toLowerCase()
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where(where => where('email', '=', named).or('id', '=', named))
    .executeTakeFirst()
  if (user) return user
  throw new OperatorError(
    location.databaseUrl
      ? `There is no account ${emailOrId} in that database.`
      : `There is no account ${emailOrId} in the folder ${location.dataDir}.`,
  )
}

const withContext = <Result>(
  location: DataLocation,
  work: (context: Context) => Promise<Result>,
): Promise<Result> =>
  usingStore(openStore(location, 'manage'), store =>
    work(createContext(store, DEFAULT_SETTINGS, HOOKS)),
  )

const withAccount = <Result>(
  location: DataLocation,
  emailOrId: string,
  work: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> =>
  withContext(location, ({ command }) =>
    command(async transaction =>
      work(transaction, await findAccount(transaction.db, location, emailOrId)),
    ),
  )

const parseDay = parsedBy(
  Joi.any<number>().custom((day: string, { message }) => {
    const start = Date.parse(day)
    // Date.parse takes 30 February for a day in March.
    const isReal = /^\d{4}-\d\d-\d\d$/.test(day) && start >= 0 && calendarDate(start, 0) === day
    return isReal ? start : message({ custom: 'It must be a day, such as 2030-01-31' })
  }),
)

async function grant(account: string, productId: string, options: GrantOptions): Promise<void> {
  const plan = findPlan(productId)!
  const { maxVenues, expiresAt } = await withAccount(options, account, (transaction, user) => {
    if (user.role !== 'host') throw new OperatorError(`${account} is not a host.`)
    const granted = { productId, maxVenues: options.venues ?? plan.maxVenues }
    return setPlan(transaction, user.id, granted, options.until)
  })
  const allowed = describeAllowance(maxVenues)
  console.log(`${account} has ${plan.name}, with ${allowed}, until ${toInstant(expiresAt)}.`)
}

async function printResetCode(email: string, location: DataLocation): Promise<void> {
  const code = await withAccount(location, email, (transaction, user) => {
    if (user.passwordHash === null) throw new OperatorError(`${email} has no password to reset.`)
    return issueResetCode(transaction, user.id)
  })
  console.log(code)
  console.error(
    `It works once, within ${RESET_CODE_LIFETIME / HOUR} hours, under "I forgot my password".`,
  )
}

async function listAccounts(
  matching: string | undefined,
  options: DataLocation & { limit: number },
): Promise<void> {
  const { limit } = options
  const accounts = await withContext(options, ({ db }) => readUsage(db, limit + 1, matching))
  if (accounts.length === 0) return console.log('No account was found.')
  console.log(usageList(accounts.slice(0, limit)))
  if (accounts.length > limit) console.error('There are more. Raise --limit to see them.')
}

const removeAccount = (account: string, options: DataLocation & { yes?: true }): Promise<void> =>
  withContext(options, async context => {
    const user = await findAccount(context.db, options, account)
    console.log(usageList(await readUsage(context.db, 1, user.id)))
    if (!options.yes)
      throw new OperatorError('Nothing was removed. Add --yes to remove it for good.')
    const withPauses: Context['command'] = work =>
      context.command(work).finally(() => sleep(PAUSE_FOR_SERVER_MS))
    await deleteAccount({ ...context, command: withPauses }, user)
    console.log(`Removed ${account}.`)
  })

async function promoteToHost(account: string, location: DataLocation): Promise<void> {
  await withAccount(location, account, (transaction, user) => {
    if (user.role === 'host') throw new OperatorError(`${account} is already a host.`)
    if (signInMethodOf(user) === 'guest') {
      throw new OperatorError(`${account} is a guest. They must first add an email in Settings.`)
    }
    return makeHost(transaction, user.id)
  })
  console.log(`${account} is now a host, with the ${TRIAL.days}-day trial.`)
}

const ACCOUNT = 'its email, or the id that the accounts command shows'

export const accountCommands = (): Command[] => [
  withDataOptions(new Command('accounts'))
    .description('list accounts and what they store, the largest first')
    .argument('[text]', 'only those with this in their email or name')
    .addOption(
      new Option('--limit <number>', 'how many to list')
        .argParser(parsedBy(Joi.number().integer().positive()))
        .default(50),
    )
    .action(listAccounts),

  withDataOptions(new Command('remove-account'))
    .description('delete an account and all its data, also while serving')
    .argument('<account>', ACCOUNT)
    .option('--yes', 'do it; without this it only shows the account')
    .action(removeAccount),

  withDataOptions(new Command('make-host'))
    .description("turn a patron's account into a host's")
    .argument('<account>', ACCOUNT)
    .action(promoteToHost),

  withDataOptions(new Command('grant'))
    .description('give a host a plan')
    .argument('<account>', "the host's email, or the id under Subscription, Manage")
    .addArgument(new Argument('<plan>').choices(PLANS.map(plan => plan.productId)))
    .addOption(
      new Option(
        '--until <day>',
        'expire as this day begins, in UTC (default: in a year)',
      ).argParser(parseDay),
    )
    .addOption(
      new Option('--venues <number>', "active venues allowed, in place of the plan's").argParser(
        parsedBy(Joi.number().integer().min(1).max(1000)),
      ),
    )
    .action(grant),

  withDataOptions(new Command('reset-code'))
    .description('print a single-use code with which a user sets a new password')
    .argument('<email>', "the account's email")
    .action(printResetCode),
]
