// A federated sign-in's state is in the database, so any server can take its next step.
import type { FederatedInput, ReturnTarget, SignIn } from '@domain/account'
import { MINUTE } from '@domain/time'
import type { AccountSettings } from '../common/settings'
import type { Command } from '../db/context'
import { conflict, Refusal } from '../http/refusal'
import type { FlowChecks, Identity } from './provider'
import type { SignInFlowRow } from './tables'
import { hashSecret, newSecret } from './tokens'
import { createUser, refuseClosedRole, signIn } from './users'

const FLOW_LIFETIME = 10 * MINUTE

/** Returns the flow's secret. */
export async function beginFlow(
  { db, now }: Command,
  { state, ...checks }: FlowChecks,
  returnTo: ReturnTarget,
): Promise<string> {
  const flowSecret = newSecret()
  await db
    .insertInto('signInFlows')
    .values({
      ...checks,
      returnTo,
      secretHash: hashSecret(flowSecret),
      stateHash: hashSecret(state),
      expiresAt: now + FLOW_LIFETIME,
    })
    .execute()
  return flowSecret
}

/** The flow that the provider is answering. It is found once. */
export const claimFlow = ({ db }: Command, state: string): Promise<SignInFlowRow | undefined> =>
  db
    .updateTable('signInFlows')
    .set({ stateHash: null })
    .where('stateHash', '=', hashSecret(state))
    .returningAll()
    .executeTakeFirst()

/** Returns the code that the app trades for a token. */
export async function recordIdentity(
  { db, now }: Command,
  { secretHash }: SignInFlowRow,
  identity: Identity,
): Promise<string> {
  const code = newSecret()
  await db
    .updateTable('signInFlows')
    .set({ ...identity, codeHash: hashSecret(code), expiresAt: now + FLOW_LIFETIME })
    .where('secretHash', '=', secretHash)
    .execute()
  return code
}

export async function finishFlow(
  command: Command,
  settings: AccountSettings,
  input: FederatedInput,
): Promise<SignIn> {
  const { db, now } = command
  const { issuer, subject } = await db
    .deleteFrom('signInFlows')
    .where('secretHash', '=', hashSecret(input.flowSecret))
    .where('codeHash', '=', hashSecret(input.code))
    .where('expiresAt', '>', now)
    .returning(['issuer', 'subject'])
    .executeTakeFirstOrThrow(
      () => new Refusal(401, 'flow_ended', 'That sign-in has run out. Please start again.'),
    )

  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst()
  if (known) return signIn(command, known)

  const { role, displayName } = input
  // Refusing rolls the command back, so the code still works once a role is chosen.
  if (!role) throw conflict('role_needed', 'Choose whether you sing or host.')
  refuseClosedRole(settings, role)
  return createUser(command, { role, displayName, issuer, subject })
}
