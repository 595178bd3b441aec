import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { lazy, Suspense, type ReactElement } from 'react'
import { useAccount } from '../../state/account'
// Not lazy, since signing out leads here and must work offline.
import Welcome from '../account/WelcomeScreen'
import { Glow } from '../kit/Glow'
import { LoadingState } from '../kit/States'
import { homeOf, type Routes } from './routes'
import { ScreenBoundary } from './ScreenBoundary'

// A browser fetches a screen when it is first opened, so patrons never load the host's.
const SignIn = lazy(() => import('../account/SignInScreen'))
const SignUp = lazy(() => import('../account/SignUpScreen'))
const ResetPassword = lazy(() => import('../account/ResetPasswordScreen'))
const Federated = lazy(() => import('../account/FederatedScreen'))
const Join = lazy(() => import('../account/JoinScreen'))
const Settings = lazy(() => import('../account/SettingsScreen'))
const Diagnostics = lazy(() => import('../account/DiagnosticsScreen'))
const Subscription = lazy(() => import('../account/SubscriptionScreen'))
const VenueMap = lazy(() => import('../patron/MapScreen'))
const VenueDetail = lazy(() => import('../patron/VenueDetailScreen'))
const SongbookBrowser = lazy(() => import('../patron/SongbookBrowserScreen'))
const MyRequests = lazy(() => import('../patron/MyRequestsScreen'))
const Waiting = lazy(() => import('../patron/WaitingScreen'))
const Dashboard = lazy(() => import('../host/DashboardScreen'))
const Queue = lazy(() => import('../host/QueueScreen'))
const Singers = lazy(() => import('../host/SingersScreen'))
const Stage = lazy(() => import('../host/StageScreen'))
const Venues = lazy(() => import('../host/VenuesScreen'))
const VenueForm = lazy(() => import('../host/VenueFormScreen'))
const Poster = lazy(() => import('../host/PosterScreen'))
const Songbook = lazy(() => import('../host/SongbookScreen'))
const Import = lazy(() => import('../host/ImportScreen'))

const Stack = createNativeStackNavigator<Routes>()

const guarded = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenBoundary>
    <Suspense
      fallback={
        <>
          <Glow />
          <LoadingState />
        </>
      }
    >
      {children}
    </Suspense>
  </ScreenBoundary>
)

export function Navigator(): ReactElement {
  const user = useAccount(account => account.user)
  return (
    <Stack.Navigator
      initialRouteName={homeOf(user)}
      screenOptions={{ headerShown: false }}
      screenLayout={guarded}
    >
      {user ? (
        <>
          <Stack.Screen name="Map" component={VenueMap} />
          <Stack.Screen name="VenueDetail" component={VenueDetail} />
          <Stack.Screen name="SongbookBrowser" component={SongbookBrowser} />
          <Stack.Screen name="MyRequests" component={MyRequests} />
          <Stack.Screen name="Waiting" component={Waiting} />
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={Welcome} />
          <Stack.Screen name="SignIn" component={SignIn} />
          <Stack.Screen name="SignUp" component={SignUp} />
          <Stack.Screen name="ResetPassword" component={ResetPassword} />
          <Stack.Screen name="Federated" component={Federated} />
          <Stack.Screen name="SongbookBrowser" component={Join} />
        </>
      )}
      {user?.role === 'host' && (
        <>
          <Stack.Screen name="Dashboard" component={Dashboard} />
          <Stack.Screen name="Queue" component={Queue} />
          <Stack.Screen name="Singers" component={Singers} />
          <Stack.Screen name="Venues" component={Venues} />
          <Stack.Screen name="VenueForm" component={VenueForm} />
          <Stack.Screen name="Songbook" component={Songbook} />
          <Stack.Screen name="Import" component={Import} />
          <Stack.Screen name="Subscription" component={Subscription} />
        </>
      )}
      <Stack.Screen name="Settings" component={Settings} />
      <Stack.Screen name="Diagnostics" component={Diagnostics} />
      <Stack.Screen name="Poster" component={Poster} />
      <Stack.Screen name="Stage" component={Stage} />
    </Stack.Navigator>
  )
}
