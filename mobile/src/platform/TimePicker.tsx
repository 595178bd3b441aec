import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform, Pressable, Text } from 'react-native'
import { calendarDate, clockTime } from '@domain/time'
import { shownValue, type TimePickerProps } from './time-picker-props'

export function TimePicker(props: TimePickerProps): ReactElement {
  const { label, mode = 'time', value, twelveHour, onChange, scheme, box } = props
  // The time is the venue's. Held in UTC, the phone's own zone and clock changes cannot move it.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'time' ? `2000-01-01T${value}:00Z` : `${value}T12:00:00Z`),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(
        mode === 'time' ? clockTime(picked.toISOString(), 0) : calendarDate(picked.getTime(), 0),
      ),
  } as const

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        // iOS takes its clock style from a locale alone.
        locale={twelveHour ? 'en_US' : 'en_GB'}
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
      aria-valuetext={shownValue(props)}
      android_ripple={{ color: box.borderColor }}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !twelveHour })}
      style={[frame, { alignItems: 'center', justifyContent: 'center' }]}
    >
      <Text style={{ color, fontSize, fontWeight }}>{shownValue(props)}</Text>
    </Pressable>
  )
}
