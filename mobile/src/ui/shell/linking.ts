import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native'
import { useEffect, useMemo } from 'react'
import { Linking } from 'react-native'
import { PHONE_LINK_ROOT, readLink } from '@domain/incoming-link'
import { prefetchSongbook } from '../../api/hooks/songbook'
import { leaveAccount } from '../../api/leave-account'
import { accountKey, useAccount } from '../../state/account'
import { useInvitedVenueId } from '../../state/invitation'
import { askToSwitchServer } from '../account/sign-out'
import { homeOf, type Routes } from './routes'
import { closeSideMenu } from './side-menu-state'

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset',
  Federated: 'federated',
  Settings: 'settings',
  Diagnostics: 'settings/log',
  Stage: 'stage/:stageKey',
  Map: 'map',
  VenueDetail: 'venue/:venueId',
  SongbookBrowser: 'v/:venueId',
  MyRequests: 'requests',
  Waiting: 'waiting',
  Dashboard: 'host',
  Queue: 'host/queue/:venueId',
  Singers: 'host/singers/:venueId',
  Venues: 'host/venues',
  VenueForm: 'host/venue/:venueId?',
  Poster: 'host/poster/:venueId',
  Songbook: 'host/songbook',
  Import: 'host/import',
  Subscription: 'host/subscription',
}

const config = { path: 'app', screens: PATHS }

/** Where the next shell opens. Unset at launch, when the link that started the app decides. */
let nextOpening: InitialState | undefined

function planNextOpening(): void {
  const { user } = useAccount.getState()
  const venueId = useInvitedVenueId.getState()
  useInvitedVenueId.setState(null)
  closeSideMenu()
  if (user && venueId) prefetchSongbook(venueId)
  nextOpening = {
    routes: [
      user && venueId ? { name: 'SongbookBrowser', params: { venueId } } : { name: homeOf(user) },
    ],
  }
}

async function followToOtherServer(serverUrl: string, path: string): Promise<void> {
  if (!(await askToSwitchServer(serverUrl))) return
  const leaving = leaveAccount(serverUrl)
  nextOpening = getStateFromPath(path, config) ?? nextOpening
  await leaving
}

/** A phone's link in the one form that the navigator reads, or null if it is not to open now. */
function admit(url: string | null): string | null {
  const link = url === null ? null : readLink(url)
  if (!link) return null
  if (link.serverUrl === null || link.serverUrl === useAccount.getState().serverUrl) {
    return PHONE_LINK_ROOT + link.path
  }
  void followToOtherServer(link.serverUrl, link.path)
  return null
}

const linking: LinkingOptions<Routes> = {
  prefixes: [PHONE_LINK_ROOT],
  config,
  getInitialURL: async () => admit(await Linking.getInitialURL()),
  subscribe(open) {
    const listening = Linking.addEventListener('url', ({ url }) => {
      const admitted = admit(url)
      if (admitted) open(admitted)
    })
    return () => listening.remove()
  },
}

interface Opening {
  linking: LinkingOptions<Routes>
  initialState?: InitialState
}

/** The navigation container's props. A link is followed once, however often the shell remounts. */
export function useOpening(): Opening {
  useEffect(() => {
    nextOpening = undefined
    return useAccount.subscribe((account, before) => {
      if (accountKey(account) !== accountKey(before)) planNextOpening()
    })
  }, [])
  return useMemo(
    () =>
      nextOpening
        ? { linking: { ...linking, getInitialURL: () => null }, initialState: nextOpening }
        : { linking },
    [],
  )
}
