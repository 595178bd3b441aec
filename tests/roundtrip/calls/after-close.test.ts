import { expect, test } from 'vitest'
import { callAgain } from '@app/queue/calling/api'
import { changeRequest } from '@app/requests/api'
import { RINGS_AFTER_CLOSE_FOR } from '../../../src/domain/call'
import { MINUTE } from '../../../src/domain/time'
import { missedEvents } from '../../../src/server/night/calls'
import { hostOf, phoneOf, soon } from '../../support/live'
import { newGuest, openNight } from '../../support/scene'
import { startServer } from '../../support/server'

async function calledAtClose() {
  const server = await startServer()
  const night = await openNight(server)
  const singer = await newGuest(server)
  await night.queueUp(singer)
  const request = await hostOf(server, night).callNext()
  const change = action => night.host.http.post(`/sessions/${night.session.id}/${action}`)
  const passTime = ms => server.setTime(server.context.now() + ms)
  return { server, night, singer, request, change, passTime }
}

test('a call rings for ten minutes after the close, and the turn outlasts it', async () => {
  const { server, night, singer, request, change, passTime } = await calledAtClose()
  await change('close')
  passTime(RINGS_AFTER_CLOSE_FOR - MINUTE)
  await callAgain(night.host.http, request.id)
  const phone = await phoneOf(server, singer)
  await soon(phone.calls).toHaveLength(1)

  passTime(MINUTE)
  for (const isApp of [true, false]) {
    expect(await missedEvents(server.context, singer.user.id, isApp)).toEqual([])
  }
  await expect(callAgain(night.host.http, request.id)).rejects.toMatchObject({ code: 'night_over' })
  phone.network.drop()
  await soon(() => phone.showing).toEqual([])
  expect((await changeRequest(night.host.http, request.id, { status: 'sung' })).status).toBe('sung')
})

test('the called singer hears of the close, and of the night being opened again', async () => {
  const { server, night, singer, request, change, passTime } = await calledAtClose()
  const phone = await phoneOf(server, singer)
  const changes = () => phone.events.filter(({ type }) => type === 'status')
  await change('close')
  await soon(changes).toHaveLength(1)
  await change('open')
  await soon(changes).toHaveLength(2)

  passTime(RINGS_AFTER_CLOSE_FOR)
  await callAgain(night.host.http, request.id)
  await soon(phone.calls).toHaveLength(2)
})
