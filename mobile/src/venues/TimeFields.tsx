import Moon from 'lucide-react-native/icons/moon'
import type { ReactElement } from 'react'
import { MAX_OPEN_OFFSET, MIN_OPEN_OFFSET, type Slot, type Times } from '@domain/venue'
import { signed } from '@domain/wording'
import type { TimePickerProps } from '@app/platform/time-picker-props'
import { TimePicker } from '@app/platform/TimePicker'
import { MinusPlus } from '@app/ui/kit/MinusPlus'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors, useScheme } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'
import { describeOvernight } from './week'

type FieldProps = Omit<TimePickerProps, 'scheme' | 'box'> & { caption: string }

/** A time or a date, under its caption. */
export function PickerField({ caption, ...picker }: FieldProps): ReactElement {
  const colors = useColors()
  return (
    <Column gap="xs" style={{ flexGrow: 1 }}>
      <Text kind="tag" color="dim" aria-hidden>
        {caption}
      </Text>
      <TimePicker
        {...picker}
        scheme={useScheme()}
        box={{
          minHeight: SIZE.target,
          paddingLeft: SPACE.sm + SPACE.hair,
          paddingRight: SPACE.xs,
          borderWidth: 1,
          borderRadius: RADIUS.control,
          borderColor: picker.invalid ? colors.danger : colors.outline,
          backgroundColor: colors.panel,
          color: colors.text,
          fontSize: TYPE.body.fontSize,
          fontWeight: '700',
        }}
      />
    </Column>
  )
}

interface TimesProps extends Pick<TimePickerProps, 'invalid' | 'twelveHour'> {
  /** Whose times they are, for a screen reader. */
  name: string
  times: Times
  onChange(changed: Partial<Times>): void
}

export function TimeFields({ name, times, onChange, ...look }: TimesProps): ReactElement {
  return (
    <Row gap="sm" wrap grow>
      <PickerField
        {...look}
        caption="Start"
        label={`${name} start`}
        value={times.start}
        onChange={start => onChange({ start })}
      />
      <PickerField
        {...look}
        caption="End"
        label={`${name} end`}
        value={times.end}
        onChange={end => onChange({ end })}
      />
    </Row>
  )
}

/** Draws nothing for a night that ends on the day that it starts. */
export function OvernightPill({ slot }: { slot: Slot }): ReactElement | null {
  const overnight = describeOvernight(slot)
  return overnight === null ? null : <Pill label={overnight} icon={Moon} />
}

const STEP_MINUTES = 5

interface OffsetProps {
  offsetMin: number
  onChange(offsetMin: number): void
}

export function OffsetStepper({ offsetMin, onChange }: OffsetProps): ReactElement {
  return (
    <MinusPlus
      value={offsetMin}
      min={MIN_OPEN_OFFSET}
      max={MAX_OPEN_OFFSET}
      step={STEP_MINUTES}
      lowerLabel="Open requests earlier"
      raiseLabel="Open requests later"
      onChange={onChange}
    >
      <Text kind="figure">{signed(offsetMin)} min</Text>
    </MinusPlus>
  )
}
