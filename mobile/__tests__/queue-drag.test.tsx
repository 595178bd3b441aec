// The drag on its native path. FlashList's own mock makes every entry 100 points high.
import './support/phone'
import { act, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { createGestureController } from 'react-native-gesture-handler/jest-utils'
import { QueueActionsContext } from '@app/queue/actions'
import { boardOf } from '@app/queue/board'
import { Pane } from '@app/queue/list/Pane'

jest.mock('@app/openkj/InOpenkj', () => ({ OpenkjMark: () => null }))
jest.mock('@app/queue/calling/ReachMark', () => ({ ReachMark: () => null }))
jest.mock('@app/queue/list/Lines', () => ({ Wait: () => null, Finish: () => null }))
jest.mock('@app/queue/hooks', () => ({ useFairOrder: () => ({}) }))

const requests = ['Ann', 'Bo', 'Cy'].map((singerName, index) => ({
  id: singerName,
  patronId: singerName,
  singerName,
  status: 'accepted',
  position: index + 1,
  songSnapshot: { artist: 'Traditional', title: 'Danny Boy', code: null },
  keyChange: 0,
  note: '',
  repeat: null,
}))

/** Lifts the last row, whose grip is the last to take the gesture's id, two rows up. */
async function liftLastRow() {
  const actions = { move: jest.fn(), setDragging: jest.fn() }
  render(
    <GestureHandlerRootView>
      <QueueActionsContext value={actions}>
        <Pane entries={boardOf(requests, true).panes[1]} shift={{ keys: new Set() }} />
      </QueueActionsContext>
    </GestureHandlerRootView>,
  )
  await screen.findByText('Cy')
  const finger = createGestureController('drag')
  await act(async () => {
    finger.begin({ absoluteY: 350 })
    finger.activate({ absoluteY: 345 })
    finger.update({ absoluteY: 150 })
  })
  expect(actions.setDragging).toHaveBeenLastCalledWith(true)
  return { actions, finger }
}

test('a dropped row takes the position under the finger', async () => {
  const { actions, finger } = await liftLastRow()
  await act(async () => finger.end())
  expect(actions.move.mock.calls).toEqual([['Cy', 1]])
  expect(actions.setDragging).toHaveBeenLastCalledWith(false)
})

test('a drag that the system takes over moves nothing', async () => {
  const { actions, finger } = await liftLastRow()
  await act(async () => finger.cancel())
  expect(actions.move).not.toHaveBeenCalled()
  expect(actions.setDragging).toHaveBeenLastCalledWith(false)
})
