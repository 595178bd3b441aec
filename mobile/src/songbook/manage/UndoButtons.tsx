import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import type { PastDeletion } from '@domain/song-import'
import { counted } from '@domain/wording'
import { Button } from '@app/ui/kit/Button'
import { confirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { toast } from '@app/ui/kit/Toast'
import { useLastImport, useUndoDeletion, useUndoImport } from './hooks'
import { undoMessage } from './import/wording'

interface ImportProps {
  /** Offers nothing unless this is the last import. Left out, it offers whichever is. */
  importId?: string
  label?: string
  onUndone?(): void
}

export function UndoImportButton({ importId, label, onUndone }: ImportProps): ReactElement | null {
  const last = useLastImport().data?.import
  const undo = useUndoImport()
  if (!last || (importId && importId !== last.id)) return null

  const ask = async (): Promise<void> => {
    const question = {
      title: last.fileName ? `Undo the import of ${last.fileName}?` : 'Undo the last import?',
      message: undoMessage(last),
      confirmLabel: 'Undo import',
      destructive: true,
    }
    if (!(await confirm(question))) return
    undo.mutate(last.id, {
      onSuccess() {
        toast('Import undone')
        onUndone?.()
      },
    })
  }

  return (
    <>
      <Button
        label={label ?? (importId ? 'Undo this import' : 'Undo the last import')}
        icon={Undo2}
        look="secondary"
        compact={importId !== undefined}
        writes
        busy={undo.isPending}
        onPress={ask}
      />
      <ErrorNotice error={undo.error} />
    </>
  )
}

interface DeletionProps {
  deletion: Pick<PastDeletion, 'id' | 'removed'>
  compact?: boolean
  onUndone(): void
}

export function UndoDeletionButton({ deletion, compact, onUndone }: DeletionProps): ReactElement {
  const undo = useUndoDeletion()
  function onSuccess(): void {
    toast('Deletion undone')
    onUndone()
  }
  return (
    <>
      <Button
        label={`Bring back ${counted(deletion.removed, 'deleted song')}`}
        icon={Undo2}
        look="secondary"
        compact={compact}
        writes
        busy={undo.isPending}
        onPress={() => undo.mutate(deletion.id, { onSuccess })}
      />
      <ErrorNotice error={undo.error} />
    </>
  )
}
