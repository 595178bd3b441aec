import { createContext, useContext } from 'react'
import type { QueueChange } from '../../../api/queue-changes'
import type { Slip } from './board'

/** What a sheet over the queue is open for. */
export type Task =
  | { kind: 'actions' | 'reject' | 'putBack' | 'message'; slip: Slip }
  | { kind: 'walkUp' | 'finished' | 'messageAll' }

export interface QueueActions {
  /** Doubt and refusal are shown beside the main button, so a caller need not wait for the answer. */
  perform(change: QueueChange, onDoubt?: (doubt: Error) => void): Promise<unknown>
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
