import Pencil from 'lucide-react-native/icons/pencil'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import { memo, type ReactElement } from 'react'
import { isNewSong, type SongInput } from '@domain/song'
import { serverNow } from '@app/lib/clock'
import { SongText } from '@app/songbook/list/SongText'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'

type ShownSong = SongInput & { addedAt?: number }

interface Props<Song> {
  song: Song
  /** Given, the row is a checkbox. Left out, it opens the song for editing. */
  isSelected?: boolean
  onPress(song: NoInfer<Song>): void
}

export function OwnSongRow<Song extends ShownSong>({
  song,
  isSelected,
  onPress,
}: Props<Song>): ReactElement {
  const styles = useRowStyles()
  const isCheckbox = isSelected !== undefined
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(song)}
      style={styles.row}
    >
      {isCheckbox && <TickBox isTicked={isSelected} />}
      <SongText
        title={song.title}
        detail={song.code ? `${song.artist} · ${song.code}` : song.artist}
        isNew={song.addedAt !== undefined && isNewSong(song.addedAt, serverNow())}
      />
      {!isCheckbox && <EditMark />}
    </Touchable>
  )
}

// Rows are reused for other songs on every keystroke, and their icons rarely change.

const TickBox = memo(function TickIcon({ isTicked }: { isTicked: boolean }): ReactElement {
  const colors = useColors()
  const Box = isTicked ? SquareCheck : Square
  return <Box size={SPACE.xl} color={isTicked ? colors.accentText : colors.outline} />
})

const EditMark = memo(function PencilIcon(): ReactElement {
  return <Pencil size={SIZE.smallIcon} color={useColors().dim} />
})

export const useRowStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}))
