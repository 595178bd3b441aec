import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform, Pressable, Text } from 'react-native'
import { clockTime } from '@domain/time'
import type { TimePickerProps } from './time-picker-props'

export function TimePicker({ label, value, onChange, scheme, box }: TimePickerProps): ReactElement {
  // The time is the venue's. Held in UTC, the phone's own zone and clock changes cannot move it.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, picked: Date) => onChange(clockTime(picked.toISOString(), 0)),
  } as const

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accessibilityLabel={label}
        style={{ minHeight: box.minHeight }}
      />
    )
  }
  const { color, fontSize, fontWeight, ...frame } = box
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={value}
      android_ripple={{ color: box.borderColor }}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[frame, { alignItems: 'center', justifyContent: 'center' }]}
    >
      <Text style={{ color, fontSize, fontWeight }}>{value}</Text>
    </Pressable>
  )
}
