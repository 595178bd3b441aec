import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { CalendarNight } from '@domain/calendar'
import { addDays } from '@domain/time'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { RADIUS, SPACE } from '@app/ui/tokens'
import { shortDayName, WEEK } from '@app/venues/week'

const MOST_DOTS = 3

interface Props {
  monday: string
  today: string
  nights: CalendarNight[]
}

/** A week at a glance, with a dot for each night. The rows under it say the same in words. */
export function WeekStrip({ monday, today, nights }: Props): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.week}>
      {WEEK.map(weekday => {
        const date = addDays(monday, weekday - 1)
        const held = nights.filter(night => night.date === date && !night.skipped)
        return (
          <View
            key={date}
            style={[styles.day, held.length > 0 && styles.busy, date === today && styles.today]}
          >
            <Text kind="tag" color="dim" allowFontScaling={false}>
              {shortDayName(weekday)[0]}
            </Text>
            <Text kind="strong" color={held.length > 0 ? 'text' : 'dim'} allowFontScaling={false}>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.dots}>
              {held.slice(0, MOST_DOTS).map((night, index) => (
                <View
                  key={index}
                  style={[styles.dot, night.clashesWith.length > 0 && styles.clash]}
                />
              ))}
            </View>
          </View>
        )
      })}
    </View>
  )
}

const DOT = SPACE.xs + SPACE.hair

const useStyles = themed(colors => ({
  week: { flexDirection: 'row', gap: SPACE.hair },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  busy: { backgroundColor: colors.raised },
  today: { borderColor: colors.accentText },
  dots: { flexDirection: 'row', gap: SPACE.hair, height: DOT, marginVertical: SPACE.hair },
  dot: { width: DOT, height: DOT, borderRadius: RADIUS.round, backgroundColor: colors.accent },
  clash: { backgroundColor: colors.danger },
}))
