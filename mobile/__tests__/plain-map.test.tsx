// Android without a maps key draws the plain map.
import './support/phone'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Path } from 'react-native-svg'
import { PinPicker } from '@app/map/PinPicker'

jest.mock('../app.json', () => ({ ...jest.requireActual('../app.json'), googleMapsKey: '' }))
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const { default: platform } = jest.requireActual('react-native/Libraries/Utilities/Platform')
  return { __esModule: true, default: { ...platform, OS: 'android' } }
})

const BRIGHTON = { lat: 50.82, lng: -0.14 }

test("draws the coast without Google's map, and its pin can be dragged", async () => {
  const onChange = jest.fn()
  const client = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  })
  const { unmount } = render(
    <QueryClientProvider client={client}>
      <PinPicker value={BRIGHTON} onChange={onChange} />
    </QueryClientProvider>,
  )
  const frame = screen.getByLabelText('Map for placing the pin')
  fireEvent(frame.children[0], 'layout', { nativeEvent: { layout: { width: 350, height: 260 } } })

  expect(screen.queryByTestId('street-map')).toBeNull()

  const pin = screen.getByLabelText(/^The venue's pin/)
  fireEvent(pin, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 100 } })
  fireEvent(pin, 'responderMove', { nativeEvent: { pageX: 100, pageY: 80 } })
  fireEvent(pin, 'responderRelease', { nativeEvent: { pageX: 100, pageY: 57 } })
  expect(onChange).toHaveBeenCalledWith({
    lat: expect.closeTo(BRIGHTON.lat + 0.009, 3),
    lng: BRIGHTON.lng,
    timezone: 'Europe/London',
  })

  // The coast is left out of a close view.
  fireEvent.press(screen.getByLabelText('Zoom out'))
  const isLand = ({ props }) => /^M.*L.*Z$/.test(props.d) && props.strokeOpacity !== undefined
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Path).some(isLand)).toBe(true), {
    timeout: 30_000,
  })
  unmount()
  client.clear()
}, 60_000)
