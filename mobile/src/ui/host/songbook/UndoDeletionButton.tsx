import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import type { PastDeletion } from '@domain/song-import'
import { counted } from '@domain/wording'
import { useUndoDeletion } from '../../../api/hooks/own-songs'
import { Button } from '../../kit/Button'
import { ErrorNotice } from '../../kit/Notice'
import { toast } from '../../kit/Toast'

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
