import { device } from './support/phone'
import { joinAsGuest } from '@app/account/api'
import { http } from '@app/api/client'
import { leaveAccount, readDeviceKey, withDeviceKey } from '@app/account/this-device'
import { endAccount, startAccount } from '@app/api/current-account'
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
