import { expect, test } from 'vitest'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { changeRequest } from '@app/requests/api'
import { button, openApp, see } from '../support/browser'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

test('a partner with no account joins in one tap, is called in the key set at the booth, and declines', async () => {
  const server = await startServer()
  const { host, session, queueUp } = await openNight(server)
  const singer = await newGuest(server)
  const { id } = await queueUp(singer, 5, { partnerName: 'Sam' })
  const { secret } = await singer.http.post(`/requests/${id}/partner-link`)
  const phone = await openApp(server, { path: `together/${secret}` })
  await button(phone, 'Count me in').click()
  await see(phone, 'Position 1')
  expect(await button(phone, 'Cancel').count()).toBe(0)

  await notifyNext(host.http, { sessionId: session.id })
  const call = phone.getByRole('dialog', { name: "You're up next" })
  await see(call, 'Alex & Sam')
  await changeRequest(host.http, id, { keyChange: -1 })
  await see(call, 'one semitone lower')
  await button(call, "Can't make it").click()
  await expect
    .poll(() => fetchSessionRequests(host.http, session.id))
    .toMatchObject([{ status: 'upnext', call: { answer: null }, partner: { answer: 'declined' } }])
})
