import { accountRoutes } from './accounts/routes'
import { browseRoutes } from './browse/routes'
import { callRoutes } from './calls/routes'
import type { Context } from './context'
import type { Api } from './http/api'
import { liveRoutes } from './live/routes'
import { placeRoutes } from './places/routes'
import { requestRoutes } from './requests/routes'
import { sessionRoutes } from './sessions/routes'
import { songbookRoutes } from './songbook/routes'
import { stageRoutes } from './stage/routes'
import { subscriptionRoutes } from './subscriptions/routes'
import { venueRoutes } from './venues/routes'

export const FEATURES: ((api: Api, context: Context) => void | Promise<void>)[] = [
  liveRoutes,
  accountRoutes,
  subscriptionRoutes,
  venueRoutes,
  placeRoutes,
  sessionRoutes,
  songbookRoutes,
  browseRoutes,
  requestRoutes,
  callRoutes,
  stageRoutes,
]
