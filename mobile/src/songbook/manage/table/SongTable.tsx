import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import SearchX from 'lucide-react-native/icons/search-x'
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import type { Job } from '@domain/job'
import { songWithId } from '@domain/search/find'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import { selectSongs } from '@domain/search/search'
import { arrange, sortPlaces, type SortColumn, type Sorting } from '@domain/search/song-order'
import type { BookSong, Section, Songbook } from '@domain/search/songbook'
import { counted } from '@domain/wording'
import { useLatestJob } from '@app/songbook/between-frames'
import { useHighlights } from '@app/songbook/highlights'
import { SongRows } from '@app/songbook/list/SongRows'
import { useServerResults } from '@app/songbook/list/use-song-search'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { SearchField } from '@app/ui/kit/SearchField'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, LoadingState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useCellEdits } from './cell-edits'
import { TableRow, WIDTHS } from './TableRow'

const COLUMNS: Record<SortColumn, { label: string; order: string; startsHigh?: true }> = {
  artist: { label: 'Artist', order: 'by artist' },
  title: { label: 'Title', order: 'by title' },
  code: { label: 'Code', order: 'by code' },
  addedAt: { label: 'Added', order: 'by date', startsHigh: true },
  timesSung: { label: 'Sung', order: 'by times sung', startsHigh: true },
}

const BY_ARTIST: Sorting = { column: 'artist', isReversed: false }
const NO_SECTIONS: Section[] = []

interface Sorted {
  book: Songbook
  column: SortColumn
  /** Null for the book's own order. */
  order: Int32Array | null
}

function* sortBook(
  book: Songbook,
  column: SortColumn,
  timesSung?: ReadonlyMap<number, number>,
): Job<Sorted> {
  const order = column === 'artist' ? null : yield* sortPlaces(book, column, timesSung)
  return { book, column, order }
}

interface HeadProps {
  /** Null while the best matches come first. */
  sorting: Sorting | null
  isSorting: boolean
  onSort(sorting: Sorting): void
}

function TableHead({ sorting, isSorting, onSort }: HeadProps): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View role="row" style={styles.head}>
      {(Object.keys(COLUMNS) as SortColumn[]).map(column => {
        const { label, startsHigh = false } = COLUMNS[column]
        const isChosen = sorting?.column === column
        const isFalling = isChosen && sorting.isReversed !== startsHigh
        const Arrow = isFalling ? ArrowDown : ArrowUp
        const direction = isFalling ? 'descending' : 'ascending'
        return (
          <View
            key={column}
            role="columnheader"
            {...{ 'aria-sort': isChosen ? direction : 'none' }}
            style={WIDTHS[column]}
          >
            <Touchable
              repeats
              onPress={() => onSort({ column, isReversed: isChosen && !sorting.isReversed })}
              style={[styles.heading, column === 'timesSung' && styles.atEnd]}
            >
              <Text kind="section" color={isChosen ? 'accentText' : 'dim'}>
                {label}
              </Text>
              {isChosen &&
                (isSorting ? (
                  <ActivityIndicator size={SIZE.smallIcon} color={colors.accentText} aria-hidden />
                ) : (
                  <Arrow size={SIZE.smallIcon} color={colors.accentText} />
                ))}
            </Touchable>
          </View>
        )
      })}
      <View role="cell" style={WIDTHS.more} />
    </View>
  )
}

interface Props {
  book: Songbook
  search: [typed: string, setTyped: (typed: string) => void]
  toolbar: ReactNode
  /** Set while `book` is only what the server found. It is shown in place of any other list. */
  awaitingBook?: ReactElement
  onOpen(song: BookSong): void
}

