import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import Download from 'lucide-react-native/icons/download'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { useDeletions, useExportSongbook, useLastImport } from './hooks'
import { changeLine } from './import/wording'
import { UndoDeletionButton, UndoImportButton } from './UndoButtons'

interface Props {
  onSelect(): void
  onTidy(): void
  /** Left out for a book without versions. */
  onOrderMakers?(): void
  onClose(): void
}

export function SongbookActionsSheet({
  onSelect,
  onTidy,
  onOrderMakers,
  onClose,
}: Props): ReactElement {
  const exporting = useExportSongbook()
  const last = useLastImport().data?.import
  const lastDeletion = useDeletions().data?.[0]

  function onExported(isSaved: boolean): void {
    if (!isSaved) return
    toast('Songbook exported')
    onClose()
  }

  return (
    <Sheet title="Your songbook" onClose={onClose}>
      <Column gap="sm">
        <Button
          label="Merge twins or rename an artist"
          icon={Sparkles}
          look="secondary"
          onPress={onTidy}
        />
        <Button
          label="Select songs to delete"
          icon={ListChecks}
          look="secondary"
          onPress={onSelect}
        />
        {onOrderMakers && (
          <Button
            label="Order your makers"
            icon={ArrowDownUp}
            look="secondary"
            onPress={onOrderMakers}
          />
        )}
        <Button
          label="Export as CSV"
          icon={Download}
          look="secondary"
          writes
          busy={exporting.isPending}
          onPress={() => exporting.mutate(undefined, { onSuccess: onExported })}
        />
        <ErrorNotice error={exporting.error} />
        {lastDeletion && <UndoDeletionButton deletion={lastDeletion} onUndone={onClose} />}
        <UndoImportButton onUndone={onClose} />
        {last && (
          <Text kind="detail" color="dim" centered>
            {last.fileName ?? 'Last import'}: {changeLine(last)}
          </Text>
        )}
      </Column>
    </Sheet>
  )
}
