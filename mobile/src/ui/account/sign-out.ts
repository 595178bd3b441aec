import type { User } from '@domain/account'
import { endAccount } from '../../state/account'
import { confirm } from '../kit/Dialog'

export async function askToSignOut(user: User): Promise<void> {
  const question = { title: `Sign out, ${user.displayName}?`, confirmLabel: 'Sign out' }
  if (await confirm(question)) await endAccount()
}
