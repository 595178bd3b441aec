import Pencil from 'lucide-react-native/icons/pencil'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { isRunning } from '@domain/nights'
import { calendarDate, describeDate, MINUTE } from '@domain/time'
import type { Night, Venue } from '@domain/venue'
import { useNow } from '@app/lib/clock'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useNightOff } from './hooks'
import { describeNightTimes, nameOfNight } from './wording'

interface Props {
  venue: Venue
  night: Night
  clash: string | null
  /** Among the nights of several venues. */
  namesVenue?: boolean
  onEdit(): void
}

export function NightRow({ venue, night, clash, namesVenue, onEdit }: Props): ReactElement {
  const now = useNow(MINUTE)
  const setOff = useNightOff(venue.id, night)
  const name = namesVenue
    ? `${nameOfNight(night, venue)} at ${venue.name}`
    : nameOfNight(night, venue)

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column gap="hair" grow>
          <Text kind="strong" style={night.skipped && { textDecorationLine: 'line-through' }}>
            {describeDate(night.date, calendarDate(now, venue.utcOffsetMin))}
            {namesVenue && ` · ${venue.name}`}
          </Text>
          <Text kind="detail" color={night.skipped ? 'danger' : 'dim'}>
            {describeNightTimes(night, venue)}
          </Text>
        </Column>
        {isRunning(night, venue, now) && !night.skipped ? (
          <Text kind="strong" color="success">
            On now
          </Text>
        ) : (
          <>
            <IconButton
              label={`Change ${name}`}
              icon={Pencil}
              look="bare"
              writes
              onPress={onEdit}
            />
            <Button
              label={night.skipped ? 'Undo' : 'Skip'}
              aria-label={night.skipped ? `Undo ${name}` : `Skip ${name}`}
              look="secondary"
              compact
              writes
              busy={setOff.isPending}
              onPress={() => setOff.mutate(!night.skipped)}
            />
          </>
        )}
      </Row>
      {clash !== null && !night.skipped && (
        <Row>
          <Pill label={clash} icon={TriangleAlert} tone="danger" />
        </Row>
      )}
      <ErrorNotice error={setOff.error} />
    </Column>
  )
}
