import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import type { Selection } from '@domain/search/search'
import type { BookSong, Section, Songbook } from '@domain/search/songbook'
import { counted, formatCount } from '@domain/wording'
import { SearchField } from '@app/ui/kit/SearchField'
import { Column } from '@app/ui/kit/Stack'
import { EmptyState, LoadingState } from '@app/ui/kit/States'
import { BarText, Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'
import { SongRows } from './SongRows'
import { useSongSearch, type SearchResults } from './use-song-search'

export interface SongFilter {
  /** As in "No matches in New songs". */
  name: string
  /** In the order to list them. */
  places: readonly number[]
  /** Shown when there are none. */
  empty: ReactNode
}

interface Props {
  book: Songbook
  /** The venue whose book this is. Without one it is the host's own. */
  venueId?: string
  /** Keep it stable: every row on screen is drawn again when it changes. */
  renderSong(song: BookSong): ReactElement
  filter?: SongFilter
  /** Under the search field. */
  toolbar?: ReactNode
  /** Above the A–Z list. Keep it stable. */
  intro?: ReactElement
  /** Under the results of a search, once they are all there. */
  afterResults?: ReactElement
  /** Inside something that has side margins of its own, such as a sheet. */
  flush?: boolean
  autoFocus?: boolean
  /** Set while `book` is only what the server found. It is shown in place of any other list. */
  awaitingBook?: ReactElement
  /** For a parent that keeps the search when this list goes. */
  search?: [typed: string, setTyped: (typed: string) => void]
}

const NO_SECTIONS: Section[] = []
const NO_SONGS: Selection = { length: 0, placeAt: index => index }

const isFirstPage = ({ selection, matchCount }: SearchResults): boolean =>
  matchCount > selection.length

function describeResults(results: SearchResults): string {
  const { selection, matchCount, isUnfinished, isOutdated } = results
  if (isOutdated) return 'Searching…'
  if (isFirstPage(results)) return `First ${selection.length} of ${formatCount(matchCount)} matches`
  if (matchCount > 0) return counted(matchCount, 'match', 'matches')
  if (selection.length > 0) return 'No exact match · closest first'
  return isUnfinished ? ' ' : counted(0, 'match', 'matches')
}

/** A search field over a whole songbook. It fills its parent, which must have a height. */
export function SongList({
  book,
  venueId,
  renderSong,
  filter,
  toolbar,
  intro,
  afterResults,
  flush,
  autoFocus,
  awaitingBook,
  search,
}: Props): ReactElement {
  const ownSearch = useState('')
  const [typed, setTyped] = search ?? ownSearch
  const query = typed.trim()
  const places = filter?.places
  const results = useSongSearch(book, query, places, venueId)
  const found = awaitingBook && (!query || filter) ? null : results
  const selection = found?.selection
  const sections = useMemo(() => book.sections(), [book])
  const gutter = flush ? 0 : SPACE.gutter
  const isPartial = found && (found.isOutdated || isFirstPage(found))
  const ending = query && !isPartial ? afterResults : undefined

  function describeList(): string {
    if (query && found) return describeResults(found)
    if (awaitingBook) return ' '
    if (filter) return counted(filter.places.length, 'song')
    return `${counted(book.size, 'song')} · by artist`
  }

  function whyNone(): ReactNode {
    if (!selection) return awaitingBook ?? <LoadingState label="Getting search ready" />
    if (filter?.places.length === 0)
      return (
        <>
          {filter.empty}
          {ending}
        </>
      )
    if (found?.isUnfinished || found?.isOutdated) return null
    return (
      <EmptyState
        icon={SearchX}
        title={filter ? `No matches in ${filter.name}` : 'No matches'}
        message={
          filter
            ? 'Switch the filter off to search the whole songbook.'
            : 'Try fewer words, or just the artist.'
        }
      >
        {ending}
      </EmptyState>
    )
  }

  return (
    <View style={styles.fill}>
      <Column gap="sm" style={{ paddingHorizontal: gutter, paddingBottom: SPACE.xs }}>
        <SearchField
          label="Search artist or title"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
        />
        <BarText>
          {toolbar}
          <Text kind="section" color="dim" aria-live="polite" style={styles.count}>
            {describeList()}
          </Text>
        </BarText>
      </Column>
      <SongRows
        book={book}
        selection={selection ?? NO_SONGS}
        sections={query || filter ? NO_SECTIONS : sections}
        subject={`${filter?.name ?? ''}:${query}`}
        gutter={gutter}
        renderSong={renderSong}
        intro={query || filter || awaitingBook ? undefined : intro}
        ending={selection?.length ? ending : undefined}
        nearFrom={found?.matchCount || undefined}
        empty={selection?.length ? undefined : <>{whyNone()}</>}
      />
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 }, count: { paddingTop: SPACE.xs } })
