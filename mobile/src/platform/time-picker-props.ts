import { describeDate, describeTime, type TimeStyle } from '@domain/time'

export interface TimePickerProps extends TimeStyle {
  label: string
  mode?: 'time' | 'date'
  /** "HH:mm" or "2027-12-25". A browser gives an empty string while it is half typed. */
  value: string
  onChange(time: string): void
  invalid: boolean
  scheme: 'light' | 'dark'
  /** The look of the control, where the platform leaves it to us. */
  box: {
    minHeight: number
    paddingLeft: number
    paddingRight: number
    borderWidth: number
    borderRadius: number
    borderColor: string
    backgroundColor: string
    color: string
    fontSize: number
    fontWeight: '700'
  }
}

export function shownValue({ mode, value, twelveHour }: TimePickerProps): string {
  if (mode !== 'date') return describeTime(value, { twelveHour })
  return Number.isNaN(Date.parse(value)) ? value : `${describeDate(value)} ${value.slice(0, -6)}`
}
