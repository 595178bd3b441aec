import { memo, type ReactElement } from 'react'
import type { Slot, Venue } from '@domain/venue'
import { Section } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Text } from '@app/ui/kit/Text'
import { hoursProblems } from '@app/venues/week'
import { OpenTimeCard } from './OpenTimeCard'
import { WeekEditor } from './WeekEditor'

interface Props {
  hours: Slot[]
  offsetMin: number
  timezone: string
  twelveHour: boolean
  /** As it is saved, for the dates that differ from its hours. */
  venue?: Venue
  hoursError: unknown
  onChange(changed: { hours?: Slot[]; requestOpenOffsetMin?: number }): void
}

/** The venue form's week, and when requests open. */
export const Schedule = memo(function VenueSchedule({
  hours,
  offsetMin,
  timezone,
  twelveHour,
  venue,
  hoursError,
  onChange,
}: Props): ReactElement {
  const problems = hoursProblems(hours, offsetMin, { twelveHour })
  return (
    <>
      <Section title="Weekly hours">
        {hours.length === 0 && (
          <Text kind="detail" color="dim">
            Tap each day that has karaoke. For a party, leave this empty and add its date after
            saving. Unlisted, under More options, keeps it off the map.
          </Text>
        )}
        <WeekEditor
          hours={hours}
          problems={problems}
          twelveHour={twelveHour}
          onChange={week => onChange({ hours: week })}
        />
        {!problems.some(Boolean) && typeof hoursError === 'string' && (
          <Notice tone="danger" message={hoursError} />
        )}
      </Section>
      <Section title="When requests open">
        <OpenTimeCard
          offsetMin={offsetMin}
          hours={hours}
          timezone={timezone}
          hoursAreValid={!hoursError}
          twelveHour={twelveHour}
          venue={venue}
          onChange={minutes => onChange({ requestOpenOffsetMin: minutes })}
        />
      </Section>
    </>
  )
})
