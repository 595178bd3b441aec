import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import type { ReactElement } from 'react'
import type { ImportOutcome, ImportRun } from '../../../api/hooks/import-run'
import { saveCsv } from '../../../platform/files'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { ErrorNotice } from '../../kit/Notice'
import { Screen } from '../../kit/Screen'
import { Column, Row } from '../../kit/Stack'
import { useColors } from '../../theme'
import { SPACE } from '../../tokens'
import { changeLine, countsOf, skippedRowsCsv, summaryLine } from './import-wording'
import { SkippedItem } from './LineItem'
import { TabbedList, tabOf } from './TabbedList'
import { UndoImportButton } from './UndoImportButton'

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
              <Copy kind="title">{summaryLine(outcome)}</Copy>
              {run.replacement && (
                <Copy kind="detail" color="dim">
                  Your book now matches the file:{' '}
                  {changeLine(countsOf(run.replacement)).toLowerCase()}.
                </Copy>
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
