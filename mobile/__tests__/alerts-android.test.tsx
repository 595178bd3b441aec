import { readFileSync } from 'node:fs'
import { fireEvent, renderHook, screen } from '@testing-library/react-native'
import { Vibration } from 'react-native'
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit'
import { MINUTE } from '@domain/time'
import {
  displayed,
  pass,
  serviceTask,
  setPermission,
  signOut,
  startPhone,
} from './support/waiting-phone'
import { useRequestPollInterval } from '@app/alerts/hooks'

jest.mock('react-native/Libraries/Utilities/Platform', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('react-native/Libraries/Utilities/Platform').default,
    OS: 'android',
    Version: 35,
  },
}))

jest.mock('@app/platform/Overlay', () => jest.requireActual('@app/platform/Overlay.tsx'))

const androidFile = path => readFileSync(`${__dirname}/../android/app/src/main/${path}`, 'utf8')

test('a call behind a locked screen is one high-importance notification, then acknowledged', async () => {
  const phone = await startPhone()
  await phone.moveTo('background')
  await phone.call()

  const [call, ...others] = displayed('call')
  expect(others).toEqual([])
  expect(call).toMatchObject({ title: "You're up next", body: 'Daisy &lt;Bell> &amp; Co, key +2' })
  expect(notifee.createChannels.mock.lastCall[0]).toContainEqual(
    expect.objectContaining({
      id: call.android.channelId,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
  )
  expect(phone.acknowledgements()).not.toEqual([])
  expect(phone.post).toHaveBeenCalledWith(
    '/devices',
    expect.objectContaining({ platform: 'android' }),
  )
})

test('in front, a call takes the screen and vibrates until it is answered', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate')
  const phone = await startPhone()
  await phone.call()
  expect(vibrate).toHaveBeenCalledTimes(1)
  expect(screen.getByText('+2, two semitones higher')).toBeTruthy()

  notifee.cancelNotification.mockClear()
  fireEvent.press(screen.getByRole('button', { name: 'On my way' }))
  await pass()
  expect(phone.post).toHaveBeenCalledWith('/requests/request/answer', { answer: 'coming' })
  expect(screen.queryByText("You're up next")).toBeNull()
  expect(notifee.cancelNotification).toHaveBeenCalledWith('call')
})

test('the service shows the position while a request is live, and stops by itself', async () => {
  const phone = await startPhone()
  const taskEnded = jest.fn()
  serviceTask().then(taskEnded)
  await phone.moveTo('background')
  await phone.setRequest({ position: 2 })
  expect(displayed('wait').at(-1)).toMatchObject({
    title: 'Position 2 in the queue',
    android: { asForegroundService: true },
  })
  expect(taskEnded).not.toHaveBeenCalled()

  await phone.setRequest({ status: 'cancelled', position: null })
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
  expect(taskEnded).toHaveBeenCalled()
})

test('the service owns up to a lost server, and stops after half an hour without one', async () => {
  const phone = await startPhone()
  phone.loseServer()
  await pass(MINUTE)
  expect(displayed('wait').at(-1).body).toContain('No connection')
  expect(notifee.stopForegroundService).not.toHaveBeenCalled()
  await pass(30 * MINUTE)
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
})

test('the service is not started from the background, which Android would refuse', async () => {
  const phone = await startPhone([])
  await phone.moveTo('background')
  await phone.setRequest({})
  expect(displayed('wait')).toEqual([])
  await phone.moveTo('active')
  expect(displayed('wait')).not.toEqual([])
})

test('the manifest declares the type, the permission and the icon that the service uses', async () => {
  await startPhone()
  const { foregroundServiceTypes, smallIcon } = displayed('wait')[0].android
  expect(foregroundServiceTypes).toEqual([
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  ])
  const manifest = androidFile('AndroidManifest.xml')
  expect(manifest).toMatch(/core\.ForegroundService"[^>]*foregroundServiceType="specialUse"/)
  expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_SPECIAL_USE')
  expect(androidFile(`res/drawable/${smallIcon}.xml`)).toContain('<vector')
})

test('permission is asked for after the first request, with the reason', async () => {
  setPermission('NOT_DETERMINED')
  const phone = await startPhone([])
  expect(screen.queryByText('Allow alerts')).toBeNull()
  await phone.setRequest({ status: 'pending', position: null })
  expect(screen.getByText(/when the host calls you/)).toBeTruthy()
  expect(notifee.requestPermission).not.toHaveBeenCalled()

  setPermission('AUTHORIZED')
  fireEvent.press(screen.getByRole('button', { name: 'Allow alerts' }))
  await pass()
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
  expect(displayed('wait').at(-1).title).toBe('Waiting for the host')
})

test.each([
  ['permission denied', () => setPermission('DENIED')],
  ['the channel blocked', () => notifee.isChannelBlocked.mockResolvedValue(true)],
])('with %s, a call is acknowledged only once the app is in front', async (_how, block) => {
  block()
  const phone = await startPhone()
  expect(screen.getByText(/The up-next alert will not arrive/)).toBeTruthy()
  expect(renderHook(useRequestPollInterval).result.current).toBe(30_000)
  await phone.moveTo('background')
  expect(phone.canAlert()).toBe(false)
  await phone.call()
  expect(notifee.displayNotification).not.toHaveBeenCalled()
  expect(phone.acknowledgements()).toEqual([])

  await phone.moveTo('active')
  expect(phone.acknowledgements()).not.toEqual([])
})

test('signing out takes down the call and the service', async () => {
  const phone = await startPhone()
  await phone.call()
  notifee.cancelNotification.mockClear()
  await signOut()
  expect(notifee.cancelNotification).toHaveBeenCalledWith('call')
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
  expect(screen.queryByText("You're up next")).toBeNull()
})
