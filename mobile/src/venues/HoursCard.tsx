import type { ReactElement } from 'react'
import { describeNight, hasUsualNight, nightsFrom, nightsOn } from '@domain/nights'
import { describeDays, describeSlot, describeTimes, fallsOn, inWeekOrder } from '@domain/slots'
import { calendarDate, describeDate, describeInstant, MINUTE, toInstant } from '@domain/time'
import type { Night, Slot, Venue } from '@domain/venue'
import { runningDate } from '@domain/venue-status'
import { useNow } from '@app/lib/clock'
import { sentences } from '@app/lib/sentences'
import { Card, Section } from '@app/ui/kit/Card'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { describeOffset } from './week'
import { zoneTitle } from './zones'

/** Weeks of the month take working out, and nobody can tell which weeks "every other" means. */
function lineOf(slot: Slot, venue: Venue, today: string): Omit<LineProps, 'children'> {
  if (!slot.weeks && !slot.fortnightFrom) return { title: describeSlot(slot, venue), detail: null }
  let next = today
  for (const { date, skipped } of nightsFrom(venue, today)) {
    next = date
    if (!skipped && fallsOn(slot, date)) break
  }
  const detail = `${describeTimes(slot, venue)} · Next: ${describeDate(next, today)}`
  return { title: describeDays(slot), detail }
}

/** A venue's hours as patrons read them: the usual ones, then the dates that differ. */
export function HoursCard({ venue }: { venue: Venue }): ReactElement {
  const now = useNow(MINUTE)
  const today = calendarDate(now, venue.utcOffsetMin)
  const marked = runningDate(venue, now) ?? today
  const markOf = (night: Night | undefined): ReactElement | false =>
    night?.date === marked &&
    (night.skipped ? (
      <Pill label="Off today" tone="danger" />
    ) : (
      <Pill label={marked === today ? 'Today' : 'Tonight'} />
    ))

  const dated = [...nightsFrom({ ...venue, hours: [] }, today)].filter(night => !night.skipped)
  const usualNow = nightsOn(venue, marked).filter(night => !night.dated)
  const nightsOff = [
    ...venue.skippedDates
      .filter(date => nightsOn(venue, date).length > 0)
      .map(date => describeDate(date, today)),
    ...venue.skippedSlots.map(night => describeNight(night, venue)),
  ]
  const clock = describeInstant(toInstant(now), venue.utcOffsetMin, venue)

  return (
    <Section title="Karaoke hours">
      <Card>
        {inWeekOrder(venue.hours).map(slot => (
          <HoursLine key={slot.id} {...lineOf(slot, venue, today)}>
            {fallsOn(slot, marked) && markOf(usualNow.find(({ start }) => start === slot.start))}
          </HoursLine>
        ))}
        {dated.map(night => (
          <HoursLine
            key={`${night.date} ${night.start}`}
            title={`${describeDate(night.date, today)} ${describeTimes(night, venue)}`}
            detail={sentences(
              hasUsualNight(venue, night.date) && 'In place of the usual hours.',
              `${describeOffset(night.requestOpenOffsetMin, [night], venue)}.`,
            )}
          >
            {markOf(night)}
          </HoursLine>
        ))}
        <Text kind="detail" color="dim">
          {venue.hours.length + dated.length === 0
            ? 'No regular nights. The host opens requests when karaoke is on.'
            : sentences(
                venue.hours.length > 0 &&
                  `${describeOffset(venue.requestOpenOffsetMin, venue.hours, venue)}.`,
                `Times are in ${zoneTitle(venue.timezone)}, where it is ${clock} now.`,
              )}
        </Text>
        {nightsOff.length > 0 && (
          <Row gap="sm" wrap>
            <Text kind="strong">No karaoke on</Text>
            {nightsOff.map(label => (
              <Pill key={label} label={label} tone="danger" />
            ))}
          </Row>
        )}
      </Card>
    </Section>
  )
}

interface LineProps {
  title: string
  detail: string | null
  children: ReactElement | false
}

function HoursLine({ title, detail, children }: LineProps): ReactElement {
  return (
    <Column gap="hair">
      <Row gap="sm" wrap style={{ justifyContent: 'space-between' }}>
        <Text kind="heading" style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {children}
      </Row>
      {detail !== null && (
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      )}
    </Column>
  )
}
