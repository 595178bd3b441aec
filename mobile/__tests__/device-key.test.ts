import { device } from './support/phone'
import { joinAsGuest } from '../src/api/calls/account'
import { http } from '../src/api/client'
import { leaveAccount } from '../src/api/leave-account'
import { readDeviceKey, withDeviceKey } from '../src/api/this-device'
import { endAccount, startAccount } from '../src/state/account'
import { startDemo } from './support/demo'

jest.setTimeout(180_000)

let demo
beforeAll(async () => void (demo = await startDemo()))
afterAll(() => demo.stop())

test('a phone keeps one key a server in its keychain, through a sign-out', async () => {
  const join = () => withDeviceKey(deviceKey => joinAsGuest(http, 'Jo', deviceKey))
  await endAccount(demo.url)
  const first = await join()
  await startAccount(first)
  await leaveAccount()
  expect([device.secret, ...device.secrets.values()].join()).not.toContain(first.token)

  const second = await join()
  expect(second.user.id).not.toBe(first.user.id)
  expect(second.deviceKey).toBe(first.deviceKey)

  await endAccount('https://another.example')
  expect(await readDeviceKey()).toBeNull()
})
