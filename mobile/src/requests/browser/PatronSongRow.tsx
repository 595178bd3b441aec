import Heart from 'lucide-react-native/icons/heart'
import Plus from 'lucide-react-native/icons/plus'
import { memo, type ReactElement } from 'react'
import type { BookSong } from '@domain/search/songbook'
import { PlainPressable, PlainView } from '@app/platform/plain-parts'
import { SongText } from '@app/songbook/list/SongText'
import { takeTap } from '@app/ui/kit/tap-guard'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { LARGE_TEXT, SIZE, SPACE } from '@app/ui/tokens'
import { ArtistMark, initialsOf } from './ArtistMark'

export interface RequestState {
  open: boolean
  /** "Request", "Opens at 19:30" or "Closed". */
  label: string
}

interface Props {
  song: BookSong
  isNew: boolean
  isFavourite: boolean
  requests: RequestState
  onRequest(song: BookSong): void
  onFavourite(song: BookSong): void
  onArtist(artist: string): void
}

export function PatronSongRow({ song, isNew, isFavourite, requests, ...on }: Props): ReactElement {
  const styles = useStyles()
  return (
    <PlainView style={styles.row}>
      <Touchable
        aria-label={`Songs by ${song.artist} (${initialsOf(song.artist)})`}
        onPress={() => on.onArtist(song.artist)}
        style={styles.artist}
      >
        <ArtistMark artist={song.artist} />
      </Touchable>
      {/* Not a Touchable, which would dim the song too: the book is for reading before it opens. */}
      <PlainPressable
        disabled={!requests.open}
        onPress={event => takeTap(event) && on.onRequest(song)}
        style={styles.song}
      >
        <SongText title={song.title} detail={song.artist} isNew={isNew} />
        <RequestFace requests={requests} />
      </PlainPressable>
      <Touchable
        role="checkbox"
        aria-label={`Favourite: ${song.title} by ${song.artist}`}
        aria-checked={isFavourite}
        writes
        onPress={() => on.onFavourite(song)}
        style={styles.heart}
      >
        <HeartIcon filled={isFavourite} />
      </Touchable>
    </PlainView>
  )
}

// Rows are reused for other songs on every keystroke, and these two parts rarely change.

const HeartIcon = memo(function FavouriteMark({ filled }: { filled: boolean }): ReactElement {
  const colors = useColors()
  return (
    <Heart
      size={SIZE.icon}
      color={filled ? colors.accentText : colors.outline}
      fill={filled ? colors.accentText : 'none'}
    />
  )
})

const RequestFace = memo(function RequestLabel({
  requests,
}: Pick<Props, 'requests'>): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  return requests.open ? (
    <PlainView role="img" aria-label={requests.label} style={styles.openFace}>
      <Plus size={SIZE.icon} color={colors.accentText} />
    </PlainView>
  ) : (
    <Text kind="tag" maxFontSizeMultiplier={LARGE_TEXT.inBars} color="dim" style={styles.shutFace}>
      {requests.label}
    </Text>
  )
})

const useStyles = themed(colors => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  artist: { justifyContent: 'center', paddingRight: SPACE.md },
  heart: { alignItems: 'center', justifyContent: 'center', marginLeft: -SPACE.xs },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm + SPACE.hair,
  },
  openFace: { padding: SPACE.xs },
  shutFace: { maxWidth: '32%', textAlign: 'right' },
}))
