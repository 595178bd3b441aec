import { expect, test } from 'vitest'
import { callAlert } from '@app/alerts/alert'
import { boardOf } from '@app/queue/board'
import { applyChange } from '@app/queue/changes'
import { stageAction } from '@app/queue/wording'
import { describeCall } from '@app/requests/wording'
import { describeNoQueue } from '@app/stage/wording'
import { describeBreak, isOnStage } from '@domain/on-stage'
import { whoSings } from '@domain/stage'

const instant = time => `2027-01-08T${time}:00.000Z`
const at = time => Date.parse(instant(time))

const slip = (id, status, fields = {}) => ({
  id,
  status,
  patronId: id,
  singerName: id,
  position: null,
  ...fields,
})

test('the stage button shows its outcome at once, and again changes nothing', () => {
  const night = [
    slip('Ann', 'sung', { onStage: true }),
    slip('Bo', 'upnext'),
    slip('Cy', 'accepted', { position: 1 }),
  ]
  const onStage = requests => requests.filter(request => request.onStage).map(({ id }) => id)
  const first = stageAction(boardOf(night, false))
  const after = applyChange(night, first.change)
  expect([first.label, onStage(after)]).toEqual(['Bo on stage and notify Cy', ['Bo']])

  const second = stageAction(boardOf(after, false))
  const last = applyChange(after, second.change)
  expect([second.label, onStage(last)]).toEqual(['Cy on stage', ['Cy']])
  expect(applyChange(last, first.change)).toEqual(last)
  expect(stageAction(boardOf(last, false))).toBeNull()
})

test('a called singer is sent to the stage only when it is free', () => {
  const call = { calledAt: instant('21:00'), songAhead: true }
  const inBreak = { calledAt: instant('21:00'), breakEndsAt: instant('21:10') }
  expect(describeCall(call, at('21:03'))).toBe('You sing after this song.')
  expect(describeCall({ ...inBreak, answer: 'coming' }, at('21:09'))).toBe(
    'You sing first after the break. The host knows you are coming.',
  )
  expect(describeCall(call, at('21:15'))).toBe('Head for the stage')
  expect(describeCall(inBreak, at('21:10'))).toBe('Head for the stage')
  expect(callAlert({ ...call, title: 'Daisy Bell', keyChange: 2 }).body).toBe(
    'You sing after this song. Daisy Bell, key +2',
  )
})

test('a screen that hears nothing more ends the song and the break by its own clock', () => {
  const request = { onStage: true, onStageUntil: instant('21:15') }
  const venue = { session: { breakEndsAt: instant('21:15') }, utcOffsetMin: 60 }
  const shownAt = time => [isOnStage(request, at(time)), describeBreak(venue, at(time))]
  expect(shownAt('21:14')).toEqual([true, 'On a break until 22:15'])
  expect(shownAt('21:15')).toEqual([false, null])
})

test('the stage screen words a namesake, and the next opening', () => {
  expect(whoSings({ singerName: 'John', namesake: 2, partnerName: 'Sam' })).toBe('John (2) & Sam')
  const opens = { at: instant('19:30'), utcOffsetMin: 0, twelveHour: false }
  expect(describeNoQueue({ opens }, at('10:00')).title).toBe('Requests open at 19:30')
  expect(describeNoQueue({ opens }, Date.parse('2027-01-06T22:00Z'))).toEqual({
    title: 'Requests are closed',
    message: 'They open on Friday at 19:30.',
  })
})
