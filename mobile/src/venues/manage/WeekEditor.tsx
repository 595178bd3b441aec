import CopyIcon from 'lucide-react-native/icons/copy'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { describeTimes } from '@domain/slots'
import { weekdayName } from '@domain/time'
import type { Slot } from '@domain/venue'
import { counted } from '@domain/wording'
import { PlainView } from '@app/platform/plain-parts'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { TogglePill } from '@app/ui/kit/Pill'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { axisFor, copyDay, isFilledIn, shortDayName, suggestSlot, WEEK } from '@app/venues/week'
import { SlotRow } from './SlotRow'
import { AxisLabels, DayBars } from './WeekBars'

interface Props {
  hours: Slot[]
  /** One for each slot. */
  problems: (string | null)[]
  twelveHour: boolean
  onChange(hours: Slot[]): void
}

export function WeekEditor({ hours, problems, twelveHour, onChange }: Props): ReactElement {
  const styles = useStyles()
  const colors = useColors()
  const [copying, setCopying] = useState<number | null>(null)
  const axis = axisFor(hours)
  const entries = hours.map((slot, index) => ({ slot, index, problem: problems[index] }))

  return (
    <Card style={styles.card}>
      <PlainView style={styles.axis}>
        <AxisLabels axis={axis} twelveHour={twelveHour} />
      </PlainView>
      {WEEK.map(weekday => {
        const day = weekdayName(weekday)
        const slots = entries.filter(({ slot }) => slot.weekday === weekday)
        return (
          <PlainView key={weekday} style={slots.length > 0 && styles.busyDay}>
            <Touchable
              aria-label={`${shortDayName(weekday)}: add hours`}
              onPress={() => onChange([...hours, suggestSlot(hours, weekday)])}
              style={styles.day}
            >
              <Text kind="strong" color={slots.length > 0 ? 'text' : 'dim'} style={styles.name}>
                {shortDayName(weekday)}
              </Text>
              <DayBars axis={axis} slots={slots} />
              <PlainView style={styles.add}>
                <Plus size={SIZE.icon} color={colors.accentText} />
              </PlainView>
            </Touchable>
            {slots.length > 0 && (
              <Column gap="sm">
                {slots.map(({ slot, index, problem }, place) => (
                  <SlotRow
                    key={place}
                    name={place === 0 ? day : `${day} slot ${place + 1}`}
                    slot={slot}
                    problem={problem}
                    twelveHour={twelveHour}
                    onChange={changed => onChange(hours.map(old => (old === slot ? changed : old)))}
                    onRemove={() => onChange(hours.filter((_, at) => at !== index))}
                  >
                    {place === slots.length - 1 && (
                      <Button
                        label="Copy to other days"
                        aria-label={`Copy to other days from ${day}`}
                        icon={CopyIcon}
                        look="quiet"
                        compact
                        onPress={() => setCopying(weekday)}
                        style={styles.copy}
                      />
                    )}
                  </SlotRow>
                ))}
              </Column>
            )}
          </PlainView>
        )
      })}
      {copying !== null && (
        <CopyDaySheet
          hours={hours}
          source={copying}
          twelveHour={twelveHour}
          onChange={onChange}
          onClose={() => setCopying(null)}
        />
      )}
    </Card>
  )
}

const useStyles = themed(colors => ({
  card: { gap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  axis: { marginHorizontal: SIZE.target },
  day: { flexDirection: 'row', alignItems: 'center' },
  busyDay: { borderBottomWidth: 1, borderColor: colors.hairline },
  name: { minWidth: SIZE.target },
  add: { width: SIZE.target, alignItems: 'center' },
  copy: { flexShrink: 1, paddingHorizontal: SPACE.xs },
}))

interface CopyDayProps {
  hours: Slot[]
  source: number
  twelveHour: boolean
  onChange(hours: Slot[]): void
  onClose(): void
}

export function CopyDaySheet({
  hours,
  source,
  twelveHour,
  onChange,
  onClose,
}: CopyDayProps): ReactElement {
  const [targets, setTargets] = useState<number[]>([])
  const replaced = WEEK.filter(
    weekday => targets.includes(weekday) && hours.some(slot => slot.weekday === weekday),
  )
  const toggle = (weekday: number): void =>
    setTargets(days =>
      days.includes(weekday) ? days.filter(day => day !== weekday) : [...days, weekday],
    )
  return (
    <Sheet
      title={`Copy ${weekdayName(source)}’s hours`}
      subtitle={hours
        .filter(slot => slot.weekday === source && isFilledIn(slot))
        .map(slot => describeTimes(slot, { twelveHour }))
        .join(', ')}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        {WEEK.filter(weekday => weekday !== source).map(weekday => (
          <TogglePill
            key={weekday}
            label={weekdayName(weekday)}
            on={targets.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Row>
      {replaced.length > 0 && (
        <Notice message={`This replaces the hours on ${replaced.map(weekdayName).join(', ')}.`} />
      )}
      <Button
        label={targets.length === 0 ? 'Pick the days' : `Copy to ${counted(targets.length, 'day')}`}
        disabled={targets.length === 0}
        onPress={() => {
          onChange(copyDay(hours, source, targets))
          onClose()
        }}
      />
    </Sheet>
  )
}
