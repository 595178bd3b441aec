import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { GUARD_MS } from '@app/ui/kit/tap-guard'
import { SIZE, SPACE } from '@app/ui/tokens'
import type { Board } from './board'
import type { QueueChange } from './changes'
import { useShortcut } from './shortcuts'
import { mainAction, stageAction } from './wording'

interface Props {
  board: Board
  isStageTaken: boolean
  endTurn(change: QueueChange): void
}

/** They rest for a moment whenever their singer changes, so that a double tap skips nobody. */
export function MainButtons({ board, isStageTaken, endTurn }: Props): ReactElement {
  const main = mainAction(board)
  const stage = stageAction(board)
  const target = JSON.stringify(main.change)
  const [settledOn, setSettledOn] = useState(target)
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(target), GUARD_MS)
    return () => clearTimeout(timer)
  }, [target])
  const pressFor = (change?: QueueChange): (() => void) | undefined =>
    change && settledOn === target ? () => endTurn(change) : undefined
  const [pressMain, pressStage] = [pressFor(main.change), pressFor(stage?.change)]
  useShortcut('next', () => pressMain?.())
  useShortcut('onStage', () => pressStage?.())

  // The button that the host last used is the amber one, also after a break. Neither changes place.
  const lastSungId = board.finished.find(({ request }) => request.status === 'sung')?.request.id
  const [lastOnStageId, setLastOnStageId] = useState<string>()
  if (isStageTaken && lastOnStageId !== lastSungId) setLastOnStageId(lastSungId)
  const callsAhead = isStageTaken || (lastSungId !== undefined && lastSungId === lastOnStageId)

  const icon = main.change?.kind === 'status' ? Check : BellRing
  // Side by side, each shows a short verb over the name, so that no name makes them taller.
  const detail = stage && main.next !== undefined ? `and notify ${main.next}` : undefined
  return (
    <Row gap="sm" style={styles.row}>
      {stage && (
        <Button
          label="On stage"
          detail={detail}
          aria-label={stage.label}
          look={callsAhead ? 'primary' : 'secondary'}
          compact
          writes
          disabled={!pressStage}
          onPress={pressStage}
          style={styles.button}
        />
      )}
      <Button
        label={stage ? 'Mark sung' : main.label}
        detail={detail}
        aria-label={main.label}
        icon={stage ? undefined : icon}
        look={stage && callsAhead ? 'secondary' : 'primary'}
        compact={stage !== null}
        writes
        disabled={!pressMain}
        onPress={pressMain}
        style={styles.button}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    flex: 1,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xs,
  },
})
