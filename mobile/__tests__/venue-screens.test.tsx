import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Linking, Share } from 'react-native'
import { useAccount } from '@app/api/current-account'
import PosterScreen from '@app/venues/poster/PosterScreen'
import VenueFormScreen from '@app/venues/manage/VenueFormScreen'

jest.mock('@app/api/client', () => ({
  http: {
    get: async path => (path.includes('invitations') ? { venueName: 'Blue Mic' } : { items: [] }),
  },
}))

jest.mock('@app/platform/storage', () => ({ storage: { setItem: jest.fn() } }))
jest.mock('@app/platform/keychain', () => ({}))
jest.mock('@app/map/PinPicker', () => ({ PinPicker: () => null }))

const Stack = createNativeStackNavigator()

function show(component, params) {
  const noTimers = { queries: { gcTime: Infinity, retry: false } }
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: noTimers })}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Shown" component={component} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  )
}

test('a phone hands the poster to its browser, or shares its link', async () => {
  useAccount.setState({ serverUrl: 'https://karaoke.example' })
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined)
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  show(PosterScreen, { venueId: 'blue' })

  fireEvent.press(await screen.findByRole('button', { name: 'Print from the browser' }))
  fireEvent.press(screen.getByRole('button', { name: 'Send the poster’s link' }))
  const link = 'https://karaoke.example/app/host/poster/blue'
  expect(openURL).toHaveBeenCalledWith(link)
  expect(share).toHaveBeenCalledWith({ message: link })
})

test("a time from the phone's picker reaches the form", async () => {
  show(VenueFormScreen)
  fireEvent.press(await screen.findByRole('button', { name: 'Fri: add hours' }))
  const picked = { timestamp: Date.parse('2000-01-01T01:00Z'), utcOffset: 0 }
  fireEvent(screen.getByLabelText('Friday end'), 'change', { nativeEvent: picked })
  expect(await screen.findByText('Ends on Saturday')).toBeTruthy()
})
