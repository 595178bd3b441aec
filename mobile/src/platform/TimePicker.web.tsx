import type { ReactElement } from 'react'
import type { TimePickerProps } from './time-picker-props'

export function TimePicker({ label, value, onChange, ...look }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      required
      aria-label={label}
      aria-invalid={look.invalid}
      value={value}
      onChange={event => onChange(event.target.value)}
      style={{
        ...look.box,
        boxSizing: 'border-box',
        minWidth: '100%',
        borderStyle: 'solid',
        colorScheme: look.scheme,
        fontFamily:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        outline: 'revert',
      }}
    />
  )
}
