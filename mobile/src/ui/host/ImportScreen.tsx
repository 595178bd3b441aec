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

const LEAVE_UNFINISHED = {
  title: 'Leave before the import has finished?',
  message: 'Your book may have only some of the file. Importing it again adds the rest.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
}

export default function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { file, choose, ...choosing } = useSongFile()
  const importing = useImporting()
  const songCount = useLastImport().data?.songCount ?? 0
  const { run, outcome } = importing
  useLeaveGuard(run !== null && !outcome, LEAVE_UNFINISHED)

  if (run && outcome) {
    return (
      <ImportResult
        run={run}
        outcome={outcome}
        onUndone={importing.reset}
        next={
          route.params?.settingUp
            ? { label: 'Continue setting up', onPress: () => navigation.popTo('Dashboard') }
            : { label: 'Open my songbook', onPress: () => navigation.popTo('Songbook') }
        }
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
