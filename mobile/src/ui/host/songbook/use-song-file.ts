import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { suggestColumns, type Suggestion } from '@domain/csv/suggest'
import { detectLayout, type CsvLayout } from '@domain/csv/layout'
import { describeSize } from '@domain/sizes'
import { MAX_FILE_BYTES } from '@domain/song-import'
import { newId } from '../../../api/new-id'
import { pickFile } from '../../../platform/files'
import type { PickedFile } from '../../../platform/picked-file'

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
  return { id: newId(), name, text, layout, ...suggestColumns(layout) }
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
