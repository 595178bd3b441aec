import type { ReactElement } from 'react'
import { counted } from '@domain/wording'
import type { Importing, ImportRun } from '../../../api/hooks/import-run'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { Notice } from '../../kit/Notice'
import { ProgressRail } from '../../kit/ProgressRail'
import { Screen } from '../../kit/Screen'
import { progressLine } from './import-wording'
import { UndoImportButton } from './UndoImportButton'

/** A part that is on its way shows as a little done, so the bar is never empty. */
const UNDER_WAY = 0.25

interface Props {
  run: ImportRun
  importing: Importing
}

export function ImportProgress({ run, importing }: Props): ReactElement {
  const { partsDone, error, carryOn, reset } = importing
  const partCount = run.plan.parts.length
  const kept = partsDone > 0 ? `${counted(partsDone, 'part is', 'parts are')} in your book. ` : ''
  return (
    <Screen
      title="Import songs"
      subtitle={run.fileName}
      footer={error && <Button label="Try again" writes onPress={carryOn} />}
    >
      <Card>
        <Copy kind="title">{error ? 'The import stopped' : 'Importing…'}</Copy>
        <ProgressRail label="Import" done={(partsDone + (error ? 0 : UNDER_WAY)) / partCount} />
        <Copy kind="detail" color="dim" role="status">
          {error
            ? `${kept}Trying again carries on from here, and adds nothing twice.`
            : progressLine(partsDone, partCount)}
        </Copy>
      </Card>
      {error && (
        <>
          <Notice tone="danger" message={error.message} />
          <UndoImportButton importId={run.importId} onUndone={reset} />
          {partsDone === 0 && !run.replacement && (
            <Button label="Back to the preview" look="quiet" compact onPress={reset} />
          )}
        </>
      )}
    </Screen>
  )
}
