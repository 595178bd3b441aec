import type { ReactElement } from 'react'
import { View } from 'react-native'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE } from '@app/ui/tokens'

/** `done` runs from 0 to 1. */
export function ProgressRail({ label, done }: { label: string; done: number }): ReactElement {
  const styles = useStyles()
  const percent = Math.round(Math.min(1, Math.max(0, done)) * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.rail}
    >
      <View style={[styles.filled, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = themed(colors => ({
  rail: { borderRadius: RADIUS.round, backgroundColor: colors.raised },
  filled: { height: SIZE.rail, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}))
