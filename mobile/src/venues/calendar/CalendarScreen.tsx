import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Download from 'lucide-react-native/icons/download'
import Plus from 'lucide-react-native/icons/plus'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { CALENDAR_DAYS_AT_FIRST, MAX_CALENDAR_DAYS, type CalendarNight } from '@domain/calendar'
import { nightsOn } from '@domain/nights'
import { addDays, calendarDate, MINUTE, weekdayOf } from '@domain/time'
import type { Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import type { ScreenProps } from '@app/ui/routes'
import { useMyVenues } from '@app/venues/hooks'
import { useCalendar, useExportCalendar } from './hooks'
import { NightRow } from './NightRow'
import { NightSheet, type Editing } from './NightSheet'
import { WeekStrip } from './WeekStrip'
import { describeClash, describeClashes, mondayOf, weekTitle } from './wording'

export default function CalendarScreen({ navigation }: ScreenProps<'Calendar'>): ReactElement {
  const query = useMyVenues()
  const exporting = useExportCalendar()
  const [editing, setEditing] = useState<Editing | null>(null)
  const active = query.data?.filter(venue => venue.active) ?? []
  const hasVenues = active.length > 0
  return (
    <Screen
      title="Calendar"
      subtitle={active.length > 1 ? 'All your venues' : active.at(0)?.name}
      actions={
        hasVenues && (
          <IconButton
            label="Export to another calendar"
            icon={Download}
            look="bare"
            writes
            disabled={exporting.isPending}
            onPress={() =>
              exporting.mutate(undefined, {
                onSuccess: saved => saved && toast('Saved. Open the file with your calendar app.'),
              })
            }
          />
        )
      }
      footer={
        hasVenues && (
          <Button
            label="Add a night"
            icon={Plus}
            writes
            onPress={() => setEditing({ venueId: active[0].id })}
          />
        )
      }
    >
      <ErrorNotice error={exporting.error} />
      <Loaded query={query}>
        {venues =>
          hasVenues ? (
            <Weeks venues={venues} onEdit={setEditing} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title="No nights to show"
              message="Add a venue, or switch one on, and its nights appear here."
            >
              <Button label="Go to Venues" onPress={() => navigation.navigate('Venues')} />
            </EmptyState>
          )
        }
      </Loaded>
      {editing && <NightSheet venues={active} {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  )
}

interface WeeksProps {
  venues: Venue[]
  onEdit(editing: Editing): void
}

function Weeks({ venues, onEdit }: WeeksProps): ReactElement {
  const [days, setDays] = useState(CALENDAR_DAYS_AT_FIRST)
  const query = useCalendar({ days })
  const active = venues.filter(venue => venue.active)
  const switchedOff = venues.filter(venue => !venue.active).map(venue => venue.name)
  const today = calendarDate(useNow(MINUTE), active[0].utcOffsetMin)
  // Only whole weeks, so that none looks emptier than it is.
  const until = addDays(today, days - weekdayOf(today))

  function row(listed: CalendarNight): ReactElement | undefined {
    const venue = active.find(({ id }) => id === listed.venueId)
    // The venue shows a save at once, while the calendar is still being fetched.
    const night = venue && nightsOn(venue, listed.date).find(({ start }) => start === listed.start)
    return (
      night && (
        <NightRow
          key={`${venue.id} ${night.date} ${night.start}`}
          venue={venue}
          night={night}
          clash={describeClash(listed.clashesWith, venues)}
          namesVenue={active.length > 1}
          onEdit={() => onEdit({ venueId: venue.id, night })}
        />
      )
    )
  }

  function weeks(nights: CalendarNight[]): ReactElement {
    const mondays = Array.from({ length: days / 7 }, (_, week) =>
      addDays(mondayOf(today), week * 7),
    )
    const later = nights.filter(
      night => night.date > until && (night.dated || night.skipped || night.clashesWith.length > 0),
    )
    const clashes = describeClashes(nights)
    return (
      <>
        {clashes !== null && (
          <Notice tone="danger" icon={TriangleAlert} title="Nights clash" message={clashes} />
        )}
        {mondays.map((monday, index) => {
          // A venue far to the west may still be in last week.
          const inWeek = nights.filter(
            ({ date }) => mondayOf(date) === monday || (index === 0 && date < monday),
          )
          return (
            <Section key={monday} title={weekTitle(monday, today)}>
              <Card>
                <WeekStrip monday={monday} today={today} nights={inWeek} />
                {inWeek.map(row)}
              </Card>
            </Section>
          )
        })}
        {days + CALENDAR_DAYS_AT_FIRST <= MAX_CALENDAR_DAYS && (
          <Button
            label="Show later weeks"
            look="secondary"
            compact
            busy={query.isPlaceholderData}
            onPress={() => setDays(days + CALENDAR_DAYS_AT_FIRST)}
          />
        )}
        {later.length > 0 && (
          <Section title="Later changes">
            <Card>{later.map(row)}</Card>
          </Section>
        )}
      </>
    )
  }

  return (
    <>
      {active.some(venue => venue.hiddenBy) && (
        <Notice
          tone="danger"
          message="Your subscription has expired, so none of these nights will open."
        />
      )}
      <Loaded query={query}>{weeks}</Loaded>
      {switchedOff.length > 0 && (
        <Text kind="detail" color="dim">
          Switched off, so not shown: {switchedOff.join(', ')}.
        </Text>
      )}
    </>
  )
}
