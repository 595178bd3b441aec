import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { answerCall } from '@app/alerts/api'
import {
  declineInvitation,
  fetchPartnerInvitation,
  joinAsPartner,
  makePartnerLink,
} from '@app/my-requests/partner/api'
import { blockPatron, fetchSessionRequests, notifyNext, putBack } from '@app/queue/api'
import { changeRemarks } from '@app/queue/change-remarks'
import { changeRequest, fetchMyRequests, fetchPastSongs, submitOrAmend } from '@app/requests/api'
import { openEvents } from '../support/live'
import { refused } from '../support/refusal'
import { clientFor, newGuest, openNight } from '../support/scene'
import { startServer } from '../support/server'

const NOTE = 'A surprise for Sam'

async function setUp() {
  const server = await startServer()
  const night = await openNight(server)
  const { host, venue, session } = night
  const [singer, partner] = [await newGuest(server), await newGuest(server, 'Sam')]
  const duet = await night.queueUp(singer, 0, { partnerName: 'Sam', note: NOTE, keyChange: -2 })
  const { stageKey } = await host.http.post(`/venues/${venue.id}/stage-link`)
  return {
    ...night,
    server,
    singer,
    partner,
    duet,
    stranger: clientFor(server),
    secret: await makePartnerLink(singer.http, duet.id),
    onStage: async () =>
      (await host.http.get(`/stage/${stageKey}`)).next.map(turn => turn.partnerName),
    stored: async () => (await fetchSessionRequests(host.http, session.id))[0],
  }
}

test('a link shows the song and key, never the note, and works once', async () => {
  const { server, singer, partner, duet, stranger, secret } = await setUp()
  expect(await makePartnerLink(singer.http, duet.id)).toBe(secret)
  expect(await fetchPartnerInvitation(stranger, secret)).toEqual({
    venueName: 'Blue Mic',
    singerName: 'Alex',
    partnerName: 'Sam',
    artist: 'Traditional',
    title: 'Scarborough Fair',
    keyChange: -2,
  })
  await changeRequest(singer.http, duet.id, { note: `${NOTE}!` })
  await refused(joinAsPartner(singer.http, secret), 409)
  const seen = [
    await joinAsPartner(partner.http, secret),
    await joinAsPartner(partner.http, secret),
    ...(await fetchMyRequests(partner.http)),
  ]
  expect(seen).toMatchObject(Array(3).fill({ id: duet.id, asPartner: true, position: 1 }))
  for (const kept of [NOTE, singer.user.id, secret])
    expect(JSON.stringify(seen)).not.toContain(kept)

  await refused(fetchPartnerInvitation(stranger, secret), 404)
  await refused(declineInvitation(stranger, secret), 404)
  await refused(joinAsPartner((await newGuest(server)).http, secret), 404)
  await refused(makePartnerLink(singer.http, duet.id), 409)
})

test("it stays the singer's turn and limit", async () => {
  const { partner, duet, secret, request } = await setUp()
  await joinAsPartner(partner.http, secret)
  await refused(changeRequest(partner.http, duet.id, { status: 'cancelled' }), 404)
  await refused(makePartnerLink(partner.http, duet.id), 404)
  expect(await fetchPastSongs(partner.http)).toEqual([])
  for (const song of [0, 1, 2]) await request(partner, song)
  expect(await fetchMyRequests(partner.http)).toHaveLength(4)
})

test('a partner gets the call, and answers for themself', async () => {
  const { server, host, session, singer, partner, duet, secret, stored } = await setUp()
  await joinAsPartner(partner.http, secret)
  const phone = await openEvents(server, { token: partner.token })
  await notifyNext(host.http, { sessionId: session.id })
  await expect.poll(() => phone.events).toContainEqual({ type: 'upnext', requestId: duet.id })

  await answerCall(singer.http, duet.id, 'coming')
  expect(await fetchMyRequests(partner.http)).toMatchObject([{ call: { answer: null } }])
  await answerCall(partner.http, duet.id, 'coming')
  expect(changeRemarks(await stored())).toEqual(['Sam is on the way'])
  await answerCall(partner.http, duet.id, 'declined')
  expect(await stored()).toMatchObject({
    status: 'upnext',
    call: { answer: 'coming' },
    partner: { answer: 'declined' },
  })
  expect(await fetchMyRequests(partner.http)).toEqual([])
})

test('declining needs no account, and takes the name off the stage screen', async () => {
  const { singer, partner, duet, stranger, secret, onStage } = await setUp()
  expect(await onStage()).toEqual(['Sam'])
  await declineInvitation(stranger, secret)
  expect(await onStage()).toEqual([undefined])
  await refused(joinAsPartner(partner.http, secret), 404)
  await joinAsPartner(partner.http, await makePartnerLink(singer.http, duet.id))
  expect(await onStage()).toEqual(['Sam'])
})

test('another partner ends the link, and reaches the stage screen once approved', async () => {
  const { host, singer, partner, duet, secret, onStage, request } = await setUp()
  await joinAsPartner(partner.http, secret)
  await changeRequest(singer.http, duet.id, { partnerName: 'Jo' })
  expect(await fetchMyRequests(partner.http)).toEqual([])
  expect(await onStage()).toEqual(['Sam'])
  await changeRequest(host.http, duet.id, { partnerName: 'Jo' })

  const second = await request(singer, 1)
  await changeRequest(singer.http, second.id, { partnerName: 'Unseen' })
  await changeRequest(host.http, second.id, { status: 'accepted', shownName: 'Alex' })
  expect(await onStage()).toEqual(['Jo', undefined])
})

test('a partner follows a request that is put back, and leaves with their account', async () => {
  const { host, partner, duet, secret, stored } = await setUp()
  await joinAsPartner(partner.http, secret)
  await changeRequest(host.http, duet.id, { status: 'cancelled' })
  const { id } = await putBack(host.http, duet.id, { id: randomUUID() })
  expect(await fetchMyRequests(partner.http)).toMatchObject([{ id, status: 'accepted' }])
  await partner.http.delete('/me')
  expect(await stored()).toMatchObject({ id, position: 1, partner: { answer: 'declined' } })
})

test('a blocked patron cannot join, and a link ends with its request', async () => {
  const { host, singer, partner, duet, stranger, secret, request } = await setUp()
  await request(partner, 1)
  await blockPatron(host.http, partner.user.id)
  await refused(joinAsPartner(partner.http, secret), 409)
  await changeRequest(singer.http, duet.id, { status: 'cancelled' })
  await refused(fetchPartnerInvitation(stranger, secret), 404)
})

test('a second try that has gained a partner changes the request that the first one made', async () => {
  const { session, songs, partner } = await setUp()
  const sent = {
    id: randomUUID(),
    sessionId: session.id,
    songId: songs[1].id,
    keyChange: 0,
    note: '',
  }
  await submitOrAmend(partner.http, sent)
  const amended = await submitOrAmend(partner.http, { ...sent, partnerName: 'Jo' })
  expect(amended).toMatchObject({ id: sent.id, partner: { name: 'Jo' } })
})
