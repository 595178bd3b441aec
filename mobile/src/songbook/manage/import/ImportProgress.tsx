import type { ReactElement } from 'react'
import { useLastImport } from '@app/songbook/manage/hooks'
import { UndoImportButton } from '@app/songbook/manage/UndoImportButton'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { ProgressRail } from '@app/ui/kit/ProgressRail'
import { Screen } from '@app/ui/kit/Screen'
import { Text } from '@app/ui/kit/Text'
import type { Importing, ImportRun } from './hooks'
import { progressLine, stoppedLine } from './wording'

/** A part that is on its way shows as a little done, so the bar is never empty. */
const UNDER_WAY = 0.25

interface Props {
  run: ImportRun
  importing: Importing
}

export function ImportProgress({ run, importing }: Props): ReactElement {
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
