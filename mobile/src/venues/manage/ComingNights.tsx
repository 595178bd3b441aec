import { useState, type ReactElement } from 'react'
import { describeTimes } from '@domain/slots'
import { MINUTE } from '@domain/time'
import type { Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { comingDates, describeDate, type ComingDate } from '@app/venues/dates'
import { useNightOff } from './hooks'

const SHOWN_AT_FIRST = 3
const MORE_EACH_TIME = 10

/** A venue's next dates, each of which can be skipped without touching the weekly hours. */
export function ComingNights({ venue }: { venue: Venue }): ReactElement {
  const [count, setCount] = useState(SHOWN_AT_FIRST)
  const dates = comingDates(venue, useNow(MINUTE), count)
  return (
    <Column gap="sm">
      {venue.hiddenBy && dates.length > 0 && (
        <Text kind="detail" color="danger">
          No further night opens while this venue is hidden.
        </Text>
      )}
      {dates.map(night => (
        <NightRow key={night.date} venue={venue} night={night} />
      ))}
      {venue.hours.length === 0 ? (
        <Text kind="detail" color="dim">
          There are no weekly hours, so requests open only when you open them.
        </Text>
      ) : (
        <Button
          label="Show later nights"
          look="quiet"
          compact
          onPress={() => setCount(count + MORE_EACH_TIME)}
        />
      )}
    </Column>
  )
}

function NightRow({ venue, night }: { venue: Venue; night: ComingDate }): ReactElement {
  const setOff = useNightOff(venue.id, night.date)
  const day = describeDate(night.date)

  return (
    <Column gap="sm">
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong" style={night.off && { textDecorationLine: 'line-through' }}>
            {day}
          </Text>
          <Text kind="detail" color={night.off ? 'danger' : 'dim'}>
            {night.off ? 'Night off' : night.slots.map(slot => describeTimes(slot)).join(', ')}
          </Text>
        </Column>
        {night.running && !night.off ? (
          <Text kind="strong" color="success">
            On now
          </Text>
        ) : (
          <Button
            label={night.off ? 'Undo' : 'Skip'}
            aria-label={night.off ? `Undo ${day}` : `Skip ${day}`}
            look="secondary"
            compact
            writes
            busy={setOff.isPending}
            onPress={() => setOff.mutate(!night.off)}
          />
        )}
      </Row>
      <ErrorNotice error={setOff.error} />
    </Column>
  )
}
