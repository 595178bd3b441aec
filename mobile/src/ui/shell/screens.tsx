// A browser fetches a screen when it is first opened, so patrons never load the host's.
import { Glow } from '../kit/Glow'
import { onDemand } from '../kit/on-demand'
import { LoadingState } from '../kit/States'

const LOADING = (
  <>
    <Glow />
    <LoadingState />
  </>
)

export const SignIn = onDemand(() => import('../account/SignInScreen'), LOADING)
export const SignUp = onDemand(() => import('../account/SignUpScreen'), LOADING)
export const ResetPassword = onDemand(() => import('../account/ResetPasswordScreen'), LOADING)
export const Federated = onDemand(() => import('../account/FederatedScreen'), LOADING)
export const Settings = onDemand(() => import('../account/SettingsScreen'), LOADING)
export const Diagnostics = onDemand(() => import('../account/DiagnosticsScreen'), LOADING)
export const Subscription = onDemand(() => import('../account/SubscriptionScreen'), LOADING)
export const VenueMap = onDemand(() => import('../patron/MapScreen'), LOADING)
export const VenueDetail = onDemand(() => import('../patron/VenueDetailScreen'), LOADING)
export const MyRequests = onDemand(() => import('../patron/MyRequestsScreen'), LOADING)
export const Waiting = onDemand(() => import('../patron/WaitingScreen'), LOADING)
export const Dashboard = onDemand(() => import('../host/DashboardScreen'), LOADING)
export const Queue = onDemand(() => import('../host/QueueScreen'), LOADING)
export const Singers = onDemand(() => import('../host/SingersScreen'), LOADING)
export const Stage = onDemand(() => import('../host/StageScreen'), LOADING)
export const Venues = onDemand(() => import('../host/VenuesScreen'), LOADING)
export const VenueForm = onDemand(() => import('../host/VenueFormScreen'), LOADING)
export const Poster = onDemand(() => import('../host/PosterScreen'), LOADING)
export const Songbook = onDemand(() => import('../host/SongbookScreen'), LOADING)
export const Import = onDemand(() => import('../host/ImportScreen'), LOADING)
