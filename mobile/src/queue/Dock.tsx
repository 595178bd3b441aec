import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import { memo, useEffect, useState, type ReactElement } from 'react'
import { Platform, ScrollView, useWindowDimensions } from 'react-native'
import type { Session } from '@domain/venue'
import { ClosingSoonNotice } from '@app/night/Closing'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { GUARD_MS } from '@app/ui/kit/tap-guard'
import { BarText } from '@app/ui/kit/Text'
import { themed, useIsWide } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import type { Board } from './board'
import type { QueueChange } from './changes'
import { FullQueueNotice } from './FullQueueNotice'
import { KeyHints } from './KeyHints'
import { RestoreOffer } from './RestoreOffer'
import { useShortcut } from './shortcuts'
import { UpNextCard } from './UpNextCard'
import { useEndTurn } from './use-end-turn'
import { useIsLow } from './use-is-low'
import { mainAction } from './wording'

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
  const { height } = useWindowDimensions()
  const isLow = useIsLow()
  const [folded, setFolded] = useState<boolean | null>(null)
  const endTurn = useEndTurn(board.upNext, useQueueActions().perform)
  const wide = useIsWide()
  const sharesColumn = !wide && session.state === 'open'
  const isCramped = sharesColumn || isLow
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
          <FullQueueNotice />
          {session.state === 'open' && restorable > 0 && <RestoreOffer session={session} />}
          {board.upNext && (
            <UpNextCard
              item={board.upNext}
              isLast={board.queue.length === 0}
              canPutBack={session.state === 'open'}
              folded={folded ?? isCramped}
              onFold={setFolded}
              endTurn={endTurn}
            />
          )}
        </ScrollView>
        <MainButton board={board} endTurn={endTurn} />
        {wide && Platform.OS === 'web' && <KeyHints />}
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

/** It rests for a moment whenever its singer changes, so that a double tap skips nobody. */
function MainButton({
  board,
  endTurn,
}: {
  board: Board
  endTurn(change: QueueChange): void
}): ReactElement {
  const { label, change } = mainAction(board)
  const target = JSON.stringify(change)
  const [settledOn, setSettledOn] = useState(target)
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(target), GUARD_MS)
    return () => clearTimeout(timer)
  }, [target])
  const press = change && settledOn === target ? () => endTurn(change) : undefined
  useShortcut('next', () => press?.())

  return (
    <Button
      label={label}
      icon={change?.kind === 'status' ? Check : BellRing}
      writes
      disabled={!press}
      onPress={press}
    />
  )
}
