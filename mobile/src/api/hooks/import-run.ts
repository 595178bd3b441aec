import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { ImportSummary } from '@domain/song-import'
import { sendImport, type ImportOutcome, type ImportRun } from '../calls/send-import'
import { http } from '../client'
import { keys } from '../keys'
import { newId } from '../new-id'
import { queryClient } from '../query-client'

export type { ImportOutcome, ImportRun }

export interface Importing {
  /** Null until it is started. */
  run: ImportRun | null
  partsDone: number
  isSending: boolean
  error: Error | null
  outcome: ImportOutcome | undefined
  start(run: Omit<ImportRun, 'importId'>): void
  carryOn(): void
  reset(): void
}

export function useImporting(): Importing {
  const [run, setRun] = useState<ImportRun | null>(null)
  const [replies, setReplies] = useState<ImportSummary[]>([])
  // Not `useWrite`, which would advise checking before another try: here one is always safe.
  const sending = useMutation({
    mutationFn: (attempt: { run: ImportRun; replies: ImportSummary[] }) =>
      sendImport(http, attempt.run, attempt.replies, setReplies),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: keys.songs }),
  })
  return {
    run,
    partsDone: replies.length,
    isSending: sending.isPending,
    error: sending.error,
    outcome: sending.data,
    start(wanted) {
      const started = { ...wanted, importId: newId() }
      setRun(started)
      setReplies([])
      sending.mutate({ run: started, replies: [] })
    },
    carryOn() {
      if (run && !sending.isPending) sending.mutate({ run, replies })
    },
    reset() {
      setRun(null)
      sending.reset()
    },
  }
}
