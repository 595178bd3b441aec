// The app's real listening code on a phone whose socket, server and system are played by the test.
import { QueryClientProvider } from '@tanstack/react-query'
import { act, render } from '@testing-library/react-native'
import { AppState } from 'react-native'
import notifee, { AuthorizationStatus } from 'react-native-notify-kit'
import validateAndroidChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel'
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification'
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger'
import { http } from '@app/api/client'
import { queryClient } from '@app/api/query-client'
import { startListening } from '@app/alerts/listening'
import { useAccount } from '@app/api/current-account'
import { AlertBanner } from '@app/alerts/AlertBanner'
import { LiveAlerts } from '@app/alerts/LiveAlerts'

jest.mock('@app/platform/keychain', () => ({ keychain: {} }))
jest.mock('@app/platform/storage', () => ({
  storage: { getItem: async () => null, setItem: async () => undefined },
}))

export const REQUEST = {
  id: 'request',
  venueName: 'Blue Mic',
  singerName: 'Alex',
  songSnapshot: { artist: 'Harry Dacre', title: 'Daisy <Bell> & Co' },
  keyChange: 2,
  status: 'accepted',
  position: 3,
  expectedAt: null,
  call: null,
}

export const pass = (ms = 200) => act(() => jest.advanceTimersByTimeAsync(ms))

export const setPermission = status =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  })

export const displayed = id =>
  notifee.displayNotification.mock.calls.map(([shown]) => shown).filter(shown => shown.id === id)

export async function signOut() {
  act(() => useAccount.setState({ token: null, user: null }))
  await pass()
}

startListening()
export const serviceTask = notifee.registerForegroundService.mock.calls[0]?.[0]

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  setPermission('AUTHORIZED')
  notifee.isChannelBlocked.mockResolvedValue(false)
})

afterEach(async () => {
  await signOut()
  queryClient.clear()
  jest.useRealTimers()
  // The mock takes anything, so the library's own checks are run on what it was given.
  for (const [shown] of notifee.displayNotification.mock.calls) validateNotification(shown)
  for (const [channels] of notifee.createChannels.mock.calls) channels.map(validateAndroidChannel)
  for (const [shown, trigger] of notifee.createTriggerNotification.mock.calls) {
    validateNotification(shown)
    validateTrigger(trigger)
  }
})

export async function startPhone(requests = [REQUEST]) {
  const sent = []
  let socket
  global.WebSocket = function () {
    return (socket = { send: text => sent.push(JSON.parse(text)), close: jest.fn() })
  }
  jest.spyOn(http, 'get').mockImplementation(async () => {
    if (!requests) throw new Error('No answer')
    return { items: requests }
  })
  const post = jest.spyOn(http, 'post').mockResolvedValue({ ok: true })
  AppState.currentState = 'active'

  async function receive(event) {
    act(() => socket.onmessage({ data: JSON.stringify(event) }))
    await pass()
  }
  function setRequest(change, event = { type: 'status' }) {
    requests = [{ ...REQUEST, ...change }]
    return receive(event)
  }

  useAccount.setState({ token: 'token', user: { id: 'alex', role: 'patron', pushEnabled: true } })
  render(
    <QueryClientProvider client={queryClient}>
      <AlertBanner />
      <LiveAlerts />
    </QueryClientProvider>,
  )
  await pass()
  socket.onopen()
  await receive({ type: 'ready' })

  return {
    post,
    setRequest,
    loseServer: () => void (requests = null),
    acknowledgements: () => sent.filter(({ type }) => type === 'delivered'),
    canAlert: () => sent.findLast(message => message.listening).listening.canAlert,
    call() {
      const calledAt = new Date().toISOString()
      const summons = { ...REQUEST, ...REQUEST.songSnapshot, requestId: REQUEST.id, calledAt }
      return setRequest(
        { status: 'upnext', position: null, call: { calledAt, answer: null } },
        { type: 'upnext', requestId: REQUEST.id, summons },
      )
    },
    async moveTo(state) {
      AppState.currentState = state
      act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)))
      await pass()
    },
  }
}
