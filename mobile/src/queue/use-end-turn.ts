import { useEffect, useState } from 'react'
import { serverNow } from '@app/lib/clock'
import { useLatest } from '@app/lib/use-latest'
import { useConfirm } from '@app/ui/kit/Dialog'
import { toast } from '@app/ui/kit/Toast'
import type { QueueItem } from './board'
import { putsOnStage, type QueueChange } from './changes'
import { wasJustCalled } from './wording'

/**
 * Performs a change that ends the turn of whoever is up next. If they have only just been called,
 * the host is asked first, and the question goes when they are up next no longer. To take an empty
 * stage at once is nothing odd.
 */
export function useEndTurn(
  upNext: QueueItem | null,
  isStageTaken: boolean,
  perform: (change: QueueChange) => unknown,
): (change: QueueChange) => void {
  const [asked, setAsked] = useState<{ item: QueueItem; change: QueueChange } | null>(null)
  const isStillUp = asked !== null && asked.item.request.id === upNext?.request.id
  const confirm = useConfirm(
    isStillUp && {
      ...(putsOnStage(asked.change)
        ? { title: `Is ${asked.item.singer} on stage already?`, confirmLabel: 'Yes, on stage' }
        : { title: `Has ${asked.item.singer} sung already?`, confirmLabel: 'Yes, they have sung' }),
      message: 'They were called only seconds ago, from this device or another.',
      cancelLabel: 'Not yet',
    },
  )

  const ask = useLatest(async (change: QueueChange) => {
    const isSure = await confirm()
    setAsked(null)
    if (isSure) perform(change)
  })
  useEffect(() => {
    if (asked && isStillUp) void ask.current(asked.change)
    else if (asked) toast(`${asked.item.singer} is no longer up next`)
  }, [asked, isStillUp, ask])

  return change => {
    const takesTime = isStageTaken || !putsOnStage(change)
    if (upNext && takesTime && wasJustCalled(upNext.request, serverNow()))
      setAsked({ item: upNext, change })
    else perform(change)
  }
}
