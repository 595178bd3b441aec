import type { ReactElement } from 'react'
import { fallsOn, weekName } from '@domain/slots'
import { addDays, calendarDate, describeDate, weekdayName } from '@domain/time'
import { WEEKS_OF_A_MONTH, type Slot } from '@domain/venue'
import { serverNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { Section } from '@app/ui/kit/Card'
import { TogglePill } from '@app/ui/kit/Pill'
import { Segments } from '@app/ui/kit/Segments'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { describeRepeat } from '@app/venues/week'

const REPEATS = [
  { value: 'weekly', label: 'Every week' },
  { value: 'fortnightly', label: 'Every other week' },
  { value: 'monthly', label: 'Some weeks of the month' },
] as const

function repeatOf({ weeks, fortnightFrom }: Slot): (typeof REPEATS)[number]['value'] {
  if (weeks) return 'monthly'
  return fortnightFrom ? 'fortnightly' : 'weekly'
}

/** By this device's date, since a new venue has no zone yet. */
function nextDates(slot: Slot, count: number): string[] {
  const dates: string[] = []
  const today = calendarDate(serverNow(), -new Date().getTimezoneOffset())
  for (let date = today; dates.length < count; date = addDays(date, 1)) {
    if (fallsOn(slot, date)) dates.push(date)
  }
  return dates
}

interface Props {
  slot: Slot
  onChange(slot: Slot): void
  onClose(): void
}

export function RepeatSheet({ slot, onChange, onClose }: Props): ReactElement {
  const { weeks, fortnightFrom, ...weekly } = slot
  const firstDates = nextDates(weekly, 3)
  const dates = weeks?.length === 0 ? [] : nextDates(slot, 3)
  const repeated = {
    weekly,
    fortnightly: { ...weekly, fortnightFrom: fortnightFrom ?? firstDates[0] },
    monthly: { ...weekly, weeks: weeks ?? [1] },
  }
  const toggled = (week: number): number[] =>
    WEEKS_OF_A_MONTH.filter(other => (other === week) !== weeks?.includes(other))

  return (
    <Sheet
      title={`Which ${weekdayName(slot.weekday)}s?`}
      subtitle={describeRepeat(slot)}
      onClose={onClose}
    >
      <Segments
        label="How often"
        options={REPEATS}
        value={repeatOf(slot)}
        stacked
        onChange={repeat => onChange(repeated[repeat])}
      />
      {weeks && (
        <Row gap="sm" wrap>
          {WEEKS_OF_A_MONTH.map(week => (
            <TogglePill
              key={week}
              label={weekName(week).replace(/^./, letter => letter.toUpperCase())}
              on={weeks.includes(week)}
              onPress={() => onChange({ ...weekly, weeks: toggled(week) })}
            />
          ))}
        </Row>
      )}
      {fortnightFrom && (
        <Section title="Next night">
          <Segments
            label="Next night"
            options={firstDates.map(value => ({ value, label: describeDate(value) }))}
            value={dates[0]}
            onChange={date => onChange({ ...weekly, fortnightFrom: date })}
          />
        </Section>
      )}
      <Text kind="detail" color={dates.length > 0 ? 'dim' : 'danger'} aria-live="polite">
        {dates.length > 0
          ? `Next: ${dates.map(date => describeDate(date)).join(', ')}.`
          : 'Pick at least one week.'}
      </Text>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  )
}
