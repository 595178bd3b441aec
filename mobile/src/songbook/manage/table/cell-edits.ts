// The cell that is being typed in, and those that are not saved yet. Rows are reused as the table
// scrolls, so none of this can live in them.
import { useMemo, useRef, useState } from 'react'
import type { BookSong } from '@domain/search/songbook'
import { refreshBook } from '@app/songbook/hooks'
import { useChangeSong } from '@app/songbook/manage/hooks'

export type EditedField = 'artist' | 'title' | 'code'

export interface CellEdit {
  /** As it was when the cell opened. */
  song: BookSong
  field: EditedField
  text: string
  /** Why it was not saved. */
  error?: Error
}

export interface CellActions {
  open(edit: CellEdit): void
  type(text: string): void
  /** Closes the cell, and sends its field if it was changed. */
  save(): void
  cancel(): void
  discard(edit: CellEdit): void
}

interface CellEdits {
  editing: CellEdit | null
  /** On their way, or refused. */
  unsaved: CellEdit[]
  actions: CellActions
}

const isSameCell = (one: CellEdit, other: CellEdit): boolean =>
  one.song.id === other.song.id && one.field === other.field

export function useCellEdits(): CellEdits {
  const { mutateAsync } = useChangeSong()
  const [editing, setEditing] = useState<CellEdit | null>(null)
  const [unsaved, setUnsaved] = useState<CellEdit[]>([])
  // Enter closes the cell, which then also loses the focus before it is drawn again.
  const current = useRef<CellEdit | null>(null)

  const actions = useMemo(() => {
    const show = (edit: CellEdit | null): void => setEditing((current.current = edit))
    const discard = (edit: CellEdit): void => setUnsaved(now => now.filter(one => one !== edit))

    async function send(edit: CellEdit): Promise<void> {
      setUnsaved(now => [...now.filter(other => !isSameCell(other, edit)), edit])
      try {
        await mutateAsync({ songId: edit.song.id, changes: { [edit.field]: edit.text.trim() } })
      } catch (error) {
        const refused = { ...edit, error: error as Error }
        return setUnsaved(now => now.map(other => (other === edit ? refused : other)))
      }
      // What was typed stays on show until the book has it.
      await refreshBook('mine').catch(() => undefined)
      discard(edit)
    }

    function save(): void {
      const edit = current.current
      show(null)
      if (edit && edit.text.trim() !== (edit.song[edit.field] ?? '')) void send(edit)
    }

    return {
      open({ song, field, text }: CellEdit) {
        save()
        show({ song, field, text })
      },
      type: (text: string) => show(current.current && { ...current.current, text }),
      save,
      cancel: () => show(null),
      discard,
    }
  }, [mutateAsync])

  return { editing, unsaved, actions }
}
