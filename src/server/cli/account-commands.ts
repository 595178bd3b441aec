import { Argument, Command, Option } from 'commander'
import Joi from 'joi'
import { describeAllowance, findPlan, PLANS } from '@domain/subscription'
import { calendarDate, HOUR, toInstant } from '@domain/time'
import { issueResetCode, RESET_CODE_LIFETIME } from '../accounts/reset-codes'
import type { UserRow } from '../accounts/tables'
import { createContext, type Command as Transaction } from '../context'
import type { DataLocation } from '../db/folders'
import { openStore } from '../db/location'
import { usingStore } from '../db/store'
import { OperatorError } from '../operator-error'
import { DEFAULT_SETTINGS } from '../settings'
import { setPlan } from '../subscriptions/plans'
import { parsedBy, withDataOptions } from './options'

interface GrantOptions extends DataLocation {
  until?: number
  venues?: number
}

function withAccount<Result>(
  location: DataLocation,
  emailOrId: string,
  work: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const named = emailOrId.trim().toLowerCase()
  return usingStore(openStore(location, 'manage'), store =>
    createContext(store, DEFAULT_SETTINGS).command(async transaction => {
      const user = await transaction.db
        .selectFrom('users')
        .selectAll()
        .where(where => where('email', '=', named).or('id', '=', named))
        .executeTakeFirst()
      if (user) return work(transaction, user)
      const place = location.databaseUrl ? 'that database' : `the folder ${location.dataDir}`
      throw new OperatorError(`There is no account ${emailOrId} in ${place}.`)
    }),
  )
}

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

export const accountCommands = (): Command[] => [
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
