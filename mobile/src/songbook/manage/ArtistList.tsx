import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useMemo, type ReactElement } from 'react'
import { foldText } from '@domain/search/normalise'
import { counted } from '@domain/wording'
import { ListCell } from '@app/platform/ListCell'
import { SongText } from '@app/songbook/list/SongText'
import { EmptyState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { SPACE } from '@app/ui/tokens'

export const IN_GUTTER = { paddingHorizontal: SPACE.gutter }

/** Each artist's places in the book. */
export type Artists = ReadonlyMap<string, readonly number[]>

/** A browser cannot scroll a list of any length, and nobody reads so far. */
const ARTISTS_LISTED = 2000

interface Props {
  artists: Artists
  typed: string
  /** `label` is the artist's name and number of songs. */
  renderArtist(name: string, label: ReactElement): ReactElement
}

/** The artists whose names hold every word typed. It fills its parent. */
export function ArtistList({ artists, typed, renderArtist }: Props): ReactElement {
  const names = useMemo(
    () => Array.from(artists.keys(), name => ({ name, searchText: foldText(name) })),
    [artists],
  )
  const found = useMemo(() => holdingWords(names, typed), [names, typed])
  const listed = useMemo(() => found.slice(0, ARTISTS_LISTED), [found])
  return (
    <FlashList
      data={listed}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name } }) => {
        const songs = counted(artists.get(name)!.length, 'song')
        return renderArtist(name, <SongText title={name} detail={songs} isNew={false} />)
      }}
      ListEmptyComponent={<NoMatches />}
      ListFooterComponent={
        found.length > listed.length ? (
          <Text kind="detail" color="dim" centered style={{ padding: SPACE.lg }}>
            Search to find the other {counted(found.length - listed.length, 'artist')}.
          </Text>
        ) : null
      }
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={IN_GUTTER}
    />
  )
}

/** `searchText` is folded already. */
export function holdingWords<Item extends { searchText: string }>(
  items: readonly Item[],
  typed: string,
): Item[] {
  const words = foldText(typed).split(/\s+/)
  return items.filter(({ searchText }) => words.every(word => searchText.includes(word)))
}

export function NoMatches(): ReactElement {
  return <EmptyState icon={SearchX} title="No matches" message="Try part of a name." />
}
