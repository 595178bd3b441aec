import { screen } from '@testing-library/react-native'
import notifee from 'react-native-notify-kit'
import { MINUTE, toInstant } from '@domain/time'
import { displayed, REQUEST, signOut, startPhone } from './support/waiting-phone'

/** The reminder that the system holds now: the latest one, unless it was cancelled since. */
function reminder() {
  const { createTriggerNotification: create, cancelNotification: cancel } = notifee
  const cancels = cancel.mock.invocationCallOrder.filter(
    (_order, index) => cancel.mock.calls[index][0] === 'reminder',
  )
  const isHeld = create.mock.invocationCallOrder.at(-1) > (cancels.at(-1) ?? 0)
  return isHeld ? { ...create.mock.lastCall[0], ...create.mock.lastCall[1] } : null
}

const dueIn = minutes => ({ expectedAt: toInstant(Date.now() + minutes * MINUTE) })
const shortlyBefore = ({ expectedAt }) => Date.parse(expectedAt) - 2 * MINUTE

test('a call while the app still runs is a local notification with a sound', async () => {
  const phone = await startPhone()
  await phone.moveTo('background')
  await phone.call()
  expect(displayed('call')).toMatchObject([
    { title: "You're up next", body: 'Daisy <Bell> & Co, key +2', ios: { sound: 'default' } },
  ])
  expect(phone.acknowledgements()).not.toEqual([])
  expect(displayed('wait')).toEqual([])
})

test.each([
  ['active', false],
  ['inactive', true],
])('a call to an %s app has a banner: %s', async (state, banner) => {
  const phone = await startPhone()
  await phone.moveTo(state)
  await phone.call()
  expect(displayed('call')).toMatchObject([{ ios: { foregroundPresentationOptions: { banner } } }])
})

test('the reminder is worded as an estimate, and moves with it', async () => {
  const [first, later] = [dueIn(12), dueIn(20)]
  const phone = await startPhone([{ ...REQUEST, ...first }])
  expect(reminder()).toMatchObject({
    body: expect.stringContaining('This is an estimate'),
    timestamp: shortlyBefore(first),
  })
  await phone.setRequest(later)
  expect(reminder().timestamp).toBe(shortlyBefore(later))
})

test.each([
  ['the call comes', phone => phone.call()],
  ['the request is rejected', phone => phone.setRequest({ status: 'rejected', position: null })],
  ['the singer signs out', signOut],
])('the reminder is cancelled when %s', async (_when, happen) => {
  const phone = await startPhone([{ ...REQUEST, ...dueIn(12) }])
  expect(reminder()).not.toBeNull()
  await happen(phone)
  expect(reminder()).toBeNull()
})

test('reaching the top is a heads-up, not the full screen', async () => {
  const phone = await startPhone()
  await phone.setRequest({ position: 1 })
  expect(screen.getByText('Nearly your turn')).toBeTruthy()
  expect(screen.queryByText('On my way')).toBeNull()
  expect(displayed('top')).toHaveLength(1)
})
