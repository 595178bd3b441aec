import X from 'lucide-react-native/icons/x'
import { memo, useState, type ReactElement } from 'react'
import { Platform, ScrollView, useWindowDimensions } from 'react-native'
import { nextToCall } from '@domain/away'
import { isOnStage } from '@domain/on-stage'
import { SECOND } from '@domain/time'
import type { Session } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { BreakStrip } from '@app/night/Break'
import { ClosingSoonNotice } from '@app/night/Closing'
import { IconButton } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { BarText } from '@app/ui/kit/Text'
import { themed, useIsWide } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { useQueueActions } from './actions'
import { SkipButton } from './away/SkipButton'
import { describeStepBack } from './away/wording'
import { waitingOf, type Board } from './board'
import { FullQueueNotice } from './FullQueueNotice'
import { KeyHints } from './KeyHints'
import { MainButtons } from './MainButtons'
import { RestoreOffer } from './RestoreOffer'
import { SingingCard } from './SingingCard'
import { UpNextCard } from './UpNextCard'
import { useEndTurn } from './use-end-turn'
import { useIsLow } from './use-is-low'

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
  const now = useNow(15 * SECOND)
  const singing = board.finished.find(({ request }) => isOnStage(request, now))
  const { perform, open } = useQueueActions()
  const endTurn = useEndTurn(board.upNext, singing !== undefined, perform)
  const wide = useIsWide()
  const sharesColumn = !wide && session.state === 'open'
  const isCramped = sharesColumn || isLow
  const steppedBack = describeStepBack(board)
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
          <BreakStrip session={session} onMore={() => open({ kind: 'break' })} />
          {singing && <SingingCard item={singing} />}
          {steppedBack !== null && <Notice tone="accent" message={steppedBack} />}
          {board.upNext && (
            <UpNextCard
              item={board.upNext}
              isLast={!nextToCall(board.queue.map(({ request }) => request))}
              canPutBack={session.state === 'open'}
              skipButton={
                session.state === 'open' && (
                  <SkipButton
                    key={board.upNext.request.id}
                    item={board.upNext}
                    waiting={waitingOf(board, board.upNext.request.patronId)}
                  />
                )
              }
              folded={folded ?? isCramped}
              onFold={setFolded}
              endTurn={endTurn}
            />
          )}
        </ScrollView>
        <MainButtons board={board} isStageTaken={singing !== undefined} endTurn={endTurn} />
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
