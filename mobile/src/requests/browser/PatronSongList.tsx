import Heart from 'lucide-react-native/icons/heart'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { isNewSong, NEW_SONG_PERIOD } from '@domain/song'
import { DAY } from '@domain/time'
import { serverNow } from '@app/lib/clock'
import { usePastSongs } from '@app/requests/hooks'
import { useChangeFavourites, useFavourites } from '@app/songbook/favourites'
import { SongList, type SongFilter } from '@app/songbook/list/SongList'
import { useTagFilter } from '@app/songbook/list/use-tag-filter'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { TogglePill } from '@app/ui/kit/Pill'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { PatronSongRow, type RequestState } from './PatronSongRow'
import { byPlace, singAgainPlaces } from './sing-again'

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

interface Props {
  book: Songbook
  venueId: string
  requests: RequestState
  onRequest(song: BookSong): void
}

export const PatronSongList = memo(function SongsToRequest({
  book,
  venueId,
  requests,
  onRequest,
}: Props): ReactElement {
  const [shown, setShown] = useState<'all' | 'new' | 'again'>('all')
  const { data: pastSongs } = usePastSongs()
  const { data: favouriteSongs } = useFavourites()
  const { mutate: changeFavourites, error } = useChangeFavourites()
  const favourites = useMemo(() => byPlace(book, favouriteSongs ?? []), [book, favouriteSongs])

  const newSongs = useMemo(
    (): SongFilter | false =>
      shown === 'new' && { name: 'New', places: book.newPlaces(serverNow()), empty: NO_NEW_SONGS },
    [book, shown],
  )
  const singAgain = useMemo(
    (): SongFilter | false =>
      shown === 'again' && {
        name: 'Sing again',
        places: singAgainPlaces(byPlace(book, pastSongs ?? []), favourites),
        empty: NOTHING_TO_SING_AGAIN,
      },
    [book, shown, pastSongs, favourites],
  )

  const tags = useTagFilter(book, newSongs || singAgain || undefined)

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
          onFavourite={() => changeFavourites({ add, remove })}
        />
      )
    },
    [favourites, requests, onRequest, changeFavourites],
  )

  const toggle = (filter: typeof shown): void => setShown(shown === filter ? 'all' : filter)
  return (
    <SongList
      book={book}
      venueId={venueId}
      renderSong={renderSong}
      filter={tags.filter}
      toolbar={
        <>
          <Row gap="sm" wrap>
            <TogglePill
              label="New"
              icon={Sparkles}
              on={shown === 'new'}
              onPress={() => toggle('new')}
            />
            <TogglePill
              label="Sing again"
              icon={Heart}
              on={shown === 'again'}
              onPress={() => toggle('again')}
            />
            {tags.control}
          </Row>
          <ErrorNotice error={error} />
        </>
      }
    />
  )
})
