import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { redeemHandOverCode } from '@app/my-requests/tonight/api'
import * as queue from '@app/queue/api'
import { issueHandOverCode } from '@app/queue/rotation/api'
import { changeRequest, submitRequest } from '@app/requests/api'
import { otherOf, pick, sendSwap } from './actions'

export const outcomeOf = call =>
  call.then(
    () => 200,
    error => error.status,
  )

/** Each rival is `[its call, what the model says of it]`. One that got through must have been first. */
async function race(...rivals) {
  const outcomes = await Promise.all(rivals.map(([call]) => outcomeOf(call())))
  const played = rivals.map(([, apply], index) => ({ apply, outcome: outcomes[index] }))
  for (const { apply, outcome } of played.toSorted((one, other) => one.outcome - other.outcome))
    expect(outcome).toBe(apply() ? 200 : 409)
}

const songChange = (model, request, song) => [
  () => changeRequest(request.patron.http, request.id, { songId: song.id }),
  () => model.setSong(request, song, false),
]

/** Calls that are sent together. The server picks their order, and must then have kept the rules. */
export const RACES = {
  /** The top singer changes their song, or swaps it, just as the host calls it. */
  async lastMoment([first, second], { model, sessionId, songs, devices: [host] }) {
    const [top] = model.night.queue
    if (!top) return
    const other = first % 2 && otherOf(model, top)
    await race(
      other
        ? [() => sendSwap(other, top), () => model.swap(other, top)]
        : songChange(model, top, pick(songs, second)),
      [
        () => queue.notifyNext(host, { sessionId, requestId: top.id }),
        () => model.notifyNext({ requestId: top.id }),
      ],
    )
  },

  async sameSongTwice([first, second], { model, songs }) {
    const one = pick(model.waiting(), first)
    if (!one) return
    const theirs = model.waiting().filter(({ patron }) => patron === one.patron)
    await race(...theirs.map(request => songChange(model, request, pick(songs, second))))
  },

  async rush([first, second], { model, sessionId, patrons, songs, devices: [host] }) {
    const asked = [0, 0, 1, 1, 2].map((offset, index) => ({
      id: randomUUID(),
      patron: pick(patrons, first + offset),
      song: pick(songs, second + index),
      keyChange: 0,
    }))
    const outcomes = await Promise.all(
      asked.map(({ id, patron, song }) =>
        outcomeOf(
          submitRequest(patron.http, { id, sessionId, songId: song.id, keyChange: 0, note: '' }),
        ),
      ),
    )
    const stored = (await queue.fetchSessionRequests(host, sessionId)).map(({ id }) => id)
    const turnOf = ({ id }) => [...stored, id].indexOf(id)
    for (const request of asked.toSorted((one, other) => turnOf(one) - turnOf(other)))
      expect(outcomes[asked.indexOf(request)]).toBe(model.submit(request) ? 200 : 409)
  },

  async handOver([first, second], { model, patrons, devices: [host] }) {
    const request = pick(model.night.requests.slice(-15), first)
    if (!request) return
    const from = request.patron
    const issuing = issueHandOverCode(host, request.id)
    const mayIssue = model.night.open && !model.blocked.has(from)
    expect(await outcomeOf(issuing)).toBe(mayIssue ? 200 : 409)
    if (!mayIssue) return

    const { code } = await issuing
    const phones = [pick(patrons, second), pick(patrons, second + 1)]
    const outcomes = await Promise.all(
      phones.map(({ http }) => outcomeOf(redeemHandOverCode(http, code))),
    )
    for (const [index, phone] of phones.entries())
      if (outcomes[index] === 409) expect(model.handOver(from, phone)).toBe(false)
    const winner = phones[outcomes.indexOf(200)]
    if (winner) expect(model.handOver(from, winner)).toBe(true)
    // A phone may be out of tries, and the code is spent only if the other one had it first.
    const losers = outcomes.filter((_outcome, index) => phones[index] !== winner)
    for (const outcome of losers) expect([409, 429, winner && 403]).toContain(outcome)
  },
}
