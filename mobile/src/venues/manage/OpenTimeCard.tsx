import type { ReactElement } from 'react'
import { describeTimes } from '@domain/slots'
import { describeDate, describeTime } from '@domain/time'
import type { NightsQuery, Slot, Venue } from '@domain/venue'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { themed } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { OffsetStepper } from '@app/venues/TimeFields'
import { describeOffset } from '@app/venues/week'
import { useNightsPreview } from './hooks'

const NIGHTS_SHOWN = 4
const PRESETS = [
  { value: -60, label: '−60' },
  { value: -30, label: '−30' },
  { value: -15, label: '−15' },
  { value: 0, label: 'Start' },
]

interface Props {
  offsetMin: number
  hours: Slot[]
  /** Empty until the venue has a place. */
  timezone: string
  hoursAreValid: boolean
  twelveHour: boolean
  venue?: Venue
  onChange(offsetMin: number): void
}

function whyNoPreview({ hours, hoursAreValid, timezone }: Props): string | null {
  if (hours.length === 0) return 'Add hours to see the next nights. Without any, you open by hand.'
  if (!hoursAreValid) return 'Fix the hours above to see the next nights.'
  return timezone ? null : 'Place the pin to see the next nights.'
}

export function OpenTimeCard(props: Props): ReactElement {
  const { offsetMin, hours, timezone, twelveHour, venue, onChange } = props
  const { datedNights, skippedDates, skippedSlots } = venue ?? {}
  const styles = useStyles()
  const noPreview = whyNoPreview(props)
  return (
    <Card>
      <OffsetStepper offsetMin={offsetMin} onChange={onChange} />
      <Segments
        label="Minutes from the start"
        options={PRESETS}
        value={offsetMin}
        onChange={onChange}
      />
      <Text kind="strong" color="accentText" centered aria-live="polite">
        {describeOffset(offsetMin, hours, props)}
      </Text>
      <Column gap="sm" style={styles.nights}>
        {noPreview ? (
          <Text kind="detail" color="dim" centered>
            {noPreview}
          </Text>
        ) : (
          <NextNights
            query={{
              timezone,
              hours,
              requestOpenOffsetMin: offsetMin,
              datedNights,
              skippedDates,
              skippedSlots,
            }}
            twelveHour={twelveHour}
          />
        )}
      </Column>
    </Card>
  )
}

function NextNights(props: { query: NightsQuery; twelveHour: boolean }): ReactElement {
  const styles = useStyles()
  const { data: nights = [], error } = useNightsPreview(props.query)
  return (
    <>
      {nights.slice(0, NIGHTS_SHOWN).map(night => (
        <Row key={night.opensAt} gap="sm" wrap style={styles.night}>
          <Text kind="strong">{describeDate(night.date)}</Text>
          <Text kind="detail" color="dim">
            {night.skipped
              ? 'Night off'
              : `${describeTimes(night, props)} · opens ${describeTime(night.opens, props)}`}
          </Text>
        </Row>
      ))}
      <ErrorNotice error={error} />
    </>
  )
}

const useStyles = themed(colors => ({
  nights: { paddingTop: SPACE.md, borderTopWidth: 1, borderColor: colors.hairline },
  night: { justifyContent: 'space-between', rowGap: 0 },
}))
