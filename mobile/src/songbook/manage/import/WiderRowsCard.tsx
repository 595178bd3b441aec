import { useCallback, type ReactElement } from 'react'
import type { Columns } from '@domain/csv/columns'
import { CODE_COLUMN, findWiderRows } from '@domain/csv/wider-rows'
import { counted } from '@domain/wording'
import { useJob } from '@app/songbook/between-frames'
import { Card } from '@app/ui/kit/Card'
import { Column } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import type { SongFile } from './hooks'

const ROWS_SHOWN = 3

interface Props {
  file: SongFile
  columns: Columns
  onChange(columns: Columns): void
}

/** Asks about the rows of three cells in a file of two columns and no header, if there are any. */
export function WiderRowsCard({ file, columns, onChange }: Props): ReactElement | null {
  const wider = useJob(useCallback(() => findWiderRows(file.text, file.layout), [file]))
  if (columns.header || !wider?.count) return null
  const areCodes = columns.code === CODE_COLUMN
  return (
    <Card>
      <SectionLabel>{`${counted(wider.count, 'row has', 'rows have')} an extra cell`}</SectionLabel>
      <Column gap="xs">
        {[...wider.doubtful, ...wider.withCodes].slice(0, ROWS_SHOWN).map(({ line, text }) => (
          <Text key={line} kind="detail" numberOfLines={2}>
            Line {line}: {text}
          </Text>
        ))}
      </Column>
      <SwitchRow
        label="The extra cell is a disc code"
        detail="Otherwise such rows are skipped. A name with a comma needs quotes around it."
        on={areCodes}
        onChange={on => onChange({ ...columns, code: on ? CODE_COLUMN : null })}
      />
    </Card>
  )
}
