import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import type { PastDeletion } from '@domain/song-import'
import { counted } from '@domain/wording'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { toast } from '@app/ui/kit/Toast'
import { useUndoDeletion } from './hooks'

interface Props {
  deletion: Pick<PastDeletion, 'id' | 'removed'>
  compact?: boolean
  onUndone(): void
}

export function UndoDeletionButton({ deletion, compact, onUndone }: Props): ReactElement {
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
