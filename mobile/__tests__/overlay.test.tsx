import { act, render, screen } from '@testing-library/react-native'
import { Keyboard, Text, View } from 'react-native'
import { Overlay } from '@app/platform/Overlay'
import { withSystemSheet } from '@app/platform/system-sheet'

const overlays = (...labels) => (
  <View>
    {labels.map(label => (
      <Overlay key={label} label={label} onClose={() => {}}>
        <Text>{label}</Text>
      </Overlay>
    ))}
  </View>
)

test('an overlay puts away the keyboard of the screen under it', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss')
  render(overlays('Sheet'))
  expect(dismiss).toHaveBeenCalledTimes(1)
})

test('a sheet stands aside for a system picker, and a call that comes meanwhile does not', async () => {
  let finish
  render(overlays('Sheet'))
  act(() => void withSystemSheet(() => new Promise(resolve => (finish = resolve))))
  screen.rerender(overlays('Sheet', 'Call'))
  expect(screen.getByText('Sheet', { includeHiddenElements: true })).not.toBeVisible()
  expect(screen.getByText('Call')).toBeVisible()

  await act(async () => finish())
  expect(screen.getByText('Sheet')).toBeVisible()
})
