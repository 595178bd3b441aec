import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo, type ReactElement } from 'react'
import { View } from 'react-native'
import { LiveAlerts } from '@app/alerts/LiveAlerts'
import { StatusBar } from '@app/platform/status-bar'
import { DialogHost } from '@app/ui/kit/Dialog'
import { guardLastTap } from '@app/ui/kit/tap-guard'
import { ToastHost } from '@app/ui/kit/Toast'
import { navigationRef } from '@app/ui/routes'
import { useColors, useScheme } from '@app/ui/theme'
import { useOpening } from './linking'
import { Navigator } from './Navigator'
import { SideMenu } from './SideMenu'

/** The up-next alert owns the tab's title. */
const FIXED_TITLE = { enabled: false }

/** The screens, and what lies over all of them. It is mounted afresh for each account. */
export function Shell(): ReactElement {
  const scheme = useScheme()
  const colors = useColors()
  const opening = useOpening()
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme
    return { ...base, colors: { ...base.colors, background: colors.ground } }
  }, [scheme, colors])

  return (
    <View style={{ flex: 1, backgroundColor: colors.ground }}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        {...opening}
        onReady={guardLastTap}
        onStateChange={guardLastTap}
        documentTitle={FIXED_TITLE}
      >
        <Navigator />
      </NavigationContainer>
      <SideMenu />
      <LiveAlerts />
      <ToastHost />
      <DialogHost />
    </View>
  )
}
