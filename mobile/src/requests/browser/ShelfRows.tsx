import { useDeferredValue, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { PlainPressable, PlainView } from '@app/platform/plain-parts'
import { Artwork } from '@app/ui/kit/Artwork'
import { takeTap } from '@app/ui/kit/tap-guard'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import type { RequestState } from './PatronSongRow'
import { SHELF_LENGTH, SHELF_NAMES, type BookShelves, type ShelfKind } from './shelves'

const ORDER: ShelfKind[] = ['again', 'picks', 'popular', 'new', 'starters']
const CARD_WIDTH = 208
/** As many of the narrowest as a phone shows. */
const DRAWN_AT_ONCE = 4

interface ShelfProps {
  name: string
  onSeeAll?(): void
  children: ReactElement[]
}

function Shelf({ name, onSeeAll, children }: ShelfProps): ReactElement {
  const styles = useStyles()
  // The cards that are out of sight follow the first frame.
  const count = useDeferredValue(Infinity, DRAWN_AT_ONCE)
  return (
    <PlainView>
      <PlainView style={styles.top}>
        <Text kind="heading" role="heading" aria-level={2} style={styles.name}>
          {name}
        </Text>
        {onSeeAll && (
          <Touchable aria-label={`See all: ${name}`} onPress={onSeeAll} style={styles.seeAll}>
            <Text kind="strong" color="accentText">
              See all
            </Text>
          </Touchable>
        )}
      </PlainView>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {children.slice(0, count)}
      </ScrollView>
    </PlainView>
  )
}

interface Props {
  book: Songbook
  shelves: BookShelves & { again: number[] }
  requests: RequestState
  onRequest(song: BookSong): void
  onArtist(artist: string): void
  onSeeAll(kind: ShelfKind): void
}

export function ShelfRows({ book, shelves, requests, ...on }: Props): ReactElement {
  const styles = useStyles()
  // Until requests open, a card leads to the list, whose rows say when they do.
  const card = (kind: ShelfKind, song: BookSong): ReactElement => (
    <PlainPressable
      key={song.number}
      aria-label={`${SHELF_NAMES[kind]}: ${song.title}, ${song.artist}`}
      onPress={event => takeTap(event) && (requests.open ? on.onRequest(song) : on.onSeeAll(kind))}
      style={styles.card}
    >
      <Artwork seed={song.title} />
      <PlainView style={styles.lines}>
        <Text kind="strong" numberOfLines={2}>
          {song.title}
        </Text>
        <Text kind="detail" color="dim" numberOfLines={1}>
          {song.artist}
        </Text>
      </PlainView>
    </PlainPressable>
  )
  return (
    <PlainView style={styles.shelves}>
      {ORDER.filter(kind => shelves[kind].length > 0).map(kind => (
        <Shelf
          key={kind}
          name={SHELF_NAMES[kind]}
          onSeeAll={shelves[kind].length > 1 ? () => on.onSeeAll(kind) : undefined}
        >
          {shelves[kind].slice(0, SHELF_LENGTH).map(place => card(kind, book.songAt(place)))}
        </Shelf>
      ))}
      {shelves.artists.length > 0 && (
        <Shelf name="Artists with the most songs">
          {shelves.artists.map(artist => (
            <Touchable
              key={artist}
              aria-label={`Songs by ${artist}`}
              onPress={() => on.onArtist(artist)}
              style={styles.artist}
            >
              <Text kind="strong" numberOfLines={1} style={styles.name}>
                {artist}
              </Text>
            </Touchable>
          ))}
        </Shelf>
      )}
    </PlainView>
  )
}

const useStyles = themed(colors => {
  const panel = {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  } as const
  return {
    shelves: { gap: SPACE.xs, paddingBottom: SPACE.md },
    top: {
      minHeight: SIZE.target,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACE.md,
    },
    name: { flexShrink: 1 },
    seeAll: { justifyContent: 'center' },
    scroller: { marginLeft: -SPACE.gutter },
    cards: { gap: SPACE.sm, paddingLeft: SPACE.gutter },
    card: {
      ...panel,
      width: CARD_WIDTH,
      gap: SPACE.md,
      padding: SPACE.sm,
      borderRadius: RADIUS.card,
    },
    lines: { flex: 1, minWidth: 0 },
    artist: {
      ...panel,
      maxWidth: CARD_WIDTH,
      paddingHorizontal: SPACE.lg,
      borderRadius: RADIUS.control,
    },
  }
})
