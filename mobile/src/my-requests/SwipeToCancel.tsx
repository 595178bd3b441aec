import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { PlainView } from '@app/platform/plain-parts'
import type { SwipeRowProps } from '@app/platform/pulled-props'
import { SwipeRow } from '@app/platform/SwipeRow'
import { themed, useColors } from '@app/ui/theme'
import { MOTION_MS, RADIUS, SIZE, SPACE } from '@app/ui/tokens'

export function SwipeToCancel(props: Omit<SwipeRowProps, 'renderMark' | 'motionMs'>): ReactElement {
  return <SwipeRow {...props} motionMs={MOTION_MS} renderMark={renderMark} />
}

const renderMark = (): ReactElement => <CancelMark />

function CancelMark(): ReactElement {
  return (
    <PlainView aria-hidden style={useStyles().mark}>
      <X size={SPACE.xl} color={useColors().danger} />
    </PlainView>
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
