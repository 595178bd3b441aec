import { createContext, useContext, useEffect } from 'react'
import type { Write } from '@app/api/write'
import { toast } from '@app/ui/kit/Toast'
import type { QueueItem } from './board'
import type { QueueChange } from './changes'

/** What a sheet over the queue is open for. */
export type Task =
  | {
      kind: 'actions' | 'edit' | 'reject' | 'putBack' | 'message' | 'handOver' | 'singing'
      item: QueueItem
    }
  | {
      kind:
        | 'walkUp'
        | 'finished'
        | 'messageAll'
        | 'acceptAll'
        | 'rejectMany'
        | 'find'
        | 'shortcuts'
        | 'options'
        | 'break'
    }

export interface QueueActions {
  /** A refusal, or no answer, is shown beside the main button, so a caller need not wait. */
  perform(change: QueueChange, onUnanswered?: (unansweredError: Error) => void): Promise<unknown>
  accept(item: QueueItem): void
  inbox(): QueueItem[]
  /** `position` counts from 1. */
  move(requestId: string, position: number): void
  moveBy(requestId: string, places: number): void
  sessionId: string
  /** After a write of the host's that is not a `perform`: its rows move even under the pointer. */
  showOwnChange(): void
  unfoldInbox(unfolded: boolean): void
  /** Shows it beside the main button. */
  showError(error: Error | null): void
  open(task: Task | null): void
  setDragging(dragging: boolean): void
}

export const QueueActionsContext = createContext<QueueActions | null>(null)

export const useQueueActions = (): QueueActions => useContext(QueueActionsContext)!

export const acceptButtonId = (requestId: string): string => `accept-${requestId}`

/** Starts a write from a list's heading, which has no room for what comes of it. */
export function useListWrite<Input, Result>(
  write: Write<Input, Result>,
  describe: (result: Result) => string,
): (input: Input) => void {
  const { showError, showOwnChange } = useQueueActions()
  const unansweredError = write.isPending ? write.error : null
  useEffect(() => {
    if (unansweredError) showError(unansweredError)
  }, [unansweredError, showError])

  return input => {
    showError(null)
    write.mutateAsync(input).then(result => {
      showError(null)
      toast(describe(result))
      showOwnChange()
    }, showError)
  }
}
