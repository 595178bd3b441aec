import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useStatusBarOptions } from '../../platform/status-bar'
import { useAccount } from '../../state/account'
// In the first download: a poster's link leads to Join and the book, and signing out to Welcome.
import Join from '../account/JoinScreen'
import Welcome from '../account/WelcomeScreen'
import SongbookBrowser from '../patron/SongbookBrowserScreen'
import { homeOf, type Routes } from './routes'
import { ScreenBoundary } from './ScreenBoundary'
import * as screens from './screens'

const Stack = createNativeStackNavigator<Routes>()

const guarded = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
)

export function Navigator(): ReactElement {
  const user = useAccount(account => account.user)
  const statusBar = useStatusBarOptions()
  return (
    <Stack.Navigator
      initialRouteName={homeOf(user)}
      screenOptions={{ headerShown: false, ...statusBar }}
      screenLayout={guarded}
    >
      {user ? (
        <>
          <Stack.Screen name="Map" component={screens.VenueMap} />
          <Stack.Screen name="VenueDetail" component={screens.VenueDetail} />
          <Stack.Screen name="SongbookBrowser" component={SongbookBrowser} />
          <Stack.Screen name="MyRequests" component={screens.MyRequests} />
          <Stack.Screen name="Waiting" component={screens.Waiting} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={Welcome} />
          <Stack.Screen name="SignIn" component={screens.SignIn} />
          <Stack.Screen name="SignUp" component={screens.SignUp} />
          <Stack.Screen name="ResetPassword" component={screens.ResetPassword} />
          <Stack.Screen name="Federated" component={screens.Federated} />
          <Stack.Screen name="SongbookBrowser" component={Join} />
        </>
      )}
      {user?.role === 'host' && (
        <>
          <Stack.Screen name="Dashboard" component={screens.Dashboard} />
          <Stack.Screen name="Queue" component={screens.Queue} />
          <Stack.Screen name="Singers" component={screens.Singers} />
          <Stack.Screen name="Venues" component={screens.Venues} />
          <Stack.Screen name="VenueForm" component={screens.VenueForm} />
          <Stack.Screen name="Songbook" component={screens.Songbook} />
          <Stack.Screen name="Import" component={screens.Import} />
          <Stack.Screen name="Subscription" component={screens.Subscription} />
        </>
      )}
      <Stack.Screen name="Settings" component={screens.Settings} />
      <Stack.Screen name="Diagnostics" component={screens.Diagnostics} />
      <Stack.Screen name="Poster" component={screens.Poster} />
      <Stack.Screen name="Stage" component={screens.Stage} />
    </Stack.Navigator>
  )
}
