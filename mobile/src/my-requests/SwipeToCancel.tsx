import X from 'lucide-react-native/icons/x'
import { useRef, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'

interface Props {
  enabled: boolean
  /** The row stays aside until this settles. */
  onSwiped(): Promise<unknown>
  children: ReactNode
}

export function SwipeToCancel({ enabled, onSwiped, children }: Props): ReactElement {
  const row = useRef<SwipeableMethods>(null)
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      renderRightActions={renderMark}
      onSwipeableWillOpen={() => void onSwiped().finally(() => row.current?.close())}
    >
      {children}
    </Swipeable>
  )
}

const renderMark = (): ReactElement => <CancelMark />

function CancelMark(): ReactElement {
  return (
    <View aria-hidden style={useStyles().mark}>
      <X size={SPACE.xl} color={useColors().danger} />
    </View>
  )
}

const useStyles = themed(colors => ({
  mark: {
    width: 2 * SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}))
