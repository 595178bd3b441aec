import { useAccount } from '@app/api/current-account'
import { keyGroups } from '@app/api/keys'
import { queryClient } from '@app/api/query-client'
import { toast } from '@app/ui/kit/Toast'

/** When a helper loses a venue, their device keeps nothing of its nights, on screen or stored. */
export const watchEndOfHelping = (): (() => void) =>
  useAccount.subscribe(({ user }, { user: before }) => {
    if (user?.id !== before?.id || !before?.helpsAt?.some(id => !user?.helpsAt?.includes(id)))
      return
    void queryClient.resetQueries({ queryKey: keyGroups.nights })
    toast('You are no longer a helper at that venue')
  })
