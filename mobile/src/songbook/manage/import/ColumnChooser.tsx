import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useCallback, useState, type ReactElement } from 'react'
import type { Columns } from '@domain/csv/columns'
import { COLUMN_ROLES, type ColumnRole } from '@domain/csv/header-names'
import type { CsvLayout } from '@domain/csv/layout'
import { columnsOf, type FileColumn } from '@domain/csv/suggest'
import { CODE_COLUMN, findWiderRows } from '@domain/csv/wider-rows'
import { counted } from '@domain/wording'
import { useJob } from '@app/songbook/between-frames'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import type { SongFile } from './hooks'
import { columnLabel, titleRowsNote } from './wording'

const ROLE_NAMES: Record<ColumnRole, string> = {
  artist: 'Artist',
  title: 'Title',
  code: 'Disc code',
}
const ROLE_QUESTIONS: Record<ColumnRole, string> = {
  artist: 'Which column has the artist?',
  title: 'Which column has the title?',
  code: 'Which column has the disc code?',
}
const EXAMPLES_SHOWN = 3
const NO_COLUMN = 'None'

interface Props {
  layout: CsvLayout
  columns: Columns
  onChange(columns: Columns): void
}

export function ColumnChooser({ layout, columns, onChange }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [choosing, setChoosing] = useState<ColumnRole | null>(null)
  const offered = columnsOf(layout, columns.header)
  const { artist, title, titleFirst } = columns

  function labelOf(role: ColumnRole): string {
    const chosen = offered.find(({ column }) => column === columns[role])
    return chosen ? columnLabel(chosen) : NO_COLUMN
  }

  const swapped = { artist: title, title: artist, titleFirst: artist === title && !titleFirst }

  return (
    <Card>
      <SectionLabel>Columns</SectionLabel>
      <Column gap="sm">
        {COLUMN_ROLES.map(role => (
          <Touchable
            key={role}
            aria-label={`${ROLE_NAMES[role]}: ${labelOf(role)}`}
            onPress={() => setChoosing(role)}
            style={styles.choice}
          >
            <Text kind="strong">{ROLE_NAMES[role]}</Text>
            <Text kind="detail" color="dim" numberOfLines={1} style={styles.chosen}>
              {labelOf(role)}
            </Text>
            <ChevronDown size={SIZE.icon} color={colors.dim} />
          </Touchable>
        ))}
        <Button
          label="Swap artist and title"
          icon={ArrowUpDown}
          look="quiet"
          compact
          onPress={() => onChange({ ...columns, ...swapped })}
        />
      </Column>
      <SwitchRow
        label="The file has a header row"
        detail={titleRowsNote(layout, columns)}
        on={columns.header}
        onChange={header => onChange({ ...columns, header })}
      />
      {choosing && (
        <Sheet title={ROLE_QUESTIONS[choosing]} onClose={() => setChoosing(null)}>
          <Column gap="sm" role="radiogroup" aria-label={ROLE_NAMES[choosing]}>
            {(choosing === 'code' ? [null, ...offered] : offered).map(option => (
              <ColumnOption
                key={option?.column ?? -1}
                option={option}
                isChosen={(option?.column ?? null) === columns[choosing]}
                onPress={() => {
                  onChange({ ...columns, [choosing]: option?.column ?? null })
                  setChoosing(null)
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Card>
  )
}

interface OptionProps {
  option: FileColumn | null
  isChosen: boolean
  onPress(): void
}

function ColumnOption({ option, isChosen, onPress }: OptionProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const examples = [...new Set(option?.values)].slice(0, EXAMPLES_SHOWN).join('  ·  ')
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.current]}
    >
      <Row grow>
        <Column gap="hair" grow>
          <Text kind="strong" numberOfLines={1}>
            {option ? columnLabel(option) : NO_COLUMN}
          </Text>
          {examples !== '' && (
            <Text kind="detail" color="dim" numberOfLines={1}>
              {examples}
            </Text>
          )}
        </Column>
        {isChosen && <Check size={SIZE.icon} color={colors.accentText} />}
      </Row>
    </Touchable>
  )
}

const useStyles = themed(colors => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.raised,
  },
  chosen: { flex: 1, textAlign: 'right' },
  current: { backgroundColor: colors.accentTint },
}))

const ROWS_SHOWN = 3

interface WiderRowsProps {
  file: SongFile
  columns: Columns
  onChange(columns: Columns): void
}

/** Asks about the rows of three cells in a file of two columns and no header, if there are any. */
export function WiderRowsCard({ file, columns, onChange }: WiderRowsProps): ReactElement | null {
  const wider = useJob(useCallback(() => findWiderRows(file.text, file.layout), [file]))
  if (columns.header || !wider?.count) return null
  const areCodes = columns.code === CODE_COLUMN
  return (
    <Card>
      <SectionLabel>
        {wider.count === 1
          ? '1 row has an extra cell'
          : `${counted(wider.count, 'row')} have an extra cell`}
      </SectionLabel>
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
