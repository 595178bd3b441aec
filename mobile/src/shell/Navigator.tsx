import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, useEffect, type ReactElement, type ReactNode } from 'react'
import { isStaff } from '@domain/helper'
import Join from '@app/account/sign-in/JoinScreen'
import Welcome from '@app/account/sign-in/WelcomeScreen'
import { useAccount } from '@app/api/current-account'
import { log } from '@app/lib/log'
import { restartPage } from '@app/platform/restart-page'
import { createScreenStack } from '@app/platform/screen-stack'
import { useStatusBarOptions } from '@app/platform/status-bar'
import SongbookBrowser from '@app/requests/browser/SongbookBrowserScreen'
import { Button } from '@app/ui/kit/Button'
import { Glow } from '@app/ui/kit/Glow'
import { onDemand, OnDemandScreens } from '@app/ui/kit/on-demand'
import { EmptyState, LoadingState } from '@app/ui/kit/States'
import { homeOf, navigationRef, type Routes } from '@app/ui/routes'
import { watchEndOfHelping } from './end-of-helping'
import { watchMissingSocket } from './missing-socket'

const LOADING = (
  <>
    <Glow />
    <LoadingState />
  </>
)

// A browser fetches these when first opened, so patrons never load the host's. The other three are
// in the first download: a poster's link leads to Join and the book, and signing out to Welcome.
const screens = {
  SignIn: onDemand(() => import('@app/account/sign-in/SignInScreen'), LOADING),
  SignUp: onDemand(() => import('@app/account/sign-in/SignUpScreen'), LOADING),
  ResetPassword: onDemand(() => import('@app/account/sign-in/ResetPasswordScreen'), LOADING),
  Federated: onDemand(() => import('@app/account/sign-in/FederatedScreen'), LOADING),
  Settings: onDemand(() => import('@app/settings/SettingsScreen'), LOADING),
  Diagnostics: onDemand(() => import('@app/settings/DiagnosticsScreen'), LOADING),
  Subscription: onDemand(() => import('@app/settings/SubscriptionScreen'), LOADING),
  Map: onDemand(() => import('@app/venues/finder/MapScreen'), LOADING),
  VenueDetail: onDemand(() => import('@app/venues/VenueDetailScreen'), LOADING),
  MyRequests: onDemand(() => import('@app/my-requests/MyRequestsScreen'), LOADING),
  ShownQueue: onDemand(() => import('@app/my-requests/tonight/ShownQueueScreen'), LOADING),
  Waiting: onDemand(() => import('@app/my-requests/WaitingScreen'), LOADING),
  Partner: onDemand(() => import('@app/my-requests/partner/PartnerScreen'), LOADING),
  Dashboard: onDemand(() => import('@app/dashboard/DashboardScreen'), LOADING),
  Queue: onDemand(() => import('@app/queue/QueueScreen'), LOADING),
  Singers: onDemand(() => import('@app/queue/singers/SingersScreen'), LOADING),
  Stage: onDemand(() => import('@app/stage/StageScreen'), LOADING),
  Calendar: onDemand(() => import('@app/venues/calendar/CalendarScreen'), LOADING),
  Venues: onDemand(() => import('@app/venues/manage/VenuesScreen'), LOADING),
  VenueForm: onDemand(() => import('@app/venues/manage/VenueFormScreen'), LOADING),
  Helpers: onDemand(() => import('@app/venues/helpers/HelpersScreen'), LOADING),
  HelperInvitation: onDemand(() => import('@app/venues/helpers/AcceptScreen'), LOADING),
  HostPhone: onDemand(() => import('@app/venues/helpers/HostPhoneScreen'), LOADING),
  Helping: onDemand(() => import('@app/dashboard/HelpingScreen'), LOADING),
  PastNights: onDemand(() => import('@app/night/past/PastNightsScreen'), LOADING),
  PastNight: onDemand(() => import('@app/night/past/PastNightScreen'), LOADING),
  ShortCode: onDemand(() => import('@app/connect/ShortCodeScreen'), LOADING),
  PhoneCheck: onDemand(() => import('@app/connect/PhoneCheckScreen'), LOADING),
  ConnectPhones: onDemand(
    () => import('@app/dashboard/connect-phones/ConnectPhonesScreen'),
    LOADING,
  ),
  Poster: onDemand(() => import('@app/venues/poster/PosterScreen'), LOADING),
  Songbook: onDemand(() => import('@app/songbook/manage/SongbookScreen'), LOADING),
  Tidy: onDemand(() => import('@app/songbook/manage/tidying/TidyScreen'), LOADING),
  HiddenSongs: onDemand(() => import('@app/songbook/manage/hiding/HiddenSongsScreen'), LOADING),
  Openkj: onDemand(() => import('@app/openkj/OpenkjScreen'), LOADING),
  UploadReview: onDemand(() => import('@app/openkj/upload/UploadReviewScreen'), LOADING),
  Import: onDemand(() => import('@app/songbook/manage/import/ImportScreen'), LOADING),
}

