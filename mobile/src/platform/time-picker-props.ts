export interface TimePickerProps {
  label: string
  /** "HH:mm". A browser gives an empty string while a time is half typed. */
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
