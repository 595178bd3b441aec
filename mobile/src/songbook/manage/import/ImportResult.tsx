import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import { useMemo, useState, type ReactElement } from 'react'
import { formatCount } from '@domain/wording'
import { saveCsv } from '@app/platform/files'
import { useLastImport } from '@app/songbook/manage/hooks'
import { MakersSheet } from '@app/songbook/manage/makers/MakersSheet'
import { UndoImportButton } from '@app/songbook/manage/UndoButtons'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import type { ImportOutcome, ImportRun } from './hooks'
import { DuplicateItem, SkippedItem } from './LineItem'
import { changeFigures, skippedFigures, type Figure } from './summary'
import { TabbedList, tabOf } from './TabbedList'
import { ROWS_NAMED, skippedRowsCsv, summaryLine } from './wording'

interface Props {
  run: ImportRun
  outcome: ImportOutcome
  onUndone(): void
  /** Where the screen's main button leads. */
  next: { label: string; onPress(): void }
}

function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Column gap="sm">
      {figures.map(({ label, count }) => (
        <Row key={label} style={{ alignItems: 'flex-start' }}>
          <Text color="dim" style={{ flex: 1 }}>
            {label}
          </Text>
          <Text kind="strong">{formatCount(count)}</Text>
        </Row>
      ))}
    </Column>
  )
}

export function ImportResult({ run, outcome, onUndone, next }: Props): ReactElement {
  const colors = useColors()
  const { rejected, duplicates } = outcome
  const last = useLastImport().data?.import
  const logged = last?.id === run.importId ? last : null
  const skipped = useMemo(() => skippedFigures(run, outcome), [run, outcome])
  const [showsRows, setShowsRows] = useState(false)
  const [isOrdering, setOrdering] = useState(false)
  const hasVersions = run.plan.keepsVersions && run.plan.extraCodeCount + (logged?.recoded ?? 0) > 0
  const saving = useMutation({
    mutationFn: () => saveCsv('skipped-rows.csv', skippedRowsCsv(outcome)),
  })
  // The few rows that the summary names are shown without asking.
  const listsRejected = showsRows || rejected.length <= ROWS_NAMED
  const tabs = [
    tabOf('Rejected', listsRejected ? rejected : [], row => <SkippedItem row={row} isFault />),
    tabOf('Duplicates', showsRows ? duplicates : [], row => <DuplicateItem row={row} />),
  ]
  return (
    <Screen
      title="Import finished"
      subtitle={run.fileName}
      scrolls={false}
      footer={<Button {...next} />}
    >
      <TabbedList tabs={tabs}>
        <Card>
          <Row role="status" style={{ alignItems: 'flex-start' }}>
            <CircleCheck size={SPACE.xl} color={colors.success} />
            <Text kind="title" style={{ flex: 1 }}>
              {run.replacement ? 'Your book now matches the file' : summaryLine(outcome)}
            </Text>
          </Row>
          <Figures figures={changeFigures(run, outcome, logged)} />
          {hasVersions && (
            <Button
              label="Order your makers"
              look="secondary"
              compact
              onPress={() => setOrdering(true)}
            />
          )}
          <UndoImportButton importId={run.importId} onUndone={onUndone} />
        </Card>
        {skipped.length > 0 && (
          <Card>
            <SectionLabel>Skipped rows</SectionLabel>
            <Figures figures={skipped} />
            {!showsRows && (!listsRejected || duplicates.length > 0) && (
              <Button
                label="Show the rows"
                look="secondary"
                compact
                onPress={() => setShowsRows(true)}
              />
            )}
            <Button
              label="Save skipped rows as a file"
              icon={Download}
              look="quiet"
              compact
              busy={saving.isPending}
              onPress={() => saving.mutate()}
            />
            <ErrorNotice error={saving.error} />
          </Card>
        )}
      </TabbedList>
      {isOrdering && <MakersSheet onClose={() => setOrdering(false)} />}
    </Screen>
  )
}
