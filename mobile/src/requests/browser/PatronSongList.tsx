import Heart from 'lucide-react-native/icons/heart'
import Music from 'lucide-react-native/icons/music'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react'
import { Keyboard, View } from 'react-native'
import type { Highlights } from '@domain/highlights'
import type { BookSong } from '@domain/search/songbook'
import { isNewSong, NEW_SONG_PERIOD } from '@domain/song'
import { DAY } from '@domain/time'
import { serverNow } from '@app/lib/clock'
import { usePastSongs } from '@app/requests/hooks'
import { useChangeFavourites, useFavourites } from '@app/songbook/favourites'
import { useHighlights } from '@app/songbook/highlights'
import type { SongbookQuery } from '@app/songbook/hooks'
import { placesOfArtist } from '@app/songbook/list/artists'
import { SongList, type SongFilter } from '@app/songbook/list/SongList'
import { useBookOrFound } from '@app/songbook/list/use-server-search'
import { useTagFilter } from '@app/songbook/list/use-tag-filter'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { onDemand } from '@app/ui/kit/on-demand'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { AskTheHost, SearchEverything } from './AskTheHost'
import { FilterPills, type Shown } from './FilterPills'
import { PatronSongRow, type RequestState } from './PatronSongRow'
import { ShelfRows } from './ShelfRows'
import { SHELF_NAMES, shelvesOf } from './shelves'
import { byPlace, singAgainPlaces } from './sing-again'

const WishSheet = onDemand(() => import('./WishSheet'))

const NO_NEW_SONGS = (
  <EmptyState
    icon={Sparkles}
    title="No new songs"
    message={`Songs are here for ${NEW_SONG_PERIOD / DAY} days after the host adds them.`}
  />
)

const NOTHING_TO_SING_AGAIN = (
  <EmptyState
    icon={Heart}
    title="Nothing to sing again yet"
    message="Tap the heart beside a song. Your favourites and past requests are here whenever the host has them."
  />
)

const NONE_LEFT = (
  <EmptyState
    icon={Music}
    title="No songs here now"
    message="Switch the filter off to see the whole songbook."
  />
)

/** The list holds its top row in place, so without this one late shelves would land out of sight. */
const NO_SHELVES = <View style={{ height: 1 }} />

interface Props {
  /** It can be searched before it has come. */
  songbook: SongbookQuery
  venueId: string
  requests: RequestState
  onRequest(song: BookSong): void
}

/** Reads from the server here, since `SearchedList` is drawn again on every keystroke. */
export const PatronSongList = memo(function SongsToRequest(props: Props): ReactElement {
  return <SearchedList {...props} reads={useReads(props.venueId)} />
})

interface Reads {
  highlights: Highlights | undefined
  pastSongs: ReturnType<typeof usePastSongs>['data']
  favouriteSongs: ReturnType<typeof useFavourites>['data']
  favouriting: ReturnType<typeof useChangeFavourites>
}

const useReads = (venueId: string): Reads => ({
  highlights: useHighlights(venueId).data,
  pastSongs: usePastSongs().data,
  favouriteSongs: useFavourites().data,
  favouriting: useChangeFavourites(),
})

function SearchedList({
  songbook,
  venueId,
  requests,
  onRequest,
  reads: { highlights, pastSongs, favouriteSongs, favouriting },
}: Props & { reads: Reads }): ReactElement {
  const [shown, setShown] = useState<Shown>(null)
  const [typed, setTyped] = useState('')
  const searched = typed.trim()
  const book = useBookOrFound(songbook.data, venueId, searched)
  const [wishing, setWishing] = useState<string | null>(null)
  const [wished, setWished] = useState<string[]>([])
  const { mutate: changeFavourites, error } = favouriting
  const favourites = useMemo(() => byPlace(book, favouriteSongs ?? []), [book, favouriteSongs])

  const ofBook = useMemo(() => shelvesOf(book, highlights, serverNow()), [book, highlights])
  const past = useMemo(() => byPlace(book, pastSongs ?? []), [book, pastSongs])
  const again = useMemo(() => singAgainPlaces(past, favourites), [past, favourites])

  const ofBookFilter = useMemo((): SongFilter | undefined => {
    if (shown === null || shown === 'again') return undefined
    if (typeof shown === 'object') {
      return { name: shown.artist, places: placesOfArtist(book, shown.artist), empty: NONE_LEFT }
    }
    const name = SHELF_NAMES[shown]
    return shown === 'new'
      ? { name, places: book.newPlaces(serverNow()), empty: NO_NEW_SONGS }
      : { name, places: ofBook[shown], empty: NONE_LEFT }
  }, [book, shown, ofBook])
  const filter = useMemo(
    () =>
      shown === 'again'
        ? { name: SHELF_NAMES.again, places: again, empty: NOTHING_TO_SING_AGAIN }
        : ofBookFilter,
    [shown, again, ofBookFilter],
  )

  const showArtist = useCallback((artist: string) => {
    Keyboard.dismiss()
    setTyped('')
    setShown({ artist })
  }, [])

  // Favourites are left off the shelf: a tap on a heart would move the list under the thumb.
  const intro = useMemo(() => {
    const shelves = { ...ofBook, again: [...past.keys()] }
    if (Object.values(shelves).every(shelf => shelf.length === 0)) return NO_SHELVES
    return (
      <ShelfRows
        book={book}
        shelves={shelves}
        requests={requests}
        onRequest={onRequest}
        onArtist={showArtist}
        onSeeAll={setShown}
      />
    )
  }, [book, ofBook, past, requests, onRequest, showArtist])

  const tags = useTagFilter(book, filter)

  const renderSong = useCallback(
    (song: BookSong) => {
      const { id: songId, artist, title } = song
      const remove = favourites.get(song.place) ?? []
      const add = remove.length > 0 ? [] : [{ songId, artist, title }]
      return (
        <PatronSongRow
          song={song}
          isNew={isNewSong(song.addedAt, serverNow())}
          isFavourite={remove.length > 0}
          requests={requests}
          onRequest={onRequest}
          onArtist={showArtist}
          onFavourite={() => changeFavourites({ add, remove })}
        />
      )
    },
    [favourites, requests, onRequest, showArtist, changeFavourites],
  )

  function clearFilters(): void {
    setShown(null)
    tags.clear()
  }
  function ask(): void {
    Keyboard.dismiss()
    setWishing(searched)
  }
  return (
    <>
      <SongList
        book={book}
        venueId={venueId}
        renderSong={renderSong}
        search={[typed, setTyped]}
        filter={tags.filter}
        intro={intro}
        awaitingBook={
          songbook.data ? undefined : (
            <Loaded query={songbook} loadingLabel="Fetching the songbook">
              {() => null}
            </Loaded>
          )
        }
        afterResults={
          tags.filter ? (
            <SearchEverything onPress={clearFilters} />
          ) : (
            <AskTheHost isAsked={wished.includes(searched)} onPress={ask} />
          )
        }
        toolbar={
          <>
            <FilterPills shown={shown} onShow={setShown}>
              {songbook.data && tags.control}
            </FilterPills>
            <ErrorNotice error={error} />
          </>
        }
      />
      {wishing !== null && (
        <WishSheet
          venueId={venueId}
          searched={wishing}
          onSent={() => {
            setWished([...wished, wishing])
            setWishing(null)
          }}
          onClose={() => setWishing(null)}
        />
      )}
    </>
  )
}
