import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { TimePicker } from '@app/platform/TimePicker'

afterEach(() => jest.restoreAllMocks())

function show() {
  const onChange = jest.fn()
  render(
    <TimePicker label="Friday start" value="20:00" onChange={onChange} scheme="dark" box={{}} />,
  )
  return onChange
}

test("iOS gets the time in UTC, so the phone's zone cannot move it", () => {
  const onChange = show()
  const picker = screen.getByLabelText('Friday start')
  expect(picker.props).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    date: Date.parse('2000-01-01T20:00Z'),
  })
  picker.props.onChange({
    nativeEvent: { timestamp: Date.parse('2000-01-01T01:15Z'), utcOffset: 0 },
  })
  expect(onChange).toHaveBeenCalledWith('01:15')
})

test("Android opens the system's dialog on a tap", () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation()
  const onChange = show()
  fireEvent.press(screen.getByRole('button', { name: 'Friday start' }))
  const [[dialog]] = open.mock.calls
  expect(dialog).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:00Z'),
  })
  dialog.onValueChange({}, new Date('2000-01-01T21:30Z'))
  expect(onChange).toHaveBeenCalledWith('21:30')
})

test("Android's dialog picks a date too, and follows the venue's clock style", () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation()
  const onChange = jest.fn()
  const look = { onChange, twelveHour: true, scheme: 'dark', box: {} }
  render(
    <>
      <TimePicker label="Date" mode="date" value="2028-02-28" {...look} />
      <TimePicker label="Start" value="20:30" {...look} />
    </>,
  )
  fireEvent.press(screen.getByText('Mon 28 Feb 2028'))
  fireEvent.press(screen.getByText('8:30 pm'))
  const [[date], [time]] = open.mock.calls
  expect([date.mode, time.is24Hour]).toEqual(['date', false])
  date.onValueChange({}, new Date('2028-02-29T12:00Z'))
  expect(onChange).toHaveBeenCalledWith('2028-02-29')
})
