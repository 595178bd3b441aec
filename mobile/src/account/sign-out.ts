import type { User } from '@domain/account'
import { useAccount } from '@app/api/current-account'
import { choose, confirm } from '@app/ui/kit/Dialog'
import { navigationRef } from '@app/ui/routes'
import { checkServer, leaveAccount } from './this-device'
import { signOutWarning, switchServerWarning } from './wording'

export async function askToSignOut(user: User): Promise<void> {
  const message = signOutWarning(user)
  const answer = await choose<'leave' | 'keep'>(
    { title: `Sign out, ${user.displayName}?`, message },
    message
      ? [
          { label: 'Add an email first', value: 'keep', look: 'primary' },
          { label: 'Sign out anyway', value: 'leave', look: 'danger' },
        ]
      : [{ label: 'Sign out', value: 'leave', look: 'primary' }],
  )
  if (answer === 'keep') navigationRef.navigate('Settings')
  if (answer === 'leave') await leaveAccount()
}

/** True if the user agrees and the other server answers. Nothing is sent to it before they agree. */
export async function askToSwitchServer(nextServerUrl: string): Promise<boolean> {
  const { user, serverUrl } = useAccount.getState()
  const agreed = await confirm({
    title: 'Switch to another server?',
    message: switchServerWarning(user, serverUrl, nextServerUrl),
    confirmLabel: 'Switch server',
    destructive: user !== null,
  })
  if (!agreed) return false
  try {
    await checkServer(nextServerUrl)
    return true
  } catch (error) {
    const { message } = error as Error
    await choose({ title: 'Nothing has changed', message, cancelLabel: 'Close' }, [])
    return false
  }
}
