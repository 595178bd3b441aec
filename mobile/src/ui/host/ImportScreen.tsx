import type { ReactElement } from 'react'
import { useImporting } from '../../api/hooks/import-run'
import { useLastImport } from '../../api/hooks/own-songs'
import { useLeaveGuard } from '../kit/leave-guard'
import type { ScreenProps } from '../shell/routes'
import { ChooseFile } from './songbook/ChooseFile'
import { ImportPreview } from './songbook/ImportPreview'
import { ImportProgress } from './songbook/ImportProgress'
import { ImportResult } from './songbook/ImportResult'
import { useSongFile } from './songbook/use-song-file'

export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { file, choose, ...choosing } = useSongFile()
  const importing = useImporting()
  const songCount = useLastImport().data?.songCount ?? 0
  const { run, outcome } = importing
  useLeaveGuard(run !== null && !outcome)

  if (run && outcome) {
    return (
      <ImportResult
        run={run}
        outcome={outcome}
        onUndone={importing.reset}
        onDone={() => navigation.popTo('Songbook')}
      />
    )
  }
  if (run) return <ImportProgress run={run} importing={importing} />
  if (!file) return <ChooseFile {...choosing} onChoose={choose} />
  return (
    <ImportPreview
      key={file.id}
      file={file}
      canReplace={songCount > 0}
      onChooseAnother={choose}
      onStart={importing.start}
    />
  )
}
