import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'
import type { Session } from '@domain/venue'
import { IconButton } from '../../kit/Button'
import { BarText } from '../../kit/Copy'
import { ErrorNotice } from '../../kit/Notice'
import { Column, Row } from '../../kit/Stack'
import { themed, useIsWide } from '../../theme'
import { SIZE, SPACE } from '../../tokens'
import { ClosingSoonNotice } from '../dashboard/ClosingSoonNotice'
import type { Board } from './board'
import { MainButton } from './MainButton'
import { RestoreOffer } from './RestoreOffer'
import { UpNextCard } from './UpNextCard'

/** On a phone or in a lower window, the up-next card is folded until the host says otherwise. */
const ROOM_TO_UNFOLD = 700
/** For the title, the main button and a row or two. What does not fit beside that scrolls. */
const KEPT_CLEAR = 300
const TALLEST = 420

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
  const [folded, setFolded] = useState<boolean | null>(null)
  const sharesColumn = !useIsWide() && session.state === 'open'
  const isCramped = sharesColumn || height / fontScale < ROOM_TO_UNFOLD
  return (
    <BarText>
      <Column gap="sm" style={styles.dock}>
        <ScrollView
          style={[
            styles.above,
            { maxHeight: Math.min(TALLEST, Math.max(SIZE.button, height - KEPT_CLEAR)) },
          ]}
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
          <ClosingSoonNotice session={session} />
          {session.state === 'open' && restorable > 0 && <RestoreOffer session={session} />}
          {board.upNext && (
            <UpNextCard
              slip={board.upNext}
              isLast={board.queue.length === 0}
              canPutBack={session.state === 'open'}
              folded={folded ?? isCramped}
              onFold={setFolded}
            />
          )}
        </ScrollView>
        <MainButton board={board} />
      </Column>
    </BarText>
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
