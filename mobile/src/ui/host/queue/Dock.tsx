import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import type { Session } from '@domain/venue'
import { IconButton } from '../../kit/Button'
import { ErrorNotice } from '../../kit/Notice'
import { Column, Row } from '../../kit/Stack'
import { themed } from '../../theme'
import { SPACE } from '../../tokens'
import type { Board } from './board'
import { MainButton } from './MainButton'
import { SessionNotices } from './SessionNotices'
import { UpNextCard } from './UpNextCard'

/** In a lower window the up-next card starts folded. */
const ROOM_TO_UNFOLD = 700
/** Of the window's height. Past it, what is above the main button scrolls. */
const LARGEST_SHARE = 0.48

interface Props {
  board: Board
  session: Session
  restorable: number
  error: Error | null
  onError(error: null): void
}

/** Whatever comes and goes stands here, below the rows, where it pushes none of them. */
export const Dock = memo(function QueueDock({
  board,
  session,
  restorable,
  error,
  onError,
}: Props): ReactElement {
  const styles = useStyles()
  const { height, fontScale } = useWindowDimensions()
  const [folded, setFolded] = useState(height / fontScale < ROOM_TO_UNFOLD)
  return (
    <Column gap="sm" style={styles.dock}>
      <ScrollView
        style={[styles.above, { maxHeight: height * LARGEST_SHARE }]}
        contentContainerStyle={styles.stack}
      >
        {error && (
          <Row gap="xs">
            <Column grow>
              <ErrorNotice error={error} />
            </Column>
            <IconButton label="Dismiss" icon={X} look="bare" onPress={() => onError(null)} />
          </Row>
        )}
        <SessionNotices session={session} restorable={restorable} />
        {board.upNext && (
          <UpNextCard
            slip={board.upNext}
            isLast={board.queue.length === 0}
            folded={folded}
            onFold={setFolded}
          />
        )}
      </ScrollView>
      <MainButton board={board} />
    </Column>
  )
})

const useStyles = themed(colors => ({
  dock: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  above: { flexGrow: 0 },
  stack: { gap: SPACE.sm },
}))
