import { isWaiting, type RequestChange, type SongRequest } from '@domain/request'
import type { Write } from '@app/api/write'
import { useConfirm } from '@app/ui/kit/Dialog'
import { useChangeMyRequest } from './hooks'

/** The question follows the request, and is withdrawn once that is called or over. */
export function useCancel({
  id,
  status,
  position,
  songSnapshot,
}: SongRequest): [askToCancel: () => Promise<void>, cancelling: Write<RequestChange, SongRequest>] {
  const cancelling = useChangeMyRequest(id)
  const ask = useConfirm(
    isWaiting(status) && {
      title: `Cancel ${songSnapshot.title}?`,
      message:
        position === null ? undefined : `You are number ${position}, and would lose that place.`,
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep it',
      destructive: true,
    },
  )

  async function askToCancel(): Promise<void> {
    if (await ask()) cancelling.mutate({ status: 'cancelled' })
  }
  return [askToCancel, cancelling]
}