const Stack = createScreenStack<Routes>()

const withBoundary = ({ children }: { children: ReactElement }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
)

export function Navigator(): ReactElement {
  const user = useAccount(account => account.user)
  const statusBar = useStatusBarOptions()
  useEffect(watchEndOfHelping, [])
  useEffect(watchMissingSocket, [])
  return (
    <OnDemandScreens value={screens}>
      <Stack.Navigator
        initialRouteName={homeOf(user)}
        screenOptions={{ headerShown: false, ...statusBar }}
        screenLayout={withBoundary}
      >
        {user ? (
          <>
            <Stack.Screen name="Map" component={screens.Map} />
            <Stack.Screen name="VenueDetail" component={screens.VenueDetail} />
            <Stack.Screen name="SongbookBrowser" component={SongbookBrowser} />
            <Stack.Screen name="MyRequests" component={screens.MyRequests} />
            <Stack.Screen name="ShownQueue" component={screens.ShownQueue} />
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
            <Stack.Screen name="ConnectPhones" component={screens.ConnectPhones} />
            <Stack.Screen name="Calendar" component={screens.Calendar} />
            <Stack.Screen name="Venues" component={screens.Venues} />
            <Stack.Screen name="VenueForm" component={screens.VenueForm} />
            <Stack.Screen name="Helpers" component={screens.Helpers} />
            <Stack.Screen name="PastNights" component={screens.PastNights} />
            <Stack.Screen name="PastNight" component={screens.PastNight} />
            <Stack.Screen name="Songbook" component={screens.Songbook} />
            <Stack.Screen name="Tidy" component={screens.Tidy} />
            <Stack.Screen name="HiddenSongs" component={screens.HiddenSongs} />
            <Stack.Screen name="Import" component={screens.Import} />
            <Stack.Screen name="Openkj" component={screens.Openkj} />
            <Stack.Screen name="UploadReview" component={screens.UploadReview} />
            <Stack.Screen name="Subscription" component={screens.Subscription} />
          </>
        )}
        {isStaff(user) && (
          <>
            <Stack.Screen name="Queue" component={screens.Queue} />
            <Stack.Screen name="Singers" component={screens.Singers} />
          </>
        )}
        {user?.helpsAt && <Stack.Screen name="Helping" component={screens.Helping} />}
        <Stack.Screen name="HelperInvitation" component={screens.HelperInvitation} />
        <Stack.Screen name="HostPhone" component={screens.HostPhone} />
        <Stack.Screen name="Settings" component={screens.Settings} />
        <Stack.Screen name="Diagnostics" component={screens.Diagnostics} />
        <Stack.Screen name="ShortCode" component={screens.ShortCode} />
        <Stack.Screen name="PhoneCheck" component={screens.PhoneCheck} />
        <Stack.Screen name="Poster" component={screens.Poster} />
        <Stack.Screen name="Partner" component={screens.Partner} />
        <Stack.Screen name="Stage" component={screens.Stage} />
      </Stack.Navigator>
    </OnDemandScreens>
  )
}

/** Keeps one broken screen, or one that a browser could not fetch, from blanking the app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false }

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true }
  }

  componentDidCatch(error: Error): void {
    log(`A screen failed: ${error.message}`)
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return (
      <EmptyState
        icon={CircleAlert}
        title="This screen could not be shown"
        message="Check your connection and try again. Your requests are safe."
      >
        <Button label="Try again" onPress={() => this.setState({ failed: false }, restartPage)} />
        {navigationRef.canGoBack() && (
          <Button label="Go back" look="bare" onPress={() => navigationRef.goBack()} />
        )}
      </EmptyState>
    )
  }
}
