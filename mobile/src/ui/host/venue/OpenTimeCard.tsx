import type { ReactElement } from 'react'
import { describeTimes } from '@domain/slots'
import { MAX_OPEN_OFFSET, MIN_OPEN_OFFSET, type NightsQuery, type Slot } from '@domain/venue'
import { signed } from '@domain/wording'
import { useNightsPreview } from '../../../api/hooks/manage-venues'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { MinusPlus } from '../../kit/MinusPlus'
import { ErrorNotice } from '../../kit/Notice'
import { Segments } from '../../kit/Segments'
import { Column, Row } from '../../kit/Stack'
import { themed } from '../../theme'
import { SPACE } from '../../tokens'
import { describeDate } from './nights'
import { describeOffset } from './week'

const STEP_MINUTES = 5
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
  skippedDates: string[]
  onChange(offsetMin: number): void
}

function whyNoPreview({ hours, hoursAreValid, timezone }: Props): string | null {
  if (hours.length === 0) return 'Add hours to see the next nights. Without any, you open by hand.'
  if (!hoursAreValid) return 'Fix the hours above to see the next nights.'
  return timezone ? null : 'Place the pin to see the next nights.'
}

export function OpenTimeCard(props: Props): ReactElement {
  const { offsetMin, hours, timezone, skippedDates, onChange } = props
  const styles = useStyles()
  const excuse = whyNoPreview(props)
  return (
    <Card>
      <MinusPlus
        value={offsetMin}
        min={MIN_OPEN_OFFSET}
        max={MAX_OPEN_OFFSET}
        step={STEP_MINUTES}
        lowerLabel="Open requests earlier"
        raiseLabel="Open requests later"
        onChange={onChange}
      >
        <Copy kind="figure">{signed(offsetMin)} min</Copy>
      </MinusPlus>
      <Segments
        label="Minutes from the start"
        options={PRESETS}
        value={offsetMin}
        onChange={onChange}
      />
      <Copy kind="strong" color="accentText" centered aria-live="polite">
        {describeOffset(offsetMin, hours)}
      </Copy>
      <Column gap="sm" style={styles.nights}>
        {excuse ? (
          <Copy kind="detail" color="dim" centered>
            {excuse}
          </Copy>
        ) : (
          <NextNights
            query={{ timezone, hours, requestOpenOffsetMin: offsetMin }}
            skippedDates={skippedDates}
          />
        )}
      </Column>
    </Card>
  )
}

function NextNights(props: { query: NightsQuery; skippedDates: string[] }): ReactElement {
  const styles = useStyles()
  const { data: nights = [], error } = useNightsPreview(props.query)
  return (
    <>
      {nights.slice(0, NIGHTS_SHOWN).map(night => (
        <Row key={night.opensAt} gap="sm" wrap style={styles.night}>
          <Copy kind="strong">{describeDate(night.date)}</Copy>
          <Copy kind="detail" color="dim">
            {props.skippedDates.includes(night.date)
              ? 'Night off'
              : `${describeTimes(night)} · opens ${night.opens}`}
          </Copy>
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
