import type { ReactElement } from 'react'
import { View } from 'react-native'
import { minuteOfDay, MINUTES_A_DAY, slotMinutes } from '@domain/slots'
import { describeTime } from '@domain/time'
import type { Slot } from '@domain/venue'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'
import { isFilledIn, placeOn, timeAt, type Axis } from '@app/venues/week'

export function AxisLabels({
  axis,
  twelveHour,
}: {
  axis: Axis
  twelveHour: boolean
}): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.labels}>
      {axis.ticks.map(tick => (
        <Text
          key={tick}
          kind="tag"
          color="dim"
          centered
          allowFontScaling={false}
          style={[styles.label, { left: `${placeOn(axis, tick)}%` }]}
        >
          {describeTime(timeAt(tick), { twelveHour }).replace(':00 ', ' ')}
        </Text>
      ))}
    </View>
  )
}

interface Props {
  axis: Axis
  slots: { slot: Slot; problem: string | null }[]
}

/** One day's slots, with a line at midnight. The times under it say the same in words. */
export function DayBars({ axis, slots }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.track}>
      {slots.map(({ slot, problem }, index) => {
        if (!isFilledIn(slot)) return null
        const left = placeOn(axis, minuteOfDay(slot.start))
        const right = placeOn(axis, minuteOfDay(slot.start) + slotMinutes(slot))
        return (
          <View
            key={index}
            style={[
              styles.bar,
              problem !== null && styles.wrong,
              { left: `${left}%`, width: `${right - left}%` },
            ]}
          />
        )
      })}
      <View style={[styles.midnight, { left: `${placeOn(axis, MINUTES_A_DAY)}%` }]} />
    </View>
  )
}

const useStyles = themed(colors => ({
  labels: { height: TYPE.tag.lineHeight },
  label: { position: 'absolute', width: SIZE.target, marginLeft: -SIZE.target / 2 },
  track: { flex: 1, height: SPACE.md, borderRadius: RADIUS.round, backgroundColor: colors.raised },
  bar: {
    position: 'absolute',
    height: '100%',
    minWidth: SIZE.rail,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  wrong: { backgroundColor: colors.danger },
  midnight: {
    position: 'absolute',
    top: -SPACE.xs,
    bottom: -SPACE.xs,
    width: 1,
    backgroundColor: colors.outline,
  },
}))
