import { render } from '@testing-library/react-native'
import { StatusBar, useStatusBarOptions } from '@app/platform/status-bar'

test('on iOS the topmost status bar reaches the native stack, and the one below returns', () => {
  let options
  function Screens({ theme, over }) {
    options = useStatusBarOptions()
    return (
      <>
        <StatusBar barStyle={theme} />
        {over && <StatusBar {...over} />}
      </>
    )
  }
  const { rerender } = render(<Screens theme="dark-content" />)
  expect(options).toEqual({ statusBarStyle: 'dark', statusBarHidden: false })

  rerender(<Screens theme="dark-content" over={{ barStyle: 'dark-content' }} />)
  rerender(<Screens theme="light-content" over={{ barStyle: 'dark-content' }} />)
  expect(options).toEqual({ statusBarStyle: 'dark', statusBarHidden: false })

  rerender(<Screens theme="light-content" over={{ hidden: true }} />)
  expect(options).toEqual({ statusBarStyle: 'light', statusBarHidden: true })

  rerender(<Screens theme="light-content" />)
  expect(options).toEqual({ statusBarStyle: 'light', statusBarHidden: false })
})
