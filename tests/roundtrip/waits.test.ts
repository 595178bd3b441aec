import { expect, test } from 'vitest'
import { MINUTE, toInstant } from '@domain/time'
import { expectedCall, expectedSong, forecastOf } from '@domain/wait'
import { queueOf } from '@domain/queue'
import { fetchSessionRequests, notifyNext } from '@app/queue/api'
import { newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const TURN = 4.5

async function queueOfFour() {
  const server = await startServer()
  const night = await openNight(server)
  const { http } = night.host
  const sessionId = night.session.id
  const singers = []
  for (const name of ['Ann', 'Bo', 'Cy', 'Di']) {
    singers.push(await newGuest(server, name))
    await night.queueUp(singers.at(-1), singers.length)
  }
  const queue = async () => queueOf(await fetchSessionRequests(http, sessionId))
  const inMinutes = time => Math.round(((time - server.context.now()) / MINUTE) * 2) / 2 + 0
  const minutesTo = async expected =>
    (await queue()).map(request => {
      const time = expected(request, server.context.now())
      return time && inMinutes(time)
    })
  const finish = async () => inMinutes(forecastOf(await queue(), server.context.now()).finishAt)
  const pass = minutes => server.setTime(server.context.now() + minutes * MINUTE)
  const call = (sung?, onStage?) =>
    notifyNext(http, { sessionId, sungRequestId: sung?.id, onStage })
  return { server, http, sessionId, singers, queue, minutesTo, finish, pass, call }
}

test("the time to sing follows the host's rhythm, and the call comes a song before it", async () => {
  const { minutesTo, finish, pass, call } = await queueOfFour()
  const ann = await call()
  expect(await minutesTo(expectedSong)).toEqual([TURN, 2 * TURN, 3 * TURN])

  const bo = await call(ann, true)
  expect(await minutesTo(expectedCall)).toEqual([TURN, 2 * TURN])
  expect(await minutesTo(expectedSong)).toEqual([2 * TURN, 3 * TURN])
  expect(await finish()).toBe(4 * TURN)

  pass(TURN)
  await call(bo)
  expect(await minutesTo(expectedSong)).toEqual([TURN])
})

test('a break moves every wait, and does not count towards the pace', async () => {
  const { server, http, sessionId, minutesTo, pass, call } = await queueOfFour()
  const ann = await call()
  const endsAt = toInstant(server.context.now() + 10 * MINUTE)
  await http.put(`/sessions/${sessionId}/break`, { endsAt })
  expect(await minutesTo(expectedSong)).toEqual([10 + TURN, 10 + 2 * TURN, 10 + 3 * TURN])

  pass(12)
  await call(ann)
  expect(await minutesTo(expectedSong)).toEqual([TURN, 2 * TURN])
})

test('a singer who is away has no time, and is ahead of nobody', async () => {
  const { http, sessionId, singers, queue, minutesTo, finish } = await queueOfFour()
  await http.put(`/sessions/${sessionId}/away/${singers[1].user.id}`)
  expect(await minutesTo(expectedSong)).toEqual([0, null, TURN, 2 * TURN])
  expect((await queue()).map(({ turnsAhead }) => turnsAhead)).toEqual([0, 1, 1, 2])
  expect(await finish()).toBe(4 * TURN)
})

test('the heads-up is kept with the account, from one to five singers ahead', async () => {
  const { http } = await newGuest(await startServer())
  await http.patch('/me', { headsUpAt: 5 })
  await http.patch('/me', { displayName: 'Al' })
  for (const headsUpAt of [0, 6, 1.5])
    await expect(http.patch('/me', { headsUpAt })).rejects.toMatchObject({ status: 400 })
  expect(await http.get('/me')).toMatchObject({ headsUpAt: 5 })
})
