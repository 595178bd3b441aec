import { useState, type ReactElement } from 'react'
import { describeTimes } from '@domain/slots'
import { weekdayName } from '@domain/time'
import type { Slot } from '@domain/venue'
import { counted } from '@domain/wording'
import { Button } from '@app/ui/kit/Button'
import { Notice } from '@app/ui/kit/Notice'
import { TogglePill } from '@app/ui/kit/Pill'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { copyDay, WEEK } from '@app/venues/week'

interface Props {
  hours: Slot[]
  source: number
  onChange(hours: Slot[]): void
  onClose(): void
}

export function CopyDaySheet({ hours, source, onChange, onClose }: Props): ReactElement {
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
        .filter(slot => slot.weekday === source)
        .map(describeTimes)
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
