// The whole app on its phone paths, over a made-up network. The browser's are tested in Chromium.
import { device } from './support/phone'
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { Linking } from 'react-native'
import { App } from '../App'
import { serverUrl as BUILT_IN } from '../app.json'
import { queryClient } from '@app/api/query-client'
import { useAccount } from '@app/api/current-account'
import { useInvitedVenueId } from '@app/account/sign-in/hooks'
// Loaded here, so that compiling their libraries does not count against a test's time.
import '@app/account/sign-in/SignInScreen'
import '@app/ui/kit/SheetPanel'

jest.mock('@app/alerts/LiveAlerts', () => ({ LiveAlerts: () => null }))
jest.mock('@app/venues/finder/MapScreen', () => mockScreen(() => 'The map'))
jest.mock('@app/requests/browser/SongbookBrowserScreen', () =>
  mockScreen(({ venueId }) => `Songbook of ${venueId}`),
)

function mockScreen(titleOf) {
  const { Screen } = require('@app/ui/kit/Screen')
  const Titled = ({ route }) => <Screen title={titleOf(route.params)} />
  return { __esModule: true, default: Titled }
}

jest.setTimeout(180_000)
configure({ asyncUtilTimeout: 60_000 })

const OTHER = 'https://other.example'
const ALEX = { id: 'alex', role: 'patron', displayName: 'Alex', signInMethod: 'guest' }
const REPLIES = {
  '/auth/options': { providerName: 'Club ID' },
  '/auth/invitations/v1': { venueName: 'Blue Mic', hostName: 'Robin' },
  '/auth/guest': { token: 'guest-token', user: ALEX },
  '/auth/login': { token: 'login-token', user: { ...ALEX, signInMethod: 'password' } },
  '/auth/federated/start': { url: 'https://id.example/auth', flowSecret: 'the-secret' },
  '/auth/federated': { token: 'member-token', user: { ...ALEX, signInMethod: 'federated' } },
}

let sent
beforeEach(() => {
  sent = []
  device.secret = null
  jest.clearAllMocks()
  useAccount.setState({ serverUrl: BUILT_IN, token: null, user: null })
  useInvitedVenueId.setState(null)
  jest.spyOn(axios, 'request').mockImplementation(async ({ baseURL, url, data, headers }) => {
    sent.push({ server: baseURL, url, data, authorization: headers.Authorization })
    if (![BUILT_IN, OTHER].includes(baseURL)) throw new Error('No such server')
    return { status: 200, data: REPLIES[url] ?? {}, headers: { 'x-server-time': Date.now() } }
  })
})
afterAll(() => queryClient.clear())

function launch(link = null) {
  Linking.getInitialURL.mockResolvedValue(link)
  render(<App />)
}
const openLink = url => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }))
const see = text => screen.findByText(text)
async function press(name) {
  const button = await screen.findByRole('button', { name })
  await act(async () => void fireEvent.press(button))
}
async function type(label, text) {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}
const sentTo = server => sent.filter(call => call.server === server)

async function joinAsGuest() {
  await see('Blue Mic')
  await type('Your name', 'Alex')
  await press('Open the songbook')
  await see('Songbook of v1')
}

test('the link that launched the app survives joining, and is gone after signing out', async () => {
  launch(`${BUILT_IN}/app/v/v1`)
  await joinAsGuest()
  expect(JSON.parse(device.secret)).toMatchObject({
    serverUrl: BUILT_IN,
    token: 'guest-token',
  })

  await press('Menu')
  await press('Sign out')
  await press('Sign out anyway')
  await press('Sign in')
  expect(JSON.parse(device.secret).token).toBeNull()
  await type('Email', 'alex@example.com')
  await type('Password', 'a long password')
  await press('Sign in')
  await see('The map')
})

test('a link that comes while the app is open survives joining too', async () => {
  launch()
  await see('Create account')
  await openLink('karaokerequest://app/v/v1')
  await joinAsGuest()
  expect(useAccount.getState().user).toEqual(ALEX)
})

test("a link to another server asks first, and that server never gets this one's token", async () => {
  useAccount.setState({ token: 'home-token', user: ALEX })
  launch(`${OTHER}/app/v/v1`)
  await see(/This link is for https:\/\/other.example.*cannot sign back in/)
  await press('Not now')
  await see('The map')
  expect(sentTo(OTHER)).toEqual([])

  await openLink('karaokerequest://app/v/v1?server=missing.example')
  await press('Switch server')
  await see('No Karaoke Request server answered at https://missing.example.')
  await press('Close')
  expect(useAccount.getState().token).toBe('home-token')

  await openLink(`karaokerequest://app/v/v1?server=${encodeURIComponent(OTHER)}`)
  await press('Switch server')
  await joinAsGuest()
  expect(useAccount.getState()).toMatchObject({ serverUrl: OTHER, token: 'guest-token' })
  expect(sent.filter(call => call.authorization === 'Bearer home-token')).toEqual([
    expect.objectContaining({ server: BUILT_IN, url: '/auth/device' }),
    expect.objectContaining({ server: BUILT_IN, url: '/auth/logout' }),
  ])
})

test('Welcome changes the server, once one answers at the address', async () => {
  launch()
  await press('Change server')
  await type('Server address', 'missing.example')
  await press('Use this server')
  await see('No Karaoke Request server answered at https://missing.example.')
  await type('Server address', 'Other.example/app/')
  await press('Use this server')
  await see(OTHER)
  await waitFor(() => expect(sentTo(OTHER).map(call => call.url)).toContain('/auth/options'))
  expect(JSON.parse(device.secret).serverUrl).toBe(OTHER)
})

test('federated sign-in goes through the system browser, and survives the app being closed', async () => {
  launch('karaokerequest://app/v/v1')
  await press('I have an account')
  await press('Continue with Club ID')
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://id.example/auth'))
  screen.unmount()
  useInvitedVenueId.setState(null)

  launch('karaokerequest://app/federated?code=the-code')
  await see('Songbook of v1')
  expect(
    sent.filter(call => call.url.startsWith('/auth/federated')).map(call => call.data),
  ).toEqual([{ returnTo: 'phone' }, { code: 'the-code', flowSecret: 'the-secret' }])
})
