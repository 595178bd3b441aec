import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import { saveCsv } from '@app/platform/files'
import { UndoImportButton } from '@app/songbook/manage/UndoButtons'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import type { ImportOutcome, ImportRun } from './hooks'
import { SkippedItem } from './LineItem'
import { TabbedList, tabOf } from './TabbedList'
import { replacedLine, skippedRowsCsv, summaryLine } from './wording'

interface Props {
  run: ImportRun
  outcome: ImportOutcome
  onUndone(): void
  /** Where the screen's main button leads. */
  next: { label: string; onPress(): void }
}

export function ImportResult({ run, outcome, onUndone, next }: Props): ReactElement {
  const colors = useColors()
  const { rejected, duplicates } = outcome
  const saving = useMutation({
    mutationFn: () => saveCsv('skipped-rows.csv', skippedRowsCsv(outcome)),
  })
  const tabs = [
    tabOf('Rejected', rejected, row => <SkippedItem row={row} isFault />),
    tabOf('Duplicates', duplicates, row => <SkippedItem row={row} isFault={false} />),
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
            <Column gap="xs" grow>
              <Text kind="title">{summaryLine(outcome)}</Text>
              {run.replacement && (
                <Text kind="detail" color="dim">
                  {replacedLine(run.replacement)}
                </Text>
              )}
            </Column>
          </Row>
          {rejected.length + duplicates.length > 0 && (
            <Button
              label="Save skipped rows as a file"
              icon={Download}
              look="secondary"
              compact
              busy={saving.isPending}
              onPress={() => saving.mutate()}
            />
          )}
          <ErrorNotice error={saving.error} />
          <UndoImportButton importId={run.importId} onUndone={onUndone} />
        </Card>
      </TabbedList>
    </Screen>
  )
}
