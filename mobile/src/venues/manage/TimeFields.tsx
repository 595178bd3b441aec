import Moon from 'lucide-react-native/icons/moon'
import type { ReactElement } from 'react'
import type { Slot, Times } from '@domain/venue'
import type { TimePickerProps } from '@app/platform/time-picker-props'
import { TimePicker } from '@app/platform/TimePicker'
import { Pill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors, useScheme } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'
import { describeOvernight } from '@app/venues/week'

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
