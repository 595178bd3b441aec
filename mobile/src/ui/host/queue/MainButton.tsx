import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import { useEffect, useState, type ReactElement } from 'react'
import { Button } from '../../kit/Button'
import { useQueueActions } from './actions'
import type { Board } from './board'
import { unlessTooSoon } from './end-turn'
import { mainAction } from './queue-copy'
import { SETTLES_IN_MS } from './use-steady-board'

/** It rests for a moment whenever its singer changes, so that a double tap skips nobody. */
export function MainButton({ board }: { board: Board }): ReactElement {
  const { perform } = useQueueActions()
  const { label, change } = mainAction(board)
  const target = JSON.stringify(change)
  const [settledOn, setSettledOn] = useState(target)
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(target), SETTLES_IN_MS)
    return () => clearTimeout(timer)
  }, [target])

  return (
    <Button
      label={label}
      icon={change?.kind === 'status' ? Check : BellRing}
      writes
      disabled={!change || settledOn !== target}
      onPress={() => change && unlessTooSoon(board.upNext, () => perform(change))}
    />
  )
}
