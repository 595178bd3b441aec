import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { tagNamesOf, type Columns } from '@domain/csv/columns'
import { isOpenkjExport } from '@domain/csv/openkj'
import { planImport, type ImportPlan } from '@domain/csv/plan'
import { isSong, readSongRows, type ReadRow } from '@domain/csv/song-rows'
import { MAX_BOOK_SONGS, MAX_IMPORT_ROWS } from '@domain/song'
import { counted, formatCount } from '@domain/wording'
import { useJob } from '@app/songbook/between-frames'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column, Row } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { useIsWide } from '@app/ui/theme'
import { ColumnChooser, WiderRowsCard } from './ColumnChooser'
import type { ImportRun, SongFile } from './hooks'
import { SkippedItem, SongItem } from './LineItem'
import { NewSongsQuestion } from './NewSongsQuestion'
import { ReplaceReview } from './ReplaceReview'
import { planLine, tagsLine, versionsOffer } from './wording'

const ROWS_SHOWN = { narrow: 3, wide: 8 }

function firstRows({ text, layout }: SongFile, columns: Columns): ReadRow[] {
  const rows: ReadRow[] = []
  for (const slice of readSongRows(text, layout, columns)) {
    if (rows.push(...slice.slice(0, ROWS_SHOWN.wide)) >= ROWS_SHOWN.wide) break
  }
  return rows
}

function PlanNotice({ plan }: { plan: ImportPlan }): ReactElement | null {
  if (plan.songs.size === 0) {
    const remedy =
      plan.rowCount === 0
        ? 'It has a header and nothing under it. Check that you saved the sheet that lists them.'
        : 'No row has both an artist and a title. Check the columns.'
    return <Notice tone="danger" title="This file has no songs" message={remedy} />
  }
  if (plan.songs.size > MAX_BOOK_SONGS) {
    const limit = `A songbook holds up to ${counted(MAX_BOOK_SONGS, 'song')}.`
    return <Notice tone="danger" title="This file has too many songs" message={limit} />
  }
  if (plan.parts.length === 1) return null
  const message = `One import takes ${formatCount(MAX_IMPORT_ROWS)} rows, so this file goes in ${plan.parts.length} parts.`
  return <Notice message={message} />
}

function ColumnsNotice({
  file,
  columns,
}: {
  file: SongFile
  columns: Columns
}): ReactElement | null {
  if (columns.artist === columns.title) {
    const order = columns.titleFirst ? 'Title - Artist' : 'Artist - Title'
    const message = `It is split at the first dash, as "${order}".`
    return <Notice tone="accent" title="One column holds both" message={message} />
  }
  if (file.isCertain) return null
  if (!file.columns.header && isOpenkjExport(file.layout)) {
    const message = 'It lists the artist, title and disc code. Its disk paths stay on this device.'
    return <Notice title="An export from OpenKJ" message={message} />
  }
  const message = 'The file does not make its columns clear, so this is a guess.'
  return <Notice tone="accent" title="Check the columns" message={message} />
}

interface Props {
  file: SongFile
  hasSongs: boolean
  isFirstImport: boolean
  onChooseAnother(): void
  onStart(run: Omit<ImportRun, 'importId'>): void
}

