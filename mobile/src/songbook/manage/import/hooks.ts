import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { detectLayout, type CsvLayout } from '@domain/csv/layout'
import { suggestColumns, type Suggestion } from '@domain/csv/suggest'
import { runInSlices, type Job } from '@domain/job'
import { describeSize } from '@domain/sizes'
import { MAX_FILE_BYTES, type ImportSummary } from '@domain/song-import'
import { http } from '@app/api/client'
import { keyGroups } from '@app/api/keys'
import { queryClient } from '@app/api/query-client'
import { newId } from '@app/lib/new-id'
import type { TextBody } from '@app/lib/text-body'
import { compressText } from '@app/platform/compress-text'
import { pickFile } from '@app/platform/files'
import type { PickedFile } from '@app/platform/picked-file'
import { searchSongs } from '@app/songbook/api'
import { BETWEEN_FRAMES } from '@app/songbook/between-frames'
import { sendImport, type ImportOutcome, type ImportRun } from './api'

export interface SongFile extends Suggestion {
  id: string
  name: string
  text: string
  layout: CsvLayout
}

async function openSongFile({ name, size, readText }: PickedFile): Promise<SongFile> {
  if (size > MAX_FILE_BYTES) {
    const limit = describeSize(MAX_FILE_BYTES)
    throw new Error(`This file is over ${limit}, which no songbook is. Check that it is your CSV.`)
  }
  const text = await readText()
  const layout = detectLayout(text)
  const { columns, isCertain } = suggestColumns(layout)
  return { id: newId(), name, text, layout, columns: { ...columns, tags: true }, isCertain }
}

interface Choosing {
  file: SongFile | undefined
  isReading: boolean
  problem: Error | null
  choose(): Promise<void>
}

/** Picks a file and reads it on the device. Nothing is sent. */
export function useSongFile(): Choosing {
  const opening = useMutation({ mutationFn: openSongFile, gcTime: 0 })
  const [pickerError, setPickerError] = useState<Error | null>(null)
  return {
    file: pickerError ? undefined : opening.data,
    isReading: opening.isPending,
    problem: pickerError ?? opening.error,
    async choose() {
      setPickerError(null)
      const picked = await pickFile().catch(setPickerError)
      if (picked) opening.mutate(picked)
    },
  }
}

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

const compressedBodyOf = (csv: Job<string>): Promise<TextBody> =>
  runInSlices(csv, BETWEEN_FRAMES).then(compressText)

export function useImporting(): Importing {
  const [run, setRun] = useState<ImportRun | null>(null)
  const [replies, setReplies] = useState<ImportSummary[]>([])
  // Not `useWrite`, which would advise checking before another try: here one is always safe.
  const sending = useMutation({
    mutationFn: (attempt: { run: ImportRun; replies: ImportSummary[] }) =>
      sendImport(http, attempt.run, attempt.replies, setReplies, compressedBodyOf),
    // Any search has the server index the book, which is then ready for the first real one.
    onSuccess: () => void searchSongs(http, 'mine', '').catch(() => undefined),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: keyGroups.songs }),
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
