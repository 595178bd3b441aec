// The host's whole book, with a switch on each artist or song that hides it.
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { artistFinder, songFinder, type HiddenList, type HiddenListChange } from '@domain/hiding'
import { MAX_QUERY_LENGTH } from '@domain/search/query'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { placesByArtist } from '@domain/search/twins'
import { useLatestJob } from '@app/songbook/between-frames'
import { SongList } from '@app/songbook/list/SongList'
import { SongText } from '@app/songbook/list/SongText'
import { ArtistList, IN_GUTTER } from '@app/songbook/manage/ArtistList'
import { useRowStyles } from '@app/songbook/manage/OwnSongRow'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { SearchField } from '@app/ui/kit/SearchField'
import { Column, Row } from '@app/ui/kit/Stack'
import { LoadingState } from '@app/ui/kit/States'
import { useChangeHiddenList } from './hooks'

interface RowProps {
  name: string
  isHidden: boolean
  onPress(): void
  children: ReactNode
}

function HideRow({ name, isHidden, onPress, children }: RowProps): ReactElement {
  return (
    <Row style={useRowStyles().row}>
      {children}
      <Button
        label={isHidden ? 'Hidden' : 'Hide'}
        role="switch"
        aria-label={`Hide ${name}`}
        aria-checked={isHidden}
        icon={isHidden ? EyeOff : undefined}
        look={isHidden ? 'danger' : 'secondary'}
        compact
        writes
        onPress={onPress}
      />
    </Row>
  )
}

interface ListProps {
  book: Songbook
  list: HiddenList
  onChange(change: HiddenListChange): void
}

function PickArtists({ book, list, onChange }: ListProps): ReactElement {
  const [typed, setTyped] = useState('')
  const artists = useLatestJob(useCallback(() => placesByArtist(book), [book])).result
  const isHidden = useMemo(() => artistFinder(list.artists), [list])
  function toggle(name: string): void {
    const showArtists = list.artists.filter(artist => artistFinder([artist])(name))
    onChange(showArtists.length > 0 ? { showArtists } : { hideArtists: [name] })
  }
  return (
    <>
      <Column style={IN_GUTTER}>
        <SearchField
          label="Search artists"
          value={typed}
          onChangeText={setTyped}
          maxLength={MAX_QUERY_LENGTH}
        />
      </Column>
      {artists ? (
        <ArtistList
          artists={artists}
          typed={typed}
          renderArtist={(name, label) => (
            <HideRow name={name} isHidden={isHidden(name)} onPress={() => toggle(name)}>
              {label}
            </HideRow>
          )}
        />
      ) : (
        <LoadingState />
      )}
    </>
  )
}

function PickSongs({ book, list, onChange }: ListProps): ReactElement {
  const isHidden = useMemo(() => songFinder(list.songs), [list])
  const renderSong = useCallback(
    (song: BookSong) => {
      function toggle(): void {
        const showSongIds = list.songs
          .filter(hidden => songFinder([hidden])(song))
          .map(({ songId }) => songId)
        onChange(showSongIds.length > 0 ? { showSongIds } : { hideSongIds: [song.id] })
      }
      return (
        <HideRow name={song.title} isHidden={isHidden(song)} onPress={toggle}>
          <SongText title={song.title} detail={song.artist} isNew={false} />
        </HideRow>
      )
    },
    [isHidden, list, onChange],
  )
  return <SongList book={book} renderSong={renderSong} />
}

interface Props extends Omit<ListProps, 'onChange'> {
  venueId: string
  kind: 'artists' | 'songs'
  subtitle: string
  onDone(): void
}

export function PickHidden({ venueId, kind, book, list, subtitle, onDone }: Props): ReactElement {
  const { mutate, error } = useChangeHiddenList(venueId)
  const Pick = kind === 'songs' ? PickSongs : PickArtists
  return (
    <Screen
      title={kind === 'songs' ? 'Hide songs' : 'Hide artists'}
      subtitle={subtitle}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Done" onPress={onDone} />
        </>
      }
    >
      <Pick book={book} list={list} onChange={mutate} />
    </Screen>
  )
}
