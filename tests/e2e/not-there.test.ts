import { test } from 'vitest'
import { expectAccessible } from '../support/accessibility'
import { button, openApp, see } from '../support/browser'
import { expectQueue, nightWith } from '../support/queue-night'

test('a called singer goes away and comes back, and the host skips a no-show', async () => {
  const { server, guests, openQueue } = await nightWith(['Ann', 'Bo', 'Cy', 'Di', 'Ed'])
  const desk = await openQueue()
  const phone = await openApp(server, { as: guests[0], path: 'requests' })
  await see(phone, 'Position 1')

  await button(desk, 'Notify next: Ann').click()
  const call = phone.getByRole('dialog', { name: "You're up next" })
  await button(call, "Can't make it").click()
  const offer = phone.getByRole('dialog', { name: /^Sing .* later\?$/ })
  await button(offer, "I'm away for now").click()
  await see(desk, 'Ann could not make it and is away')
  await see(phone, 'You are marked away')
  await expectAccessible(desk)
  await expectAccessible(phone)

  await button(desk, 'Notify next: Bo').click()
  await button(desk, 'Skip Bo').click()
  await button(desk, 'Skip them').click()
  await see(desk, 'Up next: Cy')
  await expectQueue(desk, ['Ann', 'Di', 'Ed', 'Bo'])

  await button(phone, "I'm back").click()
  await button(desk, 'Mark sung and notify Ann').waitFor()
  await button(phone, 'Let two go ahead').click()
  await see(phone, 'Position 3')
  await expectQueue(desk, ['Di', 'Ed', 'Ann', 'Bo'])
})
