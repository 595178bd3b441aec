import Star from 'lucide-react-native/icons/star'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { placesOfNumbers } from '@domain/search/ranking'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { http } from '@app/api/client'
import { pathTo } from '@app/api/http'
import { useWrite } from '@app/api/write'
import { highlightsKey, useHighlights } from '@app/songbook/highlights'
import { SongList } from '@app/songbook/list/SongList'
import { SongText } from '@app/songbook/list/SongText'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { EmptyState } from '@app/ui/kit/States'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'

const LIST_SHARE = 0.62

const NO_PICKS = (
  <EmptyState
    icon={Star}
    title="No picks yet"
    message="Search for a song that always goes down well, and tap it."
  />
)

function sendPick({ songId, isPick }: { songId: string; isPick: boolean }): Promise<unknown> {
  const path = pathTo('/songbook/songs/:id/pick', songId)
  return isPick ? http.put(path) : http.delete(path)
}

/** Lists the picks, and searches the whole book for more. */
export function PicksSheet({ book, onClose }: { book: Songbook; onClose(): void }): ReactElement {
  const [styles, colors] = [useStyles(), useColors()]
  const { height } = useWindowDimensions()
  const picks = useHighlights('mine').data?.picks
  const { mutate: setPick, error } = useWrite(sendPick, [highlightsKey('mine')])
  const [typed, setTyped] = useState('')
  const filter = useMemo(
    () => ({ name: 'Your picks', places: placesOfNumbers(book, picks ?? []), empty: NO_PICKS }),
    [book, picks],
  )

  const renderSong = useCallback(
    (song: BookSong) => {
      const isPick = picks?.includes(song.number) ?? false
      return (
        <Touchable
          role="checkbox"
          aria-checked={isPick}
          writes
          onPress={() => setPick({ songId: song.id, isPick: !isPick })}
          style={styles.row}
        >
          <SongText title={song.title} detail={song.artist} isNew={false} />
          <Star
            size={SIZE.icon}
            color={isPick ? colors.accentText : colors.outline}
            fill={isPick ? colors.accentText : 'none'}
          />
        </Touchable>
      )
    },
    [picks, setPick, styles, colors],
  )

  return (
    <Sheet title="Your picks" subtitle="Singers see these first" onClose={onClose}>
      <View style={{ height: height * LIST_SHARE }}>
        <SongList
          book={book}
          renderSong={renderSong}
          search={[typed, setTyped]}
          filter={typed.trim() ? undefined : filter}
          toolbar={<ErrorNotice error={error} />}
          flush
        />
      </View>
    </Sheet>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.hair,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}))