export function ImportPreview(props: Props): ReactElement {
  const { file, hasSongs, isFirstImport, onChooseAnother, onStart } = props
  const isWide = useIsWide()
  const [columns, setColumns] = useState(file.columns)
  const [notNew, setNotNew] = useState(false)
  const [replaces, setReplaces] = useState(false)
  const [keepsVersions, setKeepsVersions] = useState(false)
  const [isAsking, setAsking] = useState(false)
  const [isReviewing, setReviewing] = useState(false)
  const rows = useMemo(() => firstRows(file, columns), [file, columns])
  const plan = useJob(
    useCallback(
      () => planImport(file.text, file.layout, columns, keepsVersions),
      [file, columns, keepsVersions],
    ),
  )
  // Kept while the file is read again, so that the switch stays under the finger.
  const [extraCodeCount, setExtraCodeCount] = useState(0)
  if (plan && plan.extraCodeCount !== extraCodeCount) setExtraCodeCount(plan.extraCodeCount)
  const offersVersions = columns.code !== null && (extraCodeCount > 0 || hasSongs)
  const tagNames = tagNamesOf(file.layout, { ...columns, tags: true })
  const asksIfNew = isFirstImport && !replaces
  const run = plan && { fileName: file.name, plan, notNew, replacement: null }
  const isReady = run && plan.songs.size > 0 && plan.songs.size <= MAX_BOOK_SONGS

  if (run && isReviewing) {
    return (
      <ReplaceReview
        fileName={file.name}
        plan={run.plan}
        onCancel={() => setReviewing(false)}
        onReplace={replacement => onStart({ ...run, replacement })}
      />
    )
  }

  const preview = (
    <Card>
      <SectionLabel>First rows</SectionLabel>
      {rows
        .slice(0, ROWS_SHOWN[isWide ? 'wide' : 'narrow'])
        .map(row =>
          isSong(row) ? (
            <SongItem key={row.row} song={row} />
          ) : (
            <SkippedItem key={row.row} row={row} isFault />
          ),
        )}
      <Text kind="detail" color="dim" role="status">
        {plan ? planLine(plan) : 'Reading the rest…'}
      </Text>
      {plan && <PlanNotice plan={plan} />}
    </Card>
  )
  // Columns that need no checking give their place to the switches.
  const chooser = <ColumnChooser layout={file.layout} columns={columns} onChange={setColumns} />
  const choices = (
    <>
      <WiderRowsCard file={file} columns={columns} onChange={setColumns} />
      {!file.isCertain && chooser}
      {(offersVersions || tagNames.length > 0 || hasSongs) && (
        <Card>
          {offersVersions && (
            <SwitchRow
              label="Keep other codes as versions"
              detail={versionsOffer(extraCodeCount)}
              on={keepsVersions}
              onChange={setKeepsVersions}
            />
          )}
          {tagNames.length > 0 && (
            <SwitchRow
              label="Import tags"
              detail={tagsLine(tagNames)}
              on={columns.tags ?? false}
              onChange={tags => setColumns({ ...columns, tags })}
            />
          )}
          {hasSongs && (
            <SwitchRow
              label="Replace my book with this file"
              detail="Removes songs that are not in it. You see the changes first."
              on={replaces}
              onChange={setReplaces}
            />
          )}
          {!asksIfNew && (
            <SwitchRow
              label="These are not new songs"
              detail="Otherwise they are marked New for 14 days."
              on={notNew}
              onChange={setNotNew}
            />
          )}
        </Card>
      )}
      {file.isCertain && chooser}
      <Button label="Choose another file" look="quiet" compact onPress={onChooseAnother} />
    </>
  )
  const importLabel = plan ? `Import ${counted(plan.songs.size, 'song')}` : 'Reading the file'

  function proceed(): void {
    if (replaces) setReviewing(true)
    else if (asksIfNew) setAsking(true)
    else if (run) onStart(run)
  }

  return (
    <Screen
      title="Import songs"
      subtitle={file.name}
      wide={isWide}
      footer={
        <Button
          label={replaces && plan ? 'Review the changes' : importLabel}
          writes
          busy={!plan}
          disabled={!isReady}
          onPress={proceed}
        />
      }
    >
      <ColumnsNotice file={file} columns={columns} />
      {isWide ? (
        <Row gap="lg" style={{ alignItems: 'flex-start' }}>
          <Column grow>{preview}</Column>
          <Column gap="lg" grow>
            {choices}
          </Column>
        </Row>
      ) : (
        <>
          {preview}
          {choices}
        </>
      )}
      {isAsking && run && (
        <NewSongsQuestion
          onAnswer={areNew => onStart({ ...run, notNew: !areNew })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  )
}
