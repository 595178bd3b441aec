import type { LinkingOptions } from '@react-navigation/native'
import type { Routes } from './routes'

const PATHS: Record<keyof Routes, string> = {
  Welcome: 'welcome',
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

export const linking: LinkingOptions<Routes> = {
  prefixes: ['karaokerequest://'],
  config: { path: 'app', screens: PATHS },
}
