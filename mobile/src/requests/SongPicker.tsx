import Music from 'lucide-react-native/icons/music'
import { useCallback, useEffect, useRef, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { BookSong } from '@domain/search/songbook'
import { useSongbook } from '@app/songbook/hooks'
import { SongList } from '@app/songbook/list/SongList'
import { SongText } from '@app/songbook/list/SongText'
import { Artwork } from '@app/ui/kit/Artwork'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Touchable } from '@app/ui/kit/Touchable'
import { useIsWide } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'

/** Of the window's height. It leaves the sheet's title on screen. */
const PICKER_SHARE = 0.62

export function SongLine({ song }: { song: BookSong }): ReactElement {
  const detail = song.code ? `${song.artist} · ${song.code}` : song.artist
  return (
    <>
      <Artwork seed={song.title} />
      <SongText title={song.title} detail={detail} isNew={false} />
    </>
  )
}

interface Props {
  /** A venue's id, or 'mine'. */
  source: string
  onPick(song: BookSong): void
}

/** A songbook to search, inside a sheet. */
export function SongPicker({ source, onPick }: Props): ReactElement {
  const songbook = useSongbook(source)
  const { height } = useWindowDimensions()
  const wide = useIsWide()
  const latestOnPick = useRef(onPick)
  useEffect(() => {
    latestOnPick.current = onPick
  })
  const renderSong = useCallback(
    (song: BookSong) => (
      <Touchable onPress={() => latestOnPick.current(song)} style={styles.song}>
        <SongLine song={song} />
      </Touchable>
    ),
    [],
  )
  return (
    <View style={{ height: height * PICKER_SHARE }}>
      <Loaded query={songbook} loadingLabel="Loading the songbook">
        {book =>
          book.size > 0 ? (
            <SongList
              book={book}
              venueId={source === 'mine' ? undefined : source}
              renderSong={renderSong}
              flush
              autoFocus={wide}
            />
          ) : (
            <EmptyState
              icon={Music}
              title="The songbook is empty"
              message="Its host adds or imports songs under Songbooks in the menu."
            />
          )
        }
      </Loaded>
    </View>
  )
}

const styles = StyleSheet.create({
  song: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
})
