import { useNavigation } from '@react-navigation/native'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { nextNights } from '@domain/nights'
import { MINUTE } from '@domain/time'
import type { Night, Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useMyVenues } from '@app/venues/hooks'
import { useCalendar } from './hooks'
import { NightRow } from './NightRow'
import { NightSheet, type Editing } from './NightSheet'
import { describeClash } from './wording'

const SHOWN_AT_FIRST = 3
const MORE_EACH_TIME = 10

interface Props {
  venue: Venue
  onEdit(editing: Editing): void
}

/** A venue's next nights, each of which can be skipped or changed without touching its hours. */
function ComingNights({ venue, onEdit }: Props): ReactElement {
  const [count, setCount] = useState(SHOWN_AT_FIRST)
  const nights = nextNights(venue, useNow(MINUTE), count)
  const venues = useMyVenues().data ?? []
  const calendar = useCalendar({ enabled: venues.length > 1 }).data ?? []
  const clashOf = ({ date, start }: Night): string | null => {
    const found = calendar.find(
      one => one.venueId === venue.id && one.date === date && one.start === start,
    )
    return describeClash(found?.clashesWith ?? [], venues)
  }
  return (
    <Column gap="sm">
      {venue.hiddenBy && nights.length > 0 && (
        <Text kind="detail" color="danger">
          No further night opens while this venue is hidden.
        </Text>
      )}
      {nights.map(night => (
        <NightRow
          key={`${night.date} ${night.start}`}
          venue={venue}
          night={night}
          clash={clashOf(night)}
          onEdit={() => onEdit({ venueId: venue.id, night })}
        />
      ))}
      {nights.length === 0 && (
        <Text kind="detail" color="dim">
          Nothing is planned, so requests open only when you open them. For a party, add its night.
        </Text>
      )}
      <Row gap="sm" wrap style={{ justifyContent: 'center', rowGap: 0 }}>
        <Button
          label="Add a night"
          icon={Plus}
          look="quiet"
          compact
          writes
          onPress={() => onEdit({ venueId: venue.id })}
        />
        {venue.hours.length > 0 && (
          <Button
            label="Show later nights"
            look="quiet"
            compact
            onPress={() => setCount(count + MORE_EACH_TIME)}
          />
        )}
      </Row>
    </Column>
  )
}

export function ComingNightsSection({ venue }: { venue: Venue }): ReactElement {
  const navigation = useNavigation()
  const [editing, setEditing] = useState<Editing | null>(null)
  return (
    <Section title="Coming nights">
      <Card>
        <ComingNights venue={venue} onEdit={setEditing} />
        <Button
          label="Open the calendar"
          icon={CalendarDays}
          look="secondary"
          compact
          onPress={() => navigation.navigate('Calendar')}
        />
      </Card>
      {editing && <NightSheet venues={[venue]} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  )
}

export function ComingNightsSheet({
  venue,
  onClose,
}: {
  venue: Venue
  onClose(): void
}): ReactElement {
  const [editing, setEditing] = useState<Editing | null>(null)
  if (editing) return <NightSheet venues={[venue]} {...editing} onClose={() => setEditing(null)} />
  return (
    <Sheet title="Coming nights" subtitle={venue.name} onClose={onClose}>
      <ComingNights venue={venue} onEdit={setEditing} />
    </Sheet>
  )
}
