import { useState, type ReactElement } from 'react'
import { shownValue, type TimePickerProps } from './time-picker-props'

const FONT = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif'
/** Left clear for the browser's own button. */
const BUTTON_WIDTH = 28

export function TimePicker(props: TimePickerProps): ReactElement {
  const { label, mode = 'time', value, onChange, invalid, scheme, box } = props
  const [editing, setEditing] = useState(false)
  return (
    <div style={{ position: 'relative', display: 'flex', fontFamily: FONT }}>
      <input
        type={mode}
        required
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={{
          ...box,
          boxSizing: 'border-box',
          minWidth: '100%',
          borderStyle: 'solid',
          colorScheme: scheme,
          fontFamily: FONT,
          outline: 'revert',
        }}
      />
      {/* A browser writes the value in its own locale's way, so at rest the venue's way covers it. */}
      {!editing && value !== '' && (
        <span
          aria-hidden
          style={{
            position: 'absolute',
            inset: `2px ${BUTTON_WIDTH}px 2px ${box.paddingLeft}px`,
            display: 'flex',
            alignItems: 'center',
            whiteSpace: 'nowrap',
            pointerEvents: 'none',
            backgroundColor: box.backgroundColor,
            color: box.color,
            fontSize: box.fontSize,
            fontWeight: box.fontWeight,
          }}
        >
          {shownValue(props)}
        </span>
      )}
    </div>
  )
}
