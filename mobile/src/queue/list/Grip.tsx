import GripHorizontal from 'lucide-react-native/icons/grip-horizontal'
import { createContext, memo, useCallback, useContext, useMemo, type ReactElement } from 'react'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { GestureDetector, usePanGesture, type PanGestureConfig } from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useOnline } from '@app/api/online'
import { useLatest } from '@app/lib/use-latest'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE, type Colors } from '@app/ui/tokens'
import { stepAside } from './drag-geometry'
import { Motion, type DragControls } from './use-row-drag'

/** Less than a scroll needs, so that the grip wins over the list. */
const LIFTS_AFTER = 2

const RowPosition = createContext(0)

/** While another row is dragged past, it shows the position that this one would be left with. */
function Figure({ ink }: { ink: keyof Colors }): ReactElement {
  const position = useContext(RowPosition)
  const { drag } = useContext(Motion)
  return (
    <Text kind="heading" color={ink} style={styles.figure}>
      {position + (drag ? Math.sign(stepAside(position, drag)) : 0)}
    </Text>
  )
}

/** A row's position, over the mark that says it can be dragged. */
const GripIcon = memo(function PositionAndIcon({ ink }: { ink: keyof Colors }): ReactElement {
  return (
    <View collapsable={false} testID="grip" style={styles.grip}>
      <Figure ink={ink} />
      <GripHorizontal size={SIZE.smallIcon} color={useColors()[ink]} />
    </View>
  )
})

export function LiftedGrip({ position }: { position: number }): ReactElement {
  return (
    <RowPosition value={position}>
      <GripIcon ink="accentText" />
    </RowPosition>
  )
}

export function Grip({
  position,
  controls,
}: {
  position: number
  controls: DragControls
}): ReactElement {
  // The list hands this cell to other rows as it scrolls, and the gesture must outlive that.
  const current = useLatest(position)
  const liftThisRow = useCallback(() => controls.lift(current.current), [controls, current])
  return (
    <RowPosition value={position}>
      <Draggable controls={controls} liftThisRow={liftThisRow} />
    </RowPosition>
  )
}

const Draggable = memo(function DraggableGrip({
  controls: { travel, drop },
  liftThisRow,
}: {
  controls: DragControls
  liftThisRow(): void
}): ReactElement {
  const online = useOnline()
  const touchedAt = useSharedValue(0)
  const pan = usePanGesture(
    useMemo<PanGestureConfig>(
      () => ({
        testID: 'drag',
        enabled: online,
        minDistance: LIFTS_AFTER,
        maxPointers: 1,
        activeCursor: 'grabbing',
        onBegin: ({ absoluteY }) => {
          'worklet'
          touchedAt.set(absoluteY)
        },
        onActivate: ({ absoluteY }) => {
          'worklet'
          travel.set(absoluteY - touchedAt.get())
          scheduleOnRN(liftThisRow)
        },
        onUpdate: ({ absoluteY }: { absoluteY: number }) => {
          'worklet'
          travel.set(absoluteY - touchedAt.get())
        },
        onDeactivate: ({ canceled }) => {
          'worklet'
          scheduleOnRN(drop, canceled)
        },
      }),
      [online, touchedAt, travel, liftThisRow, drop],
    ),
  )

  return (
    <GestureDetector gesture={pan}>
      <GripIcon ink="dim" />
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  grip: {
    minWidth: SIZE.target + SPACE.xs,
    paddingLeft: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'grab' as ViewStyle['cursor'],
  },
  figure: { fontVariant: ['tabular-nums'] },
})
