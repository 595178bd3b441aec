import { useEffect, useState } from 'react'
import { serverNow } from '@app/lib/clock'
import { useLatest } from '@app/lib/use-latest'
import { useConfirm } from '@app/ui/kit/Dialog'
import { toast } from '@app/ui/kit/Toast'
import type { QueueItem } from './board'
import type { QueueChange } from './changes'
import { wasJustCalled } from './wording'

/**
 * Performs a change that ends the turn of whoever is up next. If they have only just been called,
 * the host is asked first, and the question goes when they are up next no longer.
 */
export function useEndTurn(
  upNext: QueueItem | null,
  perform: (change: QueueChange) => unknown,
): (change: QueueChange) => void {
  const [asked, setAsked] = useState<{ item: QueueItem; change: QueueChange } | null>(null)
  const isStillUp = asked !== null && asked.item.request.id === upNext?.request.id
  const confirm = useConfirm(
    isStillUp && {
      title: `Has ${asked.item.singer} sung already?`,
      message: 'They were called only seconds ago, from this device or another.',
      confirmLabel: 'Yes, they have sung',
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
    if (upNext && wasJustCalled(upNext.request, serverNow())) setAsked({ item: upNext, change })
    else perform(change)
  }
}
