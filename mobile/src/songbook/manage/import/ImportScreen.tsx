import type { ReactElement } from 'react'
import { useLastImport } from '@app/songbook/manage/hooks'
import { useLeaveGuard } from '@app/ui/kit/leave-guard'
import type { ScreenProps } from '@app/ui/routes'
import { ChooseFile } from './ChooseFile'
import { useImporting, useSongFile } from './hooks'
import { ImportPreview } from './ImportPreview'
import { ImportProgress } from './ImportProgress'
import { ImportResult } from './ImportResult'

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
