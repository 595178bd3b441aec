import Check from 'lucide-react-native/icons/check'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactElement } from 'react'
import { useLastImport } from '@app/songbook/manage/hooks'
import { UndoImportButton } from '@app/songbook/manage/UndoButtons'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useLeaveGuard } from '@app/ui/kit/leave-guard'
import { Notice } from '@app/ui/kit/Notice'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Screen } from '@app/ui/kit/Screen'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'
import { useImporting, useSongFile, type Importing, type ImportRun } from './hooks'
import { ImportPreview } from './ImportPreview'
import { ImportResult } from './ImportResult'
import { progressLine, stoppedLine } from './wording'

const LEAVE_UNFINISHED = {
  title: 'Leave before the import has finished?',
  message: 'Your book may have only some of the file. Importing it again adds the rest.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
}

export default function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { file, choose, ...choosing } = useSongFile()
  const importing = useImporting()
  const { songCount = 0, import: lastImport = null } = useLastImport().data ?? {}
  const { run, outcome } = importing
  const venueId = route.params?.setupVenueId
  useLeaveGuard(run !== null && !outcome, LEAVE_UNFINISHED)

  if (run && outcome) {
    return (
      <ImportResult
        run={run}
        outcome={outcome}
        onUndone={importing.reset}
        next={
          venueId
            ? {
                label: 'Next: your poster',
                onPress: () => navigation.replace('Poster', { venueId }),
              }
            : { label: 'Open my songbook', onPress: () => navigation.popTo('Songbook') }
        }
      />
    )
  }
  if (run) return <ImportProgress run={run} importing={importing} />
  if (!file) {
    const onNoFile = venueId ? () => navigation.replace('Songbook') : undefined
    return <ChooseFile {...choosing} onChoose={choose} onNoFile={onNoFile} />
  }
  return (
    <ImportPreview
      key={file.id}
      file={file}
      hasSongs={songCount > 0}
      isFirstImport={songCount === 0 || !lastImport}
      onChooseAnother={choose}
      onStart={importing.start}
    />
  )
}

const ASSURANCES = [
  'The columns can be in any order, with or without a header.',
  'You see a preview before anything changes.',
  'Duplicates are skipped, and you can undo the import.',
]

interface ChooseProps {
  isReading: boolean
  problem: Error | null
  onChoose(): void
  onNoFile?(): void
}

export function ChooseFile({ isReading, problem, onChoose, onNoFile }: ChooseProps): ReactElement {
  const colors = useColors()
  return (
    <Screen
      title="Import songs"
      footer={
        <>
          {problem && (
            <Notice tone="danger" title="Nothing was imported" message={problem.message} />
          )}
          <Button label="Choose a file" icon={FileUp} busy={isReading} onPress={onChoose} />
          {onNoFile && (
            <Button label="No file? Add songs one by one" look="quiet" compact onPress={onNoFile} />
          )}
        </>
      }
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring your book from a CSV file"
        message='Export it from your karaoke program, or save your spreadsheet as "CSV UTF-8". It needs an artist and a title for each song.'
      />
      {/* Without a stop in it, a keyboard could not scroll a small window. */}
      <Card tabIndex={0}>
        <SectionLabel>Good to know</SectionLabel>
        {ASSURANCES.map(assurance => (
          <Row key={assurance}>
            <Check size={SIZE.icon} color={colors.success} />
            <Text kind="detail" style={{ flex: 1 }}>
              {assurance}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  )
}

/** A part that is on its way shows as a little done, so the bar is never empty. */
const UNDER_WAY = 0.25

interface ProgressProps {
  run: ImportRun
  importing: Importing
}

export function ImportProgress({ run, importing }: ProgressProps): ReactElement {
  const { partsDone, error, carryOn, reset } = importing
  const partCount = run.plan.parts.length
  // The server's account, since a part whose reply was lost may have arrived.
  const { data, isFetching, isError } = useLastImport()
  const soFar = data?.import?.id === run.importId ? data.import : null
  const isKnown =
    data !== undefined && !isFetching && !isError && (soFar !== null || partsDone === 0)
  const isUntouched = isKnown && !soFar
  return (
    <Screen
      title="Import songs"
      subtitle={run.fileName}
      footer={error && <Button label="Try again" writes onPress={carryOn} />}
    >
      <Card>
        <Text kind="title">{error ? 'The import stopped' : 'Importing…'}</Text>
        <ProgressRail
          label="Import"
          done={Math.min(1, (partsDone + (error ? 0 : UNDER_WAY)) / partCount)}
        />
        <Text kind="detail" color="dim" role="status">
          {error
            ? `${stoppedLine(isKnown ? soFar : undefined)} Trying again carries on from here, and adds nothing twice.`
            : progressLine(partsDone, partCount)}
        </Text>
      </Card>
      {error && (
        <>
          <Notice tone="danger" message={error.message} />
          <UndoImportButton importId={run.importId} onUndone={reset} />
          {isUntouched && (
            <Button label="Back to the preview" look="quiet" compact onPress={reset} />
          )}
        </>
      )}
    </Screen>
  )
}
