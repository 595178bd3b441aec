import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { Linking } from 'react-native'
import type { User } from '@domain/account'
import { isStaff } from '@domain/helper'
import { PHONE_LINK_ROOT, readLink } from '@domain/links'
import { useInvitedVenueId } from '@app/account/sign-in/hooks'
import { askToSwitchServer } from '@app/account/sign-out'
import { leaveAccount } from '@app/account/this-device'
import { accountKey, useAccount } from '@app/api/current-account'
import { SUB_PATH } from '@app/platform/server-address'
import { prefetchSongbook } from '@app/songbook/hooks'
import { closeSideMenu, homeOf, type Routes } from '@app/ui/routes'

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset',
  Federated: 'federated',
  Settings: 'settings',
  Diagnostics: 'settings/log',
  ShortCode: 'code/:code?',
  PhoneCheck: 'check/:checkId',
  Stage: 'stage/:stageKey',
  Map: 'map',
  VenueDetail: 'venue/:venueId',
  SongbookBrowser: 'v/:venueId',
  MyRequests: 'requests',
  Waiting: 'waiting',
  ShownQueue: 'queue/:venueId',
  Partner: 'together/:secret',
  Dashboard: 'host',
  Queue: 'host/queue/:venueId',
  Singers: 'host/singers/:venueId',
  Calendar: 'host/calendar',
  Venues: 'host/venues',
  VenueForm: 'host/venue/:venueId?',
  Helpers: 'host/helpers/:venueId',
  HelperInvitation: 'helper/:code?',
  HostPhone: 'phone/:venueId/:code',
  Helping: 'helping',
  PastNights: 'host/past/:venueId',
  PastNight: 'host/past/:venueId/:sessionId',
  ConnectPhones: 'host/phones',
  Poster: 'host/poster/:venueId',
  Songbook: 'host/songbook',
  Import: 'host/import',
  Tidy: 'host/tidy',
  HiddenSongs: 'host/hidden/:venueId',
  Openkj: 'host/openkj',
  UploadReview: 'host/upload',
  Subscription: 'host/subscription',
}

const config = { path: `${decodeURIComponent(SUB_PATH)}/app`, screens: PATHS }

/** Where the next shell opens. Unset at launch, when the link that started the app decides. */
let nextOpening: InitialState | undefined

/** The screen of a link that was followed while signed out, which signing in leads to. */
let wanted: InitialState['routes'][number] | undefined

/** These need an account. A songbook's link has a way in of its own, and is the invitation. */
const REMEMBERED: Partial<Record<string, 'anyone' | 'staff'>> = {
  VenueDetail: 'anyone',
  MyRequests: 'anyone',
  Waiting: 'anyone',
  ShownQueue: 'anyone',
  Partner: 'anyone',
  HelperInvitation: 'anyone',
  HostPhone: 'anyone',
  Queue: 'staff',
  Singers: 'staff',
}

function readPath(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, config)
  const route = state?.routes[0]
  if (route && REMEMBERED[route.name] && !useAccount.getState().user) {
    wanted = route
    useInvitedVenueId.setState(null)
  }
  return state
}

function firstRoutes(user: User | null, venueId: string | null): InitialState['routes'] {
  if (user && venueId) return [{ name: 'SongbookBrowser', params: { venueId } }]
  const home = { name: homeOf(user) }
  const isTheirs = user && wanted && (REMEMBERED[wanted.name] === 'anyone' || isStaff(user))
  return isTheirs ? [home, wanted!] : [home]
}

function planNextOpening(): void {
  const { user } = useAccount.getState()
  const venueId = useInvitedVenueId.getState()
  useInvitedVenueId.setState(null)
  closeSideMenu()
  if (user && venueId) prefetchSongbook(venueId)
  nextOpening = { routes: firstRoutes(user, venueId) }
  wanted = undefined
}

async function followToOtherServer(serverUrl: string, path: string): Promise<void> {
  if (!(await askToSwitchServer(serverUrl))) return
  const leaving = leaveAccount(serverUrl)
  nextOpening = readPath(path) ?? nextOpening
  await leaving
}

/** A phone's link in the one form that the navigator reads, or null if it is not to open now. */
function toOwnLink(url: string | null): string | null {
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
  getStateFromPath: readPath,
  getInitialURL: async () => toOwnLink(await Linking.getInitialURL()),
  subscribe(open) {
    const listening = Linking.addEventListener('url', ({ url }) => {
      const ownLink = toOwnLink(url)
      if (ownLink) open(ownLink)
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
  const [drawnFor] = useState(() => accountKey(useAccount.getState()))
  useEffect(() => {
    // A guest's cookie can sign them in between the first drawing and this.
    if (drawnFor === accountKey(useAccount.getState())) nextOpening = undefined
    else planNextOpening()
    return useAccount.subscribe((account, before) => {
      if (accountKey(account) !== accountKey(before)) planNextOpening()
    })
  }, [drawnFor])
  return useMemo(
    () =>
      nextOpening
        ? { linking: { ...linking, getInitialURL: () => null }, initialState: nextOpening }
        : { linking },
    [],
  )
}
