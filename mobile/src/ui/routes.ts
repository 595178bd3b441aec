import { createNavigationContainerRef } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { create } from 'zustand'
import type { FederatedProblem, User } from '@domain/account'

export type Routes = {
  Welcome: undefined
  SignIn: undefined
  SignUp: { asHost?: boolean } | undefined
  ResetPassword: undefined
  Federated: { code?: string; problem?: FederatedProblem } | undefined
  Settings: undefined
  Diagnostics: undefined
  ShortCode: { code?: string } | undefined
  PhoneCheck: { checkId: string }
  Stage: { stageKey: string }

  Map: undefined
  VenueDetail: { venueId: string }
  SongbookBrowser: { venueId: string }
  MyRequests: undefined
  Waiting: undefined
  ShownQueue: { venueId: string }
  Partner: { secret: string }

  Dashboard: undefined
  Queue: { venueId: string }
  Singers: { venueId: string }
  Calendar: undefined
  Venues: undefined
  VenueForm: { venueId?: string; thenImport?: boolean } | undefined
  Helpers: { venueId: string }
  HelperInvitation: { code?: string } | undefined
  HostPhone: { venueId: string; code: string }
  Helping: undefined
  PastNights: { venueId: string }
  PastNight: { venueId: string; sessionId: string }
  ConnectPhones: undefined
  Poster: { venueId: string }
  Songbook: undefined
  /** With a venue that is being set up, it leads on to that venue's poster. */
  Import: { setupVenueId?: string } | undefined
  Tidy: undefined
  HiddenSongs: { venueId: string }
  Openkj: undefined
  UploadReview: undefined
  Subscription: undefined
}

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** For what sits outside any screen: the menu and the alerts. */
export const navigationRef = createNavigationContainerRef<Routes>()

export function homeOf(user: User | null): 'Welcome' | 'Map' | 'Dashboard' {
  if (!user) return 'Welcome'
  return user.role === 'host' ? 'Dashboard' : 'Map'
}

export const useSideMenuOpen = create<boolean>(() => false)

export const openSideMenu = (): void => useSideMenuOpen.setState(true)
export const closeSideMenu = (): void => useSideMenuOpen.setState(false)
