import { createContext, useContext } from 'react'
import { serverNow } from '@app/lib/clock'
import { confirm } from '@app/ui/kit/Dialog'
import type { QueueItem } from './board'
import type { QueueChange } from './changes'
import { wasJustCalled } from './wording'

/** What a sheet over the queue is open for. */
export type Task =
  | { kind: 'actions' | 'reject' | 'putBack' | 'message'; item: QueueItem }
  | { kind: 'walkUp' | 'finished' | 'messageAll' }

export interface QueueActions {
  /** A refusal, or no answer, is shown beside the main button, so a caller need not wait. */
  perform(change: QueueChange, onUnanswered?: (unansweredError: Error) => void): Promise<unknown>
  /** `position` counts from 1. */
  move(requestId: string, position: number): void
  moveBy(requestId: string, places: number): void
  fairOrder(): void
  sessionId: string
  inboxIds(): string[]
  /** Shows it beside the main button. */
  showError(error: Error | null): void
  open(task: Task | null): void
  setDragging(dragging: boolean): void
}

export const QueueActionsContext = createContext<QueueActions | null>(null)

export const useQueueActions = (): QueueActions => useContext(QueueActionsContext)!

/** Runs `endTurn` at once, unless the singer has only just been called: then the host is asked. */
export async function confirmIfJustCalled(
  upNext: QueueItem | null,
  endTurn: () => unknown,
): Promise<void> {
  const isSure =
    !upNext ||
    !wasJustCalled(upNext.request, serverNow()) ||
    (await confirm({
      title: `Has ${upNext.singer} sung already?`,
      message: 'They were called only seconds ago, from this device or another.',
      confirmLabel: 'Yes, they have sung',
      cancelLabel: 'Not yet',
    }))
  if (isSure) endTurn()
}
