// The whole app on its native code path, against the real server.
import { device } from './support/phone'
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { App } from '../App'
import { queryClient } from '@app/api/query-client'
import { logText } from '@app/lib/log'
import { startListening } from '@app/alerts/listening'
import { endAccount } from '@app/api/current-account'
// Compiling these in the middle of a test can stall the app for so long that it goes offline.
import '@app/ui/kit/SheetPanel'
import '@app/my-requests/MyRequestsScreen'
import { navigationRef } from '@app/ui/routes'
import { startDemo } from './support/demo'

// The real sheet, from the source that Metro bundles: it is older than our gesture library.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'))

jest.setTimeout(180_000)
configure({ asyncUtilTimeout: 60_000 })

let demo
let errors

beforeAll(async () => {
  demo = await startDemo()
  startListening()
})
afterAll(() => demo.stop())

beforeEach(() => {
  device.secret = JSON.stringify({ serverUrl: demo.url, token: null, user: null })
  Linking.getInitialURL.mockResolvedValue(null)
  errors = jest.spyOn(console, 'error').mockImplementation(() => {})
  errors.mockClear()
  // The sheet library passes dependency lists, which Reanimated warns of at every hook.
  jest.spyOn(console, 'warn').mockImplementation(() => {})
})

afterEach(async () => {
  await endAccount()
  // Answers from a real server arrive when they will, which React would rather they did not.
  const complaints = errors.mock.calls.filter(([message]) => !/\bact\(/.test(message))
  expect(complaints).toEqual([])
  expect(logText()).not.toContain('A screen failed')
})

const press = async name => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1))
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)
const see = text => screen.findAllByText(text)

async function signIn({ email, password }) {
  render(<App />)
  await press('Sign in')
  await type('Email', email)
  await type('Password', password)
  await press('Sign in')
}

async function visit(name, params, text) {
  act(() => navigationRef.navigate(name, params))
  await see(text)
  await waitFor(() => expect(queryClient.isFetching()).toBe(0))
  act(() => navigationRef.goBack())
}

test("signed out, a venue's link asks for a name and opens its songbook", async () => {
  Linking.getInitialURL.mockResolvedValue(`karaokerequest://app/v/${demo.venueId}`)
  render(<App />)

  await type('Your name', 'Alex')
  fireEvent(screen.getByLabelText('Your name'), 'submitEditing')

  await type('Search artist or title', 'grace')
  await see('Amazing Grace')
  expect(JSON.parse(device.secret).user.displayName).toBe('Alex')
})

test('a patron finds a venue on the street map and requests a song in another key', async () => {
  await signIn(demo.patron)
  await see('4 venues within 25 km of you')

  const layout = { width: 350, height: 350 }
  fireEvent(screen.getByLabelText('Map of venues').children[0], 'layout', {
    nativeEvent: { layout },
  })
  const map = screen.getByTestId('street-map')
  fireEvent(map, 'mapReady')
  const country = { latitude: 51.5, longitude: -0.12, latitudeDelta: 8, longitudeDelta: 12 }
  fireEvent(map, 'regionChangeComplete', country)
  expect(device.animateToRegion).not.toHaveBeenCalled()
  fireEvent.press(screen.getByLabelText('4 venues here'))
  expect(device.animateToRegion.mock.lastCall[0].longitudeDelta).toBeLessThan(1)
  await press('Centre on me')
  fireEvent.press(await screen.findByLabelText('Pin: Blue Mic'))
  await press('Browse songbook')

  await type('Search artist or title', 'grace')
  await press(/^Amazing Grace/)
  await press('Raise the key')
  await press('Send request')
  await see('Danny Boy')
  await see('+1')

  await visit('VenueDetail', { venueId: demo.venueId }, 'Karaoke hours')
  await visit('Waiting', undefined, /Danny Boy/)
  await visit('Settings', undefined, 'Settings')
})

test('a host opens every one of their screens', async () => {
  await signIn(demo.host)
  await see('Blue Mic')

  const venue = { venueId: demo.venueId }
  await visit('Queue', venue, /Wellerman/)
  await visit('Singers', venue, 'Priya')
  await visit('Venues', undefined, 'Venues')
  await visit('VenueForm', venue, '51.51360, -0.13180')
  await visit('Poster', venue, 'Poster')
  await visit('ConnectPhones', undefined, 'Connect phones')
  await visit('Songbook', undefined, /Songbook/)
  await visit('Import', undefined, /Import/)
  await visit('Subscription', undefined, 'Subscription')
  await visit('Diagnostics', undefined, 'Diagnostic log')
})
