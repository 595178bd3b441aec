import { useAccount } from '@app/api/current-account'
import { keyGroups } from '@app/api/keys'
import { queryClient } from '@app/api/query-client'
import { choose } from '@app/ui/kit/Dialog'
import { toast } from '@app/ui/kit/Toast'

const PHONE_ENDINGS = {
  clock: {
    title: 'This phone’s night is over',
    message:
      'It could run the queue for one night. For another, scan a new code from the Dashboard on your laptop.',
  },
  host: {
    title: 'This phone was revoked',
    message:
      'That was done from the host’s account. To run the queue again, scan a new code from their Dashboard.',
  },
}

/** When a helper loses a venue, their device keeps nothing of its nights, on screen or stored. */
export const watchEndOfHelping = (): (() => void) =>
  useAccount.subscribe(({ user }, { user: before }) => {
    if (user?.id !== before?.id || !before?.helpsAt?.some(id => !user?.helpsAt?.includes(id)))
      return
    void queryClient.resetQueries({ queryKey: keyGroups.nights })
    // A dialog, since the phone is likely to be in a pocket.
    if (user?.phoneEndedBy)
      void choose({ ...PHONE_ENDINGS[user.phoneEndedBy], cancelLabel: 'OK' }, [])
    else toast('You are no longer a helper at that venue')
  })