/** A host's book in a large window. */
export function SongTable({
  book,
  search: [typed, setTyped],
  toolbar,
  awaitingBook,
  onOpen,
}: Props): ReactElement {
  const styles = useStyles()
  const highlights = useHighlights('mine').data
  const timesSung = useMemo(
    () => new Map(highlights?.sung.map((number, at) => [number, highlights.timesSung[at]])),
    [highlights],
  )
  const { editing, unsaved, actions } = useCellEdits()
  const [chosen, setChosen] = useState<Sorting | null>(null)
  const query = typed.trim()
  const sorting = chosen ?? (query ? null : BY_ARTIST)
  const { column, isReversed: wantsReversed } = sorting ?? BY_ARTIST

  // Sorting a large book takes a moment, and until then the rows keep their last order.
  const counts = column === 'timesSung' ? timesSung : undefined
  const { result } = useLatestJob(
    useCallback(() => sortBook(book, column, counts), [book, column, counts]),
  )
  const sorted = column === 'artist' || !result ? { book, column: 'artist', order: null } : result
  const { book: listed, order } = sorted
  const [isReversed, setReversed] = useState(false)
  if (sorted.column === column && isReversed !== wantsReversed) setReversed(wantsReversed)
  const onDevice = useMemo(
    () => (awaitingBook ? null : selectSongs(listed, query)),
    [awaitingBook, listed, query],
  )
  // The server gives only the best matches, which another order would pass off as all of them.
  const onServer = useServerResults(listed, 'mine', !onDevice && !sorting && query)
  const found = onDevice ?? onServer?.selection
  const selection = useMemo(
    () => (found && sorting ? arrange(found, listed.size, order, isReversed) : found),
    [found, sorting, listed, order, isReversed],
  )

  const renderSong = useCallback(
    (song: BookSong) => (
      <TableRow
        song={(listed !== book && songWithId(book, song.id)) || song}
        timesSung={timesSung.get(song.number) ?? 0}
        editing={editing}
        unsaved={unsaved}
        actions={actions}
        onOpen={onOpen}
      />
    ),
    [book, listed, timesSung, editing, unsaved, actions, onOpen],
  )

  function describeList(): string {
    if (query && found) return counted(onServer?.matchCount ?? found.length, 'match', 'matches')
    return awaitingBook ? ' ' : `${counted(book.size, 'song')} · ${COLUMNS[column].order}`
  }

  return (
    <View style={styles.fill}>
      <Column gap="sm" style={styles.above}>
        <Row gap="lg">
          <Column grow>
            <SearchField
              label="Search artist, title or code"
              value={typed}
              onChangeText={setTyped}
              maxLength={MAX_QUERY_LENGTH}
            />
          </Column>
          {toolbar}
          <Column gap="hair" style={styles.count}>
            <Text kind="section" color="dim" aria-live="polite">
              {describeList()}
            </Text>
            <Text kind="detail" color="dim">
              Click an artist, title or code to edit it.
            </Text>
          </Column>
        </Row>
        {unsaved.map(
          edit =>
            edit.error && (
              <Notice
                key={edit.song.id + edit.field}
                tone="danger"
                title={`“${edit.text}” was not saved in ${edit.song.title}`}
                message={edit.error.message}
              >
                <Row gap="sm">
                  <Button
                    label="Edit again"
                    look="secondary"
                    compact
                    onPress={() => {
                      actions.discard(edit)
                      actions.open(edit)
                    }}
                  />
                  <Button
                    label="Discard"
                    look="bare"
                    compact
                    onPress={() => actions.discard(edit)}
                  />
                </Row>
              </Notice>
            ),
        )}
      </Column>
      <View role="table" aria-label="Your songbook" style={styles.fill}>
        <TableHead sorting={sorting} isSorting={sorted.column !== column} onSort={setChosen} />
        {selection ? (
          <SongRows
            book={listed}
            selection={selection}
            sections={NO_SECTIONS}
            subject={`${sorted.column} ${isReversed} ${query}`}
            gutter={SPACE.gutter}
            renderSong={renderSong}
            empty={
              <EmptyState
                icon={SearchX}
                title="No matches"
                message="Try fewer words, or just the artist."
              />
            }
          />
        ) : (
          (awaitingBook ?? <LoadingState label="Getting search ready" />)
        )}
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  fill: { flex: 1 },
  above: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  count: { minWidth: SIZE.menu - SIZE.target, alignItems: 'flex-end' },
  head: {
    flexDirection: 'row',
    marginHorizontal: SPACE.gutter,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  atEnd: { justifyContent: 'flex-end' },
}))
